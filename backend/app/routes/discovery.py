from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, OnboardedUser, Paging, Uow
from app.schemas.base import Page
from app.schemas.picks import PicksPage
from app.schemas.preferences import FeedPreferences
from app.schemas.profile import PublicProfile
from app.services.discovery import feed, picks, preferences

router = APIRouter(tags=["discovery"])


@router.put("/preferences")
async def save_preferences(uow: Uow, user: CurrentUser, body: FeedPreferences) -> FeedPreferences:
    await preferences.save_preferences(uow, user, body)
    return body


@router.get("/feed")
async def get_feed(uow: Uow, user: OnboardedUser, page: Paging) -> Page[PublicProfile]:
    """Boosted profiles come first, then Unlimited members, then the most recently active."""
    return await feed.get_feed(uow, user, page)


@router.get("/picks")
async def get_picks(uow: Uow, user: OnboardedUser) -> PicksPage:
    """The first request of the member's local day chooses that day's picks."""
    return await picks.get_picks(uow, user)
