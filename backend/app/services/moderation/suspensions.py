"""The list of suspended members, from which a moderator lifts a suspension."""

from uuid import UUID

from sqlalchemy import select

from app.clock import get_now
from app.errors import ConflictError
from app.models import User
from app.models.enums import ModerationAction, UserStatus
from app.schemas.base import Page
from app.schemas.errors import ErrorCode
from app.schemas.events import AccountUpdatedEvent
from app.schemas.moderation import Suspension
from app.services.moderation.audit_log import record_action
from app.services.moderation.members import build_moderated_member
from app.services.pagination import PageRequest, fetch_page
from app.services.user_lock import lock_user
from app.unit_of_work import UnitOfWork


async def list_suspensions(uow: UnitOfWork, page: PageRequest) -> Page[Suspension]:
    query = select(User).where(User.status == UserStatus.SUSPENDED)
    rows, next_cursor = await fetch_page(uow, query, page, [User.status_changed_at, User.id])
    items = [
        Suspension(
            member=build_moderated_member(row.User),
            reason=row.User.status_reason,
            created_at=row.User.status_changed_at,
        )
        for row in rows
    ]
    return Page[Suspension](items=items, next_cursor=next_cursor)


async def lift_suspension(uow: UnitOfWork, moderator: User, user_id: UUID) -> None:
    user = await lock_user(uow, user_id)
    if user.status is not UserStatus.SUSPENDED:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"User status is {user.status}")

    user.status = UserStatus.ACTIVE
    user.status_reason = None
    user.status_changed_at = get_now()
    uow.emit_event(user.id, AccountUpdatedEvent())
    record_action(
        uow, moderator, ModerationAction.LIFT_SUSPENSION, user_id=user.id, subject_id=user.id
    )
