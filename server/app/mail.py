"""Sends mail over SMTP."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from app.config import SmtpSettings
from app.errors import MailUnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._sender_domain = parseaddr(settings.smtp_from)[1].rpartition("@")[2]
        # Without an explicit context, smtplib verifies neither certificate nor host name.
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username and settings.smtp_password:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(self._build_message(mail), to_addrs=[mail.recipient])
        except OSError as error:  # Includes SMTPException, SSLError and TimeoutError.
            # The text of an SMTP reply is not logged, since it can quote the message.
            reply_code = (
                error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None
            )
            logger.error(
                "SMTP delivery failed: %s, reply code %s", type(error).__name__, reply_code
            )
            raise MailUnavailableError from None

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        if settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                settings.smtp_host,
                settings.smtp_port,
                local_hostname=self._sender_domain,
                timeout=settings.smtp_timeout_seconds,
                context=self._tls_context,
            )
        return smtplib.SMTP(
            settings.smtp_host,
            settings.smtp_port,
            local_hostname=self._sender_domain,
            timeout=settings.smtp_timeout_seconds,
        )

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message
