import pytest
from aiohttp import web

from app.adapters import AdapterError
from app.adapters.libre_translator import LibreTranslator


@pytest.fixture
def translate_texts(create_production_settings):
    async def translate_texts(**overrides):
        translator = LibreTranslator(create_production_settings(**overrides))
        return await translator.translate_texts(["Hola", "¿Qué tal?"], "es", "ja")

    return translate_texts


async def test_translations_are_returned_in_order(translate_texts):
    assert await translate_texts() == ["<ja> Hola", "<ja> ¿Qué tal?"]


async def test_texts_are_sent_as_one_plain_text_batch(translate_texts, translation_server):
    await translate_texts()

    assert translation_server.request_bodies == [
        {"q": ["Hola", "¿Qué tal?"], "source": "es", "target": "ja", "format": "text"}
    ]


async def test_configured_api_key_is_sent(translate_texts, translation_server):
    await translate_texts(translator_api_key="operator-key")

    assert translation_server.request_bodies[0]["api_key"] == "operator-key"


@pytest.mark.parametrize("status", [400, 403, 429, 500])
async def test_error_is_reported_by_status(translate_texts, translation_server, status):
    translation_server.response = web.json_response({"error": "Ungültige Anfrage"}, status=status)

    with pytest.raises(AdapterError, match=f"answered {status}"):
        await translate_texts()


@pytest.mark.parametrize(
    "body", ["<html>", "{}", '{"translatedText": "text"}', '{"translatedText": ["only one"]}']
)
async def test_malformed_response_is_an_adapter_error(translate_texts, translation_server, body):
    translation_server.response = web.Response(text=body)

    with pytest.raises(AdapterError):
        await translate_texts()


async def test_slow_server_times_out(translate_texts, translation_server):
    translation_server.delay_seconds = 5

    with pytest.raises(AdapterError, match="Timeout"):
        await translate_texts(adapter_timeout_seconds=0.05)
