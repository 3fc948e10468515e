"""The Entitlement as the API returns it."""

from typing import Literal

from pydantic import AwareDatetime

from pegwise.schemas import ApiModel


class Entitlement(ApiModel):
    tier: Literal["free", "vip", "svip"]
    period: Literal["month", "year", "lifetime"]
    expires_at: AwareDatetime | None
