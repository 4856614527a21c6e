"""Bodies of the moderator queue. Every image URL here requires a moderator's token."""

from datetime import datetime
from uuid import UUID

from app.models.enums import (
    PhotoRejectReason,
    ReportAction,
    ReportContext,
    ReportReason,
    ReportState,
    UserStatus,
)
from app.schemas.base import Schema
from app.schemas.fields import Country
from app.schemas.photo import PublicPhoto
from app.schemas.translation import TranslatedText


class ModeratedMember(Schema):
    """`name` is empty, and `age` and `homeCountry` are null, for a member without a profile."""

    user_id: UUID
    name: str
    age: int | None
    home_country: Country | None
    status: UserStatus
    joined_at: datetime


class ReportSummary(Schema):
    id: UUID
    member: ModeratedMember
    thumbnail_url: str | None
    context: ReportContext
    reason: ReportReason
    state: ReportState
    action: ReportAction | None
    created_at: datetime


class EvidenceMessage(Schema):
    id: UUID
    from_reported: bool
    text: TranslatedText
    scam_warning: bool
    created_at: datetime


class ReportDetail(ReportSummary):
    note: TranslatedText | None
    distance_text: TranslatedText | None
    photos: list[PublicPhoto]
    messages: list[EvidenceMessage]
    other_reports: list[ReportSummary]


class ReportDecisionRequest(Schema):
    """`photoId` is required when `action` is remove_photo."""

    action: ReportAction
    photo_id: UUID | None = None


class PendingPhoto(PublicPhoto):
    member: ModeratedMember
    created_at: datetime


class PhotoDecisionRequest(Schema):
    """`rejectReason` is required when `approved` is false."""

    approved: bool
    reject_reason: PhotoRejectReason | None = None


class PendingVerification(Schema):
    id: UUID
    member: ModeratedMember
    frame_urls: list[str]
    photos: list[PublicPhoto]
    created_at: datetime


class VerificationDecisionRequest(Schema):
    approved: bool


class Suspension(Schema):
    member: ModeratedMember
    reason: ReportReason
    created_at: datetime
