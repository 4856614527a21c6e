import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.requests import get_json, get_user_ids, send_like, send_pass, set_time_zone

NOON = datetime(2026, 3, 10, 12, tzinfo=UTC)
NOTHING_IN_COMMON = {
    "interests": ["cooking", "music", "yoga"],
    "looking_for": "friendship",
    "distance_approach": "take_it_slow",
    "active_start_minute": 0,
    "active_end_minute": 6 * 60,
}
COMMON_FACTORS = [
    ({"interests": ["books", "travel", "yoga"]}, {"kind": "shared_interests", "count": 2}),
    ({"looking_for": "relationship"}, {"kind": "same_looking_for", "count": None}),
    ({"distance_approach": "visit_often"}, {"kind": "same_distance_approach", "count": None}),
    ({"active_end_minute": 11 * 60}, {"kind": "overlapping_hours", "count": 3}),
    ({}, {"kind": "recently_active", "count": None}),
]


async def test_ten_of_many_candidates_are_picked(create_member):
    viewer = await create_member()
    for _ in range(12):
        await create_member()

    assert len(await get_user_ids(viewer, "/picks")) == 10


async def test_picks_follow_preferences(create_member):
    viewer = await create_member(countries=["JP"])
    await create_member(home_country="ES")
    candidate = await create_member(home_country="JP", tier="unlimited")

    assert await get_user_ids(viewer, "/picks") == [candidate.id]


async def test_picks_rank_by_compatibility(create_member):
    viewer = await create_member()
    candidates = [await create_member(**NOTHING_IN_COMMON | factor) for factor, _ in COMMON_FACTORS]

    assert await get_user_ids(viewer, "/picks") == [candidate.id for candidate in candidates]


@pytest.mark.parametrize(("factor", "expected_reason"), COMMON_FACTORS)
async def test_pick_states_its_reason(create_member, factor, expected_reason):
    viewer = await create_member()
    await create_member(**NOTHING_IN_COMMON | factor)

    [pick] = (await get_json(viewer, "/picks"))["items"]

    assert pick["reason"] == expected_reason


async def test_picks_are_stable_until_local_midnight(create_member, time_machine):
    time_machine.move_to(NOON)
    viewer = await create_member(time_zone="Asia/Tokyo")
    picked = await create_member()
    await viewer.get("/picks")
    await create_member()

    time_machine.move_to(NOON.replace(hour=14, minute=59))

    assert await get_user_ids(viewer, "/picks") == [picked.id]


async def test_picks_are_chosen_again_after_local_midnight(create_member, time_machine):
    time_machine.move_to(NOON)
    viewer = await create_member(time_zone="Asia/Tokyo")
    await create_member()
    await viewer.get("/picks")
    new_member = await create_member()

    time_machine.move_to(NOON.replace(hour=15))

    assert new_member.id in await get_user_ids(viewer, "/picks")


async def test_picks_refresh_at_transition_on_day_without_midnight(create_member, time_machine):
    time_machine.move_to(datetime(2026, 9, 5, 12, tzinfo=UTC))
    viewer = await create_member(time_zone="America/Santiago")

    assert (await get_json(viewer, "/picks"))["refreshesAt"] == "2026-09-06T04:00:00Z"


@pytest.mark.parametrize("send_swipe", [send_like, send_pass])
async def test_used_pick_is_counted_and_not_replaced(create_member, send_swipe):
    viewer = await create_member()
    picked = await create_member()
    await viewer.get("/picks")
    await create_member()

    await send_swipe(viewer, picked)

    page = await get_json(viewer, "/picks")
    assert (page["items"], page["totalCount"]) == ([], 1)


async def test_pick_disappears_when_its_member_pauses(create_member):
    viewer = await create_member()
    picked = await create_member()
    await viewer.get("/picks")

    await picked.patch("/me", json={"paused": True})

    assert await get_user_ids(viewer, "/picks") == []


async def test_new_preferences_do_not_change_picks_of_same_day(create_member):
    viewer = await create_member(countries=["ES"])
    picked = await create_member(home_country="ES")
    await create_member(home_country="JP")
    await viewer.get("/picks")

    preferences = {"countries": ["JP"], "ageMin": 18, "ageMax": 99, "genders": ["woman"]}
    (await viewer.put("/preferences", json=preferences)).raise_for_status()

    assert await get_user_ids(viewer, "/picks") == [picked.id]


async def test_empty_picks_are_chosen_again_on_same_day(create_member):
    viewer = await create_member()
    await viewer.get("/picks")

    candidate = await create_member()

    assert await get_user_ids(viewer, "/picks") == [candidate.id]


async def test_time_zone_edit_gives_no_extra_picks(create_member, time_machine):
    time_machine.move_to(NOON)
    viewer = await create_member(time_zone="UTC")
    picked = await create_member()
    await viewer.get("/picks")
    await create_member()

    await set_time_zone(viewer, "Asia/Tokyo")
    time_machine.shift(timedelta(hours=4))

    assert await get_user_ids(viewer, "/picks") == [picked.id]


async def test_parallel_first_requests_return_same_picks(create_member):
    viewer = await create_member()
    picked = await create_member()

    results = await asyncio.gather(*(get_user_ids(viewer, "/picks") for _ in range(5)))

    assert results == [[picked.id]] * 5
