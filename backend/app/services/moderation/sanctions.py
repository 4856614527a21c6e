"""Warnings, suspensions and bans. The caller of a sanction holds the user's row lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.clock import get_now
from app.models import BannedIdentity, Notice, User
from app.models.enums import NoticeKind, ReportReason, UserStatus
from app.schemas.events import AccountUpdatedEvent
from app.services.accounts.account_deletion import close_account
from app.services.chat.match_ending import emit_matches_hidden
from app.services.safety.visibility import CLOSED_STATUSES
from app.services.user_lock import lock_user
from app.unit_of_work import UnitOfWork


async def lock_current_account(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock the account that the person uses now, so that registering again evades no sanction."""
    user = await lock_user(uow, user_id)
    if user.status is not UserStatus.DELETED:
        return user
    new_account = await uow.session.scalar(
        select(User)
        .where(User.identity_hash == user.identity_hash, User.status != UserStatus.DELETED)
        .with_for_update(key_share=True)
    )
    return new_account or user


def warn_user(uow: UnitOfWork, user: User, reason: ReportReason) -> None:
    if user.status not in CLOSED_STATUSES:
        uow.session.add(Notice(user_id=user.id, kind=NoticeKind.WARNING, report_reason=reason))
        uow.emit_event(user.id, AccountUpdatedEvent())


async def suspend_user(uow: UnitOfWork, user: User, reason: ReportReason) -> None:
    """Suspend the user. A deleted one only keeps the reason, for `restore_suspension`."""
    if user.status is not UserStatus.BANNED:
        user.status_reason = reason
        uow.emit_event(user.id, AccountUpdatedEvent())
    if user.status is UserStatus.ACTIVE:
        user.status = UserStatus.SUSPENDED
        user.status_changed_at = get_now()
        await emit_matches_hidden(uow, user.id)


async def restore_suspension(uow: UnitOfWork, new_user_id: UUID, identity_hash: str) -> None:
    """Move the suspensions of an identity's deleted accounts to its new account."""
    accounts = await uow.session.scalars(
        select(User).where(User.identity_hash == identity_hash, User.id != new_user_id)
    )
    for deleted_user in accounts.all():
        if deleted_user.status_reason is not None:
            await suspend_user(uow, await lock_user(uow, new_user_id), deleted_user.status_reason)
            deleted_user.status_reason = None


async def ban_user(uow: UnitOfWork, user: User, reason: ReportReason) -> None:
    """Ban the user's identity. A deleted account stays deleted, so that its erasure proceeds."""
    await uow.session.execute(
        insert(BannedIdentity)
        .values(identity_hash=user.identity_hash, reason=reason)
        .on_conflict_do_nothing()
    )
    if user.status not in CLOSED_STATUSES:
        user.status_reason = reason
        await close_account(uow, user, UserStatus.BANNED)
