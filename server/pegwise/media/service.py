"""Stores and finds an account's images."""

import re
from pathlib import Path
from uuid import UUID

import aiofiles.os
import filetype
from fastapi import UploadFile
from sqlalchemy import ARRAY, Text, any_, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.service import get_user
from pegwise.dependencies import Services
from pegwise.errors import ApiError
from pegwise.media.models import MediaRow
from pegwise.media.schemas import MAX_FILE_BYTES, MEDIA_KEY_PATTERN
from pegwise.media.storage import MediaStorage, StagedFile

SIGNATURE_BYTES = 512
IMAGE_TYPES = {
    f"image/{subtype}"
    for subtype in ("apng", "avif", "bmp", "gif", "heic", "jpeg", "png", "tiff", "webp")
}


async def store_image(
    db: AsyncSession, services: Services, user_id: UUID, upload: UploadFile
) -> str:
    """Store `upload` and return its key. Repeating an upload is harmless."""
    if upload.size and upload.size > MAX_FILE_BYTES:
        message = f"file has {upload.size} bytes, expected at most {MAX_FILE_BYTES}"
        raise ApiError("payloadTooLarge", message)
    content_type = await detect_image_type(upload)
    async with services.media_storage.stage_upload(upload) as staged_file:
        await get_user(db, user_id, lock=True)
        await check_quota(db, user_id, staged_file, services.settings.media_quota_bytes)
        await db.merge(
            MediaRow(
                user_id=user_id,
                key=staged_file.key,
                content_type=content_type,
                size_bytes=staged_file.size_bytes,
                unreferenced_since=None,
            )
        )
        await services.media_storage.publish_file(user_id, staged_file)
        await db.commit()
    return staged_file.key


async def detect_image_type(upload: UploadFile) -> str:
    content_type: str | None = filetype.guess_mime(await upload.read(SIGNATURE_BYTES))
    await upload.seek(0)
    if content_type not in IMAGE_TYPES:
        raise ApiError("unsupportedMediaType", "the content of file is not a supported image")
    return content_type


async def check_quota(
    db: AsyncSession, user_id: UUID, staged_file: StagedFile, quota_bytes: int
) -> None:
    used_bytes = await db.scalar(
        select(func.sum(MediaRow.size_bytes)).where(
            MediaRow.user_id == user_id, MediaRow.key != staged_file.key
        )
    )
    if (used_bytes or 0) + staged_file.size_bytes > quota_bytes:
        raise ApiError("quotaExceeded", f"the account's media would exceed {quota_bytes} bytes")


async def locate_image(
    db: AsyncSession, storage: MediaStorage, user_id: UUID, key: str
) -> tuple[Path, str]:
    """Return the path and content type of one of the user's images."""
    if re.fullmatch(MEDIA_KEY_PATTERN, key) and (row := await db.get(MediaRow, (user_id, key))):
        path = storage.get_path(user_id, key)
        if await aiofiles.os.path.exists(path):
            return path, row.content_type
    raise ApiError("notFound", "the account has no image with this key")


async def mark_media_referenced(db: AsyncSession, user_id: UUID, keys: list[str]) -> None:
    """Restart the retention period, even if the reference is gone before the next clean-up."""
    await db.execute(
        update(MediaRow)
        .where(
            MediaRow.user_id == user_id,
            MediaRow.key == any_(literal(keys, ARRAY(Text))),
            MediaRow.unreferenced_since.is_not(None),
        )
        .values(unreferenced_since=None)
    )
