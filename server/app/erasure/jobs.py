from datetime import timedelta

from sqlalchemy import column, delete, func, table, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.context import AppContext
from app.scheduler import Job

# Requests that were authenticated before the deletion finish well within this time.
ERASURE_DELAY = timedelta(minutes=5)

# The console's log outlives its targets, so it has no foreign key. Its model is in a higher layer.
STAFF_ACTIONS = table("staff_actions", column("target_id"))


async def erase_deleted_accounts(session: AsyncSession, context: AppContext) -> None:
    """Delete the accounts' rows, and by cascade every row that still refers to them."""
    erased_ids = await session.scalars(
        delete(Account)
        .where(Account.deletion_requested_at <= context.clock() - ERASURE_DELAY)
        .returning(Account.id)
    )
    await session.execute(
        update(STAFF_ACTIONS)
        .where(STAFF_ACTIONS.c.target_id.in_(erased_ids.all()))
        .values(target_id=func.gen_random_uuid())
    )


JOBS = [Job(erase_deleted_accounts, timedelta(minutes=15))]
