from uuid import uuid4

import pytest

from tests.helpers import build_revision, create_profile, upload_records
from tests.staff import find_form_action, sign_in_staff


def build_feedback(profile, **overrides):
    return {
        "clientId": str(uuid4()),
        "profileId": profile["id"],
        "topic": "idea",
        "text": "Larger buttons, please",
        **overrides,
    }


async def list_texts(client):
    response = (await client.get("/feedback")).raise_for_status()
    return [item["text"] for item in response.json()["feedback"]]


async def test_an_account_lists_its_feedback_newest_first(family, profile, clock):
    await family.post("/feedback", json=build_feedback(profile, text="First"))
    clock.advance_time(seconds=1)
    await family.post("/feedback", json=build_feedback(await create_profile(family), text="Second"))

    assert await list_texts(family) == ["Second", "First"]


async def test_another_account_does_not_list_the_feedback(family, other_family, profile):
    (await family.post("/feedback", json=build_feedback(profile))).raise_for_status()

    assert await list_texts(other_family) == []


async def test_feedback_for_another_accounts_profile_is_refused(other_family, profile):
    response = await other_family.post("/feedback", json=build_feedback(profile))

    assert response.status_code == 404


async def test_a_repeated_submission_is_stored_once_with_its_latest_text(family, profile):
    feedback = build_feedback(profile)

    await family.post("/feedback", json=feedback)
    await family.post("/feedback", json={**feedback, "text": "Corrected"})

    assert await list_texts(family) == ["Corrected"]


async def test_feedback_text_is_encrypted_at_rest(family, profile, connection):
    await family.post("/feedback", json=build_feedback(profile))

    [(stored_text,)] = connection.execute("SELECT encrypted_text FROM feedback")

    assert b"buttons" not in stored_text


@pytest.mark.parametrize("overrides", [{"text": " \n"}, {"text": "a\x00"}, {"topic": "unknown"}])
async def test_invalid_feedback_is_refused(family, profile, overrides):
    response = await family.post("/feedback", json=build_feedback(profile, **overrides))

    assert response.status_code == 422


async def test_deleting_a_profile_erases_its_feedback_and_opt_in(family, profile, connection):
    (await family.post("/feedback", json=build_feedback(profile))).raise_for_status()
    opt_in = await family.put(f"/profiles/{profile['id']}/surveys", json={"isOptedIn": True})
    opt_in.raise_for_status()

    await upload_records(family, build_revision(profile, isDeleted=True, updatedAt=2000))

    assert await list_texts(family) == []
    assert connection.execute("SELECT * FROM survey_opt_ins").fetchall() == []


async def test_the_console_shows_a_members_html_as_text(app, family, profile):
    await family.post("/feedback", json=build_feedback(profile, text="<img src=x>"))
    editor = await sign_in_staff(app, "editor")

    page = await editor.read_page("/admin/feedback")

    assert "&lt;img src=x&gt;" in page
    assert "<img" not in page


async def test_the_console_does_not_name_the_sender(app, family, profile):
    await family.post("/feedback", json=build_feedback(profile))
    editor = await sign_in_staff(app, "editor")

    page = await editor.read_page("/admin/feedback")

    assert "Larger buttons" in page
    assert "family@example.org" not in page
    assert profile["id"] not in page


async def test_handled_feedback_moves_to_its_own_list(app, family, profile):
    await family.post("/feedback", json=build_feedback(profile))
    editor = await sign_in_staff(app, "editor")
    action = find_form_action(await editor.read_page("/admin/feedback"), r"/admin/feedback/\S+")

    await editor.submit_form(action, is_handled="True")

    assert "Larger buttons" not in await editor.read_page("/admin/feedback")
    assert "Larger buttons" in await editor.read_page("/admin/feedback?handled=true")


async def test_reopening_returns_to_the_handled_list(family, profile, editor):
    await family.post("/feedback", json=build_feedback(profile))
    action = find_form_action(await editor.read_page("/admin/feedback"), r"/admin/feedback/\S+")
    await editor.submit_form(action, is_handled="True")

    response = await editor.submit_form(action, is_handled="False")

    assert "Nothing handled yet" in await editor.read_page(response.headers["location"])
