import email
import email.policy
import socket
import ssl
from contextlib import contextmanager

import trustme
from aiosmtpd.controller import Controller

from app.config import SmtpSettings


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(directory, *, offers_tls=True):
    """Yield the settings of a loopback SMTP server and the list of messages it receives."""
    messages = []

    class Handler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
            messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
            return "250 OK"

    authority = trustme.CA()
    ca_file = str(directory / "ca.pem")
    authority.cert_pem.write_to_path(ca_file)
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    port = find_free_port()
    controller = Controller(
        Handler(), "127.0.0.1", port, tls_context=tls_context if offers_tls else None
    )
    controller.start()
    try:
        sender = "Alongside <codes@example.org>"
        yield SmtpSettings(host="127.0.0.1", port=port, sender=sender, ca_file=ca_file), messages
    finally:
        controller.stop()
