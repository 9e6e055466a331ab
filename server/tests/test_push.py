from uuid import uuid4

import pytest
from sqlalchemy import select

from app.accounts.models import Account
from app.push.jobs import JOBS
from app.push_gateway import PushPayload
from app.scheduler import run_job
from tests.helpers import sign_in, wait_until

TOKEN = "installation-token-1"
PAYLOAD = PushPayload(type="chat_message", conversation_id=uuid4())


async def register_token(client, token=TOKEN):
    (await client.put("/push/token", json={"token": token})).raise_for_status()


async def send_alert(context):
    async with context.database.open_transaction() as session:
        query = select(Account.id).where(Account.email == "family@example.org")
        account_id = await session.scalar(query)
        await context.push_gateway.send(session, context, account_id, PAYLOAD)


def list_deliveries(connection):
    return connection.execute("SELECT id, attempt_count FROM push_deliveries").fetchall()


@pytest.fixture(name="registered_family")
async def register_family(family):
    await register_token(family)
    return family


async def test_registration_reaches_the_gateway(family, context):
    await register_token(family)

    assert list(context.push_gateway.registered_tokens) == [TOKEN]


async def test_registration_needs_a_session(client):
    assert (await client.put("/push/token", json={"token": TOKEN})).status_code == 401


@pytest.mark.parametrize("token", ["", "null-byte-in-token\0"])
async def test_malformed_token_is_refused(family, token):
    assert (await family.put("/push/token", json={"token": token})).status_code == 422


async def test_alert_reaches_only_the_accounts_installations(
    registered_family, other_family, context, connect_socket
):
    await register_token(other_family, "installation-token-2")
    other_socket = await connect_socket(other_family.tokens["accessToken"])
    socket = await connect_socket(registered_family.tokens["accessToken"])

    await send_alert(context)

    await wait_until(lambda: socket.events)
    [(name, event)] = socket.events
    assert (name, event["payload"]) == (
        "push:alert",
        PAYLOAD.model_dump(mode="json", by_alias=True),
    )
    assert other_socket.events == []


async def test_missed_alert_is_retried(registered_family, context, clock, connect_socket):
    await send_alert(context)
    socket = await connect_socket(registered_family.tokens["accessToken"])
    clock.advance_time(seconds=30)

    await run_job(context, JOBS[0])

    await wait_until(lambda: socket.events)
    assert [name for name, _ in socket.events] == ["push:alert"]


async def test_retry_waits_for_the_backoff(registered_family, context, clock, connection):
    await send_alert(context)

    for _ in range(2):
        clock.advance_time(seconds=30)
        await run_job(context, JOBS[0])

    assert [attempt_count for _, attempt_count in list_deliveries(connection)] == [2]


async def test_alert_is_deleted_after_its_eighth_attempt(
    registered_family, context, clock, connection
):
    await send_alert(context)
    delivery_counts = []

    for _ in range(7):
        clock.advance_time(hours=1)
        await run_job(context, JOBS[0])
        delivery_counts.append(len(list_deliveries(connection)))

    assert delivery_counts == [1] * 6 + [0]


async def test_acknowledged_alert_is_deleted(registered_family, context, connection):
    await send_alert(context)
    [(alert_id, _)] = list_deliveries(connection)

    await registered_family.delete(f"/push/alerts/{alert_id}")

    assert list_deliveries(connection) == []


async def test_another_account_cannot_acknowledge_an_alert(
    registered_family, other_family, context, connection
):
    await send_alert(context)
    [(alert_id, _)] = list_deliveries(connection)

    await other_family.delete(f"/push/alerts/{alert_id}")

    assert len(list_deliveries(connection)) == 1


async def test_equal_alerts_collapse_into_one(registered_family, context, connection):
    for _ in range(3):
        await send_alert(context)

    assert len(list_deliveries(connection)) == 1


async def test_new_sign_in_takes_over_the_token(app, registered_family, context, connection):
    await register_token(await sign_in(app, "family@example.org"))

    await send_alert(context)

    assert len(list_deliveries(connection)) == 1


async def test_signed_out_installation_is_not_alerted(registered_family, context, connection):
    await registered_family.post("/auth/sign-out")

    await send_alert(context)

    assert list_deliveries(connection) == []
