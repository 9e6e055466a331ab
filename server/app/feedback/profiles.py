from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Profile
from app.errors import NotFoundError


async def require_own_profile(session: AsyncSession, account_id: UUID, profile_id: UUID) -> None:
    """Raise NotFoundError unless the account has `profile_id`; defer its deletion until commit."""
    key_share_lock = {"read": True, "key_share": True}
    if await session.get(Profile, (account_id, profile_id), with_for_update=key_share_lock) is None:
        raise NotFoundError
