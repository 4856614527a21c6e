from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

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
    starts_at: AwareDatetime


class CallUpdateRequest(Schema):
    state: Literal[CallState.ACCEPTED, CallState.DECLINED, CallState.CANCELLED]
