from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, OnboardedUser, Uow
from app.routes.path_parameters import UserId
from app.schemas.account import Account
from app.schemas.profile import ProfileDetail, ProfileRequest
from app.services.accounts import own_profile, profile_detail

router = APIRouter(tags=["profiles"])


@router.put("/profile")
async def save_profile(uow: Uow, user: CurrentUser, body: ProfileRequest) -> Account:
    return await own_profile.save_profile(uow, user, body)


@router.get("/profiles/{userId}")
async def get_profile(uow: Uow, user: OnboardedUser, user_id: UserId) -> ProfileDetail:
    return await profile_detail.get_profile_detail(uow, user, user_id)
