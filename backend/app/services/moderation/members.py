"""The summary of a member that every item of the queue shows."""

from app.models import User
from app.schemas.moderation import ModeratedMember
from app.services.accounts.ages import calculate_user_age


def build_moderated_member(user: User) -> ModeratedMember:
    return ModeratedMember(
        user_id=user.id,
        name=user.name,
        age=calculate_user_age(user),
        home_country=user.home_country,
        status=user.status,
        joined_at=user.created_at,
    )
