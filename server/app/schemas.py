from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

BASE64_PATTERN = r"^[A-Za-z0-9+/]+={0,2}$"
MAX_SAFE_INTEGER = 2**53 - 1

Nonce = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{32}$")]
"""24 bytes in base64."""


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)
