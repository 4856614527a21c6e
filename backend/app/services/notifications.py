"""Push notifications. They contain no message text, so a locked screen shows nothing private."""

import asyncio
import logging
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, func, select

from app.adapters import AdapterError, PushNotification, PushSender
from app.clock import get_now
from app.localization import get_text
from app.models import AuthSession, Match, User
from app.services.accounts.local_time import is_within_active_hours
from app.services.adapter_calls import call_adapter
from app.services.chat.conversations import select_conversations
from app.services.safety.visibility import VIEWER_ID, build_visibility_filter
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)


class NotificationKind(StrEnum):
    LIKE = auto()
    MATCH = auto()
    MESSAGE = auto()


@dataclass(frozen=True)
class NotificationRequest:
    kind: NotificationKind
    recipient_id: UUID
    sender_id: UUID
    conversation_id: UUID | None


_SELECT_RECIPIENTS: Select[User, Any] = (
    select(User, func.array_agg(AuthSession.push_token.distinct()))
    .join(AuthSession)
    .where(User.id == any_(bindparam("user_ids")))
    .where(AuthSession.push_token.is_not(None), AuthSession.expires_at > bindparam("now"))
    .group_by(User.id)
)
_SELECT_SENDER_NAME = select(User.name).where(
    User.id == bindparam("sender_id"), build_visibility_filter(VIEWER_ID)
)
_SELECT_PARTNER_NAME = select_conversations(User.name).where(
    Match.id == bindparam("conversation_id")
)


def enqueue_notification(
    uow: UnitOfWork,
    kind: NotificationKind,
    recipient_id: UUID,
    sender_id: UUID,
    conversation_id: UUID | None,
) -> None:
    if uow.adapters.push_sender is not None:
        request = NotificationRequest(kind, recipient_id, sender_id, conversation_id)
        uow.enqueue_batch_item(TaskName.SEND_NOTIFICATIONS, request)


async def send_notifications(uow: UnitOfWork, batch: list[NotificationRequest]) -> None:
    """Notify each device of each recipient once. A failure is logged and not retried."""
    push_sender = uow.adapters.push_sender
    if push_sender is None:
        return
    requests_by_recipient_id = defaultdict(list)
    for request in batch:
        requests_by_recipient_id[request.recipient_id].append(request)
    recipients = await uow.session.execute(
        _SELECT_RECIPIENTS, {"user_ids": list(requests_by_recipient_id), "now": get_now()}
    )

    pushes = []
    for recipient, push_tokens in recipients:
        for request in requests_by_recipient_id[recipient.id]:
            if notification := await _prepare_notification(uow, recipient, request):
                pushes += [(recipient.id, push_token, notification) for push_token in push_tokens]
    await uow.commit()
    await asyncio.gather(*(_send_push(uow, push_sender, *push) for push in pushes))


async def _prepare_notification(
    uow: UnitOfWork, recipient: User, request: NotificationRequest
) -> PushNotification | None:
    # The name is selected only if the sender is still visible, and the match is still active.
    sender_name = await uow.session.scalar(
        _SELECT_PARTNER_NAME if request.conversation_id else _SELECT_SENDER_NAME,
        {
            "viewer_id": recipient.id,
            "sender_id": request.sender_id,
            "conversation_id": request.conversation_id,
        },
    )
    if sender_name is None or not _is_kind_enabled(recipient, request.kind):
        return None
    return _build_notification(request.kind, recipient, sender_name, request.conversation_id)


async def _send_push(
    uow: UnitOfWork,
    push_sender: PushSender,
    recipient_id: UUID,
    push_token: str,
    notification: PushNotification,
) -> None:
    try:
        await call_adapter(uow, push_sender.send_notification(push_token, notification))
    except AdapterError as error:
        logger.warning("A notification to user %s failed: %s", recipient_id, error)


def _is_kind_enabled(recipient: User, kind: NotificationKind) -> bool:
    return {
        NotificationKind.LIKE: recipient.notify_likes,
        NotificationKind.MATCH: recipient.notify_matches,
        NotificationKind.MESSAGE: recipient.notify_messages,
    }[kind]


def _build_notification(
    kind: NotificationKind, recipient: User, sender_name: str, conversation_id: UUID | None
) -> PushNotification:
    data = {"kind": kind.value}
    placeholders = {}
    # Only paying members may learn who liked them, so a like identifies no sender.
    if kind is not NotificationKind.LIKE:
        data["conversationId"] = str(conversation_id)
        placeholders["name"] = sender_name
    return PushNotification(
        title=get_text(recipient.language, f"push.{kind}Title", **placeholders),
        body=get_text(recipient.language, f"push.{kind}Body", **placeholders),
        data=data,
        silent=recipient.quiet_hours_enabled and not is_within_active_hours(recipient, get_now()),
    )
