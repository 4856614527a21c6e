import pytest

from tests.support.requests import get_json


@pytest.fixture(autouse=True)
async def five_messages(mateo, send_message):
    for number in range(1, 6):
        await send_message(mateo, f"Mensaje {number}")


@pytest.fixture
def mark_read(conversation_id):
    async def mark_read(member, sequence):
        path = f"/conversations/{conversation_id}/read"
        return await member.post(path, json={"sequence": sequence})

    return mark_read


async def get_unread_count(member):
    [match] = (await get_json(member, "/matches"))["items"]
    return match["unreadCount"]


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_cursor"),
    [
        ({}, [4, 5], "4"),
        ({"beforeSequence": 4}, [2, 3], "2"),
        ({"beforeSequence": 3}, [1, 2], None),
        ({"beforeSequence": 2}, [1], None),
        ({"beforeSequence": 0}, [], None),
        ({"beforeSequence": 99}, [4, 5], "4"),
        ({"afterSequence": 0}, [1, 2], "2"),
        ({"afterSequence": 3}, [4, 5], None),
        ({"afterSequence": 4}, [5], None),
        ({"afterSequence": 99}, [], None),
    ],
)
async def test_page_starts_or_ends_at_the_given_sequence(
    yuki, get_message_page, params, expected_sequences, expected_cursor
):
    page = await get_message_page(yuki, limit=2, **params)

    assert [message["sequence"] for message in page["items"]] == expected_sequences
    assert page["nextCursor"] == expected_cursor


async def test_catch_up_includes_message_sent_between_pages(
    mateo, yuki, send_message, get_message_page
):
    first_page = await get_message_page(yuki, afterSequence=0, limit=3)

    await send_message(mateo)
    second_page = await get_message_page(yuki, afterSequence=first_page["nextCursor"], limit=3)

    messages = first_page["items"] + second_page["items"]
    assert [message["sequence"] for message in messages] == [1, 2, 3, 4, 5, 6]


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [({"afterSequence": 1, "beforeSequence": 4}, "beforeSequence"), ({"limit": 101}, "limit")],
)
async def test_invalid_page_request_names_field(yuki, conversation_id, params, expected_field):
    response = await yuki.get(f"/conversations/{conversation_id}/messages", params=params)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


async def test_non_participant_cannot_list_messages(create_member, conversation_id):
    non_participant = await create_member()

    response = await non_participant.get(f"/conversations/{conversation_id}/messages")

    assert response.status_code == 404


async def test_page_takes_at_most_six_statements(yuki, list_messages, sql_statements):
    sql_statements.clear()

    await list_messages(yuki)

    assert len(sql_statements) <= 6


async def test_messages_are_unread_for_recipient_only(mateo, yuki):
    assert await get_unread_count(yuki) == 5
    assert await get_unread_count(mateo) == 0


async def test_fetching_messages_does_not_mark_them_read(yuki, list_messages):
    await list_messages(yuki)

    assert await get_unread_count(yuki) == 5


async def test_receipt_leaves_later_incoming_messages_unread(yuki, send_message, mark_read):
    await send_message(yuki)

    await mark_read(yuki, 3)

    assert await get_unread_count(yuki) == 2


async def test_older_receipt_changes_nothing(yuki, mark_read):
    await mark_read(yuki, 5)

    await mark_read(yuki, 2)

    assert await get_unread_count(yuki) == 0


async def test_receipt_past_last_message_does_not_void_later_receipts(
    mateo, yuki, send_message, mark_read
):
    await mark_read(yuki, 1000)
    message = await send_message(mateo)

    await mark_read(yuki, message["sequence"])

    assert await get_unread_count(yuki) == 0


async def test_non_participant_cannot_mark_read(create_member, mark_read):
    response = await mark_read(await create_member(), 5)

    assert response.status_code == 404
