from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class SyncEpoch(Base):
    """One row. A new value tells every device that the database was restored from a backup."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)
