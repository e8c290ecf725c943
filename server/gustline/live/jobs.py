from datetime import datetime, timedelta

from sqlalchemy import delete

from gustline.database import get_db
from gustline.live.lifetimes import is_expired
from gustline.live.models import LivePoint, LiveRide
from gustline.live.traces import TRACE_DURATION_MS
from gustline.scheduler.service import Job


def purge_live_rides(_scheduled_at: datetime) -> None:
    """Delete what queries already exclude: expired rides, and points that have left the recent trace."""
    get_db().execute(delete(LiveRide).where(is_expired()))
    is_outdated = LivePoint.t < LiveRide.last_fix_t - TRACE_DURATION_MS
    get_db().execute(delete(LivePoint).where(LivePoint.session_id == LiveRide.session_id, is_outdated))


JOBS = [Job(name="purge_live_rides", interval=timedelta(minutes=15), run=purge_live_rides)]
