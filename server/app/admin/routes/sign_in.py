from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Response
from pydantic import ValidationError

from app.admin import sessions
from app.admin.dependencies import CookieToken, CurrentStaff, compute_csrf_token, set_cookie_token
from app.admin.pages import SECTIONS, build_redirect, renderer
from app.admin.unsaved_forms import UnsavedForm, read_unsaved_form, render_unsaved_form
from app.auth.errors import InvalidCodeError
from app.auth.schemas import CodeRequest, CodeVerification
from app.context import ClientIp, Context, Transaction
from app.errors import RateLimitedError
from app.web.forms import INVALID_CODE_MESSAGE, INVALID_EMAIL_MESSAGE, FormText, describe_rate_limit

router = APIRouter()


@dataclass(frozen=True)
class SignInView:
    context: Context
    cookie_token: CookieToken
    unsaved_form: Annotated[UnsavedForm | None, Depends(read_unsaved_form)]

    def render_step(
        self, step: str, email: str = "", error: str | None = None, status_code: int = 200
    ) -> Response:
        token = self.cookie_token or sessions.generate_session_token()
        values = {
            "csrf_token": compute_csrf_token(self.context, token),
            "unsaved_form": self.unsaved_form,
            "email": email,
            "error": error,
        }
        response = renderer.render_page(f"sign_in_{step}.html", values, status_code)
        set_cookie_token(response, token)
        return response


View = Annotated[SignInView, Depends()]


@router.get("/")
async def open_start_page(staff: CurrentStaff) -> Response:
    return build_redirect(next(iter(SECTIONS[staff.member.role])))


@router.get("/sign-in")
@router.post("/sign-in/restart")
async def show_email_step(view: View) -> Response:
    return view.render_step("email")


@router.post("/sign-in")
async def request_code(
    view: View,
    client_ip: ClientIp,
    background_tasks: BackgroundTasks,
    context: Context,
    email: FormText = "",
) -> Response:
    try:
        email = CodeRequest(email=email).email
        code = await sessions.create_staff_code(context, email, client_ip)
    except ValidationError:
        return view.render_step("email", email, INVALID_EMAIL_MESSAGE, 422)
    except RateLimitedError as error:
        return view.render_step("email", email, describe_rate_limit(error), 429)
    background_tasks.add_task(sessions.mail_code_if_staff, context, email, code)
    return view.render_step("code", email)


@router.post("/sign-in/code")
async def verify_code(
    view: View, context: Context, email: FormText = "", code: FormText = ""
) -> Response:
    try:
        verification = CodeVerification(email=email, code=code)
        session_token = await sessions.sign_in_staff(context, verification.email, verification.code)
    except (ValidationError, InvalidCodeError):
        return view.render_step("code", email, INVALID_CODE_MESSAGE, 401)
    except RateLimitedError as error:
        return view.render_step("code", email, describe_rate_limit(error), 429)
    if view.unsaved_form:
        response = render_unsaved_form(context, session_token, view.unsaved_form, "signed_in")
    else:
        response = build_redirect("/admin/")
    set_cookie_token(response, session_token)
    return response


@router.post("/sign-out")
async def sign_out(session: Transaction, context: Context, cookie_token: CookieToken) -> Response:
    await sessions.end_staff_session(session, context, cookie_token)
    response = build_redirect("/admin/sign-in")
    set_cookie_token(response, sessions.generate_session_token())
    return response
