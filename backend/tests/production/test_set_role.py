import pytest

from app.commands.set_role import set_role
from app.models.enums import Role


async def test_role_is_revoked_by_user_id(create_member, settings):
    moderator = await create_member(role=Role.MODERATOR)

    await set_role(settings, moderator.id, Role.MEMBER)

    assert (await moderator.get("/moderation/reports")).status_code == 403


@pytest.mark.usefixtures("runtime")
async def test_unknown_number_matches_no_user(settings):
    assert await set_role(settings, "+34 699 99 99 99", Role.MODERATOR) is None


async def test_number_without_a_country_code_is_refused(settings):
    with pytest.raises(SystemExit, match="country code"):
        await set_role(settings, "612345678", Role.MODERATOR)
