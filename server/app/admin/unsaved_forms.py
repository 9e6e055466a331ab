"""Carries an editor's refused form through error pages and sign-in, in the pages themselves."""

from typing import Annotated

from fastapi import Request, Response
from pydantic import BaseModel, Field, ValidationError

from app.admin.dependencies import compute_csrf_token
from app.admin.pages import renderer
from app.context import AppContext

EDITOR_PATH_PATTERN = r"^/admin/(articles|surveys)/[0-9a-z-]+$"


class UnsavedForm(BaseModel):
    path: Annotated[str, Field(pattern=EDITOR_PATH_PATTERN)]
    fields: Annotated[dict[str, str], Field(min_length=1)]


async def read_unsaved_form(request: Request) -> UnsavedForm | None:
    """Return the editor's form that `request` submits, directly or in the field `unsaved_form`."""
    # The CSRF check may have failed, and another site must not be able to prepare a form.
    if request.headers.get("sec-fetch-site", "same-origin") != "same-origin":
        return None
    form = await request.form()
    fields = {name: str(value) for name, value in form.items() if name != "csrf_token"}
    try:
        if "unsaved_form" in fields:
            return UnsavedForm.model_validate_json(fields["unsaved_form"])
        return UnsavedForm(path=request.url.path, fields=fields)
    except ValidationError:
        return None


def render_unsaved_form(
    context: AppContext, cookie_token: str, form: UnsavedForm, code: str, status_code: int = 200
) -> Response:
    """Show `form` for submitting again. `code` is "signed_in", or that of the refusal."""
    values = {"csrf_token": compute_csrf_token(context, cookie_token), "form": form, "code": code}
    return renderer.render_page("unsaved_form.html", values, status_code)
