from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.chat.conversations import list_conversations
from app.chat.messages import list_messages_by_revision
from app.context import AppContext
from app.records.queries import list_record_json
from app.sync.models import SyncEpoch
from app.sync.schemas import SyncPage

RECORD_PAGE_SIZE = 1000
MESSAGE_PAGE_SIZE = 500


async def render_sync_page(
    session: AsyncSession, context: AppContext, account_id: UUID, since: int
) -> str:
    """Return the JSON of the SyncPage that follows the revision `since`."""
    # The counter is read first: every change up to it has committed, so the page has no gap.
    counters = await session.execute(
        select(
            Account.revision, Account.key_version, select(SyncEpoch.value).scalar_subquery()
        ).where(Account.id == account_id)
    )
    latest_revision, key_version, sync_epoch = counters.one()
    records = await list_record_json(session, account_id, since, latest_revision, RECORD_PAGE_SIZE)
    page_end = max(records) if len(records) == RECORD_PAGE_SIZE else latest_revision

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
    records_json = ",".join(text for revision, text in records.items() if revision <= page_end)
    other_fields_json = page.model_dump_json(by_alias=True, exclude={"records"})
    return f'{{"records":[{records_json}],{other_fields_json.removeprefix("{")}'
