from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.errors import InvalidTokenError
from app.auth.reauthentication import require_recent_authentication
from app.auth.sessions import Principal, authenticate_access_token
from app.context import Context, Transaction

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


async def get_principal(
    session: Transaction, context: Context, access_token: AccessToken
) -> Principal:
    return await authenticate_access_token(session, context, access_token)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_reauthenticated_principal(
    session: Transaction, context: Context, principal: CurrentPrincipal
) -> Principal:
    await require_recent_authentication(session, context, principal)
    return principal


ReauthenticatedPrincipal = Annotated[Principal, Depends(get_reauthenticated_principal)]
