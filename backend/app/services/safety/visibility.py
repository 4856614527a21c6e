"""The single definition of who may see whom. Every surface that shows a member filters by it."""

from uuid import UUID

from sqlalchemy import CompoundSelect, SQLColumnExpression, Uuid, and_, bindparam, select, union_all
from sqlalchemy.sql import ColumnElement

from app.errors import ForbiddenError, InvalidFieldError, NotFoundError
from app.models import Block, Report, User
from app.models.enums import UserStatus
from app.schemas.errors import ErrorCode
from app.unit_of_work import UnitOfWork

# Unlike a suspension, these statuses are permanent and prevent signing in to the account.
CLOSED_STATUSES = (UserStatus.BANNED, UserStatus.DELETED)

VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())

ViewerId = UUID | SQLColumnExpression[UUID]


def select_hidden_user_ids(viewer_id: ViewerId) -> CompoundSelect[UUID]:
    """Select the users who are blocked in either direction or reported by the viewer."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate_except(Block),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate_except(Block),
        select(Report.reported_id).where(Report.reporter_id == viewer_id).correlate_except(Report),
    )


def build_visibility_filter(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Build the condition that `User` is another member whom the viewer may see.

    A paused member is visible: pausing affects only `User.is_discoverable`.
    """
    return and_(
        User.status == UserStatus.ACTIVE,
        User.birth_date.is_not(None),
        User.id != viewer_id,
        User.id.not_in(select_hidden_user_ids(viewer_id)),
    )


_SELECT_VISIBLE_USER = select(User).where(
    User.id == bindparam("user_id"), build_visibility_filter(VIEWER_ID)
)


async def get_visible_user(uow: UnitOfWork, viewer_id: UUID, user_id: UUID) -> User:
    """Return the user, or raise the same 404 for a hidden user as for an unknown one."""
    user = await uow.session.scalar(
        _SELECT_VISIBLE_USER, {"viewer_id": viewer_id, "user_id": user_id}
    )
    if user is None:
        raise NotFoundError(f"User {user_id} was not found")
    return user


async def get_other_user(uow: UnitOfWork, actor: User, user_id: UUID, *, field: str) -> User:
    """Return the target of a report or block. Being hidden protects no one from either."""
    if user_id == actor.id:
        raise InvalidFieldError(field, f"{field} is the caller's own id")
    user = await uow.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} was not found")
    return user


def require_active(user: User) -> None:
    if user.status is not UserStatus.ACTIVE:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"Account status is {user.status}")
