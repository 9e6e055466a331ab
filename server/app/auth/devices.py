"""Lists an account's device sessions and ends them."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import DeviceSession, DeviceSocket, RevokedToken
from app.auth.schemas import Device
from app.context import AppContext
from app.database import run_after_commit
from app.errors import NotFoundError

MAX_DEVICE_COUNT = 50


async def list_devices(
    session: AsyncSession, context: AppContext, account_id: UUID, current_id: UUID
) -> list[Device]:
    """Return the current device first, then the others by their last activity."""
    device_sessions = await session.scalars(
        select(DeviceSession)
        .where(DeviceSession.account_id == account_id, DeviceSession.expires_at > context.clock())
        .order_by(DeviceSession.id != current_id, DeviceSession.last_active_at.desc())
    )
    return [
        Device(
            id=device_session.id,
            name=device_session.device_name,
            signed_in_at=device_session.created_at,
            last_active_at=device_session.last_active_at,
            is_current=device_session.id == current_id,
        )
        for device_session in device_sessions
    ]


async def delete_device_sessions(
    session: AsyncSession, context: AppContext, *conditions: ColumnElement[bool]
) -> list[str]:
    """Delete the matching sessions, and return the hashes of their refresh tokens.

    Their sockets are disconnected after the commit, whichever worker holds them.
    """
    # The lock waits for a handshake in progress, so that its socket is in the list below.
    locked_ids = await session.scalars(
        select(DeviceSession.id).where(*conditions).order_by(DeviceSession.id).with_for_update()
    )
    session_ids = locked_ids.all()
    sockets = await session.scalars(
        select(DeviceSocket.id).where(DeviceSocket.device_session_id.in_(session_ids))
    )
    socket_ids = sockets.all()
    rows = await session.execute(
        delete(DeviceSession)
        .where(DeviceSession.id.in_(session_ids))
        .returning(DeviceSession.refresh_token_hash, DeviceSession.previous_refresh_token_hash)
    )

    async def disconnect_sockets() -> None:
        for socket_id in socket_ids:
            await context.socket_server.disconnect(socket_id)

    run_after_commit(session, disconnect_sockets)
    return [token_hash for row in rows for token_hash in row if token_hash]


async def revoke_device_sessions(
    session: AsyncSession, context: AppContext, *conditions: ColumnElement[bool]
) -> bool:
    """End the matching sessions so that their phones erase themselves. Return whether any did."""
    token_hashes = await delete_device_sessions(session, context, *conditions)
    session.add_all(RevokedToken(token_hash=token_hash) for token_hash in token_hashes)
    return bool(token_hashes)


async def revoke_device(
    session: AsyncSession, context: AppContext, account_id: UUID, device_id: UUID
) -> None:
    if not await revoke_device_sessions(
        session, context, DeviceSession.account_id == account_id, DeviceSession.id == device_id
    ):
        raise NotFoundError


async def sign_out_device(session: AsyncSession, context: AppContext, device_id: UUID) -> None:
    await delete_device_sessions(session, context, DeviceSession.id == device_id)


async def expire_excess_sessions(
    session: AsyncSession, context: AppContext, account_id: UUID
) -> None:
    """Expire the least recently active sessions, so that one more fits in MAX_DEVICE_COUNT."""
    excess_ids = (
        select(DeviceSession.id)
        .where(DeviceSession.account_id == account_id)
        .order_by(DeviceSession.last_active_at.desc())
        .offset(MAX_DEVICE_COUNT - 1)
        .correlate(None)
    )
    await delete_device_sessions(session, context, DeviceSession.id.in_(excess_ids))
