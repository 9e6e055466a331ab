from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import NotFoundError
from app.feedback.models import SurveyInvitation, SurveyOptIn
from app.feedback.profiles import require_own_profile
from app.feedback.schemas import Invitation, InvitationContent, SurveyStatus

MAX_LISTED_INVITATION_COUNT = 50


def select_invitations() -> Select[SurveyInvitation]:
    """Open invitations first, newest first."""
    return select(SurveyInvitation).order_by(
        SurveyInvitation.closed_at.is_not(None),
        SurveyInvitation.published_at.desc(),
        SurveyInvitation.id,
    )


async def get_survey_status(
    session: AsyncSession, account_id: UUID, profile_id: UUID
) -> SurveyStatus:
    await require_own_profile(session, account_id, profile_id)
    if await session.get(SurveyOptIn, (account_id, profile_id)) is None:
        return SurveyStatus(is_opted_in=False, invitations=[])
    invitations = await session.scalars(
        select_invitations()
        .where(SurveyInvitation.closed_at.is_(None))
        .limit(MAX_LISTED_INVITATION_COUNT)
    )
    return SurveyStatus(
        is_opted_in=True, invitations=[Invitation.model_validate(row) for row in invitations]
    )


async def set_survey_opt_in(
    session: AsyncSession, account_id: UUID, profile_id: UUID, *, is_opted_in: bool, now: datetime
) -> None:
    await require_own_profile(session, account_id, profile_id)
    key = {"account_id": account_id, "profile_id": profile_id}
    if is_opted_in:
        await session.execute(
            insert(SurveyOptIn).values(**key, created_at=now).on_conflict_do_nothing()
        )
    else:
        await session.execute(delete(SurveyOptIn).filter_by(**key))


async def count_opted_in_profiles(session: AsyncSession) -> int:
    return (await session.scalars(select(func.count()).select_from(SurveyOptIn))).one()


async def publish_invitation(
    session: AsyncSession, content: InvitationContent, now: datetime
) -> SurveyInvitation:
    invitation = SurveyInvitation(
        title=content.title, description=content.description, url=str(content.url), published_at=now
    )
    session.add(invitation)
    await session.flush()
    return invitation


async def close_invitation(
    session: AsyncSession, invitation_id: UUID, now: datetime
) -> SurveyInvitation:
    invitation = await session.get(SurveyInvitation, invitation_id)
    if invitation is None:
        raise NotFoundError
    invitation.closed_at = invitation.closed_at or now
    return invitation
