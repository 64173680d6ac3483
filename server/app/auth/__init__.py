"""Sign-in by email code, access tokens and accounts."""
