from datetime import timedelta

from gustline.scheduler.service import Job
from gustline.summaries.service import send_evening_summaries

# Every time zone's offset is a multiple of 15 minutes.
JOBS = [Job(name="send_evening_summaries", interval=timedelta(minutes=15), run=send_evening_summaries)]
