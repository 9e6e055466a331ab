from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import decrypt_text, encrypt_text
from app.context import AppContext
from app.errors import NotFoundError
from app.feedback.models import Feedback
from app.feedback.profiles import require_own_profile
from app.feedback.schemas import FeedbackItem, FeedbackSubmission
from app.rate_limits import RateLimit, consume_rate_limit

MAX_LISTED_FEEDBACK_COUNT = 1000
SUBMISSIONS_PER_ACCOUNT = RateLimit("feedback-per-account", 20, timedelta(hours=1))


def decrypt_feedback(context: AppContext, feedback: Feedback) -> FeedbackItem:
    return FeedbackItem(
        id=feedback.id,
        profile_id=feedback.profile_id,
        topic=feedback.topic,
        text=decrypt_text(context, feedback.id, feedback.encrypted_text),
        created_at=feedback.created_at,
        is_handled=feedback.is_handled,
    )


async def submit_feedback(
    session: AsyncSession, context: AppContext, account_id: UUID, submission: FeedbackSubmission
) -> None:
    await require_own_profile(session, account_id, submission.profile_id)
    await consume_rate_limit(session, context, SUBMISSIONS_PER_ACCOUNT, str(account_id))
    key = {
        "account_id": account_id,
        "profile_id": submission.profile_id,
        "client_id": submission.client_id,
    }
    feedback_id = uuid4()
    values = {
        "id": feedback_id,
        "topic": submission.topic,
        "encrypted_text": encrypt_text(context, feedback_id, submission.text),
        "created_at": context.clock(),
        "is_handled": False,
    }
    await session.execute(
        insert(Feedback)
        .values(**key, **values)
        .on_conflict_do_update(index_elements=list(key), set_=values)
    )


def select_newest_feedback() -> Select[Feedback]:
    return select(Feedback).order_by(Feedback.created_at.desc(), Feedback.id)


def select_feedback_by_state(is_handled: bool) -> Select[Feedback]:
    return select_newest_feedback().where(Feedback.is_handled == is_handled)


async def list_account_feedback(
    session: AsyncSession, context: AppContext, account_id: UUID
) -> list[FeedbackItem]:
    rows = await session.scalars(
        select_newest_feedback()
        .where(Feedback.account_id == account_id)
        .limit(MAX_LISTED_FEEDBACK_COUNT)
    )
    return [decrypt_feedback(context, feedback) for feedback in rows]


async def set_feedback_handled(
    session: AsyncSession, feedback_id: UUID, is_handled: bool
) -> Feedback:
    feedback = await session.get(Feedback, feedback_id, with_for_update=True)
    if feedback is None:
        raise NotFoundError
    feedback.is_handled = is_handled
    return feedback
