from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.clock import get_now
from app.task_names import TaskName
from tests.support.images import encode_image, post_photo, submit_frames, upload_photo
from tests.support.requests import get_json, list_items


@pytest.fixture
async def member(create_member_with_files):
    return await create_member_with_files(photo_count=3)


@pytest.fixture
async def verified_member(member, run_tasks):
    await submit_frames(member)
    await run_tasks()
    assert await get_status(member) == "verified"
    return member


async def get_status(member):
    return (await get_json(member, "/me"))["profile"]["verificationStatus"]


async def test_submission_is_pending(member):
    response = await submit_frames(member)

    assert response.json()["profile"]["verificationStatus"] == "pending"


async def test_verified_member_shows_badge(verified_member, create_member):
    viewer = await create_member()

    assert (await get_json(viewer, f"/profiles/{verified_member.id}"))["verified"] is True


async def test_decision_emits_account_update(member, run_tasks, get_events):
    await submit_frames(member)

    await run_tasks()

    assert len(await get_events(member, "account:updated")) == 1


async def test_decision_erases_selfies(verified_member, list_media_files):
    assert list_media_files("selfies") == []


@pytest.mark.parametrize(
    ("scores", "expected_status"),
    [([0.85, 0.1, 0.85], "verified"), ([0.99, 0.84, 0.1], "failed")],
)
async def test_two_photos_must_reach_the_threshold(
    member, adapters, run_tasks, monkeypatch, scores, expected_status
):
    monkeypatch.setattr(adapters.face_matcher, "compare_faces", AsyncMock(return_value=scores))

    await submit_frames(member)
    await run_tasks()

    assert await get_status(member) == expected_status


async def test_failed_verification_can_be_repeated(member, set_fakes, run_tasks):
    await set_fakes(face_matcher="mismatch")
    await submit_frames(member)
    await run_tasks()
    await set_fakes(face_matcher="match")

    await submit_frames(member)
    await run_tasks()

    assert await get_status(member) == "verified"


async def test_adding_photo_clears_badge(verified_member):
    await upload_photo(verified_member)

    assert await get_status(verified_member) == "none"


async def test_deleting_photo_clears_badge(verified_member):
    await verified_member.delete(f"/photos/{verified_member.photos[0]['id']}")

    assert await get_status(verified_member) == "none"


async def test_photo_removal_by_a_moderator_clears_badge(verified_member, sanction_member):
    await sanction_member(verified_member, "remove_photo", photoId=verified_member.photos[0]["id"])

    assert await get_status(verified_member) == "none"


async def test_reordering_keeps_badge(verified_member):
    photo_ids = [photo["id"] for photo in reversed(verified_member.photos)]

    (await verified_member.put("/photos/order", json={"photoIds": photo_ids})).raise_for_status()

    assert await get_status(verified_member) == "verified"


async def test_rejected_upload_keeps_badge(verified_member):
    await post_photo(verified_member, file_name="reject.jpg")

    assert await get_status(verified_member) == "verified"


async def test_approval_of_pending_photo_keeps_badge(member, moderator, set_fakes, run_tasks):
    await set_fakes(photo_checker="pending")
    photo = await upload_photo(member)
    await submit_frames(member)
    await run_tasks()

    decision_url = f"/moderation/photos/{photo['id']}/decision"
    (await moderator.post(decision_url, json={"approved": True})).raise_for_status()

    assert await get_status(member) == "verified"


async def test_pending_photo_is_not_compared(member, adapters, set_fakes, run_tasks, monkeypatch):
    compare_faces = AsyncMock(wraps=adapters.face_matcher.compare_faces)
    monkeypatch.setattr(adapters.face_matcher, "compare_faces", compare_faces)
    await set_fakes(photo_checker="pending")
    await upload_photo(member)

    await submit_frames(member)
    await run_tasks()

    _, photos = compare_faces.call_args.args
    assert len(photos) == 3


async def test_photo_change_voids_pending_attempt(member, run_tasks, list_media_files):
    await submit_frames(member)

    await upload_photo(member)
    await run_tasks()

    assert await get_status(member) == "none"
    assert list_media_files("selfies") == []


async def test_photo_change_during_face_match_grants_no_badge(
    member, adapters, run_tasks, monkeypatch
):
    async def upload_then_match(frames, photos):
        await upload_photo(member)
        return [0.9] * len(photos)

    monkeypatch.setattr(adapters.face_matcher, "compare_faces", upload_then_match)

    await submit_frames(member)
    await run_tasks()

    assert await get_status(member) == "none"


async def test_second_submission_replaces_pending_attempt(member, moderator):
    await submit_frames(member, frame_count=2)

    await submit_frames(member, frame_count=3)

    [attempt] = await list_items(moderator, "/moderation/verifications")
    assert len(attempt["frameUrls"]) == 3


async def test_failing_matcher_leaves_attempt_in_the_queue(member, moderator, set_fakes, run_tasks):
    await set_fakes(face_matcher="failing")

    await submit_frames(member)
    await run_tasks()

    assert await get_status(member) == "pending"
    assert len(await list_items(moderator, "/moderation/verifications")) == 1


async def test_failed_face_match_is_retried(member, set_fakes, run_task, run_tasks, time_machine):
    await set_fakes(face_matcher="failing")
    await submit_frames(member)
    await run_tasks()
    await set_fakes(face_matcher="match")

    time_machine.move_to(get_now() + timedelta(minutes=1))
    await run_task(TaskName.RETRY_FACE_MATCHES)
    await run_tasks()

    assert await get_status(member) == "verified"


async def test_verification_requires_two_approved_photos(create_member):
    response = await submit_frames(await create_member(photo_count=1))

    assert (response.status_code, response.json()["code"]) == (409, "too_few_photos")


async def test_verified_member_cannot_submit_again(verified_member):
    response = await submit_frames(verified_member)

    assert (response.status_code, response.json()["code"]) == (409, "verification_not_allowed")


@pytest.mark.parametrize("frame_count", [1, 4])
async def test_wrong_frame_count_is_refused(member, frame_count):
    response = await submit_frames(member, frame_count)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["frames"])


async def test_unreadable_frame_stores_no_file(member, list_media_files):
    files = [("frames", encode_image()), ("frames", b"not an image")]

    response = await member.post("/verification", files=files)

    assert response.json()["code"] == "photo_unreadable"
    assert list_media_files("selfies") == []


async def test_verification_is_rate_limited(member, settings, monkeypatch):
    monkeypatch.setattr(settings, "verification_rate_limit", "1/hour")

    assert [(await submit_frames(member)).status_code for _ in range(2)] == [200, 429]
