"""The Jinja2 environment, response headers and assets that every server-rendered page shares."""

from typing import Any

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

static_files = StaticFiles(packages=[("app.web", "static")])


class PageRenderer:
    """Renders the templates of `package_name`, which extend `base.html` and import `forms.html`.

    The Content-Security-Policy forbids scripts and inline styles.
    """

    def __init__(self, package_name: str) -> None:
        self.environment = Environment(
            loader=ChoiceLoader([PackageLoader(package_name), PackageLoader("app.web")]),
            autoescape=True,
            undefined=StrictUndefined,
            trim_blocks=True,
            lstrip_blocks=True,
        )

    def render_page(
        self, template_name: str, values: dict[str, Any] | None = None, status_code: int = 200
    ) -> HTMLResponse:
        html = self.environment.get_template(template_name).render(values or {})
        return HTMLResponse(html, status_code, SECURITY_HEADERS)
