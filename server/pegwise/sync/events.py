"""The `changed` event: from a commit in any process, through NOTIFY, to the user's sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ARRAY, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.models import UserRow
from pegwise.auth.access_tokens import verify_access_token
from pegwise.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from pegwise.dependencies import Services
from pegwise.errors import UnauthorizedError

logger = logging.getLogger(__name__)

CHANNEL = "records_changed"
LISTENER_APPLICATION_NAME = "pegwise-listener"
PING_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1


async def notify_change(db: AsyncSession, user_id: UUID, cursor: int) -> None:
    """PostgreSQL delivers the notification only if the transaction commits."""
    await db.execute(select(func.pg_notify(CHANNEL, f"{user_id} {cursor}")))


class ChangeBroadcaster:
    """Serves the sockets of one process. Each user has a room, named by the user id."""

    def __init__(self, services: Services) -> None:
        self._services = services
        self._user_ids_by_socket: dict[str, UUID] = {}
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            # Long polling would need every request of a client to reach the same process.
            transports=["websocket"],
            # Access depends on a token, not a cookie, and phones differ in the Origin they send.
            cors_allowed_origins="*",
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            user_id = verify_access_token(self._services.settings, str(token))
        except UnauthorizedError as error:
            raise SocketRefusedError("unauthorized") from error
        self._user_ids_by_socket[socket_id] = user_id
        await self._server.enter_room(socket_id, str(user_id))

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._user_ids_by_socket.pop(socket_id, None)

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except Exception as error:
                logger.warning("LISTEN %s failed and will be retried: %r", CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            build_libpq_url(self._services.settings.database_url),
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            await self._emit_current_cursors()
            while True:
                async for notification in connection.notifies(timeout=PING_INTERVAL_SECONDS):
                    user_id, cursor = notification.payload.split()
                    await self._emit_change(UUID(user_id), int(cursor))
                # A connection that the network dropped raises nothing until it is written to.
                async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                    await connection.execute("SELECT 1")

    async def _emit_current_cursors(self) -> None:
        """Make up for the notifications sent while this process was not listening."""
        user_ids = list(self._user_ids_by_socket.values())
        if not user_ids:
            return
        async with self._services.session_factory() as db:
            cursors = await db.execute(
                select(UserRow.id, UserRow.last_revision).where(
                    UserRow.id == any_(literal(user_ids, ARRAY(Uuid))), UserRow.last_revision > 0
                )
            )
        for user_id, cursor in cursors:
            await self._emit_change(user_id, cursor)

    async def _emit_change(self, user_id: UUID, cursor: int) -> None:
        await self._server.emit("changed", {"cursor": cursor}, room=str(user_id))
