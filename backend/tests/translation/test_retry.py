import pytest
from sqlalchemy import select

from app.models import Like, Report


async def retry_translation(member, subject_type, subject_id):
    body = {"subjectType": subject_type, "subjectId": subject_id}
    return await member.post("/translations/retry", json=body)


@pytest.fixture
def get_ready_texts(get_events):
    """Return the translation of each text in the member's last `translation:ready` event."""

    async def get_ready_texts(member):
        events = await get_events(member, "translation:ready")
        return [(text["status"], text["translatedText"]) for text in events[-1]["translations"]]

    return get_ready_texts


@pytest.fixture
async def failed_message(mateo, send_message, set_fakes, run_tasks):
    await set_fakes(translator="failing")
    message = await send_message(mateo, "Hola")
    await run_tasks()
    return message


@pytest.fixture
def receive_like(mateo, begin_uow):
    async def receive_like(recipient):
        await mateo.post("/likes", json={"toUserId": recipient.id, "comment": "Hola"})
        async with begin_uow() as uow:
            return str(await uow.session.scalar(select(Like.id)))

    return receive_like


async def test_retry_completes_failed_message(
    yuki, failed_message, set_fakes, run_tasks, get_ready_texts
):
    await set_fakes(translator="working")

    await retry_translation(yuki, "message", failed_message["id"])
    await run_tasks()

    assert await get_ready_texts(yuki) == [("done", "[ja] Hola")]


async def test_failed_retry_is_announced(yuki, failed_message, run_tasks, get_ready_texts):
    await retry_translation(yuki, "message", failed_message["id"])
    await run_tasks()

    assert await get_ready_texts(yuki) == [("failed", None)]


async def test_retry_of_done_text_announces_cached_result(
    mateo, yuki, send_message, run_tasks, get_ready_texts
):
    message = await send_message(mateo, "Hola")
    await run_tasks()

    await retry_translation(yuki, "message", message["id"])

    assert await get_ready_texts(yuki) == [("done", "[ja] Hola")]


async def test_retry_of_own_message_covers_back_translation(
    mateo, send_message, run_tasks, get_ready_texts
):
    message = await send_message(mateo, "Hola")
    await run_tasks()

    await retry_translation(mateo, "message", message["id"])
    await run_tasks()

    assert await get_ready_texts(mateo) == [("done", "[es] [ja] Hola")]


async def test_retry_translates_profile(yuki, create_member, run_tasks, get_ready_texts):
    author = await create_member(distance_text="Viajo mucho", source_language="es")

    await retry_translation(yuki, "profile", author.id)
    await run_tasks()

    assert await get_ready_texts(yuki) == [("done", "[ja] Viajo mucho")]


async def test_paying_member_can_retry_like_comment(
    create_member, receive_like, run_tasks, get_ready_texts
):
    recipient = await create_member(tier="plus")

    await retry_translation(recipient, "like", await receive_like(recipient))
    await run_tasks()

    assert await get_ready_texts(recipient) == [("done", "[en] Hola")]


async def test_free_member_cannot_retry_like_comment(yuki, receive_like):
    response = await retry_translation(yuki, "like", await receive_like(yuki))

    assert response.status_code == 404


async def test_non_participant_cannot_retry_like_comment(yuki, create_member, receive_like):
    non_participant = await create_member(tier="plus")

    response = await retry_translation(non_participant, "like", await receive_like(yuki))

    assert response.status_code == 404


async def test_non_participant_cannot_retry_message(create_member, failed_message):
    response = await retry_translation(await create_member(), "message", failed_message["id"])

    assert response.status_code == 404


async def test_retry_past_rate_limit_is_refused(yuki, failed_message, settings, monkeypatch):
    monkeypatch.setattr(settings, "translation_retry_rate_limit", "1/hour")
    await retry_translation(yuki, "message", failed_message["id"])

    response = await retry_translation(yuki, "message", failed_message["id"])

    assert response.status_code == 429


@pytest.fixture
async def report_id(mateo, yuki, begin_uow):
    report = {"reportedId": yuki.id, "context": "profile", "reason": "scam", "note": "Pide dinero"}
    await mateo.post("/reports", json=report)
    async with begin_uow() as uow:
        return str(await uow.session.scalar(select(Report.id)))


async def test_moderator_can_retry_report(create_member, report_id, run_tasks, get_events):
    moderator = await create_member(role="moderator", language="ja")

    await retry_translation(moderator, "report", report_id)
    await run_tasks()

    [event] = await get_events(moderator, "translation:ready")
    assert [text["translatedText"] for text in event["translations"]] == ["[ja] Pide dinero"]


async def test_member_cannot_retry_report(yuki, report_id):
    response = await retry_translation(yuki, "report", report_id)

    assert response.status_code == 404


async def test_moderator_cannot_retry_report_about_themselves(create_member, report_member):
    reported = await create_member(role="moderator")
    report_url = await report_member(reported)

    response = await retry_translation(reported, "report", report_url.rpartition("/")[2])

    assert response.status_code == 404
