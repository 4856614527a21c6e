"""What a member can spend now. Expiry is compared with the clock, so no job has to run first."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select

from app.clock import get_now
from app.errors import ForbiddenError
from app.models import Allowance, User
from app.models.enums import Tier
from app.schemas.billing import AllowanceSummary
from app.schemas.errors import ErrorCode
from app.services.accounts.local_time import get_next_midnight
from app.unit_of_work import UnitOfWork

DAILY_LIKE_LIMITS = {Tier.FREE: 10, Tier.PLUS: 50, Tier.UNLIMITED: None}

# Less than the 23-hour day on which daylight saving starts.
MIN_DAY_LENGTH = timedelta(hours=22)

_LOCK_ALLOWANCE = (
    select(User, Allowance)
    .join(Allowance)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def get_effective_tier(user: User) -> Tier:
    is_expired = user.tier_expires_at is not None and user.tier_expires_at <= get_now()
    return Tier.FREE if is_expired else user.tier


def get_running_boost_end(user: User) -> datetime | None:
    """Return the end of the last queued Boost, or None when no Boost is running."""
    return user.boost_until if user.boost_until and user.boost_until > get_now() else None


def build_allowance_summary(user: User, allowance: Allowance) -> AllowanceSummary:
    now = get_now()
    return AllowanceSummary(
        likes_remaining=_get_likes_remaining(user, allowance, now),
        likes_reset_at=_get_day_end(user, allowance, now),
        boost_balance=_get_monthly_boosts(user, allowance) + allowance.purchased_boost_balance,
        priority_like_balance=allowance.priority_like_balance,
    )


async def lock_allowance(uow: UnitOfWork, user: User) -> Allowance:
    """Lock the member's user and allowance rows, and reload `user` with its committed tier."""
    result = await uow.session.execute(_LOCK_ALLOWANCE, {"user_id": user.id})
    _, allowance = result.one()
    return allowance


def start_current_day(user: User, allowance: Allowance, now: datetime) -> datetime:
    """Make the locked `allowance` count the day that contains `now`, and return that day's end.

    The end is stored, so a later time zone edit cannot move it. Daily Picks expire with it.
    """
    day_end = _get_day_end(user, allowance, now)
    allowance.likes_used_today = _get_likes_used(allowance, now)
    allowance.likes_reset_at = day_end
    return day_end


async def change_time_zone(uow: UnitOfWork, user: User, time_zone: str) -> None:
    """Set `user.time_zone` without bringing the next like reset or picks refresh forward."""
    if user.has_profile and time_zone != user.time_zone:
        start_current_day(user, await lock_allowance(uow, user), get_now())
    user.time_zone = time_zone


def spend_daily_like(user: User, allowance: Allowance) -> None:
    now = get_now()
    if _get_likes_remaining(user, allowance, now) == 0:
        raise ForbiddenError(ErrorCode.LIMIT, "The daily like limit is reached")
    start_current_day(user, allowance, now)
    allowance.likes_used_today += 1


def spend_priority_like(allowance: Allowance) -> None:
    if allowance.priority_like_balance == 0:
        raise ForbiddenError(ErrorCode.LIMIT, "priorityLikeBalance is 0")
    allowance.priority_like_balance -= 1


def spend_boost(user: User, allowance: Allowance) -> None:
    """Spend a monthly Boost before a purchased one, because only monthly Boosts expire."""
    if _get_monthly_boosts(user, allowance) > 0:
        allowance.monthly_boost_balance -= 1
    elif allowance.purchased_boost_balance > 0:
        allowance.purchased_boost_balance -= 1
    else:
        raise ForbiddenError(ErrorCode.LIMIT, "boostBalance is 0")


def _get_monthly_boosts(user: User, allowance: Allowance) -> int:
    return 0 if get_effective_tier(user) is Tier.FREE else allowance.monthly_boost_balance


def _get_likes_used(allowance: Allowance, now: datetime) -> int:
    is_current = allowance.likes_reset_at is not None and now < allowance.likes_reset_at
    return allowance.likes_used_today if is_current else 0


def _get_likes_remaining(user: User, allowance: Allowance, now: datetime) -> int | None:
    limit = DAILY_LIKE_LIMITS[get_effective_tier(user)]
    return None if limit is None else max(0, limit - _get_likes_used(allowance, now))


def _get_day_end(user: User, allowance: Allowance, now: datetime) -> datetime:
    stored_end = allowance.likes_reset_at
    if stored_end is None:
        return get_next_midnight(user.time_zone, now)
    if now < stored_end:
        return stored_end
    # After a time zone edit, midnight in the new zone can closely follow `stored_end`.
    return get_next_midnight(user.time_zone, max(now, stored_end + MIN_DAY_LENGTH))
