from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

AFTER_COMMIT_KEY = "after_commit"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Queue `callback` until the transaction of `session` commits. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            build_driver_url(database_url),
            pool_size=10,
            pool_pre_ping=True,
            # The last-used connection has its statements prepared and its caches warm.
            pool_use_lifo=True,
            # Statement parameters hold email addresses and ciphertext, which logs must not.
            hide_parameters=True,
        )
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        async with self._create_session.begin() as session:
            yield session
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            await callback()
