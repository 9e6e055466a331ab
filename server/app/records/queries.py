from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import Text, cast, func, literal, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.records.models import Record
from app.records.schemas import EncryptedRecord

RECORD_LIST = TypeAdapter(list[EncryptedRecord])
RECORD_COLUMNS = (
    Record.type,
    cast(Record.id, Text).label("id"),
    cast(func.coalesce(Record.profile_id, Record.id), Text).label("profile_id"),
    Record.updated_at,
    Record.is_deleted,
    Record.key_version,
    Record.nonce,
    Record.ciphertext,
)

RECORD_JSON = cast(
    func.json_build_object(
        *(
            part
            for column in RECORD_COLUMNS
            for part in (literal(to_camel(str(column.key))), column)
        )
    ),
    Text,
)

# The outer SELECT sees the table as it was before the INSERT, which gives the replaced size.
UPSERT_RECORDS = text("""
    WITH written AS (
        INSERT INTO records AS stored (account_id, id, type, profile_id, revision, updated_at,
                                       is_deleted, key_version, nonce, ciphertext)
        SELECT :account_id, id, type, NULLIF(profile_id, id),
               CAST(:first_revision AS bigint) + ordinality - 1,
               updated_at, is_deleted, key_version, nonce, ciphertext
        FROM ROWS FROM (json_to_recordset(CAST(:records AS json)) AS (
            id uuid, type text, profile_id uuid, updated_at bigint, is_deleted boolean,
            key_version integer, nonce text, ciphertext text
        )) WITH ORDINALITY
        ON CONFLICT (account_id, id) DO UPDATE
        SET revision = excluded.revision, updated_at = excluded.updated_at,
            is_deleted = excluded.is_deleted, key_version = excluded.key_version,
            nonce = excluded.nonce, ciphertext = excluded.ciphertext
        WHERE excluded.profile_id IS NOT DISTINCT FROM stored.profile_id
          AND (excluded.updated_at > stored.updated_at
               OR (excluded.type = 'profile' AND excluded.is_deleted))
        RETURNING id, octet_length(ciphertext) AS byte_count
    )
    SELECT CAST(id AS text), byte_count - COALESCE((
        SELECT octet_length(ciphertext) FROM records
        WHERE records.account_id = :account_id AND records.id = written.id
    ), 0) AS size_change
    FROM written
""")


async def list_record_json(
    session: AsyncSession, account_id: UUID, since: int, until: int, limit: int
) -> dict[int, str]:
    """Return the first `limit` records with `since` < revision <= `until`, as JSON by revision."""
    rows = await session.execute(
        select(Record.revision, RECORD_JSON)
        .where(Record.account_id == account_id, Record.revision > since, Record.revision <= until)
        .order_by(Record.revision)
        .limit(limit)
    )
    return dict(rows.all())


async def find_records(
    session: AsyncSession, account_id: UUID, record_ids: Collection[str]
) -> dict[str, EncryptedRecord]:
    if not record_ids:
        return {}
    rows = await session.execute(
        select(*RECORD_COLUMNS).where(
            Record.account_id == account_id, Record.id.in_(map(UUID, record_ids))
        )
    )
    return {row.id: EncryptedRecord.model_validate(row) for row in rows}


async def upsert_records(
    session: AsyncSession, account_id: UUID, records: Sequence[EncryptedRecord], first_revision: int
) -> dict[str, int]:
    """Write each record that supersedes the stored one. Return the size change by written id."""
    rows = await session.execute(
        UPSERT_RECORDS,
        {
            "account_id": account_id,
            "first_revision": first_revision,
            "records": RECORD_LIST.dump_json(list(records)).decode(),
        },
    )
    return {row.id: row.size_change for row in rows}


async def sum_stored_bytes(session: AsyncSession, account_id: UUID) -> int:
    total = func.sum(func.octet_length(Record.ciphertext))
    return await session.scalar(select(total).where(Record.account_id == account_id)) or 0
