import pytest

from app.erasure.jobs import JOBS
from app.scheduler import run_job
from tests.helpers import (
    FAMILY_EMAIL,
    build_entry,
    create_profile,
    get_refresh_error,
    sign_in,
    upload_records,
    wait_until,
)


async def test_every_device_receives_session_revoked(app, family):
    second_phone = await sign_in(app, FAMILY_EMAIL)

    await family.delete("/account")

    errors = [await get_refresh_error(phone) for phone in (family, second_phone)]
    assert errors == ["session_revoked"] * 2


async def test_sockets_are_disconnected(connect_socket, family):
    socket = await connect_socket(family.tokens["accessToken"])

    await family.delete("/account")

    await wait_until(lambda: not socket.connected)


async def test_profiles_and_records_are_deleted_before_the_job_runs(family, connection):
    await upload_records(family, build_entry((await create_profile(family))["id"]))

    await family.delete("/account")

    query = "SELECT (SELECT count(*) FROM profiles), (SELECT count(*) FROM records)"
    assert connection.execute(query).fetchone() == (0, 0)


async def test_address_starts_a_new_account_at_once(app, family, connection):
    await family.delete("/account")

    client = await sign_in(app, FAMILY_EMAIL)

    assert client.tokens["keyCheck"] is None
    assert connection.execute("SELECT count(*) FROM accounts").fetchone() == (2,)


async def test_placeholder_address_of_a_deleted_account_cannot_sign_in(family, client, connection):
    await family.delete("/account")
    [email] = connection.execute("SELECT email FROM accounts").fetchone()

    assert (await client.post("/auth/request-code", json={"email": email})).status_code == 422


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
async def test_job_erases_the_account_row_after_five_minutes(
    family, context, clock, connection, offset_seconds, expected_count
):
    await family.delete("/account")
    clock.advance_time(minutes=5, seconds=offset_seconds)

    await run_job(context, *JOBS)

    assert connection.execute("SELECT count(*) FROM accounts").fetchone() == (expected_count,)
