from datetime import timedelta

import pytest

from app.clock import get_now
from app.commands.delete_account import delete_account
from app.task_names import TaskName


@pytest.fixture
async def banned_member(create_member_with_files, sanction_member):
    member = await create_member_with_files()
    await sanction_member(member, "ban")
    return member


async def test_photos_of_banned_member_are_erased(
    banned_member, create_production_settings, run_task, run_tasks, time_machine, list_media_files
):
    await delete_account(create_production_settings(), banned_member.phone)

    time_machine.move_to(get_now() + timedelta(hours=23))
    await run_task(TaskName.ENQUEUE_DUE_ERASURES)
    await run_tasks()

    assert list_media_files("photos") == []


async def test_ban_stays_in_force(banned_member, create_production_settings, sign_in_by_phone):
    await delete_account(create_production_settings(), banned_member.phone)

    assert (await sign_in_by_phone(banned_member.phone)).json()["code"] == "account_banned"


async def test_user_id_matches_only_until_its_deletion(create_member, create_production_settings):
    member = await create_member()

    results = [await delete_account(create_production_settings(), member.id) for _ in range(2)]

    assert results == [member.user_id, None]
