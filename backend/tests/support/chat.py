"""Most chat tests use one match: Mateo, who reads Spanish, and Yuki, who reads Japanese."""

from uuid import uuid4

import pytest

from tests.support.requests import get_json


def build_message(conversation_id, text="Hola", **overrides):
    message = {"id": str(uuid4()), "conversationId": conversation_id, "language": "es"}
    return message | {"text": text} | overrides


@pytest.fixture
async def mateo(create_member):
    return await create_member(name="Mateo", language="es")


@pytest.fixture
async def yuki(create_member):
    return await create_member(name="Yuki", language="ja")


@pytest.fixture
async def conversation_id(create_match, mateo, yuki):
    return await create_match(mateo, yuki)


@pytest.fixture
def send_text(connect_socket):
    """Send `message:send` on a new socket, and return the acknowledgement."""

    async def send_text(sender, conversation_id, text="Hola", **overrides):
        socket = await connect_socket(sender)
        return await socket.call("message:send", build_message(conversation_id, text, **overrides))

    return send_text


@pytest.fixture
def emit_message(send_text, conversation_id):
    """`send_text` in the conversation of the `conversation_id` fixture."""
    return lambda sender, *text, **overrides: send_text(sender, conversation_id, *text, **overrides)


@pytest.fixture
def send_message(emit_message):
    """Send a message that must be accepted, and return it."""

    async def send_message(sender, text="Hola", **overrides):
        ack = await emit_message(sender, text, **overrides)
        assert ack.get("error") is None
        return ack["message"]

    return send_message


@pytest.fixture
def get_message_page(conversation_id):
    async def get_message_page(member, **params):
        return await get_json(member, f"/conversations/{conversation_id}/messages", **params)

    return get_message_page


@pytest.fixture
def list_messages(get_message_page):
    async def list_messages(member):
        page = await get_message_page(member)
        return page["items"]

    return list_messages


@pytest.fixture
def translator_calls(adapters, monkeypatch):
    """The texts of each `Translator` call."""
    calls = []
    translate_texts = adapters.translator.translate_texts

    async def record_call(texts, source_language, target_language):
        calls.append(list(texts))
        return await translate_texts(texts, source_language, target_language)

    monkeypatch.setattr(adapters.translator, "translate_texts", record_call)
    return calls
