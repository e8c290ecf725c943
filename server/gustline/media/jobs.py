from datetime import timedelta

from gustline.media.service import delete_orphaned_media
from gustline.scheduler.service import Job

JOBS = [Job(name="delete_orphaned_media", interval=timedelta(days=1), run=lambda _: delete_orphaned_media())]
