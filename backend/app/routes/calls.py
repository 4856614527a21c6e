from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, Uow
from app.routes.path_parameters import CallId, ConversationId
from app.schemas.call import CallProposalRequest, CallUpdateRequest
from app.schemas.message import ChatMessage
from app.services.chat import calls

router = APIRouter(tags=["calls"])


@router.post("/conversations/{conversationId}/calls")
async def propose_call(
    uow: Uow, user: CurrentUser, conversation_id: ConversationId, body: CallProposalRequest
) -> ChatMessage:
    return await calls.propose_call(uow, user, conversation_id, body.starts_at)


@router.patch("/calls/{callId}")
async def update_call(
    uow: Uow,
    user: CurrentUser,
    call_id: CallId,
    body: CallUpdateRequest,
) -> ChatMessage:
    return await calls.update_call(uow, user, call_id, body.state)
