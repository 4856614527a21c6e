"""Closes an account at once. `account_erasure` later removes the data of a deleted one."""

from app.clock import get_now
from app.models import User
from app.models.enums import UserStatus
from app.services.auth.sessions import revoke_user_sessions
from app.services.chat.match_ending import end_all_matches
from app.services.photos.verification import reset_verification
from app.services.user_lock import lock_user
from app.unit_of_work import UnitOfWork


async def delete_account(uow: UnitOfWork, user: User) -> None:
    """Hide the member and release their phone number or Apple id for a new account."""
    user = await lock_user(uow, user.id)
    user.phone = None
    user.apple_subject = None
    await close_account(uow, user, UserStatus.DELETED)


async def close_account(uow: UnitOfWork, user: User, status: UserStatus) -> None:
    """Apply what deletion and a ban have in common to a locked user."""
    user.status = status
    user.status_changed_at = get_now()
    await reset_verification(uow, user)
    await end_all_matches(uow, user.id)
    await revoke_user_sessions(uow, user.id)
