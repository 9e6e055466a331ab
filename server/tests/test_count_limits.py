"""The documented limits of what an account stores and of what a response lists.

Most rows are inserted directly: the API's rate limits would refuse that many.
"""

from uuid import UUID, uuid4

import pytest

from app.articles.models import Article
from app.at_rest import encrypt_text
from app.auth.sessions import create_device_session
from app.feedback.models import Feedback, SurveyInvitation
from app.moderation.models import ChatReport
from app.posts.models import Post
from tests.chat import get_sync_page, request_conversation
from tests.helpers import (
    FAMILY_EMAIL,
    build_entry,
    build_revision,
    get_error,
    get_refresh_error,
)
from tests.members import create_member

REGION = "post:DE:10"


def get_account_id(connection, member):
    query = "SELECT account_id FROM public_profiles WHERE id = %s"
    return connection.execute(query, [member.id]).fetchone()[0]


def insert_members(connection, count):
    """Insert `count` members in REGION, each with an account of its own and one id for all."""
    ids = [uuid4() for _ in range(count)]
    for statement in (
        "INSERT INTO accounts (id, email, created_at, key_version, revision, stored_bytes) "
        "SELECT id, id || '@example.org', now(), 1, 0, 0",
        "INSERT INTO profiles (account_id, id) SELECT id, id",
        "INSERT INTO public_profiles "
        f"SELECT id, id, id, 'Robin', 'parent', 'blue', 'key', ARRAY['{REGION}'], 0, now()",
    ):
        connection.execute(f"{statement} FROM unnest(%s::uuid[]) AS id", [ids])
    return ids


async def insert_rows(context, count, build_row):
    """Insert `count` rows from build_row(row_id, ciphertext), which holds an empty JSON list."""
    row_ids = [uuid4() for _ in range(count)]
    async with context.database.open_transaction() as session:
        session.add_all(build_row(id, encrypt_text(context, id, "[]")) for id in row_ids)


async def insert_posts(context, author, count, **columns):
    columns |= {"author_id": UUID(author.id), "is_question": False, "created_at": context.clock()}
    await insert_rows(context, count, lambda id, text: Post(id=id, text_ciphertext=text, **columns))


@pytest.mark.parametrize(("device_count", "expected_error"), [(50, None), (51, "session_expired")])
async def test_device_past_50_expires_the_least_active_one(
    family, context, clock, device_count, expected_error
):
    clock.advance_time(minutes=1)

    async with context.database.open_transaction() as session:
        for _ in range(device_count - 1):
            await create_device_session(session, context, FAMILY_EMAIL)

    assert await get_refresh_error(family) == expected_error


@pytest.fixture(name="last_entry")
async def fill_storage(family, profile, connection):
    """The entry that took the account to exactly 512 MiB."""
    entry = build_entry(profile["id"], ciphertext="AAAA")
    connection.execute("UPDATE accounts SET stored_bytes = %s", [512 * 1024 * 1024 - 4])
    (await family.put("/records", json={"records": [entry]})).raise_for_status()
    return entry


async def test_byte_past_the_storage_limit_is_refused(family, last_entry):
    longer_entry = build_revision(last_entry, updatedAt=2000, ciphertext="AAAAA")

    response = await family.put("/records", json={"records": [longer_entry]})

    assert get_error(response) == (413, "storage_limit_reached")


async def test_full_account_can_replace_a_record(family, last_entry):
    replacement = build_revision(last_entry, updatedAt=2000, ciphertext="BBBB")

    response = await family.put("/records", json={"records": [replacement]})

    assert response.json()["results"][0]["status"] == "stored"


@pytest.fixture
async def fill_blocks(reader, author, connection):
    """Gives `reader` 1,000 blocks, of which the last is of `author`."""
    connection.execute(
        "INSERT INTO blocks SELECT %s, %s, id, id, id, now() FROM unnest(%s::uuid[]) AS id",
        [get_account_id(connection, reader), reader.profile_id, insert_members(connection, 999)],
    )
    await reader.block_member(author)


async def test_block_past_1000_is_refused(app, reader, fill_blocks):
    response = await reader.send_request("PUT", f"/blocks/{(await create_member(app)).id}")

    assert get_error(response) == (422, "block_limit_reached")


async def test_last_block_can_be_repeated(reader, author, fill_blocks):
    assert (await reader.send_request("PUT", f"/blocks/{author.id}")).status_code == 204


async def test_conversation_past_500_is_refused(app, author, connection):
    connection.execute(
        "INSERT INTO conversations SELECT id, least(id, %(own)s), greatest(id, %(own)s), 0 "
        "FROM unnest(%(contacts)s::uuid[]) AS id",
        {"own": author.id, "contacts": insert_members(connection, 499)},
    )
    connection.execute(
        "INSERT INTO conversation_participants SELECT id, %s, true, 0, 0 FROM conversations",
        [author.id],
    )

    accepted, refused = [
        await request_conversation(author, await create_member(app)) for _ in range(2)
    ]

    assert accepted.is_success
    assert get_error(refused) == (422, "conversation_limit_reached")


async def test_nearby_lists_500_members(app, connection):
    viewer = await create_member(app, regions=[REGION])
    insert_members(connection, 501)

    assert len(await viewer.fetch_json("/nearby", region=REGION)) == 500


@pytest.mark.parametrize(("path", "page_size"), [("/posts", 20), ("/account/posts", 500)])
async def test_post_past_the_page_size_starts_another_page(context, author, path, page_size):
    await insert_posts(context, author, page_size)
    assert (await author.fetch_json(path))["nextCursor"] is None

    await insert_posts(context, author, 1)

    first_page = await author.fetch_json(path)
    second_page = await author.fetch_json(path, cursor=first_page["nextCursor"])
    assert (len(first_page["posts"]), len(second_page["posts"])) == (page_size, 1)


async def test_sync_page_holds_500_messages(chat, connection):
    await chat.send_message()
    connection.execute(
        "WITH copies AS (INSERT INTO messages SELECT gen_random_uuid(), conversation_id, "
        "sender_id, gen_random_uuid(), sent_at + n, nonce, ciphertext "
        "FROM messages, generate_series(1, 500) AS n RETURNING id) "
        "INSERT INTO message_revisions SELECT %s, 100 + row_number() OVER (), id FROM copies",
        [get_account_id(connection, chat.recipient)],
    )
    connection.execute("UPDATE accounts SET revision = 600")

    first_page = await get_sync_page(chat.recipient)

    second_page = await get_sync_page(chat.recipient, first_page["revision"])
    assert (len(first_page["messages"]), len(second_page["messages"])) == (500, 1)


async def test_news_lists_1000_articles(context, family, clock):
    columns = {"title": "Title", "summary": "Summary", "category": "care", "body": "Body"}
    columns |= {"revision": 1, "is_published": True, "published_at": clock(), "updated_at": clock()}
    await insert_rows(context, 1_001, lambda id, _text: Article(id=id, **columns))

    assert len((await family.get("/articles")).json()["articles"]) == 1_000


async def test_profile_receives_50_invitations(context, family, profile, clock):
    columns = {"title": "Survey", "description": "Short", "url": "https://example.org"}
    columns["published_at"] = clock()
    await insert_rows(context, 51, lambda id, _text: SurveyInvitation(id=id, **columns))

    response = await family.put(f"/profiles/{profile['id']}/surveys", json={"isOptedIn": True})

    assert len(response.json()["invitations"]) == 50


async def test_account_lists_1000_feedback_items(context, author, connection, clock):
    columns = {"account_id": get_account_id(connection, author), "profile_id": author.profile_id}
    columns |= {"topic": "idea", "created_at": clock(), "is_handled": False}
    await insert_rows(
        context,
        1_001,
        lambda id, text: Feedback(id=id, client_id=id, encrypted_text=text, **columns),
    )

    assert len((await author.fetch_json("/feedback"))["feedback"]) == 1_000


@pytest.mark.parametrize(
    ("status", "path"), [("pending_review", "/admin/reports"), ("removed", "/admin/hidden")]
)
async def test_console_lists_100_post_cases(context, author, moderator, status, path):
    await insert_posts(context, author, 101, status=status)

    assert (await moderator.read_page(path)).count("<article") == 100


async def test_console_lists_100_chat_cases(context, author, moderator, connection, clock):
    account_id = get_account_id(connection, author)
    columns = {"reporter_account_id": account_id, "reporter_name": "Robin", "reason": "spam"}
    columns |= {"reported_account_id": account_id, "reported_name": "Sam", "created_at": clock()}
    await insert_rows(
        context,
        101,
        lambda id, text: ChatReport(
            id=id, conversation_id=id, note_ciphertext=text, messages_ciphertext=text, **columns
        ),
    )

    assert (await moderator.read_page("/admin/reports")).count("<article") == 100


async def test_console_lists_50_suspensions_a_page(moderator, connection):
    insert_members(connection, 51)
    connection.execute("INSERT INTO suspensions SELECT id, 'Robin', now() FROM accounts")

    pages = [await moderator.read_page(f"/admin/suspensions?page={page}") for page in (1, 2)]

    assert [page.count("Lift suspension") for page in pages] == [50, 1]
