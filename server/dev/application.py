from pathlib import Path

from fastapi import FastAPI
from pydantic import SecretStr
from sqlalchemy import make_url
from starlette.middleware.cors import CORSMiddleware

from app.clock import Clock, get_system_time
from app.config import Settings
from app.mail import Mailer
from app.main import create_app
from app.push.gateway import SocketPushGateway
from dev.mailer import ConsoleMailer
from dev.push_gateway import RecordingPushGateway
from dev.router import router
from dev.staff_logins import router as staff_login_router

IMAGE_ROOT = Path(__file__).parent.parent / "var" / "development-images"
DEVELOPMENT_SECRET_KEY = SecretStr("alongside-development-key-0123456789")


def build_development_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        # The cleanup job deletes files without a row, so databases must not share a directory.
        image_directory=IMAGE_ROOT / str(make_url(database_url).database),
        secret_key=DEVELOPMENT_SECRET_KEY,
        code_requests_per_ip_per_hour=100_000,
        operator_name="Alongside Foundation",
        operator_email="help@example.org",
    )


def create_app_with_stand_ins(
    settings: Settings, mailer: Mailer | None = None, clock: Clock = get_system_time
) -> FastAPI:
    """Return the production routes with stand-ins for the outside services."""
    push_gateway = RecordingPushGateway(SocketPushGateway())
    return create_app(settings, mailer or ConsoleMailer(), push_gateway, clock)


def create_development_app(database_url: str) -> FastAPI:
    app = create_app_with_stand_ins(build_development_settings(database_url))
    app.include_router(router)
    app.include_router(staff_login_router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
