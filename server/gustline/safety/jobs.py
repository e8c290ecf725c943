from datetime import timedelta

from gustline.safety.check_ins import process_due_check_ins
from gustline.scheduler.service import Job

JOBS = [Job(name="process_due_check_ins", interval=timedelta(seconds=15), run=process_due_check_ins)]
