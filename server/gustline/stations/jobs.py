from datetime import timedelta

from gustline.scheduler.service import Job
from gustline.stations.ingest import delete_expired_readings

JOBS = [Job(name="delete_expired_readings", interval=timedelta(hours=1), run=delete_expired_readings)]
