from datetime import timedelta
from uuid import UUID

from sqlalchemy import Exists, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Profile
from app.accounts.service import format_account_room, lock_account
from app.context import AppContext
from app.database import run_after_commit
from app.errors import NotFoundError
from app.members.errors import NotAMemberError, SuspendedError
from app.members.models import Block, PublicProfile, Suspension
from app.members.schemas import JoinRequest, MemberDetails, Membership, MembershipList
from app.rate_limits import RateLimit, consume_rate_limit

JOINS_PER_ACCOUNT = RateLimit("community-joins", 20, timedelta(days=1))
# Without this limit, one member could list every region's members by moving through them.
REGION_CHANGES_PER_ACCOUNT = RateLimit("region-changes", 20, timedelta(days=1))


def emit_community_changed(session: AsyncSession, context: AppContext, account_id: UUID) -> None:
    """Tell the account's phones, after the commit, to reload memberships and blocks."""
    room = format_account_room(account_id)
    run_after_commit(session, lambda: context.socket_server.emit("community:changed", to=room))


def build_suspension_condition(member: type[PublicProfile]) -> Exists:
    return exists().where(Suspension.account_id == member.account_id)


async def is_suspended(session: AsyncSession, account_id: UUID) -> bool:
    return await session.get(Suspension, account_id) is not None


async def find_own_member(
    session: AsyncSession, account_id: UUID, profile_id: UUID
) -> PublicProfile | None:
    return await session.scalar(
        select(PublicProfile).filter_by(account_id=account_id, profile_id=profile_id)
    )


async def resolve_member(
    session: AsyncSession, account_id: UUID, profile_id: UUID
) -> PublicProfile:
    """Return the member that the account acts as, or raise NotAMemberError or SuspendedError."""
    result = await session.execute(
        select(PublicProfile, build_suspension_condition(PublicProfile)).where(
            PublicProfile.account_id == account_id, PublicProfile.profile_id == profile_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotAMemberError
    member, has_suspension = row
    if has_suspension:
        raise SuspendedError
    return member


async def get_member(session: AsyncSession, member_id: UUID) -> PublicProfile:
    member = await session.get(PublicProfile, member_id)
    if member is None:
        raise NotFoundError
    return member


async def list_memberships(session: AsyncSession, account_id: UUID) -> MembershipList:
    members = await session.scalars(
        select(PublicProfile).filter_by(account_id=account_id).order_by(PublicProfile.joined_at)
    )
    return MembershipList(
        memberships=[Membership.model_validate(member) for member in members],
        is_suspended=await is_suspended(session, account_id),
    )


async def join_community(
    session: AsyncSession, context: AppContext, account_id: UUID, request: JoinRequest
) -> PublicProfile:
    """Publish the profile. Repeating the request returns the same member."""
    await lock_account(session, account_id)
    if await is_suspended(session, account_id):
        raise SuspendedError
    if await session.get(Profile, (account_id, request.profile_id)) is None:
        raise NotFoundError
    if member := await find_own_member(session, account_id, request.profile_id):
        return member

    await consume_rate_limit(session, context, JOINS_PER_ACCOUNT, str(account_id))
    member = PublicProfile(
        account_id=account_id,
        joined_at=context.clock(),
        **request.model_dump(exclude={"has_accepted_rules"}),
    )
    session.add(member)
    await session.flush()
    await session.execute(
        update(Block)
        .filter_by(blocked_account_id=account_id, blocked_profile_id=member.profile_id)
        .values(blocked_member_id=member.id)
    )
    emit_community_changed(session, context, account_id)
    return member


async def update_member(
    session: AsyncSession,
    context: AppContext,
    account_id: UUID,
    profile_id: UUID,
    details: MemberDetails,
) -> PublicProfile:
    """Apply `details`, unless they come from an older profile record than the published ones."""
    await lock_account(session, account_id)
    member = await find_own_member(session, account_id, profile_id)
    if member is None:
        raise NotAMemberError
    if details.profile_updated_at < member.profile_updated_at:
        return member
    if not set(details.regions) <= set(member.regions):
        await consume_rate_limit(session, context, REGION_CHANGES_PER_ACCOUNT, str(account_id))
    for name, value in details:
        setattr(member, name, value)
    return member


async def leave_community(
    session: AsyncSession, context: AppContext, account_id: UUID, profile_id: UUID
) -> None:
    """Delete the public profile, and by cascade its posts, replies and conversations."""
    await lock_account(session, account_id)
    await session.execute(
        delete(PublicProfile).filter_by(account_id=account_id, profile_id=profile_id)
    )
    emit_community_changed(session, context, account_id)
