import httpx
import pytest
from click.testing import CliRunner

from dev.databases import create_temporary_database
from pegwise.cli import cli
from pegwise.config import SERVER_DIRECTORY
from tests.support.api import get_error, request_code, verify_code
from tests.support.processes import LOOPBACK, find_free_port, run_server_process


@pytest.fixture
def environment(database, database_url, tmp_path):
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "s" * 32,
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMTP_HOST": LOOPBACK,
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "sign-in@example.org",
    }


def get_failure_line(command, environment):
    result = CliRunner(env=environment).invoke(cli, command)
    assert result.exit_code == 1
    [line] = result.stderr.splitlines()
    return line


def test_openapi_file_is_current():
    result = CliRunner().invoke(cli, "openapi")

    expected_document = (SERVER_DIRECTORY / "openapi.json").read_text()
    assert result.stdout == expected_document, "run `npm run generate:api`"


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "SMTP_HOST", "SMTP_SENDER"])
def test_serve_names_a_missing_setting(environment, name):
    assert name in get_failure_line("serve", environment | {name: None})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "private".ljust(31, "s")),
        ("DATABASE_URL", "private"),
        ("DATABASE_URL", "postgresql://user:private@localhost:port/pegwise"),
        ("SMTP_SENDER", "Pegwise"),
        ("SMTP_PORT", "65536"),
        ("SMTP_CA_FILE", "private.pem"),
    ],
)
def test_serve_names_an_invalid_setting_without_its_value(environment, name, value):
    line = get_failure_line("serve", environment | {name: value})

    assert name in line
    assert "private" not in line


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_unreachable_database_gives_one_line(environment, unreachable_database_url, command):
    line = get_failure_line(command, environment | {"DATABASE_URL": unreachable_database_url})

    assert line.startswith("Error: Cannot use PostgreSQL at DATABASE_URL")
    assert "private" not in line


def test_serve_refuses_an_unmigrated_database(environment, empty_database_url):
    line = get_failure_line("serve", environment | {"DATABASE_URL": empty_database_url})

    assert "pegwise migrate" in line


def test_serve_refuses_a_media_directory_that_cannot_be_created(environment, tmp_path):
    file_path = tmp_path / "file"
    file_path.touch()

    line = get_failure_line("serve", environment | {"MEDIA_DIRECTORY": str(file_path)})

    assert line.startswith("Error: Cannot use MEDIA_DIRECTORY")


@pytest.mark.parametrize(("command", "encoding"), [("migrate", "SQL_ASCII"), ("serve", "LATIN1")])
def test_database_that_is_not_utf8_is_refused(environment, postgres_url, command, encoding):
    with create_temporary_database(postgres_url, f"ENCODING '{encoding}' LOCALE 'C'") as url:
        line = get_failure_line(command, environment | {"DATABASE_URL": url})

    assert line.endswith(f"encoding is {encoding}, expected UTF8.")


def test_production_serves_a_migrated_database_without_test_logins(environment, empty_database_url):
    environment["DATABASE_URL"] = empty_database_url
    port = find_free_port()
    arguments = ["-c", "from pegwise.cli import cli; cli()", "serve", f"--port={port}"]
    CliRunner(env=environment).invoke(cli, "migrate")

    with (
        run_server_process(arguments, port, environment),
        httpx.Client(base_url=f"http://{LOOPBACK}:{port}", timeout=30) as client,
    ):
        assert client.get("/health").status_code == 200
        assert get_error(request_code(client)) == (503, "mailUnavailable")
        assert get_error(verify_code(client)) == (400, "invalidCode")
