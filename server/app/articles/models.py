from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from app.articles.schemas import ArticleCategory
from app.database import Base


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    summary: Mapped[str]
    category: Mapped[ArticleCategory] = mapped_column(Text)
    body: Mapped[str]
    # Raised by every save. Phones compare it with their cached body's.
    revision: Mapped[int]
    is_published: Mapped[bool]
    # The first publication. Unpublishing keeps it, so a correction is not listed as new.
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
