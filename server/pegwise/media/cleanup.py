"""The scheduled jobs that delete unused files."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, case, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.models import DeletedUserRow
from pegwise.accounts.service import delete_account_files, get_user
from pegwise.dependencies import Services
from pegwise.errors import UnauthorizedError
from pegwise.media.models import MediaRow
from pegwise.media.storage import MediaStorage
from pegwise.sync.models import RecordRow

UNREFERENCED_MEDIA_RETENTION = timedelta(days=30)

IS_REFERENCED = (
    exists()
    .where(
        RecordRow.user_id == MediaRow.user_id,
        RecordRow.media_keys.is_not(None),
        MediaRow.key == any_(RecordRow.media_keys),
    )
    .correlate(MediaRow)
)
HAS_STALE_MARK = MediaRow.unreferenced_since.is_not(None) == IS_REFERENCED
IS_EXPIRED = MediaRow.unreferenced_since < func.now() - UNREFERENCED_MEDIA_RETENTION


async def delete_orphaned_media(db: AsyncSession, services: Services) -> None:
    user_ids = await db.scalars(
        select(MediaRow.user_id).where(IS_EXPIRED | HAS_STALE_MARK).distinct()
    )
    for user_id in user_ids.all():
        await delete_orphaned_user_media(db, services.media_storage, user_id)


async def delete_orphaned_user_media(
    db: AsyncSession, storage: MediaStorage, user_id: UUID
) -> None:
    try:
        await get_user(db, user_id, lock=True)
    except UnauthorizedError:
        return  # The account and its media were deleted after the job started.
    await db.execute(
        update(MediaRow)
        .where(MediaRow.user_id == user_id, HAS_STALE_MARK)
        .values(unreferenced_since=case((MediaRow.unreferenced_since.is_(None), func.now())))
    )
    expired_keys = await db.scalars(
        delete(MediaRow).where(MediaRow.user_id == user_id, IS_EXPIRED).returning(MediaRow.key)
    )
    # Files are deleted before the commit releases the lock, so a new upload of one is never lost.
    for key in expired_keys:
        await storage.delete_file(user_id, key)
    await db.commit()


async def delete_leftover_files(db: AsyncSession, services: Services) -> None:
    """Delete the files of interrupted account deletions and uploads."""
    for user_id in (await db.scalars(select(DeletedUserRow.id))).all():
        await delete_account_files(db, services.media_storage, user_id)
    await asyncio.to_thread(services.media_storage.delete_stale_staged_files)
