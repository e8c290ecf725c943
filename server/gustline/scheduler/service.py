"""Runs each feature's `jobs.JOBS` once per interval, however many processes poll."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from flask import Flask
from sqlalchemy.dialects.postgresql import insert

from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.features import import_feature_modules
from gustline.scheduler.models import JobClaim

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Job:
    """`run` receives the start of the current interval. Only its database effects happen exactly once."""

    name: str
    interval: timedelta
    run: Callable[[datetime], object]


def list_jobs() -> list[Job]:
    return [job for module in import_feature_modules("jobs") for job in module.JOBS]


def run_job_if_due(app: Flask, job: Job) -> None:
    """The claim and the job share a transaction, so the next poll repeats a run that failed."""
    now = get_now()
    scheduled_at = now - (now - _EPOCH) % job.interval
    with open_transaction(app):
        if _claim_interval(job_name=job.name, scheduled_at=scheduled_at):
            job.run(scheduled_at)


def _claim_interval(*, job_name: str, scheduled_at: datetime) -> bool:
    statement = (
        insert(JobClaim)
        .values(job_name=job_name, scheduled_at=scheduled_at)
        .on_conflict_do_update(
            index_elements=[JobClaim.job_name],
            set_={"scheduled_at": scheduled_at},
            where=JobClaim.scheduled_at < scheduled_at,
        )
        .returning(JobClaim.job_name)
    )
    return get_db().scalar(statement) is not None
