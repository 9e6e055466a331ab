from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base

type StaffRole = Literal["editor", "moderator"]


class StaffMember(Base):
    """Unrelated to any member account, even one with the same email address."""

    __tablename__ = "staff_members"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[StaffRole] = mapped_column(Text)


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_member_id: Mapped[UUID] = mapped_column(
        ForeignKey(StaffMember.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class StaffAction(Base):
    """An audit log entry. It outlives its staff member, and holds nothing that a member wrote."""

    __tablename__ = "staff_actions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    staff_email: Mapped[str]
    role: Mapped[StaffRole] = mapped_column(Text)
    action: Mapped[str]
    target_id: Mapped[UUID]
    target_label: Mapped[str]
    created_at: Mapped[datetime]
