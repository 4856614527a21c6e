"""Account and profile share one table, so that one index can filter and rank the feed."""

from datetime import date, datetime

from sqlalchemy import Computed, DateTime, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.catalog import DEFAULT_LANGUAGE
from app.models.base import Base, PrimaryKey, Timestamp
from app.models.enums import (
    DistanceApproach,
    Gender,
    LookingFor,
    ReportReason,
    Role,
    Tier,
    UserStatus,
    VerificationStatus,
)

MIN_APPROVED_PHOTO_COUNT = 2

_IS_LISTABLE = (
    "status = 'active' AND birth_date IS NOT NULL"
    f" AND approved_photo_count >= {MIN_APPROVED_PHOTO_COUNT}"
)


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    created_at: Mapped[Timestamp]
    last_active_at: Mapped[Timestamp]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)

    phone: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    # Keyed hash of `phone` or `apple_subject`. It outlives both, so a deleted user can be banned.
    identity_hash: Mapped[str] = mapped_column(index=True)

    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    status_reason: Mapped[ReportReason | None]
    status_changed_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
    paused: Mapped[bool] = mapped_column(default=False)

    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    boost_until: Mapped[datetime | None]

    language: Mapped[str] = mapped_column(default=DEFAULT_LANGUAGE)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # Minutes after local midnight. An end before the start means that the range crosses midnight.
    active_start_minute: Mapped[int] = mapped_column(default=8 * 60)
    active_end_minute: Mapped[int] = mapped_column(default=23 * 60)

    notify_likes: Mapped[bool] = mapped_column(default=True)
    notify_matches: Mapped[bool] = mapped_column(default=True)
    notify_messages: Mapped[bool] = mapped_column(default=True)
    quiet_hours_enabled: Mapped[bool] = mapped_column(default=True)

    # The profile columns are empty until onboarding sets all of them in one statement.
    name: Mapped[str] = mapped_column(default="")
    birth_date: Mapped[date | None]
    gender: Mapped[Gender | None]
    interested_in: Mapped[list[str]] = mapped_column(default=list)
    home_country: Mapped[str | None]
    interests: Mapped[list[str]] = mapped_column(default=list)
    looking_for: Mapped[LookingFor | None]
    distance_approach: Mapped[DistanceApproach | None]
    distance_text: Mapped[str] = mapped_column(default="")
    source_language: Mapped[str] = mapped_column(default=DEFAULT_LANGUAGE)

    verification_status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)
    approved_photo_count: Mapped[int] = mapped_column(default=0)

    is_unlimited: Mapped[bool] = mapped_column(Computed("tier = 'unlimited'", persisted=True))
    # A listable member's likes appear on Likes pages. A discoverable one also appears in feeds.
    is_listable: Mapped[bool] = mapped_column(Computed(_IS_LISTABLE, persisted=True))
    is_discoverable: Mapped[bool] = mapped_column(
        Computed(f"{_IS_LISTABLE} AND NOT paused", persisted=True)
    )
    rank_score: Mapped[datetime] = mapped_column(
        DateTime,
        Computed(
            "(last_active_at AT TIME ZONE 'UTC') + CASE WHEN verification_status = 'verified'"
            " THEN interval '24 hours' ELSE interval '0 hours' END",
            persisted=True,
        ),
    )

    __table_args__ = (
        Index(
            "ix_users_feed",
            "home_country",
            "gender",
            "is_unlimited",
            "rank_score",
            "id",
            "birth_date",
            postgresql_include=["interested_in", "boost_until"],
            postgresql_where=text("is_discoverable"),
        ),
        # For an age range so rare that the feed would read most of `ix_users_feed`.
        Index(
            None, "home_country", "gender", "birth_date", postgresql_where=text("is_discoverable")
        ),
        Index("ix_users_unlistable", "id", postgresql_where=text("NOT is_listable")),
        Index(None, "boost_until", postgresql_where=text("boost_until IS NOT NULL")),
        Index(None, "tier_expires_at", postgresql_where=text("tier_expires_at IS NOT NULL")),
        Index(None, "status", "status_changed_at", postgresql_where=text("status <> 'active'")),
        Index(
            "ix_users_awaiting_erasure",
            "status_changed_at",
            postgresql_where=text("status = 'deleted' AND erased_at IS NULL"),
        ),
    )

    @property
    def has_profile(self) -> bool:
        return self.birth_date is not None

    @property
    def can_moderate(self) -> bool:
        return self.role is Role.MODERATOR and self.status is UserStatus.ACTIVE

    @property
    def verified(self) -> bool:
        return self.verification_status is VerificationStatus.VERIFIED
