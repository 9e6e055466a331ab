from uuid import UUID

from fastapi import APIRouter

from app.auth import codes, devices, sessions
from app.auth.dependencies import AccessToken, CurrentPrincipal
from app.auth.errors import (
    InvalidCodeError,
    InvalidTokenError,
    SessionExpiredError,
    SessionRevokedError,
)
from app.auth.reauthentication import reauthenticate_device
from app.auth.schemas import (
    CodeRequest,
    CodeVerification,
    DeviceList,
    Reauthentication,
    RefreshRequest,
    SignInResult,
    Tokens,
)
from app.context import ClientIp, Context, Transaction
from app.errors import NotFoundError, RateLimitedError, describe_errors
from app.mail import MailUnavailableError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=204,
    responses=describe_errors(RateLimitedError, MailUnavailableError),
)
async def request_code(body: CodeRequest, client_ip: ClientIp, context: Context) -> None:
    await codes.send_sign_in_code(context, body.email, client_ip)


@router.post("/verify", responses=describe_errors(InvalidCodeError, RateLimitedError))
async def verify_code(
    body: CodeVerification, session: Transaction, context: Context
) -> SignInResult:
    await codes.redeem_sign_in_code(context, body.email, body.code)
    return await sessions.create_device_session(session, context, body.email, body.device_name)


@router.post("/refresh", responses=describe_errors(SessionExpiredError, SessionRevokedError))
async def refresh_tokens(body: RefreshRequest, session: Transaction, context: Context) -> Tokens:
    return await sessions.rotate_refresh_token(session, context, body.refresh_token)


@router.post("/sign-out", status_code=204, responses=describe_errors(InvalidTokenError))
async def sign_out(principal: CurrentPrincipal, session: Transaction, context: Context) -> None:
    await devices.sign_out_device(session, context, principal.device_session_id)


@router.post(
    "/reauthenticate",
    status_code=204,
    responses=describe_errors(InvalidTokenError, InvalidCodeError, RateLimitedError),
)
async def confirm_identity(
    body: Reauthentication, access_token: AccessToken, context: Context
) -> None:
    await reauthenticate_device(context, access_token, body.code)


@router.get("/devices", responses=describe_errors(InvalidTokenError))
async def list_devices(
    principal: CurrentPrincipal, session: Transaction, context: Context
) -> DeviceList:
    return DeviceList(
        devices=await devices.list_devices(
            session, context, principal.account_id, principal.device_session_id
        )
    )


@router.delete(
    "/devices/{id}", status_code=204, responses=describe_errors(InvalidTokenError, NotFoundError)
)
async def revoke_device(
    id: UUID, principal: CurrentPrincipal, session: Transaction, context: Context
) -> None:
    await devices.revoke_device(session, context, principal.account_id, id)
