"""Reports members and decides the reports through the API."""

import pytest

from app.models.enums import Role
from tests.support.requests import list_items


async def post_report(reporter, reported, **overrides):
    body = {"reportedId": reported.id, "context": "profile", "reason": "scam"} | overrides
    return await reporter.post("/reports", json=body)


@pytest.fixture
async def moderator(create_member):
    return await create_member(role=Role.MODERATOR, paused=True)


@pytest.fixture
def report_member(create_member, moderator):
    """Report a member, and return the URL of the report in the moderator queue."""

    async def report_member(reported, reporter=None, **overrides):
        reporter = reporter or await create_member(paused=True)
        (await post_report(reporter, reported, **overrides)).raise_for_status()
        reports = await list_items(moderator, "/moderation/reports")
        return f"/moderation/reports/{max(reports, key=lambda item: item['createdAt'])['id']}"

    return report_member


@pytest.fixture
def sanction_member(moderator, report_member):
    """Report a member for a scam and apply `action`. Return the URL of the report."""

    async def sanction_member(member, action, **fields):
        report_url = await report_member(member)
        response = await moderator.post(f"{report_url}/decision", json={"action": action} | fields)
        response.raise_for_status()
        return report_url

    return sanction_member
