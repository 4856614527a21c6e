"""Builds what other members see of a profile."""

from collections.abc import Mapping, Sequence

from app.models import User
from app.schemas.photo import PublicPhoto
from app.schemas.profile import ActiveHours, ProfileBase, PublicProfile
from app.schemas.translation import TranslatedText
from app.services.accounts.ages import calculate_user_age
from app.services.photos.photo_listing import list_approved_photos
from app.services.translation.translation_cache import SourceText, request_translations
from app.unit_of_work import UnitOfWork


async def build_public_profiles(
    uow: UnitOfWork,
    viewer: User,
    users: Sequence[User],
    translations: Mapping[SourceText, TranslatedText] | None = None,
) -> list[PublicProfile]:
    """Build the profiles in the order of `users`, with one photo and one translation query.

    A caller that translates other texts as well passes `translations`, which must cover
    `get_profile_source` of every user.
    """
    if not users:
        return []
    photos_by_user_id = await list_approved_photos(uow, [user.id for user in users])
    sources = [get_profile_source(user) for user in users]
    if translations is None:
        translations = await request_translations(uow, viewer, sources)
    return [
        _build_public_profile(user, photos_by_user_id[user.id], translations[source])
        for user, source in zip(users, sources, strict=True)
    ]


def get_profile_source(user: User) -> SourceText:
    return SourceText(user.distance_text, user.source_language)


def build_active_hours(user: User) -> ActiveHours:
    return ActiveHours(start_minute=user.active_start_minute, end_minute=user.active_end_minute)


def build_profile_base(user: User) -> ProfileBase:
    return ProfileBase(
        name=user.name,
        age=calculate_user_age(user),
        gender=user.gender,
        home_country=user.home_country,
        language=user.language,
        time_zone=user.time_zone,
        interests=user.interests,
        looking_for=user.looking_for,
        distance_approach=user.distance_approach,
        verified=user.verified,
    )


def _build_public_profile(
    user: User, photos: list[PublicPhoto], distance_text: TranslatedText
) -> PublicProfile:
    return PublicProfile(
        **dict(build_profile_base(user)),
        user_id=user.id,
        photos=photos,
        distance_text=distance_text,
        active_hours=build_active_hours(user),
    )
