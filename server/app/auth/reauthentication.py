from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.auth.codes import redeem_sign_in_code
from app.auth.errors import InvalidTokenError, ReauthenticationRequiredError
from app.auth.models import DeviceSession
from app.auth.sessions import Principal, authenticate_access_token
from app.context import AppContext

REAUTHENTICATION_WINDOW = timedelta(minutes=5)


async def reauthenticate_device(context: AppContext, access_token: str, code: str) -> None:
    """Redeem `code` for the account's own address, and record the time on the device session.

    The transactions run one after another, as redeem_sign_in_code requires.
    """
    async with context.database.open_transaction() as session:
        principal = await authenticate_access_token(session, context, access_token)
        account = await session.get_one(Account, principal.account_id)
    await redeem_sign_in_code(context, account.email, code)
    async with context.database.open_transaction() as session:
        await session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == principal.device_session_id)
            .values(authenticated_at=context.clock())
        )


async def require_recent_authentication(
    session: AsyncSession, context: AppContext, principal: Principal
) -> None:
    device_session = await session.get(DeviceSession, principal.device_session_id)
    if device_session is None:
        raise InvalidTokenError
    if context.clock() - device_session.authenticated_at > REAUTHENTICATION_WINDOW:
        raise ReauthenticationRequiredError
