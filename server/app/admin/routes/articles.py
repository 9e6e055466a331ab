from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.admin.action_log import ActionLog
from app.admin.dependencies import RoleRequirement
from app.admin.forms import FormValues, describe_field_errors
from app.admin.labels import ActionName
from app.admin.pages import ConsoleView, View, build_redirect
from app.admin.pagination import PageNumber, load_page
from app.articles import service
from app.articles.models import Article
from app.articles.schemas import ArticleContent
from app.context import AppContext, Context, Transaction

router = APIRouter(prefix="/articles", dependencies=[Depends(RoleRequirement("editor"))])

# By (was published, is published).
SAVE_ACTIONS: dict[tuple[bool, bool], ActionName] = {
    (False, False): "draft_saved",
    (False, True): "article_published",
    (True, True): "article_updated",
    (True, False): "article_unpublished",
}


class ArticleForm(FormValues):
    title: str = ""
    summary: str = ""
    category: str = ""
    body: str = ""
    revision: int = 0
    intent: Literal["preview", "draft", "publish"] = "preview"


def render_editor(
    view: ConsoleView,
    article: Article | None,
    form: ArticleForm,
    errors: dict[str, str] | None = None,
    *,
    is_unsaved: bool = False,
) -> Response:
    values = {"article": article, "form": form, "errors": errors or {}, "is_unsaved": is_unsaved}
    return view.render_page("article_editor.html", values, 422 if errors else 200)


async def save_article(
    session: AsyncSession,
    context: AppContext,
    log: ActionLog,
    article: Article | None,
    form: ArticleForm,
) -> Response:
    content = ArticleContent.model_validate(form.model_dump())
    is_published = form.intent == "publish"
    action = SAVE_ACTIONS[article is not None and article.is_published, is_published]
    now = context.clock()
    if article is None:
        article = await service.create_article(session, content, is_published=is_published, now=now)
    else:
        await service.update_article(
            session,
            article,
            content,
            edited_revision=form.revision,
            is_published=is_published,
            now=now,
        )
    log.record_action(action, article.id, article.title)
    return build_redirect(f"/admin/articles/{article.id}", notice=action)


@router.get("")
async def list_articles(view: View, session: Transaction, page: PageNumber = 1) -> Response:
    articles = await load_page(session, service.select_all_articles(), page)
    return view.render_page("articles.html", {"page": articles})


@router.get("/new")
async def show_new_article(view: View) -> Response:
    return render_editor(view, None, ArticleForm())


@router.post("/new")
async def submit_new_article(
    form: Annotated[ArticleForm, Form()],
    view: View,
    log: ActionLog,
    session: Transaction,
    context: Context,
) -> Response:
    if form.intent == "preview":
        return render_editor(view, None, form, is_unsaved=True)
    try:
        return await save_article(session, context, log, None, form)
    except ValidationError as error:
        return render_editor(view, None, form, describe_field_errors(error))


@router.get("/{article_id}")
async def show_article(article_id: UUID, view: View, session: Transaction) -> Response:
    article = await service.get_article(session, article_id)
    return render_editor(view, article, ArticleForm.model_validate(article, from_attributes=True))


@router.post("/{article_id}")
async def submit_article(
    article_id: UUID,
    form: Annotated[ArticleForm, Form()],
    view: View,
    log: ActionLog,
    session: Transaction,
    context: Context,
) -> Response:
    article = await service.get_article(session, article_id)
    if form.intent == "preview":
        return render_editor(view, article, form, is_unsaved=True)
    try:
        return await save_article(session, context, log, article, form)
    except ValidationError as error:
        return render_editor(view, article, form, describe_field_errors(error))
    except service.ArticleChangedError:
        # With the current revision, saving again is a deliberate overwrite.
        form.revision = article.revision
        message = "Someone else saved this article meanwhile. Saving again replaces their version."
        return render_editor(view, article, form, {"revision": message})


@router.post("/{article_id}/delete")
async def delete_draft(article_id: UUID, log: ActionLog, session: Transaction) -> Response:
    article = await service.get_article(session, article_id)
    await service.delete_draft(session, article)
    log.record_action("draft_deleted", article.id, article.title)
    return build_redirect("/admin/articles", notice="draft_deleted")
