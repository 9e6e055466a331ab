import asyncio
from uuid import UUID, uuid4

import pytest

from app.errors import NotFoundError
from app.moderation import review
from tests.chat import emit_message, open_conversation
from tests.helpers import create_profile, get_error
from tests.members import build_join_request, create_member, join_community
from tests.posts import (
    create_post,
    create_reply,
    list_feed,
    list_replies,
    report_from_new_accounts,
    report_post,
    upload_image,
)


@pytest.fixture(name="author")
async def provide_author(app):
    return await create_member(app, displayName="Sam")


@pytest.fixture(name="post")
async def provide_post(author):
    return await create_post(author)


@pytest.fixture
def run_review(context):
    """Returns a function that calls a review function in a transaction of its own."""

    async def run_function(function, *arguments):
        async with context.database.open_transaction() as session:
            return await function(session, *arguments)

    return run_function


async def report_chat(member, conversation_id, messages=()):
    body = {"reason": "harassment", "note": "", "messages": messages}
    return await member.send_request("POST", f"/conversations/{conversation_id}/report", json=body)


@pytest.mark.parametrize(("account_count", "expected_post_count"), [(2, 1), (3, 0)])
async def test_three_accounts_hide_a_post(app, post, reader, account_count, expected_post_count):
    await report_from_new_accounts(app, post, account_count)

    assert len(await list_feed(reader)) == expected_post_count


async def test_simultaneous_reports_all_count(app, post, reader):
    reporters = [await create_member(app) for _ in range(3)]

    await asyncio.gather(*[report_post(reporter, post) for reporter in reporters])

    assert await list_feed(reader) == []


async def test_profiles_of_one_account_count_once(post, reader):
    for _ in range(3):
        await report_post(await join_community(reader.client), post)

    assert len(await list_feed(reader)) == 1


async def test_author_sees_that_the_post_awaits_review(app, author, post):
    await report_from_new_accounts(app, post)

    assert (await list_feed(author))[0]["status"] == "pending_review"


async def test_three_accounts_hide_a_reply(app, author, post, reader):
    await report_from_new_accounts(app, await create_reply(author, post))

    assert await list_replies(reader, post) == []


async def test_queue_shows_the_content_and_the_reasons(author, reader, context, run_review):
    image_id = await upload_image(author)
    await create_post(author, text="Not reported")
    post = await create_post(author, text="Buy this", imageIds=[image_id])
    await report_post(reader, post, "spam", "An advert")

    [case] = await run_review(review.list_post_cases, context)

    assert (case.author_name, case.text, case.image_ids) == ("Sam", "Buy this", [UUID(image_id)])
    assert [(report.reason, report.note) for report in case.reports] == [("spam", "An advert")]


async def test_moderator_reads_an_image_only_after_a_report(author, reader, context, run_review):
    image_id = await upload_image(author)
    post = await create_post(author, imageIds=[image_id])
    with pytest.raises(NotFoundError):
        await run_review(review.read_reported_image, context, UUID(image_id), "full")

    await report_post(reader, post)

    assert b"JFIF" in await run_review(review.read_reported_image, context, UUID(image_id), "full")


async def test_hidden_post_leaves_the_wall_and_the_queue(post, reader, context, run_review):
    await report_post(reader, post)

    await run_review(review.hide_post, UUID(post["id"]))

    assert await list_feed(reader) == []
    assert await run_review(review.list_post_cases, context) == []
    assert len(await run_review(review.list_removed_posts, context)) == 1


async def test_same_reporters_cannot_hide_a_restored_post(app, post, reader, run_review):
    reporters = await report_from_new_accounts(app, post)
    await run_review(review.restore_post, UUID(post["id"]))

    for reporter in [*reporters, reader]:
        await report_post(reporter, post)

    assert len(await list_feed(reader)) == 1


async def test_suspension_covers_every_profile_of_the_account(author, post, context, run_review):
    sibling = await join_community(author.client)
    join_request = build_join_request(await create_profile(author.client))

    await run_review(review.suspend_post_author, context, UUID(post["id"]))

    responses = [
        await sibling.send_request("GET", "/posts"),
        await author.client.post("/memberships", json=join_request),
    ]
    assert {get_error(response) for response in responses} == {(403, "community_suspended")}


async def test_chat_report_holds_only_stored_messages(
    author, reader, connect_socket, context, run_review
):
    conversation_id, client_id = await open_conversation(author, reader), str(uuid4())
    socket = await connect_socket(author.client.tokens["accessToken"])
    await emit_message(socket, conversation_id, clientId=client_id)

    await report_chat(
        reader,
        conversation_id,
        [
            {"senderId": author.id, "clientId": client_id, "text": "Sent"},
            {"senderId": author.id, "clientId": str(uuid4()), "text": "Never sent"},
        ],
    )

    [case] = await run_review(review.list_chat_cases, context)
    assert [(each.is_from_reported_member, each.text) for each in case.messages] == [(True, "Sent")]


async def test_non_member_cannot_report_a_chat(app, author, reader):
    conversation_id = await open_conversation(author, reader)

    response = await report_chat(await create_member(app), conversation_id)

    assert get_error(response) == (404, "not_found")


async def test_reported_member_can_be_suspended_after_leaving(author, reader, context, run_review):
    await report_chat(reader, await open_conversation(reader, author))
    await author.leave_community()
    [case] = await run_review(review.list_chat_cases, context)

    await run_review(review.suspend_chat_member, context, case.report_id)

    assert (await author.client.get("/memberships")).json()["isSuspended"]
