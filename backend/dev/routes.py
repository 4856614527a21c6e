"""Unauthenticated routes for the dev panel and the browser tests."""

import secrets
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from pydantic.alias_generators import to_snake

from app.errors import NotFoundError
from app.models import User
from app.routes.dependencies import Uow
from app.schemas.auth import SessionToken
from app.schemas.base import Schema
from app.services.auth.identities import sign_in_identity
from app.services.auth.phone_numbers import normalize_phone
from app.services.auth.sessions import create_session
from dev import fakes
from dev.seed.content import MEMBERS, SeedMember
from dev.seed.members import insert_member
from dev.seed.photos import list_demo_photo_paths

router = APIRouter(prefix="/dev")


class Login(Schema):
    key: str
    name: str
    description: str
    phone: str
    thumbnail_url: str


class SentCode(Schema):
    code: str


class CreatedMember(SessionToken):
    id: UUID
    name: str
    phone: str
    language: str
    time_zone: str


def _get_seed_member(key: str) -> SeedMember:
    if key not in MEMBERS:
        raise NotFoundError(f"Demo member {key} was not found")
    return MEMBERS[key]


@router.get("/logins")
async def list_logins() -> list[Login]:
    return [
        Login(
            key=member.key,
            name=member.name,
            description=member.login,
            phone=member.phone,
            thumbnail_url=f"/dev/photos/{list_demo_photo_paths(member.key)[0].name}",
        )
        for member in MEMBERS.values()
        if member.login
    ]


@router.post("/logins/{key}")
async def sign_in_as_member(uow: Uow, key: str) -> SessionToken:
    return SessionToken(token=await sign_in_identity(uow, User.phone, _get_seed_member(key).phone))


@router.get("/codes")
async def get_sent_code(uow: Uow, phone: str | None = None) -> SentCode:
    """Return the last code sent to `phone`, or to any number."""
    # An unescaped plus sign in a query string arrives as a space.
    number = normalize_phone(f"+{phone.strip(' +')}") if phone else None
    code = await fakes.get_sent_code(uow.runtime.redis, number)
    if code is None:
        raise NotFoundError("No code has been sent")
    return SentCode(code=code)


@router.get("/fakes")
async def get_fake_controls(uow: Uow) -> fakes.FakeControls:
    return await fakes.get_controls(uow.runtime.redis)


@router.patch("/fakes")
async def update_fake_controls(uow: Uow, changes: fakes.FakeControls) -> fakes.FakeControls:
    return await fakes.update_controls(
        uow.runtime.redis, **{name: getattr(changes, name) for name in changes.model_fields_set}
    )


@router.post("/members/{key}")
async def copy_member(uow: Uow, key: str, overrides: dict[str, Any]) -> CreatedMember:
    """Create an account from a demo member. `overrides` holds fields of `SeedMember`."""
    values = dict(_get_seed_member(key)) | {"phone": f"+3461{secrets.randbelow(10**7):07}"}
    values |= {to_snake(name): value for name, value in overrides.items()}
    member = SeedMember.model_validate(values, extra="forbid")
    user = await insert_member(uow, member)
    token = await create_session(uow, user.id)
    return CreatedMember.model_validate(dict(member) | {"id": user.id, "token": token})
