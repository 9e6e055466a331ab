import asyncio
from dataclasses import replace

import pytest

from app.sync import service as sync_service
from tests.chat import (
    emit_message,
    get_sync_page,
    list_events,
    open_conversation,
    put_receipt,
    request_conversation,
)
from tests.helpers import build_entry, build_revision, get_error, upload_records, wait_until
from tests.members import create_member, join_community, record_statements


async def get_conversation(member):
    [conversation] = (await get_sync_page(member))["conversations"]
    return conversation


async def test_members_who_open_at_once_share_one_conversation(app):
    first, second = await create_member(app), await create_member(app)

    ids = await asyncio.gather(open_conversation(first, second), open_conversation(second, first))

    assert ids[0] == ids[1]


async def test_conversation_is_hidden_from_the_contact_until_its_first_message(chat):
    assert (await get_sync_page(chat.recipient))["conversations"] == []

    await chat.send_message()

    assert (await get_conversation(chat.recipient))["contact"]["id"] == chat.sender.id


async def test_sync_page_holds_no_profile_id_of_the_contact(chat):
    await chat.send_message()

    assert chat.sender.profile_id not in str(await get_sync_page(chat.recipient))


async def test_another_accounts_profile_cannot_open_a_conversation(app, chat):
    other_account = replace(chat.sender, client=(await create_member(app)).client)

    response = await request_conversation(other_account, chat.recipient)

    assert get_error(response) == (
        403,
        "not_a_member",
    )


async def test_profiles_of_one_account_cannot_chat(app):
    member = await create_member(app)

    response = await request_conversation(member, await join_community(member.client))

    assert get_error(response) == (422, "chat_same_account")


async def test_blocked_accounts_other_profile_cannot_open_a_conversation(chat):
    await chat.recipient.block_member(chat.sender)
    other_profile = await join_community(chat.sender.client)

    response = await request_conversation(other_profile, chat.recipient)

    assert get_error(response) == (403, "chat_unavailable")


async def test_each_side_sees_who_blocked(chat):
    await chat.send_message()

    await chat.recipient.block_member(chat.sender)

    views = [await get_conversation(member) for member in (chat.recipient, chat.sender)]
    assert [view["blockedBy"] for view in views] == ["self", "contact"]


async def test_receipt_notifies_the_sender_of_the_delivery(chat):
    sent_at = (await chat.send_message())["message"]["sentAt"]

    await put_receipt(chat.recipient, chat.id, received_up_to=sent_at)

    await wait_until(lambda: list_events(chat.sender_socket, "message:delivered"))
    assert list_events(chat.sender_socket, "message:delivered") == [
        {"conversationId": chat.id, "sentAt": sent_at}
    ]
    assert (await get_conversation(chat.sender))["contactReceivedUpTo"] == sent_at


async def test_read_marker_is_hidden_from_the_sender(chat):
    sent_at = (await chat.send_message())["message"]["sentAt"]
    expected = await get_conversation(chat.sender)

    await put_receipt(chat.recipient, chat.id, read_up_to=sent_at)

    assert await get_conversation(chat.sender) == expected


@pytest.mark.parametrize("later_value", [0, 2**53 - 1])
async def test_markers_neither_decrease_nor_exceed_the_latest_message(chat, later_value):
    sent_at = (await chat.send_message())["message"]["sentAt"]
    await put_receipt(chat.recipient, chat.id, sent_at, sent_at)

    await put_receipt(chat.recipient, chat.id, later_value, later_value)

    receipt = (await get_conversation(chat.recipient))["receipt"]
    assert receipt == {"receivedUpTo": sent_at, "readUpTo": sent_at}


async def test_non_member_cannot_send_a_receipt(app, chat):
    await chat.send_message()

    assert get_error(await put_receipt(await create_member(app), chat.id)) == (404, "not_found")


async def test_leaving_deletes_the_conversation_and_its_messages(chat, connection):
    await chat.send_message()

    await chat.recipient.leave_community()

    assert (await get_sync_page(chat.sender))["conversations"] == []
    assert connection.execute("SELECT count(*) FROM messages").fetchone() == (0,)


async def test_deleting_a_profile_ends_its_conversations(chat):
    await chat.send_message()

    await upload_records(chat.sender.client, build_revision(chat.sender.profile, isDeleted=True))

    page = await get_sync_page(chat.recipient)
    assert (page["conversations"], page["messages"]) == ([], [])


@pytest.mark.parametrize(("record_page_size", "message_page_size"), [(2, 5), (5, 2), (1, 1)])
async def test_interleaved_records_and_messages_are_each_paged_once(
    chat, monkeypatch, record_page_size, message_page_size
):
    monkeypatch.setattr(sync_service, "RECORD_PAGE_SIZE", record_page_size)
    monkeypatch.setattr(sync_service, "MESSAGE_PAGE_SIZE", message_page_size)
    expected_records, expected_messages = [chat.recipient.profile], []
    for _ in range(6):
        expected_messages.append((await chat.send_message())["message"])
        expected_records.append(build_entry(chat.recipient.profile_id))
        await upload_records(chat.recipient.client, expected_records[-1])

    pages = [await get_sync_page(chat.recipient)]
    while pages[-1]["revision"] < pages[-1]["latestRevision"]:
        pages.append(await get_sync_page(chat.recipient, pages[-1]["revision"]))

    assert [record for page in pages for record in page["records"]] == expected_records
    assert [message for page in pages for message in page["messages"]] == expected_messages


async def test_sync_query_count_does_not_grow_with_conversations(app, chat, context):
    await chat.send_message()
    with record_statements(context) as statements_for_one:
        await get_sync_page(chat.sender)
    for _ in range(4):
        conversation_id = await open_conversation(chat.sender, await create_member(app))
        await emit_message(chat.sender_socket, conversation_id)

    with record_statements(context) as statements_for_five:
        page = await get_sync_page(chat.sender)

    assert len(page["messages"]) == 5
    assert len(statements_for_five) == len(statements_for_one)
