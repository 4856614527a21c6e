import pytest
from pydantic_core import to_jsonable_python

from tests.support.members import DEFAULT_PROFILE


async def save_name(member, name):
    return await member.put("/profile", json=to_jsonable_python(DEFAULT_PROFILE | {"name": name}))


@pytest.mark.parametrize("name", ["José\nLuis", "José\tLuis", "José\u00a0Luis", " José   Luis "])
async def test_pasted_name_is_stored_as_one_line(create_member, name):
    response = await save_name(await create_member(), name)

    assert response.json()["profile"]["name"] == "José Luis"


async def test_name_with_a_control_character_is_refused(create_member):
    response = await save_name(await create_member(), "\x1b[32mJosé")

    assert response.json()["fields"] == {"name": "Text contains a control character"}


@pytest.mark.parametrize("name", ["\u202aJosé\u202c", "José\u202e", "\u2067José"])
async def test_name_is_stored_without_direction_controls(create_member, name):
    response = await save_name(await create_member(), name)

    assert response.json()["profile"]["name"] == "José"
