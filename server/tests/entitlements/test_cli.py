from datetime import UTC, datetime, timedelta

import pytest

from app.cli import main
from tests.support.api import EMAIL
from tests.support.live import connect_live, receive_entitlement


@pytest.fixture(autouse=True)
def set_database_url(clear_environment, database, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database.url.render_as_string(hide_password=False))


def test_grants_a_complimentary_plan_without_expiry_by_default(api):
    token = api.sign_in()

    main(["grant", " ADA@example.com"])

    body = api.get_entitlement(token).json()
    assert (body["active"], body["plan"], body["expiresAt"]) == (True, "complimentary", None)


def test_grants_for_a_number_of_days(api):
    token = api.sign_in()

    main(["grant", EMAIL, "--days", "30"])

    expires_at = datetime.fromisoformat(api.get_entitlement(token).json()["expiresAt"])
    assert round((expires_at - datetime.now(UTC)) / timedelta(days=1)) == 30


def test_grant_replaces_a_revoked_entitlement(api):
    token = api.sign_in()
    main(["grant", EMAIL])
    main(["revoke", EMAIL])

    main(["grant", EMAIL, "--plan", "monthly"])

    assert api.get_entitlement(token).json()["plan"] == "monthly"


def test_grant_reaches_a_live_connection(api, live_port):
    with connect_live(live_port, api.sign_in()) as websocket:
        receive_entitlement(websocket)

        main(["grant", EMAIL])

        assert receive_entitlement(websocket)["active"] is True


def test_revokes_an_entitlement(api, database):
    token = api.sign_in()
    database.grant_entitlement()

    main(["revoke", EMAIL])

    assert api.get_entitlement(token).json()["active"] is False


def test_reports_that_there_is_nothing_to_revoke(api, capsys):
    api.sign_in()

    main(["revoke", EMAIL])

    assert capsys.readouterr().out == f"{EMAIL} has no active entitlement.\n"


def test_refuses_an_address_without_an_account():
    with pytest.raises(SystemExit, match="No account has the email"):
        main(["grant", EMAIL])


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["ada"], "argument email"),
        ([EMAIL, "--days", "0"], "between 1 and 36500, got 0"),
        ([EMAIL, "--days", "9999999"], "between 1 and 36500, got 9999999"),
        ([EMAIL, "--plan", "free"], "argument --plan"),
    ],
)
def test_explains_an_invalid_argument(arguments, expected_message, capsys):
    with pytest.raises(SystemExit):
        main(["grant", *arguments])

    assert expected_message in capsys.readouterr().err


def test_explains_an_unreachable_database(database):
    with database.simulate_outage(), pytest.raises(SystemExit, match="Cannot reach the database"):
        main(["grant", EMAIL])
