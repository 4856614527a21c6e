import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.adapters import PhotoCheckResult
from app.clock import get_now
from app.models.enums import PhotoModeration, PhotoRejectReason
from app.task_names import TaskName
from tests.support.images import upload_photo
from tests.support.requests import get_json, list_items


@pytest.fixture
async def member(create_member_with_files, set_fakes):
    """A member whose only photo was uploaded while the `PhotoChecker` was failing."""
    await set_fakes(photo_checker="failing")
    return await create_member_with_files(photo_count=1)


@pytest.fixture
def retry_checks(run_task, run_tasks, time_machine):
    async def retry_checks(after=timedelta(minutes=1)):
        time_machine.move_to(get_now() + after)
        await run_task(TaskName.RETRY_PHOTO_CHECKS)
        return await run_tasks()

    return retry_checks


async def get_photo(member):
    return (await get_json(member, "/me"))["photos"][0]


async def test_unchecked_photo_is_in_the_moderator_queue(member, moderator):
    [item] = await list_items(moderator, "/moderation/photos")

    assert item["id"] == member.photos[0]["id"]


async def test_checker_timeout_leaves_photo_pending(create_member, adapters, settings, monkeypatch):
    monkeypatch.setattr(settings, "adapter_timeout_seconds", 0.01)
    monkeypatch.setattr(adapters.photo_checker, "check_photo", lambda *_: asyncio.Event().wait())

    assert (await upload_photo(await create_member()))["moderation"] == "pending"


async def test_retry_approves_photo_once_checker_recovers(member, retry_checks, set_fakes):
    await retry_checks()
    await set_fakes(photo_checker="working")

    await retry_checks(after=timedelta(minutes=2))

    assert (await get_photo(member))["moderation"] == "approved"


async def test_retry_can_reject_photo(member, retry_checks, adapters, monkeypatch):
    result = PhotoCheckResult(PhotoModeration.REJECTED, PhotoRejectReason.BLANK)
    monkeypatch.setattr(adapters.photo_checker, "check_photo", AsyncMock(return_value=result))

    await retry_checks()

    assert (await get_photo(member))["rejectReason"] == "blank"


async def test_retry_delay_grows(member, retry_checks):
    await retry_checks(after=timedelta(minutes=10))

    assert await retry_checks(after=timedelta(minutes=5)) == []


async def test_retry_delay_is_capped(member, retry_checks):
    await retry_checks(after=timedelta(days=1))

    assert await retry_checks(after=timedelta(minutes=31)) == [TaskName.RECHECK_PHOTO]


async def test_photo_left_to_moderator_is_not_retried(member, retry_checks, set_fakes):
    await set_fakes(photo_checker="pending")
    await retry_checks()

    assert await retry_checks(after=timedelta(hours=1)) == []


async def test_late_check_does_not_override_moderator(member, moderator, run_task, set_fakes):
    photo_id = member.photos[0]["id"]
    decision = {"approved": False, "rejectReason": "no_face"}
    await moderator.post(f"/moderation/photos/{photo_id}/decision", json=decision)
    await set_fakes(photo_checker="working")

    await run_task(TaskName.RECHECK_PHOTO, photo_id=photo_id)

    assert (await get_photo(member))["moderation"] == "rejected"
