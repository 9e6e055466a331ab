from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Account
from app.accounts.service import lock_account
from app.records.errors import KeyAlreadyRegisteredError
from app.records.schemas import AccountKey, AccountKeyStatus, KeyRegistration


async def read_key_status(session: AsyncSession, account_id: UUID) -> AccountKeyStatus:
    account = await session.get_one(Account, account_id)
    key = AccountKey.model_validate(account) if account.key_check else None
    return AccountKeyStatus(key=key, key_version=account.key_version)


async def register_account_key(
    session: AsyncSession, account_id: UUID, registration: KeyRegistration
) -> AccountKey:
    """Store the account's first key. Repeating a key check returns the key already stored."""
    account = await lock_account(session, account_id)
    if account.key_check is None:
        account.key_check = registration.key_check
        account.wrapped_data_key = registration.wrapped_data_key
    elif account.key_check != registration.key_check:
        raise KeyAlreadyRegisteredError
    return AccountKey.model_validate(account)
