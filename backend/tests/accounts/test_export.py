import base64

from tests.support.requests import get_json


async def test_export_has_own_messages_only(create_member_with_files, create_match, send_text):
    member, partner = await create_member_with_files(), await create_member_with_files()
    conversation_id = await create_match(member, partner)
    await send_text(member, conversation_id, "Hola")
    await send_text(partner, conversation_id, "Buenas")

    export = await get_json(member, "/me/export")

    assert [message["text"] for message in export["records"]["messages"]] == ["Hola"]


async def test_export_embeds_photo_files(create_member_with_files):
    member = await create_member_with_files(photo_count=1)
    [photo] = member.photos

    export = await get_json(member, "/me/export")

    encoded_file = export["photoFiles"][photo["id"]].removeprefix("data:image/jpeg;base64,")
    assert base64.b64decode(encoded_file) == (await member.get(photo["url"])).content


async def test_export_does_not_reveal_who_liked_reported_or_blocked(
    create_member_with_files, create_member, report_member
):
    member, other_member = await create_member_with_files(), await create_member()
    await other_member.post("/likes", json={"toUserId": member.id})
    await report_member(member, other_member)
    await other_member.post("/blocks", json={"blockedId": member.id})

    response = await member.get("/me/export")

    assert other_member.id not in response.raise_for_status().text


async def test_export_is_rate_limited(create_member, settings, monkeypatch):
    monkeypatch.setattr(settings, "export_rate_limit", "1/hour")
    member = await create_member(photo_count=0)

    status_codes = [(await member.get("/me/export")).status_code for _ in range(2)]

    assert status_codes == [200, 429]
