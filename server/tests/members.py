from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient
from sqlalchemy import event

from tests.helpers import create_account_client, create_profile, generate_base64


@dataclass
class Member:
    """A profile that has joined the community, with its account's client."""

    client: AsyncClient
    profile: dict
    id: str

    @property
    def profile_id(self):
        return self.profile["id"]

    async def send_request(self, method, path, params=None, **options):
        params = {"profileId": self.profile_id, **(params or {})}
        return await self.client.request(method, path, params=params, **options)

    async def fetch_json(self, path, **params):
        return (await self.send_request("GET", path, params)).raise_for_status().json()

    async def block_member(self, other):
        (await self.send_request("PUT", f"/blocks/{other.id}")).raise_for_status()

    async def leave_community(self):
        (await self.client.delete(f"/memberships/{self.profile_id}")).raise_for_status()


def build_member_details(**overrides):
    return {
        "displayName": "Robin",
        "role": "parent",
        "avatarColor": "blue",
        "publicKey": generate_base64(32),
        "regions": [],
        "profileUpdatedAt": 1000,
        **overrides,
    }


def build_join_request(profile, **overrides):
    return build_member_details(profileId=profile["id"], hasAcceptedRules=True) | overrides


async def join_community(client, profile=None, **overrides):
    """Join with `profile`, or with a new profile of the account of `client`."""
    profile = profile or await create_profile(client)
    response = await client.post("/memberships", json=build_join_request(profile, **overrides))
    return Member(client, profile, response.raise_for_status().json()["id"])


async def create_member(app, **overrides):
    """Return a member of a new account."""
    client = await create_account_client(app, f"{uuid4().hex}@example.org")
    return await join_community(client, **overrides)


@contextmanager
def record_statements(context):
    """Yield a list that collects the SQL statements sent inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
