"""Runs the development server: `python -m dev [--port PORT] [--temporary-database]`."""

import logging
import os
import signal
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from uuid import uuid4

import click
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.exc import OperationalError, ProgrammingError
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.databases import build_database_url, create_database_if_missing, drop_database, get_dev_database_url
from dev.demo_live_rides import DEMO_LIVE_JOB
from dev.seed import DEV_JOBS, seed_database
from gustline.migration.service import upgrade_database
from gustline.scheduler.polling import start_polling
from gustline.scheduler.service import list_jobs


@click.command()
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000)
@click.option("--temporary-database", is_flag=True, help="Use a new database and media directory, deleted on exit.")
@click.option("--log-requests", is_flag=True)
def run_dev_server(host: str, port: int, temporary_database: bool, log_requests: bool) -> None:
    logging.basicConfig(level=logging.WARNING, format="%(name)s: %(message)s")
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    logging.getLogger("gustline").setLevel(logging.INFO if log_requests else logging.WARNING)
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    database_url = build_database_url(f"gustline_e2e_{uuid4().hex}") if temporary_database else get_dev_database_url()
    with ExitStack() as cleanup:
        _create_database(database_url)
        if temporary_database:
            cleanup.callback(drop_database, database_url)
            os.environ["MEDIA_DIRECTORY"] = cleanup.enter_context(TemporaryDirectory(ignore_cleanup_errors=True))
        upgrade_database(database_url)
        app = create_dev_app(database_url=database_url, public_url=f"http://{host}:{port}")
        seed_database(app)
        scheduler = BackgroundScheduler(timezone="UTC")
        # Live demo riders would enter the feeds and maps of the end-to-end tests at an unpredictable moment.
        live_jobs = [] if temporary_database else [DEMO_LIVE_JOB]
        start_polling(scheduler, app, [*list_jobs(), *DEV_JOBS, *live_jobs])
        cleanup.callback(scheduler.shutdown)
        make_server(host, port, app, threaded=True).serve_forever()


def _create_database(database_url: str) -> None:
    """Create the database, or exit with the command that supplies the missing prerequisite."""
    try:
        create_database_if_missing(database_url)
    except ProgrammingError:
        sys.exit('Your PostgreSQL role may not create databases: sudo -u postgres psql -c "ALTER ROLE $USER CREATEDB"')
    except OperationalError as error:
        if "FATAL" in str(error):
            sys.exit(
                'PostgreSQL refused your role. Set DATABASE_URL, or: sudo -u postgres createuser --createdb "$USER"'
            )
        sys.exit("PostgreSQL is not running: sudo service postgresql start (macOS: brew services start postgresql)")


if __name__ == "__main__":
    run_dev_server()
