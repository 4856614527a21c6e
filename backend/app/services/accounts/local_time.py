"""Arithmetic on members' local clocks: midnight, active hours and their overlap."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.models import User

MINUTES_PER_DAY = 24 * 60


def get_local_date(time_zone: str, now: datetime) -> date:
    return now.astimezone(ZoneInfo(time_zone)).date()


def get_next_midnight(time_zone: str, now: datetime) -> datetime:
    """Return the UTC instant at which the next local date begins.

    Where daylight saving skips 00:00, `zoneinfo` resolves it to the instant of the transition.
    """
    next_date = get_local_date(time_zone, now) + timedelta(days=1)
    return datetime.combine(next_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def is_within_active_hours(user: User, now: datetime) -> bool:
    return _get_minutes_since_active_start(user, now) < _get_active_duration(user)


def calculate_overlap_minutes(first: User, second: User, now: datetime) -> int:
    """Return the minutes per day in which both are active, at the UTC offsets of `now`."""
    # On this axis the range of `first` starts at 0. The range of `second` repeats daily, so the
    # occurrences that start before and after 0 can both intersect it.
    offset = (
        _get_minutes_since_active_start(first, now) - _get_minutes_since_active_start(second, now)
    ) % MINUTES_PER_DAY
    first_end = _get_active_duration(first)
    return sum(
        max(0, min(first_end, start + _get_active_duration(second)) - max(0, start))
        for start in (offset - MINUTES_PER_DAY, offset)
    )


def _get_active_duration(user: User) -> int:
    return (user.active_end_minute - user.active_start_minute) % MINUTES_PER_DAY


def _get_minutes_since_active_start(user: User, now: datetime) -> int:
    local_time = now.astimezone(ZoneInfo(user.time_zone))
    return (local_time.hour * 60 + local_time.minute - user.active_start_minute) % MINUTES_PER_DAY
