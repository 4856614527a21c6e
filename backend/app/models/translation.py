from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Timestamp
from app.models.enums import TranslationStatus


class Translation(Base):
    """A cache entry. Until `status` is done, the row is also the record of pending work."""

    __tablename__ = "translations"

    source_hash: Mapped[str] = mapped_column(primary_key=True)
    target_language: Mapped[str] = mapped_column(primary_key=True)
    source_language: Mapped[str]
    source_text: Mapped[str]
    translated_text: Mapped[str | None]
    status: Mapped[TranslationStatus] = mapped_column(default=TranslationStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]

    __table_args__ = (Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),)
