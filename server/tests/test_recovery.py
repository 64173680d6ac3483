from sqlalchemy import update

from app.entitlements.models import EntitlementRecord
from dev.databases import terminate_connections
from tests.support.api import get_error
from tests.support.concurrency import wait_until
from tests.support.live import connect_live, receive_close_code, receive_entitlement


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_during_an_outage(client, database):
    with database.simulate_outage():
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_outage_is_not_reported_as_a_revoked_token(api, database):
    token = api.sign_in()

    with database.simulate_outage():
        assert get_error(api.get_entitlement(token)) == (503, "service_unavailable")


def test_first_request_succeeds_after_connections_are_lost(api, database):
    token = api.sign_in()
    assert terminate_connections(database.url) > 0

    assert api.get_entitlement(token).status_code == 200


def test_instance_started_during_an_outage_recovers(start_api, database):
    with database.simulate_outage():
        api = start_api()
        assert api.request_code().status_code == 503

    assert api.request_code().status_code == 204


def test_live_connection_receives_changes_after_connections_are_lost(api, live_port, database):
    with connect_live(live_port, api.sign_in()) as websocket:
        receive_entitlement(websocket)
        terminate_connections(database.url)

        database.grant_entitlement()

        assert receive_entitlement(websocket)["active"] is True


def test_live_connection_catches_up_on_a_lost_notification(api, live_port, database):
    token = api.sign_in()
    database.grant_entitlement()
    with connect_live(live_port, token) as websocket:
        receive_entitlement(websocket)
        with database.engine.begin() as connection:
            connection.execute(update(EntitlementRecord).values(is_active=False))

        assert wait_until(lambda: terminate_connections(database.url, "LISTEN %") > 0)

        assert receive_entitlement(websocket)["active"] is False


def test_live_connection_is_told_to_retry_during_an_outage(api, live_port, database):
    token = api.sign_in()

    with database.simulate_outage(), connect_live(live_port, token) as websocket:
        assert receive_close_code(websocket) == 1013
