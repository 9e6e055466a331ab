from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from app.articles import service
from app.articles.schemas import ArticleBody, ArticleBodyList, ArticleList, ArticleSummary
from app.auth.dependencies import get_principal
from app.auth.errors import InvalidTokenError
from app.context import Transaction
from app.errors import describe_errors

MAX_REQUESTED_BODY_COUNT = 50

router = APIRouter(
    prefix="/articles",
    tags=["articles"],
    dependencies=[Depends(get_principal)],
    responses=describe_errors(InvalidTokenError),
)


@router.get("")
async def list_articles(session: Transaction) -> ArticleList:
    """The published articles without their bodies, newest first."""
    articles = await service.list_published_articles(session)
    return ArticleList(articles=[ArticleSummary.model_validate(article) for article in articles])


@router.get("/bodies")
async def list_article_bodies(
    ids: Annotated[list[UUID], Query(max_length=MAX_REQUESTED_BODY_COUNT)], session: Transaction
) -> ArticleBodyList:
    """The Markdown of those of `ids` that are published."""
    articles = await service.find_published_articles(session, ids)
    return ArticleBodyList(bodies=[ArticleBody.model_validate(article) for article in articles])
