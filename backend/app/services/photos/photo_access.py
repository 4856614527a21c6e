"""Decides who may download a photo file."""

from uuid import UUID

from sqlalchemy import bindparam, select

from app.errors import NotFoundError
from app.models import Photo, User
from app.models.enums import PhotoModeration, PhotoSize
from app.services.photos import storage
from app.services.safety.visibility import CLOSED_STATUSES
from app.unit_of_work import UnitOfWork

_SELECT_PHOTO_ACCESS = (
    select(Photo.user_id, Photo.moderation)
    .join(User, User.id == Photo.user_id)
    .where(Photo.id == bindparam("photo_id"), User.status.not_in(CLOSED_STATUSES))
)


async def read_photo_file(
    uow: UnitOfWork, viewer: User | None, photo_id: UUID, size: PhotoSize
) -> bytes:
    """Return the file. The random id is the only credential that an approved photo requires."""
    photo = (await uow.session.execute(_SELECT_PHOTO_ACCESS, {"photo_id": photo_id})).first()
    if photo is None or not _can_view_photo(viewer, photo.user_id, photo.moderation):
        raise NotFoundError(f"Photo {photo_id} was not found")
    return await storage.read_file(uow, storage.build_photo_key(photo_id, size))


def _can_view_photo(viewer: User | None, owner_id: UUID, moderation: PhotoModeration) -> bool:
    if moderation is PhotoModeration.APPROVED:
        return True
    return viewer is not None and (viewer.id == owner_id or viewer.can_moderate)
