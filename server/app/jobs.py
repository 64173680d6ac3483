"""Scheduled maintenance. Each job is idempotent, so every instance runs all of them."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from app.auth.codes import purge_old_codes
from app.auth.tokens import purge_expired_tokens
from app.context import Context
from app.entitlements.service import expire_entitlements


def create_scheduler(context: Context) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in (purge_old_codes, purge_expired_tokens, expire_entitlements):
        scheduler.add_job(
            job,
            "interval",
            args=[context],
            seconds=context.settings.job_interval_seconds,
            misfire_grace_time=None,
        )
    return scheduler
