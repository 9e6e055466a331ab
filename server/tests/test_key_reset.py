from tests.helpers import (
    build_entry,
    build_key,
    build_profile,
    create_profile,
    download_records,
    upload_records,
    wait_until,
)


async def reset_key(client):
    (await client.post("/account/key/reset")).raise_for_status()


async def get_key_status(client):
    return (await client.get("/account/key")).json()


async def reinstate_key(client, key, key_version):
    return await client.post("/account/key/reinstate", json={**key, "keyVersion": key_version})


async def test_reset_erases_profiles_and_records(family, connection):
    await upload_records(family, build_entry((await create_profile(family))["id"]))

    await reset_key(family)

    assert await download_records(family) == []
    assert connection.execute("SELECT count(*) FROM profiles").fetchone() == (0,)


async def test_reset_leaves_other_accounts_alone(family, other_family):
    profile = await create_profile(other_family)

    await reset_key(family)

    assert await download_records(other_family) == [profile]


async def test_repeated_reset_raises_the_version_once(family):
    await reset_key(family)
    await reset_key(family)

    assert await get_key_status(family) == {"key": None, "keyVersion": 2}


async def test_upload_under_the_old_key_is_refused_after_a_new_one(family):
    await reset_key(family)
    await family.put("/account/key", json=build_key())

    response = await family.put("/records", json={"records": [build_profile()]})

    assert response.json()["code"] == "key_version_mismatch"


async def test_reset_notifies_the_accounts_sockets(connect_socket, family):
    socket = await connect_socket(family.tokens["accessToken"])

    await reset_key(family)

    await wait_until(lambda: socket.events)
    assert socket.events == [("sync:changed", {"revision": 1})]


async def test_reinstating_a_later_key_erases_the_earlier_keys_records(family):
    await create_profile(family)
    key = build_key()

    await reinstate_key(family, key, 3)

    assert (await get_key_status(family))["key"] == {**key, "keyVersion": 3}
    assert await download_records(family) == []


async def test_reinstating_the_current_key_keeps_the_records(family):
    profile = await create_profile(family)

    await reinstate_key(family, (await get_key_status(family))["key"], 1)

    assert await download_records(family) == [profile]


async def test_key_from_before_a_reset_cannot_be_reinstated(family):
    old_key = (await get_key_status(family))["key"]
    await reset_key(family)

    response = await reinstate_key(family, old_key, 1)

    assert response.json()["code"] == "key_version_mismatch"


async def test_another_key_of_the_current_version_cannot_be_reinstated(family):
    response = await reinstate_key(family, build_key(), 1)

    assert response.json()["code"] == "key_already_registered"
