"""The console's cookie, CSRF check and role checks."""

import hmac
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response

from app.admin.models import StaffMember, StaffRole
from app.admin.sessions import resume_staff_session
from app.context import AppContext, Context, Transaction
from app.errors import ApiError

# The prefix makes browsers refuse this cookie from a subdomain or over plain HTTP.
COOKIE_NAME = "__Host-staff-session"


class SignInRequiredError(ApiError):
    """The request has no valid staff session."""

    status_code = 401
    code = "sign_in_required"


class WrongRoleError(ApiError):
    """The page belongs to another role."""

    status_code = 403
    code = "wrong_role"


class InvalidCsrfTokenError(ApiError):
    """The form's csrf_token is missing or belongs to another cookie."""

    status_code = 403
    code = "invalid_csrf_token"


@dataclass(frozen=True)
class StaffPrincipal:
    member: StaffMember
    csrf_token: str


async def get_cookie_token(request: Request) -> str:
    """Before sign-in the cookie holds a token without a session, which anchors the CSRF token."""
    return request.cookies.get(COOKIE_NAME, "")


CookieToken = Annotated[str, Depends(get_cookie_token)]


def set_cookie_token(response: Response, token: str) -> None:
    response.set_cookie(COOKIE_NAME, token, secure=True, httponly=True, samesite="lax")


def compute_csrf_token(context: AppContext, cookie_token: str) -> str:
    return context.compute_hmac("staff-csrf", cookie_token)


async def verify_csrf_token(request: Request, context: Context, cookie_token: CookieToken) -> None:
    if request.method == "GET":
        return
    submitted_token = str((await request.form()).get("csrf_token"))
    expected_token = compute_csrf_token(context, cookie_token)
    if not (
        cookie_token and hmac.compare_digest(submitted_token.encode(), expected_token.encode())
    ):
        raise InvalidCsrfTokenError


async def get_staff_principal(
    session: Transaction, context: Context, cookie_token: CookieToken
) -> StaffPrincipal:
    member = await resume_staff_session(session, context, cookie_token)
    if member is None:
        raise SignInRequiredError
    return StaffPrincipal(member, compute_csrf_token(context, cookie_token))


CurrentStaff = Annotated[StaffPrincipal, Depends(get_staff_principal)]


@dataclass(frozen=True)
class RoleRequirement:
    """A router dependency that refuses staff of any role but `role`."""

    role: StaffRole

    async def __call__(self, staff: CurrentStaff) -> None:
        if staff.member.role != self.role:
            raise WrongRoleError
