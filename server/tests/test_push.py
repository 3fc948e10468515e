import pytest

from pegwise.sync import service
from pegwise.sync.versions import record_adapter
from tests.support.api import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    DATA_BY_TYPE,
    EARLIER,
    LATER,
    NOW,
    create_record,
    create_tombstone,
    edit_record,
)


def build_result(status, record, revision):
    return {"status": status, "record": record | {"revision": revision}, "error": None}


def test_factories_cover_every_record_type():
    assert set(DATA_BY_TYPE) == set(record_adapter.json_schema()["discriminator"]["mapping"])


def test_every_record_type_comes_back_as_sent(device):
    records = [create_record(record_type) for record_type in DATA_BY_TYPE]

    results = device.push_records(*records)

    assert results == [
        build_result("applied", record, revision) for revision, record in enumerate(records, 1)
    ]
    assert device.pull_records() == [result["record"] for result in results]


@pytest.mark.parametrize(
    "notes", ["'); DROP TABLE records; --", "\\u0000 %s :name", "\x01\u2028😀"]
)
def test_text_with_special_characters_is_returned_unchanged(device, notes):
    device.push_records(create_record("projectNotes", notes=notes))

    assert device.pull_records()[0]["data"]["notes"] == notes


def test_newer_version_replaces_the_stored_one(device):
    record = create_record()
    edited = edit_record(record, LATER, delta=1)
    device.push_records(record)

    assert device.push_records(edited) == [build_result("applied", edited, 2)]
    assert device.pull_records() == [edited | {"revision": 2}]


@pytest.mark.parametrize("updated_at", [EARLIER, NOW])
def test_different_content_that_is_not_newer_is_superseded(device, updated_at):
    record = create_record()
    device.push_records(record)

    results = device.push_records(edit_record(record, updated_at, delta=1))

    assert results == [build_result("superseded", record, 1)]
    assert device.pull_records() == [record | {"revision": 1}]


def test_resend_changes_nothing_whatever_its_key_order(device):
    record = create_record("pattern")
    device.push_records(record)

    results = device.push_records(record | {"data": dict(reversed(record["data"].items()))})

    assert results == [build_result("applied", record, 1)]
    assert device.pull_records(since=1) == []


def test_older_version_with_the_same_content_is_superseded(device):
    record = create_record()
    device.push_records(record)

    results = device.push_records(edit_record(record, EARLIER))

    assert results == [build_result("superseded", record, 1)]


def test_tombstone_supersedes_an_older_version(device):
    record = create_record()
    tombstone = create_tombstone(record, LATER)
    device.push_records(tombstone)

    assert device.push_records(record) == [build_result("superseded", tombstone, 1)]


def test_newer_version_replaces_a_tombstone(device):
    record = create_record()
    device.push_records(create_tombstone(record, EARLIER))

    device.push_records(record)

    assert device.pull_records() == [record | {"revision": 2}]


def test_versions_of_one_record_in_one_push_apply_in_order(device):
    record = create_record()
    edited = edit_record(record, LATER, delta=1)

    assert device.push_records(record, edited, edited, record) == [
        build_result("applied", record, 1),
        build_result("applied", edited, 2),
        build_result("applied", edited, 2),
        build_result("superseded", edited, 2),
    ]
    assert device.pull_records() == [edited | {"revision": 2}]


def test_records_of_different_types_can_share_an_id(device):
    project = create_record("project")

    device.push_records(project, create_record("projectNotes") | {"id": project["id"]})

    assert [record["type"] for record in device.pull_records()] == ["project", "projectNotes"]


def test_records_that_share_an_id_are_each_compared_with_their_own_type(device):
    project = create_record("project")
    records = [project, create_record("projectNotes") | {"id": project["id"]}]
    device.push_records(*records)

    results = device.push_records(*(create_tombstone(record, EARLIER) for record in records))

    assert [result["status"] for result in results] == ["superseded", "superseded"]


def test_pushed_revision_is_ignored(device):
    record = create_record()

    assert device.push_records(record | {"revision": 99}) == [build_result("applied", record, 1)]


def test_empty_push_has_no_results(device):
    assert device.push_records() == []


def test_full_push_can_be_resent(device):
    records = [create_record() for _ in range(1000)]

    assert device.push_records(*records) == device.push_records(*records)


def test_push_over_1000_records_is_refused_whole(device):
    records = [create_record() for _ in range(1001)]

    response = device.request("POST", "/sync/push", json={"records": records})

    assert get_error(response) == (413, "payloadTooLarge")
    assert device.pull_records() == []


@pytest.mark.parametrize("is_stored", [True, False])
def test_push_whose_results_exceed_their_limit_is_refused_whole(device, monkeypatch, is_stored):
    record = create_record("projectNotes", notes="n" * 20_000)
    if is_stored:
        device.push_records(record)
    expected_records = device.pull_records()
    monkeypatch.setattr(service, "MAX_RESULT_BYTES", 50_000)
    records = [create_record(), record, *[create_tombstone(record, EARLIER)] * 3]

    response = device.request("POST", "/sync/push", json={"records": records})

    assert get_error(response) == (413, "payloadTooLarge")
    assert device.pull_records() == expected_records


def test_parallel_versions_of_one_record_leave_the_newest(device):
    record = create_record()
    versions = [
        edit_record(record, f"2027-01-01T10:00:0{index}.000Z", delta=index) for index in range(10)
    ]

    run_in_parallel(lambda: device.push_records(versions.pop()), 10)

    assert [record["data"]["delta"] for record in device.pull_records()] == [9]


@pytest.fixture
def failing_commit(database):
    database.execute("""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'commit failed'; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON records
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_error()
    """)
    yield
    database.execute("DROP FUNCTION raise_error CASCADE")


def test_failed_commit_is_not_acknowledged(device, failing_commit):
    response = device.request("POST", "/sync/push", json={"records": [create_record()]})

    assert get_error(response) == (500, "internalError")
    assert device.pull_records() == []
