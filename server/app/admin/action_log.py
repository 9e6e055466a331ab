from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.admin.labels import ActionName
from app.admin.models import StaffAction, StaffMember, StaffRole
from app.context import AppContext


def log_action(
    session: AsyncSession,
    context: AppContext,
    member: StaffMember,
    action: ActionName,
    *,
    target_id: UUID,
    target_label: str,
) -> None:
    """Add an entry in the action's own transaction. `target_label` must not be a member's text."""
    session.add(
        StaffAction(
            staff_email=member.email,
            role=member.role,
            action=action,
            target_id=target_id,
            target_label=target_label,
            created_at=context.clock(),
        )
    )


def select_role_actions(role: StaffRole) -> Select[StaffAction]:
    return select(StaffAction).where(StaffAction.role == role).order_by(StaffAction.id.desc())
