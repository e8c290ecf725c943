from typing import cast

from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask, current_app
from flask.cli import AppGroup
from werkzeug.local import LocalProxy

from gustline.garbage_collection import configure_garbage_collector
from gustline.scheduler.polling import start_polling
from gustline.scheduler.service import list_jobs

commands = AppGroup("jobs", help="Run the background work.")


@commands.command("run")
def run_jobs() -> None:
    """Run the scheduled jobs and send mail and push messages until stopped. Several copies may run."""
    app = cast(LocalProxy[Flask], current_app)._get_current_object()
    configure_garbage_collector()
    start_polling(BlockingScheduler(timezone="UTC"), app, list_jobs())
