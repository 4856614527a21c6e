from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import Index, Uuid, false, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Timestamp
from app.models.enums import TranslationStatus

IdList = Annotated[list[UUID], mapped_column(ARRAY(Uuid), server_default="{}")]


class Translation(Base):
    """A cache entry. Until `status` is done, the row is also the record of pending work."""

    __tablename__ = "translations"

    source_hash: Mapped[str] = mapped_column(primary_key=True)
    target_language: Mapped[str] = mapped_column(primary_key=True)
    source_language: Mapped[str]
    source_text: Mapped[str]
    translated_text: Mapped[str | None]
    status: Mapped[TranslationStatus] = mapped_column(default=TranslationStatus.PENDING)
    created_at: Mapped[Timestamp]

    # True for the text of a live message, which has its own queue.
    is_urgent: Mapped[bool] = mapped_column(server_default=false())
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When a worker may next claim the row. Null once it is done or has no automatic retry left.
    retry_at: Mapped[datetime | None]
    # The users that await `translation:ready`, and the messages that await `message:translated`.
    subscriber_ids: Mapped[IdList]
    message_ids: Mapped[IdList]

    __table_args__ = (
        Index(None, "is_urgent", "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
    )
