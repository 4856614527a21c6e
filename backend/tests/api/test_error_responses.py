from unittest.mock import AsyncMock

import pytest


async def test_validation_error_names_each_invalid_field(client):
    response = await client.post("/auth/phone/code", json={"language": "xx"})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert response.json()["fields"] == {
        "phone": "Field required",
        "language": "Not a supported language",
    }


async def test_invalid_list_item_is_named_by_its_list(create_member):
    member = await create_member()
    preferences = {"countries": ["ES", "XX"], "ageMin": 20, "ageMax": 30, "genders": ["man"]}

    response = await member.put("/preferences", json=preferences)

    assert list(response.json()["fields"]) == ["countries"]


async def test_malformed_json_is_named_as_the_body(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/phone/code", content="{", headers=headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


@pytest.mark.parametrize("cursor", ["text", "é", "W10"])
async def test_malformed_cursor_is_named(create_member, cursor):
    member = await create_member()

    response = await member.get("/matches", params={"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


async def test_cursor_with_the_sort_key_of_another_route_is_named(create_member):
    member, *_ = [await create_member() for _ in range(3)]
    feed_page = (await member.get("/feed", params={"limit": 1})).json()

    response = await member.get("/matches", params={"cursor": feed_page["nextCursor"]})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/auth/apple", "method_not_allowed")]
)
async def test_routing_error_has_a_code(client, path, expected_code):
    assert (await client.get(path)).json()["code"] == expected_code


async def test_unhandled_exception_reveals_no_detail(client, adapters, monkeypatch):
    monkeypatch.setattr(adapters.code_sender, "send_code", AsyncMock(side_effect=KeyError("key")))

    response = await client.post("/auth/phone/code", json={"phone": "+34612345678"})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal error"}
