"""A form is parsed leniently and validated afterwards, so that its page can keep what was typed."""

from pydantic import BaseModel, ValidationError, field_validator
from pydantic_core import ErrorDetails


class FormValues(BaseModel):
    @field_validator("*")
    @classmethod
    def normalize_line_breaks(cls, value: object) -> object:
        """Browsers submit CRLF, which would count twice against a length limit."""
        return value.replace("\r\n", "\n") if isinstance(value, str) else value


def describe_field_error(detail: ErrorDetails) -> str:
    if not str(detail["input"]).strip():
        return "Please fill this in."
    if max_length := detail.get("ctx", {}).get("max_length"):
        return f"Use {max_length:,} characters or fewer."
    if detail["loc"] == ("url",):
        return "Enter a full link that starts with https://"
    return "This was not accepted. Please check it."


def describe_field_errors(error: ValidationError) -> dict[str, str]:
    """Return the text to show at each invalid field, by field name."""
    return {str(detail["loc"][0]): describe_field_error(detail) for detail in error.errors()}
