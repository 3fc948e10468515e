"""Finds, creates, locks and deletes accounts."""

import logging
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.models import AppleIdentityRow, DeletedUserRow, UserRow
from pegwise.errors import UnauthorizedError
from pegwise.media.storage import MediaStorage

logger = logging.getLogger(__name__)


async def find_user(db: AsyncSession, email_or_id: str) -> UserRow | None:
    try:
        condition = UserRow.id == UUID(email_or_id)
    except ValueError:
        condition = UserRow.email == email_or_id.lower()
    return await db.scalar(select(UserRow).where(condition))


async def get_user(db: AsyncSession, user_id: UUID, *, lock: bool = False) -> UserRow:
    """Return the user that a token names; a token can outlive its account.

    Every write to an account's data takes `lock` first. It lasts until the transaction ends, and
    orders the write against the account's other writes and its deletion.
    """
    query = select(UserRow).where(UserRow.id == user_id).execution_options(populate_existing=True)
    user = await db.scalar(query.with_for_update(key_share=True) if lock else query)
    if user is None:
        raise UnauthorizedError("the account no longer exists")
    return user


async def get_or_create_user(db: AsyncSession, verified_email: str | None) -> UserRow:
    """Return the account of `verified_email`. None always creates an account."""
    result = await db.scalars(
        insert(UserRow)
        .values(email=verified_email)
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": verified_email})
        .returning(UserRow)
    )
    return result.one()


async def get_or_create_apple_user(
    db: AsyncSession, subject: str, verified_email: str | None
) -> UserRow:
    # Parallel first sign-ins of one subject must not create two accounts.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(subject))))
    user = await db.scalar(
        select(UserRow)
        .join(AppleIdentityRow)
        .where(AppleIdentityRow.subject == subject)
        .with_for_update(key_share=True, of=UserRow)
    )
    if user is None:
        user = await get_or_create_user(db, verified_email)
        db.add(AppleIdentityRow(subject=subject, user_id=user.id))
    return user


async def delete_account(db: AsyncSession, storage: MediaStorage, user_id: UUID) -> None:
    await db.delete(await get_user(db, user_id, lock=True))
    db.add(DeletedUserRow(id=user_id))
    await db.commit()
    await delete_account_files(db, storage, user_id)


async def delete_account_files(db: AsyncSession, storage: MediaStorage, user_id: UUID) -> None:
    """Delete the files of a deleted account. After a failure, a scheduled job tries again."""
    try:
        await storage.delete_user_directory(user_id)
    except OSError:
        logger.exception("Deleting the media directory of user %s failed", user_id)
        return
    await db.execute(delete(DeletedUserRow).where(DeletedUserRow.id == user_id))
    await db.commit()
