"""Fixed-window rate limits, kept in PostgreSQL so that all processes share them."""

import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import RateLimitRow
from pegwise.config import Settings
from pegwise.errors import ApiError

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


async def limit_code_requests(
    db: AsyncSession, settings: Settings, client_network: str, email: str
) -> None:
    # In this order, a request refused by one limit does not count towards the following ones.
    await count_request(db, f"code-client:{client_network}", settings.hourly_codes_per_client, HOUR)
    await count_request(db, f"code-hourly:{email}", settings.hourly_codes_per_address, HOUR)
    await count_request(db, f"code-daily:{email}", settings.daily_codes_per_address, DAY)


async def limit_sign_in_attempts(db: AsyncSession, settings: Settings, client_network: str) -> None:
    await count_request(db, f"sign-in:{client_network}", settings.hourly_sign_ins_per_client, HOUR)


async def count_request(db: AsyncSession, key: str, limit: int, window: timedelta) -> None:
    now = datetime.now(UTC)
    is_expired = RateLimitRow.expires_at <= now
    result = await db.execute(
        insert(RateLimitRow)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitRow.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitRow.expires_at),
            },
        )
        .returning(RateLimitRow.request_count, RateLimitRow.expires_at)
    )
    request_count, expires_at = result.one()
    await db.commit()
    if request_count > limit:
        delay_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            "rateLimited",
            f"too many requests, retry after {delay_seconds} s",
            {"Retry-After": str(delay_seconds)},
        )
