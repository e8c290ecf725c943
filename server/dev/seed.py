"""Fills a development database. Each step runs in a transaction of its own and is safe to repeat."""

from collections.abc import Callable

from flask import Flask

from gustline.database import open_transaction

SEED_STEPS: list[Callable[[], None]] = []


def seed_database(app: Flask) -> None:
    for run_step in SEED_STEPS:
        with open_transaction(app):
            run_step()
