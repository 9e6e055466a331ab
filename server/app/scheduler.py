from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext


@dataclass(frozen=True)
class Job:
    """A periodic task. `function` must be idempotent: every worker schedules it."""

    function: Callable[[AsyncSession, AppContext], Awaitable[None]]
    interval: timedelta


async def run_job(context: AppContext, job: Job) -> None:
    """Run `job` in one transaction, unless another worker holds its advisory lock."""
    async with context.database.open_transaction() as session:
        lock_id = func.hashtext(job.function.__name__)
        if await session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            await job.function(session, context)


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    # Without misfire_grace_time=None, APScheduler skips a job that is one second late.
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True}
    )
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            seconds=job.interval.total_seconds(),
            args=[context, job],
            name=job.function.__name__,
        )
    return scheduler
