from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.admin.dependencies import SignInRequiredError, get_cookie_token, set_cookie_token
from app.admin.pages import build_redirect, renderer
from app.admin.routes.sign_in import SignInView
from app.admin.sessions import generate_session_token
from app.admin.unsaved_forms import read_unsaved_form, render_unsaved_form
from app.context import AppContext
from app.errors import ApiError, DatabaseUnavailableError, InvalidRequestError


def render_error_page(code: str, status_code: int) -> Response:
    return renderer.render_page("error.html", {"code": code}, status_code)


def install_error_pages(app: FastAPI, context: AppContext) -> None:
    @app.exception_handler(SignInRequiredError)
    async def require_sign_in(request: Request, error: SignInRequiredError) -> Response:
        unsaved_form = await read_unsaved_form(request)
        if unsaved_form is None:
            return build_redirect("/admin/sign-in")
        view = SignInView(context, await get_cookie_token(request), unsaved_form)
        return view.render_step("email", status_code=error.status_code)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        unsaved_form = await read_unsaved_form(request)
        if unsaved_form is None:
            return render_error_page(error.code, error.status_code)
        token = await get_cookie_token(request) or generate_session_token()
        response = render_unsaved_form(context, token, unsaved_form, error.code, error.status_code)
        set_cookie_token(response, token)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, _error: RequestValidationError) -> Response:
        return await handle_api_error(request, InvalidRequestError())

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, _error: OperationalError) -> Response:
        return await handle_api_error(request, DatabaseUnavailableError())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = "not_found" if error.status_code in (404, 405) else "invalid_request"
        return render_error_page(code, error.status_code)
