"""Push notifications. They contain no message text, so a locked screen shows nothing private."""

import logging
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam, select

from app.adapters import AdapterError, PushNotification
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


_SELECT_PUSH_TOKENS = select(AuthSession.push_token).where(
    AuthSession.user_id == bindparam("user_id"), AuthSession.expires_at > bindparam("now")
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
        uow.enqueue_task(
            TaskName.SEND_NOTIFICATION,
            kind=kind,
            recipient_id=recipient_id,
            sender_id=sender_id,
            conversation_id=conversation_id,
        )


async def send_notification(
    uow: UnitOfWork,
    kind: NotificationKind,
    recipient_id: UUID,
    sender_id: UUID,
    conversation_id: UUID | None,
) -> None:
    """Notify each device of the recipient once. A failure is logged and not retried."""
    push_sender = uow.adapters.push_sender
    stored_tokens = await uow.session.scalars(
        _SELECT_PUSH_TOKENS, {"user_id": recipient_id, "now": get_now()}
    )
    push_tokens = {token for token in stored_tokens if token}
    if push_sender is None or not push_tokens:
        return

    recipient = await uow.session.get_one(User, recipient_id)
    # The name is selected only if the sender is still visible, and the match is still active.
    sender_name = await uow.session.scalar(
        _SELECT_PARTNER_NAME if conversation_id else _SELECT_SENDER_NAME,
        {"viewer_id": recipient_id, "sender_id": sender_id, "conversation_id": conversation_id},
    )
    if sender_name is None or not _is_kind_enabled(recipient, kind):
        return

    notification = _build_notification(kind, recipient, sender_name, conversation_id)
    await uow.commit()
    for push_token in push_tokens:
        try:
            await call_adapter(uow, push_sender.send_notification(push_token, notification))
        except AdapterError as error:
            logger.warning("The %s notification to user %s failed: %s", kind, recipient_id, error)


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
