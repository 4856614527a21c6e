from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Timestamp, UserId


class DailyPicks(Base):
    """A member's current picks. The first request after `expires_at` replaces them."""

    __tablename__ = "daily_picks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    local_date: Mapped[date]
    profile_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    refreshed_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]
