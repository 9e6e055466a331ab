from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.errors import InvalidTokenError
from app.auth.sessions import Principal, authenticate_access_token
from app.context import Context, Transaction

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(
    session: Transaction, context: Context, credentials: BearerCredentials
) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_access_token(session, context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]
