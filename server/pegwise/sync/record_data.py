"""The `data` of each record type. The app's types are generated from these models."""

from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from pegwise.schemas import ApiModel

MAX_PATTERN_SIZE = 300
MAX_CELL_COUNT = MAX_PATTERN_SIZE * MAX_PATTERN_SIZE
MAX_BEAD_COUNT = 9_999_999
MAX_COLOUR_COUNT = 2000
EMPTY_CELL = -1

BeadCount = Annotated[int, Field(ge=0, le=MAX_BEAD_COUNT)]
PatternSize = Annotated[int, Field(ge=1, le=MAX_PATTERN_SIZE)]
Coordinate = Annotated[int, Field(ge=0, lt=MAX_PATTERN_SIZE)]
Title = Annotated[str, Field(min_length=1, max_length=100)]
Usage = Annotated[dict[UUID, BeadCount], Field(max_length=MAX_COLOUR_COUNT)]
MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
Language = Literal["en", "zh", "ja", "ko"]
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


class ColourData(ApiModel):
    brand: Annotated[str, Field(min_length=1, max_length=40)]
    code: Annotated[str, Field(min_length=1, max_length=20)]
    name: Annotated[str, Field(max_length=60)]
    hex: Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]
    surface_finish: SurfaceFinish
    bead_size_mm: Annotated[float, Field(ge=1, le=20)]
    hidden: bool = Field(description="The user deleted the colour; patterns may still refer to it.")


class StockItemData(ApiModel):
    colour_id: UUID
    low_threshold: BeadCount | None = Field(description="Null selects the account's default.")
    favourite: bool


class StockChangeData(ApiModel):
    colour_id: UUID
    delta: Annotated[int, Field(ge=-MAX_BEAD_COUNT, le=MAX_BEAD_COUNT)]
    reason: Literal["manual", "purchase", "projectComplete", "import"]
    project_id: UUID | None
    at: AwareDatetime


class ProjectData(ApiModel):
    title: Title
    paused: bool
    pattern_id: UUID | None
    photo_keys: Annotated[list[MediaKey], Field(max_length=50)]
    in_plan: bool
    created_at: AwareDatetime
    manual_usage: Usage | None = Field(description="Bead counts by colour id, if patternId is null.")


class ProjectNotesData(ApiModel):
    project_id: UUID
    notes: Annotated[str, Field(max_length=20_000)]


class CompletionData(ApiModel):
    project_id: UUID
    project_title: Title = Field(description="Shown in history after the project is deleted.")
    actual_usage: Usage
    completed_at: AwareDatetime
    deducts_stock: bool


class TimerRunData(ApiModel):
    project_id: UUID
    started_at: AwareDatetime
    stopped_at: AwareDatetime | None
    added_seconds: int = Field(ge=0, le=36_000_000, description="Time added by a correction.")


class ImagePoint(ApiModel):
    """A position as fractions of an image's width and height; it may lie outside the image."""

    x: Annotated[float, Field(ge=-10, le=10)]
    y: Annotated[float, Field(ge=-10, le=10)]


class GridCorners(ApiModel):
    top_left: ImagePoint
    top_right: ImagePoint
    bottom_right: ImagePoint
    bottom_left: ImagePoint


class PatternData(ApiModel):
    cols: PatternSize
    rows: PatternSize
    palette: Annotated[list[UUID], Field(max_length=MAX_COLOUR_COUNT)]
    cells: list[int] = Field(
        max_length=MAX_CELL_COUNT, description="Row-major indices into palette; -1 is empty."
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


class PatternProgressData(ApiModel):
    pattern_id: UUID
    current_cell: Annotated[int, Field(ge=0, lt=MAX_CELL_COUNT)] | None
    highlights: Annotated[list[UUID], Field(max_length=5)]
    split_into_boards: bool
    board_size: PatternSize
    board_offset_cols: Coordinate = Field(description="Free pegs left of the pattern.")
    board_offset_rows: Coordinate = Field(description="Free pegs above the pattern.")
    iron_progress: int = Field(ge=0, le=MAX_CELL_COUNT, description="Number of ironed zones.")


class PlacedRowData(ApiModel):
    pattern_id: UUID
    row: Coordinate
    placed_cols: Annotated[list[Coordinate], Field(max_length=MAX_PATTERN_SIZE)]


class SwapData(ApiModel):
    project_id: UUID
    from_colour_id: UUID
    to_colour_id: UUID
    delta_e: Annotated[float, Field(ge=0, le=1000)]


class ShoppingItemData(ApiModel):
    colour_id: UUID
    bought: bool


class RecognitionUsageData(ApiModel):
    local_date: date
    count: Annotated[int, Field(ge=0, le=1_000_000)]


class BrandSettings(ApiModel):
    brand: Annotated[str, Field(min_length=1, max_length=40)]
    bag_size: Annotated[int, Field(ge=1, le=1_000_000)]
    beads_per_gram: Annotated[float, Field(gt=0, le=10_000)]


class SettingsData(ApiModel):
    language: Language | None = Field(description="Null follows the device.")
    default_board_size: PatternSize
    default_low_threshold: BeadCount
    brands: Annotated[list[BrandSettings], Field(max_length=200)]
