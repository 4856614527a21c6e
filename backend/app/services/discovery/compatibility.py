"""How well two members suit each other: the rank and the stated reason of a Daily Pick."""

from datetime import datetime

from app.models import User
from app.models.enums import PickReasonKind
from app.schemas.picks import PickReason
from app.services.accounts.local_time import calculate_overlap_minutes

# Points per shared interest, per equal answer, and per whole overlapping hour.
POINTS_PER_UNIT = {
    PickReasonKind.SHARED_INTERESTS: 8,
    PickReasonKind.SAME_LOOKING_FOR: 14,
    PickReasonKind.SAME_DISTANCE_APPROACH: 10,
    PickReasonKind.OVERLAPPING_HOURS: 1,
}
_KINDS_WITH_COUNT = {PickReasonKind.SHARED_INTERESTS, PickReasonKind.OVERLAPPING_HOURS}


def calculate_compatibility(viewer: User, candidate: User, now: datetime) -> int:
    unit_counts = _count_units(viewer, candidate, now)
    return sum(POINTS_PER_UNIT[kind] * count for kind, count in unit_counts.items())


def build_pick_reason(viewer: User, candidate: User, now: datetime) -> PickReason:
    """Return the factor that contributes the most points."""
    unit_counts = _count_units(viewer, candidate, now)
    kind = max(unit_counts, key=lambda kind: POINTS_PER_UNIT[kind] * unit_counts[kind])
    if unit_counts[kind] == 0:
        return PickReason(kind=PickReasonKind.RECENTLY_ACTIVE)
    return PickReason(kind=kind, count=unit_counts[kind] if kind in _KINDS_WITH_COUNT else None)


def _count_units(viewer: User, candidate: User, now: datetime) -> dict[PickReasonKind, int]:
    return {
        PickReasonKind.SHARED_INTERESTS: len(set(viewer.interests) & set(candidate.interests)),
        PickReasonKind.SAME_LOOKING_FOR: int(viewer.looking_for is candidate.looking_for),
        PickReasonKind.SAME_DISTANCE_APPROACH: int(
            viewer.distance_approach is candidate.distance_approach
        ),
        PickReasonKind.OVERLAPPING_HOURS: calculate_overlap_minutes(viewer, candidate, now) // 60,
    }
