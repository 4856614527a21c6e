"""The feed: boosted profiles, then all others. Each page is computed per request."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import NaiveDatetime
from sqlalchemy import bindparam, select, tuple_

from app.clock import get_now
from app.models import User
from app.schemas.base import Page
from app.schemas.profile import PublicProfile
from app.services.accounts.public_profiles import build_public_profiles
from app.services.discovery.candidates import (
    IS_CANDIDATE,
    RANK_COLUMNS,
    RANK_ORDER,
    load_candidate_parameters,
    select_best_candidates,
)
from app.services.pagination import PageRequest, decode_cursor, split_page
from app.unit_of_work import UnitOfWork


class FeedKey(NamedTuple):
    """A position in the feed, which descends by these fields."""

    is_boosted: bool
    is_unlimited: bool
    rank_score: NaiveDatetime
    id: UUID


START_KEY = FeedKey(True, True, datetime.max, UUID(int=0))  # noqa: DTZ901

_IS_BOOSTED = User.boost_until > bindparam("now")
_IS_AFTER_KEY = tuple_(*RANK_COLUMNS) < tuple_(
    *(bindparam(column.key, type_=column.type) for column in RANK_COLUMNS)
)

_SELECT_BOOSTED_USERS = (
    select(User)
    .where(_IS_BOOSTED, IS_CANDIDATE, _IS_AFTER_KEY)
    .order_by(*RANK_ORDER)
    .limit(bindparam("limit"))
)

_REGULAR_PAGE = select_best_candidates(_IS_AFTER_KEY & _IS_BOOSTED.is_not(True)).subquery()
_SELECT_REGULAR_USERS = (
    select(User).join(_REGULAR_PAGE, _REGULAR_PAGE.c.id == User.id).order_by(*RANK_ORDER)
)


async def get_feed(uow: UnitOfWork, viewer: User, page: PageRequest) -> Page[PublicProfile]:
    after_key = decode_cursor(uow.settings, page.cursor, FeedKey) if page.cursor else START_KEY
    parameters = await load_candidate_parameters(uow, viewer)
    parameters |= {**after_key._asdict(), "now": get_now()}

    boosted_users: list[User] = []
    regular_users: list[User] = []
    if after_key.is_boosted:
        boosted_users += await uow.session.scalars(
            _SELECT_BOOSTED_USERS, {**parameters, "limit": page.limit + 1}
        )
        # The regular profiles follow the last boosted one, from their own start.
        parameters |= START_KEY._asdict()
    if missing_count := page.limit + 1 - len(boosted_users):
        regular_users += await uow.session.scalars(
            _SELECT_REGULAR_USERS,
            {**parameters, "limit": missing_count, "segment_limit": missing_count},
        )

    users, next_cursor = split_page(
        uow.settings,
        boosted_users + regular_users,
        page.limit,
        get_key=lambda user: (user in boosted_users, user.is_unlimited, user.rank_score, user.id),
    )
    return Page[PublicProfile](
        items=await build_public_profiles(uow, viewer, users), next_cursor=next_cursor
    )
