"""Keyed digests derived from the signing secret."""

import hmac
from ipaddress import IPv6Address, IPv6Network, ip_address

from app.config import Settings


def calculate_digest(settings: Settings, label: str, *values: str) -> bytes:
    """Return the HMAC-SHA256 of `values`. A distinct `label` separates each use of the secret."""
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.digest(key, "\0".join((label, *values)).encode(), "sha256")


def calculate_email_digest(settings: Settings, email: str) -> bytes:
    return calculate_digest(settings, "email", email)


def calculate_network_digest(settings: Settings, client_ip: str) -> bytes:
    return calculate_digest(settings, "network", get_client_network(client_ip))


def get_client_network(client_ip: str) -> str:
    """Return an IPv4 address, or the /64 of an IPv6 address, since one client owns a whole /64."""
    try:
        address = ip_address(client_ip)
    except ValueError:
        return client_ip
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
