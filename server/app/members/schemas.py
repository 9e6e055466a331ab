from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from app.schemas import MAX_SAFE_INTEGER, Schema
from app.user_text import UserText

MAX_REGION_COUNT = 2

Role = Literal["patient", "parent", "caregiver", "other"]
AvatarColor = Literal["green", "blue", "orange", "purple", "red", "teal"]
Region = Annotated[
    str,
    StringConstraints(pattern=r"^(post:[A-Z]{2}:[A-Z0-9]{1,4}|grid:-?[0-9]{1,4}:-?[0-9]{1,4})$"),
    Field(description="`post:COUNTRY:PREFIX`, or `grid:ROW:COLUMN` for a cell of about 10 km"),
]


class MemberSummary(Schema):
    """Everything that one member learns about another."""

    id: UUID
    display_name: str
    role: Role
    avatar_color: AvatarColor
    public_key: str


class MemberDetails(Schema):
    display_name: Annotated[UserText, Field(min_length=2, max_length=30)]
    role: Role
    avatar_color: AvatarColor
    public_key: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{43}=$")]
    regions: Annotated[list[Region], Field(max_length=MAX_REGION_COUNT)]
    profile_updated_at: Annotated[
        int, Field(ge=0, le=MAX_SAFE_INTEGER, description="The profile record's `updatedAt`")
    ]


class JoinRequest(MemberDetails):
    profile_id: UUID
    has_accepted_rules: Literal[True]


class Membership(MemberSummary):
    """A public profile as its own account sees it."""

    profile_id: UUID
    regions: list[str]
    profile_updated_at: int


class MembershipList(Schema):
    memberships: list[Membership]
    is_suspended: bool


class BlockedMember(Schema):
    member_id: UUID
    member: MemberSummary | None = Field(description="Null after the member left")
    created_at: datetime
