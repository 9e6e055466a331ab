import asyncio

import pytest

from tests.helpers import FAMILY_EMAIL, build_key, sign_in, submit_fresh_code


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", "/account"), ("POST", "/account/key/reset"), ("POST", "/account/key/reinstate")],
)
async def test_code_older_than_five_minutes_is_not_enough(family, clock, method, path):
    clock.advance_time(minutes=5, seconds=1)

    response = await family.request(method, path, json={**build_key(), "keyVersion": 2})

    assert (response.status_code, response.json()["code"]) == (403, "reauthentication_required")


async def test_code_of_exactly_five_minutes_is_enough(family, clock):
    clock.advance_time(minutes=5)

    assert (await family.post("/account/key/reset")).status_code == 204


async def test_fresh_code_allows_a_reset(family, mailer, clock):
    clock.advance_time(minutes=10)

    await submit_fresh_code(family, mailer)

    assert (await family.post("/account/key/reset")).status_code == 204


async def test_fresh_code_counts_only_for_its_own_device(app, family, mailer, clock):
    second_phone = await sign_in(app, FAMILY_EMAIL)
    clock.advance_time(minutes=10)

    await submit_fresh_code(second_phone, mailer)

    assert (await family.post("/account/key/reset")).status_code == 403


async def test_code_of_another_address_is_refused(family, mailer):
    response = await submit_fresh_code(family, mailer, "other@example.org")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_concurrent_wrong_codes_share_the_attempt_limit(family):
    responses = await asyncio.gather(
        *(family.post("/auth/reauthenticate", json={"code": "000000"}) for _ in range(30))
    )

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 25
