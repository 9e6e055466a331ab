import pytest

from app.auth.jobs import JOBS
from app.scheduler import run_job
from tests.helpers import FAMILY_EMAIL, get_refresh_error, request_code, sign_in, wait_until


@pytest.fixture
async def second_phone(app, family):
    return await sign_in(app, FAMILY_EMAIL)


async def list_devices(client):
    return (await client.get("/auth/devices")).raise_for_status().json()["devices"]


async def revoke_device(client, target_client):
    [target, *_] = await list_devices(target_client)
    return await client.delete(f"/auth/devices/{target['id']}")


async def sign_in_with_name(client, mailer, device_name):
    code = await request_code(client, mailer, FAMILY_EMAIL)
    body = {"email": FAMILY_EMAIL, "code": code, "deviceName": device_name}
    return await client.post("/auth/verify", json=body)


async def test_list_holds_the_accounts_devices_with_the_current_one_first(
    family, other_family, client, mailer, clock
):
    clock.advance_time(minutes=1)
    await sign_in_with_name(client, mailer, "Pixel 9")

    listed = [(device["name"], device["isCurrent"]) for device in await list_devices(family)]

    assert listed == [(None, True), ("Pixel 9", False)]


@pytest.mark.parametrize("device_name", ["", "a\0b"])
async def test_invalid_device_name_is_refused(client, mailer, device_name):
    assert (await sign_in_with_name(client, mailer, device_name)).status_code == 422


async def test_refresh_updates_the_last_activity(family, second_phone, clock):
    clock.advance_time(minutes=10)

    await get_refresh_error(second_phone)

    assert (await list_devices(family))[1]["lastActiveAt"] == "2027-03-15T12:10:00Z"


async def test_revoked_device_loses_access_at_once(family, second_phone):
    await revoke_device(family, second_phone)

    assert (await second_phone.get("/account/key")).status_code == 401


async def test_revocation_is_reported_years_later(family, second_phone, clock, context):
    await revoke_device(family, second_phone)
    clock.advance_time(days=1000)
    for job in JOBS:
        await run_job(context, job)

    assert await get_refresh_error(second_phone) == "session_revoked"


async def test_device_that_missed_a_refresh_response_receives_session_revoked(family, second_phone):
    await get_refresh_error(second_phone)

    await revoke_device(family, second_phone)

    assert await get_refresh_error(second_phone) == "session_revoked"


async def test_another_accounts_device_cannot_be_revoked(family, other_family):
    response = await revoke_device(family, other_family)

    assert response.status_code == 404
    assert await get_refresh_error(other_family) is None


async def test_revocation_disconnects_only_that_devices_socket(
    connect_socket, family, second_phone
):
    own_socket = await connect_socket(family.tokens["accessToken"])
    revoked_socket = await connect_socket(second_phone.tokens["accessToken"])

    await revoke_device(family, second_phone)

    await wait_until(lambda: not revoked_socket.connected)
    assert own_socket.connected
