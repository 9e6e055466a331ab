from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.context import AppContext
from app.database import run_after_commit


def format_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


async def get_or_create_account(session: AsyncSession, email: str, now: datetime) -> Account:
    """Return the account, locked until commit, so that a deletion cannot miss a new session."""
    accounts = await session.scalars(
        insert(Account)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[Account.email], set_={"revision": Account.revision})
        .returning(Account)
    )
    return accounts.one()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Serialize the account's writers until commit. Lock several accounts in id order."""
    return await session.get_one(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


def allocate_revisions(
    session: AsyncSession, context: AppContext, account: Account, count: int = 1
) -> int:
    """Reserve `count` revisions, return the first, and emit `sync:changed` after the commit.

    `account` must come from lock_account: the row lock makes revisions commit in order.
    """
    first_revision = account.revision + 1
    account.revision += count
    payload = {"revision": account.revision}
    room = format_account_room(account.id)
    run_after_commit(session, lambda: context.socket_server.emit("sync:changed", payload, to=room))
    return first_revision
