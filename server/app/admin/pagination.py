from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Query
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

PAGE_SIZE = 50

PageNumber = Annotated[int, Query(ge=1, le=100_000)]


@dataclass(frozen=True)
class Page[Row]:
    rows: Sequence[Row]
    number: int
    has_next: bool


async def load_page[Row](session: AsyncSession, statement: Select[Row], number: int) -> Page[Row]:
    offset = (number - 1) * PAGE_SIZE
    rows = (await session.scalars(statement.offset(offset).limit(PAGE_SIZE + 1))).all()
    return Page(rows[:PAGE_SIZE], number, has_next=len(rows) > PAGE_SIZE)
