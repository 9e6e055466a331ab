import re
from uuid import uuid4

import pytest

from app.admin.pages import SECTIONS
from tests.chat import emit_message, open_conversation
from tests.helpers import build_entry, get_error, upload_records
from tests.members import create_member, record_statements
from tests.posts import (
    create_post,
    create_reply,
    list_feed,
    report_from_new_accounts,
    report_post,
    upload_image,
)
from tests.staff import create_article, find_form_action, sign_in_staff

HTML = "<img src=x>"
ESCAPED_HTML = "&lt;img src=x&gt;"


@pytest.fixture(name="author")
async def provide_author(app):
    return await create_member(app, displayName=HTML)


@pytest.fixture
async def reported_post(author, reader):
    post = await create_post(author, text=HTML, imageIds=[await upload_image(author)])
    await report_post(reader, post, note=HTML)
    return post


@pytest.fixture
async def reported_chat(author, reader, connect_socket):
    conversation_id, client_id = await open_conversation(author, reader), str(uuid4())
    socket = await connect_socket(author.client.tokens["accessToken"])
    await emit_message(socket, conversation_id, clientId=client_id)
    message = {"senderId": author.id, "clientId": client_id, "text": f"Message {HTML}"}
    body = {"reason": "harassment", "note": "", "messages": [message]}
    path = f"/conversations/{conversation_id}/report"
    (await reader.send_request("POST", path, json=body)).raise_for_status()


async def submit_action(moderator, action_name, page_path="/admin/reports"):
    page = await moderator.read_page(page_path)
    response = await moderator.submit_form(find_form_action(page, rf"\S+/{action_name}"))
    assert response.status_code == 303


async def test_a_members_name_post_and_note_are_shown_as_text(moderator, reported_post):
    page = await moderator.read_page("/admin/reports")

    assert page.count(ESCAPED_HTML) == 3
    assert HTML not in page


async def test_a_disclosed_message_is_shown_as_text(moderator, reported_chat):
    page = await moderator.read_page("/admin/reports")

    assert f"Message {ESCAPED_HTML}" in page
    assert HTML not in page


async def test_the_queue_shows_a_reported_reply_with_its_reason(moderator, author, reader):
    reply = await create_reply(reader, await create_post(author))
    await report_post(author, reply, reason="harmful_advice")

    page = await moderator.read_page("/admin/reports")

    assert "Reply by Robin" in page
    assert "Harmful medical advice" in page


async def test_the_queue_serves_the_images_of_a_reported_post(moderator, reported_post):
    page = await moderator.read_page("/admin/reports")

    response = await moderator.get(re.search(r'<img src="(.+?)"', page).group(1))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_an_image_that_nobody_reported_is_not_served(moderator, author):
    image_id = await upload_image(author)
    await create_post(author, imageIds=[image_id])

    response = await moderator.get(f"/admin/reports/images/{image_id}?size=full")

    assert response.status_code == 404


async def test_hiding_takes_a_post_off_the_wall(moderator, reported_post, reader):
    await submit_action(moderator, "hide")

    assert await list_feed(reader) == []


async def test_a_hidden_post_can_be_restored(moderator, reported_post, reader):
    await submit_action(moderator, "hide")

    await submit_action(moderator, "restore", "/admin/hidden")

    assert len(await list_feed(reader)) == 1


async def test_restoring_from_hidden_posts_returns_to_that_page(moderator, reported_post):
    await submit_action(moderator, "hide")
    page = await moderator.read_page("/admin/hidden")
    return_path = re.search(r'name="return_path" value="(.+?)"', page).group(1)

    response = await moderator.submit_form(
        find_form_action(page, r"\S+/restore"), return_path=return_path
    )

    assert response.headers["location"] == "/admin/hidden?notice=post_restored"


async def test_the_same_reporters_cannot_hide_a_restored_post(app, moderator, author, reader):
    post = await create_post(author)
    reporters = await report_from_new_accounts(app, post)
    await submit_action(moderator, "restore")

    for reporter in reporters:
        await report_post(reporter, post)

    assert len(await list_feed(reader)) == 1
    assert "Nothing to review" in await moderator.read_page("/admin/reports")


async def test_suspension_closes_the_community(moderator, reported_post, author):
    await submit_action(moderator, "suspend")

    assert get_error(await author.send_request("GET", "/posts")) == (403, "community_suspended")


async def test_suspension_leaves_health_data_working(moderator, reported_post, author):
    await submit_action(moderator, "suspend")

    [result] = await upload_records(author.client, build_entry(author.profile_id))

    assert result["status"] == "stored"


async def test_a_chat_report_suspends_the_reported_member(moderator, reported_chat):
    await submit_action(moderator, "suspend")

    assert ESCAPED_HTML in await moderator.read_page("/admin/suspensions")


async def test_lifting_a_suspension_reopens_the_community(moderator, reported_post, author):
    await submit_action(moderator, "suspend")

    await submit_action(moderator, "lift", "/admin/suspensions")

    assert len(await list_feed(author)) == 1


async def test_closing_a_chat_report_removes_it(moderator, reported_chat):
    await submit_action(moderator, "close")

    assert "Nothing to review" in await moderator.read_page("/admin/reports")


async def test_every_moderator_action_is_logged(moderator, reported_post, reported_chat):
    for action_name in ("suspend", "hide", "close"):
        await submit_action(moderator, action_name)
    await submit_action(moderator, "restore", "/admin/hidden")
    await submit_action(moderator, "lift", "/admin/suspensions")

    log = await moderator.read_page("/admin/log")

    assert re.findall(r"<strong>(.+)</strong>\n", log) == [
        "Suspension lifted",
        "Restored to the wall",
        "Chat report closed",
        "Hidden from the wall",
        "Account suspended from the community",
    ]


async def test_the_log_holds_nothing_that_a_member_wrote(moderator, reported_post, connection):
    await submit_action(moderator, "suspend")
    await submit_action(moderator, "hide")

    assert HTML not in str(connection.execute("SELECT * FROM staff_actions").fetchall())


async def test_a_role_sees_only_its_own_log(app, moderator):
    await create_article(await sign_in_staff(app, "editor"))

    assert "Nothing yet" in await moderator.read_page("/admin/log")


@pytest.mark.parametrize("role", SECTIONS)
async def test_no_page_queries_health_records(app, context, reported_post, reported_chat, role):
    console = await sign_in_staff(app, role)

    with record_statements(context) as statements:
        for path in SECTIONS[role]:
            await console.read_page(path)

    assert statements
    assert not re.search(r"\brecords\b", " ".join(statements))
