import pytest

from tests.support.moderation import post_report
from tests.support.requests import get_json, list_items


@pytest.fixture
async def reporter(create_member):
    return await create_member()


@pytest.fixture
async def reported(create_member):
    return await create_member()


async def test_report_is_open_in_the_moderator_queue(reporter, reported, moderator):
    await post_report(reporter, reported, reason="scam")

    [report] = await list_items(moderator, "/moderation/reports")
    assert report["member"]["userId"] == reported.id
    assert (report["reason"], report["state"]) == ("scam", "open")


async def test_resent_report_is_queued_once(reporter, reported, moderator):
    for _ in range(2):
        (await post_report(reporter, reported)).raise_for_status()

    assert len(await list_items(moderator, "/moderation/reports")) == 1


async def test_second_report_with_new_note_is_queued(reporter, reported, moderator):
    await post_report(reporter, reported)

    await post_report(reporter, reported, note="Asked for money again")

    assert len(await list_items(moderator, "/moderation/reports")) == 2


async def test_report_closes_chat_for_reporter_only(reporter, reported, create_match, get_events):
    match_id = await create_match(reporter, reported)

    await post_report(reporter, reported, context="chat")

    assert await get_events(reporter, "match:ended") == [{"id": match_id}]
    assert await get_events(reported, "match:ended") == []


async def test_reported_member_stays_hidden_after_dismissal(
    reporter, reported, report_member, moderator
):
    report_url = await report_member(reported, reporter)

    (await moderator.post(f"{report_url}/decision", json={"action": "dismiss"})).raise_for_status()

    assert (await reporter.get(f"/profiles/{reported.id}")).status_code == 404


async def test_reporting_oneself_is_refused(reporter):
    response = await post_report(reporter, reporter)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["reportedId"])


@pytest.mark.parametrize(("length", "expected_status"), [(500, 204), (501, 422)])
async def test_note_is_limited_to_500_code_points(reporter, reported, length, expected_status):
    response = await post_report(reporter, reported, note="🌷" * length)

    assert response.status_code == expected_status


async def test_empty_note_counts_as_no_note(reported, report_member, moderator):
    report = await get_json(moderator, await report_member(reported, note=""))

    assert report["note"] is None


async def test_reports_are_rate_limited(reporter, create_member, settings, monkeypatch):
    monkeypatch.setattr(settings, "report_rate_limit", "1/hour")

    responses = [await post_report(reporter, await create_member()) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]
