from collections.abc import Collection, Sequence
from operator import attrgetter
from uuid import UUID

from sqlalchemy import Text, cast, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.records.models import Record
from app.records.schemas import EncryptedRecord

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

# Each column arrives as one comma-separated string, which costs less to build and to parse than
# JSON or an array. No field of an EncryptedRecord can hold a comma.
# xmax is 0 in an inserted row. The outer SELECT sees the table as it was before the INSERT, which
# gives the size of a replaced row.
UPSERT_RECORDS = text("""
    WITH written AS (
        INSERT INTO records AS stored (account_id, id, type, profile_id, revision, updated_at,
                                       is_deleted, key_version, nonce, ciphertext)
        SELECT :account_id, id, type, NULLIF(profile_id, id),
               CAST(:first_revision AS bigint) + ordinality - 1,
               updated_at, is_deleted, key_version, nonce, ciphertext
        FROM unnest(
            string_to_array(:id, ',')::uuid[],
            string_to_array(:type, ','),
            string_to_array(:profile_id, ',')::uuid[],
            string_to_array(:updated_at, ',')::bigint[],
            string_to_array(:is_deleted, ',')::boolean[],
            string_to_array(:key_version, ',')::integer[],
            string_to_array(:nonce, ','),
            string_to_array(:ciphertext, ',')
        ) WITH ORDINALITY AS batch (id, type, profile_id, updated_at, is_deleted, key_version,
                                    nonce, ciphertext, ordinality)
        ON CONFLICT (account_id, id) DO UPDATE
        SET revision = excluded.revision, updated_at = excluded.updated_at,
            is_deleted = excluded.is_deleted, key_version = excluded.key_version,
            nonce = excluded.nonce, ciphertext = excluded.ciphertext
        WHERE excluded.profile_id IS NOT DISTINCT FROM stored.profile_id
          AND (excluded.updated_at > stored.updated_at
               OR (excluded.type = 'profile' AND excluded.is_deleted))
        RETURNING id, octet_length(ciphertext) AS byte_count, xmax = 0 AS is_inserted
    )
    SELECT id::text, byte_count - CASE WHEN is_inserted THEN 0 ELSE (
        SELECT octet_length(ciphertext) FROM records
        WHERE records.account_id = :account_id AND records.id = written.id
    ) END AS size_change
    FROM written
""")

# No field of an EncryptedRecord needs escaping, on which json_agg spends most of its time.
SELECT_RECORDS_JSON = text("""
    SELECT concat('[', string_agg(concat(
        '{"type":"', type, '","id":"', id, '","profileId":"', COALESCE(profile_id, id),
        '","updatedAt":', updated_at, ',"isDeleted":', is_deleted::text,
        ',"keyVersion":', key_version, ',"nonce":"', nonce, '","ciphertext":"', ciphertext, '"}'
    ), ',' ORDER BY revision), ']')
    FROM records
    WHERE account_id = :account_id AND revision > :since AND revision <= :until
""")


async def render_records_json(
    session: AsyncSession, account_id: UUID, since: int, until: int
) -> str:
    """Return the records with `since` < revision <= `until`, as a JSON array."""
    parameters = {"account_id": account_id, "since": since, "until": until}
    return str(await session.scalar(SELECT_RECORDS_JSON, parameters))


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
    columns = {
        name: ",".join(map(str, map(attrgetter(name), records)))
        for name in EncryptedRecord.model_fields
    }
    rows = await session.execute(
        UPSERT_RECORDS, {"account_id": account_id, "first_revision": first_revision, **columns}
    )
    return dict(rows.all())


async def sum_stored_bytes(session: AsyncSession, account_id: UUID) -> int:
    total = func.sum(func.octet_length(Record.ciphertext))
    return await session.scalar(select(total).where(Record.account_id == account_id)) or 0
