from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.context import AppContext
from app.records.models import Record
from app.records.queries import RECORD_LIST, select_records
from app.sync.models import SyncEpoch
from app.sync.schemas import SyncPage

PAGE_SIZE = 1000


async def read_sync_page(
    session: AsyncSession, context: AppContext, account_id: UUID, since: int
) -> SyncPage:
    # The counter is read first: every change up to it has committed, so the page has no gap.
    account = await session.get_one(Account, account_id)
    result = await session.execute(
        select_records(account_id)
        .add_columns(Record.revision)
        .where(Record.revision > since, Record.revision <= account.revision)
        .order_by(Record.revision)
        .limit(PAGE_SIZE)
    )
    column_names = tuple(result.keys())
    rows = result.all()
    return SyncPage(
        records=RECORD_LIST.validate_python(
            [dict(zip(column_names, row, strict=True)) for row in rows]
        ),
        revision=rows[-1].revision if len(rows) == PAGE_SIZE else account.revision,
        latest_revision=account.revision,
        sync_epoch=(await session.scalars(select(SyncEpoch.value))).one(),
        key_version=account.key_version,
        server_time=round(context.clock().timestamp() * 1000),
    )
