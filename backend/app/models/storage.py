from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey


class FileDeletion(Base):
    """Stored files that no committed row refers to. A task deletes them after `delete_at`."""

    __tablename__ = "file_deletions"

    id: Mapped[PrimaryKey]
    keys: Mapped[list[str]]
    delete_at: Mapped[datetime] = mapped_column(index=True)
