from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from app.routes.dependencies import CurrentUser, Uow
from app.routes.path_parameters import ConversationId
from app.schemas.message import MessagePage, MessagePageRequest, ReadReceiptRequest
from app.services.chat import message_history

router = APIRouter(tags=["conversations"])


@router.get("/conversations/{conversationId}/messages")
async def list_messages(
    uow: Uow,
    user: CurrentUser,
    conversation_id: ConversationId,
    page: Annotated[MessagePageRequest, Query()],
) -> MessagePage:
    return await message_history.list_messages(uow, user, conversation_id, page)


@router.post("/conversations/{conversationId}/read", status_code=HTTPStatus.NO_CONTENT)
async def record_read_receipt(
    uow: Uow, user: CurrentUser, conversation_id: ConversationId, body: ReadReceiptRequest
) -> None:
    await message_history.record_read_receipt(uow, user, conversation_id, body.sequence)
