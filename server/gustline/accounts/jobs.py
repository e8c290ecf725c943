from datetime import datetime, timedelta

from sqlalchemy import delete

from gustline.accounts.deletion import purge_deleted_accounts
from gustline.accounts.logins import REFRESH_TOKEN_LIFETIME
from gustline.accounts.models import Login, MailCode
from gustline.database import get_db
from gustline.scheduler.service import Job


def delete_expired_credentials(scheduled_at: datetime) -> None:
    get_db().execute(delete(MailCode).where(MailCode.expires_at < scheduled_at))
    get_db().execute(delete(Login).where(Login.last_used_at < scheduled_at - REFRESH_TOKEN_LIFETIME))


JOBS = [
    Job(name="purge_deleted_accounts", interval=timedelta(minutes=10), run=purge_deleted_accounts),
    Job(name="delete_expired_credentials", interval=timedelta(hours=1), run=delete_expired_credentials),
]
