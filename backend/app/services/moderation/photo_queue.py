"""Photos that the `PhotoChecker` has left to a moderator or has failed to check."""

from uuid import UUID

from sqlalchemy import select

from app.errors import ConflictError, InvalidFieldError
from app.models import Photo, User
from app.models.enums import ModerationAction, PhotoModeration
from app.schemas.base import Page
from app.schemas.errors import ErrorCode
from app.schemas.moderation import PendingPhoto, PhotoDecisionRequest
from app.services.moderation.audit_log import record_action
from app.services.moderation.members import build_moderated_member
from app.services.pagination import PageRequest, fetch_page
from app.services.photos.photo_listing import build_public_photo
from app.services.photos.photo_moderation import approve_photo, reject_photo
from app.services.safety.visibility import CLOSED_STATUSES
from app.services.user_lock import lock_owned_row
from app.unit_of_work import UnitOfWork


async def list_pending_photos(uow: UnitOfWork, page: PageRequest) -> Page[PendingPhoto]:
    query = (
        select(Photo, User)
        .join(User, User.id == Photo.user_id)
        .where(Photo.moderation == PhotoModeration.PENDING, User.status.not_in(CLOSED_STATUSES))
    )
    rows, next_cursor = await fetch_page(uow, query, page, [Photo.created_at, Photo.id])
    items = [
        PendingPhoto(
            **dict(build_public_photo(row.Photo.id)),
            member=build_moderated_member(row.User),
            created_at=row.Photo.created_at,
        )
        for row in rows
    ]
    return Page[PendingPhoto](items=items, next_cursor=next_cursor)


async def decide_photo(
    uow: UnitOfWork, moderator: User, photo_id: UUID, request: PhotoDecisionRequest
) -> None:
    owner, photo = await lock_owned_row(uow, Photo, photo_id)
    if photo.moderation is not PhotoModeration.PENDING:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"Photo is already {photo.moderation}")

    if request.approved:
        approve_photo(uow, owner, photo)
    elif request.reject_reason is not None:
        await reject_photo(uow, owner, photo, request.reject_reason)
    else:
        raise InvalidFieldError("rejectReason", "rejectReason is required when approved is false")

    action = ModerationAction.APPROVE_PHOTO if request.approved else ModerationAction.REJECT_PHOTO
    record_action(uow, moderator, action, user_id=owner.id, subject_id=photo.id)
