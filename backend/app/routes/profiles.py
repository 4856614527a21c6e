from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.routes.dependencies import CurrentUser, OnboardedUser, Uow
from app.schemas.account import Account
from app.schemas.profile import ProfileDetail, ProfileRequest
from app.services import profiles

router = APIRouter(tags=["profiles"])


@router.put("/profile")
async def save_profile(uow: Uow, user: CurrentUser, body: ProfileRequest) -> Account:
    return await profiles.save_profile(uow, user, body)


@router.get("/profiles/{userId}")
async def get_profile(
    uow: Uow, user: OnboardedUser, user_id: Annotated[UUID, Path(alias="userId")]
) -> ProfileDetail:
    return await profiles.get_profile_detail(uow, user, user_id)
