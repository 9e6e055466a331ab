from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentPrincipal
from app.context import Context, Transaction
from app.errors import InvalidRequestError, describe_errors
from app.members import blocks, nearby, service
from app.members.dependencies import COMMUNITY_ERRORS, CurrentMember
from app.members.errors import (
    BlockLimitError,
    NotAMemberError,
    RegionNotSharedError,
    SuspendedError,
)
from app.members.schemas import (
    MAX_REGION_COUNT,
    BlockedMember,
    JoinRequest,
    MemberDetails,
    Membership,
    MembershipList,
    MemberSummary,
    Region,
)

router = APIRouter(tags=["members"], responses=COMMUNITY_ERRORS)

ProfileId = Annotated[UUID, Path(alias="profileId")]
MemberId = Annotated[UUID, Path(alias="memberId")]


@router.get("/memberships")
async def list_memberships(principal: CurrentPrincipal, session: Transaction) -> MembershipList:
    return await service.list_memberships(session, principal.account_id)


@router.post("/memberships")
async def join_community(
    body: JoinRequest, principal: CurrentPrincipal, session: Transaction, context: Context
) -> Membership:
    member = await service.join_community(session, context, principal.account_id, body)
    return Membership.model_validate(member)


@router.put("/memberships/{profileId}")
async def update_membership(
    profile_id: ProfileId,
    body: MemberDetails,
    principal: CurrentPrincipal,
    session: Transaction,
    context: Context,
) -> Membership:
    member = await service.update_member(session, context, principal.account_id, profile_id, body)
    return Membership.model_validate(member)


@router.delete("/memberships/{profileId}", status_code=204)
async def leave_community(
    profile_id: ProfileId, principal: CurrentPrincipal, session: Transaction, context: Context
) -> None:
    await service.leave_community(session, context, principal.account_id, profile_id)


@router.get("/blocks")
async def list_blocked_members(member: CurrentMember, session: Transaction) -> list[BlockedMember]:
    return await blocks.list_blocked_members(session, member)


@router.put(
    "/blocks/{memberId}",
    status_code=204,
    responses=describe_errors(InvalidRequestError, BlockLimitError),
)
async def block_member(
    member_id: MemberId, member: CurrentMember, session: Transaction, context: Context
) -> None:
    await blocks.block_member(session, context, member, member_id)


@router.delete("/blocks/{memberId}", status_code=204)
async def unblock_member(
    member_id: MemberId, member: CurrentMember, session: Transaction, context: Context
) -> None:
    await blocks.unblock_member(session, context, member, member_id)


@router.get(
    "/nearby", responses=describe_errors(NotAMemberError, SuspendedError, RegionNotSharedError)
)
async def list_nearby_members(
    region: Annotated[list[Region], Query(min_length=1, max_length=MAX_REGION_COUNT)],
    member: CurrentMember,
    session: Transaction,
) -> list[MemberSummary]:
    return await nearby.list_nearby_members(session, member, region)
