"""Connects the jobs and the outbox to APScheduler."""

import logging
from collections.abc import Sequence

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from gustline.outbox.service import deliver_outbox
from gustline.scheduler.service import Job, run_job_if_due

JOB_POLL_INTERVAL_SEC = 10
OUTBOX_POLL_INTERVAL_SEC = 1


def start_polling(scheduler: BaseScheduler, app: Flask, jobs: Sequence[Job]) -> None:
    # APScheduler warns whenever a poll is skipped because the previous one is still running, which is normal here.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    for job in jobs:
        scheduler.add_job(run_job_if_due, "interval", [app, job], seconds=JOB_POLL_INTERVAL_SEC, name=job.name)
    scheduler.add_job(deliver_outbox, "interval", [app], seconds=OUTBOX_POLL_INTERVAL_SEC)
    scheduler.start()
