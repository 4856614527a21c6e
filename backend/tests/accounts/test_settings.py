import pytest

from tests.support.requests import get_json, list_items


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("language", "ja"),
        ("timeZone", "Asia/Tokyo"),
        ("paused", True),
        ("activeHours", {"startMinute": 1320, "endMinute": 360}),
        ("notifications", {"likes": False, "matches": True, "messages": False, "quietHours": True}),
    ],
)
async def test_setting_is_saved(create_member, field, value):
    member = await create_member()

    await member.patch("/me", json={field: value})

    assert (await get_json(member, "/me"))[field] == value


async def test_absent_setting_is_unchanged(create_member):
    member = await create_member(paused=True)

    response = await member.patch("/me", json={"language": "ja"})

    assert response.json()["paused"] is True


async def test_empty_active_hours_are_refused(create_member):
    member = await create_member()

    response = await member.patch("/me", json={"activeHours": {"startMinute": 60, "endMinute": 60}})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["activeHours"])


async def test_language_change_keeps_profile_source_language(create_member):
    member = await create_member(language="es")

    response = await member.patch("/me", json={"language": "ja"})

    assert response.json()["profile"]["sourceLanguage"] == "es"


async def test_paused_member_leaves_feeds(create_member):
    viewer, member = await create_member(), await create_member()

    await member.patch("/me", json={"paused": True})

    assert await list_items(viewer, "/feed") == []


async def test_paused_member_keeps_matches(create_member, create_match):
    viewer, member = await create_member(), await create_member()
    await create_match(viewer, member)

    await member.patch("/me", json={"paused": True})

    assert len(await list_items(viewer, "/matches")) == 1


async def test_registered_push_token_receives_notifications(create_member, run_tasks, get_pushes):
    sender, recipient = await create_member(), await create_member(push_token=None)
    recipient.push_token = "device-token"
    await recipient.patch("/me", json={"pushToken": recipient.push_token})

    await sender.post("/likes", json={"toUserId": recipient.id})
    await run_tasks()

    assert len(await get_pushes(recipient)) == 1


async def test_device_gets_no_notification_of_its_previous_account(
    create_member, run_tasks, get_pushes
):
    previous_member, current_member = await create_member(), await create_member()
    await current_member.patch("/me", json={"pushToken": previous_member.push_token})

    await current_member.post("/likes", json={"toUserId": previous_member.id})
    await run_tasks()

    assert await get_pushes(previous_member) == []


async def test_acknowledged_notice_is_removed(create_member, sanction_member):
    member = await create_member()
    await sanction_member(member, "warn")
    [notice] = (await get_json(member, "/me"))["notices"]

    await member.delete(f"/me/notices/{notice['id']}")

    assert (await get_json(member, "/me"))["notices"] == []


async def test_notice_of_another_member_is_not_found(create_member, sanction_member):
    member, other_member = await create_member(), await create_member()
    await sanction_member(member, "warn")
    [notice] = (await get_json(member, "/me"))["notices"]

    assert (await other_member.delete(f"/me/notices/{notice['id']}")).status_code == 404
