"""SQL fragments that select the profiles which the feed and Daily Picks may offer to a viewer.

Building these statements takes longer than running them, so they are built once, with bind
parameters, and `build_candidate_parameters` supplies the values.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from app.clock import get_now
from app.models import Like, Pass, Preferences, User
from app.services.ages import calculate_birth_date_bounds
from app.services.visibility import select_hidden_user_ids

_VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())
_COUNTRIES = bindparam("countries", type_=ARRAY(Text))
_GENDERS = bindparam("genders", type_=ARRAY(Text))

# The order of `ix_users_feed` within one country and gender.
RANK_COLUMNS = (User.is_unlimited, User.rank_score, User.id)
RANK_ORDER = [column.desc() for column in RANK_COLUMNS]

# PostgreSQL hashes the ids of a NOT IN once, whereas NOT EXISTS probes an index per candidate.
IS_AVAILABLE = and_(
    User.is_discoverable,
    User.id != _VIEWER_ID,
    User.id.not_in(
        union_all(
            select(Like.to_user_id).where(Like.from_user_id == _VIEWER_ID),
            select(Pass.to_user_id).where(Pass.from_user_id == _VIEWER_ID),
            select_hidden_user_ids(_VIEWER_ID),
        )
    ),
)
_IS_COMPATIBLE = and_(
    User.birth_date.between(bindparam("earliest_birth_date"), bindparam("latest_birth_date")),
    bindparam("viewer_gender", type_=Text) == any_(User.interested_in),
)
IS_CANDIDATE = and_(
    User.home_country == any_(_COUNTRIES),
    User.gender == any_(_GENDERS),
    _IS_COMPATIBLE,
    IS_AVAILABLE,
)


def select_top_per_segment(condition: ColumnElement[bool]) -> Select[bool, datetime, UUID]:
    """Select `RANK_COLUMNS` of the best `segment_limit` candidates of each country and gender.

    Each segment is a short range of `ix_users_feed`, so the cost does not grow with the table.
    `condition` should use only columns of that index.
    """
    countries = func.unnest(_COUNTRIES).table_valued("value").render_derived("countries")
    genders = func.unnest(_GENDERS).table_valued("value").render_derived("genders")
    segment = (
        select(*RANK_COLUMNS)
        .where(User.home_country == countries.c.value, User.gender == genders.c.value)
        .where(_IS_COMPATIBLE, IS_AVAILABLE, condition)
        .order_by(*RANK_ORDER)
        .limit(bindparam("segment_limit"))
        .lateral("segment")
    )
    return (
        select(segment.c.is_unlimited, segment.c.rank_score, segment.c.id)
        .select_from(countries)
        .join(genders, true())
        .join(segment, true())
    )


def build_candidate_parameters(viewer: User, preferences: Preferences) -> dict[str, object]:
    earliest_birth_date, latest_birth_date = calculate_birth_date_bounds(
        preferences.age_min, preferences.age_max, get_now().date()
    )
    return {
        "viewer_id": viewer.id,
        "viewer_gender": viewer.gender,
        "countries": preferences.countries,
        "genders": preferences.genders,
        "earliest_birth_date": earliest_birth_date,
        "latest_birth_date": latest_birth_date,
    }
