from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from app.members.schemas import MemberSummary
from app.schemas import BASE64_PATTERN, MAX_SAFE_INTEGER, Nonce, Schema

# 2,000 characters take at most 12,000 bytes as JSON, which is 16,000 in base64.
MAX_CIPHERTEXT_LENGTH = 17_000

SentAt = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Epoch milliseconds")]


class OutgoingMessage(Schema):
    """The payload of the socket event `message:send`."""

    conversation_id: UUID
    client_id: UUID
    nonce: Nonce
    ciphertext: Annotated[
        str, StringConstraints(max_length=MAX_CIPHERTEXT_LENGTH, pattern=BASE64_PATTERN)
    ]


class ChatMessage(OutgoingMessage):
    """A stored message, and the payload of the socket event `message:new`."""

    sender_id: UUID
    sent_at: SentAt


class Receipt(Schema):
    """How far a profile has received and read a conversation, as `sentAt` values."""

    received_up_to: SentAt
    read_up_to: SentAt


class ConversationView(Schema):
    """A conversation as one of its members sees it. The contact's read marker is private."""

    id: UUID
    profile_id: UUID
    member_id: UUID
    contact: MemberSummary
    blocked_by: Literal["self", "contact"] | None
    receipt: Receipt
    contact_received_up_to: SentAt


class ConversationRequest(Schema):
    contact_id: UUID = Field(description="The other member's id")


class OpenedConversation(Schema):
    id: UUID
