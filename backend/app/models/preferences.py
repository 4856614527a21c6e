from sqlalchemy.orm import Mapped, mapped_column

from app.catalog import COUNTRIES
from app.models.base import Base, Timestamp, UserId
from app.models.enums import Gender

MIN_AGE = 18
MAX_AGE = 99


class Preferences(Base):
    __tablename__ = "preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    countries: Mapped[list[str]] = mapped_column(default=lambda: list(COUNTRIES))
    age_min: Mapped[int] = mapped_column(default=MIN_AGE)
    age_max: Mapped[int] = mapped_column(default=MAX_AGE)
    genders: Mapped[list[str]] = mapped_column(default=lambda: list(Gender))
    updated_at: Mapped[Timestamp]
