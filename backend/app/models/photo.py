from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import PhotoModeration, PhotoRejectReason


class Photo(Base):
    """A profile photo. Its files are named after the random `id`."""

    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    order: Mapped[int]
    moderation: Mapped[PhotoModeration] = mapped_column(default=PhotoModeration.PENDING)
    reject_reason: Mapped[PhotoRejectReason | None]
    # A data URI of a few pixels: all that a free member receives of a like's sender.
    preview: Mapped[str]
    created_at: Mapped[Timestamp]
    # Set while the `PhotoChecker` has yet to answer.
    retry_at: Mapped[datetime | None]

    __table_args__ = (
        Index(None, "created_at", postgresql_where=text("moderation = 'pending'")),
        Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
    )
