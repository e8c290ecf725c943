from datetime import datetime, timedelta

from sqlalchemy import delete

from gustline.database import get_db
from gustline.rate_limits.models import RateLimitCounter
from gustline.scheduler.service import Job


def delete_expired_counters(scheduled_at: datetime) -> None:
    get_db().execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < scheduled_at))


JOBS = [Job(name="delete_expired_rate_limit_counters", interval=timedelta(hours=1), run=delete_expired_counters)]
