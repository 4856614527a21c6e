from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, Paging, Uow
from app.routes.path_parameters import MatchId
from app.schemas.base import Page
from app.schemas.match import EndedMatch, MatchesPage, MatchSummary
from app.services.chat import match_ending, matches

router = APIRouter(tags=["matches"])


@router.get("/matches")
async def list_matches(uow: Uow, user: CurrentUser, page: Paging) -> MatchesPage:
    return await matches.list_matches(uow, user, page)


@router.get("/matches/ended")
async def list_ended_matches(uow: Uow, user: CurrentUser, page: Paging) -> Page[EndedMatch]:
    return await match_ending.list_ended_matches(uow, user, page)


@router.get("/matches/{matchId}")
async def get_match(uow: Uow, user: CurrentUser, match_id: MatchId) -> MatchSummary:
    return await matches.get_match_summary(uow, user, match_id)


@router.delete("/matches/{matchId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_match(uow: Uow, user: CurrentUser, match_id: MatchId) -> None:
    await match_ending.delete_match(uow, user, match_id)
