from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.enums import MessageKind
from app.schemas.base import Page, Schema
from app.schemas.call import Call
from app.schemas.errors import ErrorResponse
from app.schemas.fields import Language, NotBlank, Trimmed, WithoutNul
from app.schemas.translation import TranslatedText

SequenceNumber = Annotated[int, Field(ge=0, le=2**30)]


class MessageSendRequest(Schema):
    """The payload of the `message:send` socket event."""

    id: UUID
    conversation_id: UUID
    text: Annotated[str, Trimmed, Field(max_length=2000), WithoutNul, NotBlank]
    language: Language


class ChatMessage(Schema):
    """A text message has `text`, translated into its recipient's language for both members.

    Every other kind has `callProposal`, in the proposal's current state.
    """

    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    kind: MessageKind
    text: TranslatedText | None
    call_proposal_id: UUID | None
    call_proposal: Call | None
    # Always false for the sender.
    scam_warning: bool
    created_at: datetime


class MessageSendAck(Schema):
    """The acknowledgement of `message:send`. Exactly one field is set."""

    message: ChatMessage | None = None
    error: ErrorResponse | None = None


class MessagePageRequest(Schema):
    """With neither sequence, the page holds the newest messages."""

    after_sequence: SequenceNumber | None = None
    before_sequence: SequenceNumber | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 50


class MessagePage(Page[ChatMessage]):
    """`items` ascend by sequence. `nextCursor` is the sequence from which to continue."""


class ReadReceiptRequest(Schema):
    sequence: SequenceNumber
