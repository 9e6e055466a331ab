from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidTokenError
from app.context import Transaction
from app.errors import NotFoundError, RateLimitedError, describe_errors
from app.members.errors import NotAMemberError, SuspendedError
from app.members.models import PublicProfile
from app.members.service import resolve_member

COMMUNITY_ERRORS = describe_errors(
    InvalidTokenError, NotAMemberError, SuspendedError, NotFoundError, RateLimitedError
)


async def get_current_member(
    profile_id: Annotated[UUID, Query(alias="profileId", description="The acting profile")],
    principal: CurrentPrincipal,
    session: Transaction,
) -> PublicProfile:
    return await resolve_member(session, principal.account_id, profile_id)


CurrentMember = Annotated[PublicProfile, Depends(get_current_member)]
