import logging
from datetime import timedelta

import pytest

from app.entitlements.models import Plan
from tests.support.live import (
    connect_live,
    receive_close_code,
    receive_entitlement,
    serve_in_thread,
)


@pytest.fixture
def token(api):
    return api.sign_in()


@pytest.fixture
def websocket(live_port, token):
    """An authenticated connection whose first message has been read."""
    with connect_live(live_port, token) as websocket:
        receive_entitlement(websocket)
        yield websocket


def test_sends_the_current_entitlement_first(api, live_port, token):
    with connect_live(live_port, token) as websocket:
        assert receive_entitlement(websocket) == api.get_entitlement(token).json()


def test_pushes_a_grant(websocket, database):
    database.grant_entitlement()

    assert receive_entitlement(websocket)["plan"] == "yearly"


def test_pushes_a_revocation(websocket, database):
    database.grant_entitlement()
    receive_entitlement(websocket)

    database.revoke_entitlement()

    assert receive_entitlement(websocket)["active"] is False


def test_pushes_to_every_device_of_the_account(api, websocket, live_port, database):
    with connect_live(live_port, api.sign_in()) as second_websocket:
        receive_entitlement(second_websocket)

        database.grant_entitlement()

        assert receive_entitlement(websocket) == receive_entitlement(second_websocket)


def test_pushes_an_expiry_without_waiting_for_the_job(websocket, database, clock):
    database.grant_entitlement(clock.now + timedelta(seconds=0.2))
    receive_entitlement(websocket)

    clock.advance_time(seconds=1)

    assert receive_entitlement(websocket)["active"] is False


def test_does_not_push_the_change_of_another_account(api, websocket, database):
    api.sign_in("bob@example.com")
    database.grant_entitlement(plan=Plan.MONTHLY, email="bob@example.com")

    database.grant_entitlement(plan=Plan.YEARLY)

    assert receive_entitlement(websocket)["plan"] == "yearly"


def test_sends_nothing_when_another_device_signs_out(api, websocket):
    api.sign_out(api.sign_in())

    with pytest.raises(TimeoutError):
        websocket.recv(0.3)


def test_ignores_further_client_messages(websocket, database):
    websocket.send("ping")
    websocket.send(b"\x00")

    database.grant_entitlement()

    assert receive_entitlement(websocket)["active"] is True


def test_closes_on_sign_out(api, websocket, token):
    api.sign_out(token)

    assert receive_close_code(websocket) == 4401


def test_closes_on_account_deletion(api, websocket, token):
    api.delete_account(token)

    assert receive_close_code(websocket) == 4401


def test_closes_when_the_token_expires(live_port, token, clock):
    clock.advance_time(days=180, seconds=-0.2)
    with connect_live(live_port, token) as websocket:
        receive_entitlement(websocket)

        clock.advance_time(seconds=1)

        assert receive_close_code(websocket) == 4401


def test_refuses_a_revoked_token(api, live_port, token):
    api.sign_out(token)

    with connect_live(live_port, token) as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "message", ['{"token": "x"}', '{"token": 7}', r'{"token": "\ud800"}', "{}", "text", b"\xff"]
)
def test_refuses_a_first_message_without_a_valid_token(live_port, message):
    with connect_live(live_port) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_times_out_without_a_first_message_even_with_a_token_in_the_url(create_instance, token):
    with (
        serve_in_thread(create_instance(live_auth_timeout_seconds=0.1)) as port,
        connect_live(port, query=f"?token={token}") as websocket,
    ):
        assert receive_close_code(websocket) == 4408


def test_logs_no_error_when_clients_disconnect(create_instance, token, caplog):
    with serve_in_thread(create_instance()) as port:
        for first_token in (None, "not-a-token", token):
            with connect_live(port, first_token) as websocket:
                websocket.close()

    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []
