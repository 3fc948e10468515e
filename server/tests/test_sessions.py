import hashlib
import time

import jwt
import pytest

from pegwise.auth.access_tokens import get_signing_key
from tests.support.api import Device, get_error, refresh_session, sign_in
from tests.support.concurrency import run_in_parallel

UNAUTHORIZED = (401, "unauthorized")


def rotate_session(client, session, rotation_count):
    for _ in range(rotation_count):
        session = refresh_session(client, session).raise_for_status().json()
    return session


def sign_out(client, session):
    return client.post("/auth/sign-out", json={"refreshToken": session["refreshToken"]})


def test_refresh_issues_new_working_tokens(client, device):
    session = rotate_session(client, device.session, 1)

    assert session["refreshToken"] != device.session["refreshToken"]
    assert session["user"] == device.session["user"]
    assert Device(client, session).pull_records() == []


def test_lost_refresh_responses_do_not_sign_out(client, device, database):
    refresh_session(client, device.session)
    refresh_session(client, device.session)
    database.execute("UPDATE refresh_tokens SET expires_at = expires_at - interval '60 days'")

    assert refresh_session(client, device.session).status_code == 200


def test_every_response_of_parallel_refreshes_is_usable(client, device):
    sessions = run_in_parallel(lambda: rotate_session(client, device.session, 1), 4)

    assert [refresh_session(client, session).status_code for session in sessions] == [200] * 4


def test_token_is_refused_once_its_successor_is_used(client, device):
    current_session = rotate_session(client, device.session, 2)

    assert get_error(refresh_session(client, device.session)) == UNAUTHORIZED
    assert refresh_session(client, current_session).status_code == 200


def test_rotation_does_not_retire_the_tokens_of_another_device(client, device):
    second_device = sign_in(client)

    rotate_session(client, device.session, 2)

    assert refresh_session(client, second_device.session).status_code == 200


def test_reuse_after_the_grace_period_revokes_the_token_family(client, device, database):
    current_session = rotate_session(client, device.session, 2)
    database.execute("UPDATE refresh_tokens SET retired_at = retired_at - interval '11 minutes'")

    assert get_error(refresh_session(client, device.session)) == UNAUTHORIZED
    assert get_error(refresh_session(client, current_session)) == UNAUTHORIZED


def test_expired_refresh_token_is_refused(client, device, database):
    database.execute("UPDATE refresh_tokens SET expires_at = expires_at - interval '181 days'")

    assert get_error(refresh_session(client, device.session)) == UNAUTHORIZED


@pytest.mark.parametrize("token", ["", "unknown", "豆" * 4096], ids=["empty", "unknown", "long"])
def test_unknown_refresh_token_is_refused(client, token):
    assert get_error(refresh_session(client, {"refreshToken": token})) == UNAUTHORIZED


def test_refresh_token_is_stored_hashed(device, database):
    expected_hash = hashlib.sha256(device.session["refreshToken"].encode()).hexdigest()

    rows = database.execute("SELECT token_hash FROM refresh_tokens").fetchall()

    assert rows == [(expected_hash,)]


def test_sign_out_revokes_all_tokens_of_that_device_only(client, device):
    second_device = sign_in(client)
    rotated_session = rotate_session(client, device.session, 1)

    assert sign_out(client, rotated_session).status_code == 204

    assert get_error(refresh_session(client, rotated_session)) == UNAUTHORIZED
    assert get_error(refresh_session(client, device.session)) == UNAUTHORIZED
    assert refresh_session(client, second_device.session).status_code == 200


def test_sign_out_can_be_repeated(client, device):
    assert [sign_out(client, device.session).status_code for _ in range(2)] == [204, 204]


def test_access_token_expires_within_fifteen_minutes(device):
    claims = jwt.decode(device.session["accessToken"], options={"verify_signature": False})

    assert 0 < claims["exp"] - time.time() <= 15 * 60


@pytest.mark.parametrize("defect", ["expired", "no_expiry", "wrong_secret", "unsigned"])
def test_invalid_access_token_is_refused(client, device, settings, defect):
    key = get_signing_key(settings)
    claims = {"sub": device.user_id, "exp": int(time.time()) + 600}
    token = {
        "expired": jwt.encode(claims | {"exp": 1}, key),
        "no_expiry": jwt.encode({"sub": device.user_id}, key),
        "wrong_secret": jwt.encode(claims, jwt.Key.from_secret("s" * 32, "HS256")),
        "unsigned": jwt.encode(claims, None, "none"),
    }[defect]

    response = client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == UNAUTHORIZED
