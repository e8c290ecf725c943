"""Fills a development database. Each step runs in a transaction of its own and is safe to repeat."""

from collections.abc import Callable
from datetime import timedelta

from flask import Flask

from dev.demo_reviews import seed_demo_reviews
from dev.demo_riders import seed_demo_riders
from dev.demo_spots import seed_starter_spots
from dev.demo_stations import refresh_demo_readings, seed_demo_stations
from dev.demo_weather import refresh_demo_forecast
from gustline.database import open_transaction
from gustline.scheduler.service import Job

SEED_STEPS: list[Callable[[], None]] = [
    seed_demo_riders,
    seed_starter_spots,
    seed_demo_reviews,
    refresh_demo_forecast,
    seed_demo_stations,
    refresh_demo_readings,
]


# These run beside the release jobs, to keep the demo data current.
DEV_JOBS: list[Job] = [
    Job(name="refresh_demo_forecast", interval=timedelta(hours=1), run=lambda _: refresh_demo_forecast()),
    Job(name="refresh_demo_readings", interval=timedelta(minutes=5), run=lambda _: refresh_demo_readings()),
]


def seed_database(app: Flask) -> None:
    for run_step in SEED_STEPS:
        with open_transaction(app):
            run_step()
