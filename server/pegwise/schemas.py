"""Base model and field types shared by all request and response bodies."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def validate_text(value: str) -> str:
    """Reject the characters that `str` accepts and PostgreSQL does not."""
    if UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text contains NUL or a lone surrogate")
    return value


Text = Annotated[str, AfterValidator(validate_text)]
Language = Literal["en", "zh", "ja", "ko"]


class ApiModel(BaseModel):
    """A body whose JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)
