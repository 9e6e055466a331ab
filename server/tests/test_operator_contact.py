async def test_contact_is_public_and_comes_from_the_settings(client, settings):
    response = await client.get("/operator")

    assert response.json() == {"name": settings.operator_name, "email": settings.operator_email}
