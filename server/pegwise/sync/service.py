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
MAX_PUSH_RESPONSE_BYTES = 8 * MAX_BATCH_BYTES


class PushResponseTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"results would exceed {MAX_PUSH_RESPONSE_BYTES} bytes, push fewer records"
        super().__init__("payloadTooLarge", message)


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
    stored_versions = await read_conflicts(db, user_id, valid_versions)
    outcomes, new_versions = resolve_versions(items, stored_versions, user.last_revision)
    if sum(item.version.size_bytes for item in outcomes if item.version) > MAX_PUSH_RESPONSE_BYTES:
        raise PushResponseTooLargeError
    if new_versions:
        await store_versions(db, user, new_versions)
    await db.commit()
    return outcomes


async def read_conflicts(
    db: AsyncSession, user_id: UUID, versions: list[RecordVersion]
) -> list[RecordVersion]:
    if not versions:
        return []
    conflicts, has_more = await repository.read_bounded_versions(
        db, repository.select_conflicts(user_id, versions), MAX_PUSH_RESPONSE_BYTES
    )
    if has_more:
        raise PushResponseTooLargeError
    return conflicts


async def store_versions(db: AsyncSession, user: UserRow, versions: list[RecordVersion]) -> None:
    await repository.write_versions(db, user.id, versions)
    if media_keys := [key for version in versions for key in version.media_keys or ()]:
        await mark_media_referenced(db, user.id, media_keys)
    user.last_revision = max(version.revision for version in versions)
    await notify_change(db, user.id, user.last_revision)


async def pull_records(
    db: AsyncSession, user_id: UUID, since: int
) -> tuple[list[RecordVersion], bool]:
    """Return one page of the records after revision `since`, and whether more follow."""
    changes = repository.select_changes(user_id, since)
    return await repository.read_bounded_versions(db, changes, MAX_BATCH_BYTES)
