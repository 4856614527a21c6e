from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import assume, given, seed, settings
from hypothesis import strategies as st

from app.models import User
from app.services.accounts.local_time import (
    MINUTES_PER_DAY,
    calculate_overlap_minutes,
    get_local_date,
    get_next_midnight,
    is_within_active_hours,
)

SEED = 1
JANUARY = datetime(2026, 1, 15, 12, tzinfo=UTC)

time_zones = st.timezone_keys(allow_prefix=False)
instants = st.integers(0, 5 * 365 * MINUTES_PER_DAY).map(
    lambda minutes: JANUARY + timedelta(minutes=minutes)
)
users = st.builds(
    lambda time_zone, minutes: User(
        time_zone=time_zone, active_start_minute=minutes[0], active_end_minute=minutes[1]
    ),
    time_zones,
    st.lists(st.integers(0, MINUTES_PER_DAY - 1), min_size=2, max_size=2, unique=True),
)


def build_user(time_zone, start_hour=8, end_hour=23):
    return User(
        time_zone=time_zone, active_start_minute=start_hour * 60, active_end_minute=end_hour * 60
    )


def get_active_minutes(user):
    return (user.active_end_minute - user.active_start_minute) % MINUTES_PER_DAY


def get_utc_offsets(members, instant):
    return [instant.astimezone(ZoneInfo(user.time_zone)).utcoffset() for user in members]


@pytest.mark.parametrize(
    ("first", "second", "expected_hours"),
    [
        pytest.param(build_user("UTC"), build_user("UTC"), 15, id="same zone"),
        pytest.param(build_user("Europe/Madrid"), build_user("Asia/Tokyo"), 7, id="8 hours apart"),
        pytest.param(build_user("Europe/Berlin"), build_user("Asia/Kolkata"), 10.5, id="half hour"),
        pytest.param(
            build_user("Pacific/Kiritimati"), build_user("Pacific/Honolulu"), 15, id="date line"
        ),
        pytest.param(build_user("America/Sao_Paulo"), build_user("Asia/Tokyo"), 6, id="two ranges"),
        pytest.param(build_user("UTC", 20, 4), build_user("UTC", 2, 10), 2, id="past midnight"),
        pytest.param(build_user("UTC", 8, 12), build_user("UTC", 12, 18), 0, id="no overlap"),
    ],
)
def test_overlap_of_known_members(first, second, expected_hours):
    assert calculate_overlap_minutes(first, second, JANUARY) == expected_hours * 60


def test_overlap_follows_daylight_saving():
    july = datetime(2026, 7, 15, tzinfo=UTC)

    overlap = calculate_overlap_minutes(build_user("Europe/Madrid"), build_user("Asia/Tokyo"), july)

    assert overlap == 8 * 60


@pytest.mark.parametrize(("hour", "expected"), [(19, False), (20, True), (3, True), (4, False)])
def test_active_hours_include_start_and_exclude_end(hour, expected):
    assert is_within_active_hours(build_user("UTC", 20, 4), JANUARY.replace(hour=hour)) is expected


@seed(SEED)
@settings(database=None, deadline=None)
@given(users, users, instants)
def test_overlap_is_symmetric(first, second, now):
    overlap = calculate_overlap_minutes(first, second, now)

    assert overlap == calculate_overlap_minutes(second, first, now)


@seed(SEED)
@settings(database=None, deadline=None)
@given(users, users, instants)
def test_overlap_never_exceeds_either_members_hours(first, second, now):
    overlap = calculate_overlap_minutes(first, second, now)

    assert 0 <= overlap <= min(get_active_minutes(first), get_active_minutes(second))


@seed(SEED)
@settings(database=None, deadline=None)
@given(users, users, instants)
def test_overlap_equals_count_of_minutes_in_which_both_are_active(first, second, now):
    day = [now + timedelta(minutes=minutes) for minutes in range(MINUTES_PER_DAY)]
    assume(get_utc_offsets([first, second], day[0]) == get_utc_offsets([first, second], day[-1]))

    expected_minutes = sum(
        is_within_active_hours(first, instant) and is_within_active_hours(second, instant)
        for instant in day
    )

    assert calculate_overlap_minutes(first, second, now) == expected_minutes


@seed(SEED)
@settings(database=None, deadline=None)
@given(time_zones, instants)
def test_next_midnight_is_first_instant_of_next_local_date(time_zone, now):
    today = get_local_date(time_zone, now)

    midnight = get_next_midnight(time_zone, now)

    assert get_local_date(time_zone, midnight - timedelta(seconds=1)) == today
    assert get_local_date(time_zone, midnight) == today + timedelta(days=1)
