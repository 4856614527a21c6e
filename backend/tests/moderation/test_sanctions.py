from uuid import uuid4

import pytest

from tests.support.requests import get_json, list_items

PHONE = "+34699000111"


@pytest.fixture
async def member(create_member_with_files):
    return await create_member_with_files()


async def test_dismissal_leaves_member_unchanged(member, sanction_member):
    await sanction_member(member, "dismiss")

    account = await get_json(member, "/me")
    assert (account["status"], account["notices"]) == ("active", [])


@pytest.mark.parametrize("action", ["warn", "remove_photo", "suspend"])
async def test_sanction_emits_account_update(member, sanction_member, get_events, action):
    await sanction_member(member, action, photoId=member.photos[0]["id"])

    assert len(await get_events(member, "account:updated")) == 1


async def test_warning_shows_its_reason(member, sanction_member):
    await sanction_member(member, "warn")

    [notice] = (await get_json(member, "/me"))["notices"]
    assert (notice["kind"], notice["reportReason"]) == ("warning", "scam")


async def test_removed_photo_shows_its_reason(member, sanction_member):
    await sanction_member(member, "remove_photo", photoId=member.photos[0]["id"])

    [notice] = (await get_json(member, "/me"))["notices"]
    assert (notice["kind"], notice["rejectReason"]) == ("photo_removed", "inappropriate")


async def test_removed_photo_is_no_longer_public(member, sanction_member, client):
    await sanction_member(member, "remove_photo", photoId=member.photos[0]["id"])

    assert (await client.get(member.photos[0]["url"])).status_code == 404


async def test_removing_second_photo_removes_member_from_feeds(
    member, sanction_member, create_member
):
    await sanction_member(member, "remove_photo", photoId=member.photos[0]["id"])

    assert await list_items(await create_member(), "/feed") == []


async def test_photo_removed_by_two_reports_is_subtracted_once(
    create_member_with_files, create_member, report_member, moderator
):
    member = await create_member_with_files(photo_count=3)
    decision = {"action": "remove_photo", "photoId": member.photos[0]["id"]}

    for report_url in [await report_member(member), await report_member(member)]:
        (await moderator.post(f"{report_url}/decision", json=decision)).raise_for_status()

    assert len(await list_items(await create_member(), "/feed")) == 1


@pytest.mark.parametrize("photo_id", [None, str(uuid4())], ids=["missing", "unknown"])
async def test_photo_removal_requires_a_reported_photo(member, report_member, moderator, photo_id):
    report_url = await report_member(member)

    decision = {"action": "remove_photo", "photoId": photo_id}
    response = await moderator.post(f"{report_url}/decision", json=decision)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoId"])


async def test_suspended_member_signs_in_and_sees_the_reason(
    member, sanction_member, client, sign_in_by_phone
):
    await sanction_member(member, "suspend")

    await sign_in_by_phone(member.phone)

    account = await get_json(client, "/me")
    assert (account["status"], account["statusReason"]) == ("suspended", "scam")


async def test_suspension_closes_chat_for_partner(
    member, create_member, create_match, sanction_member, get_events
):
    partner = await create_member()
    match_id = await create_match(member, partner)

    await sanction_member(member, "suspend")

    assert await get_events(partner, "match:ended") == [{"id": match_id}]


async def test_suspended_member_can_read_messages(
    mateo, yuki, send_message, list_messages, sanction_member
):
    await send_message(mateo)

    await sanction_member(yuki, "suspend")

    assert len(await list_messages(yuki)) == 1


async def test_lifting_suspension_restores_matches(
    member, create_member, create_match, sanction_member, moderator
):
    partner = await create_member()
    await create_match(member, partner)
    await sanction_member(member, "suspend")

    await moderator.delete(f"/moderation/suspensions/{member.id}")

    assert len(await list_items(partner, "/matches")) == 1


async def test_registering_again_does_not_lift_suspension(
    member, sanction_member, client, sign_in_by_phone
):
    await sanction_member(member, "suspend")
    (await member.delete("/me")).raise_for_status()

    await sign_in_by_phone(member.phone)

    assert (await get_json(client, "/me"))["status"] == "suspended"


async def test_lifted_suspension_does_not_return_with_another_account(
    member, sanction_member, client, sign_in_by_phone, moderator
):
    await sanction_member(member, "suspend")
    await member.delete("/me")
    await sign_in_by_phone(member.phone)
    second_account = await get_json(client, "/me")
    await moderator.delete(f"/moderation/suspensions/{second_account['id']}")
    await client.delete("/me")

    await sign_in_by_phone(member.phone)

    assert (await get_json(client, "/me"))["status"] == "active"


async def test_ban_cannot_be_lifted_as_a_suspension(member, sanction_member, moderator):
    await sanction_member(member, "ban")

    assert (await moderator.delete(f"/moderation/suspensions/{member.id}")).status_code == 409


async def test_suspension_does_not_replace_ban(member, sanction_member):
    await sanction_member(member, "ban")

    await sanction_member(member, "suspend")

    assert (await member.get("/me")).json()["code"] == "account_banned"


async def test_banned_member_sees_reason_and_support_address(member, sanction_member, settings):
    await sanction_member(member, "ban")

    response = await member.get("/me")

    error = response.json()
    assert response.status_code == 401
    assert (error["banReason"], error["supportEmail"]) == ("scam", settings.support_email)


async def test_ban_closes_sockets(member, sanction_member, connect_socket):
    socket = await connect_socket(member)

    await sanction_member(member, "ban")

    assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_ban_closes_chat_for_partner(
    mateo, yuki, conversation_id, sanction_member, get_events
):
    await sanction_member(mateo, "ban")

    assert await get_events(yuki, "match:ended") == [{"id": conversation_id}]


async def test_saved_photo_url_is_not_found_after_ban(member, sanction_member, client):
    await sanction_member(member, "ban")

    assert (await client.get(member.photos[0]["url"])).status_code == 404


async def test_banned_phone_number_cannot_sign_in(member, sanction_member, sign_in_by_phone):
    await sanction_member(member, "ban")

    response = await sign_in_by_phone(member.phone)

    assert (response.status_code, response.json()["code"]) == (403, "account_banned")


async def test_ban_of_deleted_account_reaches_the_new_account(
    member, sanction_member, client, sign_in_by_phone
):
    await member.delete("/me")
    await sign_in_by_phone(member.phone)

    await sanction_member(member, "ban")

    assert (await client.get("/me")).json()["code"] == "account_banned"


async def test_suspensions_of_two_deleted_accounts_are_lifted_together(
    create_member, sanction_member, client, sign_in_by_phone, moderator
):
    deleted_accounts = []
    for _ in range(2):
        deleted_accounts.append(await create_member(phone=PHONE))
        await deleted_accounts[-1].delete("/me")
    for account in deleted_accounts:
        await sanction_member(account, "suspend")
    await sign_in_by_phone(PHONE)
    await moderator.delete(f"/moderation/suspensions/{(await get_json(client, '/me'))['id']}")
    await client.delete("/me")

    await sign_in_by_phone(PHONE)

    assert (await get_json(client, "/me"))["status"] == "active"
