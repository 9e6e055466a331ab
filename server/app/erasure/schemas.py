from typing import Annotated

from pydantic import Field

from app.records.schemas import AccountKey

MAX_REINSTATED_KEY_VERSION = 1_000_000


class KeyReinstatement(AccountKey):
    key_version: Annotated[int, Field(ge=1, le=MAX_REINSTATED_KEY_VERSION)]
