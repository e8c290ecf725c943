from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current UTC time. Queries use this and not SQL `now()`, so that tests can set the time."""
    return datetime.now(UTC)
