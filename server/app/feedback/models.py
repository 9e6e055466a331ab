from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import build_profile_foreign_key
from app.database import Base
from app.feedback.schemas import FeedbackTopic


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (
        build_profile_foreign_key(),
        UniqueConstraint("account_id", "profile_id", "client_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID]
    profile_id: Mapped[UUID]
    client_id: Mapped[UUID]
    topic: Mapped[FeedbackTopic] = mapped_column(Text)
    encrypted_text: Mapped[bytes]
    created_at: Mapped[datetime]
    is_handled: Mapped[bool]


class SurveyOptIn(Base):
    __tablename__ = "survey_opt_ins"
    __table_args__ = (build_profile_foreign_key(),)

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class SurveyInvitation(Base):
    __tablename__ = "survey_invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    description: Mapped[str]
    url: Mapped[str]
    published_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
