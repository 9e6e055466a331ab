import re

from httpx import ASGITransport, AsyncClient

from app.admin.staff import save_staff_member

ARTICLE_FORM = {"title": "Title", "summary": "Summary", "category": "care", "body": "Body"}
INVITATION_FORM = {"title": "Survey", "description": "Five minutes", "url": "https://example.org/s"}


class ConsoleClient(AsyncClient):
    """A browser with cookies. The console's cookie is only sent over HTTPS."""

    def __init__(self, app):
        super().__init__(transport=ASGITransport(app), base_url="https://testserver")

    async def read_csrf_token(self):
        page = await self.get("/admin/sign-in")
        return re.search(r'name="csrf_token" value="(\w+)"', page.text).group(1)

    async def submit_form(self, path, **fields):
        return await self.post(path, data={"csrf_token": await self.read_csrf_token(), **fields})

    async def read_page(self, path):
        return (await self.get(path)).raise_for_status().text

    async def is_signed_in(self):
        return (await self.get("/admin/log")).status_code == 200


async def add_staff_member(context, email, role):
    async with context.database.open_transaction() as session:
        await save_staff_member(session, email, role)


async def request_staff_code(console, mailer, email):
    (await console.submit_form("/admin/sign-in", email=email)).raise_for_status()
    return re.search(r"\d{6}", mailer.latest_bodies[email]).group()


async def sign_in_staff(app, role):
    """Return a ConsoleClient that is signed in as <role>@example.org."""
    email = f"{role}@example.org"
    await add_staff_member(app.state.context, email, role)
    console = ConsoleClient(app)
    code = await request_staff_code(console, app.state.context.mailer, email)
    await console.submit_form("/admin/sign-in/code", email=email, code=code)
    return console


async def create_article(editor, **fields):
    """Return the id of a new article, which is published unless `intent` is "draft"."""
    form = ARTICLE_FORM | {"intent": "publish"} | fields
    response = await editor.submit_form("/admin/articles/new", **form)
    return response.next_request.url.path.rpartition("/")[2]


def find_form_action(html, pattern):
    return re.search(rf'action="({pattern})"', html).group(1)
