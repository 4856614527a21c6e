"""Converts every exception of a request or socket event to an `ErrorResponse`."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from redis import RedisError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.errors import ApiError, UnavailableError
from app.schemas.errors import ErrorCode

logger = logging.getLogger(__name__)

_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_validation_error(errors: Sequence[Mapping[str, Any]]) -> ApiError:
    """Name each invalid field of Pydantic's `errors` by its dotted path, without list indexes."""
    fields: dict[str, str] = {}
    for error in errors:
        names = [part for part in error["loc"] if isinstance(part, str)]
        if names and names[0] in {"body", "path", "query"}:
            del names[0]
        cause = error["msg"]
        if error["type"] == "json_invalid":
            cause += f" at offset {error['loc'][-1]}: {error['ctx']['error']}"
        fields.setdefault(".".join(names) or "body", cause)
    message = "; ".join(f"{name}: {cause}" for name, cause in fields.items())
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    return ApiError(status, ErrorCode.VALIDATION_FAILED, message, fields=fields)


def _is_transient(error: Exception) -> bool:
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, OperationalError | PoolTimeoutError | RedisError | OSError)


def convert_exception(error: Exception) -> ApiError:
    """Return what the client is told about `error`, and log it if the server is at fault."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return build_validation_error(error.errors())
    if isinstance(error, HTTPException):
        code = _CODES_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(error.status_code, code, error.detail)
    if _is_transient(error):
        logger.warning("A backing service is unavailable", exc_info=error)
        return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Internal error")


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if api_error.status == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if api_error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(api_error.body.retry_after_seconds)
    content = api_error.body.model_dump_json(exclude_none=True)
    return Response(content, api_error.status, headers, media_type="application/json")


async def handle_exception(_request: Request, error: Exception) -> Response:
    return build_error_response(error)
