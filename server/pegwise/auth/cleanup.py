"""The scheduled job that expires codes, refresh tokens and rate limit counters."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import EmailCodeRow, RateLimitRow, RefreshTokenRow
from pegwise.dependencies import Services

# While an expired code is kept, entering it is answered with codeExpired instead of invalidCode.
EXPIRED_CODE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(db: AsyncSession, _services: Services) -> None:
    now = datetime.now(UTC)
    for statement in (
        delete(EmailCodeRow).where(EmailCodeRow.expires_at <= now - EXPIRED_CODE_RETENTION),
        delete(RefreshTokenRow).where(RefreshTokenRow.expires_at <= now),
        delete(RateLimitRow).where(RateLimitRow.expires_at <= now),
    ):
        await db.execute(statement)
        await db.commit()
