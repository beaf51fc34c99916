from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import SessionFactoryDependency
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session_factory: SessionFactoryDependency) -> HealthResponse:
    """503 while the database is unreachable."""
    with session_factory.begin() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
