from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.members.schemas import MemberSummary
from app.posts.models import PostStatus
from app.schemas import Schema
from app.user_text import UserText

MAX_TEXT_LENGTH = 2_000
MAX_IMAGE_COUNT = 4

ReactionKind = Literal["support", "helpful", "same"]
ImageSize = Literal["thumbnail", "full"]


class NewReply(Schema):
    id: UUID = Field(description="Chosen by the phone. A repeat returns the stored one.")
    text: Annotated[UserText, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]


class NewPost(NewReply):
    text: Annotated[UserText, Field(max_length=MAX_TEXT_LENGTH)]
    is_question: bool
    image_ids: Annotated[list[UUID], Field(max_length=MAX_IMAGE_COUNT)]

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and not self.image_ids:
            raise ValueError("text and imageIds must not both be empty")
        return self


class ImageView(Schema):
    id: UUID
    width: int
    height: int


class ReactionView(Schema):
    kind: ReactionKind
    count: int
    is_own: bool


class PostView(Schema):
    """A post or a reply, as one member sees it."""

    id: UUID
    parent_id: UUID | None
    author: MemberSummary
    text: str
    is_question: bool
    status: PostStatus = Field(description="Only the author receives a post that is not visible")
    created_at: datetime
    images: list[ImageView]
    reactions: list[ReactionView]
    reply_count: int


class PostPage(Schema):
    posts: list[PostView]
    next_cursor: int | None


class OwnPost(Schema):
    """A post or a reply in its author's export."""

    id: UUID
    profile_id: UUID
    parent_id: UUID | None
    text: str
    is_question: bool
    status: PostStatus
    created_at: datetime
    image_ids: list[UUID]


class OwnPostPage(Schema):
    posts: list[OwnPost]
    next_cursor: int | None
