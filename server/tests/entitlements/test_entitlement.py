from datetime import UTC, datetime, timedelta

from benchmarks.queries import count_entitlement_queries
from tests.support.api import create_headers


def test_new_account_has_the_free_plan(api, clock):
    sign_in = api.verify_code(api.receive_code()).json()

    assert api.get_entitlement(sign_in["token"]).json() == {
        "userId": sign_in["userId"],
        "active": False,
        "plan": "free",
        "expiresAt": None,
        "checkedAt": clock.now.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
    }


def test_returns_a_granted_plan(api, database):
    token = api.sign_in()
    database.grant_entitlement()

    body = api.get_entitlement(token).json()

    assert (body["active"], body["plan"], body["expiresAt"]) == (True, "yearly", None)


def test_returns_the_expiry_in_utc_whatever_the_database_time_zone(start_api, database):
    url = database.url.update_query_dict({"options": "-c timezone=Asia/Tokyo"})
    api = start_api(database_url=url)
    token = api.sign_in()
    database.grant_entitlement(datetime(2099, 3, 1, 12, 30, tzinfo=UTC))

    assert api.get_entitlement(token).json()["expiresAt"] == "2099-03-01T12:30:00.000Z"


def test_checks_the_expiry_on_read_without_the_job(api, database, clock):
    token = api.sign_in()
    database.grant_entitlement(clock.now + timedelta(days=1))
    clock.advance_time(days=1)

    body = api.get_entitlement(token).json()

    assert (body["active"], body["plan"], body["expiresAt"]) == (False, "free", None)


def test_does_not_return_the_entitlement_of_another_account(api, database):
    api.sign_in()
    database.grant_entitlement()

    assert api.get_entitlement(api.sign_in("bob@example.com")).json()["active"] is False


def test_restores_premium_on_a_new_device(api, client, database):
    api.sign_in()
    database.grant_entitlement()

    response = client.post("/entitlement/restore", headers=create_headers(api.sign_in()))

    assert response.json()["active"] is True


def test_restore_grants_nothing(api, client):
    response = client.post(
        "/entitlement/restore",
        headers=create_headers(api.sign_in()),
        json={"active": True, "plan": "yearly"},
    )

    assert response.json()["active"] is False


def test_reads_the_entitlement_in_two_queries(api, settings):
    assert count_entitlement_queries(settings, api.sign_in()) == 2
