"""The Entitlement as the API returns it."""

from datetime import UTC, datetime
from typing import Literal

from pydantic import AwareDatetime, field_serializer

from pegwise.schemas import ApiModel

Tier = Literal["free", "vip", "svip"]
Period = Literal["month", "year", "lifetime"]


class Entitlement(ApiModel):
    tier: Tier
    period: Period
    expires_at: AwareDatetime | None

    @field_serializer("expires_at", when_used="json-unless-none")
    def format_expiry(self, expires_at: datetime) -> str:
        """Use the form of record times, which the app can compare as strings."""
        return expires_at.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
