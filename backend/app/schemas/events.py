"""Payloads of the socket events that the server emits to a member's room."""

from typing import ClassVar
from uuid import UUID

from app.schemas.base import Schema
from app.schemas.match import MatchSummary
from app.schemas.message import ChatMessage
from app.schemas.translation import TranslatedText


class ServerEvent(Schema):
    event_name: ClassVar[str]


class MessageNewEvent(ServerEvent, ChatMessage):
    """`message:new`: sent to both members, so that the sender's other devices receive it too."""

    event_name = "message:new"


class MessageTranslatedEvent(ServerEvent):
    """`message:translated`: the translation of a message is done or has failed."""

    event_name = "message:translated"
    id: UUID
    conversation_id: UUID
    text: TranslatedText


class TranslationReadyEvent(ServerEvent):
    """`translation:ready`: other texts that a response left pending are done or have failed."""

    event_name = "translation:ready"
    translations: list[TranslatedText]


class MatchNewEvent(ServerEvent, MatchSummary):
    """`match:new`: sent to both members."""

    event_name = "match:new"


class MatchEndedEvent(ServerEvent):
    """`match:ended`: the match is no longer visible. It never states the cause."""

    event_name = "match:ended"
    id: UUID


class LikeNewEvent(ServerEvent):
    """`like:new`: the Likes page has changed. It does not identify the sender."""

    event_name = "like:new"
    priority: bool


class AccountUpdatedEvent(ServerEvent):
    """`account:updated`: a moderator or a task has changed the result of `GET /me`."""

    event_name = "account:updated"
