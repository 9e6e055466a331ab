import json
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import DeviceSession
from app.auth.sessions import format_device_room
from app.context import AppContext
from app.database import run_after_commit
from app.push.models import PushDelivery, PushInstallation
from app.push_gateway import PushPayload

FIRST_RETRY_DELAY = timedelta(seconds=30)


def emit_delivery(session: AsyncSession, context: AppContext, delivery: PushDelivery) -> None:
    event = {"id": str(delivery.id), "payload": json.loads(delivery.payload)}
    room = format_device_room(delivery.device_session_id)
    run_after_commit(session, partial(context.socket_server.emit, "push:alert", event, to=room))


async def acknowledge_delivery(
    session: AsyncSession, device_session_id: UUID, delivery_id: UUID
) -> None:
    await session.execute(
        delete(PushDelivery).where(
            PushDelivery.id == delivery_id, PushDelivery.device_session_id == device_session_id
        )
    )


class SocketPushGateway:
    """Delivers over live sockets. An alert is stored, and retried until it is acknowledged."""

    async def register(
        self, session: AsyncSession, context: AppContext, device_session_id: UUID, token: str
    ) -> None:
        token_hash = context.compute_hmac("push-token", token)
        # Serializes concurrent registrations of one token, which is unique.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token_hash))))
        await session.execute(
            delete(PushInstallation).where(
                PushInstallation.token_hash == token_hash,
                PushInstallation.device_session_id != device_session_id,
            )
        )
        await session.execute(
            insert(PushInstallation)
            .values(device_session_id=device_session_id, token_hash=token_hash)
            .on_conflict_do_update(
                index_elements=[PushInstallation.device_session_id],
                set_={"token_hash": token_hash},
            )
        )

    async def send(
        self, session: AsyncSession, context: AppContext, account_id: UUID, payload: PushPayload
    ) -> None:
        rows = (
            select(
                func.gen_random_uuid(),
                PushInstallation.device_session_id,
                literal(payload.model_dump_json(by_alias=True)),
                literal(1),
                literal(context.clock() + FIRST_RETRY_DELAY),
            )
            .join(DeviceSession)
            .where(DeviceSession.account_id == account_id)
            # Without the lock, a concurrent sign-out would fail the insert's foreign key.
            .with_for_update(read=True, key_share=True, of=PushInstallation)
        )
        statement = insert(PushDelivery).from_select(
            ["id", "device_session_id", "payload", "attempt_count", "next_attempt_at"], rows
        )
        deliveries = await session.scalars(
            statement.on_conflict_do_update(
                index_elements=[PushDelivery.device_session_id, PushDelivery.payload],
                # The new id keeps an acknowledgement of the earlier alert from deleting this one.
                set_={
                    name: statement.excluded[name]
                    for name in ("id", "attempt_count", "next_attempt_at")
                },
            ).returning(PushDelivery)
        )
        for delivery in deliveries:
            emit_delivery(session, context, delivery)
