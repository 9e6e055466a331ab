import asyncio

import pytest

from tests.helpers import (
    build_entry,
    build_profile,
    build_revision,
    create_profile,
    download_records,
    upload_records,
)


@pytest.fixture(name="entry")
async def create_stored_entry(family, profile):
    entry = build_entry(profile["id"])
    await upload_records(family, entry)
    return entry


def list_statuses(results):
    return [result["status"] for result in results]


async def test_uploaded_records_download_unchanged(family, profile, entry):
    assert await download_records(family) == [profile, entry]


async def test_later_update_wins(family, profile, entry):
    update = build_revision(entry, updatedAt=1001)

    await upload_records(family, update)

    assert await download_records(family) == [profile, update]


@pytest.mark.parametrize("updated_at", [999, 1000])
async def test_earlier_or_tied_update_returns_409_with_the_stored_copy(family, entry, updated_at):
    update = build_revision(entry, updatedAt=updated_at)

    response = await family.put(f"/records/profileData/{entry['id']}", json=update)

    assert (response.status_code, response.json()["current"]) == (409, entry)


async def test_repeated_upload_is_acknowledged(family, entry):
    assert list_statuses(await upload_records(family, entry)) == ["stored"]


async def test_batch_returns_a_result_for_each_record_in_order(family, profile, entry):
    results = await upload_records(
        family,
        build_entry(profile["id"]),
        build_revision(entry),
        build_entry(build_profile()["id"]),
    )

    assert list_statuses(results) == ["stored", "conflict", "profile_missing"]


async def test_entry_may_precede_its_profile_in_a_batch(family):
    profile = build_profile()

    results = await upload_records(family, build_entry(profile["id"]), profile)

    assert list_statuses(results) == ["stored", "stored"]


async def test_record_cannot_move_to_another_profile(family, entry):
    other_profile = await create_profile(family)

    results = await upload_records(
        family, build_revision(entry, profileId=other_profile["id"], updatedAt=2000)
    )

    assert list_statuses(results) == ["conflict"]


async def test_concurrent_uploads_create_at_most_five_profiles(family):
    batches = await asyncio.gather(*(upload_records(family, build_profile()) for _ in range(7)))

    statuses = sorted(result["status"] for [result] in batches)
    assert statuses == ["profile_limit_reached"] * 2 + ["stored"] * 5


async def test_deletion_allows_a_new_profile_in_the_same_batch(family):
    profiles = [await create_profile(family) for _ in range(5)]

    results = await upload_records(
        family, build_profile(), build_revision(profiles[0], isDeleted=True)
    )

    assert list_statuses(results) == ["stored", "stored"]


async def test_profile_tombstone_erases_its_records_whatever_its_time(family, profile, entry):
    tombstone = build_revision(profile, isDeleted=True, updatedAt=1)

    await upload_records(family, tombstone)

    assert await download_records(family) == [tombstone]


async def test_deleted_profile_refuses_later_writes(family, profile):
    tombstone = build_revision(profile, isDeleted=True)
    await upload_records(family, tombstone)

    results = await upload_records(
        family, build_revision(profile, updatedAt=9999), build_entry(profile["id"])
    )

    assert list_statuses(results) == ["profile_deleted"] * 2
    assert [result["current"] for result in results] == [tombstone] * 2


async def test_another_account_reads_nothing(other_family, entry):
    assert await download_records(other_family) == []


async def test_another_account_changes_nothing(family, other_family, profile, entry):
    await upload_records(other_family, build_revision(profile, updatedAt=2000))
    await upload_records(other_family, build_revision(entry, updatedAt=2000))
    await upload_records(other_family, build_revision(profile, updatedAt=3000, isDeleted=True))

    assert await download_records(family) == [profile, entry]


async def test_batch_with_a_repeated_id_is_refused(family, entry):
    assert (await family.put("/records", json={"records": [entry, entry]})).status_code == 422
