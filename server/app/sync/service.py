from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.chat.conversations import list_conversations
from app.chat.messages import list_messages_by_revision
from app.context import AppContext
from app.records.models import Record
from app.records.queries import RECORD_LIST, select_records
from app.sync.models import SyncEpoch
from app.sync.schemas import SyncPage

RECORD_PAGE_SIZE = 1000
MESSAGE_PAGE_SIZE = 500


async def read_sync_page(
    session: AsyncSession, context: AppContext, account_id: UUID, since: int
) -> SyncPage:
    # The counter is read first: every change up to it has committed, so the page has no gap.
    counters = await session.execute(
        select(
            Account.revision, Account.key_version, select(SyncEpoch.value).scalar_subquery()
        ).where(Account.id == account_id)
    )
    latest_revision, key_version, sync_epoch = counters.one()
    result = await session.execute(
        select_records(account_id)
        .add_columns(Record.revision)
        .where(Record.revision > since, Record.revision <= latest_revision)
        .order_by(Record.revision)
        .limit(RECORD_PAGE_SIZE)
    )
    column_names = tuple(result.keys())
    rows = result.all()
    page_end = rows[-1].revision if len(rows) == RECORD_PAGE_SIZE else latest_revision

    conversations = await list_conversations(session, account_id)
    messages = (
        await list_messages_by_revision(session, account_id, since, page_end, MESSAGE_PAGE_SIZE)
        if conversations
        else {}
    )
    if len(messages) == MESSAGE_PAGE_SIZE:
        page_end = max(messages)
        rows = [row for row in rows if row.revision <= page_end]

    return SyncPage(
        records=RECORD_LIST.validate_python(
            [dict(zip(column_names, row, strict=True)) for row in rows]
        ),
        conversations=conversations,
        messages=list(messages.values()),
        revision=page_end,
        latest_revision=latest_revision,
        sync_epoch=sync_epoch,
        key_version=key_version,
        server_time=round(context.clock().timestamp() * 1000),
    )
