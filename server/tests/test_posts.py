import asyncio
from uuid import uuid4

import psycopg
import pytest

from tests.helpers import build_revision, get_error, upload_records, wait_until
from tests.members import create_member, join_community, record_statements
from tests.posts import (
    build_post,
    create_post,
    create_reply,
    list_feed,
    list_replies,
    send_reply,
    upload_image,
)


def list_texts(posts):
    return [post["text"] for post in posts]


async def test_feed_pages_newest_first_while_posts_arrive(author, reader):
    texts = [str(index) for index in range(22)]
    for text in texts:
        await create_post(author, text=text)

    first = await reader.fetch_json("/posts")
    await create_post(author, text="later")
    second = await reader.fetch_json("/posts", cursor=first["nextCursor"])

    assert list_texts(first["posts"] + second["posts"]) == texts[::-1]
    assert second["nextCursor"] is None


async def test_replies_page_oldest_first(author):
    post = await create_post(author)
    texts = [str(index) for index in range(51)]
    for text in texts:
        await create_reply(author, post, text)

    first = await author.fetch_json(f"/posts/{post['id']}/replies")
    second = await author.fetch_json(f"/posts/{post['id']}/replies", cursor=first["nextCursor"])

    assert (list_texts(first["posts"]), list_texts(second["posts"])) == (texts[:50], texts[50:])


async def test_feed_filters_to_questions(author):
    await create_post(author, text="Statement")
    await create_post(author, text="Question", isQuestion=True)

    assert list_texts(await list_feed(author, questionsOnly=True)) == ["Question"]


async def test_feed_query_count_does_not_grow_with_the_page(app, context, author, reader):
    await create_post(author)
    with record_statements(context) as single_post_statements:
        await list_feed(reader)
    for _ in range(4):
        member = await create_member(app)
        post = await create_post(member, imageIds=[await upload_image(member)])
        await create_reply(author, post)
        await author.send_request("PUT", f"/posts/{post['id']}/reactions/support")

    with record_statements(context) as statements:
        await list_feed(reader)

    assert len(statements) == len(single_post_statements) == 6


async def test_feed_reveals_no_account_or_profile_id(author, reader, connection):
    await create_post(author)

    body = (await reader.send_request("GET", "/posts")).text

    rows = connection.execute("SELECT account_id, id FROM profiles")
    assert [value for row in rows for value in row if str(value) in body] == []


@pytest.mark.parametrize("overrides", [{"text": " \n"}, {"text": "a\0"}])
async def test_invalid_post_is_refused(author, overrides):
    response = await author.send_request("POST", "/posts", json=build_post(**overrides))

    assert get_error(response) == (422, "invalid_request")


async def test_overlapping_retries_create_one_post(author):
    body = build_post(imageIds=[await upload_image(author)])

    await asyncio.gather(*[create_post(author, **body) for _ in range(4)])

    [post] = await list_feed(author)
    assert len(post["images"]) == 1


async def test_repeated_reply_is_stored_once(author):
    post, reply_id = await create_post(author), str(uuid4())

    for _ in range(2):
        (await send_reply(author, post, reply_id=reply_id)).raise_for_status()

    assert (await list_feed(author))[0]["replyCount"] == 1


async def test_another_members_post_id_is_refused(author, reader):
    post = await create_post(author)

    response = await reader.send_request("POST", "/posts", json=build_post(id=post["id"]))

    assert get_error(response) == (409, "id_conflict")


async def test_reply_that_overlaps_the_posts_deletion_is_not_found(
    author, reader, connection, database_url
):
    post = await create_post(author)
    lock_query = "SELECT 1 FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"

    with psycopg.connect(database_url) as deletion:
        deletion.execute("DELETE FROM posts")
        reply = asyncio.create_task(send_reply(reader, post))
        deletion_pid = deletion.info.backend_pid
        await wait_until(lambda: connection.execute(lock_query, [deletion_pid]).fetchone())

    assert get_error(await reply) == (404, "not_found")


async def test_reply_to_a_reply_is_refused(author):
    reply = await create_reply(author, await create_post(author))

    assert get_error(await send_reply(author, reply)) == (404, "not_found")


async def test_reaction_counts_once_for_each_member(author, reader):
    path = f"/posts/{(await create_post(author))['id']}/reactions/helpful"

    for member in (author, reader, reader):
        await member.send_request("PUT", path)

    [post] = await list_feed(reader)
    assert post["reactions"] == [{"kind": "helpful", "count": 2, "isOwn": True}]


async def test_removing_a_reaction_keeps_those_of_others(author, reader):
    path = f"/posts/{(await create_post(author))['id']}/reactions/same"
    for member in (author, reader):
        await member.send_request("PUT", path)

    await reader.send_request("DELETE", path)

    [post] = await list_feed(reader)
    assert post["reactions"] == [{"kind": "same", "count": 1, "isOwn": False}]


async def test_only_the_author_deletes_a_post(author, reader):
    path = f"/posts/{(await create_post(author))['id']}"

    assert (await reader.send_request("DELETE", path)).status_code == 404
    assert (await author.send_request("DELETE", path)).status_code == 204
    assert await list_feed(reader) == []


async def test_block_hides_posts_in_both_directions(author, reader):
    await create_post(author, text="By author")
    await create_post(reader, text="By reader")

    await reader.block_member(author)

    assert list_texts(await list_feed(reader)) == ["By reader"]
    assert list_texts(await list_feed(author)) == ["By author"]


async def test_block_hides_replies_and_their_count(app, author, reader):
    post = await create_post(await create_member(app))
    await create_reply(author, post)

    await reader.block_member(author)

    assert await list_replies(reader, post) == []
    assert (await list_feed(reader))[0]["replyCount"] == 0


async def test_blocked_member_can_neither_reply_nor_react(author, reader):
    post = await create_post(author)

    await author.block_member(reader)

    reaction = await reader.send_request("PUT", f"/posts/{post['id']}/reactions/same")
    assert (reaction.status_code, (await send_reply(reader, post)).status_code) == (404, 404)


async def test_leaving_deletes_posts_and_replies(author, reader):
    kept = await create_post(reader, text="Kept")
    await create_reply(author, kept)
    await create_post(author)

    await author.leave_community()

    assert list_texts(await list_feed(reader)) == ["Kept"]
    assert await list_replies(reader, kept) == []


async def test_profile_deletion_deletes_its_posts(author, reader):
    await create_post(author)

    await upload_records(author.client, build_revision(author.profile, isDeleted=True))

    assert await list_feed(reader) == []


async def test_no_route_lets_an_account_act_as_another_accounts_profile(app, author, reader):
    routes = [
        (method, path.format(id=uuid4(), memberId=uuid4(), kind="same"))
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        for parameter in operation.get("parameters", [])
        if (parameter["name"], parameter["in"]) == ("profileId", "query")
    ]

    responses = [
        await reader.send_request(method, path, {"profileId": author.profile_id})
        for method, path in routes
    ]

    assert {get_error(response) for response in responses} == {(403, "not_a_member")}


async def test_export_lists_the_accounts_own_posts_and_replies(author, reader):
    sibling = await join_community(author.client)
    await create_post(author, text="Own post")
    await create_reply(sibling, await create_post(reader), "Own reply")

    posts = (await author.client.get("/account/posts")).json()["posts"]

    assert [(post["profileId"], post["text"]) for post in posts] == [
        (author.profile_id, "Own post"),
        (sibling.profile_id, "Own reply"),
    ]
