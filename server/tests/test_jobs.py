from datetime import timedelta

import pytest

from app.auth.codes import purge_old_codes
from app.auth.models import AccessToken, FailedAttempt, LoginCode
from app.auth.tokens import purge_expired_tokens
from app.entitlements.models import EntitlementRecord
from app.entitlements.service import expire_entitlements
from tests.support.concurrency import wait_until


@pytest.mark.parametrize(("minute_count", "expected_row_count"), [(59, 1), (60, 0)])
def test_purges_a_code_when_no_limit_counts_it(
    api, context, clock, database, minute_count, expected_row_count
):
    api.receive_code()
    clock.advance_time(minutes=minute_count)

    purge_old_codes(context)

    assert database.count_rows(LoginCode) == expected_row_count


@pytest.mark.parametrize(("hour_count", "expected_row_count"), [(23, 1), (24, 0)])
def test_purges_a_failed_attempt_after_a_day(
    api, context, clock, database, hour_count, expected_row_count
):
    api.submit_wrong_codes(api.receive_code(), 1)
    clock.advance_time(hours=hour_count)

    purge_old_codes(context)

    assert database.count_rows(FailedAttempt) == expected_row_count


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(179, 1), (180, 0)])
def test_purges_a_token_when_it_expires(
    api, context, clock, database, day_count, expected_row_count
):
    api.sign_in()
    clock.advance_time(days=day_count)

    purge_expired_tokens(context)

    assert database.count_rows(AccessToken) == expected_row_count


@pytest.mark.parametrize(("day_count", "expected_is_active"), [(None, True), (1, True), (0, False)])
def test_deactivates_only_an_expired_entitlement(
    api, context, clock, database, day_count, expected_is_active
):
    api.sign_in()
    database.grant_entitlement(None if day_count is None else clock.now + timedelta(day_count))

    expire_entitlements(context)

    assert database.get_values(EntitlementRecord.is_active) == [expected_is_active]


def test_running_app_schedules_every_job(api, start_api, clock, database):
    api.sign_in()
    database.grant_entitlement(clock.now + timedelta(days=1))
    clock.advance_time(days=180)

    start_api(job_interval_seconds=0.1)

    assert wait_until(lambda: database.count_rows(LoginCode) == 0)
    assert wait_until(lambda: database.count_rows(AccessToken) == 0)
    assert wait_until(lambda: database.get_values(EntitlementRecord.is_active) == [False])
