import asyncio
import base64
import os
import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from httpx import ASGITransport, AsyncClient

FAMILY_EMAIL = "family@example.org"


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 15, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


async def wait_until(condition, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


def generate_base64(byte_count):
    return base64.b64encode(os.urandom(byte_count)).decode()


def build_key():
    return {"keyCheck": generate_base64(32), "wrappedDataKey": generate_base64(72)}


def build_entry(profile_id, **overrides):
    return {
        "type": "profileData",
        "id": str(uuid4()),
        "profileId": profile_id,
        "updatedAt": 1000,
        "isDeleted": False,
        "keyVersion": 1,
        "nonce": generate_base64(24),
        "ciphertext": generate_base64(80),
        **overrides,
    }


def build_profile():
    profile_id = str(uuid4())
    return build_entry(profile_id, type="profile", id=profile_id)


def build_revision(record, **overrides):
    return {**record, "nonce": generate_base64(24), "ciphertext": generate_base64(80), **overrides}


def create_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


def get_error(response):
    return response.status_code, response.json()["code"]


async def request_code(client, mailer, email):
    (await client.post("/auth/request-code", json={"email": email})).raise_for_status()
    return re.search(r"\d{6}", mailer.latest_bodies[email.strip().lower()]).group()


async def sign_in(app, email):
    """Return a client with a bearer token, whose `tokens` is the verification response."""
    client = create_client(app)
    code = await request_code(client, app.state.context.mailer, email)
    response = await client.post("/auth/verify", json={"email": email, "code": code})
    client.tokens = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {client.tokens['accessToken']}"
    return client


async def get_refresh_error(client, tokens=None):
    """Return the error code of a refresh with `tokens`, or None if it succeeded."""
    refresh_token = (tokens or client.tokens)["refreshToken"]
    response = await client.post("/auth/refresh", json={"refreshToken": refresh_token})
    return response.json().get("code")


async def submit_fresh_code(client, mailer, email=FAMILY_EMAIL):
    code = await request_code(client, mailer, email)
    return await client.post("/auth/reauthenticate", json={"code": code})


async def create_account_client(app, email):
    client = await sign_in(app, email)
    (await client.put("/account/key", json=build_key())).raise_for_status()
    return client


async def upload_records(client, *records):
    response = await client.put("/records", json={"records": records})
    return response.raise_for_status().json()["results"]


async def create_profile(client):
    profile = build_profile()
    await upload_records(client, profile)
    return profile


async def download_records(client):
    records, since = [], 0
    while True:
        page = (await client.get("/sync", params={"since": since})).raise_for_status().json()
        records += page["records"]
        since = page["revision"]
        if since >= page["latestRevision"]:
            return records
