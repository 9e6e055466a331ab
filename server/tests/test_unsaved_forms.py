"""What an editor typed survives every refusal of its form."""

import html
import re

import pytest

from tests.staff import (
    ARTICLE_FORM,
    INVITATION_FORM,
    ConsoleClient,
    add_staff_member,
    create_article,
    find_form_action,
)

EMAIL = "editor@example.org"
BODY = 'A "long" <b>text</b> & more\nSecond line'
DRAFT_FORM = ARTICLE_FORM | {"body": BODY, "intent": "draft"}


def read_fields(page):
    inputs = re.findall(r"<input [^>]+>", page.text)
    pairs = [[re.search(f' {key}="(.*?)"', tag)[1] for key in ("name", "value")] for tag in inputs]
    pairs += re.findall(r'<textarea [^>]*name="(\w+)"[^>]*>(.*?)</textarea>', page.text, re.DOTALL)
    return {name: html.unescape(value) for name, value in pairs}


async def submit_page(console, page, action=None, **fields):
    """Submit the form of `page` as a browser would, with `fields` typed into it."""
    action = action or find_form_action(page.text, '[^"]+')
    return await console.post(action, data=read_fields(page) | fields)


async def complete_sign_in(console, email_step, mailer):
    code_step = await submit_page(console, email_step, email=EMAIL)
    code = re.search(r"\d{6}", mailer.latest_bodies[EMAIL]).group()
    return await submit_page(console, code_step, code=code)


def list_bodies(connection):
    return [body for (body,) in connection.execute("SELECT body FROM articles")]


@pytest.fixture(name="email_step")
async def submit_draft_after_expiry(editor, clock):
    clock.advance_time(hours=8)
    return await editor.submit_form("/admin/articles/new", **DRAFT_FORM)


async def test_an_ended_session_saves_nothing(email_step, connection):
    assert (email_step.status_code, list_bodies(connection)) == (401, [])


async def test_an_article_can_be_saved_after_signing_in(editor, email_step, mailer, connection):
    await submit_page(editor, await complete_sign_in(editor, email_step, mailer))

    assert list_bodies(connection) == [BODY]


async def test_an_invitation_can_be_published_after_signing_in(editor, clock, mailer):
    clock.advance_time(hours=8)
    email_step = await editor.submit_form("/admin/surveys/new", **INVITATION_FORM)

    await submit_page(editor, await complete_sign_in(editor, email_step, mailer))

    assert INVITATION_FORM["description"] in await editor.read_page("/admin/surveys")


async def test_the_text_survives_a_wrong_address_and_a_wrong_code(editor, email_step, mailer):
    page = await submit_page(editor, email_step, email="mistyped@example.org")
    page = await submit_page(editor, page, code="000000")
    page = await submit_page(editor, page, "/admin/sign-in/restart")

    assert read_fields(await complete_sign_in(editor, page, mailer))["body"] == BODY


async def test_the_text_survives_a_sign_in_in_another_tab(editor, email_step, mailer, connection):
    await complete_sign_in(editor, await editor.get("/admin/sign-in"), mailer)

    await submit_page(editor, await submit_page(editor, email_step, email=EMAIL))

    assert list_bodies(connection) == [BODY]


async def test_the_text_survives_the_loss_of_the_cookie(editor, mailer):
    form = DRAFT_FORM | {"csrf_token": await editor.read_csrf_token()}
    editor.cookies.clear()

    email_step = await submit_page(editor, await editor.post("/admin/articles/new", data=form))

    assert read_fields(await complete_sign_in(editor, email_step, mailer))["body"] == BODY


async def test_the_text_survives_the_deletion_of_its_draft(editor):
    path = f"/admin/articles/{await create_article(editor, intent='draft')}"
    await editor.submit_form(f"{path}/delete")

    page = await editor.submit_form(path, **DRAFT_FORM)

    assert (page.status_code, read_fields(page)["body"]) == (404, BODY)


async def test_the_text_survives_a_change_of_role(editor, context):
    await add_staff_member(context, EMAIL, "moderator")

    page = await editor.submit_form("/admin/articles/new", **DRAFT_FORM)

    assert (page.status_code, read_fields(page)["body"]) == (403, BODY)


async def test_the_text_survives_a_database_outage(offline_app):
    page = await ConsoleClient(offline_app).submit_form("/admin/articles/new", **DRAFT_FORM)

    assert (page.status_code, read_fields(page)["body"]) == (503, BODY)


async def test_a_form_from_another_site_is_not_offered_for_saving(editor):
    headers = {"Sec-Fetch-Site": "cross-site"}

    page = await editor.post("/admin/articles/new", data=DRAFT_FORM, headers=headers)

    assert (page.status_code, read_fields(page)) == (403, {})


async def test_a_carried_form_must_belong_to_an_editor_page(editor):
    unsaved_form = '{"path": "/admin/sign-out", "fields": {"title": "Title"}}'

    page = await editor.submit_form("/admin/sign-in/restart", unsaved_form=unsaved_form)

    assert "unsaved_form" not in read_fields(page)
