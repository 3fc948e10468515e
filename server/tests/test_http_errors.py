import pytest

from tests.support.api import get_error, request_code


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("path", "max_bytes", "content_type"),
    [
        ("/auth/refresh", 64 * 1024, "application/json"),
        ("/sync/push", 8 * 1024**2, "application/json"),
        ("/media", 21 * 1024**2, "multipart/form-data; boundary=b"),
    ],
)
def test_oversized_body_is_refused(device, path, max_bytes, content_type, is_chunked):
    body = b" " * (max_bytes + 1)

    response = device.post_body(path, iter([body]) if is_chunked else body, content_type)

    assert get_error(response) == (413, "payloadTooLarge")


def test_push_of_exactly_8_mb_is_accepted(device):
    body = b'{"records": []}'.ljust(8 * 1024**2)

    assert device.post_body("/sync/push", body).status_code == 200


@pytest.mark.parametrize("path", ["/sync/push", "/media"])
def test_body_is_not_read_without_a_token(client, path):
    chunks = iter([b"unread"])
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = client.post(path, content=chunks, headers=headers)

    assert get_error(response) == (401, "unauthorized")
    assert list(chunks) == [b"unread"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(rb'{"refreshToken": "\ud800"}', id="lone_surrogate"),
        pytest.param(rb'{"refreshToken": "\u0000"}', id="nul"),
        pytest.param(b'{"refreshToken": NaN}', id="nan"),
        pytest.param(b'{"refreshToken": ', id="truncated"),
        pytest.param(b'{"refreshToken": "\xff"}', id="invalid_utf8"),
        pytest.param(b"[" * 50_000, id="deep_nesting"),
        pytest.param(b"9" * 50_000, id="long_integer"),
    ],
)
def test_malformed_body_is_an_invalid_request(device, body):
    response = device.post_body("/auth/refresh", body)

    assert get_error(response) == (422, "invalidRequest")


def test_routing_errors_have_an_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "notFound")
    assert get_error(client.get("/sync/push")) == (405, "methodNotAllowed")


def test_health_is_ok_with_a_reachable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unreachable_database_gives_503(create_client, unreachable_database_url):
    client = create_client(database_url=unreachable_database_url)

    assert get_error(client.get("/health")) == (503, "databaseUnavailable")
    assert get_error(request_code(client)) == (503, "databaseUnavailable")


def test_requests_succeed_after_the_database_drops_its_connections(device, database):
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )

    assert device.pull_records() == []
