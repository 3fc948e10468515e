import re
import signal

import httpx
import pytest
from click.testing import CliRunner
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.__main__ import main
from dev.app import create_dev_app
from dev.databases import create_database_if_absent
from tests.support.api import request_code, sign_in, verify_code
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.factories import IMAGE_KEY
from tests.support.processes import LOOPBACK, find_free_port, run_server_process


@pytest.fixture
def dev_client(settings):
    with TestClient(create_dev_app(settings)) as client:
        yield client


def test_code_of_a_real_address_is_printed(dev_client, capsys):
    request_code(dev_client, "user@example.org")

    code = re.search(r"Mail to user@example.org: (\d{6})", capsys.readouterr().out)[1]

    assert verify_code(dev_client, "user@example.org", code).status_code == 200


def test_entitlement_can_be_set(dev_client):
    device = sign_in(dev_client)
    entitlement = {"tier": "vip", "period": "month", "expiresAt": "2030-01-01T00:00:00.123Z"}

    device.request("PUT", "/dev/entitlement", json=entitlement)

    assert device.get_entitlement() == entitlement


def test_only_the_dev_server_allows_browsers(dev_client, client):
    origin = {"Origin": "http://localhost:8081"}

    headers = dev_client.get("/health", headers=origin).headers

    assert headers["Access-Control-Allow-Origin"] == "*"
    assert headers["Access-Control-Expose-Headers"] == "Retry-After"
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers=origin).headers


def test_creating_an_existing_database_keeps_its_rows(device, database_url, count_rows):
    create_database_if_absent(database_url)

    assert count_rows("users") == 1


@pytest.mark.parametrize("arguments", ["", "--temporary"])
def test_unreachable_database_gives_one_line(unreachable_database_url, arguments, monkeypatch):
    monkeypatch.setattr("dev.__main__.EXIT_SIGNALS", ())

    result = CliRunner(env={"DATABASE_URL": unreachable_database_url}).invoke(main, arguments)

    assert result.exit_code == 1
    assert re.fullmatch(r"Error: Cannot use PostgreSQL at DATABASE_URL: .*\n", result.stderr)


@pytest.mark.parametrize("exit_signal", [signal.SIGINT, signal.SIGTERM])
def test_temporary_server_removes_its_data_on_exit(database, database_url, tmp_path, exit_signal):
    port = find_free_port()
    application_name = f"temporary-server-{port}"
    environment = {
        "API_PORT": str(port),
        "DATABASE_URL": database_url,
        "PGAPPNAME": application_name,
        "TMPDIR": str(tmp_path),
    }

    with run_server_process(["-m", "dev", "--temporary"], port, environment) as process:
        with httpx.Client(base_url=f"http://{LOOPBACK}:{port}", timeout=30) as client:
            sign_in(client).upload_image()
        [name] = database.execute(
            "SELECT datname FROM pg_stat_activity WHERE application_name = %s", [application_name]
        ).fetchone()
        assert name != make_url(database_url).database
        assert list(tmp_path.rglob(IMAGE_KEY))

        process.send_signal(exit_signal)
        assert process.wait(TIMEOUT_SECONDS) == 0

    assert database.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount == 0
    assert list(tmp_path.iterdir()) == []
