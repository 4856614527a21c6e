"""Enumerations shared by the tables and the API. Each value is its lower-case name."""

from enum import StrEnum, auto


class Role(StrEnum):
    MEMBER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    BANNED = auto()
    DELETED = auto()


class Tier(StrEnum):
    FREE = auto()
    PLUS = auto()
    UNLIMITED = auto()


class Gender(StrEnum):
    WOMAN = auto()
    MAN = auto()
    NONBINARY = auto()


class LookingFor(StrEnum):
    RELATIONSHIP = auto()
    FRIENDSHIP = auto()
    MARRIAGE = auto()
    NOT_SURE = auto()


class DistanceApproach(StrEnum):
    VISIT_OFTEN = auto()
    OPEN_TO_RELOCATE = auto()
    TAKE_IT_SLOW = auto()


class VerificationStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    FAILED = auto()


class VerificationResult(StrEnum):
    PENDING = auto()
    PASS = auto()
    FAIL = auto()


class PhotoModeration(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoRejectReason(StrEnum):
    TOO_SMALL = auto()
    BLANK = auto()
    TOO_NARROW = auto()
    INAPPROPRIATE = auto()
    NO_FACE = auto()
    NOT_YOU = auto()


class LikeState(StrEnum):
    PENDING = auto()
    MATCHED = auto()
    PASSED = auto()


class MatchState(StrEnum):
    ACTIVE = auto()
    UNMATCHED = auto()
    BLOCKED = auto()


class MessageKind(StrEnum):
    TEXT = auto()
    CALL_PROPOSED = auto()
    CALL_ACCEPTED = auto()
    CALL_DECLINED = auto()
    CALL_CANCELLED = auto()


class CallState(StrEnum):
    PROPOSED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()


class TranslationStatus(StrEnum):
    SKIPPED = auto()
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class PickReasonKind(StrEnum):
    SHARED_INTERESTS = auto()
    SAME_LOOKING_FOR = auto()
    SAME_DISTANCE_APPROACH = auto()
    OVERLAPPING_HOURS = auto()
    RECENTLY_ACTIVE = auto()


class ProductId(StrEnum):
    PLUS_MONTHLY = auto()
    UNLIMITED_MONTHLY = auto()
    BOOSTS_1 = auto()
    BOOSTS_5 = auto()
    PRIORITY_LIKES_5 = auto()
    PRIORITY_LIKES_15 = auto()


class PurchaseType(StrEnum):
    SUBSCRIPTION = auto()
    CONSUMABLE = auto()


class ReportContext(StrEnum):
    PROFILE = auto()
    CHAT = auto()


class ReportReason(StrEnum):
    FAKE_PROFILE = auto()
    HARASSMENT = auto()
    SCAM = auto()
    INAPPROPRIATE_PHOTO = auto()
    UNDERAGE = auto()
    OTHER = auto()


class ReportState(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class ReportAction(StrEnum):
    DISMISS = auto()
    WARN = auto()
    REMOVE_PHOTO = auto()
    SUSPEND = auto()
    BAN = auto()


class ModerationAction(StrEnum):
    """The actions of the audit log: every `ReportAction`, and the decisions outside reports."""

    DISMISS = auto()
    WARN = auto()
    REMOVE_PHOTO = auto()
    SUSPEND = auto()
    BAN = auto()
    APPROVE_PHOTO = auto()
    REJECT_PHOTO = auto()
    APPROVE_VERIFICATION = auto()
    REJECT_VERIFICATION = auto()
    LIFT_SUSPENSION = auto()


class NoticeKind(StrEnum):
    WARNING = auto()
    PHOTO_REMOVED = auto()
