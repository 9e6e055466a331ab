from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account, Profile
from app.accounts.service import allocate_revisions, lock_account
from app.context import AppContext
from app.rate_limits import RateLimit, consume_rate_limit
from app.records import queries
from app.records.errors import KeyMismatchError, StorageLimitError
from app.records.schemas import EncryptedRecord, WriteResult

MAX_PROFILE_COUNT = 5
MAX_STORED_BYTES = 512 * 1024 * 1024
UPLOADS_PER_ACCOUNT = RateLimit("record-uploads", 2_000, timedelta(minutes=1))


async def write_records(
    session: AsyncSession, context: AppContext, account_id: UUID, records: Sequence[EncryptedRecord]
) -> list[WriteResult]:
    """Store `records` by last-writer-wins, and return one result for each, in order."""
    account = await lock_account(session, account_id)
    await consume_rate_limit(session, context, UPLOADS_PER_ACCOUNT, str(account_id))
    if account.key_check is None or any(
        record.key_version != account.key_version for record in records
    ):
        raise KeyMismatchError

    stored_profile_ids = await session.scalars(
        select(Profile.id).where(Profile.account_id == account_id)
    )
    profile_ids = set(map(str, stored_profile_ids))
    results: list[WriteResult] = []

    # Tombstones go first, so that a deletion makes room for a profile in the same batch.
    profile_records = [record for record in records if record.type == "profile"]
    for record in sorted(profile_records, key=lambda record: not record.is_deleted):
        results.append(await write_profile(session, context, account, record, profile_ids))

    data_records = [record for record in records if record.type == "profileData"]
    accepted = [record for record in data_records if record.profile_id in profile_ids]
    orphans = [record for record in data_records if record.profile_id not in profile_ids]
    results += await store_records(session, context, account, accepted)
    results += await refuse_orphans(session, account, orphans)

    results_by_id = {result.id: result for result in results}
    return [results_by_id[record.id] for record in records]


async def write_profile(
    session: AsyncSession,
    context: AppContext,
    account: Account,
    record: EncryptedRecord,
    profile_ids: set[str],
) -> WriteResult:
    """Create, update or erase one profile, and update `profile_ids` to match."""
    current = (await queries.find_records(session, account.id, [record.id])).get(record.id)
    if current and current.type == "profile" and current.is_deleted:
        return WriteResult(id=record.id, status="profile_deleted", current=current)
    if current is None and not record.is_deleted and len(profile_ids) >= MAX_PROFILE_COUNT:
        return WriteResult(id=record.id, status="profile_limit_reached")

    [result] = await store_records(session, context, account, [record])
    if result.status != "stored":
        return result
    if record.is_deleted:
        await erase_profile(session, account, UUID(record.id))
        profile_ids.discard(record.id)
    elif current is None:
        session.add(Profile(account_id=account.id, id=UUID(record.id)))
        await session.flush()
        profile_ids.add(record.id)
    return result


async def erase_profile(session: AsyncSession, account: Account, profile_id: UUID) -> None:
    """Delete the profile's row, and by cascade everything that belongs to it."""
    await session.execute(
        delete(Profile).where(Profile.account_id == account.id, Profile.id == profile_id)
    )
    account.stored_bytes = await queries.sum_stored_bytes(session, account.id)


async def store_records(
    session: AsyncSession, context: AppContext, account: Account, records: Sequence[EncryptedRecord]
) -> list[WriteResult]:
    if not records:
        return []
    size_changes = await queries.upsert_records(session, account.id, records, account.revision + 1)
    if size_changes:
        allocate_revisions(session, context, account, len(records))
    added_bytes = sum(size_changes.values())
    account.stored_bytes += added_bytes
    if added_bytes > 0 and account.stored_bytes > MAX_STORED_BYTES:
        raise StorageLimitError

    unwritten_ids = [record.id for record in records if record.id not in size_changes]
    current_records = await queries.find_records(session, account.id, unwritten_ids)
    return [build_result(record, current_records.get(record.id)) for record in records]


def build_result(record: EncryptedRecord, current: EncryptedRecord | None) -> WriteResult:
    # An identical stored copy means that this upload repeats one whose response was lost.
    if current is None or current == record:
        return WriteResult(id=record.id, status="stored")
    return WriteResult(id=record.id, status="conflict", current=current)


async def refuse_orphans(
    session: AsyncSession, account: Account, records: Sequence[EncryptedRecord]
) -> list[WriteResult]:
    profile_ids = {record.profile_id for record in records}
    candidates = await queries.find_records(session, account.id, profile_ids)
    tombstones = {record.id: record for record in candidates.values() if record.type == "profile"}
    return [
        WriteResult(
            id=record.id,
            status="profile_deleted" if record.profile_id in tombstones else "profile_missing",
            current=tombstones.get(record.profile_id),
        )
        for record in records
    ]
