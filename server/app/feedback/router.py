from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidTokenError
from app.context import Context, Transaction
from app.errors import NotFoundError, RateLimitedError, describe_errors
from app.feedback import service, surveys
from app.feedback.schemas import FeedbackList, FeedbackSubmission, SurveyChoice, SurveyStatus

router = APIRouter(tags=["feedback"], responses=describe_errors(InvalidTokenError))


@router.post(
    "/feedback", status_code=204, responses=describe_errors(NotFoundError, RateLimitedError)
)
async def submit_feedback(
    body: FeedbackSubmission, principal: CurrentPrincipal, session: Transaction, context: Context
) -> None:
    await service.submit_feedback(session, context, principal.account_id, body)


@router.get("/feedback")
async def list_own_feedback(
    principal: CurrentPrincipal, session: Transaction, context: Context
) -> FeedbackList:
    """The feedback of all the account's profiles, newest first."""
    items = await service.list_account_feedback(session, context, principal.account_id)
    return FeedbackList(feedback=items)


@router.get("/profiles/{profile_id}/surveys", responses=describe_errors(NotFoundError))
async def get_survey_status(
    profile_id: UUID, principal: CurrentPrincipal, session: Transaction
) -> SurveyStatus:
    """The profile's opt-in, and the open invitations if it has opted in."""
    return await surveys.get_survey_status(session, principal.account_id, profile_id)


@router.put("/profiles/{profile_id}/surveys", responses=describe_errors(NotFoundError))
async def set_survey_opt_in(
    profile_id: UUID,
    body: SurveyChoice,
    principal: CurrentPrincipal,
    session: Transaction,
    context: Context,
) -> SurveyStatus:
    await surveys.set_survey_opt_in(
        session, principal.account_id, profile_id, is_opted_in=body.is_opted_in, now=context.clock()
    )
    return await surveys.get_survey_status(session, principal.account_id, profile_id)
