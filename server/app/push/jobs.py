from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.push.gateway import FIRST_RETRY_DELAY, emit_delivery
from app.push.models import PushDelivery
from app.scheduler import Job

MAX_ATTEMPT_COUNT = 8
RETRY_BATCH_SIZE = 1000


async def retry_push_deliveries(session: AsyncSession, context: AppContext) -> None:
    """Repeat each due alert with exponential backoff, and delete it after its last attempt."""
    now = context.clock()
    deliveries = await session.scalars(
        select(PushDelivery)
        .where(PushDelivery.next_attempt_at <= now)
        .order_by(PushDelivery.next_attempt_at)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for delivery in deliveries:
        emit_delivery(session, context, delivery)
        delivery.next_attempt_at = now + FIRST_RETRY_DELAY * 2**delivery.attempt_count
        delivery.attempt_count += 1
        if delivery.attempt_count >= MAX_ATTEMPT_COUNT:
            await session.delete(delivery)


JOBS = [Job(retry_push_deliveries, timedelta(seconds=15))]
