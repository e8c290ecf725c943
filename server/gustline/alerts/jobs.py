from datetime import timedelta
from functools import partial

from gustline.alerts.hourly_check import SHARD_COUNT, check_spot_alerts
from gustline.scheduler.service import Job

JOBS = [
    Job(
        name=f"check_spot_alerts_{index}",
        interval=timedelta(hours=1),
        run=partial(check_spot_alerts, shard_index=index),
    )
    for index in range(SHARD_COUNT)
]
