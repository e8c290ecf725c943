"""Fills a development database. Each step runs in a transaction of its own and is safe to repeat."""

from collections.abc import Callable

from flask import Flask

from dev.demo_riders import seed_demo_riders
from dev.demo_spots import seed_starter_spots
from gustline.database import open_transaction
from gustline.scheduler.service import Job

SEED_STEPS: list[Callable[[], None]] = [
    seed_demo_riders,
    seed_starter_spots,
]


# These run beside the release jobs, to keep the demo data current.
DEV_JOBS: list[Job] = []


def seed_database(app: Flask) -> None:
    for run_step in SEED_STEPS:
        with open_transaction(app):
            run_step()
