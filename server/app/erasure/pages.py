"""The public page for deleting an account without the app, which Google Play requires."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.codes import redeem_sign_in_code, send_sign_in_code
from app.auth.errors import InvalidCodeError
from app.auth.schemas import CodeRequest, CodeVerification
from app.context import AppContext, ClientIp, Context
from app.erasure.service import request_deletion_by_email
from app.errors import RateLimitedError
from app.mail import MailUnavailableError
from app.web.forms import INVALID_CODE_MESSAGE, INVALID_EMAIL_MESSAGE, FormText, describe_rate_limit
from app.web.pages import PageRenderer

router = APIRouter(prefix="/delete-account", include_in_schema=False)
renderer = PageRenderer("app.erasure")

OUTAGE_MESSAGE = "Alongside is having trouble. Please try again in a moment."


def render_step(
    context: AppContext, step: str, email: str = "", error: str = "", status_code: int = 200
) -> HTMLResponse:
    values = {"email": email, "error": error, "operator_email": context.settings.operator_email}
    return renderer.render_page(f"deletion_{step}.html", values, status_code)


@router.get("")
async def show_deletion_page(context: Context) -> HTMLResponse:
    return render_step(context, "email")


@router.post("")
async def send_deletion_code(
    client_ip: ClientIp, context: Context, email: FormText = ""
) -> HTMLResponse:
    try:
        email = CodeRequest(email=email).email
        await send_sign_in_code(context, email, client_ip)
    except ValidationError:
        return render_step(context, "email", email, INVALID_EMAIL_MESSAGE, 422)
    except RateLimitedError as error:
        return render_step(context, "email", email, describe_rate_limit(error), 429)
    except MailUnavailableError:
        message = "We could not send the email. Check the address and try again."
        return render_step(context, "email", email, message, 503)
    except OperationalError:
        return render_step(context, "email", email, OUTAGE_MESSAGE, 503)
    return render_step(context, "code", email)


@router.post("/confirm")
async def confirm_deletion(
    context: Context, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        verification = CodeVerification(email=email, code=code)
        await redeem_sign_in_code(context, verification.email, verification.code)
        async with context.database.open_transaction() as session:
            is_deleted = await request_deletion_by_email(session, context, verification.email)
    except ValidationError:
        return render_step(context, "code", email, "Enter the 6 digits from the email.", 422)
    except InvalidCodeError:
        return render_step(context, "code", email, INVALID_CODE_MESSAGE, 401)
    except RateLimitedError as error:
        return render_step(context, "code", email, describe_rate_limit(error), 429)
    except OperationalError:
        return render_step(context, "code", email, OUTAGE_MESSAGE, 503)
    # Only the address's owner gets this far, so the page may say that there was no account.
    return render_step(context, "done" if is_deleted else "missing", email)
