import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.errors import InvalidCodeError
from app.auth.models import SignInCode
from app.context import AppContext
from app.rate_limits import RateLimit, consume_rate_limit, reset_rate_limit

CODE_LIFETIME_MINUTES = 10
REQUESTS_PER_EMAIL = RateLimit("code-requests-per-email", 10, timedelta(hours=1))
ATTEMPT_LIMITS = (
    RateLimit("code-attempts", 5, timedelta(minutes=15)),
    RateLimit("daily-code-attempts", 20, timedelta(days=1)),
)


async def create_sign_in_code(session: AsyncSession, context: AppContext, email: str) -> str:
    """Return a new code for `email`, replacing any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": context.compute_hmac("sign-in-code", f"{email}:{code}"),
        "expires_at": context.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email_hash=context.compute_hmac("email", email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    return code


async def issue_sign_in_code(context: AppContext, email: str, client_ip: str) -> str:
    """Count the request against both limits, then commit a new code and return it."""
    requests_per_ip = RateLimit(
        "code-requests-per-ip", context.settings.code_requests_per_ip_per_hour, timedelta(hours=1)
    )
    async with context.database.open_transaction() as session:
        await consume_rate_limit(session, context, requests_per_ip, client_ip)
        await consume_rate_limit(session, context, REQUESTS_PER_EMAIL, email)
        return await create_sign_in_code(session, context, email)


async def send_sign_in_code(context: AppContext, email: str, client_ip: str) -> None:
    """Mail a new code after its commit, so that no connection is held during the SMTP exchange."""
    code = await issue_sign_in_code(context, email, client_ip)
    await context.mailer.send_mail(
        email,
        "Your Alongside code",
        f"Your Alongside code is {code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, you can ignore this email.\n",
    )


async def redeem_sign_in_code(context: AppContext, email: str, code: str) -> None:
    """Use up `code`, or raise InvalidCodeError.

    This runs its own transaction, so that a failed attempt stays counted when the request's
    transaction rolls back. Call it before the request's first statement: holding two pooled
    connections at once can exhaust the pool.
    """
    async with context.database.open_transaction() as session:
        for limit in ATTEMPT_LIMITS:
            await consume_rate_limit(session, context, limit, email)
        is_valid = await session.scalar(
            delete(SignInCode)
            .where(
                SignInCode.email_hash == context.compute_hmac("email", email),
                SignInCode.code_hash == context.compute_hmac("sign-in-code", f"{email}:{code}"),
                SignInCode.expires_at > context.clock(),
            )
            .returning(SignInCode.email_hash)
        )
        if is_valid:
            for limit in ATTEMPT_LIMITS:
                await reset_rate_limit(session, context, limit, email)
    if not is_valid:
        raise InvalidCodeError
