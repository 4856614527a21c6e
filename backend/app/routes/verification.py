from fastapi import APIRouter, UploadFile

from app.routes.dependencies import OnboardedUser, Uow
from app.schemas.account import Account
from app.services.photos import verification

router = APIRouter(tags=["verification"])


@router.post("/verification")
async def submit_verification(uow: Uow, user: OnboardedUser, frames: list[UploadFile]) -> Account:
    """Take 2 or 3 selfie frames. The status stays pending until `account:updated`."""
    return await verification.submit_verification(uow, user, [frame.file for frame in frames])
