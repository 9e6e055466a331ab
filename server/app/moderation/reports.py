"""What members do: report a post, a reply or a chat."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import encrypt_bytes, encrypt_text
from app.chat.models import Conversation, Message
from app.context import AppContext
from app.errors import InvalidRequestError, NotFoundError
from app.members.models import PublicProfile
from app.members.service import get_member
from app.moderation.models import ChatReport, PostReport
from app.moderation.schemas import (
    REPORTED_MESSAGE_LIST,
    ChatReportRequest,
    DisclosedMessage,
    ReportedMessage,
    ReportRequest,
)
from app.posts.models import Post
from app.posts.queries import get_visible_post
from app.rate_limits import RateLimit, consume_rate_limit

HIDING_REPORT_COUNT = 3
REPORTS_PER_ACCOUNT = RateLimit("reports", 50, timedelta(days=1))


async def lock_post(session: AsyncSession, post_id: UUID) -> Post:
    """Serialize the reports and reviews of one post, so that each counts those before it."""
    post = await session.get(
        Post, post_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if post is None:
        raise NotFoundError
    return post


def build_report_values(
    context: AppContext, report_id: UUID, reporter: PublicProfile, request: ReportRequest
) -> dict[str, object]:
    return {
        "id": report_id,
        "reporter_account_id": reporter.account_id,
        "reason": request.reason,
        "note_ciphertext": encrypt_text(context, report_id, request.note),
        "created_at": context.clock(),
    }


async def report_post(
    session: AsyncSession,
    context: AppContext,
    reporter: PublicProfile,
    post_id: UUID,
    request: ReportRequest,
) -> None:
    """Record the account's first report of a post or reply, and hide it at the threshold."""
    await consume_rate_limit(session, context, REPORTS_PER_ACCOUNT, str(reporter.account_id))
    post = await lock_post(session, post_id)
    if post.author_id == reporter.id:
        raise InvalidRequestError("id must not be the caller's own post")
    if post.status == "removed":
        return
    # A post that others' reports hid a moment ago may still be on the reporter's screen.
    if post.status == "visible":
        await get_visible_post(session, reporter, post_id)
    await session.execute(
        insert(PostReport)
        .values(post_id=post_id, **build_report_values(context, uuid4(), reporter, request))
        .on_conflict_do_nothing()
    )
    open_count = await session.scalar(
        select(func.count()).where(PostReport.post_id == post_id, ~PostReport.is_reviewed)
    )
    if (open_count or 0) >= HIDING_REPORT_COUNT:
        post.status = "pending_review"


async def get_contact(
    session: AsyncSession, member: PublicProfile, conversation_id: UUID
) -> PublicProfile:
    conversation = await session.get(Conversation, conversation_id)
    if conversation and member.id == conversation.first_member_id:
        return await get_member(session, conversation.second_member_id)
    if conversation and member.id == conversation.second_member_id:
        return await get_member(session, conversation.first_member_id)
    raise NotFoundError


async def match_disclosed_messages(
    session: AsyncSession,
    conversation_id: UUID,
    reported: PublicProfile,
    disclosed: Sequence[DisclosedMessage],
) -> list[ReportedMessage]:
    """Return, in order, those of `disclosed` that the server stored in the conversation."""
    texts = {(message.sender_id, message.client_id): message.text for message in disclosed}
    messages = await session.scalars(
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.client_id.in_(message.client_id for message in disclosed),
        )
        .order_by(Message.sent_at)
    )
    return [
        ReportedMessage(
            is_from_reported_member=message.sender_id == reported.id,
            text=texts[message.sender_id, message.client_id],
            sent_at=datetime.fromtimestamp(message.sent_at / 1000, UTC),
        )
        for message in messages
        if (message.sender_id, message.client_id) in texts
    ]


async def report_conversation(
    session: AsyncSession,
    context: AppContext,
    reporter: PublicProfile,
    conversation_id: UUID,
    request: ChatReportRequest,
) -> None:
    """Store the report in place of the account's earlier one of this conversation."""
    await consume_rate_limit(session, context, REPORTS_PER_ACCOUNT, str(reporter.account_id))
    reported = await get_contact(session, reporter, conversation_id)
    messages = await match_disclosed_messages(session, conversation_id, reported, request.messages)
    await session.execute(
        delete(ChatReport).filter_by(
            conversation_id=conversation_id, reporter_account_id=reporter.account_id
        )
    )
    report_id = uuid4()
    session.add(
        ChatReport(
            conversation_id=conversation_id,
            reporter_name=reporter.display_name,
            reported_account_id=reported.account_id,
            reported_name=reported.display_name,
            messages_ciphertext=encrypt_bytes(
                context, report_id, REPORTED_MESSAGE_LIST.dump_json(messages)
            ),
            **build_report_values(context, report_id, reporter, request),
        )
    )
