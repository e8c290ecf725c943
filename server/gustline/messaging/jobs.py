from datetime import timedelta

from gustline.messaging.groups import delete_empty_groups
from gustline.scheduler.service import Job

JOBS = [Job(name="delete_empty_groups", interval=timedelta(days=1), run=lambda _: delete_empty_groups())]
