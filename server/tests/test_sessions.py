import jwt
import pytest

from tests.helpers import get_refresh_error


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_is_refused(client, headers):
    response = await client.get("/account/key", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_token_signed_with_another_key_is_refused(family):
    claims = jwt.decode(family.tokens["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 64, "HS256"), "HS256")
    family.headers["Authorization"] = f"Bearer {token}"

    assert (await family.get("/account/key")).status_code == 401


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
async def test_access_token_expires_after_fifteen_minutes(
    family, clock, offset_seconds, expected_status
):
    clock.advance_time(minutes=15, seconds=offset_seconds)

    assert (await family.get("/account/key")).status_code == expected_status


async def test_refresh_returns_a_working_access_token(family, clock):
    clock.advance_time(days=30)

    tokens = (await refresh_tokens(family, family.tokens)).json()

    family.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    assert (await family.get("/account/key")).status_code == 200


async def test_repeated_refresh_returns_the_same_successor(family):
    first = (await refresh_tokens(family, family.tokens)).json()
    second = (await refresh_tokens(family, family.tokens)).json()

    assert first["refreshToken"] == second["refreshToken"] != family.tokens["refreshToken"]


async def test_refresh_token_is_refused_once_its_successor_is_used(family):
    successor = (await refresh_tokens(family, family.tokens)).json()
    await refresh_tokens(family, successor)

    response = await refresh_tokens(family, family.tokens)

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


@pytest.mark.parametrize(("offset_seconds", "expected_error"), [(-1, None), (0, "session_expired")])
async def test_session_expires_after_180_idle_days(family, clock, offset_seconds, expected_error):
    clock.advance_time(days=180, seconds=offset_seconds)

    assert await get_refresh_error(family) == expected_error


async def test_sign_out_invalidates_both_tokens(family):
    await family.post("/auth/sign-out")

    assert (await family.get("/account/key")).status_code == 401
    assert (await refresh_tokens(family, family.tokens)).status_code == 401
