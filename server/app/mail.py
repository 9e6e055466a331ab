import logging
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.config import SmtpSettings
from app.errors import ApiError

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    """The SMTP server did not accept the message."""

    status_code = 503
    code = "mail_unavailable"


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    """Sends over TLS only: a server without STARTTLS is an error, never a plaintext fallback."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.implicit_tls,
                start_tls=not settings.implicit_tls,
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's text can hold the recipient, so only its class is logged.
            logger.error("SMTP delivery failed with %s", type(error).__name__)
            raise MailUnavailableError from None
