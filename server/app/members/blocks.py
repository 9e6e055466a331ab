from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.errors import InvalidRequestError
from app.members.errors import BlockLimitError
from app.members.models import Block, PublicProfile
from app.members.schemas import BlockedMember, MemberSummary
from app.members.service import emit_community_changed, get_member, is_suspended

MAX_BLOCK_COUNT = 1_000

type MemberOperand = PublicProfile | type[PublicProfile]
"""A loaded member, or the PublicProfile entity (or an alias of it) in an enclosing query."""


def build_blocker_condition(blocker: MemberOperand) -> ColumnElement[bool]:
    return and_(Block.account_id == blocker.account_id, Block.profile_id == blocker.profile_id)


def build_block_condition(blocker: MemberOperand, blocked: MemberOperand) -> ColumnElement[bool]:
    return exists().where(build_blocker_condition(blocker), Block.blocked_member_id == blocked.id)


def build_mutual_block_condition(
    first: MemberOperand, second: MemberOperand
) -> ColumnElement[bool]:
    """Return SQL that is true when either member has blocked the other."""
    return build_block_condition(first, second) | build_block_condition(second, first)


def build_contact_condition(sender: MemberOperand, recipient: MemberOperand) -> ColumnElement[bool]:
    """Return SQL that is true when no block stops `sender` from approaching `recipient`.

    The recipient's block covers the sender's whole account. The sender's block covers one
    profile only: otherwise the refusals would tell the sender which profiles share an account.
    """
    is_account_blocked = exists().where(
        build_blocker_condition(recipient), Block.blocked_account_id == sender.account_id
    )
    return ~is_account_blocked & ~build_block_condition(sender, recipient)


async def is_blocked_between(
    session: AsyncSession, first: PublicProfile, second: PublicProfile
) -> bool:
    return bool(await session.scalar(select(build_mutual_block_condition(first, second))))


async def may_start_chat(
    session: AsyncSession, sender: PublicProfile, recipient: PublicProfile
) -> bool:
    if sender.id == recipient.id or await is_suspended(session, recipient.account_id):
        return False
    return bool(await session.scalar(select(build_contact_condition(sender, recipient))))


async def block_member(
    session: AsyncSession, context: AppContext, blocker: PublicProfile, member_id: UUID
) -> None:
    if member_id == blocker.id:
        raise InvalidRequestError("memberId must not be the caller's own")
    blocked = await get_member(session, member_id)
    other_block_count = await session.scalar(
        select(func.count()).where(
            build_blocker_condition(blocker), Block.blocked_member_id != member_id
        )
    )
    if (other_block_count or 0) >= MAX_BLOCK_COUNT:
        raise BlockLimitError
    await session.execute(
        insert(Block)
        .values(
            account_id=blocker.account_id,
            profile_id=blocker.profile_id,
            blocked_member_id=blocked.id,
            blocked_account_id=blocked.account_id,
            blocked_profile_id=blocked.profile_id,
            created_at=context.clock(),
        )
        .on_conflict_do_nothing()
    )
    emit_community_changed(session, context, blocker.account_id)


async def unblock_member(
    session: AsyncSession, context: AppContext, blocker: PublicProfile, member_id: UUID
) -> None:
    await session.execute(
        delete(Block).where(build_blocker_condition(blocker), Block.blocked_member_id == member_id)
    )
    emit_community_changed(session, context, blocker.account_id)


async def list_blocked_members(
    session: AsyncSession, blocker: PublicProfile
) -> list[BlockedMember]:
    rows = await session.execute(
        select(Block, PublicProfile)
        .outerjoin(PublicProfile, PublicProfile.id == Block.blocked_member_id)
        .where(build_blocker_condition(blocker))
        .order_by(Block.created_at.desc())
    )
    return [
        BlockedMember(
            member_id=block.blocked_member_id,
            member=MemberSummary.model_validate(member) if member else None,
            created_at=block.created_at,
        )
        for block, member in rows
    ]
