from collections import Counter

import pytest

from tests.support.api import get_error, request_code, verify_code
from tests.support.apple import sign_in_with_apple
from tests.support.concurrency import run_in_parallel


@pytest.mark.parametrize(
    ("setting", "window_seconds"),
    [("hourly_codes_per_address", 3600), ("daily_codes_per_address", 86400)],
)
def test_address_limit_spans_clients_and_processes(create_client, mailer, setting, window_seconds):
    request_code(create_client(**{setting: 1}), "user@example.com")

    response = request_code(create_client(host="192.0.2.2", **{setting: 1}), "USER@example.com")

    assert get_error(response) == (429, "rateLimited")
    assert window_seconds / 2 < int(response.headers["Retry-After"]) <= window_seconds
    assert len(mailer.mails) == 1


@pytest.mark.parametrize("setting", ["hourly_codes_per_address", "daily_codes_per_address"])
def test_each_address_has_its_own_limit(create_client, setting):
    client = create_client(**{setting: 1})
    request_code(client, "a@example.com")

    assert request_code(client, "b@example.com").status_code == 204


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_client_limit_spans_addresses(create_client, first_host, second_host, expected_status):
    request_code(create_client(host=first_host, hourly_codes_per_client=1), "a@example.com")
    second_client = create_client(host=second_host, hourly_codes_per_client=1)

    assert request_code(second_client, "b@example.com").status_code == expected_status


def test_limit_holds_under_parallel_requests(create_client):
    client = create_client(hourly_codes_per_address=3)

    responses = run_in_parallel(lambda: request_code(client), 12)

    assert Counter(response.status_code for response in responses) == {204: 3, 429: 9}


def test_limit_restarts_after_its_window(create_client, database):
    client = create_client(hourly_codes_per_address=1)
    request_code(client)
    database.execute("UPDATE rate_limits SET expires_at = expires_at - interval '1 hour'")

    assert [request_code(client).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize("attempt_sign_in", [verify_code, sign_in_with_apple])
def test_sign_in_attempts_are_limited_by_client(create_client, attempt_sign_in):
    client = create_client(hourly_sign_ins_per_client=1)
    attempt_sign_in(client)

    assert get_error(attempt_sign_in(client)) == (429, "rateLimited")
