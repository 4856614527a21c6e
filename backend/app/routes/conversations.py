from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from app.routes.dependencies import CurrentUser, Uow
from app.schemas.message import MessagePage, MessagePageRequest, ReadReceiptRequest
from app.services import message_history

router = APIRouter(tags=["conversations"])

ConversationId = Annotated[UUID, Path(alias="conversationId")]


@router.get("/conversations/{conversationId}/messages")
async def list_messages(
    uow: Uow,
    user: CurrentUser,
    conversation_id: ConversationId,
    request: Annotated[MessagePageRequest, Query()],
) -> MessagePage:
    return await message_history.list_messages(uow, user, conversation_id, request)


@router.post("/conversations/{conversationId}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_conversation_read(
    uow: Uow, user: CurrentUser, conversation_id: ConversationId, request: ReadReceiptRequest
) -> None:
    await message_history.mark_conversation_read(uow, user, conversation_id, request.sequence)
