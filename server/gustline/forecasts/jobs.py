from datetime import timedelta

from gustline.forecasts.storage import delete_unused_forecasts
from gustline.scheduler.service import Job

JOBS = [Job(name="delete_unused_forecasts", interval=timedelta(hours=1), run=delete_unused_forecasts)]
