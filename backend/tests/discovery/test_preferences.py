import pytest

from tests.support.requests import get_json, get_user_ids

PREFERENCES = {"countries": ["ES", "JP"], "ageMin": 25, "ageMax": 60, "genders": ["woman"]}


async def test_saved_preferences_appear_in_account(create_member):
    member = await create_member()

    await member.put("/preferences", json=PREFERENCES)

    assert (await get_json(member, "/me"))["preferences"] == PREFERENCES


async def test_added_country_appears_in_next_feed_page(create_member):
    viewer = await create_member(countries=["ES"])
    candidate = await create_member(home_country="JP")
    assert await get_user_ids(viewer, "/feed") == []

    await viewer.put("/preferences", json=PREFERENCES)

    assert await get_user_ids(viewer, "/feed") == [candidate.id]


async def test_repeated_country_does_not_repeat_profiles(create_member):
    viewer = await create_member()
    candidate = await create_member(home_country="JP")

    await viewer.put("/preferences", json={**PREFERENCES, "countries": ["JP", "JP"]})

    assert await get_user_ids(viewer, "/feed") == [candidate.id]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("countries", []),
        ("countries", ["XX"]),
        ("genders", []),
        ("ageMin", 17),
        ("ageMax", 100),
        ("ageMax", 24),
    ],
)
async def test_invalid_preference_is_refused_by_field_name(create_member, field, value):
    member = await create_member()

    response = await member.put("/preferences", json={**PREFERENCES, field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
