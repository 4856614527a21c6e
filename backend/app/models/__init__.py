"""SQLAlchemy tables. Importing this package registers all of them on `Base.metadata`."""

from app.models.auth import AuthSession, BannedIdentity, SignInCode
from app.models.base import Base
from app.models.billing import Allowance, BoostActivation, Purchase
from app.models.match import Match, MatchParticipant
from app.models.message import CallProposal, Message
from app.models.photo import Photo
from app.models.picks import DailyPicks
from app.models.preferences import Preferences
from app.models.safety import Block, ModerationLogEntry, Notice, Report
from app.models.storage import FileDeletion
from app.models.swipe import Like, Pass
from app.models.translation import Translation
from app.models.user import User
from app.models.verification import VerificationAttempt

__all__ = [
    "Allowance",
    "AuthSession",
    "BannedIdentity",
    "Base",
    "Block",
    "BoostActivation",
    "CallProposal",
    "DailyPicks",
    "FileDeletion",
    "Like",
    "Match",
    "MatchParticipant",
    "Message",
    "ModerationLogEntry",
    "Notice",
    "Pass",
    "Photo",
    "Preferences",
    "Purchase",
    "Report",
    "SignInCode",
    "Translation",
    "User",
    "VerificationAttempt",
]
