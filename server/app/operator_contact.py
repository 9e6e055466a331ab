from fastapi import APIRouter

from app.context import Context
from app.schemas import Schema

router = APIRouter(tags=["operator"])


class OperatorContact(Schema):
    name: str | None
    email: str | None


@router.get("/operator")
async def get_operator_contact(context: Context) -> OperatorContact:
    settings = context.settings
    return OperatorContact(name=settings.operator_name, email=settings.operator_email)
