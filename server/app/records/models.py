from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account, build_profile_foreign_key
from app.database import Base


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (build_profile_foreign_key(), Index(None, "account_id", "revision"))

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str]
    # NULL in a profile's own record, whose tombstone must outlive the cascade.
    profile_id: Mapped[UUID | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    key_version: Mapped[int]
    nonce: Mapped[str]
    ciphertext: Mapped[str]
