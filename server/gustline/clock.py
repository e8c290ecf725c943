from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current UTC time. Queries use this and not SQL `now()`, so that tests can set the time."""
    return datetime.now(UTC)


def convert_epoch_ms(t: float) -> datetime:
    return datetime.fromtimestamp(t / 1000, UTC)
