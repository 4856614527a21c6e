from app.models import User
from app.routes.sockets import SocketRoute
from app.schemas.message import MessageSendAck, MessageSendRequest
from app.services.chat import messages
from app.unit_of_work import UnitOfWork


async def send_message(uow: UnitOfWork, user: User, request: MessageSendRequest) -> MessageSendAck:
    return MessageSendAck(message=await messages.send_message(uow, user, request))


SOCKET_ROUTES = [SocketRoute("message:send", MessageSendRequest, MessageSendAck, send_message)]
