"""The mailer that the dev entry hands in."""

import os

from app.config import SmtpSettings
from app.mail import Mail, Mailer, SmtpMailer


class ConsoleMailer:
    """Prints the subject, which contains the code."""

    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)


def create_dev_mailer() -> Mailer:
    return SmtpMailer(SmtpSettings()) if os.environ.get("SMTP_HOST") else ConsoleMailer()
