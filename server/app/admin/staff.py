from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.admin.models import StaffMember, StaffRole


async def save_staff_member(session: AsyncSession, email: str, role: StaffRole) -> None:
    """Add the staff member `email`, or change their role. Open sessions follow the new role."""
    await session.execute(
        insert(StaffMember)
        .values(email=email, role=role)
        .on_conflict_do_update(index_elements=[StaffMember.email], set_={"role": role})
    )


async def remove_staff_member(session: AsyncSession, email: str) -> bool:
    """Delete the staff member `email` with their sessions. Return whether they existed."""
    removed_id = await session.scalar(
        delete(StaffMember).where(StaffMember.email == email).returning(StaffMember.id)
    )
    return removed_id is not None


async def find_staff_member(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).where(StaffMember.email == email))


async def list_staff_members(session: AsyncSession) -> Sequence[StaffMember]:
    return (await session.scalars(select(StaffMember).order_by(StaffMember.email))).all()
