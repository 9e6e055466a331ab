from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.service import allocate_revisions
from app.chat.conversations import ConversationSide, emit_to_member, lock_side
from app.chat.errors import ChatUnavailableError
from app.chat.models import Message, MessageRevision
from app.chat.schemas import ChatMessage, OutgoingMessage
from app.context import AppContext
from app.errors import InvalidRequestError
from app.members.blocks import is_blocked_between, may_start_chat
from app.members.errors import SuspendedError
from app.members.service import is_suspended
from app.push_gateway import PushPayload
from app.rate_limits import RateLimit, consume_rate_limit

MESSAGES_PER_MINUTE = RateLimit("messages-per-minute", 120, timedelta(minutes=1))
MESSAGES_PER_DAY = RateLimit("messages-per-day", 3_000, timedelta(days=1))


async def check_may_send(session: AsyncSession, side: ConversationSide) -> None:
    if await is_suspended(session, side.member.account_id):
        raise SuspendedError
    # The first message starts the chat, and a block may have come since it was opened.
    if side.conversation.last_message_at == 0:
        may_send = await may_start_chat(session, side.member, side.contact)
    else:
        may_send = not await is_blocked_between(session, side.member, side.contact)
    if not may_send:
        raise ChatUnavailableError


async def send_message(
    session: AsyncSession, context: AppContext, account_id: UUID, outgoing: OutgoingMessage
) -> ChatMessage:
    """Store and announce a message. Repeating a `client_id` returns the message already stored."""
    side, accounts = await lock_side(session, account_id, outgoing.conversation_id)
    stored = await session.scalar(
        select(Message).filter_by(sender_id=side.member.id, client_id=outgoing.client_id)
    )
    if stored and stored.conversation_id != outgoing.conversation_id:
        raise InvalidRequestError("clientId was already used in another conversation")
    if stored:
        return ChatMessage.model_validate(stored)

    await check_may_send(session, side)
    for limit in (MESSAGES_PER_MINUTE, MESSAGES_PER_DAY):
        await consume_rate_limit(session, context, limit, str(account_id))

    now_ms = round(context.clock().timestamp() * 1000)
    sent_at = max(now_ms, side.conversation.last_message_at + 1)
    side.conversation.last_message_at = sent_at
    message = Message(**outgoing.model_dump(), sender_id=side.member.id, sent_at=sent_at)
    session.add(message)
    await session.flush()

    chat_message = ChatMessage.model_validate(message)
    event = chat_message.model_dump(mode="json", by_alias=True)
    for member in (side.contact, side.member):
        emit_to_member(session, context, member, "message:new", event)
    for account in accounts:
        revision = allocate_revisions(session, context, account)
        session.add(
            MessageRevision(account_id=account.id, revision=revision, message_id=message.id)
        )
    alert = PushPayload(type="chat_message", conversation_id=message.conversation_id)
    await context.push_gateway.send(session, context, side.contact.account_id, alert)
    return chat_message


async def list_messages_by_revision(
    session: AsyncSession, account_id: UUID, since: int, until: int, limit: int
) -> dict[int, ChatMessage]:
    """Return the account's first `limit` messages with `since` < revision <= `until`, in order."""
    rows = await session.execute(
        select(MessageRevision.revision, Message)
        .join(Message)
        .where(
            MessageRevision.account_id == account_id,
            MessageRevision.revision > since,
            MessageRevision.revision <= until,
        )
        .order_by(MessageRevision.revision)
        .limit(limit)
    )
    return {revision: ChatMessage.model_validate(message) for revision, message in rows}
