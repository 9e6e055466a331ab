from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from app.posts.models import PostStatus
from app.schemas import Schema
from app.user_text import UserText

MAX_NOTE_LENGTH = 500
MAX_DISCLOSED_MESSAGE_COUNT = 50
MAX_MESSAGE_LENGTH = 2_000

ReportReason = Literal["harassment", "harmful_advice", "privacy", "spam", "other"]


class ReportRequest(Schema):
    reason: ReportReason
    note: Annotated[UserText, Field(max_length=MAX_NOTE_LENGTH)]


class DisclosedMessage(Schema):
    sender_id: UUID
    client_id: UUID
    # Not UserText: a sender must not be able to write a message that cannot be reported.
    text: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH)]


class ChatReportRequest(ReportRequest):
    messages: Annotated[list[DisclosedMessage], Field(max_length=MAX_DISCLOSED_MESSAGE_COUNT)]


class ReportSummary(Schema):
    reason: ReportReason
    note: str
    created_at: datetime


class PostCase(Schema):
    """A reported post or reply, decrypted for a moderator."""

    post_id: UUID
    is_reply: bool
    author_name: str
    is_author_suspended: bool
    text: str
    image_ids: list[UUID]
    status: PostStatus
    created_at: datetime
    reports: list[ReportSummary]


class ReportedMessage(Schema):
    """The server vouches for the sender and the time. `text` is the reporter's claim."""

    is_from_reported_member: bool
    text: str
    sent_at: datetime


REPORTED_MESSAGE_LIST = TypeAdapter(list[ReportedMessage])


class ChatCase(Schema):
    """A reported chat, with the messages that the reporter disclosed."""

    report_id: UUID
    reporter_name: str
    reported_name: str
    is_reported_suspended: bool
    report: ReportSummary
    messages: list[ReportedMessage]
