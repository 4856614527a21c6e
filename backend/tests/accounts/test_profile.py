from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.catalog import INTERESTS
from tests.support.images import upload_photo
from tests.support.requests import get_json

PROFILE = {
    "name": "Mateo",
    "birthDate": "2000-01-01",
    "gender": "man",
    "interestedIn": ["woman"],
    "homeCountry": "ES",
    "language": "es",
    "timeZone": "Europe/Madrid",
    "interests": ["books", "hiking", "travel"],
    "lookingFor": "relationship",
    "distanceApproach": "visit_often",
    "distanceText": "Videollamadas los domingos.",
}


async def put_profile(member, **overrides):
    return await member.put("/profile", json=PROFILE | overrides)


async def save_profile(member, **overrides):
    return (await put_profile(member, **overrides)).raise_for_status().json()


@pytest.fixture
async def new_member(client, sign_in_by_phone):
    (await sign_in_by_phone("+34699000111")).raise_for_status()
    return client


async def test_new_account_has_no_profile(new_member):
    assert (await get_json(new_member, "/me"))["profile"] is None


async def test_saved_profile_is_returned(new_member):
    await save_profile(new_member)

    profile = (await get_json(new_member, "/me"))["profile"]
    assert {name: profile[name] for name in PROFILE} == PROFILE


async def test_first_save_sets_preferred_genders(new_member):
    account = await save_profile(new_member, interestedIn=["woman", "nonbinary"])

    assert account["preferences"]["genders"] == ["woman", "nonbinary"]


async def test_edit_keeps_preferred_genders(new_member):
    await save_profile(new_member, interestedIn=["woman"])

    account = await save_profile(new_member, interestedIn=["man"])

    assert account["preferences"]["genders"] == ["woman"]


async def test_unchanged_text_keeps_source_language(new_member):
    await save_profile(new_member)

    account = await save_profile(new_member, language="ja", name="Teo")

    assert account["profile"]["sourceLanguage"] == "es"


async def test_changed_text_takes_current_language(new_member):
    await save_profile(new_member)

    account = await save_profile(new_member, language="en", distanceText="Calls on Sundays.")

    assert account["profile"]["sourceLanguage"] == "en"


@pytest.mark.parametrize("time_zone", ["Asia/Tokyo", "America/Los_Angeles"])
async def test_birth_date_is_independent_of_time_zone(new_member, time_zone):
    account = await save_profile(new_member, timeZone=time_zone)

    assert account["profile"]["birthDate"] == "2000-01-01"


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev"])
async def test_legacy_time_zone_name_is_accepted(new_member, time_zone):
    assert (await save_profile(new_member, timeZone=time_zone))["timeZone"] == time_zone


async def test_member_born_on_leap_day_is_underage_on_28_february(new_member, time_machine):
    time_machine.move_to(datetime(2026, 2, 28, 12, tzinfo=UTC))

    response = await put_profile(new_member, birthDate="2008-02-29")

    assert (response.status_code, response.json()["code"]) == (422, "underage")


async def test_member_born_on_leap_day_is_18_on_1_march(new_member, time_machine):
    time_machine.move_to(datetime(2026, 3, 1, 12, tzinfo=UTC))

    account = await save_profile(new_member, birthDate="2008-02-29")

    assert account["profile"]["age"] == 18


async def test_member_is_underage_until_local_midnight(new_member, time_machine):
    time_machine.move_to(datetime(2026, 6, 1, 2, tzinfo=UTC))

    response = await put_profile(new_member, birthDate="2008-06-01", timeZone="America/Los_Angeles")

    assert response.json()["code"] == "underage"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("birthDate", "0095-06-15"),
        ("birthDate", "1890-01-01"),
        ("birthDate", "2999-01-01"),
        ("birthDate", "1999-02-30"),
        ("name", "  "),
        ("name", "a" * 41),
        ("name", "Ma\0teo"),
        ("interestedIn", []),
        ("homeCountry", "XX"),
        ("language", "xx"),
        ("timeZone", "Mars/Olympus"),
        ("interests", ["books", "books", "travel"]),
        ("interests", INTERESTS[:11]),
        ("distanceText", "🌷" * 301),
    ],
    ids=lambda value: ascii(value)[:24],
)
async def test_invalid_value_is_refused_with_its_field(new_member, field, value):
    response = await put_profile(new_member, **{field: value})

    assert response.json()["code"] == "validation_failed"
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("text", ["<b>hi</b>", "🌷" * 300], ids=["markup", "emoji"])
async def test_distance_text_is_stored_as_typed(new_member, text):
    assert (await save_profile(new_member, distanceText=text))["profile"]["distanceText"] == text


async def test_public_profile_has_no_private_field(create_member):
    viewer, member = await create_member(), await create_member()

    profile = await get_json(viewer, f"/profiles/{member.id}")

    assert profile["userId"] == member.id
    assert profile.keys().isdisjoint({"phone", "birthDate", "tier", "lastActiveAt", "interestedIn"})


async def test_public_profile_omits_pending_photo(create_member, set_fakes):
    viewer, member = await create_member(), await create_member(photo_count=2)
    await set_fakes(photo_checker="pending")
    await upload_photo(member)

    assert len((await get_json(viewer, f"/profiles/{member.id}"))["photos"]) == 2


async def test_profile_is_translated_after_first_view(create_member, run_tasks):
    viewer = await create_member(language="ja")
    member = await create_member(language="es", distance_text="Hola")
    await viewer.get(f"/profiles/{member.id}")

    await run_tasks()

    profile = await get_json(viewer, f"/profiles/{member.id}")
    assert profile["distanceText"]["translatedText"] == "[ja] Hola"


async def test_edit_leaves_no_reader_of_an_equal_text_waiting(create_member, run_tasks, get_events):
    viewer = await create_member(language="ja")
    author, editor = [await create_member(distance_text="Not sure yet") for _ in range(2)]
    await viewer.get(f"/profiles/{author.id}")

    await save_profile(editor)
    await run_tasks()

    [event] = await get_events(viewer, "translation:ready")
    assert [text["status"] for text in event["translations"]] == ["failed"]


@pytest.mark.parametrize("swipe_url", ["/likes", "/passes"])
async def test_profile_is_swiped_only_for_the_member_who_swiped(create_member, swipe_url):
    sender, recipient = await create_member(), await create_member()

    await sender.post(swipe_url, json={"toUserId": recipient.id})

    assert (await get_json(sender, f"/profiles/{recipient.id}"))["swiped"] is True
    assert (await get_json(recipient, f"/profiles/{sender.id}"))["swiped"] is False


async def test_unknown_profile_is_not_found(create_member):
    viewer = await create_member()

    assert (await viewer.get(f"/profiles/{uuid4()}")).status_code == 404


async def test_account_without_profile_is_not_found(create_member, new_member):
    viewer = await create_member()
    account = await get_json(new_member, "/me")

    assert (await viewer.get(f"/profiles/{account['id']}")).status_code == 404
