from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import OnboardedUser, Paging, Uow
from app.routes.path_parameters import UserId
from app.schemas.base import Page
from app.schemas.safety import BlockedMember, BlockRequest, ReportRequest
from app.services.safety import blocks, reports

router = APIRouter(tags=["safety"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(uow: Uow, user: OnboardedUser, body: ReportRequest) -> None:
    await reports.create_report(uow, user, body)


@router.post("/blocks", status_code=HTTPStatus.NO_CONTENT)
async def create_block(uow: Uow, user: OnboardedUser, body: BlockRequest) -> None:
    await blocks.create_block(uow, user, body.blocked_id)


@router.get("/blocks")
async def list_blocks(uow: Uow, user: OnboardedUser, page: Paging) -> Page[BlockedMember]:
    return await blocks.list_blocks(uow, user, page)


@router.delete("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_block(uow: Uow, user: OnboardedUser, user_id: UserId) -> None:
    await blocks.delete_block(uow, user, user_id)
