from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Base
from app.members.models import PublicProfile


class Conversation(Base):
    """Ends, with its messages, when either member's public profile is deleted."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    first_member_id: Mapped[UUID] = mapped_column(ForeignKey(PublicProfile.id, ondelete="CASCADE"))
    second_member_id: Mapped[UUID] = mapped_column(
        ForeignKey(PublicProfile.id, ondelete="CASCADE"), index=True
    )
    last_message_at: Mapped[int] = mapped_column(BigInteger, default=0)


class Participant(Base):
    """One member's side of a conversation. The two markers are `sent_at` values."""

    __tablename__ = "conversation_participants"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # Until the first message, only a member who opened the conversation can see it.
    has_opened: Mapped[bool] = mapped_column(default=False)
    received_up_to: Mapped[int] = mapped_column(BigInteger, default=0)
    read_up_to: Mapped[int] = mapped_column(BigInteger, default=0)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("sender_id", "client_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE"), index=True
    )
    sender_id: Mapped[UUID]
    client_id: Mapped[UUID]
    # Epoch milliseconds, strictly increasing within a conversation.
    sent_at: Mapped[int] = mapped_column(BigInteger)
    nonce: Mapped[str]
    ciphertext: Mapped[str]


class MessageRevision(Base):
    """The position of a message in the sync order of each of its two accounts."""

    __tablename__ = "message_revisions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey(Message.id, ondelete="CASCADE"), index=True)
