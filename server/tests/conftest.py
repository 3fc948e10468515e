import socket
from contextlib import ExitStack
from threading import Thread

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.app import DevSettings, generate_dev_code
from dev.databases import create_temporary_database
from pegwise.app import create_app
from pegwise.config import DatabaseSettings, ProductionSettings, SmtpSettings
from pegwise.database import Base, build_libpq_url, migrate_database
from pegwise.jobs import run_job
from tests.support.api import sign_in
from tests.support.apple import CLIENT_ID, KeyServer
from tests.support.processes import LOOPBACK


class RecordingMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)


@pytest.fixture(scope="session", autouse=True)
def postgres_url():
    """Read DATABASE_URL, then hide the developer's settings from the tests."""
    url = DevSettings().database_url
    with pytest.MonkeyPatch.context() as patch:
        for name in ProductionSettings.model_fields:
            patch.delenv(name.upper(), raising=False)
        for settings_class in (DatabaseSettings, DevSettings, ProductionSettings, SmtpSettings):
            patch.setitem(settings_class.model_config, "env_file", None)
        yield url


@pytest.fixture(scope="session")
def database_url(postgres_url):
    with create_temporary_database(postgres_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url(postgres_url):
    with create_temporary_database(postgres_url) as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    """The URL of a port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK, 0))
        yield f"postgresql://user:private@{LOOPBACK}:{reserved_socket.getsockname()[1]}/pegwise"


@pytest.fixture
def database(database_url):
    """A connection to the test database, whose tables are empty."""
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        connection.execute(";".join(f"DELETE FROM {name}" for name in Base.metadata.tables))
        yield connection


@pytest.fixture(scope="session")
def running_key_server():
    with KeyServer() as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def key_server(running_key_server):
    running_key_server.reset_state()
    return running_key_server


@pytest.fixture
def settings(database, database_url, key_server, tmp_path):
    return DevSettings(
        database_url=database_url,
        media_directory=tmp_path / "media",
        apple_client_id=CLIENT_ID,
        apple_keys_url=key_server.url,
    )


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def create_client(settings, mailer):
    """Start the production application. Each call is like another server process."""
    with ExitStack() as stack:

        def create(mailer=mailer, generate_code=generate_dev_code, host="192.0.2.1", **overrides):
            app = create_app(settings.model_copy(update=overrides), mailer, generate_code)
            test_client = TestClient(
                app, client=(host, 50000), follow_redirects=False, raise_server_exceptions=False
            )
            return stack.enter_context(test_client)

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def device(client):
    return sign_in(client)


@pytest.fixture
def other_account_device(client):
    return sign_in(client, "other@example.com")


@pytest.fixture
def execute_job(client):
    return lambda job: client.portal.call(run_job, job, client.app.state.services)


@pytest.fixture
def list_media_files(settings):
    return lambda: [path.name for path in settings.media_directory.rglob("*") if path.is_file()]


@pytest.fixture
def count_rows(database):
    return lambda table: database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
