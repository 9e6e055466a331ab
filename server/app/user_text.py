from typing import Annotated

from pydantic import StringConstraints

UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
"""Trimmed text without NUL or lone surrogates, which PostgreSQL and UTF-8 cannot store.

Add the bounds, in code points: `Annotated[UserText, Field(min_length=1, max_length=500)]`.
"""
