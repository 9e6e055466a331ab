"""Staff test logins. Only the development entry point serves these routes."""

from fastapi import APIRouter, Response

from app.admin.dependencies import set_cookie_token
from app.admin.models import StaffRole
from app.admin.pages import build_redirect
from app.admin.sessions import create_staff_session
from app.admin.staff import save_staff_member
from app.auth.schemas import Email
from app.context import Context, Transaction

router = APIRouter(prefix="/dev/staff")


@router.get("/{role}")
async def open_console(role: StaffRole, session: Transaction, context: Context) -> Response:
    """Sign the browser in as editor@example.org or moderator@example.org."""
    email = f"{role}@example.org"
    await save_staff_member(session, email, role)
    response = build_redirect("/admin/")
    set_cookie_token(response, await create_staff_session(session, context, email))
    return response


@router.post("/{role}", status_code=204)
async def add_staff_member(role: StaffRole, email: Email, session: Transaction) -> None:
    await save_staff_member(session, email, role)
