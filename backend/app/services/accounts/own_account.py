"""The signed-in member's own view of the account, and its settings."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from app.clock import get_now
from app.errors import NotFoundError
from app.models import Allowance, AuthSession, Notice, Preferences, User
from app.models.enums import Tier
from app.schemas.account import Account, AccountUpdateRequest, NotificationSettings
from app.schemas.profile import OwnProfile
from app.services.accounts.public_profiles import build_active_hours, build_profile_base
from app.services.billing import allowances
from app.services.photos.photo_listing import build_own_photo, list_user_photos
from app.unit_of_work import UnitOfWork

_SELECT_PREFERENCES_AND_ALLOWANCE = (
    select(Preferences, Allowance)
    .join(Allowance, Allowance.user_id == Preferences.user_id)
    .where(Preferences.user_id == bindparam("user_id"))
)
_SELECT_NOTICES = (
    select(Notice).where(Notice.user_id == bindparam("user_id")).order_by(Notice.created_at)
)


async def build_account(uow: UnitOfWork, user: User) -> Account:
    rows = await uow.session.execute(_SELECT_PREFERENCES_AND_ALLOWANCE, {"user_id": user.id})
    preferences, allowance = rows.one()
    photos = await list_user_photos(uow, user.id)
    notices = await uow.session.scalars(_SELECT_NOTICES, {"user_id": user.id})
    tier = allowances.get_effective_tier(user)
    return Account(
        id=user.id,
        role=user.role,
        phone=user.phone,
        status=user.status,
        status_reason=user.status_reason,
        paused=user.paused,
        tier=tier,
        tier_expires_at=None if tier is Tier.FREE else user.tier_expires_at,
        boost_until=allowances.get_running_boost_end(user),
        language=user.language,
        time_zone=user.time_zone,
        active_hours=build_active_hours(user),
        notifications=NotificationSettings(
            likes=user.notify_likes,
            matches=user.notify_matches,
            messages=user.notify_messages,
            quiet_hours=user.quiet_hours_enabled,
        ),
        profile=_build_own_profile(user) if user.has_profile else None,
        photos=[build_own_photo(photo) for photo in photos],
        preferences=preferences,
        allowance=allowances.build_allowance_summary(user, allowance),
        notices=notices.all(),
        server_time=get_now(),
    )


async def update_account(
    uow: UnitOfWork, user: User, session_id: UUID, request: AccountUpdateRequest
) -> Account:
    if request.time_zone is not None:
        await allowances.change_time_zone(uow, user, request.time_zone)
    if request.language is not None:
        user.language = request.language
    if request.paused is not None:
        user.paused = request.paused
    if request.active_hours is not None:
        user.active_start_minute = request.active_hours.start_minute
        user.active_end_minute = request.active_hours.end_minute
    if request.notifications is not None:
        user.notify_likes = request.notifications.likes
        user.notify_matches = request.notifications.matches
        user.notify_messages = request.notifications.messages
        user.quiet_hours_enabled = request.notifications.quiet_hours
    if request.push_token is not None:
        await _assign_push_token(uow, session_id, request.push_token)
    return await build_account(uow, user)


async def acknowledge_notice(uow: UnitOfWork, user: User, notice_id: UUID) -> None:
    deleted_id = await uow.session.scalar(
        delete(Notice).where(Notice.id == notice_id, Notice.user_id == user.id).returning(Notice.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Notice {notice_id} was not found")


async def _assign_push_token(uow: UnitOfWork, session_id: UUID, push_token: str) -> None:
    """Move the token to this session, so that a device gets no earlier account's notifications."""
    await uow.session.execute(
        update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
    )
    await uow.session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(push_token=push_token)
    )


def _build_own_profile(user: User) -> OwnProfile:
    return OwnProfile(
        **dict(build_profile_base(user)),
        birth_date=user.birth_date,
        interested_in=user.interested_in,
        distance_text=user.distance_text,
        source_language=user.source_language,
        verification_status=user.verification_status,
    )
