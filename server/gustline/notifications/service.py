"""Delivers a notification by every channel: inbox, socket, push and mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Insert, Subquery, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert as upsert

from gustline.accounts.authentication import lock_login
from gustline.accounts.models import Login, User
from gustline.bulk_insert import build_bulk_insert
from gustline.database import get_db
from gustline.mail.service import MailAction, queue_mail
from gustline.notifications.models import Notification, PushDevice
from gustline.notifications.preferences import NotificationKind, is_kind_enabled, is_mail_enabled
from gustline.notifications.unsubscribe import build_unsubscribe_url
from gustline.outbox.service import queue_push_messages
from gustline.realtime.service import publish_event
from gustline.services import get_services


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """`title` and `body` are in the user's language. `link` is an app link such as `spots/los-lances`."""

    user: User
    kind: NotificationKind
    title: str
    body: str
    link: str
    actor_id: UUID | None = None
    is_silent: bool = False
    sends_mail: bool = False
    mail_action: MailAction | None = None


def notify_user(
    *,
    user: User,
    kind: NotificationKind,
    title: str,
    body: str,
    link: str,
    actor_id: UUID | None = None,
    is_silent: bool = False,
    sends_mail: bool = False,
    mail_action: MailAction | None = None,
) -> None:
    """Notify one user. A repeated follow or like is dropped."""
    if kind in ("follow", "like") and has_notification(user=user, actor_id=actor_id, title=title, link=link):
        return
    draft = NotificationDraft(
        user=user,
        kind=kind,
        title=title,
        body=body,
        link=link,
        actor_id=actor_id,
        is_silent=is_silent,
        sends_mail=sends_mail,
        mail_action=mail_action,
    )
    notify_users([draft])


def has_notification(*, user: User, actor_id: UUID | None, title: str, link: str) -> bool:
    query = select(Notification.id).filter_by(user_id=user.id, actor_id=actor_id, title=title, link=link)
    return bool(get_db().scalar(select(query.exists())))


def notify_users(drafts: Sequence[NotificationDraft]) -> None:
    """Deliver each draft that its user's settings allow, with a constant number of queries apart from mail."""
    drafts = [draft for draft in drafts if draft.user.deleted_at is None and is_kind_enabled(draft.user, draft.kind)]
    if not drafts:
        return
    _delete_replaced_rows(drafts)
    insertion = build_bulk_insert(Notification, [_build_row(draft) for draft in drafts])
    if get_services().push is None:
        get_db().execute(insertion)
    else:
        queue_push_messages(_select_push_messages(insertion))
    _publish_event(drafts)
    for draft in drafts:
        if draft.sends_mail and is_mail_enabled(draft.user, draft.kind):
            _queue_notification_mail(draft)


def register_push_device(*, login: Login, token: str) -> None:
    lock_login(login)
    statement = upsert(PushDevice).values(token=token, login_id=login.id)
    get_db().execute(statement.on_conflict_do_update(index_elements=[PushDevice.token], set_={"login_id": login.id}))


def _delete_replaced_rows(drafts: Sequence[NotificationDraft]) -> None:
    """A conversation keeps one inbox row per user."""
    if subjects := [(draft.user.id, draft.link) for draft in drafts if draft.kind == "message"]:
        is_replaced = tuple_(Notification.user_id, Notification.link).in_(subjects)
        get_db().execute(delete(Notification).where(Notification.kind == "message", is_replaced))


def _build_row(draft: NotificationDraft) -> dict[str, object]:
    return {
        "user_id": draft.user.id,
        "actor_id": draft.actor_id,
        "kind": draft.kind,
        "title": draft.title,
        "body": draft.body,
        "link": draft.link,
        "is_silent": draft.is_silent,
    }


def _publish_event(drafts: Sequence[NotificationDraft]) -> None:
    """The event holds no text, which could exceed the size of a NOTIFY payload; the app fetches its inbox."""
    publish_event(user_ids=list({draft.user.id for draft in drafts}), event_type="notification.new", payload={})


def _select_push_messages(insertion: Insert) -> Subquery:
    """Return a subquery that runs `insertion`, and yields each new notification once for each device of its user."""
    notifications = insertion.returning(Notification).cte()
    is_urgent = notifications.c.kind.in_(("safety", "message"))
    query = select(notifications, PushDevice.token.label("device_token"), is_urgent.label("is_urgent"))
    return query.join(Login, Login.user_id == notifications.c.user_id).join(PushDevice).subquery()


def _queue_notification_mail(draft: NotificationDraft) -> None:
    queue_mail(
        recipient=draft.user.email,
        language=draft.user.language,
        subject=draft.title,
        paragraphs=draft.body.splitlines(),
        action=draft.mail_action,
        user_id=draft.user.id,
        unsubscribe_url=None if draft.kind == "safety" else build_unsubscribe_url(draft.user),
    )
