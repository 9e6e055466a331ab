from typing import Annotated

from pydantic import StringConstraints

from app.schemas import Schema


class PushRegistration(Schema):
    token: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:.-]{16,512}$")]
