import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from app.schemas import Schema

MAX_TYPED_CODE_LENGTH = 20


def normalize_code(value: object) -> object:
    """Remove separators. Other input is returned unchanged, for the pattern to refuse."""
    if not isinstance(value, str) or len(value) > MAX_TYPED_CODE_LENGTH:
        return value
    return "".join(unicodedata.normalize("NFKC", value).replace("-", " ").split())


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]
DeviceName = Annotated[str, StringConstraints(max_length=60, pattern=r"^\P{Cc}+$")]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Code
    device_name: DeviceName | None = None


class Reauthentication(Schema):
    code: Code


class RefreshRequest(Schema):
    refresh_token: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class Tokens(Schema):
    access_token: str
    refresh_token: str


class SignInResult(Tokens):
    key_check: str | None = Field(description="Null while the account has no key")


class Device(Schema):
    id: UUID
    name: str | None
    signed_in_at: datetime
    last_active_at: datetime = Field(description="The last sign-in or token refresh")
    is_current: bool


class DeviceList(Schema):
    devices: list[Device]
