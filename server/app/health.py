from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.context import Transaction
from app.errors import DatabaseUnavailableError, describe_errors
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(DatabaseUnavailableError))
async def get_health(session: Transaction) -> Health:
    await session.execute(select(1))
    return Health(status="ok")
