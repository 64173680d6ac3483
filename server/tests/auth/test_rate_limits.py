from collections import Counter

import pytest

from app.auth.digests import get_client_network
from tests.support.api import create_wrong_code, get_error
from tests.support.concurrency import run_concurrently


def get_retry_after(response):
    assert get_error(response) == (429, "rate_limited")
    return int(response.headers["Retry-After"])


def request_codes_for_distinct_addresses(api, code_count):
    for index in range(code_count):
        api.request_code(f"user{index}@example.com").raise_for_status()


def fail_ten_attempts(api):
    """Fail 4, 4 and 2 times, 30 s apart, and return the last code, which is still usable."""
    for attempt_count in (4, 4, 2):
        code = api.receive_code()
        api.submit_wrong_codes(code, attempt_count)
    return code


def test_refuses_a_second_code_within_thirty_seconds(api, clock):
    api.request_code()
    clock.advance_time(seconds=11.5)

    assert get_retry_after(api.request_code()) == 19


def test_allows_a_second_code_after_thirty_seconds(api, clock):
    api.request_code()
    clock.advance_time(seconds=30)

    assert api.request_code().status_code == 204


def test_limit_ignores_the_case_of_the_address(api):
    api.request_code("ada@example.com")

    assert get_retry_after(api.request_code(" ADA@example.com")) == 30


def test_refuses_a_sixth_code_until_the_first_is_an_hour_old(api):
    for _ in range(5):
        api.receive_code()

    assert get_retry_after(api.request_code()) == 3600 - 4 * 30


def test_allows_a_code_once_retry_after_has_passed(api, clock):
    for _ in range(5):
        api.receive_code()
    clock.advance_time(seconds=get_retry_after(api.request_code()))

    assert api.request_code().status_code == 204


def test_concurrent_requests_for_one_address_send_one_code(api, start_api, mailer):
    instances = [api, start_api("192.0.2.2")]

    run_concurrently(20, lambda index: instances[index % 2].request_code())

    assert len(mailer.mails) == 1


def test_refuses_the_right_code_after_ten_failed_attempts(api):
    code = fail_ten_attempts(api)

    assert get_retry_after(api.verify_code(code)) == 24 * 3600 - 2 * 30


def test_refuses_a_new_code_after_ten_failed_attempts(api):
    fail_ten_attempts(api)

    assert get_retry_after(api.request_code()) == 24 * 3600 - 2 * 30


def test_allows_sign_in_a_day_after_the_failed_attempts(api, clock):
    fail_ten_attempts(api)
    clock.advance_time(hours=24)

    assert api.verify_code(api.receive_code()).status_code == 200


def test_concurrent_guesses_stop_at_the_tenth_failed_attempt(api):
    for _ in range(2):
        api.submit_wrong_codes(api.receive_code(), 4)
    wrong_code = create_wrong_code(api.receive_code())

    responses = run_concurrently(20, lambda index: api.verify_code(wrong_code))

    assert Counter(response.status_code for response in responses) == {400: 2, 429: 18}


def test_attempts_without_a_usable_code_do_not_lock_the_address(api):
    api.submit_wrong_codes("123456", 12)

    assert api.verify_code(api.receive_code()).status_code == 200


def test_refuses_the_101st_code_from_one_ip_within_an_hour(api):
    request_codes_for_distinct_addresses(api, 100)

    assert get_retry_after(api.request_code()) == 3600


def test_ip_limit_leaves_other_ips_alone(api, start_api):
    request_codes_for_distinct_addresses(api, 100)

    assert start_api("192.0.2.2").request_code().status_code == 204


def test_concurrent_requests_stop_at_the_ip_limit(api, mailer):
    request_codes_for_distinct_addresses(api, 95)

    run_concurrently(20, lambda index: api.request_code(f"other{index}@example.com"))

    assert len(mailer.mails) == 100


@pytest.mark.parametrize(
    ("client_ip", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("unknown", "unknown"),
    ],
)
def test_groups_client_ips_by_network(client_ip, expected_network):
    assert get_client_network(client_ip) == expected_network


def test_reports_a_mail_failure(api, mailer):
    mailer.is_available = False

    assert get_error(api.request_code()) == (503, "mail_unavailable")


def test_mail_failures_do_not_use_up_the_limits(api, mailer):
    mailer.is_available = False
    for _ in range(100):
        api.request_code()
    mailer.is_available = True

    assert api.request_code().status_code == 204


def test_mail_failure_keeps_the_previous_code_valid(api, mailer, clock):
    code = api.receive_code()
    clock.advance_time(seconds=30)
    mailer.is_available = False
    api.request_code()

    assert api.verify_code(code).status_code == 200
