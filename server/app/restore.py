"""Completes a restore from a backup. Run it before the server starts: python -m app.restore"""

import asyncio
from uuid import uuid4

from sqlalchemy import delete, update

from app.auth.models import DeviceSession
from app.config import DatabaseSettings
from app.database import Database
from app.sync.models import SyncEpoch


async def main() -> None:
    database = Database(DatabaseSettings().database_url)
    async with database.open_transaction() as session:
        await session.execute(update(SyncEpoch).values(value=uuid4()))
        # The backup holds the sessions of phones that have been signed out since.
        await session.execute(delete(DeviceSession))
    await database.engine.dispose()
    print("Changed syncEpoch. Each phone signs in again, then uploads what the backup lacks.")


if __name__ == "__main__":
    asyncio.run(main())
