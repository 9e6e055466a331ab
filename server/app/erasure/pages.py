"""The public page for deleting an account without the app, which Google Play requires."""

import math
from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from app.auth.codes import redeem_sign_in_code, send_sign_in_code
from app.auth.errors import InvalidCodeError
from app.auth.schemas import CodeRequest, CodeVerification
from app.context import AppContext, Context
from app.erasure.service import request_deletion_by_email
from app.errors import ApiError, RateLimitedError
from app.mail import MailUnavailableError
from app.web.pages import PageRenderer

router = APIRouter(prefix="/delete-account", include_in_schema=False)
renderer = PageRenderer("app.erasure")

FormText = Annotated[str, Form(max_length=1000)]

ERROR_MESSAGES: dict[type[ApiError], str] = {
    InvalidCodeError: "That code is wrong or has expired. Check it, or start again.",
    MailUnavailableError: "We could not send the email. Check the address and try again.",
    RateLimitedError: "Too many tries. Please wait {minute_count} min and try again.",
}


def render_step(
    context: AppContext, step: str, email: str = "", error: str = "", status_code: int = 200
) -> HTMLResponse:
    values = {"email": email, "error": error, "operator_email": context.settings.operator_email}
    return renderer.render_page(f"deletion_{step}.html", values, status_code)


def render_refusal(context: AppContext, step: str, email: str, error: ApiError) -> HTMLResponse:
    minute_count = math.ceil((error.retry_after_seconds or 0) / 60)
    message = ERROR_MESSAGES[type(error)].format(minute_count=minute_count)
    return render_step(context, step, email, message, error.status_code)


@router.get("")
async def show_deletion_page(context: Context) -> HTMLResponse:
    return render_step(context, "email")


@router.post("")
async def send_deletion_code(
    request: Request, context: Context, email: FormText = ""
) -> HTMLResponse:
    try:
        email = CodeRequest(email=email).email
        await send_sign_in_code(context, email, request.client.host if request.client else "")
    except ValidationError:
        message = "Enter an email address, like name@example.org."
        return render_step(context, "email", email, message, 422)
    except (RateLimitedError, MailUnavailableError) as error:
        return render_refusal(context, "email", email, error)
    return render_step(context, "code", email)


@router.post("/confirm")
async def confirm_deletion(
    context: Context, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        verification = CodeVerification(email=email, code=code)
        await redeem_sign_in_code(context, verification.email, verification.code)
    except ValidationError:
        return render_step(context, "code", email, "Enter the 6 digits from the email.", 422)
    except (RateLimitedError, InvalidCodeError) as error:
        return render_refusal(context, "code", email, error)
    async with context.database.open_transaction() as session:
        is_deleted = await request_deletion_by_email(session, context, verification.email)
    # Only the address's owner gets this far, so the page may say that there was no account.
    return render_step(context, "done" if is_deleted else "missing", email)
