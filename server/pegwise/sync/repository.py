"""Bulk reads and writes of records. A batch is one JSON parameter, whatever its length."""

from uuid import UUID

import orjson
from sqlalchemy import JSON, TableValuedAlias, Text, cast, column, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import FromClause, Select

from pegwise.sync.models import RecordRow
from pegwise.sync.schemas import MAX_BATCH_RECORDS
from pegwise.sync.versions import RecordVersion


def build_row_set(rows: list[dict[str, object]]) -> TableValuedAlias:
    """Return `rows` as a table whose columns have the types of their namesakes in `records`."""
    columns = (column(name, RecordRow.__table__.c[name].type) for name in rows[0])
    rows_json = cast(literal(orjson.dumps(rows).decode(), Text), JSON)
    return func.json_to_recordset(rows_json).table_valued(*columns).render_derived(with_types=True)


def select_versions(records: FromClause) -> Select[str, str, str, str, int, int]:
    """Select the arguments of RecordVersion, in order."""
    return select(
        records.c.type,
        cast(records.c.id, Text),
        records.c.updated_at,
        cast(records.c.data, Text),
        records.c.size_bytes,
        records.c.revision,
    )


async def read_bounded_versions(
    db: AsyncSession, records: FromClause, max_bytes: int
) -> tuple[list[RecordVersion], bool]:
    """Read `records` in order of revision up to `max_bytes`, and tell whether any were left."""
    numbered = select(
        records,
        func.sum(records.c.size_bytes)
        .over(order_by=records.c.revision, rows=(None, 0))
        .label("total_bytes"),
        func.lead(records.c.revision)
        .over(order_by=records.c.revision, rows=(None, 0))
        .label("next_revision"),
    ).subquery()
    result = await db.execute(
        select_versions(numbered)
        .add_columns(numbered.c.next_revision)
        .where(numbered.c.total_bytes <= max_bytes)
        .order_by(numbered.c.revision)
        .limit(MAX_BATCH_RECORDS)
    )
    rows = result.all()
    has_more = bool(rows) and rows[-1].next_revision is not None
    return [RecordVersion(*row[:-1]) for row in rows], has_more


def select_changes(user_id: UUID, since: int) -> FromClause:
    """Select one record more than a page holds, to learn whether another page follows."""
    return (
        select(RecordRow)
        .where(RecordRow.user_id == user_id, RecordRow.revision > since)
        .order_by(RecordRow.revision)
        .limit(MAX_BATCH_RECORDS + 1)
        .subquery()
    )


def select_conflicts(user_id: UUID, versions: list[RecordVersion]) -> FromClause:
    """Select, for each of `versions`, the stored record if that is at least as new."""
    pushed = build_row_set(
        [{"type": item.type, "id": item.id, "updated_at": item.updated_at} for item in versions]
    )
    # LIMIT keeps this one index lookup a record; a plain join may scan the whole account.
    stored = (
        select(RecordRow)
        .where(
            RecordRow.user_id == user_id,
            RecordRow.type == pushed.c.type,
            RecordRow.id == pushed.c.id,
            RecordRow.updated_at >= pushed.c.updated_at,
        )
        .limit(1)
        .lateral()
    )
    return select(stored).select_from(pushed.join(stored, true())).subquery()


async def write_versions(db: AsyncSession, user_id: UUID, versions: list[RecordVersion]) -> None:
    rows = build_row_set(
        [
            {
                "type": version.type,
                "id": version.id,
                "revision": version.revision,
                "updated_at": version.updated_at,
                "data": version.data_fragment,
                "size_bytes": version.size_bytes,
                "media_keys": version.media_keys,
            }
            for version in versions
        ]
    )
    statement = insert(RecordRow).from_select(
        ["user_id", *rows.c.keys()], select(literal(user_id), rows)
    )
    await db.execute(
        statement.on_conflict_do_update(
            index_elements=RecordRow.__table__.primary_key,
            set_={value.name: value for value in statement.excluded if not value.primary_key},
        )
    )
