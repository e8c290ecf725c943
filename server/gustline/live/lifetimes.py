"""How long a ride counts as live, and how long its link works."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, bindparam, func

from gustline.clock import get_now
from gustline.live.models import LiveRide

SIGNAL_LOST_AFTER = timedelta(minutes=5)
LIVE_DURATION = timedelta(minutes=30)
SILENCE_TIMEOUT = timedelta(hours=72)
LINK_LIFETIME_AFTER_END = timedelta(hours=12)


def is_expired() -> ColumnElement[bool]:
    """A ride that was never finished ends SILENCE_TIMEOUT after its last report. A later report reopens it."""
    ended_at = func.coalesce(LiveRide.finished_at, LiveRide.reported_at + SILENCE_TIMEOUT)
    # Evaluated at each execution, so that a query with this condition can be built once.
    return ended_at <= bindparam(None, callable_=lambda: get_now() - LINK_LIFETIME_AFTER_END, type_=ended_at.type)


def compute_age_sec(last_at: datetime) -> float:
    return max(0, (get_now() - last_at).total_seconds())
