"""What the two sign-in forms, the console's and the deletion page's, have in common."""

import math
from typing import Annotated

from fastapi import Form

from app.errors import RateLimitedError

FormText = Annotated[str, Form()]

INVALID_EMAIL_MESSAGE = "Enter an email address, such as name@example.org."
INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one."


def describe_rate_limit(error: RateLimitedError) -> str:
    minute_count = math.ceil((error.retry_after_seconds or 0) / 60)
    if minute_count > 90:
        duration = f"{math.ceil(minute_count / 60)} hours"
    else:
        duration = f"{minute_count} minutes" if minute_count > 1 else "a minute"
    return f"Too many tries. Please wait {duration} and try again."
