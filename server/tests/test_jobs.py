import os
from datetime import UTC, datetime

import pytest

from pegwise.auth.cleanup import delete_expired_credentials
from pegwise.jobs import run_job, run_scheduler
from pegwise.media.cleanup import delete_leftover_files, delete_orphaned_media
from tests.support.api import get_error, request_code, verify_code
from tests.support.concurrency import wait_until
from tests.support.factories import IMAGE_KEY, LATER, create_record, create_tombstone

CREDENTIAL_TABLES = ["email_codes", "refresh_tokens", "rate_limits"]


@pytest.fixture
def run_cleanup_for_days(database, execute_job):
    """Run the media job now and as if `day_count` days later."""

    def run(day_count):
        execute_job(delete_orphaned_media)
        database.execute(
            "UPDATE media SET unreferenced_since = unreferenced_since - %s * interval '24 hours'",
            [day_count],
        )
        execute_job(delete_orphaned_media)

    return run


def test_unreferenced_image_is_deleted_after_30_days(
    device, run_cleanup_for_days, list_media_files, count_rows
):
    device.upload_image()

    run_cleanup_for_days(29)
    assert list_media_files() == [IMAGE_KEY]

    run_cleanup_for_days(2)
    assert list_media_files() == []
    assert count_rows("media") == 0


@pytest.mark.parametrize("record_type", ["project", "pattern"])
def test_retention_starts_when_the_last_reference_is_removed(
    device, run_cleanup_for_days, list_media_files, record_type
):
    record = create_record(record_type)
    device.push_records(record)
    device.upload_image()
    run_cleanup_for_days(365)
    device.push_records(create_tombstone(record, LATER))

    run_cleanup_for_days(29)
    assert list_media_files() == [IMAGE_KEY]

    run_cleanup_for_days(2)
    assert list_media_files() == []


def test_reference_between_two_runs_restarts_retention(
    device, run_cleanup_for_days, list_media_files
):
    record = create_record("project")
    device.upload_image()
    run_cleanup_for_days(29)

    device.push_records(record)
    device.push_records(create_tombstone(record, LATER))
    run_cleanup_for_days(29)

    assert list_media_files() == [IMAGE_KEY]


def test_repeated_upload_restarts_retention(device, run_cleanup_for_days, list_media_files):
    for _ in range(2):
        device.upload_image()
        run_cleanup_for_days(29)

    assert list_media_files() == [IMAGE_KEY]


def test_references_do_not_cross_accounts(device, other_account_device, run_cleanup_for_days):
    device.upload_image()
    other_account_device.upload_image()
    device.push_records(create_record("project"))

    run_cleanup_for_days(31)

    assert device.download_image(IMAGE_KEY).status_code == 200
    assert other_account_device.download_image(IMAGE_KEY).status_code == 404


def test_reference_of_another_account_does_not_restart_retention(
    device, other_account_device, run_cleanup_for_days, list_media_files
):
    device.upload_image()
    run_cleanup_for_days(29)

    other_account_device.push_records(create_record("project"))
    run_cleanup_for_days(2)

    assert list_media_files() == []


def test_only_stale_staged_files_are_deleted(execute_job, settings, list_media_files):
    staging_directory = settings.media_directory / "staging"
    (staging_directory / "recent").touch()
    (staging_directory / "stale").touch()
    os.utime(staging_directory / "stale", (0, 0))

    execute_job(delete_leftover_files)

    assert list_media_files() == ["recent"]


def test_credentials_are_deleted_only_once_expired(
    client, device, database, execute_job, count_rows
):
    request_code(client)
    execute_job(delete_expired_credentials)
    assert all(count_rows(table) for table in CREDENTIAL_TABLES)

    for table in CREDENTIAL_TABLES:
        database.execute(f"UPDATE {table} SET expires_at = now() - interval '2 days'")
    execute_job(delete_expired_credentials)

    assert not any(count_rows(table) for table in CREDENTIAL_TABLES)


def test_recently_expired_code_is_still_reported_as_expired(client, database, execute_job):
    request_code(client)
    database.execute("UPDATE email_codes SET expires_at = now() - interval '2 hours'")

    execute_job(delete_expired_credentials)

    assert get_error(verify_code(client)) == (400, "codeExpired")


def test_job_is_skipped_while_another_run_holds_its_lock(execute_job):
    sessions = []

    async def start_overlapping_run(db, services):
        sessions.append(db)
        await db.commit()
        if len(sessions) == 1:
            await run_job(start_overlapping_run, services)

    execute_job(start_overlapping_run)
    assert len(sessions) == 1

    execute_job(start_overlapping_run)
    assert len(sessions) == 2


def test_scheduler_runs_a_job_when_it_is_due(client, device, database, count_rows):
    database.execute("UPDATE rate_limits SET expires_at = now() - interval '1 day'")

    scheduler_context = run_scheduler(client.app.state.services)
    with client.portal.wrap_async_context_manager(scheduler_context) as scheduler:
        [job] = [job for job in scheduler.get_jobs() if job.name == "delete_expired_credentials"]
        job.modify(next_run_time=datetime.now(UTC))

        assert wait_until(lambda: count_rows("rate_limits") == 0)
