"""Reads the seed's data files. Their texts are model-written and model-translated."""

from pathlib import Path

from pydantic import TypeAdapter

from app.models.enums import (
    DistanceApproach,
    Gender,
    LookingFor,
    ReportContext,
    ReportReason,
    Role,
    Tier,
)
from app.schemas.base import Schema

DATA_DIRECTORY = Path(__file__).with_name("data")

# Maps a language code to the text in that language. It includes the author's language.
TextByLanguage = dict[str, str]


class SeedMember(Schema):
    key: str
    phone: str
    # Set only for a test login: the description that the dev panel shows.
    login: str | None = None
    role: Role = Role.MEMBER
    tier: Tier
    verified: bool
    name: str
    age: int
    gender: Gender
    interested_in: list[Gender]
    home_country: str
    language: str
    time_zone: str
    interests: list[str]
    looking_for: LookingFor
    distance_approach: DistanceApproach
    distance_text: TextByLanguage
    photo_count: int = 3
    likes_used_today: int = 0
    boost_balance: int = 0
    priority_like_balance: int = 0


class SeedLike(Schema):
    sender: str
    recipient: str
    priority: bool
    comment: TextByLanguage | None
    minutes_ago: int


class SeedMessage(Schema):
    sender: str
    text: TextByLanguage
    minutes_ago: int
    unread: bool


class SeedMatch(Schema):
    members: tuple[str, str]
    minutes_ago: int
    messages: list[SeedMessage]


class SeedReport(Schema):
    reporter: str
    reported: str
    context: ReportContext
    reason: ReportReason
    note: TextByLanguage | None
    minutes_ago: int


class SeedActivity(Schema):
    """Members are referred to by `SeedMember.key`."""

    likes: list[SeedLike]
    matches: list[SeedMatch]
    reports: list[SeedReport]
    pending_photos: list[str]
    pending_verifications: list[str]


MEMBERS = {
    member.key: member
    for member in TypeAdapter(list[SeedMember]).validate_json(
        (DATA_DIRECTORY / "members.json").read_bytes()
    )
}
ACTIVITY = SeedActivity.model_validate_json((DATA_DIRECTORY / "activity.json").read_bytes())
REPLIES = TypeAdapter(list[TextByLanguage]).validate_json(
    (DATA_DIRECTORY / "replies.json").read_bytes()
)
