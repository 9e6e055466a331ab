from fastapi import APIRouter, Response

from app.admin.action_log import select_role_actions
from app.admin.dependencies import CurrentStaff
from app.admin.pages import View
from app.admin.pagination import PageNumber, load_page
from app.context import Transaction

router = APIRouter(prefix="/log")


@router.get("")
async def list_actions(
    view: View, staff: CurrentStaff, session: Transaction, page: PageNumber = 1
) -> Response:
    """The actions of the viewer's own role."""
    actions = await load_page(session, select_role_actions(staff.member.role), page)
    return view.render_page("log.html", {"page": actions})
