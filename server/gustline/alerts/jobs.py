from datetime import timedelta

from gustline.alerts.hourly_check import check_spot_alerts
from gustline.scheduler.service import Job

JOBS = [Job(name="check_spot_alerts", interval=timedelta(hours=1), run=check_spot_alerts)]
