"""Every route of the staff console against every kind of caller."""

import re
from uuid import uuid4

import pytest

from app.admin.application import ROUTERS
from tests.staff import ConsoleClient, sign_in_staff

ROLES = ["editor", "moderator"]
# By the first segment of the path. A route in a new section fails until it is listed.
SECTION_ROLES = {
    "": ROLES,
    "log": ROLES,
    "articles": ["editor"],
    "feedback": ["editor"],
    "surveys": ["editor"],
    "reports": ["moderator"],
    "hidden": ["moderator"],
    "suspensions": ["moderator"],
}
PUBLIC_SECTIONS = {"sign-in", "sign-out"}

ROUTES = [
    (method, route.path)
    for router in ROUTERS
    for route in router.routes
    for method in route.methods
]


def get_section(path):
    return path.split("/")[1]


PRIVATE_ROUTES = [route for route in ROUTES if get_section(route[1]) not in PUBLIC_SECTIONS]
FORM_PATHS = [path for method, path in ROUTES if method != "GET"]


def build_url(path):
    return "/admin" + re.sub(r"\{\w+\}", str(uuid4()), path)


async def send_request(console, method, path):
    url = build_url(path)
    return await (console.get(url) if method == "GET" else console.submit_form(url))


def is_sent_to_sign_in(response):
    return response.headers.get("location") == "/admin/sign-in"


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_a_visitor_is_sent_to_sign_in(app, method, path):
    assert is_sent_to_sign_in(await send_request(ConsoleClient(app), method, path))


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_a_members_token_opens_nothing(app, family, method, path):
    console = ConsoleClient(app)
    console.headers["Authorization"] = family.headers["Authorization"]

    assert is_sent_to_sign_in(await send_request(console, method, path))


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_each_role_opens_only_its_own_routes(app, role, method, path):
    response = await send_request(await sign_in_staff(app, role), method, path)

    assert not is_sent_to_sign_in(response)
    assert (response.status_code != 403) == (role in SECTION_ROLES[get_section(path)])


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_a_form_refuses_another_browsers_csrf_token(app, path):
    [role, *_] = SECTION_ROLES.get(get_section(path), ROLES)
    console = await sign_in_staff(app, role)
    foreign_token = await ConsoleClient(app).read_csrf_token()

    response = await console.post(build_url(path), data={"csrf_token": foreign_token})

    assert response.status_code == 403
    assert "This form has expired" in response.text


async def test_a_form_needs_a_csrf_token(app):
    editor = await sign_in_staff(app, "editor")

    assert (await editor.post("/admin/sign-out")).status_code == 403


@pytest.mark.parametrize("role", ROLES)
async def test_a_staff_cookie_opens_no_member_route(app, role):
    console = await sign_in_staff(app, role)
    member_routes = [
        (method, re.sub(r"\{\w+\}", str(uuid4()), path))
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    ]

    status_codes = {(await console.request(*route)).status_code for route in member_routes}

    assert status_codes == {401}


@pytest.mark.parametrize("path", ["/admin/sign-in", "/admin/articles/new", "/admin/unknown"])
async def test_a_page_allows_no_script_and_no_outside_asset(app, path):
    response = await (await sign_in_staff(app, "editor")).get(path)

    directives = [text.split() for text in response.headers["content-security-policy"].split(";")]

    assert ["default-src", "'none'"] in directives
    assert {source for _, source in directives} == {"'none'", "'self'"}


def test_the_openapi_file_lists_no_console_route(app):
    assert [path for path in app.openapi()["paths"] if "admin" in path] == []
