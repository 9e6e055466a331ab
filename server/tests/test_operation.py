import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import ValidationError

from app.config import Settings
from dev.application import build_development_settings, create_app_with_stand_ins
from dev.databases import build_database_url


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_is_503_without_a_database():
    settings = build_development_settings(build_database_url("alongside_missing"))
    transport = ASGITransport(create_app_with_stand_ins(settings))

    response = await AsyncClient(transport=transport).get("http://testserver/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize(
    "secret", ["", "short", "x" * 64, "change-this-to-a-long-random-value-123"]
)
def test_placeholder_secret_is_refused(secret):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(database_url="postgresql:///alongside", secret_key=secret)
