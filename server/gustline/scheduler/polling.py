"""Connects the jobs and the outbox to APScheduler."""

import logging
from collections.abc import Sequence
from functools import partial

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from gustline.outbox.service import deliver_outbox
from gustline.scheduler.service import Job, run_job_if_due

JOB_POLL_INTERVAL_SEC = 10
OUTBOX_POLL_INTERVAL_SEC = 1


def start_polling(scheduler: BaseScheduler, app: Flask, jobs: Sequence[Job]) -> None:
    # APScheduler warns whenever a poll is skipped because the previous one is still running, which is normal here.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # By default, a poll that waits more than 1 s for a thread is dropped, which would delay check-ins on a busy host.
    add_poll = partial(scheduler.add_job, trigger="interval", misfire_grace_time=None)
    for job in jobs:
        add_poll(run_job_if_due, args=[app, job], seconds=JOB_POLL_INTERVAL_SEC, name=job.name)
    add_poll(deliver_outbox, args=[app], seconds=OUTBOX_POLL_INTERVAL_SEC)
    scheduler.start()
