"""Stand-ins that the tests hand to the app factory."""

import re
from datetime import UTC, datetime, timedelta

from app.errors import MailUnavailableError


def extract_code(text):
    return re.search(r"\b[0-9]{6}\b", text).group()


class FakeClock:
    """Starts at the real time, because PyJWT checks `exp` against the system clock."""

    def __init__(self):
        self.now = datetime.now(UTC).replace(microsecond=0)

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.mails = []
        self.is_available = True

    def send_mail(self, mail):
        if not self.is_available:
            raise MailUnavailableError
        self.mails.append(mail)

    def get_last_code(self):
        return extract_code(self.mails[-1].body)
