"""A loopback SMTP server with STARTTLS, implicit TLS and AUTH PLAIN."""

import base64
import email
import email.policy
import socketserver
import ssl
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from threading import Thread

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec


@dataclass
class Delivery:
    recipients: list
    message: email.message.EmailMessage
    credentials: tuple | None
    is_encrypted: bool


def write_certificate(path, host="127.0.0.1"):
    """Write a self-signed certificate for the IP address `host`, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "Test SMTP server")])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(host))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)
    return path


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.reader = self.request.makefile("rb")
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            self.run_dialogue()
        self.reader.close()
        self.request.close()

    def send_reply(self, *lines):
        self.request.sendall("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(self.server.certificate_path)
        self.reader.close()
        self.request = context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def receive_message(self, recipients, credentials):
        self.send_reply("354 Send the message")
        data = b"".join(iter(self.reader.readline, b".\r\n"))
        message = email.message_from_bytes(data, policy=email.policy.default)
        is_encrypted = isinstance(self.request, ssl.SSLSocket)
        self.server.deliveries.append(Delivery(recipients, message, credentials, is_encrypted))
        if self.server.is_rejecting:
            self.send_reply(f"554 Rejected: {message['Subject']}")
        else:
            self.send_reply("250 Queued")

    def run_dialogue(self):
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 Ready")
        recipients, credentials = [], None
        while line := self.reader.readline().decode().strip():
            verb, _, argument = line.partition(" ")
            match verb.upper():
                case "EHLO":
                    extensions = ["250-STARTTLS"] if self.server.security == "starttls" else []
                    self.send_reply("250-Hello", *extensions, "250 AUTH PLAIN")
                case "STARTTLS":
                    self.send_reply("220 Start TLS")
                    self.start_tls()
                case "AUTH":
                    credentials = tuple(base64.b64decode(argument[6:]).decode().split("\0")[1:])
                    self.send_reply("235 Authenticated")
                case "RCPT":
                    recipients.append(argument[3:].strip("<>"))
                    self.send_reply("250 OK")
                case "DATA":
                    self.receive_message(recipients, credentials)
                case "QUIT":
                    self.send_reply("221 Bye")
                case _:
                    self.send_reply("250 OK")


@contextmanager
def run_smtp_server(security="none", certificate_path=None, is_rejecting=False):
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.security = security
        server.certificate_path = certificate_path
        server.is_rejecting = is_rejecting
        server.deliveries = []
        server.port = server.server_address[1]
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
