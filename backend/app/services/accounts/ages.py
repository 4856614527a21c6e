"""Ages in whole years. A birthday on 29 February falls on 1 March in a common year."""

import calendar
from datetime import date, timedelta

from app.clock import get_now
from app.models import User
from app.services.accounts.local_time import get_local_date


def count_full_years(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)


def calculate_user_age(user: User) -> int | None:
    """Return the age on the user's local date, or None for a user without a profile."""
    if user.birth_date is None:
        return None
    return count_full_years(user.birth_date, get_local_date(user.time_zone, get_now()))


def calculate_birth_date_bounds(age_min: int, age_max: int, today: date) -> tuple[date, date]:
    """Return the earliest and the latest birth date, both inclusive, of an age range."""
    earliest_date = _subtract_years(today, age_max + 1) + timedelta(days=1)
    return earliest_date, _subtract_years(today, age_min)


def _subtract_years(day: date, year_count: int) -> date:
    year = day.year - year_count
    _, month_length = calendar.monthrange(year, day.month)
    return date(year, day.month, min(day.day, month_length))
