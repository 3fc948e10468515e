"""Single-use sign-in codes sent by email."""

import asyncio
import secrets
from datetime import UTC, datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.mail import compose_code_mail
from pegwise.auth.models import EmailCodeRow
from pegwise.auth.schemas import CODE_LENGTH
from pegwise.dependencies import Services
from pegwise.errors import ApiError
from pegwise.schemas import Language

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalidCode", "code is incorrect or already used")


def generate_random_code(_email: str) -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def send_email_code(
    db: AsyncSession, services: Services, email: str, language: Language
) -> None:
    code = services.generate_code(email)
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    # Sending comes first, so that a failed resend leaves the previous code valid.
    await services.mailer.send_mail(compose_code_mail(email, language, code, CODE_LIFETIME_MINUTES))
    await db.execute(
        insert(EmailCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCodeRow.email], set_=values)
    )
    await db.commit()


async def consume_email_code(db: AsyncSession, email: str, code: str) -> None:
    """Verify `code` and delete it in the transaction that the caller commits."""
    code_hash = await count_attempt(db, email)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, code_hash):
        raise InvalidCodeError
    deleted_email = await db.scalar(
        delete(EmailCodeRow)
        .where(EmailCodeRow.email == email, EmailCodeRow.code_hash == code_hash)
        .returning(EmailCodeRow.email)
    )
    if deleted_email is None:
        raise InvalidCodeError


async def count_attempt(db: AsyncSession, email: str) -> str:
    """Return the code's hash once the attempt is committed, so parallel guesses all count."""
    row = await db.scalar(
        update(EmailCodeRow)
        .where(EmailCodeRow.email == email)
        .values(attempt_count=EmailCodeRow.attempt_count + 1)
        .returning(EmailCodeRow)
    )
    await db.commit()
    if row is None:
        raise InvalidCodeError
    if row.expires_at <= datetime.now(UTC):
        raise ApiError("codeExpired", f"code is older than {CODE_LIFETIME_MINUTES} minutes")
    if row.attempt_count > MAX_ATTEMPT_COUNT:
        raise ApiError("tooManyAttempts", f"code allows {MAX_ATTEMPT_COUNT} attempts")
    return row.code_hash
