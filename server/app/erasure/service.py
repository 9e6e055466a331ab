"""Erases what an account has stored: for a key reset, and for the account's deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account, Profile
from app.accounts.service import allocate_revisions, lock_account
from app.auth.devices import revoke_device_sessions
from app.auth.models import DeviceSession
from app.context import AppContext
from app.records.errors import KeyAlreadyRegisteredError, KeyMismatchError
from app.records.models import Record
from app.records.schemas import AccountKey
from app.records.service import erase_profile


async def erase_key_and_profiles(session: AsyncSession, account: Account) -> None:
    """Erase the key and everything that was stored under it. `account` must be locked."""
    profile_ids = await session.scalars(select(Profile.id).where(Profile.account_id == account.id))
    for profile_id in profile_ids.all():
        await erase_profile(session, account, profile_id)
    # The profiles' own records and tombstones are outside the cascade.
    await session.execute(delete(Record).where(Record.account_id == account.id))
    account.stored_bytes = 0
    account.key_check = None
    account.wrapped_data_key = None


async def reset_account_key(session: AsyncSession, context: AppContext, account_id: UUID) -> None:
    """Leave the account empty and without a key. A repeat before the next key changes nothing."""
    account = await lock_account(session, account_id)
    if account.key_check is None:
        return
    await erase_key_and_profiles(session, account)
    account.key_version += 1
    allocate_revisions(session, context, account)


async def reinstate_account_key(
    session: AsyncSession, context: AppContext, account_id: UUID, key: AccountKey
) -> None:
    """Install a key that the server lost in a database restore, repeating any lost reset."""
    account = await lock_account(session, account_id)
    if key.key_version < account.key_version:
        raise KeyMismatchError
    if key.key_version == account.key_version and account.key_check is not None:
        if key.key_check != account.key_check:
            raise KeyAlreadyRegisteredError
        return
    await erase_key_and_profiles(session, account)
    account.key_check = key.key_check
    account.wrapped_data_key = key.wrapped_data_key
    account.key_version = key.key_version
    allocate_revisions(session, context, account)


async def request_account_deletion(
    session: AsyncSession, context: AppContext, account_id: UUID
) -> None:
    """Erase the sessions, profiles, key and address now. erase_deleted_accounts does the rest."""
    account = await lock_account(session, account_id)
    await revoke_device_sessions(session, context, DeviceSession.account_id == account.id)
    await erase_key_and_profiles(session, account)
    # Frees the address for a new account. Sign-in refuses the reserved domain `.invalid`.
    account.email = f"{account.id}@deleted.invalid"
    account.deletion_requested_at = context.clock()


async def request_deletion_by_email(session: AsyncSession, context: AppContext, email: str) -> bool:
    """Delete the account of the verified address `email`. Return whether there was one."""
    account_id = await session.scalar(select(Account.id).where(Account.email == email))
    if account_id is None:
        return False
    await request_account_deletion(session, context, account_id)
    return True
