"""The full view of another member's profile."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from app.models import Like, Pass, User
from app.schemas.profile import ProfileDetail
from app.services.accounts.public_profiles import build_public_profiles
from app.services.safety.visibility import VIEWER_ID, get_visible_user
from app.unit_of_work import UnitOfWork

_SELECT_IS_SWIPED = select(
    exists().where(Like.from_user_id == VIEWER_ID, Like.to_user_id == bindparam("user_id"))
    | exists().where(Pass.from_user_id == VIEWER_ID, Pass.to_user_id == bindparam("user_id"))
)


async def get_profile_detail(uow: UnitOfWork, viewer: User, user_id: UUID) -> ProfileDetail:
    user = await get_visible_user(uow, viewer.id, user_id)
    (profile,) = await build_public_profiles(uow, viewer, [user])
    swiped = await uow.session.scalar(
        _SELECT_IS_SWIPED, {"viewer_id": viewer.id, "user_id": user_id}
    )
    return ProfileDetail(**dict(profile), swiped=swiped)
