"""Request and response bodies of push and pull."""

from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, GetJsonSchemaHandler, SkipValidation, model_validator
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

from pegwise.schemas import ApiModel
from pegwise.sync import record_data
from pegwise.sync.fields import RecordData, StrictModel, Timestamp, Uuid

# The bounds of one push and of one pull page.
MAX_BATCH_RECORDS = 1000
MAX_BATCH_BYTES = 8 * 1024 * 1024


class RecordEnvelope(StrictModel):
    """Fields of every record. `data` is null exactly when `deleted` is true."""

    # A pulled record can be pushed again with its `revision`.
    model_config = ConfigDict(extra="ignore")

    id: Uuid
    updated_at: Timestamp
    deleted: bool
    data: RecordData | None

    @model_validator(mode="after")
    def validate_tombstone(self) -> Self:
        if self.deleted != (self.data is None):
            raise ValueError("data must be null exactly when deleted is true")
        return self

    def get_media_keys(self) -> list[str]:
        return []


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

    def get_media_keys(self) -> list[str]:
        return self.data.photo_keys if self.data else []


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

    def get_media_keys(self) -> list[str]:
        return [self.data.source_image_key] if self.data and self.data.source_image_key else []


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


class WithRevision:
    """Adds `revision` to the JSON schema of the annotated type."""

    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        revision_schema = {
            "type": "object",
            "properties": {"revision": {"type": "integer"}},
            "required": ["revision"],
        }
        # With its `discriminator`, openapi-typescript would take the union for a base class.
        return {"allOf": [{"oneOf": handler(schema)["oneOf"]}, revision_schema]}


StoredRecord = Annotated[SyncRecord, WithRevision()]
PushStatus = Literal["applied", "superseded", "rejected"]


class PushRequest(ApiModel):
    records: list[SkipValidation[SyncRecord]] = Field(
        description="Each is validated separately, so an invalid one does not fail the request.",
        json_schema_extra={"maxItems": MAX_BATCH_RECORDS},
    )


class PushError(ApiModel):
    code: Literal["unknownType", "invalidData"]
    message: str


class PushResult(ApiModel):
    status: PushStatus
    record: StoredRecord | None = Field(description="The stored version; null if rejected.")
    error: PushError | None


class PushResponse(ApiModel):
    results: list[PushResult] = Field(description="In request order.")


class PullResponse(ApiModel):
    records: list[StoredRecord] = Field(description="In order of revision.")
    cursor: int = Field(description="The `since` of the next pull.")
    has_more: bool
