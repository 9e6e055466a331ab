import asyncio
import os
import socket

import psycopg
import pytest
import socketio
import uvicorn
from hypothesis import settings as hypothesis_settings

from app.database import Base
from dev.application import build_development_settings, create_app_with_stand_ins
from dev.databases import build_database_url, drop_database, prepare_database
from dev.mailer import ConsoleMailer
from tests.chat import create_chat
from tests.helpers import (
    FAMILY_EMAIL,
    FakeClock,
    create_account_client,
    create_client,
    create_profile,
    wait_until,
)
from tests.members import create_member
from tests.staff import sign_in_staff

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    database_name = f"alongside_pytest_{os.getpid()}"
    yield prepare_database(database_name)
    drop_database(database_name)


@pytest.fixture
def connection(database_url):
    """A direct connection to the database, which is emptied first."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name != "sync_epoch":
                connection.execute(f"DELETE FROM {table.name}")
        yield connection


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def settings(database_url, tmp_path):
    overrides = {"image_directory": tmp_path / "images"}
    return build_development_settings(database_url).model_copy(update=overrides)


@pytest.fixture
async def app(connection, settings, mailer, clock):
    app = create_app_with_stand_ins(settings, mailer, clock)
    yield app
    await app.state.context.database.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return create_client(app)


@pytest.fixture
async def family(app):
    """A client that is signed in to an account with a key."""
    return await create_account_client(app, FAMILY_EMAIL)


@pytest.fixture
async def other_family(app):
    return await create_account_client(app, "other@example.org")


@pytest.fixture
async def profile(family):
    return await create_profile(family)


@pytest.fixture
async def author(app):
    return await create_member(app)


@pytest.fixture
async def reader(app):
    return await create_member(app)


@pytest.fixture
async def chat(app, connect_socket):
    return await create_chat(app, connect_socket)


@pytest.fixture
async def editor(app):
    return await sign_in_staff(app, "editor")


@pytest.fixture
async def moderator(app):
    return await sign_in_staff(app, "moderator")


@pytest.fixture
async def offline_app():
    """An app whose database does not exist."""
    settings = build_development_settings(build_database_url("alongside_missing"))
    return create_app_with_stand_ins(settings)


@pytest.fixture
async def server_url(app):
    """Serves `app` on a loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=1))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(server_url):
    """Returns a function that opens a socket whose `events` lists (name, payload) pairs."""
    sockets = []

    async def connect(access_token):
        client = socketio.AsyncClient(reconnection=False)
        client.events = []
        client.on("*", lambda name, payload=None: client.events.append((name, payload)))
        sockets.append(client)
        await client.connect(server_url, auth={"token": access_token}, transports=["websocket"])
        return client

    yield connect
    for client in sockets:
        await client.disconnect()
