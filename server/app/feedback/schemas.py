from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AnyUrl, BaseModel, Field, UrlConstraints, field_validator

from app.schemas import Schema
from app.user_text import UserText

type FeedbackTopic = Literal["idea", "problem", "accessibility", "articles", "other"]


class FeedbackSubmission(Schema):
    client_id: Annotated[
        UUID, Field(description="A repeat with the same value replaces the first submission.")
    ]
    profile_id: UUID
    topic: FeedbackTopic
    text: Annotated[UserText, Field(min_length=1, max_length=1000)]


class FeedbackItem(Schema):
    id: UUID
    profile_id: UUID
    topic: FeedbackTopic
    text: str
    created_at: datetime
    is_handled: bool


class FeedbackList(Schema):
    feedback: list[FeedbackItem]


class InvitationContent(BaseModel):
    """What an editor writes."""

    title: Annotated[UserText, Field(min_length=1, max_length=120)]
    description: Annotated[UserText, Field(min_length=1, max_length=1000)]
    url: Annotated[
        AnyUrl, UrlConstraints(max_length=2000, allowed_schemes=["https"], host_required=True)
    ]

    @field_validator("url")
    @classmethod
    def reject_credentials(cls, url: AnyUrl) -> AnyUrl:
        """`https://trusted.example@other.example` would mislead about the host."""
        if url.username or url.password:
            raise ValueError("url must not contain a user name or password")
        return url


class Invitation(Schema):
    id: UUID
    title: str
    description: str
    url: str
    published_at: datetime


class SurveyChoice(Schema):
    is_opted_in: bool


class SurveyStatus(SurveyChoice):
    invitations: list[Invitation]
