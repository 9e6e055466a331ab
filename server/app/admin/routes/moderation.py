from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response

from app.admin.action_log import ActionLog
from app.admin.dependencies import RoleRequirement
from app.admin.pages import View, build_redirect
from app.admin.pagination import PageNumber, load_page
from app.context import Context, Transaction
from app.moderation import review
from app.posts.schemas import ImageSize
from app.web.pages import SECURITY_HEADERS

router = APIRouter(dependencies=[Depends(RoleRequirement("moderator"))])

ReturnPath = Annotated[Literal["/admin/reports", "/admin/hidden"], Form()]


@router.get("/reports")
async def list_cases(view: View, session: Transaction, context: Context) -> Response:
    values = {
        "post_cases": await review.list_post_cases(session, context),
        "chat_cases": await review.list_chat_cases(session, context),
        "max_case_count": review.MAX_CASE_COUNT,
    }
    return view.render_page("reports.html", values)


@router.get("/reports/images/{image_id}")
async def get_reported_image(
    image_id: UUID, size: ImageSize, session: Transaction, context: Context
) -> Response:
    content = await review.read_reported_image(session, context, image_id, size)
    return Response(content, media_type="image/jpeg", headers=SECURITY_HEADERS)


@router.post("/reports/posts/{post_id}/hide")
async def hide_post(post_id: UUID, log: ActionLog, session: Transaction) -> Response:
    await review.hide_post(session, post_id)
    log.record_action("post_hidden", post_id, "Post or reply")
    return build_redirect("/admin/reports", notice="post_hidden")


@router.post("/reports/posts/{post_id}/restore")
async def restore_post(
    post_id: UUID, log: ActionLog, session: Transaction, return_path: ReturnPath = "/admin/reports"
) -> Response:
    await review.restore_post(session, post_id)
    log.record_action("post_restored", post_id, "Post or reply")
    return build_redirect(return_path, notice="post_restored")


@router.post("/reports/posts/{post_id}/suspend")
async def suspend_post_author(
    post_id: UUID,
    log: ActionLog,
    session: Transaction,
    context: Context,
    return_path: ReturnPath = "/admin/reports",
) -> Response:
    await review.suspend_post_author(session, context, post_id)
    log.record_action("account_suspended", post_id, "Author of the post or reply")
    return build_redirect(return_path, notice="account_suspended")


@router.post("/reports/chats/{report_id}/close")
async def close_chat_case(report_id: UUID, log: ActionLog, session: Transaction) -> Response:
    await review.close_chat_case(session, report_id)
    log.record_action("chat_report_closed", report_id, "Chat report")
    return build_redirect("/admin/reports", notice="chat_report_closed")


@router.post("/reports/chats/{report_id}/suspend")
async def suspend_chat_member(
    report_id: UUID, log: ActionLog, session: Transaction, context: Context
) -> Response:
    await review.suspend_chat_member(session, context, report_id)
    log.record_action("account_suspended", report_id, "Subject of the chat report")
    return build_redirect("/admin/reports", notice="account_suspended")


@router.get("/hidden")
async def list_hidden_posts(view: View, session: Transaction, context: Context) -> Response:
    values = {
        "post_cases": await review.list_removed_posts(session, context),
        "max_case_count": review.MAX_CASE_COUNT,
    }
    return view.render_page("hidden.html", values)


@router.get("/suspensions")
async def list_suspensions(view: View, session: Transaction, page: PageNumber = 1) -> Response:
    suspensions = await load_page(session, review.select_suspensions(), page)
    return view.render_page("suspensions.html", {"page": suspensions})


@router.post("/suspensions/{account_id}/lift")
async def lift_suspension(
    account_id: UUID, log: ActionLog, session: Transaction, context: Context
) -> Response:
    await review.lift_suspension(session, context, account_id)
    log.record_action("suspension_lifted", account_id, "Account")
    return build_redirect("/admin/suspensions", notice="suspension_lifted")
