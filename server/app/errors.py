import logging
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    detail: str


class ApiError(Exception):
    """An expected failure. Its message is sent to the client and must hold no user content."""

    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internalError"
    headers: Mapping[str, str] | None = None


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, invalid, expired or revoked")
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "notFound"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class TooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "tooLarge"


class UnsupportedMediaError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupportedMedia"


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalidRequest"


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rateLimited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many failed attempts; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its error type, without the submitted value."""
    return ", ".join(f"{'.'.join(map(str, error['loc']))} ({error['type']})" for error in errors)


def convert_database_error(error: Exception) -> ApiError:
    # PostgreSQL's message can quote row values, so only the exception type is logged.
    logger.error("Database request failed: %s", type(getattr(error, "orig", error)).__name__)
    is_transient = isinstance(error, OperationalError | PoolTimeoutError) or (
        isinstance(error, DBAPIError) and error.connection_invalidated
    )
    if is_transient:
        return UnavailableError("The database is unavailable; retry the request")
    return ApiError("The database rejected the request")


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code="httpError", detail=HTTPStatus(error.status_code).phrase)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(InvalidRequestError(format_validation_errors(error.errors())))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        return create_error_response(InvalidRequestError("The request body is incomplete"))

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(convert_database_error(error))
