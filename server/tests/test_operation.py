import pytest
from pydantic import ValidationError

from app.config import Settings
from tests.helpers import create_client


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_is_503_without_a_database(offline_app):
    response = await create_client(offline_app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize(
    "secret", ["", "short", "x" * 64, "change-this-to-a-long-random-value-123"]
)
def test_placeholder_secret_is_refused(secret):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(database_url="postgresql:///alongside", secret_key=secret)


async def test_operator_contact_is_public_and_comes_from_the_settings(client, settings):
    response = await client.get("/operator")

    assert response.json() == {"name": settings.operator_name, "email": settings.operator_email}
