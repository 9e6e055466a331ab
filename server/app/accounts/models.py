from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    key_check: Mapped[str | None]
    wrapped_data_key: Mapped[str | None]
    key_version: Mapped[int] = mapped_column(default=1)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    stored_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    deletion_requested_at: Mapped[datetime | None]


class Profile(Base):
    """Exists while the profile does. Its name and role are in the profile's encrypted record."""

    __tablename__ = "profiles"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)


def build_profile_foreign_key() -> ForeignKeyConstraint:
    """Tie a table's `account_id` and `profile_id` to a profile, whose deletion cascades."""
    return ForeignKeyConstraint(
        ["account_id", "profile_id"], [Profile.account_id, Profile.id], ondelete="CASCADE"
    )
