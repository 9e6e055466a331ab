import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from app.schemas import Schema


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "".join(unicodedata.normalize("NFKC", value).replace("-", " ").split())


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Code


class RefreshRequest(Schema):
    refresh_token: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class Tokens(Schema):
    access_token: str
    refresh_token: str


class SignInResult(Tokens):
    has_key: bool
