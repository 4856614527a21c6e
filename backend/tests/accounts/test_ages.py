from datetime import date, timedelta

import pytest

from app.services.accounts.ages import calculate_birth_date_bounds, count_full_years

ONE_DAY = timedelta(days=1)


@pytest.mark.parametrize("today", ["2026-02-28", "2026-03-01", "2028-02-29", "2027-12-31"])
@pytest.mark.parametrize(("age_min", "age_max"), [(18, 25), (20, 23)])
def test_birth_date_bounds_cover_exactly_the_age_range(today, age_min, age_max):
    today = date.fromisoformat(today)

    earliest, latest = calculate_birth_date_bounds(age_min, age_max, today)

    birth_dates = [earliest - ONE_DAY, earliest, latest, latest + ONE_DAY]
    ages = [count_full_years(birth_date, today) for birth_date in birth_dates]
    assert ages == [age_max + 1, age_max, age_min, age_min - 1]
