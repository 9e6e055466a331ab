"""Each size of an input is accepted at its documented limit, and refused one past it."""

from uuid import uuid4

import pytest
from pydantic import ValidationError

from app.config import Settings
from tests.chat import open_conversation
from tests.helpers import (
    FAMILY_EMAIL,
    build_entry,
    build_key,
    get_error,
    request_code,
    wait_until,
)
from tests.members import build_member_details, create_member
from tests.posts import (
    build_image_file,
    build_post,
    create_post,
    send_image,
    send_reply,
    upload_image,
)
from tests.staff import ARTICLE_FORM, INVITATION_FORM

MIB = 1024 * 1024
REGION = "post:DE:10"


def build_text(length):
    """Limits count code points, and this one takes 4 bytes and two UTF-16 units."""
    return "🙂" * length


async def send_email_address(_app, member, length):
    email = "@example.org".rjust(length, "a")
    return await member.client.post("/auth/request-code", json={"email": email})


async def send_padded_code(app, member, length):
    code = await request_code(member.client, app.state.context.mailer, FAMILY_EMAIL)
    body = {"email": FAMILY_EMAIL, "code": code.ljust(length)}
    return await member.client.post("/auth/verify", json=body)


async def send_device_name(app, member, length):
    code = await request_code(member.client, app.state.context.mailer, FAMILY_EMAIL)
    body = {"email": FAMILY_EMAIL, "code": code, "deviceName": build_text(length)}
    return await member.client.post("/auth/verify", json=body)


async def send_push_token(_app, member, length):
    return await member.client.put("/push/token", json={"token": "a" * length})


async def send_record_batch(_app, member, count):
    records = [build_entry(member.profile_id) for _ in range(count)]
    return await member.client.put("/records", json={"records": records})


async def send_record_ciphertext(_app, member, length):
    record = build_entry(member.profile_id, ciphertext="A" * length)
    return await member.client.put("/records", json={"records": [record]})


async def send_record_time(_app, member, updated_at):
    record = build_entry(member.profile_id, updatedAt=updated_at)
    return await member.client.put("/records", json={"records": [record]})


async def send_sync_revision(_app, member, since):
    return await member.client.get("/sync", params={"since": since})


async def send_reinstated_key(_app, member, key_version):
    body = build_key() | {"keyVersion": key_version}
    return await member.client.post("/account/key/reinstate", json=body)


async def send_display_name(_app, member, length):
    details = build_member_details(displayName=build_text(length))
    return await member.client.put(f"/memberships/{member.profile_id}", json=details)


async def send_regions(_app, member, count):
    details = build_member_details(regions=[f"grid:1:{index}" for index in range(count)])
    return await member.client.put(f"/memberships/{member.profile_id}", json=details)


async def send_nearby_regions(_app, member, count):
    return await member.send_request("GET", "/nearby", {"region": [REGION] * count})


async def send_post_text(_app, member, length):
    return await member.send_request("POST", "/posts", json=build_post(text=build_text(length)))


async def send_post_images(_app, member, count):
    image_ids = [await upload_image(member) for _ in range(count)]
    return await member.send_request("POST", "/posts", json=build_post(imageIds=image_ids))


async def send_reply_text(_app, member, length):
    return await send_reply(member, await create_post(member), build_text(length))


async def send_feed_cursor(_app, member, cursor):
    return await member.send_request("GET", "/posts", {"cursor": cursor})


async def send_chat_report(app, member, note="", texts=()):
    conversation_id = await open_conversation(member, await create_member(app))
    messages = [{"senderId": member.id, "clientId": str(uuid4()), "text": text} for text in texts]
    body = {"reason": "spam", "note": note, "messages": messages}
    return await member.send_request("POST", f"/conversations/{conversation_id}/report", json=body)


async def send_report_note(app, member, length):
    return await send_chat_report(app, member, note=build_text(length))


async def send_disclosed_messages(app, member, count):
    return await send_chat_report(app, member, texts=["Hello"] * count)


async def send_disclosed_text(app, member, length):
    return await send_chat_report(app, member, texts=[build_text(length)])


async def send_feedback_text(_app, member, length):
    body = {"clientId": str(uuid4()), "profileId": member.profile_id, "topic": "idea"}
    return await member.client.post("/feedback", json=body | {"text": build_text(length)})


async def send_article_ids(_app, member, count):
    return await member.client.get("/articles/bodies", params={"ids": [str(uuid4())] * count})


@pytest.mark.parametrize(
    ("send_input", "accepted_size", "refused_size"),
    [
        (send_email_address, 254, 255),
        (send_padded_code, 20, 21),
        (send_device_name, 60, 61),
        (send_push_token, 16, 15),
        (send_push_token, 512, 513),
        (send_record_batch, 1, 0),
        (send_record_batch, 500, 501),
        (send_record_ciphertext, 65_536, 65_537),
        (send_record_time, 2**53 - 1, 2**53),
        (send_sync_revision, 2**53 - 1, 2**53),
        (send_reinstated_key, 1_000_000, 1_000_001),
        (send_display_name, 2, 1),
        (send_display_name, 30, 31),
        (send_regions, 2, 3),
        (send_nearby_regions, 2, 3),
        (send_post_text, 2_000, 2_001),
        (send_post_images, 4, 5),
        (send_reply_text, 1, 0),
        (send_reply_text, 2_000, 2_001),
        (send_feed_cursor, 2**53 - 1, 2**53),
        (send_report_note, 500, 501),
        (send_disclosed_messages, 50, 51),
        (send_disclosed_text, 2_000, 2_001),
        (send_feedback_text, 1, 0),
        (send_feedback_text, 1_000, 1_001),
        (send_article_ids, 50, 51),
    ],
)
async def test_api_input_limit(app, send_input, accepted_size, refused_size):
    member = await create_member(app, regions=[REGION])

    accepted = await send_input(app, member, accepted_size)
    refused = await send_input(app, member, refused_size)

    assert accepted.is_success
    assert get_error(refused) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("path", "form", "field_name", "max_length"),
    [
        ("/admin/articles/new", ARTICLE_FORM, "title", 120),
        ("/admin/articles/new", ARTICLE_FORM, "summary", 300),
        ("/admin/articles/new", ARTICLE_FORM, "body", 20_000),
        ("/admin/surveys/new", INVITATION_FORM, "title", 120),
        ("/admin/surveys/new", INVITATION_FORM, "description", 1_000),
        ("/admin/surveys/new", INVITATION_FORM, "url", 2_000),
    ],
)
async def test_console_field_limit(editor, path, form, field_name, max_length):
    async def submit_field(length):
        fields = form | {field_name: form[field_name].ljust(length, "a")}
        return await editor.submit_form(path, intent="publish", **fields)

    accepted, refused = await submit_field(max_length), await submit_field(max_length + 1)

    assert (accepted.status_code, refused.status_code) == (303, 422)
    assert f"Use {max_length:,} characters or fewer." in refused.text


@pytest.mark.parametrize(("byte_count", "expected_status"), [(MIB, 422), (MIB + 1, 400)])
async def test_form_field_limit(editor, byte_count, expected_status):
    description = "a" * (byte_count - len("description"))

    response = await editor.submit_form("/admin/surveys/new", description=description)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("page", "expected_status"), [(100_000, 200), (100_001, 422)])
async def test_console_page_number_limit(editor, page, expected_status):
    assert (await editor.get(f"/admin/log?page={page}")).status_code == expected_status


@pytest.mark.parametrize(("byte_count", "expected_status"), [(8 * MIB, 204), (8 * MIB + 1, 413)])
async def test_request_body_limit(client, byte_count, expected_status):
    content = b'{"email": "name@example.org"}'.ljust(byte_count)
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/request-code", content=content, headers=headers)

    assert response.status_code == expected_status


async def test_image_byte_limit(author):
    accepted = await send_image(author, build_image_file().ljust(5 * MIB, b"\0"))
    refused = await send_image(author, build_image_file().ljust(5 * MIB + 1, b"\0"))

    assert accepted.is_success
    assert get_error(refused) == (413, "image_too_large")


async def test_image_pixel_limit(author):
    accepted = await send_image(author, build_image_file((4000, 4000), "PNG", mode="1", color=0))
    refused = await send_image(author, build_image_file((4000, 4001), "PNG", mode="1", color=0))

    assert accepted.is_success
    assert get_error(refused) == (413, "image_too_large")


async def test_chat_ciphertext_limit(chat):
    accepted = await chat.send_message(ciphertext="A" * 17_000)
    refused = await chat.send_message(ciphertext="A" * 17_001)

    assert "message" in accepted
    assert refused["error"]["code"] == "invalid_request"


async def test_socket_message_limit(family, connect_socket):
    socket = await connect_socket(family.tokens["accessToken"])
    framing_length = len('421["message:send",""]')
    payload = "a" * (64 * 1024 - framing_length)
    assert "error" in await socket.call("message:send", payload)

    await socket.emit("message:send", payload + "a", callback=lambda _ack: None)

    await wait_until(lambda: not socket.connected)


def test_secret_key_length_limit():
    secret = "0123456789abcdef" * 2

    Settings(database_url="postgresql:///alongside", secret_key=secret)
    with pytest.raises(ValidationError, match="at least 32 characters"):
        Settings(database_url="postgresql:///alongside", secret_key=secret[:-1])
