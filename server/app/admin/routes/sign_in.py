from fastapi import APIRouter, BackgroundTasks, Response
from pydantic import ValidationError

from app.admin import sessions
from app.admin.dependencies import CookieToken, CurrentStaff, compute_csrf_token, set_cookie_token
from app.admin.pages import SECTIONS, build_redirect, renderer
from app.auth.errors import InvalidCodeError
from app.auth.schemas import CodeRequest, CodeVerification
from app.context import AppContext, ClientIp, Context, Transaction
from app.errors import RateLimitedError
from app.web.forms import INVALID_CODE_MESSAGE, INVALID_EMAIL_MESSAGE, FormText, describe_rate_limit

router = APIRouter()


def render_step(
    template_name: str,
    context: AppContext,
    cookie_token: str,
    email: str,
    error: str | None = None,
    status_code: int = 200,
) -> Response:
    csrf_token = compute_csrf_token(context, cookie_token)
    values = {"csrf_token": csrf_token, "email": email, "error": error}
    return renderer.render_page(template_name, values, status_code)


@router.get("/")
async def open_start_page(staff: CurrentStaff) -> Response:
    return build_redirect(next(iter(SECTIONS[staff.member.role])))


@router.get("/sign-in")
async def show_email_step(context: Context, cookie_token: CookieToken) -> Response:
    token = cookie_token or sessions.generate_session_token()
    response = render_step("sign_in_email.html", context, token, email="")
    set_cookie_token(response, token)
    return response


@router.post("/sign-in")
async def request_code(
    client_ip: ClientIp,
    background_tasks: BackgroundTasks,
    context: Context,
    cookie_token: CookieToken,
    email: FormText = "",
) -> Response:
    try:
        email = CodeRequest(email=email).email
        code = await sessions.create_staff_code(context, email, client_ip)
    except ValidationError:
        message = INVALID_EMAIL_MESSAGE
        return render_step("sign_in_email.html", context, cookie_token, email, message, 422)
    except RateLimitedError as error:
        message = describe_rate_limit(error)
        return render_step("sign_in_email.html", context, cookie_token, email, message, 429)
    background_tasks.add_task(sessions.mail_code_if_staff, context, email, code)
    return render_step("sign_in_code.html", context, cookie_token, email)


@router.post("/sign-in/code")
async def verify_code(
    context: Context, cookie_token: CookieToken, email: FormText = "", code: FormText = ""
) -> Response:
    try:
        verification = CodeVerification(email=email, code=code)
        session_token = await sessions.sign_in_staff(context, verification.email, verification.code)
    except (ValidationError, InvalidCodeError):
        message = INVALID_CODE_MESSAGE
        return render_step("sign_in_code.html", context, cookie_token, email, message, 401)
    except RateLimitedError as error:
        message = describe_rate_limit(error)
        return render_step("sign_in_code.html", context, cookie_token, email, message, 429)
    response = build_redirect("/admin/")
    set_cookie_token(response, session_token)
    return response


@router.post("/sign-out")
async def sign_out(session: Transaction, context: Context, cookie_token: CookieToken) -> Response:
    await sessions.end_staff_session(session, context, cookie_token)
    response = build_redirect("/admin/sign-in")
    set_cookie_token(response, sessions.generate_session_token())
    return response
