from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.factories import LATER, create_largest_pattern, create_record, create_tombstone


def test_pull_without_changes_keeps_the_cursor(device):
    assert device.pull_page() == {"records": [], "cursor": 0, "hasMore": False}
    device.push_records(create_record())
    assert device.pull_page(since=1) == {"records": [], "cursor": 1, "hasMore": False}


def test_pull_returns_only_later_changes_including_tombstones(device):
    record = create_record()
    tombstone = create_tombstone(record, LATER)
    device.push_records(record, create_record())
    device.push_records(tombstone)

    page = device.pull_page(since=2)

    assert page == {"records": [tombstone | {"revision": 3}], "cursor": 3, "hasMore": False}


def test_page_holds_at_most_1000_records(device):
    device.push_records(*(create_record() for _ in range(1000)))
    device.push_records(create_record())

    pages = [device.pull_page(since) for since in (0, 1, 1000)]

    assert [(len(page["records"]), page["cursor"], page["hasMore"]) for page in pages] == [
        (1000, 1000, True),
        (1000, 1001, False),
        (1, 1001, False),
    ]


def test_page_holds_at_most_8_mb(device):
    notes = create_record("projectNotes", notes="豆" * 20_000)
    for _ in range(2):
        device.push_records(*(notes | {"id": str(uuid4())} for _ in range(75)))

    response = device.request("GET", "/sync/pull")

    assert 7 * 1024**2 < len(response.content) <= 8 * 1024**2
    assert [record["revision"] for record in device.pull_records()] == list(range(1, 151))


def test_largest_pattern_is_compressed_in_storage_and_in_transit(device, database):
    pattern = create_largest_pattern()
    device.push_records(pattern)

    response = device.request("GET", "/sync/pull", headers={"Accept-Encoding": "gzip"})

    [stored_bytes] = database.execute("SELECT pg_column_size(data) FROM records").fetchone()
    assert response.json()["records"] == [pattern | {"revision": 1}]
    assert stored_bytes < len(response.content) / 4
    assert int(response.headers["Content-Length"]) < len(response.content) / 4


def test_cursor_skips_no_record_during_parallel_pushes(device):
    batches = [[create_record() for _ in range(size)] for size in [200, 1, 1, 50] * 5]
    pulled_records = []
    cursor = 0

    with ThreadPoolExecutor(6) as executor:
        pushes = [executor.submit(device.push_records, *batch) for batch in batches]
        while not all(push.done() for push in pushes):
            page = device.pull_page(cursor)
            pulled_records += page["records"]
            cursor = page["cursor"]
    pulled_records += device.pull_records(cursor)

    expected_ids = sorted(record["id"] for batch in batches for record in batch)
    assert sorted(record["id"] for record in pulled_records) == expected_ids


@pytest.mark.parametrize("since", ["-1", "text", str(2**63)])
def test_invalid_cursor_is_refused(device, since):
    assert get_error(device.request("GET", f"/sync/pull?since={since}")) == (422, "invalidRequest")
