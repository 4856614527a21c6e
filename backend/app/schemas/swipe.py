from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import Page, Schema
from app.schemas.fields import EmptyAsNone, NotBlank, Trimmed, WithoutNul
from app.schemas.match import MatchSummary
from app.schemas.profile import PublicProfile
from app.schemas.translation import TranslatedText

Comment = Annotated[str, Trimmed, Field(max_length=200), WithoutNul, NotBlank]


class PassRequest(Schema):
    to_user_id: UUID


class LikeRequest(Schema):
    to_user_id: UUID
    comment: Annotated[Comment | None, EmptyAsNone] = None
    priority: bool = False


class LikeResult(Schema):
    match: MatchSummary | None


class BlurredLike(Schema):
    """What a free member receives. `preview` is a data URI of a few pixels."""

    priority: bool
    preview: str


class IncomingLike(Schema):
    id: UUID
    priority: bool
    profile: PublicProfile
    comment: TranslatedText | None
    scam_warning: bool


class LikesPage(Page[IncomingLike | BlurredLike]):
    total_count: int
