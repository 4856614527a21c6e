from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from app.models.enums import DistanceApproach, Gender, LookingFor, VerificationStatus
from app.schemas.base import Schema
from app.schemas.fields import (
    Country,
    Interest,
    Language,
    NotBlank,
    SingleLine,
    TimeZone,
    Trimmed,
    Unique,
    WithoutNul,
)
from app.schemas.photo import PublicPhoto
from app.schemas.translation import TranslatedText

MinuteOfDay = Annotated[int, Field(ge=0, lt=24 * 60)]


class ActiveHours(Schema):
    """Minutes after local midnight. The range crosses midnight when it ends before it starts."""

    start_minute: MinuteOfDay
    end_minute: MinuteOfDay

    @model_validator(mode="after")
    def reject_empty_range(self) -> Self:
        if self.start_minute == self.end_minute:
            raise PydanticCustomError("empty_range", "Range is empty: startMinute equals endMinute")
        return self


class ProfileRequest(Schema):
    name: Annotated[str, Trimmed, Field(max_length=40), SingleLine, NotBlank]
    birth_date: date
    gender: Gender
    interested_in: Annotated[list[Gender], Unique, Field(min_length=1)]
    home_country: Country
    language: Language
    time_zone: TimeZone
    interests: Annotated[list[Interest], Unique, Field(min_length=3, max_length=10)]
    looking_for: LookingFor
    distance_approach: DistanceApproach
    distance_text: Annotated[str, Trimmed, Field(max_length=300), WithoutNul, NotBlank]


class ProfileBase(Schema):
    name: str
    age: int
    gender: Gender
    home_country: Country
    language: Language
    time_zone: str
    interests: list[Interest]
    looking_for: LookingFor
    distance_approach: DistanceApproach
    verified: bool


class OwnProfile(ProfileBase):
    birth_date: date
    interested_in: list[Gender]
    distance_text: str
    source_language: Language
    verification_status: VerificationStatus


class PublicProfile(ProfileBase):
    """What other members see. `photos` holds approved photos only, and can be empty."""

    user_id: UUID
    photos: list[PublicPhoto]
    distance_text: TranslatedText
    active_hours: ActiveHours


class ProfileDetail(PublicProfile):
    # True once the viewer has liked or passed this profile.
    swiped: bool
