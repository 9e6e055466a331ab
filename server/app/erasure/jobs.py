from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.context import AppContext
from app.scheduler import Job

# Requests that were authenticated before the deletion finish well within this time.
ERASURE_DELAY = timedelta(minutes=5)


async def erase_deleted_accounts(session: AsyncSession, context: AppContext) -> None:
    """Delete the accounts' rows, and by cascade every row that still refers to them."""
    await session.execute(
        delete(Account).where(Account.deletion_requested_at <= context.clock() - ERASURE_DELAY)
    )


JOBS = [Job(erase_deleted_accounts, timedelta(minutes=15))]
