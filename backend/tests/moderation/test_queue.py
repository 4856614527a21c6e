import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models import ModerationLogEntry
from tests.support.images import submit_frames, upload_photo
from tests.support.requests import get_json, list_every_page, list_items

DECISIONS = {
    "reports": {"action": "warn"},
    "photos": {"approved": True},
    "verifications": {"approved": True},
}
QUEUES = [*DECISIONS, "suspensions"]


@pytest.fixture
def add_item(create_member_with_files, report_member, sanction_member, set_fakes):
    """Add one item to a queue, and return the member whom it concerns."""

    async def add_item(queue, photo_count=2):
        await set_fakes(photo_checker="working")
        member = await create_member_with_files(photo_count=photo_count)
        await set_fakes(photo_checker="pending")
        actions = {
            "reports": report_member,
            "photos": upload_photo,
            "verifications": submit_frames,
            "suspensions": lambda member: sanction_member(member, "suspend"),
        }
        await actions[queue](member)
        return member

    return add_item


async def get_decision_url(moderator, queue):
    [item] = await list_items(moderator, f"/moderation/{queue}")
    return f"/moderation/{queue}/{item['id']}/decision"


async def decide_item(moderator, queue, **decision):
    return await moderator.post(await get_decision_url(moderator, queue), json=decision)


@pytest.fixture
def list_log_entries(begin_uow):
    async def list_entries():
        async with begin_uow() as uow:
            query = select(ModerationLogEntry).order_by(ModerationLogEntry.created_at)
            entries = await uow.session.scalars(query)
            return [(entry.moderator_id, entry.action, entry.user_id) for entry in entries]

    return list_entries


@pytest.mark.parametrize("queue", QUEUES)
async def test_queue_is_paged_oldest_first(add_item, moderator, queue):
    member_ids = [(await add_item(queue)).id for _ in range(3)]

    items = await list_every_page(moderator, f"/moderation/{queue}")

    assert [item["member"]["userId"] for item in items] == member_ids


@pytest.mark.parametrize("queue", QUEUES)
async def test_statement_count_is_independent_of_page_size(
    add_item, moderator, sql_statements, queue
):
    statement_counts = set()
    for _ in range(3):
        await add_item(queue)
        sql_statements.clear()
        await list_items(moderator, f"/moderation/{queue}")
        statement_counts.add(len(sql_statements))

    assert len(statement_counts) == 1


async def test_underage_reports_come_first(create_member, report_member, moderator):
    for reason in ("scam", "underage", "harassment"):
        await report_member(await create_member(), reason=reason)

    reports = await list_every_page(moderator, "/moderation/reports")

    assert [report["reason"] for report in reports] == ["underage", "scam", "harassment"]


@pytest.mark.parametrize("queue", ["reports", "photos"])
async def test_listed_thumbnail_loads(add_item, moderator, queue):
    await add_item(queue)

    [item] = await list_items(moderator, f"/moderation/{queue}")

    assert (await moderator.get(item["thumbnailUrl"])).headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("queue", DECISIONS)
async def test_decided_item_leaves_the_queue(add_item, moderator, queue):
    await add_item(queue)

    await decide_item(moderator, queue, **DECISIONS[queue])

    assert await list_items(moderator, f"/moderation/{queue}") == []


@pytest.mark.parametrize("queue", DECISIONS)
async def test_only_one_of_parallel_decisions_succeeds(add_item, create_member, queue):
    moderators = [await create_member(role="moderator") for _ in range(4)]
    await add_item(queue)
    url = await get_decision_url(moderators[0], queue)

    responses = await asyncio.gather(
        *(moderator.post(url, json=DECISIONS[queue]) for moderator in moderators)
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


@pytest.mark.parametrize("queue", DECISIONS)
async def test_decision_on_unknown_item_is_not_found(moderator, queue):
    url = f"/moderation/{queue}/{uuid4()}/decision"

    assert (await moderator.post(url, json=DECISIONS[queue])).status_code == 404


@pytest.mark.parametrize(
    ("queue", "expected_action"),
    [("reports", "warn"), ("photos", "approve_photo"), ("verifications", "approve_verification")],
)
async def test_decision_is_recorded_with_its_moderator(
    add_item, moderator, list_log_entries, queue, expected_action
):
    member = await add_item(queue)

    await decide_item(moderator, queue, **DECISIONS[queue])

    assert await list_log_entries() == [(moderator.user_id, expected_action, member.user_id)]


async def test_lifted_suspension_is_recorded(add_item, moderator, list_log_entries):
    member = await add_item("suspensions")

    await moderator.delete(f"/moderation/suspensions/{member.id}")

    assert (await list_log_entries())[-1] == (moderator.user_id, "lift_suspension", member.user_id)


async def test_moderator_has_no_access_to_report_about_themselves(create_member, report_member):
    reported = await create_member(role="moderator")
    report_url = await report_member(reported)

    response = await reported.post(f"{report_url}/decision", json={"action": "dismiss"})

    assert response.status_code == 404
    assert (await reported.get(report_url)).status_code == 404
    assert await list_items(reported, "/moderation/reports") == []


@pytest.mark.parametrize("queue", ["photos", "verifications"])
async def test_item_of_deleted_member_leaves_the_queue(add_item, moderator, queue):
    member = await add_item(queue)

    await member.delete("/me")

    assert await list_items(moderator, f"/moderation/{queue}") == []


async def test_approving_second_photo_adds_member_to_feeds(add_item, moderator):
    await add_item("photos", photo_count=1)
    assert await list_items(moderator, "/feed") == []

    await decide_item(moderator, "photos", approved=True)

    assert len(await list_items(moderator, "/feed")) == 1


async def test_rejected_photo_shows_its_reason(add_item, moderator):
    member = await add_item("photos")

    await decide_item(moderator, "photos", approved=False, rejectReason="no_face")

    photo = (await get_json(member, "/me"))["photos"][-1]
    assert (photo["moderation"], photo["rejectReason"]) == ("rejected", "no_face")


async def test_photo_rejection_requires_a_reason(add_item, moderator):
    await add_item("photos")

    response = await decide_item(moderator, "photos", approved=False)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["rejectReason"])


@pytest.mark.parametrize(("approved", "expected_status"), [(True, "verified"), (False, "failed")])
async def test_moderator_decides_verification_without_face_matcher(
    add_item, moderator, adapters, run_tasks, monkeypatch, approved, expected_status
):
    monkeypatch.setattr(adapters, "face_matcher", None)
    member = await add_item("verifications")
    await run_tasks()

    await decide_item(moderator, "verifications", approved=approved)

    assert (await get_json(member, "/me"))["profile"]["verificationStatus"] == expected_status


async def test_late_face_match_does_not_override_moderator(add_item, moderator, run_tasks):
    member = await add_item("verifications")
    await decide_item(moderator, "verifications", approved=False)

    await run_tasks()

    assert (await get_json(member, "/me"))["profile"]["verificationStatus"] == "failed"


async def test_selfie_reaches_only_moderators(add_item, moderator):
    member = await add_item("verifications")

    [attempt] = await list_items(moderator, "/moderation/verifications")

    assert (await moderator.get(attempt["frameUrls"][0])).status_code == 200
    assert (await member.get(attempt["frameUrls"][0])).status_code == 403


async def test_selfie_is_not_found_once_decided(add_item, moderator):
    await add_item("verifications")
    [attempt] = await list_items(moderator, "/moderation/verifications")

    await decide_item(moderator, "verifications", approved=True)

    assert (await moderator.get(attempt["frameUrls"][0])).status_code == 404
