from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, Uow
from app.routes.path_parameters import MessageId
from app.schemas.translation import TranslationCheck, TranslationRetryRequest
from app.services.translation import translation_actions

router = APIRouter(tags=["translations"])


@router.post("/translations/retry", status_code=HTTPStatus.NO_CONTENT)
async def retry_translation(uow: Uow, user: CurrentUser, body: TranslationRetryRequest) -> None:
    await translation_actions.retry_translation(uow, user, body)


@router.get("/messages/{messageId}/translation-check")
async def check_translation(uow: Uow, user: CurrentUser, message_id: MessageId) -> TranslationCheck:
    return await translation_actions.check_translation(uow, user, message_id)
