from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app import health, operator_contact
from app.admin import sessions as staff_sessions
from app.admin.application import create_admin_app
from app.articles.router import router as articles_router
from app.auth import jobs as auth_jobs
from app.auth.router import router as auth_router
from app.auth.sockets import register_connection_handlers
from app.chat.router import router as chat_router
from app.chat.sockets import register_chat_handlers
from app.clock import Clock
from app.config import Settings
from app.context import AppContext
from app.database import Database
from app.erasure import jobs as erasure_jobs
from app.erasure.pages import router as deletion_page_router
from app.erasure.router import router as erasure_router
from app.errors import InvalidRequestError, describe_errors, install_error_handlers
from app.feedback.router import router as feedback_router
from app.mail import Mailer
from app.members.router import router as members_router
from app.moderation.router import router as moderation_router
from app.posts import jobs as post_jobs
from app.posts.router import router as posts_router
from app.push import jobs as push_jobs
from app.push.router import router as push_router
from app.push_gateway import PushGateway
from app.records.router import router as records_router
from app.scheduler import create_scheduler
from app.sync.router import router as sync_router
from app.web.pages import static_files

MAX_BODY_BYTES = 8 * 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 64 * 1024

ROUTERS = [
    health.router,
    operator_contact.router,
    auth_router,
    records_router,
    push_router,
    members_router,
    feedback_router,
    articles_router,
    chat_router,
    sync_router,
    erasure_router,
    deletion_page_router,
    posts_router,
    moderation_router,
]
JOBS = [*auth_jobs.JOBS, *push_jobs.JOBS, *staff_sessions.JOBS, *erasure_jobs.JOBS, *post_jobs.JOBS]


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
        async_mode="asgi",
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # No Origin check: the handshake is authenticated by a token, never by a cookie.
        cors_allowed_origins=[],
    )


def create_app(
    settings: Settings, mailer: Mailer, push_gateway: PushGateway, clock: Clock
) -> FastAPI:
    context = AppContext(
        settings=settings,
        database=Database(settings.database_url),
        mailer=mailer,
        push_gateway=push_gateway,
        clock=clock,
        socket_server=create_socket_server(settings.redis_url),
    )

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context, JOBS)
        scheduler.start()
        yield
        scheduler.shutdown(wait=False)
        await context.socket_server.shutdown()
        await context.database.engine.dispose()

    app = FastAPI(
        title="Alongside API",
        version="0.1.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(InvalidRequestError),
    )
    app.state.context = context
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    register_connection_handlers(context)
    register_chat_handlers(context)
    app.mount("/admin", create_admin_app(context))
    app.mount("/static", static_files)
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server, socketio_path=None))
    return app
