from dataclasses import dataclass
from uuid import uuid4

from socketio import AsyncClient

from tests.helpers import generate_base64
from tests.members import Member, create_member


@dataclass
class Chat:
    """An opened conversation between two accounts, with a socket for each."""

    id: str
    sender: Member
    recipient: Member
    sender_socket: AsyncClient
    recipient_socket: AsyncClient

    async def send_message(self, **overrides):
        return await emit_message(self.sender_socket, self.id, **overrides)

    async def send_reply(self, **overrides):
        return await emit_message(self.recipient_socket, self.id, **overrides)


async def request_conversation(member, contact):
    return await member.send_request("POST", "/conversations", json={"contactId": contact.id})


async def open_conversation(member, contact):
    return (await request_conversation(member, contact)).raise_for_status().json()["id"]


async def create_chat(app, connect_socket):
    members = [await create_member(app), await create_member(app)]
    sockets = [await connect_socket(member.client.tokens["accessToken"]) for member in members]
    return Chat(await open_conversation(*members), *members, *sockets)


async def emit_message(socket, conversation_id, **overrides):
    """Return the acknowledgement of a `message:send` with random ciphertext."""
    payload = {
        "conversationId": conversation_id,
        "clientId": str(uuid4()),
        "nonce": generate_base64(24),
        "ciphertext": generate_base64(80),
    }
    return await socket.call("message:send", payload | overrides, timeout=10)


async def put_receipt(member, conversation_id, received_up_to=0, read_up_to=0):
    body = {"receivedUpTo": received_up_to, "readUpTo": read_up_to}
    return await member.client.put(f"/conversations/{conversation_id}/receipt", json=body)


async def get_sync_page(member, since=0):
    return (await member.client.get("/sync", params={"since": since})).raise_for_status().json()


def list_events(socket, name):
    return [payload for event_name, payload in socket.events if event_name == name]
