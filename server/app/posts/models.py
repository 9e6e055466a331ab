from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base
from app.members.models import PublicProfile

PostStatus = Literal["visible", "pending_review", "removed"]


class Post(Base):
    """A wall post, or a reply if it has `parent_id`. The phone chooses `id`, so a retry is safe."""

    __tablename__ = "posts"
    __table_args__ = (Index(None, "parent_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey(PublicProfile.id, ondelete="CASCADE"), index=True
    )
    text_ciphertext: Mapped[bytes]
    is_question: Mapped[bool]
    status: Mapped[PostStatus] = mapped_column(Text, default="visible")
    created_at: Mapped[datetime]


class PostImage(Base):
    """Uploaded before its post, so `post_id` starts as NULL. The pixels are in two files."""

    __tablename__ = "post_images"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(PublicProfile.id, ondelete="CASCADE"), index=True
    )
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Post.id, ondelete="CASCADE"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(PublicProfile.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[str] = mapped_column(primary_key=True)
