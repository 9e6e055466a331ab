import pytest

from tests.helpers import create_profile
from tests.staff import INVITATION_FORM, find_form_action, sign_in_staff


@pytest.fixture(name="editor")
async def provide_editor(app):
    """An editor who has published one invitation."""
    editor = await sign_in_staff(app, "editor")
    await editor.submit_form("/admin/surveys/new", **INVITATION_FORM)
    return editor


@pytest.fixture
async def surveys_path(family):
    return f"/profiles/{(await create_profile(family))['id']}/surveys"


async def list_urls(client, path):
    status = (await client.get(path)).raise_for_status().json()
    return [invitation["url"] for invitation in status["invitations"]]


async def test_an_opted_in_profile_gets_the_invitation(editor, family, surveys_path):
    await family.put(surveys_path, json={"isOptedIn": True})

    assert await list_urls(family, surveys_path) == [INVITATION_FORM["url"]]


async def test_an_opt_in_does_not_extend_to_other_profiles(editor, family, surveys_path):
    sibling = await create_profile(family)

    await family.put(surveys_path, json={"isOptedIn": True})

    assert await list_urls(family, f"/profiles/{sibling['id']}/surveys") == []


async def test_opting_out_withdraws_the_invitation(editor, family, surveys_path):
    await family.put(surveys_path, json={"isOptedIn": True})

    response = await family.put(surveys_path, json={"isOptedIn": False})

    assert response.json() == {"isOptedIn": False, "invitations": []}


async def test_opting_in_twice_counts_once(editor, family, surveys_path):
    for _ in range(2):
        (await family.put(surveys_path, json={"isOptedIn": True})).raise_for_status()

    assert "1 profile has opted in" in await editor.read_page("/admin/surveys")


async def test_a_closed_invitation_is_not_listed(editor, family, surveys_path):
    await family.put(surveys_path, json={"isOptedIn": True})
    page = await editor.read_page("/admin/surveys")

    await editor.submit_form(find_form_action(page, r"\S+/close"))

    assert await list_urls(family, surveys_path) == []


@pytest.mark.parametrize("method", ["GET", "PUT"])
async def test_another_accounts_profile_is_not_found(other_family, surveys_path, method):
    response = await other_family.request(method, surveys_path, json={"isOptedIn": True})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "url",
    ["http://example.org", "javascript:void(0)", "example.org", "https://example.org@example.com"],
)
async def test_an_invitation_needs_a_plain_https_link(editor, url):
    response = await editor.submit_form("/admin/surveys/new", **INVITATION_FORM | {"url": url})

    assert response.status_code == 422
    assert "Enter a full link that starts with https://" in response.text
