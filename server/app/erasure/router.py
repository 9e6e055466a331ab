from fastapi import APIRouter

from app.auth.dependencies import ReauthenticatedPrincipal
from app.auth.errors import InvalidTokenError, ReauthenticationRequiredError
from app.context import Context, Transaction
from app.erasure import service
from app.erasure.schemas import KeyReinstatement
from app.errors import describe_errors
from app.records.errors import KeyAlreadyRegisteredError, KeyMismatchError

router = APIRouter(
    tags=["erasure"], responses=describe_errors(InvalidTokenError, ReauthenticationRequiredError)
)


@router.delete("/account", status_code=204)
async def delete_account(
    principal: ReauthenticatedPrincipal, session: Transaction, context: Context
) -> None:
    await service.request_account_deletion(session, context, principal.account_id)


@router.post("/account/key/reset", status_code=204)
async def reset_account_key(
    principal: ReauthenticatedPrincipal, session: Transaction, context: Context
) -> None:
    await service.reset_account_key(session, context, principal.account_id)


@router.post(
    "/account/key/reinstate",
    status_code=204,
    responses=describe_errors(KeyMismatchError, KeyAlreadyRegisteredError),
)
async def reinstate_account_key(
    body: KeyReinstatement,
    principal: ReauthenticatedPrincipal,
    session: Transaction,
    context: Context,
) -> None:
    await service.reinstate_account_key(session, context, principal.account_id, body)
