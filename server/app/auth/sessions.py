import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.service import get_or_create_account
from app.auth.devices import expire_excess_sessions
from app.auth.errors import InvalidTokenError, SessionExpiredError, SessionRevokedError
from app.auth.models import DeviceSession, RevokedToken
from app.auth.schemas import SignInResult, Tokens
from app.context import AppContext

SESSION_IDLE_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "alongside-app"


@dataclass(frozen=True)
class Principal:
    account_id: UUID
    device_session_id: UUID
    token_expires_at: datetime


def format_device_room(device_session_id: UUID) -> str:
    return f"device:{device_session_id}"


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.compute_hmac("access-token-key"), TOKEN_ALGORITHM)


def issue_tokens(context: AppContext, device_session: DeviceSession, refresh_token: str) -> Tokens:
    lifetime = timedelta(seconds=context.settings.access_token_lifetime_seconds)
    claims = {
        "sub": str(device_session.account_id),
        "sid": str(device_session.id),
        "aud": TOKEN_AUDIENCE,
        "exp": context.clock() + lifetime,
    }
    access_token = jwt.encode(claims, load_signing_key(context), TOKEN_ALGORITHM)
    return Tokens(access_token=access_token, refresh_token=refresh_token)


async def create_device_session(
    session: AsyncSession, context: AppContext, email: str, device_name: str | None = None
) -> SignInResult:
    now = context.clock()
    account = await get_or_create_account(session, email, now)
    await expire_excess_sessions(session, context, account.id)
    refresh_token = secrets.token_hex(32)
    device_session = DeviceSession(
        account_id=account.id,
        refresh_token_hash=context.compute_hmac("refresh-token", refresh_token),
        device_name=device_name,
        created_at=now,
        last_active_at=now,
        authenticated_at=now,
        expires_at=now + SESSION_IDLE_LIFETIME,
    )
    session.add(device_session)
    await session.flush()
    tokens = issue_tokens(context, device_session, refresh_token)
    return SignInResult(**tokens.model_dump(), key_check=account.key_check)


async def rotate_refresh_token(
    session: AsyncSession, context: AppContext, refresh_token: str
) -> Tokens:
    """Exchange `refresh_token` for its successor.

    The successor is derived from the token, so a request whose response was lost yields the same
    successor when repeated. The token stops working once the successor has been used.
    """
    now = context.clock()
    token_hash = context.compute_hmac("refresh-token", refresh_token)
    device_session = await session.scalar(
        select(DeviceSession)
        .where(
            or_(
                DeviceSession.refresh_token_hash == token_hash,
                DeviceSession.previous_refresh_token_hash == token_hash,
            ),
            DeviceSession.expires_at > now,
        )
        .with_for_update()
    )
    if device_session is None:
        is_revoked = await session.get(RevokedToken, token_hash) is not None
        raise SessionRevokedError if is_revoked else SessionExpiredError
    successor = context.compute_hmac("refresh-token-successor", refresh_token)
    device_session.previous_refresh_token_hash = token_hash
    device_session.refresh_token_hash = context.compute_hmac("refresh-token", successor)
    device_session.last_active_at = now
    device_session.expires_at = now + SESSION_IDLE_LIFETIME
    return issue_tokens(context, device_session, successor)


async def authenticate_access_token(
    session: AsyncSession, context: AppContext, access_token: str
) -> Principal:
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(context),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            # `exp` is compared below with the injected clock; PyJWT would use the system's.
            options={"require": ["exp", "sub", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= context.clock():
        raise InvalidTokenError
    device_session = await session.get(DeviceSession, UUID(claims["sid"]))
    if device_session is None:
        raise InvalidTokenError
    return Principal(device_session.account_id, device_session.id, expires_at)
