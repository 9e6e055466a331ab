from datetime import UTC, datetime
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from markupsafe import Markup

from app.admin import labels
from app.admin.dependencies import CurrentStaff
from app.admin.markdown import render_markdown
from app.admin.models import StaffRole
from app.web.pages import PageRenderer

# A role's first section is its start page.
SECTIONS: dict[StaffRole, dict[str, str]] = {
    "editor": {
        "/admin/articles": "Articles",
        "/admin/feedback": "Feedback",
        "/admin/surveys": "Surveys",
        "/admin/log": "Action log",
    },
    "moderator": {
        "/admin/reports": "Reports",
        "/admin/hidden": "Hidden posts",
        "/admin/suspensions": "Suspensions",
        "/admin/log": "Action log",
    },
}


def render_time(instant: datetime) -> Markup:
    text = f"{instant.astimezone(UTC):%d %b %Y, %H:%M} UTC".removeprefix("0")
    return Markup('<time datetime="{}">{}</time>').format(instant.isoformat(), text)


renderer = PageRenderer("app.admin")
renderer.environment.filters.update(time=render_time, markdown=render_markdown)
renderer.environment.globals.update(labels=labels)


class ConsoleView:
    """Renders a page inside the signed-in staff member's navigation."""

    def __init__(self, request: Request, staff: CurrentStaff, notice: str = "") -> None:
        self._shared_values = {
            "staff": staff.member,
            "csrf_token": staff.csrf_token,
            "sections": SECTIONS[staff.member.role],
            "path": request.url.path,
            "notice": notice,
        }

    def render_page(
        self, template_name: str, values: dict[str, Any], status_code: int = 200
    ) -> HTMLResponse:
        return renderer.render_page(template_name, self._shared_values | values, status_code)


View = Annotated[ConsoleView, Depends()]


def build_redirect(path: str, **query: str) -> RedirectResponse:
    """`notice=<action name>` in `query` makes the page confirm that action."""
    return RedirectResponse(f"{path}?{urlencode(query)}" if query else path, status_code=303)
