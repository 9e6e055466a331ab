from typing import TYPE_CHECKING, Literal, Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.schemas import Schema

if TYPE_CHECKING:
    from app.context import AppContext


class PushPayload(Schema):
    """Names what happened. It never holds user text: the phone looks the details up."""

    type: Literal["chat_message"]
    conversation_id: UUID


class PushGateway(Protocol):
    """Sends server-originated alerts. Each call is part of the transaction of `session`."""

    async def register(
        self, session: AsyncSession, context: "AppContext", device_session_id: UUID, token: str
    ) -> None:
        """Address alerts to the installation `token` while `device_session_id` is signed in."""

    async def send(
        self, session: AsyncSession, context: "AppContext", account_id: UUID, payload: PushPayload
    ) -> None:
        """Alert every registered installation of `account_id`."""
