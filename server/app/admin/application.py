from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from app.admin.dependencies import verify_csrf_token
from app.admin.error_pages import install_error_pages
from app.admin.routes import articles, feedback, log, moderation, sign_in, surveys
from app.context import AppContext

ROUTERS = [
    sign_in.router,
    articles.router,
    feedback.router,
    surveys.router,
    moderation.router,
    log.router,
]


def create_admin_app(context: AppContext) -> FastAPI:
    """The staff console, to be mounted at /admin. A mounted app is not part of the OpenAPI file."""
    app = FastAPI(openapi_url=None, dependencies=[Depends(verify_csrf_token)])
    app.state.context = context
    install_error_pages(app, context)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("app.admin", "static")]))
    return app
