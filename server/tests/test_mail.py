import re

import pytest

from app.mail import MailUnavailableError, SmtpMailer
from dev.application import create_app_with_stand_ins
from tests.helpers import create_client
from tests.smtp_server import run_smtp_server


async def test_code_sent_over_smtp_signs_in(connection, settings, tmp_path):
    with run_smtp_server(tmp_path) as (smtp_settings, messages):
        app = create_app_with_stand_ins(settings, SmtpMailer(smtp_settings))
        client = create_client(app)
        await client.post("/auth/request-code", json={"email": "name@example.org"})

    [message] = messages
    code = re.search(r"\d{6}", message.get_content()).group()
    response = await client.post("/auth/verify", json={"email": message["To"], "code": code})
    await app.state.context.database.engine.dispose()
    assert response.status_code == 200


async def test_server_without_tls_receives_nothing(tmp_path, caplog):
    with (
        run_smtp_server(tmp_path, offers_tls=False) as (smtp_settings, messages),
        pytest.raises(MailUnavailableError),
    ):
        await SmtpMailer(smtp_settings).send_mail("name@example.org", "Subject", "Body")

    assert messages == []
    assert "name@example.org" not in caplog.text
