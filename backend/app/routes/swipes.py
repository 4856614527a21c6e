from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import OnboardedUser, Paging, Uow
from app.schemas.swipe import LikeRequest, LikeResult, LikesPage, PassRequest
from app.services.discovery import incoming_likes, swipes

router = APIRouter(tags=["swipes"])


@router.post("/likes")
async def create_like(uow: Uow, user: OnboardedUser, body: LikeRequest) -> LikeResult:
    """A repeated like returns the first result and costs nothing. No allowance is 403 `limit`."""
    return LikeResult(match=await swipes.create_like(uow, user, body))


@router.post("/passes", status_code=HTTPStatus.NO_CONTENT)
async def create_pass(uow: Uow, user: OnboardedUser, body: PassRequest) -> None:
    await swipes.create_pass(uow, user, body.to_user_id)


@router.get("/likes")
async def list_likes(uow: Uow, user: OnboardedUser, page: Paging) -> LikesPage:
    """A free member receives the count and previews, and nothing that identifies a sender."""
    return await incoming_likes.list_likes(uow, user, page)
