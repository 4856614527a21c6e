from enum import StrEnum, auto

from app.models.enums import PhotoRejectReason, ReportReason
from app.schemas.base import Schema


class ErrorCode(StrEnum):
    """The app shows its own localized text for each code."""

    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    RATE_LIMITED = auto()
    PAYLOAD_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_PHONE = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    CODE_NOT_SENT = auto()
    INVALID_APPLE_TOKEN = auto()
    ACCOUNT_BANNED = auto()
    ACCOUNT_SUSPENDED = auto()
    PROFILE_REQUIRED = auto()
    UNDERAGE = auto()
    PHOTO_REJECTED = auto()
    PHOTO_UNREADABLE = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    TOO_MANY_PHOTOS = auto()
    TOO_FEW_PHOTOS = auto()
    VERIFICATION_NOT_ALLOWED = auto()
    LIMIT = auto()
    BILLING_UNAVAILABLE = auto()
    INVALID_TRANSACTION = auto()
    TRANSACTION_CLAIMED = auto()
    CALL_IN_PAST = auto()
    CALL_OWN_PROPOSAL = auto()
    CALL_CLOSED = auto()
    ALREADY_DECIDED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    # Maps the name of each invalid request field to the cause.
    fields: dict[str, str] | None = None
    reject_reason: PhotoRejectReason | None = None
    ban_reason: ReportReason | None = None
    support_email: str | None = None
    retry_after_seconds: int | None = None
