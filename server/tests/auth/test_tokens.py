import jwt
import pytest

from app.auth.tokens import derive_token_key
from tests.support.api import EMAIL, get_error

UNAUTHORIZED = (401, "unauthorized")


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/entitlement"),
        ("POST", "/entitlement/restore"),
        ("POST", "/auth/signout"),
        ("DELETE", "/account"),
    ],
)
@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_requires_a_valid_bearer_token(client, method, path, authorization):
    response = client.request(method, path, headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


def test_rejects_a_token_signed_with_another_key(api):
    token = jwt.encode(read_claims(api.sign_in()), "k" * 32, "HS256")

    assert get_error(api.get_entitlement(token)) == UNAUTHORIZED


def test_rejects_an_unsigned_token(api):
    token = jwt.encode(read_claims(api.sign_in()), None, "none")

    assert get_error(api.get_entitlement(token)) == UNAUTHORIZED


@pytest.mark.filterwarnings("ignore::jwt.warnings.InsecureKeyLengthWarning")
def test_rejects_another_algorithm_with_the_right_key(api, settings):
    token = jwt.encode(read_claims(api.sign_in()), derive_token_key(settings), "HS512")

    assert get_error(api.get_entitlement(token)) == UNAUTHORIZED


def test_rejects_a_token_without_an_expiry(api, settings):
    claims = read_claims(api.sign_in())
    del claims["exp"]

    response = api.get_entitlement(jwt.encode(claims, derive_token_key(settings), "HS256"))

    assert get_error(response) == UNAUTHORIZED


def test_rejects_a_token_whose_exp_claim_has_passed(api, clock):
    clock.advance_time(days=-181)

    assert get_error(api.get_entitlement(api.sign_in())) == UNAUTHORIZED


@pytest.mark.parametrize(("day_count", "expected_status"), [(179, 200), (180, 401)])
def test_token_lasts_180_days(api, clock, day_count, expected_status):
    token = api.sign_in()
    clock.advance_time(days=day_count)

    assert api.get_entitlement(token).status_code == expected_status


def test_sign_out_revokes_the_token_on_every_instance(api, start_api):
    token = api.sign_in()

    assert api.sign_out(token).status_code == 204
    assert get_error(start_api().get_entitlement(token)) == UNAUTHORIZED


def test_sign_out_keeps_other_devices_signed_in(api):
    first_token, second_token = api.sign_in(), api.sign_in()

    api.sign_out(first_token)

    assert api.get_entitlement(second_token).status_code == 200


def test_account_deletion_revokes_every_token(api):
    first_token, second_token = api.sign_in(), api.sign_in()

    assert api.delete_account(first_token).status_code == 204
    assert get_error(api.get_entitlement(second_token)) == UNAUTHORIZED


def test_account_deletion_leaves_no_address_behind(api, database):
    api.delete_account(api.sign_in())

    assert EMAIL not in repr(database.dump_rows())


def test_account_deletion_removes_the_entitlement(api, database):
    token = api.sign_in()
    database.grant_entitlement()

    api.delete_account(token)

    assert api.get_entitlement(api.sign_in()).json()["active"] is False


def test_account_deletion_keeps_other_accounts(api):
    other_token = api.sign_in("bob@example.com")

    api.delete_account(api.sign_in())

    assert api.get_entitlement(other_token).status_code == 200


def test_account_deletion_does_not_reset_the_rate_limits(api):
    api.delete_account(api.sign_in())

    assert api.request_code().status_code == 429
