"""Overlaps a request with an open transaction, in a fixed order."""

from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

from gustline.database import get_db, open_transaction

POLL_INTERVAL_SEC = 0.01
COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def send_during_transaction(app, *, write_rows, send_request):
    """Commit `write_rows` once `send_request` has finished or waits for one of its locks. Return the response."""
    with ThreadPoolExecutor() as executor:
        with open_transaction(app):
            write_rows()
            get_db().flush()
            future = executor.submit(send_request)
            while not wait([future], timeout=POLL_INTERVAL_SEC).done and not _is_query_blocked(app):
                pass
        return future.result()


def _is_query_blocked(app):
    with app.extensions["engine"].connect() as connection:
        return connection.scalar(COUNT_BLOCKED_QUERIES) > 0
