from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.admin.dependencies import SignInRequiredError, verify_csrf_token
from app.admin.pages import build_redirect, renderer
from app.admin.routes import articles, feedback, log, moderation, sign_in, surveys
from app.context import AppContext
from app.errors import ApiError, DatabaseUnavailableError, InvalidRequestError

ROUTERS = [
    sign_in.router,
    articles.router,
    feedback.router,
    surveys.router,
    moderation.router,
    log.router,
]


def render_error_page(code: str, status_code: int) -> Response:
    return renderer.render_page("error.html", {"code": code}, status_code)


def install_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(_request: Request, _error: SignInRequiredError) -> Response:
        return build_redirect("/admin/sign-in")

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return render_error_page(error.code, error.status_code)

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


def create_admin_app(context: AppContext) -> FastAPI:
    """The staff console, to be mounted at /admin. A mounted app is not part of the OpenAPI file."""
    app = FastAPI(openapi_url=None, dependencies=[Depends(verify_csrf_token)])
    app.state.context = context
    install_error_pages(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("app.admin", "static")]))
    return app
