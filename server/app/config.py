from pathlib import Path

from pydantic import EmailStr, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_FRAGMENTS = ("change", "example", "placeholder", "secret")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr
    image_directory: Path = Path("var/images")
    redis_url: str | None = None
    access_token_lifetime_seconds: int = 900
    code_requests_per_ip_per_hour: int = 100
    operator_name: str | None = None
    operator_email: EmailStr | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT
            or any(fragment in value.lower() for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random value of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    implicit_tls: bool = False
    ca_file: str | None = None
