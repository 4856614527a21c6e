"""Daily Picks: the most compatible recently active candidates, chosen once per local day."""

import heapq
from datetime import datetime
from typing import TypeGuard
from uuid import UUID

from sqlalchemy import any_, bindparam, desc, false, select, true, union_all

from app.clock import get_now
from app.models import DailyPicks, User
from app.schemas.picks import Pick, PicksPage
from app.services.accounts.local_time import get_local_date
from app.services.accounts.public_profiles import build_public_profiles
from app.services.billing.allowances import lock_allowance, start_current_day
from app.services.discovery.candidates import (
    IS_AVAILABLE,
    load_candidate_parameters,
    select_best_candidates,
)
from app.services.discovery.compatibility import build_pick_reason, calculate_compatibility
from app.unit_of_work import UnitOfWork

PICK_COUNT = 10
# Compatibility cannot be indexed, so it is calculated for this many candidates.
POOL_SIZE = 100

# Each tier is read separately, because in feed order Unlimited members would fill the pool.
_POOL = (
    union_all(
        select_best_candidates(User.is_unlimited == true()),
        select_best_candidates(User.is_unlimited == false()),
    )
    .order_by(desc("rank_score"))
    .limit(POOL_SIZE)
    .subquery()
)
_SELECT_POOL = select(User).join(_POOL, _POOL.c.id == User.id).order_by(User.rank_score.desc())
_SELECT_UNUSED_PICKS = select(User).where(User.id == any_(bindparam("profile_ids")), IS_AVAILABLE)


async def get_picks(uow: UnitOfWork, viewer: User) -> PicksPage:
    now = get_now()
    picks = await uow.session.get(DailyPicks, viewer.id)
    if not _is_current(picks, now):
        picks = await _refresh_picks(uow, viewer, now)

    unused_users = await uow.session.scalars(
        _SELECT_UNUSED_PICKS, {"viewer_id": viewer.id, "profile_ids": picks.profile_ids}
    )
    users = sorted(unused_users, key=lambda user: picks.profile_ids.index(user.id))
    profiles = await build_public_profiles(uow, viewer, users)
    return PicksPage(
        items=[
            Pick(**dict(profile), reason=build_pick_reason(viewer, user, now))
            for user, profile in zip(users, profiles, strict=True)
        ],
        next_cursor=None,
        total_count=len(picks.profile_ids),
        refreshes_at=picks.expires_at,
    )


def _is_current(picks: DailyPicks | None, now: datetime) -> TypeGuard[DailyPicks]:
    """An empty set is never current, so that wider preferences give picks on the same day."""
    return picks is not None and bool(picks.profile_ids) and now < picks.expires_at


async def _refresh_picks(uow: UnitOfWork, viewer: User, now: datetime) -> DailyPicks:
    allowance = await lock_allowance(uow, viewer)
    # A parallel request may have stored the picks while this one waited for the lock.
    picks = await uow.session.get(DailyPicks, viewer.id, populate_existing=True)
    if _is_current(picks, now):
        return picks

    picks = picks or DailyPicks(user_id=viewer.id)
    picks.profile_ids = await _choose_profile_ids(uow, viewer, now)
    picks.local_date = get_local_date(viewer.time_zone, now)
    picks.refreshed_at = now
    picks.expires_at = start_current_day(viewer, allowance, now)
    uow.session.add(picks)
    return picks


async def _choose_profile_ids(uow: UnitOfWork, viewer: User, now: datetime) -> list[UUID]:
    parameters = await load_candidate_parameters(uow, viewer)
    segment_count = len(parameters["countries"]) * len(parameters["genders"])
    # One segment must be able to supply every pick, because the others can be empty.
    segment_limit = max(PICK_COUNT, POOL_SIZE // segment_count)
    pool = await uow.session.scalars(
        _SELECT_POOL, {**parameters, "limit": POOL_SIZE, "segment_limit": segment_limit}
    )
    best_users = heapq.nlargest(
        PICK_COUNT, pool, key=lambda user: calculate_compatibility(viewer, user, now)
    )
    return [user.id for user in best_users]
