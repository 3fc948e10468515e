import asyncio
import re
from collections import Counter

import pytest
from passlib.hash import pbkdf2_sha256

from dev.app import TEST_CODE
from pegwise.auth import codes
from tests.support.api import EMAIL, get_error, request_code, sign_in, verify_code
from tests.support.concurrency import run_in_parallel

WRONG_CODE = "111111"


def test_mailed_random_code_signs_in(create_client, mailer):
    client = create_client(generate_code=codes.generate_random_code)
    assert request_code(client).status_code == 204

    [mail] = mailer.mails
    response = verify_code(client, code=re.search(r"\d{6}", mail.body)[0])

    assert mail.recipient == EMAIL
    assert response.json()["user"]["email"] == EMAIL


def test_random_codes_have_six_digits_and_differ():
    generated = {codes.generate_random_code(EMAIL) for _ in range(200)}

    assert len(generated) > 190
    assert all(re.fullmatch(r"\d{6}", code) for code in generated)


@pytest.mark.parametrize(
    ("language", "word"),
    [("en", "code"), ("zh", "验证码"), ("ja", "確認コード"), ("ko", "인증 코드")],
)
def test_mail_is_in_the_requested_language(client, mailer, language, word):
    request_code(client, language=language)

    [mail] = mailer.mails
    assert all(word in text and TEST_CODE in text for text in (mail.subject, mail.body))


def test_addresses_compare_without_case(client, device):
    request_code(client, " USER@Example.com ")

    response = verify_code(client, "User@EXAMPLE.COM")

    assert response.json()["user"] == {"id": device.user_id, "email": EMAIL}


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@host",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "用户@example.com",
        "=?utf-8?q?=0A?=@example.com",
        "a" * 300 + "@example.com",
    ],
)
def test_invalid_address_is_refused(client, mailer, email):
    assert get_error(request_code(client, email)) == (422, "invalidRequest")
    assert mailer.mails == []


def test_code_is_stored_hashed(client, database):
    request_code(client)

    [code_hash] = database.execute("SELECT code_hash FROM email_codes").fetchone()

    assert pbkdf2_sha256.verify(TEST_CODE, code_hash)


def test_codes_are_hashed_off_the_event_loop(client, monkeypatch):
    called_names = []

    def wrap_method(name, method):
        def call_without_loop(*arguments):
            with pytest.raises(RuntimeError, match="no running event loop"):
                asyncio.get_running_loop()
            called_names.append(name)
            return method(*arguments)

        return call_without_loop

    for name in ("hash", "verify"):
        monkeypatch.setattr(pbkdf2_sha256, name, wrap_method(name, getattr(pbkdf2_sha256, name)))

    sign_in(client)

    assert called_names == ["hash", "verify"]


def test_code_is_single_use_under_parallel_requests(client):
    request_code(client)

    responses = run_in_parallel(lambda: verify_code(client), 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, wrong_count, expected_status):
    request_code(client)
    for _ in range(wrong_count):
        assert get_error(verify_code(client, code=WRONG_CODE)) == (400, "invalidCode")

    assert verify_code(client).status_code == expected_status


def test_attempts_are_counted_for_each_address(client):
    request_code(client, "other@example.com")
    request_code(client)

    for _ in range(5):
        verify_code(client, "other@example.com", WRONG_CODE)

    assert verify_code(client).status_code == 200


def test_attempt_limit_holds_under_parallel_requests(client):
    request_code(client)

    responses = run_in_parallel(lambda: verify_code(client, code=WRONG_CODE), 20)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"invalidCode": 5, "tooManyAttempts": 15}


@pytest.mark.parametrize(("age", "expected_code"), [("9 min", None), ("10 min", "codeExpired")])
def test_code_expires_after_ten_minutes(client, database, age, expected_code):
    request_code(client)
    database.execute("UPDATE email_codes SET expires_at = expires_at - %s::interval", [age])

    assert verify_code(client).json().get("code") == expected_code


def test_new_code_replaces_the_previous_code_and_its_attempts(create_client):
    generated = iter(["222222", "333333"])
    client = create_client(generate_code=lambda _: next(generated))
    request_code(client)
    run_in_parallel(lambda: verify_code(client, code=WRONG_CODE), 5)

    request_code(client)

    assert get_error(verify_code(client, code="222222")) == (400, "invalidCode")
    assert verify_code(client, code="333333").status_code == 200


def test_code_is_valid_only_for_its_address(client):
    request_code(client)

    assert get_error(verify_code(client, "other@example.com")) == (400, "invalidCode")


def test_responses_do_not_reveal_whether_an_account_exists(client, device):
    def collect_responses(email):
        responses = [
            verify_code(client, email, WRONG_CODE),
            request_code(client, email),
            verify_code(client, email, WRONG_CODE),
        ]
        return [(item.status_code, item.headers, item.content) for item in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.com")
