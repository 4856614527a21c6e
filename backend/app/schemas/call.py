from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.models.enums import CallState
from app.schemas.base import Schema


class Call(Schema):
    id: UUID
    conversation_id: UUID
    proposer_id: UUID
    starts_at: datetime
    state: CallState


class UpcomingCall(Call):
    partner_name: str


class CallProposalRequest(Schema):
    # Near the year 9999, the conversion to UTC overflows.
    starts_at: Annotated[AwareDatetime, Field(lt=datetime(3000, 1, 1, tzinfo=UTC))]


class CallUpdateRequest(Schema):
    state: Literal[CallState.ACCEPTED, CallState.DECLINED, CallState.CANCELLED]
