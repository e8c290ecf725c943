from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select, update

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.notifications.models import Notification
from gustline.notifications.schemas import NotificationPage

PAGE_SIZE = 30
RETENTION = timedelta(days=90)


def get_inbox_page(*, user: User, cursor: int | None) -> NotificationPage:
    is_actor_deleted = exists().where(User.id == Notification.actor_id, User.deleted_at.is_not(None))
    is_listed = (Notification.user_id == user.id, ~is_actor_deleted)
    query = select(Notification).where(*is_listed).order_by(Notification.id.desc()).limit(PAGE_SIZE)
    items = get_db().scalars(query if cursor is None else query.where(Notification.id < cursor)).all()
    unread_count = get_db().scalar(select(func.count(Notification.id)).where(*is_listed, ~Notification.is_read))
    next_cursor = items[-1].id if len(items) == PAGE_SIZE else None
    return NotificationPage.model_validate({"items": items, "next_cursor": next_cursor, "unread_count": unread_count})


def mark_inbox_read(*, user: User, newest_id: int) -> None:
    is_seen = (Notification.user_id == user.id, Notification.id <= newest_id, ~Notification.is_read)
    get_db().execute(update(Notification).where(*is_seen).values(is_read=True))


def delete_notifications(*, user_id: UUID, kind: str, link: str) -> None:
    get_db().execute(delete(Notification).filter_by(user_id=user_id, kind=kind, link=link))


def delete_notifications_of_actor(*, actor_id: UUID, link: str) -> None:
    get_db().execute(delete(Notification).where(Notification.actor_id == actor_id, Notification.link == link))


def delete_old_notifications(now: datetime) -> None:
    get_db().execute(delete(Notification).where(Notification.created_at < now - RETENTION))
