import email.policy
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.app import TEST_CODE
from pegwise.auth.mail import SmtpMailer
from pegwise.config import SmtpSettings
from tests.support.api import EMAIL, get_error, request_code, verify_code
from tests.support.processes import LOOPBACK, find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def start_smtp_server(smtp_port):
    with ExitStack() as stack:

        def start(**options):
            controller = Controller(RecordingHandler(), LOOPBACK, smtp_port, **options)
            controller.start()
            stack.callback(controller.stop)
            return controller.handler.envelopes

        yield start


@pytest.fixture
def create_smtp_client(create_client, smtp_port):
    def create(**overrides):
        settings = SmtpSettings(
            smtp_host=LOOPBACK,
            smtp_port=smtp_port,
            smtp_sender="Pegwise <sign-in@example.org>",
            **overrides,
        )
        return create_client(mailer=SmtpMailer(settings))

    return create


@pytest.fixture
def ca_file(tmp_path):
    return str(tmp_path / "ca.pem")


@pytest.fixture
def tls_context(ca_file):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_file)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(LOOPBACK).configure_cert(context)
    return context


def test_delivers_a_well_formed_message(start_smtp_server, create_smtp_client):
    envelopes = start_smtp_server()

    request_code(create_smtp_client(smtp_security="none"), language="ja")

    [envelope] = envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("sign-in@example.org", [EMAIL])
    assert message["Subject"] == f"Pegwise の確認コード：{TEST_CODE}"
    assert message["Message-ID"].endswith("@example.org>")
    assert TEST_CODE in message.get_content().splitlines()


def test_authenticates_over_starttls(start_smtp_server, create_smtp_client, tls_context, ca_file):
    def authenticate(server, session, envelope, mechanism, login):
        return AuthResult(success=login == (b"mailer", b"password"))

    envelopes = start_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate
    )

    request_code(
        create_smtp_client(smtp_ca_file=ca_file, smtp_username="mailer", smtp_password="password")
    )

    assert len(envelopes) == 1


def test_delivers_over_implicit_tls(start_smtp_server, create_smtp_client, tls_context, ca_file):
    envelopes = start_smtp_server(ssl_context=tls_context)

    request_code(create_smtp_client(smtp_security="tls", smtp_ca_file=ca_file))

    assert len(envelopes) == 1


def test_never_falls_back_to_clear_text(start_smtp_server, create_smtp_client):
    envelopes = start_smtp_server()

    assert get_error(request_code(create_smtp_client())) == (503, "mailUnavailable")
    assert envelopes == []


def test_refuses_an_untrusted_certificate(start_smtp_server, create_smtp_client, tls_context):
    envelopes = start_smtp_server(tls_context=tls_context)

    assert get_error(request_code(create_smtp_client())) == (503, "mailUnavailable")
    assert envelopes == []


def test_failed_resend_leaves_the_previous_code_valid(create_client, create_smtp_client):
    request_code(create_client(generate_code=lambda _: "222222"))
    client = create_smtp_client()

    assert get_error(request_code(client)) == (503, "mailUnavailable")
    assert verify_code(client, code="222222").status_code == 200
