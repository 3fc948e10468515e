"""Sessions with rotating refresh tokens.

A refresh token stays valid until a token of a later generation is used, which proves that the
device received one. A lost response therefore never signs the device out.
"""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from passlib.hash import hex_sha256
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.models import UserRow
from pegwise.accounts.schemas import User
from pegwise.accounts.service import get_user
from pegwise.auth.access_tokens import create_access_token
from pegwise.auth.models import RefreshTokenRow
from pegwise.auth.schemas import Session
from pegwise.config import Settings
from pegwise.errors import UnauthorizedError

REFRESH_TOKEN_BYTES = 32
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
# Retired tokens are kept for this long to detect their reuse.
RETIRED_TOKEN_RETENTION = timedelta(days=30)
# Within this time a retired token is taken for a delayed request, and afterwards for a copy.
REUSE_GRACE_PERIOD = timedelta(minutes=10)


async def start_session(db: AsyncSession, settings: Settings, user: UserRow) -> Session:
    return await issue_tokens(db, settings, user, family_id=uuid4(), generation=0)


async def refresh_session(db: AsyncSession, settings: Settings, refresh_token: str) -> Session:
    token = await lock_token(db, refresh_token)
    now = datetime.now(UTC)
    if token is None or token.expires_at <= now:
        raise UnauthorizedError("refreshToken is invalid or expired")
    if token.retired_at is not None:
        if now - token.retired_at > REUSE_GRACE_PERIOD:
            await revoke_token_family(db, token.family_id)
        raise UnauthorizedError("refreshToken has been replaced")
    await db.execute(
        update(RefreshTokenRow)
        .where(
            RefreshTokenRow.family_id == token.family_id,
            RefreshTokenRow.generation < token.generation,
            RefreshTokenRow.retired_at.is_(None),
        )
        .values(retired_at=now, expires_at=now + RETIRED_TOKEN_RETENTION)
    )
    user = await get_user(db, token.user_id)
    return await issue_tokens(db, settings, user, token.family_id, token.generation + 1)


async def end_session(db: AsyncSession, refresh_token: str) -> None:
    if token := await lock_token(db, refresh_token):
        await revoke_token_family(db, token.family_id)


async def lock_token(db: AsyncSession, refresh_token: str) -> RefreshTokenRow | None:
    """Read a token under its user's lock, so that no refresh outlives a parallel sign-out."""
    token_hash = hex_sha256.hash(refresh_token)
    token = await db.get(RefreshTokenRow, token_hash)
    if token is None:
        return None
    await get_user(db, token.user_id, lock=True)
    return await db.get(RefreshTokenRow, token_hash, populate_existing=True)


async def revoke_token_family(db: AsyncSession, family_id: UUID) -> None:
    await db.execute(delete(RefreshTokenRow).where(RefreshTokenRow.family_id == family_id))
    await db.commit()


async def issue_tokens(
    db: AsyncSession, settings: Settings, user: UserRow, family_id: UUID, generation: int
) -> Session:
    refresh_token = secrets.token_urlsafe(REFRESH_TOKEN_BYTES)
    db.add(
        RefreshTokenRow(
            token_hash=hex_sha256.hash(refresh_token),
            user_id=user.id,
            family_id=family_id,
            generation=generation,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    await db.commit()
    return Session(
        access_token=create_access_token(settings, user.id),
        refresh_token=refresh_token,
        user=User(id=user.id, email=user.email),
    )
