"""The exceptions that reach a client as an `ErrorResponse`."""

from http import HTTPStatus
from typing import TypedDict, Unpack

from app.models.enums import PhotoRejectReason, ReportReason
from app.schemas.errors import ErrorCode, ErrorResponse


class ErrorDetails(TypedDict, total=False):
    fields: dict[str, str]
    reject_reason: PhotoRejectReason | None
    ban_reason: ReportReason | None
    support_email: str
    retry_after_seconds: int


class ApiError(Exception):
    """`field` is the camelCase name of the request field that caused the error."""

    def __init__(
        self,
        status: int,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        **details: Unpack[ErrorDetails],
    ) -> None:
        super().__init__(message)
        if field is not None:
            details["fields"] = {field: message}
        self.status = status
        self.body = ErrorResponse(code=code, message=message, **details)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "The session token is missing, invalid, expired or revoked"
        super().__init__(HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, message)


class ForbiddenError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, code, message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldError(ApiError):
    def __init__(
        self,
        field: str,
        message: str,
        code: ErrorCode = ErrorCode.VALIDATION_FAILED,
        **details: Unpack[ErrorDetails],
    ) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, field=field, **details)


class UnavailableError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, code, message)
