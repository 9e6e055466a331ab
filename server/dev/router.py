"""Test logins. Only the development entry point serves these routes."""

from dataclasses import replace

from fastapi import APIRouter

from app.auth.codes import create_sign_in_code
from app.auth.schemas import CodeRequest, Email, RefreshRequest, Tokens
from app.auth.sessions import rotate_refresh_token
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


@router.post("/refresh")
async def refresh_with_lifetime(
    body: RefreshRequest, seconds: int, session: Transaction, context: Context
) -> Tokens:
    """Like POST /auth/refresh, with an access token that expires after `seconds`."""
    settings = context.settings.model_copy(update={"access_token_lifetime_seconds": seconds})
    short_context = replace(context, settings=settings)
    return await rotate_refresh_token(session, short_context, body.refresh_token)
