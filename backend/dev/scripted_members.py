"""Lets one person try the app: seeded members other than the test logins like back and reply.

`npm run dev` starts this process. The tests do not.
"""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select

from app.clock import get_now
from app.config import Settings, load_settings
from app.errors import ApiError
from app.models import Like, Match, MatchParticipant, Message, User
from app.models.enums import CallState, LikeState, MatchState, MessageKind, UserStatus
from app.runtime import create_runtime
from app.schemas.message import MessageSendRequest
from app.schemas.swipe import LikeRequest
from app.services.chat.calls import update_call
from app.services.chat.messages import send_message
from app.services.discovery.swipes import create_like
from app.unit_of_work import UnitOfWork, begin_unit_of_work
from dev.fakes import create_fake_adapters
from dev.logs import configure_dev_logging
from dev.seed.content import MEMBERS, REPLIES
from dev.seed.translations import cache_translations
from dev.settings import DevSettings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2
# Seeded activity is backdated by more than this, so it gets no response.
MAX_ACTIVITY_AGE = timedelta(seconds=30)

_IS_SCRIPTED = User.phone.in_([member.phone for member in MEMBERS.values() if not member.login]) & (
    User.status == UserStatus.ACTIVE
)


async def return_likes(uow: UnitOfWork) -> None:
    rows = await uow.session.execute(
        select(User, Like.from_user_id)
        .join(Like, Like.to_user_id == User.id)
        .where(
            _IS_SCRIPTED,
            Like.state == LikeState.PENDING,
            Like.created_at > get_now() - MAX_ACTIVITY_AGE,
        )
    )
    for user, sender_id in rows:
        # A block or the daily limit refuses a scripted member like any other.
        with suppress(ApiError):
            await create_like(uow, user, LikeRequest(to_user_id=sender_id))


async def answer_messages(uow: UnitOfWork) -> None:
    rows = await uow.session.execute(
        select(User, Message)
        .select_from(User)
        .join(MatchParticipant, MatchParticipant.user_id == User.id)
        .join(Match, Match.id == MatchParticipant.match_id)
        .join(Message, Message.conversation_id == Match.id)
        .where(
            _IS_SCRIPTED,
            Match.state == MatchState.ACTIVE,
            Message.sequence == Match.last_sequence,
            Message.sender_id != User.id,
            Message.created_at > get_now() - MAX_ACTIVITY_AGE,
        )
    )
    for user, message in rows:
        with suppress(ApiError):
            if message.kind is MessageKind.TEXT:
                await _send_next_reply(uow, user, message)
            elif message.kind is MessageKind.CALL_PROPOSED and message.call_proposal_id:
                await update_call(uow, user, message.call_proposal_id, CallState.ACCEPTED)


async def _send_next_reply(uow: UnitOfWork, user: User, message: Message) -> None:
    sent_count = await uow.session.scalar(
        select(func.count()).where(
            Message.conversation_id == message.conversation_id,
            Message.sender_id == user.id,
            Message.text.in_([reply[user.language] for reply in REPLIES]),
        )
    )
    if unsent_replies := REPLIES[sent_count:]:
        await cache_translations(uow, unsent_replies[0], user.language)
        request = MessageSendRequest(
            id=uuid4(),
            conversation_id=message.conversation_id,
            text=unsent_replies[0][user.language],
            language=user.language,
        )
        await send_message(uow, user, request)


async def run_scripted_members(settings: Settings) -> None:
    runtime = create_runtime(settings, create_fake_adapters(settings), pre_ping=True)
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        try:
            async with begin_unit_of_work(runtime) as uow:
                await answer_messages(uow)
                await return_likes(uow)
        except Exception:
            logger.exception("Polling failed; retrying in %s seconds", POLL_INTERVAL_SECONDS)


if __name__ == "__main__":
    configure_dev_logging()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_scripted_members(load_settings(DevSettings)))
