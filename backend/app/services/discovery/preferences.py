from sqlalchemy import update

from app.clock import get_now
from app.models import Preferences, User
from app.schemas.preferences import FeedPreferences
from app.unit_of_work import UnitOfWork


async def save_preferences(uow: UnitOfWork, user: User, request: FeedPreferences) -> None:
    """Replace the preferences. No feed is cached, so the next page already follows them."""
    await uow.session.execute(
        update(Preferences),
        [{"user_id": user.id, "updated_at": get_now(), **request.model_dump(by_alias=False)}],
    )
