import pytest

from dev.scripted_members import answer_messages, return_likes
from dev.seed.content import MEMBERS, REPLIES
from tests.support.requests import list_items, send_like


@pytest.fixture
async def scripted_member(create_member):
    return await create_member(phone=MEMBERS["hana"].phone, language="ja")


@pytest.fixture
def run_script(begin_uow):
    async def run_script():
        async with begin_uow() as uow:
            await answer_messages(uow)
            await return_likes(uow)

    return run_script


async def test_scripted_member_likes_back(create_member, scripted_member, run_script):
    member = await create_member()
    await send_like(member, scripted_member)

    await run_script()

    [match] = await list_items(member, "/matches")
    assert match["profile"]["userId"] == scripted_member.id


async def test_member_with_a_login_does_not_like_back(create_member, run_script):
    member = await create_member()
    await send_like(member, await create_member(phone=MEMBERS["yuki"].phone))

    await run_script()

    assert await list_items(member, "/matches") == []


async def test_scripted_member_answers_each_message_once_with_the_next_reply(
    create_member, scripted_member, create_match, send_text, run_script
):
    member = await create_member()
    conversation_id = await create_match(member, scripted_member)

    for text in ("Hola", "¿Qué tal?"):
        await send_text(member, conversation_id, text)
        await run_script()
        await run_script()

    messages = await list_items(member, f"/conversations/{conversation_id}/messages")
    texts = [message["text"]["originalText"] for message in messages]
    assert texts == ["Hola", REPLIES[0]["ja"], "¿Qué tal?", REPLIES[1]["ja"]]


def test_every_reply_exists_in_the_language_of_every_seeded_member():
    languages = {member.language for member in MEMBERS.values()}

    assert [languages - reply.keys() for reply in REPLIES] == [set()] * len(REPLIES)
