from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Select, select

from app.admin.dependencies import CurrentStaff
from app.admin.labels import ActionName
from app.admin.models import StaffAction, StaffRole
from app.context import Context, Transaction


@dataclass(frozen=True)
class ActionLogWriter:
    """Writes in the request's transaction, so that an action and its entry commit together."""

    staff: CurrentStaff
    session: Transaction
    context: Context

    def record_action(self, action: ActionName, target_id: UUID, target_label: str) -> None:
        """`target_label` outlives a member's erasure, so it must not hold their name or text."""
        self.session.add(
            StaffAction(
                staff_email=self.staff.member.email,
                role=self.staff.member.role,
                action=action,
                target_id=target_id,
                target_label=target_label,
                created_at=self.context.clock(),
            )
        )


ActionLog = Annotated[ActionLogWriter, Depends()]


def select_role_actions(role: StaffRole) -> Select[StaffAction]:
    return select(StaffAction).where(StaffAction.role == role).order_by(StaffAction.id.desc())
