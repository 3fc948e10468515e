"""The Entitlement as the API returns it."""

from typing import Literal

from pydantic import AwareDatetime

from pegwise.schemas import ApiModel

Tier = Literal["free", "vip", "svip"]
Period = Literal["month", "year", "lifetime"]


class Entitlement(ApiModel):
    tier: Tier
    period: Period
    expires_at: AwareDatetime | None
