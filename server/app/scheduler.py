import logging
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_system_time
from app.context import AppContext
from app.errors import RateLimitedError
from app.rate_limits import RateLimit, consume_rate_limit

FIRST_RUN_DELAY = timedelta(seconds=10)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """A periodic task. `function` must be idempotent: a crash can interrupt it."""

    function: Callable[[AsyncSession, AppContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__


async def run_job(context: AppContext, job: Job) -> None:
    """Run `job` in one transaction, unless another worker holds its advisory lock."""
    async with context.database.open_transaction() as session:
        lock_id = func.hashtext(job.name)
        if await session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            await job.function(session, context)


async def run_job_if_due(context: AppContext, job: Job) -> None:
    """Run `job` unless some worker has already started it in the current interval."""
    # The window is shorter than the interval, so that timer jitter never skips a worker's own run.
    once_per_interval = RateLimit("job-runs", 1, job.interval * 0.9)
    try:
        async with context.database.open_transaction() as session:
            await consume_rate_limit(session, context, once_per_interval, job.name)
    except RateLimitedError:
        return
    await run_job(context, job)
    logger.info("Ran job %s", job.name)


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    # Without misfire_grace_time=None, APScheduler skips a job that is one second late.
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True}
    )
    for job in jobs:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            seconds=job.interval.total_seconds(),
            # A server that restarts more often than the interval must still run the job.
            next_run_time=get_system_time() + FIRST_RUN_DELAY,
            args=[context, job],
            name=job.name,
        )
    return scheduler
