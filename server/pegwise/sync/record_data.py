"""The `data` of each record type. The app's types are generated from these models."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pegwise.media.schemas import MediaKey
from pegwise.schemas import Language, Text
from pegwise.sync.fields import FailFastList, LocalDate, RecordData, Timestamp, Uuid

MAX_PATTERN_SIZE = 300
MAX_CELL_COUNT = MAX_PATTERN_SIZE * MAX_PATTERN_SIZE
MAX_BEAD_COUNT = 9_999_999
MAX_COLOUR_COUNT = 2000
EMPTY_CELL = -1

BeadCount = Annotated[int, Field(ge=0, le=MAX_BEAD_COUNT)]
PatternSize = Annotated[int, Field(ge=1, le=MAX_PATTERN_SIZE)]
Coordinate = Annotated[int, Field(ge=0, lt=MAX_PATTERN_SIZE)]
Brand = Annotated[Text, Field(min_length=1, max_length=40)]
Title = Annotated[Text, Field(min_length=1, max_length=100)]
Usage = Annotated[dict[Uuid, BeadCount], Field(max_length=MAX_COLOUR_COUNT, fail_fast=True)]
SurfaceFinish = Literal[
    "solid",
    "transparent",
    "translucent",
    "pearl",
    "glitter",
    "metallic",
    "neon",
    "fluorescent",
    "glow",
    "thermochromic",
    "photochromic",
]


class ColourData(RecordData):
    brand: Brand
    code: Annotated[Text, Field(min_length=1, max_length=20)]
    name: Annotated[Text, Field(max_length=60)]
    hex: Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]
    surface_finish: SurfaceFinish
    bead_size_mm: Annotated[float, Field(ge=1, le=20)]
    hidden: bool = Field(description="The user deleted the colour; patterns may still refer to it.")


class StockItemData(RecordData):
    colour_id: Uuid
    low_threshold: BeadCount | None = Field(description="Null selects the account's default.")
    favourite: bool


class StockChangeData(RecordData):
    colour_id: Uuid
    delta: Annotated[int, Field(ge=-MAX_BEAD_COUNT, le=MAX_BEAD_COUNT)]
    reason: Literal["manual", "purchase", "projectComplete", "import"]
    project_id: Uuid | None
    at: Timestamp


class ProjectData(RecordData):
    title: Title
    paused: bool
    pattern_id: Uuid | None
    photo_keys: Annotated[FailFastList[MediaKey], Field(max_length=50)]
    in_plan: bool
    created_at: Timestamp
    manual_usage: Usage | None = Field(
        description="Bead counts by colour id, if patternId is null."
    )


class ProjectNotesData(RecordData):
    project_id: Uuid
    notes: Annotated[Text, Field(max_length=20_000)]


class CompletionData(RecordData):
    project_id: Uuid
    project_title: Title = Field(description="Shown in history after the project is deleted.")
    actual_usage: Usage
    completed_at: Timestamp
    deducts_stock: bool


class TimerRunData(RecordData):
    project_id: Uuid
    started_at: Timestamp
    stopped_at: Timestamp | None
    added_seconds: int = Field(ge=0, le=36_000_000, description="Time added by a correction.")


class ImagePoint(RecordData):
    """A position as fractions of an image's width and height; it may lie outside the image."""

    x: Annotated[float, Field(ge=-10, le=10)]
    y: Annotated[float, Field(ge=-10, le=10)]


class GridCorners(RecordData):
    top_left: ImagePoint
    top_right: ImagePoint
    bottom_right: ImagePoint
    bottom_left: ImagePoint


class PatternData(RecordData):
    cols: PatternSize
    rows: PatternSize
    palette: Annotated[FailFastList[Uuid], Field(max_length=MAX_COLOUR_COUNT)]
    cells: FailFastList[int] = Field(
        max_length=MAX_CELL_COUNT,
        description="Row-major indices into palette; -1 is empty.",
    )
    source_image_key: MediaKey | None
    source_corners: GridCorners | None

    @model_validator(mode="after")
    def validate_cells(self) -> Self:
        expected_count = self.cols * self.rows
        if len(self.cells) != expected_count:
            raise ValueError(
                f"cells.length is {len(self.cells)}, expected cols * rows = {expected_count}"
            )
        if min(self.cells) < EMPTY_CELL or max(self.cells) >= len(self.palette):
            raise ValueError(f"cells has an index outside -1 to {len(self.palette) - 1}")
        return self


class PatternProgressData(RecordData):
    pattern_id: Uuid
    current_cell: Annotated[int, Field(ge=0, lt=MAX_CELL_COUNT)] | None
    highlights: Annotated[FailFastList[Uuid], Field(max_length=5)]
    split_into_boards: bool
    board_size: PatternSize
    board_offset_cols: Coordinate = Field(description="Free pegs left of the pattern.")
    board_offset_rows: Coordinate = Field(description="Free pegs above the pattern.")
    iron_progress: int = Field(ge=0, le=MAX_CELL_COUNT, description="Number of ironed zones.")


class PlacedRowData(RecordData):
    pattern_id: Uuid
    row: Coordinate
    placed_cols: Annotated[FailFastList[Coordinate], Field(max_length=MAX_PATTERN_SIZE)]


class SwapData(RecordData):
    project_id: Uuid
    from_colour_id: Uuid
    to_colour_id: Uuid
    delta_e: Annotated[float, Field(ge=0, le=1000)]


class ShoppingItemData(RecordData):
    colour_id: Uuid
    bought: bool


class RecognitionUsageData(RecordData):
    local_date: LocalDate
    count: Annotated[int, Field(ge=0, le=1_000_000)]


class BrandSettings(RecordData):
    brand: Brand
    bag_size: Annotated[int, Field(ge=1, le=1_000_000)]
    beads_per_gram: Annotated[float, Field(gt=0, le=10_000)]


class SettingsData(RecordData):
    language: Language | None = Field(description="Null follows the device.")
    default_board_size: PatternSize
    default_low_threshold: BeadCount
    brands: Annotated[FailFastList[BrandSettings], Field(max_length=200)]
