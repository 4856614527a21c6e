"""Verification attempts that no `FaceMatcher` has decided."""

from uuid import UUID

from sqlalchemy import select

from app.errors import ConflictError, NotFoundError
from app.models import User, VerificationAttempt
from app.models.enums import ModerationAction, VerificationResult
from app.schemas.base import Page
from app.schemas.errors import ErrorCode
from app.schemas.moderation import PendingVerification, VerificationDecisionRequest
from app.services.moderation.audit_log import record_action
from app.services.moderation.members import build_moderated_member
from app.services.pagination import PageRequest, fetch_page
from app.services.photos import storage
from app.services.photos.photo_listing import list_approved_photos
from app.services.photos.verification import complete_attempt
from app.services.user_lock import lock_owned_row
from app.unit_of_work import UnitOfWork


async def list_pending_verifications(
    uow: UnitOfWork, page: PageRequest
) -> Page[PendingVerification]:
    query = (
        select(VerificationAttempt, User)
        .join(User, User.id == VerificationAttempt.user_id)
        .where(VerificationAttempt.result == VerificationResult.PENDING)
    )
    rows, next_cursor = await fetch_page(
        uow, query, page, [VerificationAttempt.created_at, VerificationAttempt.id]
    )
    photos_by_user_id = await list_approved_photos(uow, [row.User.id for row in rows])
    items = [
        PendingVerification(
            id=attempt.id,
            member=build_moderated_member(user),
            frame_urls=_list_frame_urls(attempt),
            photos=photos_by_user_id[user.id],
            created_at=attempt.created_at,
        )
        for attempt, user, *_ in rows
    ]
    return Page[PendingVerification](items=items, next_cursor=next_cursor)


async def decide_verification(
    uow: UnitOfWork, moderator: User, attempt_id: UUID, request: VerificationDecisionRequest
) -> None:
    user, attempt = await lock_owned_row(uow, VerificationAttempt, attempt_id)
    if attempt.result is not VerificationResult.PENDING:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"Result is already {attempt.result}")

    complete_attempt(uow, user, attempt, passed=request.approved)
    action = (
        ModerationAction.APPROVE_VERIFICATION
        if request.approved
        else ModerationAction.REJECT_VERIFICATION
    )
    record_action(uow, moderator, action, user_id=user.id, subject_id=attempt.id)


async def read_selfie_frame(uow: UnitOfWork, attempt_id: UUID, frame_index: int) -> bytes:
    # A decided attempt's files may still await the worker.
    attempt = await uow.session.get(VerificationAttempt, attempt_id)
    if attempt is None or attempt.result is not VerificationResult.PENDING:
        raise NotFoundError(f"Pending VerificationAttempt {attempt_id} was not found")
    return await storage.read_file(uow, storage.build_frame_key(attempt_id, frame_index))


def _list_frame_urls(attempt: VerificationAttempt) -> list[str]:
    base_url = f"/moderation/verifications/{attempt.id}/frames"
    return [f"{base_url}/{index}" for index in range(attempt.frame_count)]
