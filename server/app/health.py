"""The readiness check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import AppContext
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
def get_health(context: AppContext) -> Health:
    """Report whether this instance can reach its database."""
    with context.session_factory() as session:
        session.execute(select(1))
    return Health(status="ok")
