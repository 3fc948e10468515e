"""The cost of a push or a pull page must not grow with the account, whatever the statistics say."""

from uuid import UUID

import pytest
from sqlalchemy import text

from pegwise.sync import repository
from pegwise.sync.schemas import MAX_BATCH_BYTES
from pegwise.sync.versions import parse_version
from tests.support.api import EMAIL
from tests.support.factories import NOW, create_record

INSERT_USERS = "INSERT INTO users SELECT gen_random_uuid() FROM generate_series(1, %s::integer)"
INSERT_TOMBSTONES = """
    INSERT INTO records (user_id, type, id, revision, updated_at, size_bytes)
    SELECT users.id, 'stockChange', gen_random_uuid(), revision, %s, 256
    FROM users, generate_series(1, %s::integer) AS revision
    WHERE email IS NOT DISTINCT FROM %s ORDER BY revision
"""
COUNT_SCANNED_ROWS = text("""
    SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class WHERE relname ~ 'records'
""")


@pytest.fixture(params=[1, 200], ids=lambda count: f"{count}_analysed_accounts")
def count_scanned_rows(request, client, database, device):
    """Measure a read of an account with 3,000 records that the statistics do not know of."""
    database.execute("TRUNCATE records")
    database.execute(INSERT_USERS, [request.param])
    database.execute(INSERT_TOMBSTONES, [NOW, 10_000 // request.param, None])
    database.execute("ANALYZE records")
    database.execute(INSERT_TOMBSTONES, [NOW, 3000, EMAIL])

    async def count(read_records, argument):
        async with client.app.state.services.session_factory() as db:
            initial_count = await db.scalar(COUNT_SCANNED_ROWS)
            await read_records(db, UUID(device.user_id), argument, MAX_BATCH_BYTES)
            return await db.scalar(COUNT_SCANNED_ROWS) - initial_count

    return lambda *arguments: client.portal.call(count, *arguments)


def test_pull_scans_one_page(count_scanned_rows):
    assert 1000 <= count_scanned_rows(repository.read_changes, 0) < 2000


def test_push_does_not_scan_the_account(count_scanned_rows):
    versions = [parse_version(create_record())]

    assert count_scanned_rows(repository.read_conflicts, versions) < 100
