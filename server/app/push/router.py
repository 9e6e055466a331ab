from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidTokenError
from app.context import Context, Transaction
from app.errors import describe_errors
from app.push.gateway import acknowledge_delivery
from app.push.schemas import PushRegistration

router = APIRouter(prefix="/push", tags=["push"], responses=describe_errors(InvalidTokenError))


@router.put("/token", status_code=204)
async def register_push_token(
    body: PushRegistration, principal: CurrentPrincipal, session: Transaction, context: Context
) -> None:
    await context.push_gateway.register(session, context, principal.device_session_id, body.token)


@router.delete("/alerts/{id}", status_code=204)
async def acknowledge_push_alert(
    id: UUID, principal: CurrentPrincipal, session: Transaction
) -> None:
    await acknowledge_delivery(session, principal.device_session_id, id)
