from fastapi import APIRouter
from sqlalchemy import select

from app.routes.dependencies import Uow

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(uow: Uow) -> dict[str, str]:
    """Answers 503 unless PostgreSQL and Redis are reachable."""
    await uow.session.execute(select(1))
    await uow.runtime.redis.ping()
    return {"status": "ok"}
