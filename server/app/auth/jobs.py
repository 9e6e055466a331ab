from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import DeviceSession, DeviceSocket, SignInCode
from app.context import AppContext
from app.rate_limits import delete_expired_counters
from app.scheduler import Job


async def delete_expired_credentials(session: AsyncSession, context: AppContext) -> None:
    now = context.clock()
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(delete(DeviceSocket).where(DeviceSocket.expires_at <= now))
    await session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))


JOBS = [
    Job(delete_expired_credentials, timedelta(minutes=5)),
    Job(delete_expired_counters, timedelta(minutes=5)),
]
