"""Test logins. Only the development entry point serves these routes."""

from fastapi import APIRouter

from app.auth.codes import create_sign_in_code
from app.auth.schemas import CodeRequest, Email
from app.context import Context, Transaction
from app.errors import NotFoundError
from dev.mailer import ConsoleMailer

router = APIRouter(prefix="/dev")


@router.post("/sign-in-code")
async def create_test_code(body: CodeRequest, session: Transaction, context: Context) -> str:
    return await create_sign_in_code(session, context, body.email)


@router.get("/mail")
async def get_latest_mail(recipient: Email, context: Context) -> str:
    mailer = context.mailer
    if not isinstance(mailer, ConsoleMailer) or recipient not in mailer.latest_bodies:
        raise NotFoundError
    return mailer.latest_bodies[recipient]
