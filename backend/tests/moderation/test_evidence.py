from datetime import timedelta

import pytest
from sqlalchemy import func, select

from app.clock import get_now
from app.models import Message, Report, Translation
from app.task_names import TaskName
from tests.support.members import insert_rows
from tests.support.requests import get_json


@pytest.fixture
async def reporter(create_member):
    return await create_member(language="es")


@pytest.fixture
async def reported(create_member_with_files):
    return await create_member_with_files(name="Mateo", language="es", distance_text="Viajo mucho")


@pytest.fixture
async def conversation_id(create_match, reporter, reported):
    return await create_match(reporter, reported)


@pytest.fixture
def erase_evidence(run_task, run_tasks, time_machine):
    async def erase_evidence(after):
        time_machine.move_to(get_now() + after)
        await run_task(TaskName.ERASE_EXPIRED_EVIDENCE)
        await run_tasks()

    return erase_evidence


def list_message_texts(report):
    return [message["text"]["originalText"] for message in report["messages"]]


async def test_evidence_has_both_sides_of_the_chat_in_order(
    reporter, reported, conversation_id, send_text, report_member, moderator
):
    await send_text(reporter, conversation_id, "Hola")
    await send_text(reported, conversation_id, "Dame dinero")

    report = await get_json(moderator, await report_member(reported, reporter, context="chat"))

    assert list_message_texts(report) == ["Hola", "Dame dinero"]
    assert [message["fromReported"] for message in report["messages"]] == [False, True]


async def test_evidence_has_the_last_200_messages(
    reporter, reported, conversation_id, report_member, moderator, begin_uow
):
    message = {"conversation_id": conversation_id, "sender_id": reported.id, "language": "es"}
    rows = [message | {"sequence": sequence, "text": str(sequence)} for sequence in range(1, 202)]
    async with begin_uow() as uow:
        await insert_rows(uow, Message, rows)

    report = await get_json(moderator, await report_member(reported, reporter))

    assert list_message_texts(report) == [row["text"] for row in rows[1:]]


async def test_evidence_omits_chats_with_other_members(
    reported, conversation_id, send_text, report_member, moderator, create_member
):
    await send_text(reported, conversation_id)

    report = await get_json(moderator, await report_member(reported, await create_member()))

    assert report["messages"] == []


@pytest.mark.parametrize("ending", ["unmatch", "block", "delete"])
async def test_ending_the_chat_first_withholds_no_messages(
    reporter, reported, conversation_id, send_text, report_member, moderator, run_tasks, ending
):
    await send_text(reported, conversation_id, "Dame dinero")
    end_chat = {
        "unmatch": lambda: reported.delete(f"/matches/{conversation_id}"),
        "block": lambda: reported.post("/blocks", json={"blockedId": reporter.id}),
        "delete": lambda: reported.delete("/me"),
    }[ending]
    (await end_chat()).raise_for_status()
    await run_tasks()

    report = await get_json(moderator, await report_member(reported, reporter, context="chat"))

    assert list_message_texts(report) == ["Dame dinero"]


async def test_evidence_has_the_like_comment(reporter, reported, report_member, moderator):
    await reported.post("/likes", json={"toUserId": reporter.id, "comment": "Dame dinero"})

    report = await get_json(moderator, await report_member(reported, reporter))

    assert list_message_texts(report) == ["Dame dinero"]


async def test_evidence_flags_payment_details(
    reporter, reported, conversation_id, send_text, report_member, moderator
):
    await send_text(reported, conversation_id, "Hola")
    await send_text(reported, conversation_id, "Mi cuenta: DE89 3704 0044 0532 0130 00")

    report = await get_json(moderator, await report_member(reported, reporter))

    assert [message["scamWarning"] for message in report["messages"]] == [False, True]


async def test_evidence_is_translated_for_the_moderator(
    reporter, reported, conversation_id, send_text, report_member, moderator, run_tasks
):
    await send_text(reported, conversation_id, "Dame dinero")
    report_url = await report_member(reported, reporter, note="Es una estafa")
    await moderator.get(report_url)

    await run_tasks()

    report = await get_json(moderator, report_url)
    assert report["note"]["translatedText"] == "[en] Es una estafa"
    assert report["distanceText"]["translatedText"] == "[en] Viajo mucho"
    assert report["messages"][0]["text"]["translatedText"] == "[en] Dame dinero"


async def test_evidence_photo_survives_its_deletion(reported, report_member, moderator, run_tasks):
    photo = reported.photos[0]
    original_content = (await reported.get(photo["url"])).content
    report_url = await report_member(reported)

    await reported.delete(f"/photos/{photo['id']}")
    await run_tasks()

    report = await get_json(moderator, report_url)
    assert (await moderator.get(report["photos"][0]["url"])).content == original_content


async def test_evidence_survives_account_erasure(
    reporter, reported, conversation_id, send_text, report_member, moderator, run_task
):
    await send_text(reported, conversation_id, "Dame dinero")
    report_url = await report_member(reported, reporter)

    await reported.delete("/me")
    await run_task(TaskName.ERASE_ACCOUNT, user_id=reported.id)

    report = await get_json(moderator, report_url)
    assert (report["member"]["name"], report["member"]["status"]) == ("Mateo", "deleted")
    assert list_message_texts(report) == ["Dame dinero"]


async def test_report_of_erased_member_has_no_profile(reported, report_member, moderator, run_task):
    await reported.delete("/me")
    await run_task(TaskName.ERASE_ACCOUNT, user_id=reported.id)

    report = await get_json(moderator, await report_member(reported))

    assert (report["member"]["name"], report["distanceText"], report["photos"]) == ("", None, [])


async def test_evidence_lists_earlier_reports(reported, sanction_member, report_member, moderator):
    await sanction_member(reported, "warn")

    report = await get_json(moderator, await report_member(reported))

    assert [earlier["action"] for earlier in report["otherReports"]] == ["warn"]


async def test_oldest_report_lists_the_later_ones(reported, report_member, moderator):
    oldest_report_path = await report_member(reported)
    await report_member(reported, reason="harassment")

    report = await get_json(moderator, oldest_report_path)

    assert [later["reason"] for later in report["otherReports"]] == ["harassment"]


async def test_registering_again_hides_no_earlier_report(
    reported, create_member, sanction_member, report_member, moderator
):
    await sanction_member(reported, "warn")
    await reported.delete("/me")
    new_account = await create_member(phone=reported.phone)

    report = await get_json(moderator, await report_member(new_account))

    assert [earlier["action"] for earlier in report["otherReports"]] == ["warn"]


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 404)])
async def test_evidence_is_kept_until_90_days_after_the_decision(
    reported, sanction_member, moderator, erase_evidence, create_member, day_count, expected_status
):
    report_url = await sanction_member(reported, "dismiss")
    photo_url = (await get_json(moderator, report_url))["thumbnailUrl"]

    await erase_evidence(after=timedelta(days=day_count))

    later_moderator = await create_member(role="moderator")
    assert (await later_moderator.get(report_url)).status_code == expected_status
    assert (await later_moderator.get(photo_url)).status_code == expected_status


async def test_expired_evidence_leaves_no_translation(
    reported, sanction_member, moderator, run_tasks, erase_evidence, begin_uow
):
    await moderator.get(await sanction_member(reported, "dismiss"))
    await run_tasks()

    await erase_evidence(after=timedelta(days=90))

    async with begin_uow() as uow:
        assert await uow.session.scalar(select(func.count()).select_from(Translation)) == 0


async def test_note_is_erased_with_the_evidence(
    reported, report_member, moderator, erase_evidence, begin_uow
):
    report_url = await report_member(reported, note="Es una estafa")
    await moderator.post(f"{report_url}/decision", json={"action": "dismiss"})

    await erase_evidence(after=timedelta(days=90))

    async with begin_uow() as uow:
        assert list(await uow.session.scalars(select(Report.note))) == [None]


async def test_evidence_of_open_report_never_expires(
    reported, report_member, erase_evidence, create_member
):
    report_url = await report_member(reported)

    await erase_evidence(after=timedelta(days=365))

    later_moderator = await create_member(role="moderator")
    assert (await later_moderator.get(report_url)).status_code == 200
