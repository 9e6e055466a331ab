from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.members.blocks import build_contact_condition
from app.members.errors import RegionNotSharedError
from app.members.models import PublicProfile
from app.members.schemas import MemberSummary
from app.members.service import build_suspension_condition

MAX_NEARBY_COUNT = 500


async def list_nearby_members(
    session: AsyncSession, viewer: PublicProfile, regions: Sequence[str]
) -> list[MemberSummary]:
    """List other accounts' members in any of `regions`, all of which must be the viewer's own."""
    if not set(regions) <= set(viewer.regions):
        raise RegionNotSharedError
    members = await session.scalars(
        select(PublicProfile)
        .where(
            PublicProfile.regions.overlap(regions),
            PublicProfile.account_id != viewer.account_id,
            build_contact_condition(viewer, PublicProfile),
            ~build_suspension_condition(PublicProfile),
        )
        # An order by joining time would put the profiles of one account next to each other.
        .order_by(func.lower(PublicProfile.display_name), PublicProfile.id)
        .limit(MAX_NEARBY_COUNT)
    )
    return [MemberSummary.model_validate(member) for member in members]
