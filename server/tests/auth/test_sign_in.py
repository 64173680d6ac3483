import pytest

from app.auth.models import Account
from tests.support.api import EMAIL, create_wrong_code, get_error


def test_mails_the_code_to_the_address(api, mailer):
    response = api.request_code()

    assert (response.status_code, response.content) == (204, b"")
    assert [mail.recipient for mail in mailer.mails] == [EMAIL]


def test_returns_a_token_for_the_user_id(api):
    body = api.verify_code(api.receive_code()).json()

    assert api.get_entitlement(body["token"]).json()["userId"] == body["userId"]


def test_creates_no_account_before_verification(api, database):
    api.request_code()

    assert database.count_rows(Account) == 0


def test_trims_the_address_and_ignores_its_case(api, database):
    code = api.receive_code("  Ada@Example.COM\n")

    api.verify_code(code, "ADA@example.com ")

    assert database.get_values(Account.email) == [EMAIL]


def test_second_sign_in_returns_the_same_account(api):
    first_user_id = api.verify_code(api.receive_code()).json()["userId"]

    second_user_id = api.verify_code(api.receive_code()).json()["userId"]

    assert second_user_id == first_user_id


def test_mails_an_international_domain_in_ascii(api, mailer):
    api.request_code("ada@bücher.example.com")

    assert mailer.mails[0].recipient == "ada@xn--bcher-kva.example.com"


def test_ignores_whitespace_in_the_code(api):
    code = api.receive_code()

    assert api.verify_code(f" {code[:3]} {code[3:]}").status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example",
        "Ada <ada@example.com>",
        "ada@example.com, bob@example.com",
        "ada@example.com\r\nBcc: bob@example.com",
        "ada\0@example.com",
        "=?utf-8?q?bob?=@example.com",
        "a" * 250 + "@example.com",
        None,
        7,
    ],
)
def test_rejects_a_malformed_address(api, email):
    assert get_error(api.request_code(email)) == (422, "invalid_request")


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦", 123456])
def test_rejects_a_malformed_code(api, code):
    assert get_error(api.verify_code(code)) == (422, "invalid_request")


def test_request_does_not_reveal_whether_an_account_exists(api, clock):
    api.sign_in()
    clock.advance_time(seconds=30)

    known, unknown = api.request_code(), api.request_code("bob@example.com")

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


def test_wrong_code_does_not_reveal_whether_an_account_exists(api):
    api.sign_in()

    known, unknown = (
        api.verify_code(create_wrong_code(api.receive_code(email)), email)
        for email in (EMAIL, "bob@example.com")
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_from_one_instance_signs_in_on_another(api, start_api):
    code = api.receive_code()

    assert start_api().verify_code(code).status_code == 200
