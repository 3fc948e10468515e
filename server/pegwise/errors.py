"""The API's error codes, and the handlers that give every failure an ErrorResponse body."""

import logging
from collections.abc import Mapping, Sequence
from typing import Literal

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pegwise.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 300

ErrorCode = Literal[
    "invalidCode",
    "codeExpired",
    "tooManyAttempts",
    "unauthorized",
    "notFound",
    "methodNotAllowed",
    "payloadTooLarge",
    "quotaExceeded",
    "unsupportedMediaType",
    "invalidRequest",
    "rateLimited",
    "internalError",
    "mailUnavailable",
    "appleUnavailable",
    "databaseUnavailable",
]

STATUS_BY_CODE: dict[ErrorCode, int] = {
    "invalidCode": 400,
    "codeExpired": 400,
    "tooManyAttempts": 400,
    "unauthorized": 401,
    "notFound": 404,
    "methodNotAllowed": 405,
    "payloadTooLarge": 413,
    "quotaExceeded": 413,
    "unsupportedMediaType": 415,
    "invalidRequest": 422,
    "rateLimited": 429,
    "internalError": 500,
    "mailUnavailable": 503,
    "appleUnavailable": 503,
    "databaseUnavailable": 503,
}

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    404: "notFound",
    405: "methodNotAllowed",
    413: "payloadTooLarge",
}


class ErrorResponse(ApiModel):
    """`code` selects what the user is told; `message` is for developers."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message)
        self.headers = headers

    def build_response(self) -> Response:
        return JSONResponse(self.body.model_dump(), STATUS_BY_CODE[self.body.code], self.headers)


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message, {"WWW-Authenticate": "Bearer"})


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Describe the first error without its input, which may be large or not encodable as JSON."""
    location = ".".join(str(part) for part in errors[0]["loc"])
    message = f"{location}: {errors[0]['msg']}" if location else errors[0]["msg"]
    return message[:MAX_MESSAGE_LENGTH]


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        message = describe_validation_errors(error.errors())
        return ApiError("invalidRequest", message).build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, "invalidRequest")
        return ApiError(code, error.detail, error.headers).build_response()

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> Response:
        logger.error("Database request failed: %s", error)
        return ApiError("databaseUnavailable", "the database is unavailable").build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, _error: Exception) -> Response:
        return ApiError("internalError", "internal server error").build_response()
