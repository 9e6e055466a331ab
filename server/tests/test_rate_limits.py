"""The last request within each documented rate is accepted, and the next one is refused."""

from datetime import timedelta
from uuid import uuid4

import pytest

from app.config import Settings
from tests.chat import request_conversation
from tests.helpers import FAMILY_EMAIL, build_entry, get_error
from tests.members import build_join_request, build_member_details, create_member
from tests.posts import build_image_file, build_post, create_post, send_image, send_reply
from tests.staff import ConsoleClient

MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)


@pytest.fixture(name="settings")
def restore_ip_limit(settings):
    """Development lifts the limit for an IP address, so restore its default."""
    name = "code_requests_per_ip_per_hour"
    return settings.model_copy(update={name: Settings.model_fields[name].default})


@pytest.fixture
def set_request_count(connection, clock):
    """Returns a function that stands in for thousands of requests: it sets the open counters."""

    def set_count(window, request_count):
        statement = "UPDATE rate_limit_counters SET request_count = %s WHERE expires_at = %s"
        connection.execute(statement, [request_count, clock() + window])

    return set_count


async def send_record(_app, member, _post):
    return await member.client.put("/records", json={"records": [build_entry(member.profile_id)]})


async def send_join_request(_app, member, _post):
    await member.leave_community()
    return await member.client.post("/memberships", json=build_join_request(member.profile))


async def send_new_region(_app, member, _post):
    [membership] = (await member.client.get("/memberships")).json()["memberships"]
    region = "grid:1:2" if membership["regions"] == ["grid:1:1"] else "grid:1:1"
    details = build_member_details(regions=[region])
    return await member.client.put(f"/memberships/{member.profile_id}", json=details)


async def send_post(_app, member, _post):
    return await member.send_request("POST", "/posts", json=build_post())


async def send_post_reply(_app, member, post):
    return await send_reply(member, post)


async def send_reaction(_app, member, post):
    return await member.send_request("PUT", f"/posts/{post['id']}/reactions/support")


async def send_new_image(_app, member, _post):
    return await send_image(member, build_image_file())


async def send_report(_app, member, post):
    body = {"reason": "spam", "note": ""}
    return await member.send_request("POST", f"/posts/{post['id']}/report", json=body)


async def send_new_conversation(app, member, _post):
    return await request_conversation(member, await create_member(app))


async def send_feedback(_app, member, _post):
    body = {"clientId": str(uuid4()), "profileId": member.profile_id, "topic": "idea"}
    return await member.client.post("/feedback", json=body | {"text": "Thanks"})


@pytest.mark.parametrize(
    ("send_request", "max_count", "window"),
    [
        (send_record, 2_000, MINUTE),
        (send_join_request, 20, DAY),
        (send_new_region, 20, DAY),
        (send_post, 120, HOUR),
        (send_post_reply, 120, HOUR),
        (send_reaction, 1_000, HOUR),
        (send_new_image, 200, DAY),
        (send_report, 50, DAY),
        (send_new_conversation, 50, DAY),
        (send_feedback, 20, HOUR),
    ],
)
async def test_account_rate_limit(
    app, author, reader, set_request_count, send_request, max_count, window
):
    post = await create_post(author)
    await send_request(app, reader, post)
    set_request_count(window, max_count - 1)

    accepted, refused = [await send_request(app, reader, post) for _ in range(2)]

    assert accepted.is_success
    assert get_error(refused) == (429, "rate_limited")
    assert int(refused.headers["Retry-After"]) == window.total_seconds()


@pytest.mark.parametrize(("max_count", "window"), [(120, MINUTE), (3_000, DAY)])
async def test_message_rate_limit(chat, set_request_count, max_count, window):
    await chat.send_message()
    set_request_count(window, max_count - 1)

    accepted, refused = [await chat.send_message() for _ in range(2)]

    assert "message" in accepted
    assert refused["error"]["code"] == "rate_limited"
    assert refused["error"]["retryAfterSeconds"] == window.total_seconds()


@pytest.mark.parametrize(("max_count", "window"), [(5, 15 * MINUTE), (20, DAY)])
async def test_wrong_code_rate_limit(client, set_request_count, max_count, window):
    body = {"email": FAMILY_EMAIL, "code": "000000"}
    await client.post("/auth/verify", json=body)
    set_request_count(window, max_count - 1)

    last_attempt, refused = [await client.post("/auth/verify", json=body) for _ in range(2)]

    assert (last_attempt.status_code, refused.status_code) == (401, 429)
    assert int(refused.headers["Retry-After"]) == window.total_seconds()


async def request_app_code(browser, email):
    return await browser.post("/auth/request-code", json={"email": email})


async def request_deletion_code(browser, email):
    return await browser.post("/delete-account", data={"email": email})


async def request_console_code(browser, email):
    return await browser.submit_form("/admin/sign-in", email=email)


@pytest.mark.parametrize(
    "request_code", [request_app_code, request_deletion_code, request_console_code]
)
@pytest.mark.parametrize(
    "emails",
    [[FAMILY_EMAIL] * 11, [f"name{index}@example.org" for index in range(101)]],
    ids=["10 for an email address", "100 for an IP address"],
)
async def test_code_request_rate_limit(app, request_code, emails):
    browser = ConsoleClient(app)

    *accepted, refused = [await request_code(browser, email) for email in emails]

    assert all(response.is_success for response in accepted)
    assert refused.status_code == 429


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(3599, 429), (3600, 204)])
async def test_count_restarts_when_its_window_ends(client, clock, elapsed_seconds, expected_status):
    for _ in range(10):
        await request_app_code(client, FAMILY_EMAIL)

    clock.advance_time(seconds=elapsed_seconds)

    assert (await request_app_code(client, FAMILY_EMAIL)).status_code == expected_status


async def test_daily_limit_names_its_waiting_time_in_hours(client, set_request_count):
    form = {"email": FAMILY_EMAIL, "code": "000000"}
    await client.post("/delete-account/confirm", data=form)
    set_request_count(DAY, 20)

    response = await client.post("/delete-account/confirm", data=form)

    assert "Please wait 24 hours" in response.text
