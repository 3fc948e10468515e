"""Request and response bodies of push and pull."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from pegwise.schemas import ApiModel
from pegwise.sync import record_data


class RecordEnvelope(ApiModel):
    """Fields of every record. `data` is null exactly when `deleted` is true."""

    id: UUID
    updated_at: AwareDatetime
    deleted: bool


class ColourRecord(RecordEnvelope):
    type: Literal["colour"]
    data: record_data.ColourData | None


class StockItemRecord(RecordEnvelope):
    type: Literal["stockItem"]
    data: record_data.StockItemData | None


class StockChangeRecord(RecordEnvelope):
    type: Literal["stockChange"]
    data: record_data.StockChangeData | None


class ProjectRecord(RecordEnvelope):
    type: Literal["project"]
    data: record_data.ProjectData | None


class ProjectNotesRecord(RecordEnvelope):
    type: Literal["projectNotes"]
    data: record_data.ProjectNotesData | None


class CompletionRecord(RecordEnvelope):
    type: Literal["completion"]
    data: record_data.CompletionData | None


class TimerRunRecord(RecordEnvelope):
    type: Literal["timerRun"]
    data: record_data.TimerRunData | None


class PatternRecord(RecordEnvelope):
    type: Literal["pattern"]
    data: record_data.PatternData | None


class PatternProgressRecord(RecordEnvelope):
    type: Literal["patternProgress"]
    data: record_data.PatternProgressData | None


class PlacedRowRecord(RecordEnvelope):
    type: Literal["placedRow"]
    data: record_data.PlacedRowData | None


class SwapRecord(RecordEnvelope):
    type: Literal["swap"]
    data: record_data.SwapData | None


class ShoppingItemRecord(RecordEnvelope):
    type: Literal["shoppingItem"]
    data: record_data.ShoppingItemData | None


class RecognitionUsageRecord(RecordEnvelope):
    type: Literal["recognitionUsage"]
    data: record_data.RecognitionUsageData | None


class SettingsRecord(RecordEnvelope):
    type: Literal["settings"]
    data: record_data.SettingsData | None


SyncRecord = Annotated[
    ColourRecord
    | StockItemRecord
    | StockChangeRecord
    | ProjectRecord
    | ProjectNotesRecord
    | CompletionRecord
    | TimerRunRecord
    | PatternRecord
    | PatternProgressRecord
    | PlacedRowRecord
    | SwapRecord
    | ShoppingItemRecord
    | RecognitionUsageRecord
    | SettingsRecord,
    Field(discriminator="type"),
]


class PushRequest(ApiModel):
    records: list[SyncRecord]
