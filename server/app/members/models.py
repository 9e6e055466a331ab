from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account, build_profile_foreign_key
from app.database import Base


class PublicProfile(Base):
    """A profile that joined the community. `id` is the only identifier that members see."""

    __tablename__ = "public_profiles"
    __table_args__ = (
        build_profile_foreign_key(),
        UniqueConstraint("account_id", "profile_id"),
        Index(None, "regions", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID]
    profile_id: Mapped[UUID]
    display_name: Mapped[str]
    role: Mapped[str]
    avatar_color: Mapped[str]
    public_key: Mapped[str]
    # Empty unless the profile is opted in to Nearby.
    regions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    profile_updated_at: Mapped[int] = mapped_column(BigInteger)
    joined_at: Mapped[datetime]


class Block(Base):
    """References profiles and not public profiles, so that it survives leaving and rejoining."""

    __tablename__ = "blocks"
    __table_args__ = (build_profile_foreign_key(),)

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(primary_key=True)
    blocked_member_id: Mapped[UUID] = mapped_column(primary_key=True)
    blocked_account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    blocked_profile_id: Mapped[UUID]
    created_at: Mapped[datetime]


class Suspension(Base):
    """Bars every profile of an account from the community. Health data is unaffected."""

    __tablename__ = "suspensions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    # Staff see this member's name, and never the account's email address.
    display_name: Mapped[str]
    created_at: Mapped[datetime]
