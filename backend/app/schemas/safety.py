from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.enums import ReportContext, ReportReason
from app.schemas.base import Schema
from app.schemas.fields import EmptyAsNone, NotBlank, Trimmed, WithoutNul

Note = Annotated[str, Trimmed, Field(max_length=500), WithoutNul, NotBlank]


class ReportRequest(Schema):
    reported_id: UUID
    context: ReportContext
    reason: ReportReason
    note: Annotated[Note | None, EmptyAsNone] = None


class BlockRequest(Schema):
    blocked_id: UUID


class BlockedMember(Schema):
    user_id: UUID
    name: str
    created_at: datetime
