import base64
from datetime import UTC, date, datetime, timedelta

import pytest

from app.clock import get_now
from tests.support.requests import get_json, get_user_ids, list_every_page, send_like, send_pass


def get_time_ago(**duration):
    return get_now() - timedelta(**duration)


def get_boost_end():
    return get_now() + timedelta(minutes=30)


@pytest.mark.parametrize("is_boosted", [False, True])
@pytest.mark.parametrize(
    "overrides",
    [
        {"home_country": "JP"},
        {"gender": "man"},
        {"interested_in": ["man"]},
        {"birth_date": date(1940, 1, 1)},
        {"photo_count": 1},
        {"paused": True},
        {"status": "suspended"},
    ],
    ids=str,
)
async def test_feed_omits_ineligible_member(create_member, overrides, is_boosted):
    viewer = await create_member(countries=["ES"], genders=["woman"], age_max=70)
    boost_until = get_boost_end() if is_boosted else None
    eligible = await create_member(boost_until=boost_until)
    await create_member(boost_until=boost_until, **overrides)

    assert await get_user_ids(viewer, "/feed") == [eligible.id]


@pytest.mark.parametrize("send_swipe", [send_like, send_pass])
async def test_feed_omits_swiped_member(create_member, send_swipe):
    viewer = await create_member()

    await send_swipe(viewer, await create_member())

    assert await get_user_ids(viewer, "/feed") == []


@pytest.mark.parametrize(
    ("birth_date", "expected_count"),
    [
        (date(2001, 3, 11), 0),
        (date(2001, 3, 10), 1),
        (date(1995, 3, 11), 1),
        (date(1995, 3, 10), 0),
    ],
)
async def test_age_range_includes_both_bounds(
    create_member, time_machine, birth_date, expected_count
):
    time_machine.move_to(datetime(2026, 3, 10, 12, tzinfo=UTC))
    viewer = await create_member(age_min=25, age_max=30)
    await create_member(birth_date=birth_date)

    assert len(await get_user_ids(viewer, "/feed")) == expected_count


async def test_feed_answers_on_leap_day(create_member, time_machine):
    time_machine.move_to(datetime(2028, 2, 29, 12, tzinfo=UTC))
    viewer = await create_member()
    candidate = await create_member(birth_date=date(2008, 2, 29))

    assert await get_user_ids(viewer, "/feed") == [candidate.id]


async def test_feed_ranks_boosted_then_unlimited_then_recently_active(create_member):
    viewer = await create_member()
    inactive = await create_member(home_country="JP", last_active_at=get_time_ago(days=1))
    boosted = await create_member(boost_until=get_boost_end(), last_active_at=get_time_ago(days=9))
    active = await create_member(gender="man")
    unlimited = await create_member(tier="unlimited", last_active_at=get_time_ago(days=5))

    user_ids = await get_user_ids(viewer, "/feed")

    assert user_ids == [boosted.id, unlimited.id, active.id, inactive.id]


@pytest.mark.parametrize(("inactive_hours", "expected_index"), [(23, 0), (25, 1)])
async def test_verification_outweighs_24_hours_of_inactivity(
    create_member, inactive_hours, expected_index
):
    viewer = await create_member()
    await create_member()
    verified = await create_member(
        verification_status="verified", last_active_at=get_time_ago(hours=inactive_hours)
    )

    assert (await get_user_ids(viewer, "/feed")).index(verified.id) == expected_index


@pytest.mark.parametrize("limit", [1, 2, 3, 4])
async def test_pages_list_every_candidate_once_in_rank_order(create_member, limit):
    viewer = await create_member()
    tied_time = get_time_ago(hours=1)
    for country in ["ES", "JP", "BR"]:
        await create_member(boost_until=get_boost_end(), last_active_at=get_time_ago(days=9))
        await create_member(home_country=country, tier="unlimited")
        await create_member(home_country=country, last_active_at=tied_time)

    profiles = await list_every_page(viewer, "/feed", limit)

    assert len(profiles) == 9
    assert [profile["userId"] for profile in profiles] == await get_user_ids(viewer, "/feed")


async def test_page_has_best_profiles_when_countries_outnumber_its_size(create_member):
    viewer = await create_member()
    candidates = [
        await create_member(home_country=country, last_active_at=get_time_ago(hours=index))
        for index, country in enumerate(["JP", "US", "JP", "BR", "DE", "ES", "FR", "IT"])
    ]

    user_ids = await get_user_ids(viewer, "/feed", limit=3)

    assert user_ids == [candidate.id for candidate in candidates[:3]]


async def test_swipe_between_pages_skips_no_candidate(create_member):
    viewer = await create_member()
    first = await create_member()
    second = await create_member(last_active_at=get_time_ago(hours=1))
    first_page = await get_json(viewer, "/feed", limit=1)

    await send_pass(viewer, first)

    assert await get_user_ids(viewer, "/feed", cursor=first_page["nextCursor"]) == [second.id]


async def test_cursor_does_not_reveal_last_activity(create_member):
    viewer, last_active_at = await create_member(), get_time_ago(hours=1)
    for _ in range(2):
        await create_member(last_active_at=last_active_at)

    cursor = (await get_json(viewer, "/feed", limit=1))["nextCursor"]

    assert f"{last_active_at:%H:%M:%S}".encode() not in base64.urlsafe_b64decode(f"{cursor}==")


async def test_cursor_length_does_not_reveal_tier_or_boost(create_member):
    viewer = await create_member()
    await create_member(tier="unlimited", boost_until=get_boost_end())
    for _ in range(2):
        await create_member()

    pages = [await get_json(viewer, "/feed", limit=limit) for limit in (1, 2)]

    assert len(pages[0]["nextCursor"]) == len(pages[1]["nextCursor"])


async def test_malformed_cursor_is_refused(create_member):
    viewer = await create_member()

    response = await viewer.get("/feed", params={"cursor": "not-a-cursor"})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["cursor"]


async def test_profile_text_is_translated_after_first_view(create_member, run_tasks):
    viewer = await create_member(language="ja")
    await create_member(language="es", distance_text="Hola")
    await viewer.get("/feed")

    await run_tasks()

    [profile] = (await get_json(viewer, "/feed"))["items"]
    assert profile["distanceText"]["translatedText"] == "[ja] Hola"


async def test_feed_requires_profile(create_member):
    viewer = await create_member(birth_date=None)

    response = await viewer.get("/feed")

    assert (response.status_code, response.json()["code"]) == (403, "profile_required")


async def test_untranslated_page_takes_at_most_7_statements(create_member, sql_statements):
    viewer = await create_member(language="ja")
    for index in range(5):
        await create_member(distance_text=f"Text number {index}")
    sql_statements.clear()

    await get_json(viewer, "/feed")

    assert len(sql_statements) <= 7
