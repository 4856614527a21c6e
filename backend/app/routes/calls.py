from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.routes.conversations import ConversationId
from app.routes.dependencies import CurrentUser, Uow
from app.schemas.call import CallProposalRequest, CallUpdateRequest
from app.schemas.message import ChatMessage
from app.services import calls

router = APIRouter(tags=["calls"])


@router.post("/conversations/{conversationId}/calls")
async def propose_call(
    uow: Uow, user: CurrentUser, conversation_id: ConversationId, request: CallProposalRequest
) -> ChatMessage:
    return await calls.propose_call(uow, user, conversation_id, request.starts_at)


@router.patch("/calls/{callId}")
async def update_call(
    uow: Uow,
    user: CurrentUser,
    call_id: Annotated[UUID, Path(alias="callId")],
    request: CallUpdateRequest,
) -> ChatMessage:
    return await calls.update_call(uow, user, call_id, request.state)
