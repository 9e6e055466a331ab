from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from app.articles.models import Article
from app.articles.schemas import ArticleContent
from app.errors import ApiError, NotFoundError

MAX_LISTED_ARTICLE_COUNT = 1000


class ArticleChangedError(ApiError):
    """The article was saved by someone else after the edited revision was read."""

    status_code = 409
    code = "article_changed"


def select_articles_without_body() -> Select[Article]:
    return select(Article).options(defer(Article.body, raiseload=True))


def select_all_articles() -> Select[Article]:
    """Drafts first, then the most recently edited."""
    return select_articles_without_body().order_by(
        Article.is_published, Article.updated_at.desc(), Article.id
    )


async def list_published_articles(session: AsyncSession) -> Sequence[Article]:
    articles = await session.scalars(
        select_articles_without_body()
        .where(Article.is_published)
        .order_by(Article.published_at.desc(), Article.id)
        .limit(MAX_LISTED_ARTICLE_COUNT)
    )
    return articles.all()


async def find_published_articles(
    session: AsyncSession, article_ids: Collection[UUID]
) -> Sequence[Article]:
    statement = select(Article).where(Article.is_published, Article.id.in_(article_ids))
    return (await session.scalars(statement)).all()


async def get_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.get(Article, article_id)
    if article is None:
        raise NotFoundError
    return article


def apply_content(
    article: Article, content: ArticleContent, is_published: bool, now: datetime
) -> None:
    article.title = content.title
    article.summary = content.summary
    article.category = content.category
    article.body = content.body
    article.revision += 1
    article.is_published = is_published
    article.updated_at = now
    if is_published and article.published_at is None:
        article.published_at = now


async def create_article(
    session: AsyncSession, content: ArticleContent, *, is_published: bool, now: datetime
) -> Article:
    article = Article(revision=0)
    apply_content(article, content, is_published, now)
    session.add(article)
    await session.flush()
    return article


async def update_article(
    session: AsyncSession,
    article: Article,
    content: ArticleContent,
    *,
    edited_revision: int,
    is_published: bool,
    now: datetime,
) -> None:
    """Replace the content of `article`, unless it has moved on from `edited_revision`."""
    await session.refresh(article, with_for_update=True)
    if article.revision != edited_revision:
        raise ArticleChangedError
    apply_content(article, content, is_published, now)


async def delete_draft(session: AsyncSession, article: Article) -> None:
    await session.refresh(article, with_for_update=True)
    if article.is_published:
        raise ArticleChangedError
    await session.delete(article)
