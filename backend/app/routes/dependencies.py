"""The parameters that routes share. All are async, because FastAPI runs a sync one in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.errors import ApiError, ForbiddenError, UnauthorizedError
from app.models import User
from app.schemas.errors import ErrorCode
from app.services.auth.sessions import Authentication, authenticate_token
from app.services.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE, PageRequest
from app.unit_of_work import UnitOfWork


async def run_effects_after_response(request: Request) -> AsyncIterator[UnitOfWork]:
    uow = UnitOfWork(request.app.state.runtime)
    try:
        yield uow
    finally:
        await uow.run_effects()


async def commit_before_response(
    uow: Annotated[UnitOfWork, Depends(run_effects_after_response, scope="request")],
) -> AsyncIterator[UnitOfWork]:
    async with uow:
        yield uow


Uow = Annotated[UnitOfWork, Depends(commit_before_response, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(uow: Uow, credentials: Credentials) -> Authentication:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(uow, credentials.credentials)


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


async def get_current_session_id(authentication: CurrentAuthentication) -> UUID:
    return authentication.session_id


async def get_optional_user(uow: Uow, credentials: Credentials) -> User | None:
    try:
        return (await authenticate_request(uow, credentials)).user
    except ApiError:
        return None


async def get_onboarded_user(authentication: CurrentAuthentication) -> User:
    if not authentication.user.has_profile:
        raise ForbiddenError(ErrorCode.PROFILE_REQUIRED, "This route requires a saved profile")
    return authentication.user


async def get_moderator(authentication: CurrentAuthentication) -> User:
    if not authentication.user.can_moderate:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "This route requires an active moderator")
    return authentication.user


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor or None, limit)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
OnboardedUser = Annotated[User, Depends(get_onboarded_user)]
Moderator = Annotated[User, Depends(get_moderator)]
Paging = Annotated[PageRequest, Depends(get_page_request)]
