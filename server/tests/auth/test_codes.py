import secrets
from collections import Counter

import pytest
from passlib.hash import pbkdf2_sha256
from pydantic import SecretStr

from app.auth import service
from app.auth.models import AccessToken, FailedAttempt, LoginCode
from tests.support.api import EMAIL, create_wrong_code, get_error
from tests.support.concurrency import run_concurrently

INVALID_CODE = (400, "invalid_code")


def test_draws_six_digits_from_secrets_and_keeps_leading_zeros(api, monkeypatch):
    monkeypatch.setattr(secrets, "randbelow", {1_000_000: 42}.get)

    assert api.receive_code() == "000042"


def test_stores_a_passlib_hash_that_the_code_alone_does_not_match(api, database):
    code = api.receive_code()

    [code_hash] = database.get_values(LoginCode.code_hash)

    assert not pbkdf2_sha256.verify(code, code_hash)


def test_rejects_a_code_under_another_signing_secret(api, start_api):
    code = api.receive_code()
    other_api = start_api(signing_secret=SecretStr("another-signing-secret-0123456789"))

    assert get_error(other_api.verify_code(code)) == INVALID_CODE


@pytest.mark.parametrize("address", [EMAIL, "192.0.2.1"])
def test_stores_no_plain_address_with_a_code(api, database, address):
    api.receive_code()

    assert address not in repr(database.dump_rows())


def test_rejects_a_wrong_code(api):
    assert get_error(api.verify_code(create_wrong_code(api.receive_code()))) == INVALID_CODE


def test_rejects_a_code_that_was_never_requested(api):
    assert get_error(api.verify_code("123456")) == INVALID_CODE


def test_rejects_the_code_of_another_address(api):
    api.receive_code()
    other_code = api.receive_code("bob@example.com")

    assert get_error(api.verify_code(other_code)) == INVALID_CODE


def test_accepts_a_code_just_before_ten_minutes(api, clock):
    code = api.receive_code()
    clock.advance_time(minutes=9, seconds=59)

    assert api.verify_code(code).status_code == 200


def test_rejects_a_code_at_ten_minutes(api, clock):
    code = api.receive_code()
    clock.advance_time(minutes=10)

    assert get_error(api.verify_code(code)) == INVALID_CODE


def test_rejects_a_used_code(api):
    code = api.receive_code()
    api.verify_code(code)

    assert get_error(api.verify_code(code)) == INVALID_CODE


def test_rejects_a_superseded_code(api):
    old_code = api.receive_code()
    api.receive_code()

    assert get_error(api.verify_code(old_code)) == INVALID_CODE


def test_superseded_code_stays_invalid_after_the_newest_is_used(api):
    old_code = api.receive_code()
    api.sign_in()

    assert get_error(api.verify_code(old_code)) == INVALID_CODE


def test_accepts_the_code_on_the_fifth_attempt(api):
    code = api.receive_code()
    api.submit_wrong_codes(code, 4)

    assert api.verify_code(code).status_code == 200


def test_rejects_the_code_on_the_sixth_attempt(api):
    code = api.receive_code()
    api.submit_wrong_codes(code, 5)

    assert get_error(api.verify_code(code)) == INVALID_CODE


def test_code_stays_usable_when_sign_in_fails_midway(api, monkeypatch):
    code = api.receive_code()
    with monkeypatch.context() as patch:
        patch.setattr(service, "issue_token", lambda *arguments: 1 / 0)
        assert api.verify_code(code).status_code == 500

    assert api.verify_code(code).status_code == 200


def test_twenty_concurrent_verifications_yield_one_token(api, start_api, database):
    instances = [api, start_api()]
    code = api.receive_code()

    responses = run_concurrently(20, lambda index: instances[index % 2].verify_code(code))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 19}
    assert database.count_rows(AccessToken) == 1


def test_twenty_concurrent_guesses_get_five_attempts(api, start_api, database):
    instances = [api, start_api()]
    wrong_code = create_wrong_code(api.receive_code())

    run_concurrently(20, lambda index: instances[index % 2].verify_code(wrong_code))

    assert database.count_rows(FailedAttempt) == 5
