import shutil

from pegwise.app import create_api
from pegwise.database import Base
from pegwise.media.cleanup import delete_leftover_files
from tests.support.api import EMAIL, get_error, refresh_session, sign_in
from tests.support.apple import sign_in_with_apple
from tests.support.factories import EARLIER, IMAGE, IMAGE_KEY, LATER, create_record, edit_record

PROTECTED_ROUTES = [
    (method, path.format(key=IMAGE_KEY))
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if not path.startswith(("/auth/", "/health"))
]


def test_every_route_except_sign_in_and_health_needs_a_token(client):
    errors = {get_error(client.request(method, path)) for method, path in PROTECTED_ROUTES}

    assert errors == {(401, "unauthorized")}


def test_pull_does_not_cross_accounts(device, other_account_device):
    device.push_records(create_record())

    assert other_account_device.pull_records() == []


def test_push_neither_reads_nor_replaces_a_record_of_another_account(device, other_account_device):
    record = create_record()
    device.push_records(record)

    [older] = other_account_device.push_records(edit_record(record, EARLIER, delta=1))
    other_account_device.push_records(edit_record(record, LATER, delta=2))

    assert (older["status"], older["record"]["data"]["delta"]) == ("applied", 1)
    assert device.pull_records() == [record | {"revision": 1}]


def test_media_key_does_not_cross_accounts_even_if_referenced(device, other_account_device):
    device.upload_image()
    other_account_device.push_records(create_record("project", photoKeys=[IMAGE_KEY]))

    assert get_error(other_account_device.download_image(IMAGE_KEY)) == (404, "notFound")


def test_deletion_removes_every_row_and_file(
    client, device, database, count_rows, list_media_files
):
    sign_in_with_apple(client, email=EMAIL, email_verified=True)
    device.push_records(create_record())
    device.upload_image()
    database.execute("INSERT INTO entitlements VALUES (%s, 'vip', 'lifetime')", [device.user_id])

    assert device.request("DELETE", "/account").status_code == 204

    assert [table for table in Base.metadata.tables if count_rows(table)] == ["rate_limits"]
    assert list_media_files() == []


def test_deletion_invalidates_the_tokens(client, device):
    device.request("DELETE", "/account")

    errors = {get_error(device.request(method, path)) for method, path in PROTECTED_ROUTES}

    assert errors == {(401, "unauthorized")}
    assert get_error(refresh_session(client, device.session)) == (401, "unauthorized")


def test_deletion_leaves_other_accounts_intact(device, other_account_device):
    record = create_record()
    for account_device in (device, other_account_device):
        account_device.push_records(record)
        account_device.upload_image()

    device.request("DELETE", "/account")

    assert other_account_device.pull_records() == [record | {"revision": 1}]
    assert other_account_device.download_image(IMAGE_KEY).content == IMAGE


def test_address_gets_a_new_account_after_deletion(client, device):
    device.request("DELETE", "/account")

    assert sign_in(client).user_id != device.user_id


def test_job_finishes_an_interrupted_deletion(device, execute_job, list_media_files, monkeypatch):
    def raise_io_error(path):
        raise OSError("Input/output error")

    device.upload_image()
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", raise_io_error)
        assert device.request("DELETE", "/account").status_code == 204
    assert list_media_files() == [IMAGE_KEY]

    execute_job(delete_leftover_files)

    assert list_media_files() == []
