from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import (
    ModerationAction,
    NoticeKind,
    PhotoRejectReason,
    ReportAction,
    ReportContext,
    ReportReason,
    ReportState,
)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[Timestamp]


class Report(Base):
    """A report and a copy of its evidence. It outlives both accounts, so it has no foreign keys."""

    __tablename__ = "reports"

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UUID]
    reported_id: Mapped[UUID] = mapped_column(index=True)
    context: Mapped[ReportContext]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    note_language: Mapped[str]
    evidence: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    moderator_id: Mapped[UUID | None]
    action: Mapped[ReportAction | None]
    created_at: Mapped[Timestamp]
    decided_at: Mapped[datetime | None]
    # The queue ascends by this value, then by `created_at`.
    queue_rank: Mapped[int] = mapped_column(
        Computed("CASE WHEN reason = 'underage' THEN 0 ELSE 1 END", persisted=True)
    )

    __table_args__ = (
        Index(None, "reporter_id", "reported_id"),
        Index("ix_reports_queue", "state", "queue_rank", "created_at", "id"),
        Index(None, "decided_at", postgresql_where=text("evidence IS NOT NULL")),
    )


class Notice(Base):
    """A moderation outcome that the member has not acknowledged yet."""

    __tablename__ = "notices"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[NoticeKind]
    report_reason: Mapped[ReportReason | None]
    reject_reason: Mapped[PhotoRejectReason | None]
    created_at: Mapped[Timestamp]


class ModerationLogEntry(Base):
    """The audit record of one moderator action on a report, photo, verification or user."""

    __tablename__ = "moderation_log"

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[ModerationAction]
    subject_id: Mapped[UUID]
    created_at: Mapped[Timestamp]
