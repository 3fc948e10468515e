"""Push and pull."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.models import UserRow
from pegwise.accounts.service import get_user
from pegwise.errors import ApiError
from pegwise.media.service import mark_media_referenced
from pegwise.sync import repository
from pegwise.sync.events import notify_change
from pegwise.sync.schemas import MAX_BATCH_BYTES, MAX_BATCH_RECORDS
from pegwise.sync.versions import PushOutcome, RecordVersion, parse_version, resolve_versions

# Results hold the stored versions, which can be far larger than the pushed ones that lost to them.
MAX_RESULT_BYTES = 8 * MAX_BATCH_BYTES


async def push_records(
    db: AsyncSession, user_id: UUID, records: Sequence[object]
) -> list[PushOutcome]:
    if len(records) > MAX_BATCH_RECORDS:
        message = f"records.length is {len(records)}, expected at most {MAX_BATCH_RECORDS}"
        raise ApiError("payloadTooLarge", message)
    items = [parse_version(record) for record in records]
    valid_versions = [item for item in items if isinstance(item, RecordVersion)]

    # Under the lock, revisions become visible in ascending order, so no cursor skips one.
    user = await get_user(db, user_id, lock=True)
    conflicts = await repository.read_conflicts(db, user_id, valid_versions, MAX_RESULT_BYTES)
    outcomes, new_versions = resolve_versions(items, conflicts.versions, user.last_revision)
    result_bytes = sum(outcome.version.size_bytes for outcome in outcomes if outcome.version)
    if conflicts.has_more or result_bytes > MAX_RESULT_BYTES:
        message = f"results would exceed {MAX_RESULT_BYTES} bytes, push fewer records"
        raise ApiError("payloadTooLarge", message)
    if new_versions:
        await store_versions(db, user, new_versions)
    await db.commit()
    return outcomes


async def store_versions(db: AsyncSession, user: UserRow, versions: list[RecordVersion]) -> None:
    await repository.write_versions(db, user.id, versions)
    if media_keys := [key for version in versions for key in version.media_keys or ()]:
        await mark_media_referenced(db, user.id, media_keys)
    user.last_revision = max(version.revision for version in versions)
    await notify_change(db, user.id, user.last_revision)


async def pull_records(db: AsyncSession, user_id: UUID, since: int) -> repository.VersionPage:
    return await repository.read_changes(db, user_id, since, MAX_BATCH_BYTES)
