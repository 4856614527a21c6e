from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.enums import NoticeKind, PhotoRejectReason, ReportReason, Role, Tier, UserStatus
from app.schemas.base import Schema
from app.schemas.billing import AllowanceSummary
from app.schemas.fields import Language, NotBlank, TimeZone, WithoutNul
from app.schemas.photo import OwnPhoto
from app.schemas.preferences import FeedPreferences
from app.schemas.profile import ActiveHours, OwnProfile


class NotificationSettings(Schema):
    likes: bool
    matches: bool
    messages: bool
    quiet_hours: bool


class AccountNotice(Schema):
    """A warning has `reportReason`; a removed photo has `rejectReason`."""

    id: UUID
    kind: NoticeKind
    report_reason: ReportReason | None
    reject_reason: PhotoRejectReason | None


class Account(Schema):
    """The signed-in member. `profile` is null until onboarding is complete."""

    id: UUID
    role: Role
    phone: str | None
    status: UserStatus
    status_reason: ReportReason | None
    paused: bool
    tier: Tier
    tier_expires_at: datetime | None
    # The end of the last queued Boost, or null when none is running.
    boost_until: datetime | None
    language: Language
    time_zone: str
    active_hours: ActiveHours
    notifications: NotificationSettings
    profile: OwnProfile | None
    photos: list[OwnPhoto]
    preferences: FeedPreferences
    allowance: AllowanceSummary
    notices: list[AccountNotice]
    server_time: datetime


class AccountUpdateRequest(Schema):
    """An absent or null field is left unchanged."""

    language: Language | None = None
    time_zone: TimeZone | None = None
    active_hours: ActiveHours | None = None
    notifications: NotificationSettings | None = None
    paused: bool | None = None
    push_token: Annotated[str, Field(max_length=512), WithoutNul, NotBlank] | None = None
