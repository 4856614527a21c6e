import pytest
from sqlalchemy import func, select

from app.models import User
from dev.prepare import prepare_database
from dev.seed.content import MEMBERS
from dev.seed.photos import convert_demo_photo, list_demo_photo_paths
from tests.support.requests import list_items


@pytest.fixture(autouse=True)
def reuse_one_converted_photo(monkeypatch):
    """Converting all 147 portraits would take most of these tests' time."""
    image = convert_demo_photo(list_demo_photo_paths("yuki")[0])
    monkeypatch.setattr("dev.seed.members.convert_demo_photo", lambda _path: image)


@pytest.fixture
def count_users(begin_uow):
    async def count_users():
        async with begin_uow() as uow:
            return await uow.session.scalar(select(func.count(User.id)))

    return count_users


async def test_seed_fills_an_empty_database_once(settings, count_users):
    for _ in range(2):
        await prepare_database(settings, reset=False)

    assert await count_users() == 49


async def test_seed_leaves_a_database_with_a_member_unchanged(settings, create_member, count_users):
    await create_member()

    await prepare_database(settings, reset=False)

    assert await count_users() == 1


async def test_seed_fills_the_three_moderator_queues(settings, client, sign_in_by_phone):
    await prepare_database(settings, reset=False)

    await sign_in_by_phone(MEMBERS["robin"].phone)

    for queue in ("reports", "photos", "verifications"):
        assert await list_items(client, f"/moderation/{queue}"), f"The {queue} queue is empty"


@pytest.mark.parametrize(
    ("variable", "url_template"),
    [("DATABASE_URL", "postgresql://{}/same_moon"), ("REDIS_URL", "redis://{}")],
)
async def test_unreachable_service_gives_one_line_that_names_its_variable(
    settings, closed_address, variable, url_template
):
    overrides = {variable.lower(): url_template.format(closed_address)}

    with pytest.raises(SystemExit) as exit_info:
        await prepare_database(settings.model_copy(update=overrides), reset=False)

    [line] = str(exit_info.value).splitlines()
    assert variable in line
