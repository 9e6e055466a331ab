from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Base
from app.posts.models import Post


class Report(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    reason: Mapped[str]
    note_ciphertext: Mapped[bytes]
    created_at: Mapped[datetime]


class PostReport(Report):
    """One for each account and post or reply. It stays after review, so it cannot be repeated."""

    __tablename__ = "post_reports"
    __table_args__ = (UniqueConstraint("post_id", "reporter_account_id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))
    is_reviewed: Mapped[bool] = mapped_column(default=False)


class ChatReport(Report):
    """Deleted on review. It has no foreign key to the chat, so leaving does not withdraw it."""

    __tablename__ = "chat_reports"
    __table_args__ = (UniqueConstraint("conversation_id", "reporter_account_id"),)

    conversation_id: Mapped[UUID]
    reporter_name: Mapped[str]
    reported_account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    reported_name: Mapped[str]
    messages_ciphertext: Mapped[bytes]
