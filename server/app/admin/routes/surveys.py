from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response
from pydantic import ValidationError

from app.admin.action_log import ActionLog
from app.admin.dependencies import RoleRequirement
from app.admin.forms import FormValues, describe_field_errors
from app.admin.pages import View, build_redirect
from app.admin.pagination import PageNumber, load_page
from app.context import Context, Transaction
from app.feedback import surveys
from app.feedback.schemas import InvitationContent

router = APIRouter(prefix="/surveys", dependencies=[Depends(RoleRequirement("editor"))])


class InvitationForm(FormValues):
    title: str = ""
    description: str = ""
    url: str = ""


@router.get("")
async def list_invitations(view: View, session: Transaction, page: PageNumber = 1) -> Response:
    values = {
        "page": await load_page(session, surveys.select_invitations(), page),
        "opted_in_count": await surveys.count_opted_in_profiles(session),
    }
    return view.render_page("surveys.html", values)


@router.get("/new")
async def show_new_invitation(view: View) -> Response:
    return view.render_page("survey_editor.html", {"form": InvitationForm(), "errors": {}})


@router.post("/new")
async def publish_invitation(
    form: Annotated[InvitationForm, Form()],
    view: View,
    log: ActionLog,
    session: Transaction,
    context: Context,
) -> Response:
    try:
        content = InvitationContent.model_validate(form.model_dump())
    except ValidationError as error:
        values = {"form": form, "errors": describe_field_errors(error)}
        return view.render_page("survey_editor.html", values, 422)
    survey = await surveys.publish_invitation(session, content, context.clock())
    log.record_action("invitation_published", survey.id, survey.title)
    return build_redirect("/admin/surveys", notice="invitation_published")


@router.post("/{invitation_id}/close")
async def close_invitation(
    invitation_id: UUID, log: ActionLog, session: Transaction, context: Context
) -> Response:
    survey = await surveys.close_invitation(session, invitation_id, context.clock())
    log.record_action("invitation_closed", survey.id, survey.title)
    return build_redirect("/admin/surveys", notice="invitation_closed")
