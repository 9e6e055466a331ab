import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from app.context import AppContext
from app.database import Base
from app.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def consume_rate_limit(
    session: AsyncSession, context: AppContext, limit: RateLimit, subject: str
) -> None:
    """Count one request by `subject`, and raise RateLimitedError past `limit.max_count`.

    The count is part of the transaction of `session`, so a rollback reverts it.
    """
    now = context.clock()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=context.compute_hmac(limit.name, subject),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_count:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def reset_rate_limit(
    session: AsyncSession, context: AppContext, limit: RateLimit, subject: str
) -> None:
    key_hash = context.compute_hmac(limit.name, subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


async def delete_expired_counters(session: AsyncSession, context: AppContext) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.clock())
    )
