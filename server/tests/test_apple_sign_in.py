import time
from urllib.parse import parse_qs, urlsplit

import pytest

from pegwise.auth import apple
from tests.support.api import EMAIL, Device, get_error, sign_in
from tests.support.apple import NONCE_HASH, generate_private_key, sign_in_with_apple
from tests.support.concurrency import run_in_parallel


def get_apple_user(client, **claims):
    return sign_in_with_apple(client, **claims).raise_for_status().json()["user"]


def test_token_without_email_creates_a_working_account(client):
    session = sign_in_with_apple(client).json()

    assert session["user"]["email"] is None
    assert Device(client, session).pull_records() == []


def test_subject_identifies_the_user_when_the_email_changes(client, device):
    user = get_apple_user(client, email="relay@example.org", email_verified=True)

    assert get_apple_user(client, email=EMAIL, email_verified=True) == user
    assert get_apple_user(client) == user


def test_subjects_without_email_get_separate_accounts(client):
    assert get_apple_user(client, sub="first") != get_apple_user(client, sub="second")


def test_parallel_first_sign_ins_create_one_account(client, count_rows):
    run_in_parallel(lambda: get_apple_user(client), 6)

    assert count_rows("users") == 1


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_joins_the_existing_account(client, device, email_verified):
    user = get_apple_user(client, email=EMAIL.upper(), email_verified=email_verified)

    assert user["id"] == device.user_id


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_does_not_join_the_existing_account(client, device, email_verified):
    user = get_apple_user(client, email=EMAIL, email_verified=email_verified)

    assert user["id"] != device.user_id


def test_unverified_email_does_not_claim_the_address(client):
    user = get_apple_user(client, email=EMAIL, email_verified=False)

    assert sign_in(client).user_id != user["id"]


@pytest.mark.parametrize(
    "options",
    [
        {"iss": "https://example.com"},
        {"aud": "another.app"},
        {"aud": None},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": "another-nonce"},
        {"nonce": NONCE_HASH},
        {"key_id": "unknown"},
        {"key": generate_private_key()},
        {"algorithm": "HS256", "key": "s" * 32},
        {"algorithm": "none", "key": None},
    ],
    ids=lambda options: next(iter(options)),
)
def test_invalid_token_is_refused(client, options):
    assert get_error(sign_in_with_apple(client, **options)) == (401, "unauthorized")


def test_keys_are_fetched_once_despite_unknown_key_ids(client, key_server):
    sign_in_with_apple(client)
    sign_in_with_apple(client)
    sign_in_with_apple(client, key_id="unknown")

    assert key_server.request_count == 1


def test_rotated_key_is_fetched(client, key_server, monkeypatch):
    sign_in_with_apple(client)
    key_server.key_id = "key-2"
    monkeypatch.setattr(apple, "monotonic", lambda: time.monotonic() + 60)

    assert sign_in_with_apple(client, key_id="key-2").status_code == 200


def test_key_server_failure_is_reported_and_not_cached(client, key_server):
    key_server.status = 500
    assert get_error(sign_in_with_apple(client)) == (503, "appleUnavailable")

    key_server.status = 200
    assert sign_in_with_apple(client).status_code == 200


def test_apple_is_unavailable_without_a_client_id(create_client):
    response = sign_in_with_apple(create_client(apple_client_id=None))

    assert get_error(response) == (503, "appleUnavailable")


@pytest.mark.parametrize(
    ("form", "expected_query"),
    [
        ({"id_token": "a.b.c", "state": "s", "code": "c", "user": "{}"}, "id_token=a.b.c&state=s"),
        ({"error": "user_cancelled", "state": "s"}, "error=user_cancelled&state=s"),
        ({"state": "s"}, "state=s&error=invalid_request"),
    ],
)
def test_callback_redirects_to_the_app(client, form, expected_query):
    response = client.post("/auth/apple/callback", data=form)

    assert response.status_code == 303
    assert response.headers["Location"] == f"pegwise://auth/apple?{expected_query}"


def test_callback_escapes_its_parameters(client):
    state = "a&id_token=b#c\r\nSet-Cookie: d"

    response = client.post("/auth/apple/callback", data={"id_token": "t", "state": state})

    query = parse_qs(urlsplit(response.headers["Location"]).query)
    assert query == {"id_token": ["t"], "state": [state]}
