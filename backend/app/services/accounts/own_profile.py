"""Saves a member's own profile."""

from sqlalchemy import update

from app.clock import get_now
from app.errors import InvalidFieldError
from app.models import Preferences, User
from app.models.preferences import MIN_AGE
from app.schemas.account import Account
from app.schemas.errors import ErrorCode
from app.schemas.profile import ProfileRequest
from app.services.accounts.ages import count_full_years
from app.services.accounts.local_time import get_local_date
from app.services.accounts.own_account import build_account
from app.services.accounts.public_profiles import get_profile_source
from app.services.billing.allowances import change_time_zone
from app.services.translation.translation_cache import erase_translations
from app.unit_of_work import UnitOfWork

MAX_PLAUSIBLE_AGE = 120


async def save_profile(uow: UnitOfWork, user: User, request: ProfileRequest) -> Account:
    _validate_birth_date(request)
    await change_time_zone(uow, user, request.time_zone)

    if not user.has_profile:
        await uow.session.execute(
            update(Preferences)
            .where(Preferences.user_id == user.id)
            .values(genders=request.interested_in)
        )
    # An unchanged text is still in its source language, even if the app language has changed.
    if request.distance_text != user.distance_text:
        await erase_translations(uow, [get_profile_source(user)])
        user.source_language = request.language

    for name, value in request.model_dump(by_alias=False, exclude={"time_zone"}).items():
        setattr(user, name, value)
    return await build_account(uow, user)


def _validate_birth_date(request: ProfileRequest) -> None:
    today = get_local_date(request.time_zone, get_now())
    if request.birth_date > today:
        raise InvalidFieldError("birthDate", "birthDate is in the future")

    age = count_full_years(request.birth_date, today)
    if age > MAX_PLAUSIBLE_AGE:
        raise InvalidFieldError("birthDate", f"Age {age} exceeds {MAX_PLAUSIBLE_AGE}")
    if age < MIN_AGE:
        raise InvalidFieldError(
            "birthDate", f"Age {age} is less than {MIN_AGE}", code=ErrorCode.UNDERAGE
        )
