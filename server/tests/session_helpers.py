from tests.helpers import request_code

FAMILY_EMAIL = "family@example.org"


async def get_refresh_error(client, tokens=None):
    """Return the error code of a refresh with `tokens`, or None if it succeeded."""
    refresh_token = (tokens or client.tokens)["refreshToken"]
    response = await client.post("/auth/refresh", json={"refreshToken": refresh_token})
    return response.json().get("code")


async def submit_fresh_code(client, mailer, email=FAMILY_EMAIL):
    code = await request_code(client, mailer, email)
    return await client.post("/auth/reauthenticate", json={"code": code})
