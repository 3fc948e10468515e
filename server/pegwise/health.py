"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pegwise.dependencies import Database
from pegwise.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db: Database) -> Health:
    """Answers 503 while the database is unreachable."""
    await db.execute(select(1))
    return Health(status="ok")
