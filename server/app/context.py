import hmac
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from socketio import AsyncServer
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import Clock
from app.config import Settings
from app.database import Database
from app.mail import Mailer
from app.push_gateway import PushGateway


@dataclass(frozen=True)
class AppContext:
    """The process-wide collaborators that services receive."""

    settings: Settings
    database: Database
    mailer: Mailer
    push_gateway: PushGateway
    clock: Clock
    socket_server: AsyncServer

    def compute_hmac(self, purpose: str, value: str = "") -> str:
        """Return the hex HMAC of `value` under SECRET_KEY, domain-separated by `purpose`."""
        key = self.settings.secret_key.get_secret_value().encode()
        return hmac.new(key, f"{purpose}\0{value}".encode(), "sha256").hexdigest()


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]


async def open_request_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.open_transaction() as session:
        yield session


# The function scope commits before the response is sent.
Transaction = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
