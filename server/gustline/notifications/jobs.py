from datetime import timedelta

from gustline.notifications.inbox import delete_old_notifications
from gustline.scheduler.service import Job

JOBS = [Job(name="delete_old_notifications", interval=timedelta(days=1), run=delete_old_notifications)]
