import re

import pytest

from tests.helpers import FAMILY_EMAIL, create_client, get_refresh_error


async def request_deletion_code(client, mailer, email=FAMILY_EMAIL):
    await client.post("/delete-account", data={"email": email})
    return re.search(r"\d{6}", mailer.latest_bodies[email]).group()


async def confirm_deletion(client, code, email=FAMILY_EMAIL):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


async def test_page_needs_no_sign_in(client):
    response = await client.get("/delete-account")

    assert "<h1>Delete your account</h1>" in response.text


async def test_emailed_code_deletes_the_account(client, mailer, family):
    response = await confirm_deletion(client, await request_deletion_code(client, mailer))

    assert "Your account is deleted" in response.text
    assert await get_refresh_error(family) == "session_revoked"


async def test_code_of_another_address_deletes_nothing(client, mailer, family):
    code = await request_deletion_code(client, mailer, "other@example.org")

    response = await confirm_deletion(client, code)

    assert "That code is wrong" in response.text
    assert await get_refresh_error(family) is None


async def test_sixth_wrong_code_names_the_waiting_time(client):
    responses = [await confirm_deletion(client, "000000") for _ in range(6)]

    assert (responses[-1].status_code, "wait 15 minutes" in responses[-1].text) == (429, True)


async def test_code_request_does_not_reveal_an_account(client, family):
    known = await client.post("/delete-account", data={"email": FAMILY_EMAIL})
    unknown = await client.post("/delete-account", data={"email": "name@example.org"})

    assert known.text.replace(FAMILY_EMAIL, "name@example.org") == unknown.text


async def test_verified_address_without_an_account_creates_none(client, mailer, connection):
    response = await confirm_deletion(client, await request_deletion_code(client, mailer))

    assert "There is no account to delete" in response.text
    assert connection.execute("SELECT count(*) FROM accounts").fetchone() == (0,)


async def test_invalid_address_is_shown_again_as_typed(client):
    response = await client.post("/delete-account", data={"email": '"><img src=x>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;img src=x&gt;"' in response.text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
async def test_database_outage_keeps_the_form(offline_app, path):
    form = {"email": FAMILY_EMAIL, "code": "000000"}

    response = await create_client(offline_app).post(path, data=form)

    assert response.status_code == 503
    assert f'value="{FAMILY_EMAIL}"' in response.text
