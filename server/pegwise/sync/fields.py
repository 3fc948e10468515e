"""Base models and field types of records.

Records are stored and returned as sent, so validation converts nothing, and ids and times must
already be in the one form in which the app can compare them as strings.
"""

from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, ConfigDict, FailFast, Field, WithJsonSchema, model_validator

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


Item = TypeVar("Item")
# Collecting an error for each item of an 8 MB push would block the process for seconds.
FailFastList = Annotated[list[Item], FailFast()]


class StrictModel(ApiModel):
    model_config = ConfigDict(strict=True, validate_by_name=False)


class RecordData(StrictModel):
    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def reject_surplus_fields(cls, value: object) -> object:
        """Raise one error where `extra="forbid"` would collect one for each key."""
        if isinstance(value, dict) and len(value) > len(cls.model_fields):
            aliases = {field.alias for field in cls.model_fields.values()}
            unknown_name = next(name for name in value if name not in aliases)
            raise ValueError(f"{unknown_name!a} is not a known field")
        return value
