from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from app.routes.dependencies import CurrentUser, Uow
from app.schemas.translation import TranslationCheck, TranslationRetryRequest
from app.services import translation_actions

router = APIRouter(tags=["translations"])


@router.post("/translations/retry", status_code=status.HTTP_204_NO_CONTENT)
async def retry_translation(uow: Uow, user: CurrentUser, request: TranslationRetryRequest) -> None:
    await translation_actions.retry_translation(uow, user, request)


@router.get("/messages/{messageId}/translation-check")
async def check_translation(
    uow: Uow, user: CurrentUser, message_id: Annotated[UUID, Path(alias="messageId")]
) -> TranslationCheck:
    return await translation_actions.check_translation(uow, user, message_id)
