from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from app.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 5


class ErrorResponse(Schema):
    code: str
    message: str
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """An expected refusal. The app maps `code` to its own text; the docstring is the message."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    retry_after_seconds: int | None = None

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.__doc__)

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=str(self), retry_after_seconds=self.retry_after_seconds
        )


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another account."""

    status_code = 404
    code = "not_found"


class InvalidRequestError(ApiError):
    """A request field is missing or invalid."""

    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    """The rate limit is exceeded; retry after retryAfterSeconds."""

    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds


class DatabaseUnavailableError(ApiError):
    """The database is unreachable."""

    status_code = 503
    code = "database_unavailable"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that raises `error_classes`."""
    descriptions: dict[int, list[str]] = {}
    for error_class in error_classes:
        description = f"`{error_class.code}`: {error_class.__doc__}"
        descriptions.setdefault(error_class.status_code, []).append(description)
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in descriptions.items()
    }


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        retry_after = error.retry_after_seconds
        headers = {"Retry-After": str(retry_after)} if retry_after else None
        return build_error_response(error.status_code, error.build_body(), headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        return await handle_api_error(request, InvalidRequestError(message))

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, _error: OperationalError) -> JSONResponse:
        return await handle_api_error(request, DatabaseUnavailableError())

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        """A foreign key fails if its row is deleted between the service's check and the insert."""
        if not isinstance(error.orig, ForeignKeyViolation):
            raise error
        return await handle_api_error(request, NotFoundError())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(error.status_code, body, error.headers)
