"""Inserts an onboarded member directly, without the sign-up flow and its rate limits."""

import asyncio
from datetime import date, timedelta
from uuid import uuid4
from zlib import crc32

from app.clock import get_now
from app.models import Allowance, Photo, Preferences, User
from app.models.enums import PhotoModeration, PhotoSize, Tier, VerificationStatus
from app.services.accounts.local_time import get_next_midnight
from app.services.auth.identities import hash_identity
from app.services.photos import storage
from app.unit_of_work import UnitOfWork
from dev.seed.content import SeedMember
from dev.seed.photos import convert_demo_photo, list_demo_photo_paths

_COPIED_COLUMNS = set(User.__table__.columns.keys()) - {"distance_text"}


async def insert_member(uow: UnitOfWork, member: SeedMember) -> User:
    user = _build_user(uow, member)
    uow.session.add(user)
    await uow.session.flush()
    uow.session.add(Preferences(user_id=user.id, genders=member.interested_in))
    uow.session.add(
        Allowance(
            user_id=user.id,
            likes_used_today=member.likes_used_today,
            likes_reset_at=get_next_midnight(member.time_zone, get_now()),
            purchased_boost_balance=member.boost_balance,
            priority_like_balance=member.priority_like_balance,
        )
    )
    await _insert_photos(uow, user, member)
    return user


def _build_user(uow: UnitOfWork, member: SeedMember) -> User:
    now = get_now()
    # A checksum of the key gives the feed a stable order that is not alphabetical.
    inactivity = timedelta(minutes=crc32(member.key.encode()) % (48 * 60))
    source_language = member.language if member.language in member.distance_text else "en"
    return User(
        **member.model_dump(include=_COPIED_COLUMNS, by_alias=False),
        identity_hash=hash_identity(uow.settings, member.phone),
        created_at=now - timedelta(days=10) - inactivity * 10,
        last_active_at=now - inactivity,
        tier_expires_at=None if member.tier is Tier.FREE else now + timedelta(days=30),
        birth_date=date(now.year - member.age, 1, 1),
        distance_text=member.distance_text[source_language],
        source_language=source_language,
        verification_status=(
            VerificationStatus.VERIFIED if member.verified else VerificationStatus.NONE
        ),
        approved_photo_count=member.photo_count,
    )


async def _insert_photos(uow: UnitOfWork, user: User, member: SeedMember) -> None:
    paths = list_demo_photo_paths(member.key)[: member.photo_count]
    images = await asyncio.gather(*(asyncio.to_thread(convert_demo_photo, path) for path in paths))
    files = {}
    for order, image in enumerate(images):
        photo = Photo(
            id=uuid4(),
            user_id=user.id,
            order=order,
            moderation=PhotoModeration.APPROVED,
            preview=image.preview_data_uri,
        )
        uow.session.add(photo)
        files[storage.build_photo_key(photo.id, PhotoSize.FULL)] = image.full
        files[storage.build_photo_key(photo.id, PhotoSize.THUMBNAIL)] = image.thumbnail
    await storage.write_files(uow, files)
