from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from gustline.scheduler.service import Job, run_job_if_due

NOON = datetime(2026, 7, 15, 12, tzinfo=UTC)


def create_hourly_job(run):
    return Job(name="probe", interval=timedelta(hours=1), run=run)


def test_job_runs_once_per_interval(app, time_machine):
    runs = []
    for minutes in (5, 55, 65):
        time_machine.move_to(NOON + timedelta(minutes=minutes))
        run_job_if_due(app, create_hourly_job(runs.append))

    assert runs == [NOON, NOON + timedelta(hours=1)]


def test_simultaneous_polls_run_a_job_once(app, time_machine):
    time_machine.move_to(NOON)
    runs = []

    with ThreadPoolExecutor() as pool:
        list(pool.map(lambda _: run_job_if_due(app, create_hourly_job(runs.append)), range(8)))

    assert runs == [NOON]


def test_failed_run_is_repeated_by_the_next_poll(app, time_machine):
    time_machine.move_to(NOON)
    runs = []
    with pytest.raises(ZeroDivisionError):
        run_job_if_due(app, create_hourly_job(lambda _: 1 / 0))

    run_job_if_due(app, create_hourly_job(runs.append))

    assert runs == [NOON]
