"""Calls the API the way the app does."""

EMAIL = "ada@example.com"


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def get_error(response):
    """Return the status and error code of a response that must have the ErrorResponse shape."""
    body = response.json()
    assert set(body) == {"code", "message"}
    return response.status_code, body["code"]


class Api:
    def __init__(self, client, mailer, clock):
        self.client = client
        self.mailer = mailer
        self.clock = clock

    def request_code(self, email=EMAIL):
        return self.client.post("/auth/request-code", json={"email": email})

    def receive_code(self, email=EMAIL):
        """Wait out the resend interval, request a code and return it."""
        self.clock.advance_time(seconds=30)
        self.request_code(email).raise_for_status()
        return self.mailer.get_last_code()

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def submit_wrong_codes(self, code, attempt_count):
        for _ in range(attempt_count):
            assert self.verify_code(create_wrong_code(code)).status_code == 400

    def sign_in(self, email=EMAIL):
        return self.verify_code(self.receive_code(email), email).json()["token"]

    def sign_out(self, token):
        return self.client.post("/auth/signout", headers=create_headers(token))

    def delete_account(self, token):
        return self.client.delete("/account", headers=create_headers(token))

    def get_entitlement(self, token):
        return self.client.get("/entitlement", headers=create_headers(token))
