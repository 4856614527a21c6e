import asyncio
from datetime import timedelta

import pytest

from app.clock import get_now
from tests.support.requests import get_json


@pytest.fixture
def propose_call(conversation_id):
    async def propose_call(proposer, starts_at):
        path = f"/conversations/{conversation_id}/calls"
        return await proposer.post(path, json={"startsAt": starts_at})

    return propose_call


@pytest.fixture
async def call_id(mateo, propose_call):
    """A call that Mateo has proposed for one hour from now."""
    response = await propose_call(mateo, (get_now() + timedelta(hours=1)).isoformat())
    return response.raise_for_status().json()["callProposalId"]


@pytest.fixture
def update_call(call_id):
    async def update_call(member, state):
        return await member.patch(f"/calls/{call_id}", json={"state": state})

    return update_call


async def test_proposal_is_one_utc_instant(mateo, yuki, propose_call, get_events):
    await propose_call(mateo, "2099-07-01T14:00:00+02:00")

    [event] = await get_events(yuki, "message:new")
    assert event["callProposal"]["startsAt"] == "2099-07-01T12:00:00Z"


async def test_each_change_appends_message(mateo, yuki, call_id, update_call, list_messages):
    await update_call(yuki, "accepted")
    await update_call(mateo, "cancelled")

    messages = await list_messages(yuki)
    assert [(item["sequence"], item["kind"], item["callProposalId"]) for item in messages] == [
        (1, "call_proposed", call_id),
        (2, "call_accepted", call_id),
        (3, "call_cancelled", call_id),
    ]


async def test_declining_appends_message(yuki, update_call):
    message = (await update_call(yuki, "declined")).json()

    assert (message["sequence"], message["kind"]) == (2, "call_declined")


async def test_history_shows_current_state_of_proposal(mateo, yuki, update_call, list_messages):
    await update_call(yuki, "declined")

    proposal_message, _ = await list_messages(mateo)
    assert proposal_message["callProposal"]["state"] == "declined"


@pytest.mark.parametrize(
    ("starts_at", "expected_code"),
    [
        ("2020-01-01T12:00:00Z", "call_in_past"),
        ("0001-01-01T00:00:00+14:00", "call_in_past"),
        ("9999-12-31T23:59:59-12:00", "validation_failed"),
        ("2099-01-01T12:00:00", "validation_failed"),
    ],
)
async def test_invalid_time_is_refused(mateo, propose_call, starts_at, expected_code):
    response = await propose_call(mateo, starts_at)

    assert response.status_code == 422
    assert response.json()["code"] == expected_code
    assert list(response.json()["fields"]) == ["startsAt"]


@pytest.mark.parametrize("state", ["accepted", "declined"])
async def test_proposer_cannot_answer_own_proposal(mateo, update_call, state):
    response = await update_call(mateo, state)

    assert (response.status_code, response.json()["code"]) == (403, "call_own_proposal")


async def test_cancelled_proposal_cannot_be_accepted(mateo, yuki, update_call):
    await update_call(mateo, "cancelled")

    response = await update_call(yuki, "accepted")

    assert (response.status_code, response.json()["code"]) == (409, "call_closed")


async def test_elapsed_proposal_cannot_be_accepted(yuki, update_call, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=2))

    response = await update_call(yuki, "accepted")

    assert (response.status_code, response.json()["code"]) == (409, "call_in_past")


async def test_only_one_of_simultaneous_answers_succeeds(yuki, update_call):
    responses = await asyncio.gather(update_call(yuki, "accepted"), update_call(yuki, "declined"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_accepted_call_is_upcoming(yuki, call_id, update_call):
    await update_call(yuki, "accepted")

    [call] = (await get_json(yuki, "/matches"))["upcomingCalls"]
    assert (call["id"], call["partnerName"]) == (call_id, "Mateo")


@pytest.mark.usefixtures("call_id")
async def test_unanswered_call_is_not_upcoming(yuki):
    assert (await get_json(yuki, "/matches"))["upcomingCalls"] == []


async def test_cancelled_call_is_not_upcoming(mateo, yuki, update_call):
    await update_call(yuki, "accepted")

    await update_call(yuki, "cancelled")

    assert (await get_json(mateo, "/matches"))["upcomingCalls"] == []


async def test_elapsed_call_is_not_upcoming(yuki, update_call, time_machine):
    await update_call(yuki, "accepted")

    time_machine.move_to(get_now() + timedelta(hours=2))

    assert (await get_json(yuki, "/matches"))["upcomingCalls"] == []


async def test_block_removes_upcoming_call(mateo, yuki, update_call):
    await update_call(yuki, "accepted")

    await yuki.post("/blocks", json={"blockedId": mateo.id})

    assert (await get_json(mateo, "/matches"))["upcomingCalls"] == []


async def test_non_participant_cannot_propose_call(create_member, propose_call):
    response = await propose_call(await create_member(), "2099-01-01T12:00:00Z")

    assert response.status_code == 404


async def test_non_participant_cannot_answer_call(create_member, update_call):
    response = await update_call(await create_member(), "accepted")

    assert response.status_code == 404


async def test_suspended_member_cannot_propose_call(mateo, propose_call, sanction_member):
    await sanction_member(mateo, "suspend")

    response = await propose_call(mateo, "2099-01-01T12:00:00Z")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_suspended_member_cannot_accept_call(yuki, update_call, sanction_member):
    await sanction_member(yuki, "suspend")

    response = await update_call(yuki, "accepted")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
