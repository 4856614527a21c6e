import asyncio
import threading
from datetime import timedelta

import pytest

from app.clock import get_now
from app.services.photos import image_uploads
from app.services.photos.images import convert_image
from app.task_names import TaskName
from tests.support.images import post_photo, upload_photo
from tests.support.requests import get_json, list_items


async def list_photo_ids(member, url="/me"):
    return [photo["id"] for photo in (await get_json(member, url))["photos"]]


async def test_upload_is_appended(create_member):
    member = await create_member()
    earlier_ids = await list_photo_ids(member)

    photo = await upload_photo(member)

    assert await list_photo_ids(member) == [*earlier_ids, photo["id"]]


async def test_rejection_states_its_reason(create_member):
    response = await post_photo(await create_member(), file_name="reject.jpg")

    error = response.json()
    assert response.status_code == 422
    assert (error["code"], error["rejectReason"]) == ("photo_rejected", "inappropriate")


async def test_rejected_upload_is_not_kept(create_member, list_media_files):
    member = await create_member(photo_count=0)

    await post_photo(member, file_name="reject.jpg")

    assert await list_photo_ids(member) == []
    assert list_media_files() == []


async def test_seventh_photo_is_refused(create_member):
    response = await post_photo(await create_member(photo_count=6))

    assert (response.status_code, response.json()["code"]) == (422, "too_many_photos")


async def test_removed_photo_counts_toward_the_six(create_member_with_files, sanction_member):
    member = await create_member_with_files(photo_count=6)
    await sanction_member(member, "remove_photo", photoId=member.photos[0]["id"])

    assert (await post_photo(member)).json()["code"] == "too_many_photos"


async def test_parallel_uploads_never_exceed_six_photos(create_member):
    member = await create_member(photo_count=0)

    responses = await asyncio.gather(*(post_photo(member) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [200] * 6 + [422] * 6
    assert len(await list_photo_ids(member)) == 6


async def test_refused_parallel_uploads_leave_no_files(
    create_member, run_task, list_media_files, time_machine
):
    member = await create_member(photo_count=0)
    await asyncio.gather(*(post_photo(member) for _ in range(12)))

    time_machine.move_to(get_now() + timedelta(hours=1))
    await run_task(TaskName.DELETE_SCHEDULED_FILES)

    assert len(list_media_files()) == 6 * 2


async def test_conversion_occupies_neither_event_loop_nor_connection(
    create_member, runtime, monkeypatch
):
    observations = []

    def observe_conversion(*arguments):
        observations.append((threading.current_thread(), runtime.engine.pool.checkedout()))
        return convert_image(*arguments)

    monkeypatch.setattr(image_uploads, "convert_image", observe_conversion)

    await upload_photo(await create_member())

    [(thread, connection_count)] = observations
    assert thread is not threading.current_thread()
    assert connection_count == 0


async def test_second_approved_photo_adds_member_to_feeds(create_member):
    viewer, member = await create_member(), await create_member(photo_count=1)
    assert await list_items(viewer, "/feed") == []

    await upload_photo(member)

    assert len(await list_items(viewer, "/feed")) == 1


async def test_deleting_second_photo_removes_member_from_feeds(create_member):
    viewer, member = await create_member(), await create_member(photo_count=2)
    photo_ids = await list_photo_ids(member)

    await member.delete(f"/photos/{photo_ids[0]}")

    assert await list_items(viewer, "/feed") == []


async def test_deleting_photo_removes_its_files(
    create_member_with_files, run_tasks, list_media_files
):
    member = await create_member_with_files(photo_count=1)

    await member.delete(f"/photos/{member.photos[0]['id']}")
    await run_tasks()

    assert list_media_files() == []


async def test_deleting_photo_of_another_member_is_not_found(create_member):
    member, other_member = await create_member(), await create_member()
    photo_ids = await list_photo_ids(other_member)

    assert (await member.delete(f"/photos/{photo_ids[0]}")).status_code == 404


async def test_new_order_is_public(create_member):
    viewer, member = await create_member(), await create_member(photo_count=3)
    reversed_ids = (await list_photo_ids(member))[::-1]

    await member.put("/photos/order", json={"photoIds": reversed_ids})

    assert await list_photo_ids(viewer, f"/profiles/{member.id}") == reversed_ids


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 1, 1]])
async def test_order_must_list_every_photo_once(create_member, indexes):
    member = await create_member(photo_count=2)
    photo_ids = await list_photo_ids(member)

    body = {"photoIds": [photo_ids[index] for index in indexes]}
    response = await member.put("/photos/order", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoIds"])


async def test_ordering_photos_of_another_member_is_not_found(create_member):
    member, other_member = await create_member(), await create_member()

    body = {"photoIds": await list_photo_ids(other_member)}

    assert (await member.put("/photos/order", json=body)).status_code == 404


async def test_uploads_are_rate_limited(create_member, settings, monkeypatch):
    monkeypatch.setattr(settings, "upload_rate_limit", "1/hour")
    member = await create_member()

    assert [(await post_photo(member)).status_code for _ in range(2)] == [200, 429]


async def test_approved_photo_needs_no_token(create_member, client):
    photo = await upload_photo(await create_member())

    response = await client.get(photo["url"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


@pytest.mark.parametrize(
    ("viewer_name", "expected_status"),
    [("owner", 200), ("moderator", 200), ("other_member", 404), ("anonymous", 404)],
)
async def test_pending_photo_reaches_only_owner_and_moderators(
    create_member, moderator, client, set_fakes, viewer_name, expected_status
):
    viewers = {
        "owner": await create_member(),
        "moderator": moderator,
        "other_member": await create_member(),
        "anonymous": client,
    }
    await set_fakes(photo_checker="pending")
    photo = await upload_photo(viewers["owner"])

    assert (await viewers[viewer_name].get(photo["url"])).status_code == expected_status
