import pytest
from sqlalchemy import select

from app.models import Translation
from app.services.translation.translation_cache import SourceText, erase_translations
from app.task_names import TaskName


async def test_translation_reaches_recipient_on_socket(
    mateo, yuki, connect_socket, send_message, run_tasks
):
    socket = await connect_socket(yuki)
    message = await send_message(mateo, "Hola")

    await run_tasks()

    event = await socket.wait_for_event("message:translated")
    assert event["id"] == message["id"]
    assert event["text"] == message["text"] | {"status": "done", "translatedText": "[ja] Hola"}


async def test_sending_does_not_wait_for_translator(mateo, send_message, translator_calls):
    message = await send_message(mateo)

    assert message["text"]["status"] == "pending"
    assert translator_calls == []


async def test_repeated_text_comes_from_cache(mateo, send_message, run_tasks, translator_calls):
    await send_message(mateo, "Hola")
    await run_tasks()

    message = await send_message(mateo, "Hola")
    await run_tasks()

    assert message["text"]["translatedText"] == "[ja] Hola"
    assert translator_calls == [["Hola"]]


async def test_each_message_with_same_pending_text_is_announced(
    mateo, yuki, send_message, run_tasks, get_events
):
    message_ids = {(await send_message(mateo, "Hola"))["id"] for _ in range(2)}

    await run_tasks()

    assert {event["id"] for event in await get_events(yuki, "message:translated")} == message_ids


async def test_backlog_is_translated_in_one_call(mateo, send_message, run_tasks, translator_calls):
    for text in ["Uno", "Dos", "Tres"]:
        await send_message(mateo, text)

    await run_tasks()

    assert translator_calls == [["Uno", "Dos", "Tres"]]


async def test_message_task_leaves_profile_backlog_alone(
    mateo, yuki, send_message, run_task, translator_calls
):
    await yuki.get(f"/profiles/{mateo.id}")
    await send_message(mateo, "Hola")

    await run_task(TaskName.TRANSLATE_MESSAGES)

    assert translator_calls == [["Hola"]]


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("こんにちは", "ja"),
        ("🌷🌷", "es"),
        ("👨‍👩‍👧 ❤️ 🇯🇵!", "es"),
        ("18:30?", "es"),
        ("https://example.com/hola", "es"),
    ],
)
async def test_text_with_nothing_to_translate_is_skipped(
    mateo, send_message, run_tasks, translator_calls, text, language
):
    message = await send_message(mateo, text, language=language)
    await run_tasks()

    assert message["text"]["status"] == "skipped"
    assert translator_calls == []


@pytest.mark.parametrize(
    ("text", "expected_translation"),
    [
        ("Mira https://a.example/x?y=1 y dime", "[ja] Mira https://a.example/x?y=1 [ja] y dime"),
        ("example.com/España es mía", "example.com/España [ja] es mía"),
        ("ana@example.org es mío", "ana@example.org [ja] es mío"),
        ("https://example.com看看", "https://example.com[ja] 看看"),
        ("https://example.com/wiki/东京 看看", "https://example.com/wiki/东京 [ja] 看看"),
        ("Buenos días. 🌷 ¿Qué tal?", "[ja] Buenos días. 🌷 [ja] ¿Qué tal?"),
    ],
)
async def test_urls_and_emoji_bypass_translator(
    mateo, yuki, send_message, run_tasks, list_messages, text, expected_translation
):
    await send_message(mateo, text)

    await run_tasks()

    [message] = await list_messages(yuki)
    assert message["text"]["translatedText"] == expected_translation


async def test_same_text_in_two_languages_has_two_cache_entries(
    yuki, send_message, run_tasks, translator_calls
):
    for language in ["de", "en"]:
        await send_message(yuki, "Gift", language=language)
        await run_tasks()

    assert translator_calls == [["Gift"], ["Gift"]]


async def test_earlier_message_follows_language_change(
    mateo, yuki, send_message, run_tasks, list_messages, get_events
):
    await send_message(mateo, "Hola")
    await run_tasks()
    await yuki.patch("/me", json={"language": "fr"})

    await list_messages(yuki)
    await run_tasks()

    [event] = await get_events(yuki, "translation:ready")
    assert [text["translatedText"] for text in event["translations"]] == ["[fr] Hola"]


async def test_every_viewer_of_pending_profile_is_notified(create_member, run_tasks, get_events):
    author = await create_member(distance_text="Viajo mucho", source_language="es")
    viewers = [await create_member(language="ja") for _ in range(2)]
    for viewer in viewers:
        await viewer.get(f"/profiles/{author.id}")

    await run_tasks()

    for viewer in viewers:
        [event] = await get_events(viewer, "translation:ready")
        assert event["translations"][0]["translatedText"] == "[ja] Viajo mucho"


async def test_cached_page_reads_translations_once(
    mateo, yuki, send_message, run_tasks, list_messages, sql_statements
):
    await send_message(mateo, "Hola")
    await send_message(yuki, "こんにちは", language="ja")
    await run_tasks()
    sql_statements.clear()

    await list_messages(yuki)

    assert sum("translations" in statement for statement in sql_statements) == 1


async def test_check_shows_translation_and_back_translation(mateo, send_message, run_tasks):
    message = await send_message(mateo, "Hola")
    await run_tasks()
    await mateo.get(f"/messages/{message['id']}/translation-check")
    await run_tasks()

    response = await mateo.get(f"/messages/{message['id']}/translation-check")

    assert response.json()["translation"]["translatedText"] == "[ja] Hola"
    assert response.json()["backTranslation"]["translatedText"] == "[es] [ja] Hola"


async def test_check_has_no_back_translation_while_pending(mateo, send_message):
    message = await send_message(mateo)

    response = await mateo.get(f"/messages/{message['id']}/translation-check")

    assert response.json() == {"translation": message["text"], "backTranslation": None}


async def test_only_sender_can_check_message(mateo, yuki, create_member, send_message):
    message = await send_message(mateo)

    for member in [yuki, await create_member()]:
        response = await member.get(f"/messages/{message['id']}/translation-check")
        assert response.status_code == 404


async def test_erasing_text_also_erases_back_translation(mateo, send_message, run_tasks, begin_uow):
    message = await send_message(mateo, "Hola")
    await send_message(mateo, "Adiós")
    await run_tasks()
    await mateo.get(f"/messages/{message['id']}/translation-check")

    async with begin_uow() as uow:
        await erase_translations(uow, [SourceText("Hola", "es")])

        assert list(await uow.session.scalars(select(Translation.source_text))) == ["Adiós"]
