from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.chat.conversations import list_conversations
from app.chat.messages import list_messages_by_revision
from app.context import AppContext
from app.records.models import Record
from app.records.queries import render_records_json
from app.sync.models import SyncEpoch
from app.sync.schemas import SyncPage

RECORD_PAGE_SIZE = 1000
MESSAGE_PAGE_SIZE = 500

SELECT_COUNTERS = select(
    Account.revision,
    Account.key_version,
    select(SyncEpoch.value).scalar_subquery(),
    select(func.min(Record.revision))
    .where(Record.account_id == bindparam("account_id"), Record.revision > bindparam("since"))
    .scalar_subquery(),
).where(Account.id == bindparam("account_id"))


async def render_sync_page(
    session: AsyncSession, context: AppContext, account_id: UUID, since: int
) -> str:
    """Return the JSON of the SyncPage that follows the revision `since`."""
    # The counter is read first: every change up to it has committed, so the page has no gap.
    counters = await session.execute(SELECT_COUNTERS, {"account_id": account_id, "since": since})
    latest_revision, key_version, sync_epoch, first_record_revision = counters.one()
    # A page is a range of revisions. With a LIMIT instead, the planner sorts all later records for
    # each page whenever its statistics underestimate the account.
    page_end = latest_revision
    if first_record_revision is not None:
        page_end = min(first_record_revision + RECORD_PAGE_SIZE - 1, latest_revision)

    conversations = await list_conversations(session, account_id)
    messages = (
        await list_messages_by_revision(session, account_id, since, page_end, MESSAGE_PAGE_SIZE)
        if conversations
        else {}
    )
    if len(messages) == MESSAGE_PAGE_SIZE:
        page_end = max(messages)

    page = SyncPage(
        records=[],
        conversations=conversations,
        messages=list(messages.values()),
        revision=page_end,
        latest_revision=latest_revision,
        sync_epoch=sync_epoch,
        key_version=key_version,
        server_time=round(context.clock().timestamp() * 1000),
    )
    # PostgreSQL has rendered the records: building a model for each triples the page's cost.
    records_json = await render_records_json(session, account_id, since, page_end)
    other_fields_json = page.model_dump_json(by_alias=True, exclude={"records"})
    return f'{{"records":{records_json},{other_fields_json.removeprefix("{")}'
