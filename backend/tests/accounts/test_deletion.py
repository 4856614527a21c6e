from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.clock import get_now
from app.models import Base
from app.services.auth.sessions import create_session
from app.services.photos import storage
from app.task_names import TaskName
from tests.support.images import submit_frames
from tests.support.requests import get_json, list_items


@pytest.fixture
def run_deletion_tasks(run_task, run_tasks, time_machine):
    async def run_deletion_tasks(after=timedelta(hours=23)):
        time_machine.move_to(get_now() + after)
        await run_task(TaskName.ENQUEUE_DUE_ERASURES)
        await run_tasks()
        await run_task(TaskName.PURGE_TOMBSTONES)

    return run_deletion_tasks


@pytest.fixture
def find_tables_containing(begin_uow):
    async def find_tables_containing(text):
        async with begin_uow() as uow:
            return {
                table.name
                for table in Base.metadata.sorted_tables
                for row in await uow.session.execute(select(table))
                if text in str(tuple(row))
            }

    return find_tables_containing


async def test_deletion_revokes_token_of_second_device(create_member, client, begin_uow):
    member = await create_member()
    async with begin_uow() as uow:
        second_token = await create_session(uow, member.user_id)

    await member.delete("/me")

    response = await client.get("/me", headers={"Authorization": f"Bearer {second_token}"})
    assert response.status_code == 401


async def test_deletion_closes_sockets(create_member, connect_socket):
    member = await create_member()
    socket = await connect_socket(member)

    await member.delete("/me")

    assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_deletion_closes_chat_for_partner(mateo, yuki, conversation_id, get_events):
    await mateo.delete("/me")

    assert await get_events(yuki, "match:ended") == [{"id": conversation_id}]


async def test_saved_photo_url_is_not_found_after_deletion(create_member_with_files, client):
    member = await create_member_with_files()

    await member.delete("/me")

    assert (await client.get(member.photos[0]["url"])).status_code == 404


async def test_deleted_phone_number_gets_a_new_account(create_member, client, sign_in_by_phone):
    member = await create_member()
    await member.delete("/me")

    await sign_in_by_phone(member.phone)

    assert (await get_json(client, "/me"))["id"] != member.id


async def test_erasure_removes_every_file(
    create_member_with_files, run_deletion_tasks, list_media_files
):
    member = await create_member_with_files()
    (await submit_frames(member)).raise_for_status()
    await member.delete("/me")

    await run_deletion_tasks()

    assert list_media_files() == []


async def test_erasure_removes_selfies_that_arrive_during_deletion(
    create_member, run_deletion_tasks, list_media_files, monkeypatch
):
    member = await create_member()
    write_files = storage.write_files

    async def delete_account_then_write(*arguments):
        await member.delete("/me")
        await write_files(*arguments)

    monkeypatch.setattr(storage, "write_files", delete_account_then_write)
    await submit_frames(member)

    await run_deletion_tasks()

    assert list_media_files() == []


async def test_erasure_removes_texts_and_their_translations(
    create_member, create_match, send_text, run_tasks, run_deletion_tasks, find_tables_containing
):
    member = await create_member(name="Zafiro", language="es", distance_text="Zafiro viaja")
    partner, recipient = await create_member(), await create_member(tier="plus")
    await send_text(member, await create_match(member, partner), "Soy Zafiro")
    await member.post("/likes", json={"toUserId": recipient.id, "comment": "Saludos de Zafiro"})
    await recipient.get("/likes")
    await run_tasks()
    assert await find_tables_containing("Zafiro") == {"users", "likes", "messages", "translations"}

    await member.delete("/me")
    await run_deletion_tasks()

    assert await find_tables_containing("Zafiro") == set()


async def test_erasure_leaves_only_the_tombstone(
    create_member, create_match, run_deletion_tasks, find_tables_containing
):
    member, other_member = await create_member(purchased_boost_balance=1), await create_member()
    conversation_id = await create_match(member, await create_member())
    starts_at = (get_now() + timedelta(hours=1)).isoformat()
    await member.get("/picks")
    for url, body in {
        f"/conversations/{conversation_id}/calls": {"startsAt": starts_at},
        "/boosts/activate": {"activationId": str(uuid4())},
        "/passes": {"toUserId": other_member.id},
        "/blocks": {"blockedId": other_member.id},
    }.items():
        (await member.post(url, json=body)).raise_for_status()

    await member.delete("/me")
    await run_deletion_tasks()

    assert await find_tables_containing(member.id) == {"users", "match_participants"}


async def test_erasure_keeps_other_members(create_member_with_files, run_deletion_tasks):
    member, other_member = await create_member_with_files(), await create_member_with_files()
    await member.delete("/me")

    await run_deletion_tasks()

    assert (await other_member.get(other_member.photos[0]["url"])).status_code == 200


async def test_report_within_12_hours_of_deletion_has_evidence(
    create_member_with_files, run_deletion_tasks, report_member, moderator
):
    member = await create_member_with_files(photo_count=2)
    await member.delete("/me")
    await run_deletion_tasks(after=timedelta(hours=11))

    report = await get_json(moderator, await report_member(member))

    assert len(report["photos"]) == 2


async def test_erased_member_can_be_reported_and_banned(
    create_member, create_match, run_deletion_tasks, report_member, moderator, sign_in_by_phone
):
    member, partner = await create_member(), await create_member()
    await create_match(member, partner)
    await member.delete("/me")
    await run_deletion_tasks(after=timedelta(days=29))
    assert len(await list_items(partner, "/matches/ended")) == 1

    report_url = await report_member(member, partner, context="chat")
    await moderator.post(f"{report_url}/decision", json={"action": "ban"})

    assert (await sign_in_by_phone(member.phone)).json()["code"] == "account_banned"


async def test_ban_after_deletion_does_not_cancel_erasure(
    create_member, sanction_member, run_deletion_tasks, find_tables_containing
):
    member = await create_member(name="Zafiro")
    await member.delete("/me")
    await sanction_member(member, "ban")

    await run_deletion_tasks()

    assert await find_tables_containing("Zafiro") == {"reports"}


async def test_tombstone_is_purged_after_30_days(
    create_member, create_match, run_deletion_tasks, find_tables_containing
):
    member = await create_member()
    match_id = await create_match(member, await create_member())
    await member.delete("/me")

    await run_deletion_tasks(after=timedelta(days=30))

    assert await find_tables_containing(member.id) == set()
    assert await find_tables_containing(match_id) == set()


async def test_open_report_keeps_the_tombstone(
    create_member, report_member, run_deletion_tasks, find_tables_containing
):
    member = await create_member()
    await report_member(member)
    await member.delete("/me")

    await run_deletion_tasks(after=timedelta(days=31))

    assert await find_tables_containing(member.id) == {"users", "reports"}


async def test_ban_outlives_the_tombstone(
    create_member, sanction_member, run_deletion_tasks, sign_in_by_phone
):
    member = await create_member()
    await member.delete("/me")
    await sanction_member(member, "ban")

    await run_deletion_tasks(after=timedelta(days=31))

    assert (await sign_in_by_phone(member.phone)).json()["code"] == "account_banned"
