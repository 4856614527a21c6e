"""Inserts backdated likes, matches and messages."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from itertools import permutations

from app.clock import get_now
from app.models import Like, Match, MatchParticipant, Message, User
from app.models.enums import LikeState
from app.services.safety.scam_detection import contains_payment_details
from app.unit_of_work import UnitOfWork
from dev.seed.content import SeedLike, SeedMatch
from dev.seed.translations import cache_translations


def get_past_time(minutes_ago: int) -> datetime:
    return get_now() - timedelta(minutes=minutes_ago)


async def insert_like(uow: UnitOfWork, users: Mapping[str, User], seed: SeedLike) -> None:
    sender = users[seed.sender]
    like = Like(
        from_user_id=sender.id,
        to_user_id=users[seed.recipient].id,
        priority=seed.priority,
        created_at=get_past_time(seed.minutes_ago),
    )
    if seed.comment:
        like.comment, like.comment_language = seed.comment[sender.language], sender.language
        await cache_translations(uow, seed.comment, sender.language)
    uow.session.add(like)


async def insert_match(uow: UnitOfWork, users: Mapping[str, User], seed: SeedMatch) -> None:
    match = Match(created_at=get_past_time(seed.minutes_ago), last_sequence=len(seed.messages))
    uow.session.add(match)
    await uow.session.flush()
    _insert_participants(uow, users, seed, match)
    await _insert_messages(uow, users, seed, match)


def _insert_participants(
    uow: UnitOfWork, users: Mapping[str, User], seed: SeedMatch, match: Match
) -> None:
    last_activity = seed.messages[-1] if seed.messages else seed
    for key, partner_key in permutations(seed.members):
        user_id, partner_id = users[key].id, users[partner_key].id
        unread_count = sum(message.unread and message.sender != key for message in seed.messages)
        uow.session.add(Like(from_user_id=user_id, to_user_id=partner_id, state=LikeState.MATCHED))
        uow.session.add(
            MatchParticipant(
                match_id=match.id,
                user_id=user_id,
                partner_id=partner_id,
                last_read_sequence=len(seed.messages) - unread_count,
                unread_count=unread_count,
                last_activity_at=get_past_time(last_activity.minutes_ago),
            )
        )


async def _insert_messages(
    uow: UnitOfWork, users: Mapping[str, User], seed: SeedMatch, match: Match
) -> None:
    for sequence, message in enumerate(seed.messages, start=1):
        sender = users[message.sender]
        text = message.text[sender.language]
        await cache_translations(uow, message.text, sender.language)
        uow.session.add(
            Message(
                conversation_id=match.id,
                sequence=sequence,
                sender_id=sender.id,
                text=text,
                language=sender.language,
                has_payment_details=contains_payment_details(text),
                created_at=get_past_time(message.minutes_ago),
            )
        )
