"""A member's changes to their own photos."""

from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID, uuid4

from app.clock import get_now
from app.errors import InvalidFieldError, NotFoundError
from app.models import Photo, User
from app.models.enums import PhotoModeration, PhotoSize
from app.schemas.errors import ErrorCode
from app.schemas.photo import MAX_PHOTO_COUNT, OwnPhoto
from app.services.photos import storage
from app.services.photos.check_retries import FIRST_RETRY_DELAY
from app.services.photos.image_uploads import convert_upload
from app.services.photos.photo_listing import build_own_photo, list_user_photos
from app.services.photos.photo_moderation import run_photo_checker
from app.services.photos.verification import reset_verification
from app.services.rate_limits import enforce_rate_limit
from app.services.user_lock import lock_user
from app.unit_of_work import UnitOfWork


async def upload_photo(uow: UnitOfWork, user: User, file: BinaryIO, file_name: str) -> OwnPhoto:
    """Convert, check and store a photo. No connection or lock is held during the slow steps."""
    await enforce_rate_limit(uow, uow.settings.upload_rate_limit, "upload", user.id)
    _require_free_slot(await list_user_photos(uow, user.id))
    image = await convert_upload(uow, file, "file")

    photo = Photo(id=uuid4(), user_id=user.id, preview=image.preview_data_uri)
    result = await run_photo_checker(uow, image.full, file_name)
    if result is None:
        photo.moderation = PhotoModeration.PENDING
        photo.retry_at = get_now() + FIRST_RETRY_DELAY
    elif result.moderation is PhotoModeration.REJECTED:
        raise InvalidFieldError(
            "file",
            f"Photo was rejected as {result.reject_reason}",
            code=ErrorCode.PHOTO_REJECTED,
            reject_reason=result.reject_reason,
        )
    else:
        photo.moderation = result.moderation

    await storage.write_files(
        uow,
        {
            storage.build_photo_key(photo.id, PhotoSize.FULL): image.full,
            storage.build_photo_key(photo.id, PhotoSize.THUMBNAIL): image.thumbnail,
        },
    )
    await _append_photo(uow, photo)
    return build_own_photo(photo)


async def delete_photo(uow: UnitOfWork, user: User, photo_id: UUID) -> None:
    user = await lock_user(uow, user.id)
    photo = await uow.session.get(Photo, photo_id)
    if photo is None or photo.user_id != user.id:
        raise NotFoundError(f"Photo {photo_id} was not found")

    if photo.moderation is PhotoModeration.APPROVED:
        user.approved_photo_count -= 1
    await reset_verification(uow, user)
    await uow.session.delete(photo)
    storage.schedule_file_deletion(uow, storage.list_photo_keys([photo_id]))


async def reorder_photos(uow: UnitOfWork, user: User, photo_ids: Sequence[UUID]) -> None:
    """Set the display order. The badge stays, because the photos themselves are unchanged."""
    await lock_user(uow, user.id)
    photos_by_id = {photo.id: photo for photo in await list_user_photos(uow, user.id)}
    if unknown_ids := set(photo_ids) - photos_by_id.keys():
        raise NotFoundError(f"Photo {unknown_ids.pop()} was not found")
    if sorted(photo_ids) != sorted(photos_by_id):
        raise InvalidFieldError("photoIds", "photoIds must contain every photo id exactly once")

    for index, photo_id in enumerate(photo_ids):
        photos_by_id[photo_id].order = index


async def _append_photo(uow: UnitOfWork, photo: Photo) -> None:
    owner = await lock_user(uow, photo.user_id)
    photos = await list_user_photos(uow, owner.id)
    # A parallel upload may have taken the last slot since the first check.
    _require_free_slot(photos)

    photo.order = photos[-1].order + 1 if photos else 0
    uow.session.add(photo)
    if photo.moderation is PhotoModeration.APPROVED:
        owner.approved_photo_count += 1
    await reset_verification(uow, owner)


def _require_free_slot(photos: Sequence[Photo]) -> None:
    if len(photos) >= MAX_PHOTO_COUNT:
        raise InvalidFieldError(
            "file", f"Profile already has {MAX_PHOTO_COUNT} photos", code=ErrorCode.TOO_MANY_PHOTOS
        )
