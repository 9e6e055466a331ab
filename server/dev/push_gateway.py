from collections import deque
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.push_gateway import PushGateway, PushPayload

MAX_RECORDED_CALL_COUNT = 1000


class RecordingPushGateway:
    """Records the latest calls, and forwards them to `delegate` so that the app shows alerts."""

    def __init__(self, delegate: PushGateway) -> None:
        self._delegate = delegate
        self.registered_tokens: deque[str] = deque(maxlen=MAX_RECORDED_CALL_COUNT)
        self.sent_alerts: deque[tuple[UUID, PushPayload]] = deque(maxlen=MAX_RECORDED_CALL_COUNT)

    async def register(
        self, session: AsyncSession, context: AppContext, device_session_id: UUID, token: str
    ) -> None:
        self.registered_tokens.append(token)
        await self._delegate.register(session, context, device_session_id, token)

    async def send(
        self, session: AsyncSession, context: AppContext, account_id: UUID, payload: PushPayload
    ) -> None:
        self.sent_alerts.append((account_id, payload))
        await self._delegate.send(session, context, account_id, payload)
