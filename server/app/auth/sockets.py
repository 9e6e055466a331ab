import asyncio
from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy.exc import IntegrityError

from app.accounts.service import format_account_room
from app.auth.errors import InvalidTokenError
from app.auth.models import DeviceSocket
from app.auth.sessions import Principal, authenticate_access_token, format_device_room
from app.context import AppContext


async def get_socket_principal(context: AppContext, socket_id: str) -> Principal:
    principal: Principal = (await context.socket_server.get_session(socket_id))["principal"]
    return principal


def register_connection_handlers(context: AppContext) -> None:
    """Accept a handshake with a valid `auth.token`, and disconnect when that token expires."""
    server = context.socket_server
    expiry_timers: dict[str, asyncio.TimerHandle] = {}

    async def handle_connect(socket_id: str, _environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with context.database.open_transaction() as session:
                principal = await authenticate_access_token(session, context, str(token))
                session.add(
                    DeviceSocket(
                        id=socket_id,
                        device_session_id=principal.device_session_id,
                        expires_at=principal.token_expires_at,
                    )
                )
        # The insert fails if the session was ended after the token was checked.
        except (InvalidTokenError, IntegrityError):
            raise HandshakeRefusedError(InvalidTokenError.code) from None
        await server.save_session(socket_id, {"principal": principal})
        await server.enter_room(socket_id, format_account_room(principal.account_id))
        await server.enter_room(socket_id, format_device_room(principal.device_session_id))
        expiry_timers[socket_id] = asyncio.get_running_loop().call_later(
            (principal.token_expires_at - context.clock()).total_seconds(),
            server.start_background_task,
            server.disconnect,
            socket_id,
        )

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        if timer := expiry_timers.pop(socket_id, None):
            timer.cancel()

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
