"""Turns a proven phone number or Apple id into a session, and into an account the first time."""

import hmac
from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from app.config import Settings
from app.models import Allowance, BannedIdentity, Preferences, User
from app.services.auth.sessions import build_ban_error, create_session
from app.services.moderation.sanctions import restore_suspension
from app.unit_of_work import UnitOfWork


def hash_identity(settings: Settings, identity: str) -> str:
    """The hash is keyed, because there are few enough phone numbers to try them all."""
    key = settings.identity_hash_key.get_secret_value().encode()
    return hmac.digest(key, identity.encode(), "sha256").hex()


async def sign_in_identity(
    uow: UnitOfWork, column: InstrumentedAttribute[str | None], identity: str
) -> str:
    """Return a token for the user whose `column` (phone or Apple subject) equals `identity`."""
    identity_hash = hash_identity(uow.settings, identity)
    ban = await uow.session.get(BannedIdentity, identity_hash)
    if ban is not None:
        raise build_ban_error(uow.settings, HTTPStatus.FORBIDDEN, ban.reason)

    user_id = await uow.session.scalar(
        insert(User)
        .values({column: identity, User.identity_hash: identity_hash})
        .on_conflict_do_nothing(index_elements=[column])
        .returning(User.id)
    )
    if user_id is None:
        user_id = (await uow.session.scalars(select(User.id).where(column == identity))).one()
    else:
        uow.session.add_all([Preferences(user_id=user_id), Allowance(user_id=user_id)])
        await restore_suspension(uow, user_id, identity_hash)
    return await create_session(uow, user_id)
