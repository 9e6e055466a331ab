from uuid import UUID

from fastapi import APIRouter

from app.context import Context, Transaction
from app.members.dependencies import COMMUNITY_ERRORS, CurrentMember
from app.moderation import reports
from app.moderation.schemas import ChatReportRequest, ReportRequest

router = APIRouter(tags=["moderation"], responses=COMMUNITY_ERRORS)


@router.post("/posts/{id}/report", status_code=204)
async def report_post(
    id: UUID, body: ReportRequest, member: CurrentMember, session: Transaction, context: Context
) -> None:
    """Report a post or a reply."""
    await reports.report_post(session, context, member, id, body)


@router.post("/conversations/{id}/report", status_code=204)
async def report_conversation(
    id: UUID, body: ChatReportRequest, member: CurrentMember, session: Transaction, context: Context
) -> None:
    await reports.report_conversation(session, context, member, id, body)
