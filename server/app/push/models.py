from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.auth.models import DeviceSession
from app.database import Base


class PushInstallation(Base):
    __tablename__ = "push_installations"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), primary_key=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)


class PushDelivery(Base):
    """An alert that its installation has not acknowledged. Equal payloads collapse into one."""

    __tablename__ = "push_deliveries"
    __table_args__ = (UniqueConstraint("device_session_id", "payload"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(PushInstallation.device_session_id, ondelete="CASCADE")
    )
    payload: Mapped[str] = mapped_column(doc="The JSON of a PushPayload")
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
