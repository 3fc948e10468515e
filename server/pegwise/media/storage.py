"""Image files, stored as `<media directory>/<user id>/<key>`."""

import asyncio
import hashlib
import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

CHUNK_BYTES = 1024 * 1024
MAX_STAGED_FILE_AGE_SECONDS = 24 * 3600


@dataclass(frozen=True)
class StagedFile:
    path: Path
    key: str
    size_bytes: int


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        # A rename is atomic only within one file system.
        self._staging_directory = directory / "staging"

    def create_directories(self) -> None:
        self._staging_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_path(self, user_id: UUID, key: str) -> Path:
        return self._directory / str(user_id) / key

    @asynccontextmanager
    async def stage_upload(self, upload: UploadFile) -> AsyncIterator[StagedFile]:
        """Write `upload` to a temporary file, which is deleted on exit unless it was published."""
        path = self._staging_directory / uuid4().hex
        digest = hashlib.sha256()
        size_bytes = 0
        try:
            async with aiofiles.open(path, "wb") as file:
                while chunk := await upload.read(CHUNK_BYTES):
                    digest.update(chunk)
                    size_bytes += await file.write(chunk)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            yield StagedFile(path, digest.hexdigest(), size_bytes)
        finally:
            await asyncio.to_thread(path.unlink, missing_ok=True)

    async def publish_file(self, user_id: UUID, staged_file: StagedFile) -> None:
        path = self.get_path(user_id, staged_file.key)
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        await aiofiles.os.replace(staged_file.path, path)
        await asyncio.to_thread(flush_directory, path.parent)

    async def delete_file(self, user_id: UUID, key: str) -> None:
        await asyncio.to_thread(self.get_path(user_id, key).unlink, missing_ok=True)

    async def delete_user_directory(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(user_id))

    def delete_stale_staged_files(self) -> None:
        """Delete the temporary files of processes that were killed during an upload."""
        cutoff = time.time() - MAX_STAGED_FILE_AGE_SECONDS
        for path in self._staging_directory.iterdir():
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff:
                    path.unlink()


def flush_directory(directory: Path) -> None:
    """Make a rename into `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
