"""Staff sign-in by emailed code, and the sessions behind the console's cookie."""

import secrets
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, not_, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.admin.models import StaffMember, StaffSession
from app.admin.staff import find_staff_member
from app.auth import codes
from app.auth.errors import InvalidCodeError
from app.context import AppContext
from app.mail import MailUnavailableError
from app.scheduler import Job

SESSION_IDLE_LIFETIME = timedelta(hours=8)
SESSION_MAX_LIFETIME = timedelta(days=7)


def format_code_subject(address: str) -> str:
    """Keep staff codes and their limits apart from members'. No address contains a space."""
    return f"staff {address}"


def generate_session_token() -> str:
    return secrets.token_hex(32)


def hash_session_token(context: AppContext, token: str) -> str:
    return context.compute_hmac("staff-session", token)


async def create_staff_code(context: AppContext, email: str, client_ip: str) -> str:
    """Create a code for any `email`, so that neither timing nor limits reveal who is staff."""
    return await codes.issue_sign_in_code(
        context, format_code_subject(email), format_code_subject(client_ip)
    )


async def mail_code_if_staff(context: AppContext, email: str, code: str) -> None:
    """Run this after the response: its duration and its failures reveal who is staff."""
    async with context.database.open_transaction() as session:
        if await find_staff_member(session, email) is None:
            return
    # The mailer logs the failure.
    with suppress(MailUnavailableError):
        await context.mailer.send_mail(
            email,
            "Your Alongside staff code",
            f"Your Alongside staff code is {code}\n\n"
            f"It opens the staff console once, for {codes.CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this email.\n",
        )


async def create_staff_session(session: AsyncSession, context: AppContext, email: str) -> str:
    """Return a session token for `email`. An address that is not staff fails as a wrong code."""
    member = await find_staff_member(session, email)
    if member is None:
        raise InvalidCodeError
    token = generate_session_token()
    now = context.clock()
    session.add(
        StaffSession(
            token_hash=hash_session_token(context, token),
            staff_member_id=member.id,
            created_at=now,
            last_used_at=now,
        )
    )
    return token


async def sign_in_staff(context: AppContext, email: str, code: str) -> str:
    """Use up `code` and return a session token."""
    await codes.redeem_sign_in_code(context, format_code_subject(email), code)
    async with context.database.open_transaction() as session:
        return await create_staff_session(session, context, email)


def build_validity_condition(context: AppContext) -> ColumnElement[bool]:
    now = context.clock()
    return and_(
        StaffSession.last_used_at > now - SESSION_IDLE_LIFETIME,
        StaffSession.created_at > now - SESSION_MAX_LIFETIME,
    )


async def resume_staff_session(
    session: AsyncSession, context: AppContext, token: str
) -> StaffMember | None:
    """Return the staff member of `token` if its session is valid, and restart the idle timeout."""
    member_id = await session.scalar(
        update(StaffSession)
        .where(
            StaffSession.token_hash == hash_session_token(context, token),
            build_validity_condition(context),
        )
        .values(last_used_at=context.clock())
        .returning(StaffSession.staff_member_id)
    )
    return await session.get(StaffMember, member_id) if member_id else None


async def end_staff_session(session: AsyncSession, context: AppContext, token: str) -> None:
    token_hash = hash_session_token(context, token)
    await session.execute(delete(StaffSession).where(StaffSession.token_hash == token_hash))


async def delete_expired_staff_sessions(session: AsyncSession, context: AppContext) -> None:
    await session.execute(delete(StaffSession).where(not_(build_validity_condition(context))))


JOBS = [Job(delete_expired_staff_sessions, timedelta(hours=1))]
