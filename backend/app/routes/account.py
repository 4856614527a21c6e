from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import CurrentSessionId, CurrentUser, Uow
from app.routes.path_parameters import NoticeId
from app.schemas.account import Account, AccountUpdateRequest
from app.schemas.export import AccountExport
from app.services.accounts import account_deletion, account_export, own_account

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(uow: Uow, user: CurrentUser) -> Account:
    return await own_account.build_account(uow, user)


@router.patch("/me")
async def update_account(
    uow: Uow, user: CurrentUser, session_id: CurrentSessionId, body: AccountUpdateRequest
) -> Account:
    return await own_account.update_account(uow, user, session_id, body)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(uow: Uow, user: CurrentUser) -> None:
    """Hide the account and revoke its tokens at once. Its data is erased within 24 hours."""
    await account_deletion.delete_account(uow, user)


@router.get("/me/export")
async def export_account(uow: Uow, user: CurrentUser) -> AccountExport:
    return await account_export.export_account(uow, user)


@router.delete("/me/notices/{noticeId}", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_notice(uow: Uow, user: CurrentUser, notice_id: NoticeId) -> None:
    await own_account.acknowledge_notice(uow, user, notice_id)
