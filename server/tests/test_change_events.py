import socket
from threading import Thread

import pytest
import socketio
import uvicorn

from dev.app import generate_dev_code
from pegwise.app import create_app
from pegwise.sync import events
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.factories import create_record
from tests.support.processes import LOOPBACK

pytestmark = pytest.mark.anyio

LISTENERS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query <> ''"
    f" AND application_name = '{events.LISTENER_APPLICATION_NAME}'"
)


@pytest.fixture
def socket_url(settings, mailer, client, database):
    """Serve sockets from a second application that shares only PostgreSQL with `client`."""
    app = create_app(settings, mailer, generate_dev_code)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server((LOOPBACK, 0)) as listener:
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        wait_until(lambda: database.execute(f"SELECT pid {LISTENERS}").rowcount == 2)
        yield f"http://{LOOPBACK}:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


async def receive_cursor(connection):
    name, payload = await connection.receive(TIMEOUT_SECONDS)
    assert name == "changed"
    return payload["cursor"]


async def test_push_notifies_all_sockets_of_the_account(device, socket_url):
    async with device.open_socket(socket_url) as first, device.open_socket(socket_url) as second:
        device.push_records(create_record(), create_record())

        assert [await receive_cursor(first), await receive_cursor(second)] == [2, 2]


async def test_push_without_changes_emits_nothing(device, socket_url):
    record = create_record()
    async with device.open_socket(socket_url) as connection:
        device.push_records(record)
        device.push_records(record)
        device.push_records(create_record())

        assert [await receive_cursor(connection) for _ in range(2)] == [1, 2]


async def test_events_do_not_cross_accounts(device, other_account_device, socket_url):
    async with device.open_socket(socket_url) as connection:
        other_account_device.push_records(create_record(), create_record())
        device.push_records(create_record())

        assert await receive_cursor(connection) == 1


@pytest.mark.parametrize("auth", [None, "token", {"token": 1}, {"token": "\ud800"}])
async def test_socket_without_a_valid_token_is_refused(socket_url, auth):
    connection = socketio.AsyncClient(handle_sigint=False)
    errors = []
    connection.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connection.connect(socket_url, auth=auth, transports=["websocket"], wait_timeout=30)

    assert errors == [{"message": "unauthorized"}]


async def test_origin_of_an_https_proxy_is_accepted(device, socket_url):
    async with device.open_socket(socket_url, {"Origin": "https://api.example.com"}) as connection:
        assert connection.connected


def test_long_polling_is_not_served(client):
    assert client.get("/socket.io/?EIO=4&transport=polling").status_code == 404


async def test_lost_listen_connection_is_restored_without_a_gap(device, database, socket_url):
    async with device.open_socket(socket_url) as connection:
        database.execute(f"SELECT pg_terminate_backend(pid, 5000) {LISTENERS}")

        device.push_records(create_record())
        assert await receive_cursor(connection) == 1

        device.push_records(create_record())
        # A change that commits while the listener reconnects can be announced twice.
        assert await receive_cursor(connection) == 2 or await receive_cursor(connection) == 2


def test_idle_listen_connection_is_pinged(create_client, database, monkeypatch):
    monkeypatch.setattr(events, "PING_INTERVAL_SECONDS", 0.05)

    create_client()

    assert wait_until(
        lambda: database.execute(f"SELECT pid {LISTENERS} AND query = 'SELECT 1'").rowcount
    )
