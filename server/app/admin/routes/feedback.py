from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response

from app.admin.action_log import ActionLog
from app.admin.dependencies import RoleRequirement
from app.admin.labels import TOPIC_LABELS, ActionName
from app.admin.pages import View, build_redirect
from app.admin.pagination import PageNumber, load_page
from app.context import Context, Transaction
from app.feedback import service

router = APIRouter(prefix="/feedback", dependencies=[Depends(RoleRequirement("editor"))])


@router.get("")
async def list_feedback(
    view: View, session: Transaction, context: Context, handled: bool = False, page: PageNumber = 1
) -> Response:
    feedback = await load_page(session, service.select_feedback_by_state(handled), page)
    items = [service.decrypt_feedback(context, row) for row in feedback.rows]
    values = {"page": feedback, "items": items, "is_handled": handled}
    return view.render_page("feedback.html", values)


@router.post("/{feedback_id}")
async def set_feedback_handled(
    feedback_id: UUID, is_handled: Annotated[bool, Form()], log: ActionLog, session: Transaction
) -> Response:
    feedback = await service.set_feedback_handled(session, feedback_id, is_handled)
    action: ActionName = "feedback_handled" if is_handled else "feedback_reopened"
    log.record_action(action, feedback.id, TOPIC_LABELS[feedback.topic])
    # Back to the list that the feedback has just left.
    return build_redirect("/admin/feedback", notice=action, handled=str(not is_handled))
