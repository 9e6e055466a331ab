import asyncio

from tests.helpers import build_entry, create_profile, download_records, upload_records


async def get_page(client, since):
    return (await client.get("/sync", params={"since": since})).json()


async def test_page_holds_only_changes_after_since(family):
    profile = await create_profile(family)
    since = (await get_page(family, 0))["revision"]
    entry = build_entry(profile["id"])
    await upload_records(family, entry)

    assert (await get_page(family, since))["records"] == [entry]


async def test_long_history_is_paged_without_gaps(family):
    profile = await create_profile(family)
    entries = [build_entry(profile["id"]) for _ in range(1500)]
    for offset in range(0, 1500, 500):
        await upload_records(family, *entries[offset : offset + 500])

    assert len((await get_page(family, 0))["records"]) == 1000
    assert await download_records(family) == [profile, *entries]


async def test_page_starts_at_the_first_stored_record(family):
    deleted = await create_profile(family)
    for _ in range(3):
        await upload_records(family, *(build_entry(deleted["id"]) for _ in range(500)))
    tombstone = {**deleted, "isDeleted": True}
    await upload_records(family, tombstone)

    assert (await get_page(family, 0))["records"] == [tombstone]


async def test_reader_receives_every_record_of_overlapping_transactions(family):
    profile = await create_profile(family)
    batches = [[build_entry(profile["id"]) for _ in range(size)] for size in [300, 1] * 6]
    writers = asyncio.gather(*(upload_records(family, *batch) for batch in batches))

    received_ids, since, is_last_page = set(), 0, False
    while not is_last_page:
        were_writers_done = writers.done()
        page = await get_page(family, since)
        received_ids |= {record["id"] for record in page["records"]}
        since = page["revision"]
        is_last_page = were_writers_done and since == page["latestRevision"]

    assert received_ids == {profile["id"]} | {entry["id"] for batch in batches for entry in batch}
