from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from app.models.enums import Gender
from app.models.preferences import MAX_AGE, MIN_AGE
from app.schemas.base import Schema
from app.schemas.fields import Country, Unique

Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]


class FeedPreferences(Schema):
    countries: Annotated[list[Country], Unique, Field(min_length=1)]
    age_min: Age
    age_max: Age
    genders: Annotated[list[Gender], Unique, Field(min_length=1)]

    @field_validator("age_max")
    @classmethod
    def reject_inverted_range(cls, age_max: int, info: ValidationInfo) -> int:
        if age_max < info.data.get("age_min", MIN_AGE):
            raise PydanticCustomError("inverted_range", "ageMax is less than ageMin")
        return age_max
