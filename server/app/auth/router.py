from fastapi import APIRouter, Request

from app.auth import codes, sessions
from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidCodeError, InvalidTokenError, SessionExpiredError
from app.auth.schemas import CodeRequest, CodeVerification, RefreshRequest, SignInResult, Tokens
from app.context import Context, Transaction
from app.errors import RateLimitedError, describe_errors
from app.mail import MailUnavailableError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=204,
    responses=describe_errors(RateLimitedError, MailUnavailableError),
)
async def request_code(body: CodeRequest, request: Request, context: Context) -> None:
    await codes.send_sign_in_code(
        context, body.email, request.client.host if request.client else ""
    )


@router.post("/verify", responses=describe_errors(InvalidCodeError, RateLimitedError))
async def verify_code(
    body: CodeVerification, session: Transaction, context: Context
) -> SignInResult:
    await codes.redeem_sign_in_code(context, body.email, body.code)
    return await sessions.create_device_session(session, context, body.email)


@router.post("/refresh", responses=describe_errors(SessionExpiredError))
async def refresh_tokens(body: RefreshRequest, session: Transaction, context: Context) -> Tokens:
    return await sessions.rotate_refresh_token(session, context, body.refresh_token)


@router.post("/sign-out", status_code=204, responses=describe_errors(InvalidTokenError))
async def sign_out(principal: CurrentPrincipal, session: Transaction, context: Context) -> None:
    await sessions.end_device_session(session, context, principal.device_session_id)
