"""Changes of a photo's moderation state, by the `PhotoChecker` or by a moderator.

The caller holds the owner's row lock, which keeps `approved_photo_count` equal to the rows.
"""

import logging
from contextlib import suppress
from pathlib import PurePath
from uuid import UUID

from app.adapters import AdapterError, PhotoCheckResult
from app.errors import NotFoundError
from app.models import Notice, Photo, User
from app.models.enums import NoticeKind, PhotoModeration, PhotoRejectReason, PhotoSize
from app.schemas.events import AccountUpdatedEvent
from app.services.adapter_calls import call_adapter
from app.services.photos import storage
from app.services.photos.verification import reset_verification
from app.services.user_lock import lock_owned_row
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)


async def run_photo_checker(
    uow: UnitOfWork, image: bytes, file_name: str
) -> PhotoCheckResult | None:
    """Return the `PhotoChecker`'s result, or None if it fails or times out."""
    try:
        return await call_adapter(uow, uow.adapters.photo_checker.check_photo(image, file_name))
    except AdapterError as error:
        logger.warning("PhotoChecker failed: %s", error)
        return None


async def recheck_photo(uow: UnitOfWork, photo_id: UUID) -> None:
    """Repeat a failed check, unless the photo has been deleted or decided meanwhile."""
    key = storage.build_photo_key(photo_id, PhotoSize.FULL)
    with suppress(NotFoundError):
        result = await run_photo_checker(uow, await storage.read_file(uow, key), PurePath(key).name)
        if result is not None:
            await _apply_check_result(uow, photo_id, result)


def approve_photo(uow: UnitOfWork, owner: User, photo: Photo) -> None:
    """Approve a pending photo."""
    photo.moderation = PhotoModeration.APPROVED
    photo.retry_at = None
    owner.approved_photo_count += 1
    uow.emit_event(owner.id, AccountUpdatedEvent())


async def reject_photo(
    uow: UnitOfWork, owner: User, photo: Photo, reason: PhotoRejectReason
) -> None:
    """Hide a pending or approved photo from other members, and tell its owner the reason."""
    if photo.moderation is PhotoModeration.APPROVED:
        owner.approved_photo_count -= 1
        await reset_verification(uow, owner)
    photo.moderation = PhotoModeration.REJECTED
    photo.reject_reason = reason
    photo.retry_at = None
    uow.session.add(Notice(user_id=owner.id, kind=NoticeKind.PHOTO_REMOVED, reject_reason=reason))
    uow.emit_event(owner.id, AccountUpdatedEvent())


async def _apply_check_result(uow: UnitOfWork, photo_id: UUID, result: PhotoCheckResult) -> None:
    owner, photo = await lock_owned_row(uow, Photo, photo_id)
    photo.retry_at = None
    if photo.moderation is not PhotoModeration.PENDING:
        return
    if result.reject_reason is not None:
        await reject_photo(uow, owner, photo, result.reject_reason)
    elif result.moderation is PhotoModeration.APPROVED:
        approve_photo(uow, owner, photo)
