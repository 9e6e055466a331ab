"""Production entry point: uvicorn --factory app.production:create_production_app"""

import logging

from fastapi import FastAPI

from app.clock import get_system_time
from app.config import Settings, SmtpSettings
from app.mail import SmtpMailer
from app.main import create_app
from app.push.gateway import SocketPushGateway


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    return create_app(Settings(), SmtpMailer(SmtpSettings()), SocketPushGateway(), get_system_time)
