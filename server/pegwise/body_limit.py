"""Request body limits by path."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from pegwise.errors import ApiError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def select_handler(self, scope: Scope) -> ASGIApp:
        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        content_length = int(Headers(scope=scope).get("content-length", 0))
        # Starlette would answer this case in plain text instead of with an ErrorResponse.
        if content_length > max_bytes:
            message = f"Content-Length is {content_length}, expected at most {max_bytes}"
            return ApiError("payloadTooLarge", message).build_response()
        return RequestBodyLimitMiddleware(self.app, max_bytes)
