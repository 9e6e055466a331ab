"""Runs the production entry point in real processes, with real SMTP and Redis servers."""

import asyncio
import os
import re
import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from types import SimpleNamespace

import pytest
import socketio
from httpx import AsyncClient

from app.main import JOBS
from dev.router import router as development_router
from dev.staff_logins import router as staff_login_router
from tests.chat import emit_message, open_conversation
from tests.helpers import build_key, create_profile, wait_until
from tests.members import join_community
from tests.smtp_server import find_free_port, run_smtp_server

SERVER_DIRECTORY = Path(__file__).parent.parent
SERVE_COMMAND = [
    sys.executable,
    "-m",
    "uvicorn",
    "--factory",
    "app.production:create_production_app",
]
START_TIMEOUT_SECONDS = 90


@contextmanager
def run_process(command, log_path, environment=None):
    with log_path.open("w") as log:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log
        )
    try:
        yield process
    finally:
        process.kill()
        process.wait()


@pytest.fixture(name="deployment")
async def start_two_workers(connection, database_url, tmp_path):
    with ExitStack() as stack:
        smtp_settings, messages = stack.enter_context(run_smtp_server(tmp_path))
        redis_port = find_free_port()
        redis_command = [
            "redis-server",
            "--bind",
            "127.0.0.1",
            "--port",
            str(redis_port),
            "--save",
            "",
        ]
        stack.enter_context(run_process(redis_command, tmp_path / "redis.log"))
        environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "IMAGE_DIRECTORY": str(tmp_path / "images"),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SMTP_HOST": smtp_settings.host,
            "SMTP_PORT": str(smtp_settings.port),
            "SMTP_SENDER": smtp_settings.sender,
            "SMTP_CA_FILE": smtp_settings.ca_file,
        }
        ports = [find_free_port(), find_free_port()]
        for port in ports:
            command = [*SERVE_COMMAND, f"--port={port}"]
            stack.enter_context(run_process(command, tmp_path / f"{port}.log", environment))

        def read_logs():
            return "".join((tmp_path / f"{port}.log").read_text() for port in ports)

        await wait_until(lambda: read_logs().count("Uvicorn running") == 2, START_TIMEOUT_SECONDS)
        urls = [f"http://127.0.0.1:{port}" for port in ports]
        yield SimpleNamespace(urls=urls, messages=messages, read_logs=read_logs)


async def sign_in_by_mail(deployment, email, worker_index=0):
    client = AsyncClient(base_url=deployment.urls[worker_index], timeout=30)
    (await client.post("/auth/request-code", json={"email": email})).raise_for_status()
    client.code = re.search(r"\d{6}", deployment.messages[-1].get_content()).group()
    response = await client.post("/auth/verify", json={"email": email, "code": client.code})
    client.tokens = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {client.tokens['accessToken']}"
    await client.put("/account/key", json=build_key())
    return client


@pytest.fixture(name="open_socket")
async def provide_socket_opener(deployment):
    sockets = []

    async def open_socket(client, worker_index):
        socket = socketio.AsyncClient(reconnection=False)
        socket.events = {}
        socket.on("*", lambda name, payload=None: socket.events.update({name: payload}))
        sockets.append(socket)
        auth = {"token": client.tokens["accessToken"]}
        await socket.connect(
            deployment.urls[worker_index], auth=auth, transports=["websocket"], wait_timeout=30
        )
        # A worker subscribes to Redis in the background, after its first connection.
        await asyncio.sleep(1)
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect()


async def test_user_signs_in_and_the_logs_hold_no_credential(deployment):
    client = await sign_in_by_mail(deployment, "name@example.org")

    assert (await client.get("/account/key")).status_code == 200
    credentials = [
        "name@example.org",
        client.code,
        client.tokens["accessToken"],
        client.tokens["refreshToken"],
    ]
    assert [value for value in credentials if value in deployment.read_logs()] == []


async def test_no_test_login_or_development_route_is_served(deployment):
    client = AsyncClient(base_url=deployment.urls[0], timeout=30)
    routes = [*development_router.routes, *staff_login_router.routes]
    requests = [(method, route.path) for route in routes for method in route.methods]

    statuses = {(await client.request(*request)).status_code for request in requests}

    assert statuses == {404}


async def test_sync_changed_crosses_between_workers(deployment, open_socket):
    client = await sign_in_by_mail(deployment, "name@example.org", worker_index=0)
    socket = await open_socket(client, worker_index=1)

    await create_profile(client)

    await wait_until(lambda: "sync:changed" in socket.events)
    assert socket.events["sync:changed"] == {"revision": 1}


async def test_chat_crosses_between_workers(deployment, open_socket):
    sender = await join_community(await sign_in_by_mail(deployment, "sender@example.org"))
    recipient = await join_community(await sign_in_by_mail(deployment, "recipient@example.org"))
    sender_socket = await open_socket(sender.client, worker_index=0)
    recipient_socket = await open_socket(recipient.client, worker_index=1)

    ack = await emit_message(sender_socket, await open_conversation(sender, recipient))

    await wait_until(lambda: "message:new" in recipient_socket.events)
    assert recipient_socket.events["message:new"] == ack["message"]


async def test_sign_out_disconnects_a_socket_on_the_other_worker(deployment, open_socket):
    client = await sign_in_by_mail(deployment, "name@example.org", worker_index=0)
    socket = await open_socket(client, worker_index=1)

    await client.post("/auth/sign-out")

    await wait_until(lambda: not socket.connected)


async def test_each_job_runs_once_with_two_workers(deployment):
    def count_runs():
        return [deployment.read_logs().count(f"Ran job {job.name}\n") for job in JOBS]

    await wait_until(lambda: all(count_runs()), START_TIMEOUT_SECONDS)
    await asyncio.sleep(3)

    assert count_runs() == [1] * len(JOBS)


def test_server_refuses_to_start_without_a_secret(database_url):
    environment = {"DATABASE_URL": database_url}

    result = subprocess.run(
        SERVE_COMMAND,
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "secret_key" in result.stderr
