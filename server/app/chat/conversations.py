from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.accounts.models import Account
from app.accounts.service import format_account_room, lock_account
from app.chat.errors import ChatUnavailableError, ConversationLimitError, SameAccountError
from app.chat.models import Conversation, Participant
from app.chat.schemas import ConversationView, Receipt
from app.context import AppContext
from app.database import run_after_commit
from app.errors import NotFoundError
from app.members.blocks import build_block_condition, may_start_chat
from app.members.models import PublicProfile
from app.members.schemas import MemberSummary
from app.members.service import get_member
from app.rate_limits import RateLimit, consume_rate_limit

MAX_OPENED_CONVERSATION_COUNT = 500
CONVERSATIONS_PER_ACCOUNT = RateLimit("new-conversations", 50, timedelta(days=1))

OwnMember = aliased(PublicProfile)
ContactMember = aliased(PublicProfile)
OwnState = aliased(Participant)
ContactState = aliased(Participant)


@dataclass(frozen=True)
class ConversationSide:
    """A conversation from the side of one account."""

    conversation: Conversation
    member: PublicProfile
    state: Participant
    contact: PublicProfile
    contact_state: Participant


# Built once: every sync request runs one of these, and building it costs more than running it.
SELECT_SIDES = (
    select(Conversation, OwnMember, OwnState, ContactMember, ContactState)
    .select_from(OwnMember)
    .join(OwnState, OwnState.member_id == OwnMember.id)
    .join(Conversation, Conversation.id == OwnState.conversation_id)
    .join(
        ContactState,
        (ContactState.conversation_id == Conversation.id)
        & (ContactState.member_id != OwnMember.id),
    )
    .join(ContactMember, ContactMember.id == ContactState.member_id)
    .where(
        OwnMember.account_id == bindparam("account_id"),
        OwnState.has_opened | (Conversation.last_message_at > 0),
    )
)
SELECT_ONE_SIDE = SELECT_SIDES.where(Conversation.id == bindparam("id")).execution_options(
    populate_existing=True
)
SELECT_SIDES_WITH_BLOCKER = SELECT_SIDES.add_columns(
    case(
        (build_block_condition(OwnMember, ContactMember), "self"),
        (build_block_condition(ContactMember, OwnMember), "contact"),
    )
).order_by(Conversation.id)


async def get_side(
    session: AsyncSession, account_id: UUID, conversation_id: UUID
) -> ConversationSide:
    """Raise NotFoundError unless a profile of `account_id` can see the conversation."""
    parameters = {"account_id": account_id, "id": conversation_id}
    row = (await session.execute(SELECT_ONE_SIDE, parameters)).one_or_none()
    if row is None:
        raise NotFoundError
    return ConversationSide(*row)


async def list_conversations(session: AsyncSession, account_id: UUID) -> list[ConversationView]:
    rows = await session.execute(SELECT_SIDES_WITH_BLOCKER, {"account_id": account_id})
    return [
        ConversationView(
            id=conversation.id,
            profile_id=member.profile_id,
            member_id=member.id,
            contact=MemberSummary.model_validate(contact),
            blocked_by=blocker,
            receipt=Receipt.model_validate(state),
            contact_received_up_to=contact_state.received_up_to,
        )
        for conversation, member, state, contact, contact_state, blocker in rows
    ]


async def lock_member_accounts(session: AsyncSession, *members: PublicProfile) -> list[Account]:
    """Lock the accounts of `members`, which holds back their leaving and their deletion."""
    account_ids = sorted(member.account_id for member in members)
    return [await lock_account(session, account_id) for account_id in account_ids]


async def open_conversation(
    session: AsyncSession, context: AppContext, member: PublicProfile, contact_id: UUID
) -> UUID:
    """Return the id of the pair's one conversation, which is created if it does not exist."""
    contact = await get_member(session, contact_id)
    if contact.account_id == member.account_id:
        raise SameAccountError
    await lock_member_accounts(session, member, contact)
    first_id, second_id = sorted([member.id, contact.id])
    # Either member may have left while the locks were awaited.
    member_count = select(func.count()).where(PublicProfile.id.in_([first_id, second_id]))
    if await session.scalar(member_count) != 2:
        raise NotFoundError

    conversation = await session.scalar(
        select(Conversation).filter_by(first_member_id=first_id, second_member_id=second_id)
    )
    is_started = conversation is not None and conversation.last_message_at > 0
    if not is_started and not await may_start_chat(session, member, contact):
        raise ChatUnavailableError
    if conversation is None:
        await check_conversation_limits(session, context, member)
        conversation = await create_conversation(session, first_id, second_id)
    state = await session.get_one(Participant, (conversation.id, member.id))
    state.has_opened = True
    return conversation.id


async def check_conversation_limits(
    session: AsyncSession, context: AppContext, member: PublicProfile
) -> None:
    await consume_rate_limit(session, context, CONVERSATIONS_PER_ACCOUNT, str(member.account_id))
    opened_count = await session.scalar(
        select(func.count()).where(Participant.member_id == member.id, Participant.has_opened)
    )
    if (opened_count or 0) >= MAX_OPENED_CONVERSATION_COUNT:
        raise ConversationLimitError


async def create_conversation(
    session: AsyncSession, first_id: UUID, second_id: UUID
) -> Conversation:
    conversation = Conversation(first_member_id=first_id, second_member_id=second_id)
    session.add(conversation)
    await session.flush()
    session.add_all(
        Participant(conversation_id=conversation.id, member_id=member_id)
        for member_id in (first_id, second_id)
    )
    await session.flush()
    return conversation


def emit_to_member(
    session: AsyncSession, context: AppContext, member: PublicProfile, event: str, payload: object
) -> None:
    room = format_account_room(member.account_id)
    run_after_commit(session, partial(context.socket_server.emit, event, payload, to=room))


async def lock_side(
    session: AsyncSession, account_id: UUID, conversation_id: UUID
) -> tuple[ConversationSide, list[Account]]:
    """Lock both accounts of the conversation, and return it as it is under those locks."""
    side = await get_side(session, account_id, conversation_id)
    accounts = await lock_member_accounts(session, side.member, side.contact)
    return await get_side(session, account_id, conversation_id), accounts


async def save_receipt(
    session: AsyncSession,
    context: AppContext,
    account_id: UUID,
    conversation_id: UUID,
    receipt: Receipt,
) -> None:
    """Raise the account's markers. They never fall, and never pass the latest message."""
    side, _ = await lock_side(session, account_id, conversation_id)
    received_up_to = min(receipt.received_up_to, side.conversation.last_message_at)
    read_up_to = min(receipt.read_up_to, side.conversation.last_message_at)
    if received_up_to > side.state.received_up_to:
        side.state.received_up_to = received_up_to
        event = {"conversationId": str(conversation_id), "sentAt": received_up_to}
        emit_to_member(session, context, side.contact, "message:delivered", event)
    if read_up_to > side.state.read_up_to:
        side.state.read_up_to = read_up_to
        emit_to_member(session, context, side.member, "chat:changed", None)
