"""Erasure is checked over the schema's metadata, so that a new table cannot be missed."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import pytest

from app.admin.models import StaffAction
from app.database import Base
from app.main import JOBS
from app.moderation.review import suspend_account
from app.scheduler import run_job
from tests.chat import emit_message, open_conversation
from tests.helpers import FAMILY_EMAIL, build_entry, create_account_client, upload_records
from tests.members import Member, create_member, join_community
from tests.posts import create_post, create_reply, list_feed, report_post, upload_image

# A new table belongs here only if no row of it can come from a member's account.
TABLES_WITHOUT_ACCOUNT_DATA = {
    "articles",
    "staff_members",
    "staff_sessions",
    "survey_invitations",
    "sync_epoch",
}
# Their rows hold keyed hashes, or ids of things that are gone, and have no foreign key.
TABLES_WITHOUT_ACCOUNT_REFERENCE = {
    "rate_limit_counters",
    "revoked_tokens",
    "sign_in_codes",
    "staff_actions",
}
ACCOUNT_TABLES = (
    set(Base.metadata.tables) - TABLES_WITHOUT_ACCOUNT_DATA - TABLES_WITHOUT_ACCOUNT_REFERENCE
)
DISPLAY_NAME = "Quillon"


def is_deleted_with_account(table):
    return table.name == "accounts" or any(
        key.ondelete == "CASCADE"
        and key.referred_table is not table
        and not any(column.nullable for column in key.columns)
        and is_deleted_with_account(key.referred_table)
        for key in table.foreign_key_constraints
    )


def read_rows(connection):
    """Return every row of every table as text, by table name."""
    return {
        name: [row for (row,) in connection.execute(f"SELECT CAST(t AS text) FROM {name} AS t")]
        for name in Base.metadata.tables
    }


def count_rows(connection):
    rows = read_rows(connection)
    return {name: len(rows[name]) for name in ACCOUNT_TABLES}


def list_files(context):
    return set(context.settings.image_directory.iterdir())


async def send_request(member, method, path, body=None):
    (await member.send_request(method, path, json=body)).raise_for_status()


async def use_wall(member, other, other_post):
    await create_reply(other, await create_post(member, imageIds=[await upload_image(member)]))
    await upload_image(member)
    await create_reply(member, other_post)
    await send_request(member, "PUT", f"/posts/{other_post['id']}/reactions/support")
    await report_post(member, other_post)


async def use_chat(member, other, connect_socket):
    await send_request(member, "PUT", "/push/token", {"token": "installation-token-1"})
    conversation_id = await open_conversation(member, other)
    report = {"reason": "harassment", "note": "", "messages": []}
    for sender in (member, other):
        socket = await connect_socket(sender.client.tokens["accessToken"])
        await emit_message(socket, conversation_id)
        await send_request(sender, "POST", f"/conversations/{conversation_id}/report", report)
    await member.block_member(other)
    await other.block_member(member)


async def use_feedback(member):
    feedback = {"clientId": str(uuid4()), "topic": "idea", "text": "Larger buttons"}
    await send_request(member, "POST", "/feedback", feedback | {"profileId": member.profile_id})
    await send_request(member, "PUT", f"/profiles/{member.profile_id}/surveys", {"isOptedIn": True})


async def moderate_account(context, account_id):
    async with context.database.open_transaction() as session:
        await suspend_account(session, context, account_id, DISPLAY_NAME)
        session.add(
            StaffAction(
                staff_email="moderator@example.org",
                role="moderator",
                action="suspension_lifted",
                target_id=account_id,
                target_label="Account",
                created_at=context.clock(),
            )
        )


@dataclass
class Scenario:
    """An account that has used every feature, and the state from before it existed."""

    account_id: UUID
    member: Member
    other_post: dict
    counts_before: dict[str, int]
    files_before: set[Path]


@pytest.fixture(name="scenario")
async def create_scenario(app, context, connection, connect_socket):
    other = await create_member(app)
    other_post = await create_post(other, imageIds=[await upload_image(other)])
    counts_before, files_before = count_rows(connection), list_files(context)

    client = await create_account_client(app, FAMILY_EMAIL)
    member = await join_community(client, displayName=DISPLAY_NAME)
    await upload_records(client, build_entry(member.profile_id))
    await use_wall(member, other, other_post)
    await use_feedback(member)
    await use_chat(member, other, connect_socket)
    query = "SELECT id FROM accounts WHERE email = %s"
    [account_id] = connection.execute(query, [FAMILY_EMAIL]).fetchone()
    await moderate_account(context, account_id)
    return Scenario(account_id, member, other_post, counts_before, files_before)


async def erase_account(member, context):
    (await member.client.delete("/account")).raise_for_status()
    context.clock.advance_time(hours=1)
    for job in JOBS:
        await run_job(context, job)


@pytest.mark.parametrize("table_name", sorted(ACCOUNT_TABLES))
def test_table_cascades_from_accounts(table_name):
    assert is_deleted_with_account(Base.metadata.tables[table_name])


async def test_scenario_adds_rows_to_every_account_table(scenario, connection):
    counts = count_rows(connection)

    assert {name for name in counts if counts[name] <= scenario.counts_before[name]} == set()


async def test_only_the_other_accounts_rows_remain(scenario, connection, context):
    await erase_account(scenario.member, context)

    assert count_rows(connection) == scenario.counts_before


async def test_no_row_of_any_table_names_the_account(scenario, connection, context):
    member = scenario.member
    traces = [str(scenario.account_id), member.id, member.profile_id, FAMILY_EMAIL, DISPLAY_NAME]

    await erase_account(scenario.member, context)

    rows = read_rows(connection)
    assert [name for name in rows if any(trace in str(rows[name]) for trace in traces)] == []


async def test_only_the_other_accounts_image_files_remain(scenario, context):
    assert list_files(context) > scenario.files_before

    await erase_account(scenario.member, context)

    assert list_files(context) == scenario.files_before


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/account"), ("POST", "/account/key/reset")]
)
async def test_posts_leave_the_wall_before_any_job_runs(app, scenario, method, path):
    reader = await create_member(app)

    await scenario.member.client.request(method, path)

    assert [post["id"] for post in await list_feed(reader)] == [scenario.other_post["id"]]
