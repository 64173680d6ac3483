import re

import pytest

from app.auth.models import Account
from app.pages.router import format_delay
from tests.support.api import EMAIL, create_wrong_code, get_error


@pytest.fixture
def receive_deletion_code(client, clock, mailer):
    def receive_deletion_code():
        clock.advance_time(seconds=30)
        client.post("/account/delete", data={"email": EMAIL}).raise_for_status()
        return mailer.get_last_code()

    return receive_deletion_code


def confirm_deletion(client, code, email=EMAIL):
    return client.post("/account/delete/confirm", data={"email": email, "code": code})


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [
        ("/privacy", "Privacy"),
        ("/terms", "Terms of use"),
        ("/account/delete", "Delete your account"),
    ],
)
def test_serves_the_page(client, path, expected_title):
    assert f"<h1>{expected_title}</h1>" in client.get(path).text


def test_serves_every_asset_that_the_stylesheet_names(client):
    paths = re.findall(r"url\('(.+?)'\)", client.get("/static/site.css").text)

    assert {client.get(f"/static/{path}").status_code for path in paths} == {200}


def test_pages_cannot_be_framed(client):
    policy = client.get("/account/delete").headers["Content-Security-Policy"]

    assert "frame-ancestors 'none'" in policy


def test_shows_the_support_address_when_configured(start_api):
    client = start_api(support_email="help@example.com").client

    assert "mailto:help@example.com" in client.get("/privacy").text


def test_deletes_the_account_with_the_mailed_code(api, client, receive_deletion_code):
    token = api.sign_in()

    response = confirm_deletion(client, receive_deletion_code())

    assert "now deleted" in response.text
    assert api.get_entitlement(token).status_code == 401


def test_deletion_mail_states_its_purpose(receive_deletion_code, mailer):
    receive_deletion_code()

    assert "delete your Underfoot account" in mailer.mails[0].subject


def test_deletion_does_not_reveal_whether_an_account_exists(api, client, receive_deletion_code):
    api.sign_in()

    with_account = confirm_deletion(client, receive_deletion_code())
    without_account = confirm_deletion(client, receive_deletion_code())

    assert with_account.text == without_account.text


def test_wrong_code_keeps_the_account(api, client, database, receive_deletion_code):
    api.sign_in()

    response = confirm_deletion(client, create_wrong_code(receive_deletion_code()))

    assert "wrong or has expired" in response.text
    assert database.count_rows(Account) == 1


def test_sign_in_code_cannot_delete_an_account(api, client):
    assert confirm_deletion(client, api.receive_code()).status_code == 400


def test_deletion_code_cannot_sign_in(api, receive_deletion_code):
    assert get_error(api.verify_code(receive_deletion_code())) == (400, "invalid_code")


def test_form_shares_the_rate_limits_of_the_api(api, client):
    api.request_code()

    response = client.post("/account/delete", data={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "30")
    assert "Try again in 30 seconds." in response.text


def test_refused_resend_stays_on_the_code_form(client, receive_deletion_code):
    receive_deletion_code()

    response = client.post("/account/delete", data={"email": EMAIL, "is_resend": "true"})

    assert (response.status_code, 'name="code"' in response.text) == (429, True)


def test_form_explains_a_mail_failure(client, mailer):
    mailer.is_available = False

    assert "send the email" in client.post("/account/delete", data={"email": EMAIL}).text


def test_form_keeps_the_address_during_a_database_outage(client, database):
    with database.simulate_outage():
        response = client.post("/account/delete", data={"email": EMAIL})

    assert (response.status_code, f'value="{EMAIL}"' in response.text) == (503, True)


@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/account/delete", "email"),
        ("/account/delete/confirm", "email"),
        ("/account/delete/confirm", "code"),
    ],
)
def test_shows_invalid_input_again_as_text(client, path, field_name):
    response = client.post(path, data={"email": EMAIL, field_name: '"><b>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


@pytest.mark.parametrize(
    ("seconds", "expected_text"),
    [
        (1, "1 second"),
        (59, "59 seconds"),
        (60, "1 minute"),
        (61, "2 minutes"),
        (86_400, "24 hours"),
    ],
)
def test_rounds_a_delay_up_to_its_largest_unit(seconds, expected_text):
    assert format_delay(seconds) == expected_text
