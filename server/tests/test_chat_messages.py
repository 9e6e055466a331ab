import asyncio
from uuid import uuid4

import pytest

from tests.chat import emit_message, get_sync_page, list_events, open_conversation
from tests.helpers import wait_until
from tests.members import create_member, join_community


async def test_recipient_receives_the_acknowledged_message(chat):
    ack = await chat.send_message()

    await wait_until(lambda: list_events(chat.recipient_socket, "message:new"))
    assert list_events(chat.recipient_socket, "message:new") == [ack["message"]]


async def test_sender_is_taken_from_the_session_and_not_the_payload(chat):
    ack = await chat.send_message(senderId=chat.recipient.id)

    assert ack["message"]["senderId"] == chat.sender.id


async def test_repeated_client_id_stores_one_message(chat):
    client_id = str(uuid4())

    acks = await asyncio.gather(*(chat.send_message(clientId=client_id) for _ in range(4)))

    stored_messages = (await get_sync_page(chat.recipient))["messages"]
    assert [[ack["message"]] for ack in acks] == [stored_messages] * 4


async def test_repeat_is_acknowledged_after_a_block(chat):
    first_ack = await chat.send_message()
    await chat.recipient.block_member(chat.sender)

    assert await chat.send_message(clientId=first_ack["message"]["clientId"]) == first_ack


async def test_client_id_of_another_conversation_is_refused(app, chat):
    client_id = (await chat.send_message())["message"]["clientId"]
    other_id = await open_conversation(chat.sender, await create_member(app))

    ack = await emit_message(chat.sender_socket, other_id, clientId=client_id)

    assert ack["error"]["code"] == "invalid_request"


async def test_concurrent_messages_get_distinct_increasing_times(chat):
    await chat.send_message()

    await asyncio.gather(*(send() for send in [chat.send_message, chat.send_reply] * 5))

    times = [message["sentAt"] for message in (await get_sync_page(chat.sender))["messages"]]
    assert times == list(range(times[0], times[0] + 11))


async def test_non_member_cannot_send(app, chat, connect_socket):
    non_member = await create_member(app)
    socket = await connect_socket(non_member.client.tokens["accessToken"])

    assert (await emit_message(socket, chat.id))["error"]["code"] == "not_found"


async def test_non_member_receives_nothing(app, chat, connect_socket):
    non_member = await create_member(app)
    socket = await connect_socket(non_member.client.tokens["accessToken"])

    await chat.send_message()

    page = await get_sync_page(non_member)
    assert (page["conversations"], page["messages"], socket.events) == ([], [], [])


async def test_block_stops_messages_in_both_directions(chat):
    await chat.send_message()
    await chat.recipient.block_member(chat.sender)

    acks = [await chat.send_message(), await chat.send_reply()]

    assert [ack["error"]["code"] for ack in acks] == ["chat_unavailable"] * 2


async def test_unblocking_allows_messages_again(chat):
    await chat.send_message()
    await chat.recipient.block_member(chat.sender)

    await chat.recipient.send_request("DELETE", f"/blocks/{chat.sender.id}")

    assert "message" in await chat.send_message()


async def test_block_of_another_profile_stops_the_first_message(chat):
    await chat.recipient.block_member(await join_community(chat.sender.client))

    assert (await chat.send_message())["error"]["code"] == "chat_unavailable"


async def test_suspended_account_cannot_send(chat, connection):
    connection.execute(
        "INSERT INTO suspensions SELECT account_id, display_name, now() FROM public_profiles "
        "WHERE id = %s",
        [chat.sender.id],
    )

    assert (await chat.send_message())["error"]["code"] == "community_suspended"


async def test_message_to_a_member_who_left_is_refused(chat):
    await chat.recipient.leave_community()

    assert (await chat.send_message())["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    "overrides",
    [
        {"conversationId": "1"},
        {"clientId": None},
        {"nonce": "AAAA"},
        {"ciphertext": "plain text"},
    ],
)
async def test_malformed_message_is_refused(chat, overrides):
    assert (await chat.send_message(**overrides))["error"]["code"] == "invalid_request"


async def test_event_without_a_payload_is_refused(chat):
    assert (await chat.sender_socket.call("message:send"))["error"]["code"] == "invalid_request"


async def test_recipient_is_alerted_without_the_message(chat, context, connection):
    await chat.send_message()

    [(account_id, payload)] = context.push_gateway.sent_alerts
    query = "SELECT account_id FROM public_profiles WHERE id = %s"
    assert connection.execute(query, [chat.recipient.id]).fetchone() == (account_id,)
    assert payload.model_dump(mode="json") == {"type": "chat_message", "conversation_id": chat.id}
