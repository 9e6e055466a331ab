import asyncio

from tests.helpers import build_key, build_profile, sign_in


async def test_new_account_has_no_key(app):
    client = await sign_in(app, "new@example.org")

    assert (await client.get("/account/key")).json() == {"key": None, "keyVersion": 1}


async def test_only_one_of_two_concurrent_keys_is_registered(app):
    client = await sign_in(app, "new@example.org")

    responses = await asyncio.gather(
        *(client.put("/account/key", json=build_key()) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_registration_returns_the_first_wrapped_key(app):
    client = await sign_in(app, "new@example.org")
    key = build_key()
    await client.put("/account/key", json=key)

    response = await client.put("/account/key", json={**build_key(), "keyCheck": key["keyCheck"]})

    assert response.json() == {**key, "keyVersion": 1}


async def test_upload_without_a_key_is_refused(app):
    client = await sign_in(app, "new@example.org")

    response = await client.put("/records", json={"records": [build_profile()]})

    assert response.json()["code"] == "key_version_mismatch"


async def test_upload_under_another_key_version_is_refused(family):
    response = await family.put("/records", json={"records": [build_profile() | {"keyVersion": 2}]})

    assert (response.status_code, response.json()["code"]) == (409, "key_version_mismatch")
