"""Authentication sits on the parent routers, so a route cannot omit it."""

from fastapi import APIRouter, Depends

from app.routes import (
    account,
    auth,
    billing,
    calls,
    conversations,
    discovery,
    health,
    matches,
    media,
    moderation,
    photos,
    profiles,
    safety,
    swipes,
    translations,
    verification,
)
from app.routes.dependencies import authenticate_request, get_moderator

public_router = APIRouter()
public_router.include_router(media.router)
public_router.include_router(health.router)
public_router.include_router(auth.sign_in_router)

private_router = APIRouter(dependencies=[Depends(authenticate_request)])
private_router.include_router(account.router)
private_router.include_router(auth.session_router)
private_router.include_router(billing.router)
private_router.include_router(calls.router)
private_router.include_router(conversations.router)
private_router.include_router(discovery.router)
private_router.include_router(matches.router)
private_router.include_router(photos.router)
private_router.include_router(profiles.router)
private_router.include_router(safety.router)
private_router.include_router(swipes.router)
private_router.include_router(translations.router)
private_router.include_router(verification.router)

moderator_router = APIRouter(dependencies=[Depends(get_moderator)])
moderator_router.include_router(moderation.router)
