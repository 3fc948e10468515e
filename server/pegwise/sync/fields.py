"""Base model and field types of records.

Records are stored and returned as sent, so validation converts nothing, and ids and times must
already be in the one form in which the app can compare them as strings.
"""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, WithJsonSchema

from pegwise.schemas import ApiModel


def validate_calendar_value(value: str) -> str:
    """Reject a well-formed date or time that does not exist, such as 30 February."""
    datetime.fromisoformat(value)
    return value


Uuid = Annotated[
    str,
    Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]
Timestamp = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}(-[0-9]{2}){2}T([01][0-9]|2[0-3])(:[0-9]{2}){2}\.[0-9]{3}Z$"),
    AfterValidator(validate_calendar_value),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
LocalDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}(-[0-9]{2}){2}$"),
    AfterValidator(validate_calendar_value),
    WithJsonSchema({"type": "string", "format": "date"}),
]


class RecordModel(ApiModel):
    model_config = ConfigDict(strict=True, extra="forbid", validate_by_name=False)
