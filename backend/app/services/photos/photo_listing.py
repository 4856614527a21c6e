"""Reads members' photos in display order and builds their response bodies."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from app.models import Photo
from app.models.enums import PhotoModeration, PhotoSize
from app.schemas.photo import OwnPhoto, PublicPhoto
from app.unit_of_work import UnitOfWork

_SELECT_USER_PHOTOS = (
    select(Photo).where(Photo.user_id == bindparam("user_id")).order_by(Photo.order)
)
_SELECT_APPROVED_PHOTOS = (
    select(Photo.user_id, Photo.id)
    .where(Photo.user_id == any_(bindparam("user_ids")))
    .where(Photo.moderation == PhotoModeration.APPROVED)
    .order_by(Photo.order)
)


async def list_user_photos(uow: UnitOfWork, user_id: UUID) -> list[Photo]:
    """List one member's photos in every moderation state."""
    return list(await uow.session.scalars(_SELECT_USER_PHOTOS, {"user_id": user_id}))


async def list_approved_photos(
    uow: UnitOfWork, user_ids: Sequence[UUID]
) -> defaultdict[UUID, list[PublicPhoto]]:
    photos_by_user_id = defaultdict(list)
    rows = await uow.session.execute(_SELECT_APPROVED_PHOTOS, {"user_ids": user_ids})
    for user_id, photo_id in rows:
        photos_by_user_id[user_id].append(build_public_photo(photo_id))
    return photos_by_user_id


def build_public_photo(photo_id: UUID, url_prefix: str = "/media/photos") -> PublicPhoto:
    base_url = f"{url_prefix}/{photo_id}"
    return PublicPhoto(
        id=photo_id,
        url=f"{base_url}/{PhotoSize.FULL}",
        thumbnail_url=f"{base_url}/{PhotoSize.THUMBNAIL}",
    )


def build_own_photo(photo: Photo) -> OwnPhoto:
    return OwnPhoto(
        **dict(build_public_photo(photo.id)),
        moderation=photo.moderation,
        reject_reason=photo.reject_reason,
    )
