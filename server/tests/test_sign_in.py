import asyncio

import pytest

from app.auth.jobs import JOBS
from app.scheduler import run_job
from tests.helpers import request_code, sign_in

EMAIL = "name@example.org"


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def submit_wrong_codes(client, code, count):
    return [(await verify_code(client, build_wrong_code(code))).status_code for _ in range(count)]


async def test_emailed_code_returns_tokens(client, mailer):
    response = await verify_code(client, await request_code(client, mailer, EMAIL))

    assert set(response.json()) == {"accessToken", "refreshToken", "keyCheck"}


async def test_email_case_and_spaces_name_the_same_account(app, connection):
    await sign_in(app, EMAIL)
    await sign_in(app, " Name@Example.org ")

    assert connection.execute("SELECT email FROM accounts").fetchall() == [(EMAIL,)]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
async def test_code_with_a_separator_is_accepted(client, mailer, separator):
    code = await request_code(client, mailer, EMAIL)

    assert (await verify_code(client, code[:3] + separator + code[3:])).status_code == 200


async def test_code_works_once(client, mailer):
    code = await request_code(client, mailer, EMAIL)
    await verify_code(client, code)

    response = await verify_code(client, code)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
async def test_code_expires_after_ten_minutes(
    client, mailer, clock, offset_seconds, expected_status
):
    code = await request_code(client, mailer, EMAIL)
    clock.advance_time(minutes=10, seconds=offset_seconds)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_of_another_address_is_refused(client, mailer):
    code = await request_code(client, mailer, "other@example.org")

    assert (await verify_code(client, code)).status_code == 401


async def test_sixth_attempt_is_rate_limited_with_a_retry_time(client, mailer):
    code = await request_code(client, mailer, EMAIL)
    assert await submit_wrong_codes(client, code, 5) == [401] * 5

    response = await verify_code(client, code)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "900"
    assert response.json()["retryAfterSeconds"] == 900


async def test_failure_count_survives_a_new_code(client, mailer):
    await submit_wrong_codes(client, await request_code(client, mailer, EMAIL), 5)

    response = await verify_code(client, await request_code(client, mailer, EMAIL))

    assert response.status_code == 429


async def test_sign_in_works_again_after_the_retry_time(client, mailer, clock):
    await submit_wrong_codes(client, await request_code(client, mailer, EMAIL), 6)
    clock.advance_time(minutes=15)

    response = await verify_code(client, await request_code(client, mailer, EMAIL))

    assert response.status_code == 200


async def test_concurrent_attempts_share_the_limit(client, mailer):
    wrong_code = build_wrong_code(await request_code(client, mailer, EMAIL))

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(30)))

    assert [response.status_code for response in responses].count(401) == 5


async def test_code_request_does_not_reveal_an_account(client, family):
    known = await client.post("/auth/request-code", json={"email": "family@example.org"})
    unknown = await client.post("/auth/request-code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_address_with_a_line_break_is_refused(client):
    response = await client.post("/auth/request-code", json={"email": f"{EMAIL}\nBcc: {EMAIL}"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_code_and_address_are_stored_as_hashes(client, mailer, connection):
    code = await request_code(client, mailer, EMAIL)

    row = connection.execute("SELECT email_hash, code_hash FROM sign_in_codes").fetchone()

    assert [len(value) for value in row] == [64, 64]
    assert not {code, EMAIL} & set(row)


async def test_expiry_job_deletes_only_expired_codes(client, mailer, clock, context, connection):
    await request_code(client, mailer, EMAIL)
    clock.advance_time(minutes=11)
    await request_code(client, mailer, "other@example.org")

    for job in JOBS:
        await run_job(context, job)

    assert connection.execute("SELECT count(*) FROM sign_in_codes").fetchone() == (1,)
