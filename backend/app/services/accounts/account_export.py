"""Collects the data that a member downloads from Settings."""

import base64
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select

from app.models import (
    AuthSession,
    Block,
    CallProposal,
    Like,
    Match,
    MatchParticipant,
    Message,
    Pass,
    Purchase,
    Report,
    User,
    VerificationAttempt,
)
from app.models.enums import MessageKind, PhotoSize
from app.schemas.export import AccountExport
from app.services.accounts.own_account import build_account
from app.services.photos import storage
from app.services.rate_limits import enforce_rate_limit
from app.unit_of_work import UnitOfWork


async def export_account(uow: UnitOfWork, user: User) -> AccountExport:
    await enforce_rate_limit(uow, uow.settings.export_rate_limit, "export", user.id)
    account = await build_account(uow, user)

    records = {}
    for kind, query in _build_record_queries(user.id).items():
        rows = (await uow.session.execute(query)).mappings()
        records[kind] = [{to_camel(name): value for name, value in row.items()} for row in rows]

    return AccountExport(
        created_at=user.created_at,
        last_active_at=user.last_active_at,
        account=account,
        photo_files={str(photo.id): await _encode_photo(uow, photo.id) for photo in account.photos},
        records=records,
    )


async def _encode_photo(uow: UnitOfWork, photo_id: UUID) -> str:
    content = await storage.read_file(uow, storage.build_photo_key(photo_id, PhotoSize.FULL))
    return f"data:image/jpeg;base64,{base64.b64encode(content).decode()}"


def _build_record_queries(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    match_ids = select(MatchParticipant.match_id).where(MatchParticipant.user_id == user_id)
    return {
        "sessions": select(AuthSession.created_at).where(AuthSession.user_id == user_id),
        "likes": select(Like.to_user_id, Like.comment, Like.priority, Like.created_at).where(
            Like.from_user_id == user_id
        ),
        "passes": select(Pass.to_user_id, Pass.created_at).where(Pass.from_user_id == user_id),
        # `Match.state` is left out because it would reveal a block.
        "matches": select(Match.id, Match.created_at, Match.ended_at).where(
            Match.id.in_(match_ids)
        ),
        "messages": (
            select(Message.conversation_id, Message.text, Message.language, Message.created_at)
            .where(Message.conversation_id.in_(match_ids))
            .where(Message.sender_id == user_id, Message.kind == MessageKind.TEXT)
            .order_by(Message.conversation_id, Message.sequence)
        ),
        "callProposals": select(CallProposal.conversation_id, CallProposal.starts_at).where(
            CallProposal.conversation_id.in_(match_ids), CallProposal.proposer_id == user_id
        ),
        "purchases": select(
            Purchase.product_id, Purchase.store_transaction_id, Purchase.purchased_at
        ).where(Purchase.user_id == user_id),
        "blocks": select(Block.blocked_id, Block.created_at).where(Block.blocker_id == user_id),
        "reports": select(Report.reported_id, Report.reason, Report.note, Report.created_at).where(
            Report.reporter_id == user_id
        ),
        "verificationAttempts": select(
            VerificationAttempt.result, VerificationAttempt.created_at
        ).where(VerificationAttempt.user_id == user_id),
    }
