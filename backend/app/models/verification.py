from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import VerificationResult


class VerificationAttempt(Base):
    """A selfie scan. Its frames are stored only while `result` is pending."""

    __tablename__ = "verification_attempts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    frame_count: Mapped[int]
    result: Mapped[VerificationResult] = mapped_column(default=VerificationResult.PENDING)
    score: Mapped[float | None]
    created_at: Mapped[Timestamp]
    # Set while the `FaceMatcher` has yet to answer.
    retry_at: Mapped[datetime | None]

    __table_args__ = (
        Index(None, "created_at", postgresql_where=text("result = 'pending'")),
        Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
    )
