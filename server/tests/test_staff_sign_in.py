import asyncio
import os
import re
import sys

import pytest

from app.admin import sessions
from app.admin.dependencies import COOKIE_NAME
from app.mail import MailUnavailableError
from app.scheduler import run_job
from tests.helpers import request_code
from tests.staff import ConsoleClient, add_staff_member, request_staff_code, sign_in_staff

EMAIL = "editor@example.org"


@pytest.fixture(name="console")
async def provide_console(app, context):
    """A browser that is not signed in. EMAIL is staff."""
    await add_staff_member(context, EMAIL, "editor")
    return ConsoleClient(app)


@pytest.fixture
def run_staff_command(connection, database_url):
    async def run_command(*arguments):
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "app.admin", *arguments],
            env=os.environ | {"DATABASE_URL": database_url},
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        output, _ = await process.communicate()
        return process.returncode, output.decode()

    return run_command


async def test_the_emailed_code_opens_the_start_page_of_the_role(console, mailer):
    code = await request_staff_code(console, mailer, EMAIL)

    await console.submit_form("/admin/sign-in/code", email=EMAIL, code=code)

    assert (await console.get("/admin", follow_redirects=True)).url.path == "/admin/articles"


async def test_signing_in_replaces_the_cookie(console, mailer):
    code = await request_staff_code(console, mailer, EMAIL)
    anonymous_token = console.cookies[COOKIE_NAME]

    await console.submit_form("/admin/sign-in/code", email=EMAIL, code=code)

    assert console.cookies[COOKIE_NAME] != anonymous_token


async def test_the_cookie_is_hidden_from_scripts_and_plain_http(console):
    response = await console.get("/admin/sign-in")

    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(response.headers["set-cookie"].split("; "))


async def test_a_members_code_does_not_open_the_console(console, client, mailer):
    member_code = await request_code(client, mailer, EMAIL)

    response = await console.submit_form("/admin/sign-in/code", email=EMAIL, code=member_code)

    assert response.status_code == 401


async def test_a_staff_code_does_not_sign_in_to_the_app(console, client, mailer):
    staff_code = await request_staff_code(console, mailer, EMAIL)

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": staff_code})

    assert response.status_code == 401


async def test_responses_are_the_same_for_staff_and_unknown_addresses(console):
    async def collect_responses(email):
        responses = [await console.submit_form("/admin/sign-in", email=email) for _ in range(11)]
        return [(page.status_code, page.text.replace(email, "")) for page in responses]

    assert await collect_responses(EMAIL) == await collect_responses("nobody@example.org")


async def test_an_unknown_address_gets_no_mail(console, mailer):
    await console.submit_form("/admin/sign-in", email="nobody@example.org")

    assert mailer.latest_bodies == {}


async def test_a_correct_code_of_an_unknown_address_is_refused_as_a_wrong_one(console, context):
    email = "nobody@example.org"
    code = await sessions.create_staff_code(context, email, "127.0.0.1")

    response = await console.submit_form("/admin/sign-in/code", email=email, code=code)

    assert response.status_code == 401


async def test_a_mail_failure_does_not_show_in_the_response(console, mailer, monkeypatch):
    async def refuse_mail(*_arguments):
        raise MailUnavailableError

    monkeypatch.setattr(mailer, "send_mail", refuse_mail)

    assert (await console.submit_form("/admin/sign-in", email=EMAIL)).status_code == 200


async def test_five_wrong_codes_lock_out_the_right_one(console, mailer):
    code = await request_staff_code(console, mailer, EMAIL)
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    for _ in range(5):
        await console.submit_form("/admin/sign-in/code", email=EMAIL, code=wrong_code)

    response = await console.submit_form("/admin/sign-in/code", email=EMAIL, code=code)

    assert response.status_code == 429
    assert "wait 15 minutes" in response.text


async def test_an_invalid_address_stays_in_its_field(console):
    response = await console.submit_form("/admin/sign-in", email="editor")

    assert response.status_code == 422
    assert re.search(r'<input value="editor"[^>]+aria-invalid="true"', response.text)


async def test_a_cookie_from_before_signing_out_opens_nothing(app):
    editor = await sign_in_staff(app, "editor")
    copy = ConsoleClient(app)
    copy.cookies = dict(editor.cookies)
    assert await copy.is_signed_in()

    await editor.submit_form("/admin/sign-out")

    assert not await copy.is_signed_in()


@pytest.mark.parametrize(("offset_seconds", "is_valid"), [(-1, True), (0, False)])
async def test_a_session_ends_after_eight_idle_hours(editor, clock, offset_seconds, is_valid):
    clock.advance_time(hours=8, seconds=offset_seconds)

    assert await editor.is_signed_in() == is_valid


@pytest.mark.parametrize(("offset_seconds", "is_valid"), [(-1, True), (0, False)])
async def test_a_session_in_use_ends_after_seven_days(editor, clock, offset_seconds, is_valid):
    for _ in range(23):
        clock.advance_time(hours=7)
        await editor.read_page("/admin/log")

    clock.advance_time(hours=7, seconds=offset_seconds)

    assert await editor.is_signed_in() == is_valid


async def test_the_job_deletes_only_expired_sessions(app, context, clock, connection):
    await sign_in_staff(app, "editor")
    clock.advance_time(hours=8)
    moderator = await sign_in_staff(app, "moderator")

    await run_job(context, *sessions.JOBS)

    assert connection.execute("SELECT count(*) FROM staff_sessions").fetchone() == (1,)
    assert await moderator.is_signed_in()


async def test_the_command_adds_staff(run_staff_command):
    await run_staff_command("add", "New@Example.org", "moderator")

    assert await run_staff_command("list") == (0, "new@example.org\tmoderator\n")


async def test_removing_staff_ends_their_session(app, run_staff_command):
    editor = await sign_in_staff(app, "editor")

    await run_staff_command("remove", EMAIL)

    assert not await editor.is_signed_in()


async def test_removing_an_unknown_address_fails(run_staff_command):
    assert await run_staff_command("remove", EMAIL) == (
        1,
        f"No staff member has the address {EMAIL}\n",
    )
