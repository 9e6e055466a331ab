from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from app.schemas import Schema
from app.user_text import UserText

type ArticleCategory = Literal["research", "care", "dailyLife", "community", "app"]


class ArticleContent(BaseModel):
    """What an editor writes. `body` is Markdown."""

    title: Annotated[UserText, Field(min_length=1, max_length=120)]
    summary: Annotated[UserText, Field(min_length=1, max_length=300)]
    category: ArticleCategory
    body: Annotated[UserText, Field(min_length=1, max_length=20_000)]


class ArticleSummary(Schema):
    id: UUID
    title: str
    summary: str
    category: ArticleCategory
    published_at: datetime
    revision: int


class ArticleList(Schema):
    articles: list[ArticleSummary]


class ArticleBody(Schema):
    id: UUID
    revision: int
    body: str


class ArticleBodyList(Schema):
    bodies: list[ArticleBody]
