from datetime import timedelta

import pytest

from app.clock import get_now
from tests.support.images import upload_photo
from tests.support.members import PHOTO_PREVIEW
from tests.support.requests import get_json, list_every_page, purchase_product, send_like, send_pass


async def test_free_member_receives_only_count_and_previews(create_member):
    viewer = await create_member()
    await send_like(await create_member(), viewer, comment="Hello")

    assert await get_json(viewer, "/likes") == {
        "items": [{"priority": False, "preview": PHOTO_PREVIEW}],
        "nextCursor": None,
        "totalCount": 1,
    }


async def test_preview_is_never_of_an_unapproved_photo(create_member, set_fakes):
    viewer, sender = await create_member(), await create_member()
    await set_fakes(photo_checker="pending")
    await upload_photo(sender)
    photo_ids = [photo["id"] for photo in (await get_json(sender, "/me"))["photos"]]
    (await sender.put("/photos/order", json={"photoIds": photo_ids[::-1]})).raise_for_status()
    await send_like(sender, viewer)

    [like] = (await get_json(viewer, "/likes"))["items"]

    assert like["preview"] == PHOTO_PREVIEW


async def test_like_event_does_not_identify_sender(create_member, get_events):
    viewer = await create_member()

    await send_like(await create_member(), viewer, comment="Hello")

    assert await get_events(viewer, "like:new") == [{"priority": False}]


@pytest.mark.parametrize("product_id", ["plus_monthly", "unlimited_monthly"])
async def test_buying_subscription_reveals_senders(create_member, product_id):
    viewer, sender = await create_member(), await create_member()
    await send_like(sender, viewer)

    await purchase_product(viewer, product_id)

    [like] = (await get_json(viewer, "/likes"))["items"]
    assert like["profile"]["userId"] == sender.id


async def test_expired_tier_reveals_no_sender(create_member):
    viewer = await create_member(tier="plus", tier_expires_at=get_now() - timedelta(seconds=1))
    await send_like(await create_member(), viewer)

    [like] = (await get_json(viewer, "/likes"))["items"]

    assert "profile" not in like


async def test_comment_is_translated_for_paying_member(create_member, run_tasks):
    viewer = await create_member(tier="plus", language="ja")
    await send_like(await create_member(language="es"), viewer, comment="Hola")
    await viewer.get("/likes")

    await run_tasks()

    [like] = (await get_json(viewer, "/likes"))["items"]
    assert like["comment"]["translatedText"] == "[ja] Hola"


async def test_empty_comment_counts_as_no_comment(create_member):
    viewer = await create_member(tier="plus")
    await send_like(await create_member(), viewer, comment="")

    [like] = (await get_json(viewer, "/likes"))["items"]

    assert like["comment"] is None


async def test_comment_with_markup_is_shown_as_typed(create_member):
    viewer = await create_member(tier="plus")

    await send_like(await create_member(), viewer, comment="<b>hi</b>")

    [like] = (await get_json(viewer, "/likes"))["items"]
    assert like["comment"]["originalText"] == "<b>hi</b>"


@pytest.mark.parametrize(
    ("comment", "expected"), [("DE89 3704 0044 0532 0130 00", True), ("Nice photo", False)]
)
async def test_comment_with_payment_details_has_scam_warning(create_member, comment, expected):
    viewer = await create_member(tier="plus")

    await send_like(await create_member(), viewer, comment=comment)

    [like] = (await get_json(viewer, "/likes"))["items"]
    assert like["scamWarning"] is expected


@pytest.mark.parametrize("limit", [1, 3, 20])
async def test_pages_list_priority_likes_first_and_then_newest(create_member, limit):
    viewer = await create_member(tier="plus")
    senders = [await create_member(priority_like_balance=1) for _ in range(4)]
    for sender, priority in zip(senders, [True, False, True, False], strict=True):
        await send_like(sender, viewer, priority=priority)

    likes = await list_every_page(viewer, "/likes", limit)

    sender_ids = [like["profile"]["userId"] for like in likes]
    assert sender_ids == [senders[index].id for index in (2, 0, 3, 1)]


async def test_total_count_covers_all_pages(create_member):
    viewer = await create_member()
    for _ in range(3):
        await send_like(await create_member(), viewer)

    first_page = await get_json(viewer, "/likes", limit=2)
    last_page = await get_json(viewer, "/likes", limit=2, cursor=first_page["nextCursor"])

    assert (first_page["totalCount"], last_page["totalCount"]) == (3, 3)


@pytest.mark.parametrize("send_answer", [send_like, send_pass])
async def test_answered_like_leaves_page(create_member, send_answer):
    viewer, sender = await create_member(tier="plus"), await create_member()
    await send_like(sender, viewer)

    await send_answer(viewer, sender)

    page = await get_json(viewer, "/likes")
    assert (page["items"], page["totalCount"]) == ([], 0)


async def test_like_from_passed_member_is_not_delivered(create_member, get_events):
    viewer, sender = await create_member(), await create_member()
    await send_pass(viewer, sender)

    await send_like(sender, viewer)

    assert (await get_json(viewer, "/likes"))["totalCount"] == 0
    assert await get_events(viewer, "like:new") == []


async def test_like_from_member_with_one_approved_photo_is_not_delivered(create_member, get_events):
    viewer = await create_member()

    await send_like(await create_member(photo_count=1), viewer)

    assert (await get_json(viewer, "/likes"))["totalCount"] == 0
    assert await get_events(viewer, "like:new") == []


async def test_like_appears_once_its_sender_has_two_approved_photos(create_member):
    viewer, sender = await create_member(), await create_member(photo_count=1)
    await send_like(sender, viewer)

    await upload_photo(sender)

    assert (await get_json(viewer, "/likes"))["totalCount"] == 1


async def test_like_stays_listed_when_its_sender_pauses(create_member):
    viewer, sender = await create_member(), await create_member()
    await send_like(sender, viewer)

    (await sender.patch("/me", json={"paused": True})).raise_for_status()

    assert (await get_json(viewer, "/likes"))["totalCount"] == 1
