"""Sends an alert, and what follows it, to contacts. No mute or setting applies, and only mail has a limit."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from gustline.access.safety import is_contact_reachable
from gustline.accounts.models import Login, User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.live.links import build_tracking_url, find_tracking_link
from gustline.messaging.delivery import build_conversation_link
from gustline.messaging.service import post_system_message
from gustline.notifications.models import PushDevice
from gustline.notifications.service import notify_user
from gustline.realtime.service import publish_event
from gustline.safety.mail_limits import determine_mail_status
from gustline.safety.models import AlertRecipient, ContactRefusal, EmergencyContact, SafetyAlert
from gustline.safety.schemas import AlertPosition, SafetyAlertView
from gustline.safety.wording import Notice
from gustline.services import get_services

# An SOS can arrive before the first live report of its ride. For this long, its own token is the link.
FIRST_REPORT_TIMEOUT = timedelta(minutes=5)

DescribeAlert = Callable[[User, User, SafetyAlertView], Notice]


def notify_about_safety(reader: User, notice: Notice, *, actor: User, link: str, sends_mail: bool = False) -> None:
    notify_user(
        user=reader,
        kind="safety",
        title=notice.title,
        body="\n".join(notice.lines),
        link=link,
        actor_id=actor.id,
        sends_mail=sends_mail,
        mail_action=notice.action,
    )


def build_alert_view(alert: SafetyAlert) -> SafetyAlertView:
    return SafetyAlertView(
        alert_id=alert.id,
        occurred_at=alert.occurred_at,
        received_at=alert.received_at,
        resolved_at=alert.resolved_at,
        position=AlertPosition(**alert.position) if alert.position else None,
        tracking_url=_find_tracking_url(alert),
    )


def find_live_position(*, user_id: UUID, session_id: UUID | None) -> AlertPosition | None:
    link = find_tracking_link(user_id=user_id, session_id=session_id) if session_id else None
    if link is None or link.position is None:
        return None
    last = link.position
    return AlertPosition(t=last.last_at.timestamp() * 1000, lat=last.lat, lon=last.lon, accuracy_m=last.accuracy_m)


def list_reachable_riders(user_id: UUID) -> Sequence[User]:
    return _list_riders(User.id.in_(select(EmergencyContact.rider_id).where(is_contact_reachable(user_id))))


def alert_contacts(alert: SafetyAlert, describe_alert: DescribeAlert) -> None:
    """Alert each reachable contact that does not have `alert` yet. The caller serializes calls for one alert."""
    db = get_db()
    view = build_alert_view(alert)
    details = view.model_dump(mode="json", by_alias=True)
    for rider in list_reachable_riders(alert.user_id):
        if db.get(AlertRecipient, (alert.id, rider.id)):
            continue
        notice = describe_alert(rider, alert.owner, view)
        mail_status = determine_mail_status(alert=alert, contact=rider)
        if _send_notice(alert.owner, rider, notice, alert.kind, details, sends_mail=mail_status == "queued"):
            has_push = _has_push_device(rider)
            db.add(AlertRecipient(alert_id=alert.id, rider_id=rider.id, has_push=has_push, mail_status=mail_status))


def send_follow_up(
    alerts: Sequence[SafetyAlert], describe: Callable[[User], Notice], *, message_kind: str, details: dict[str, Any]
) -> list[UUID]:
    """Tell each recipient of any of one rider's `alerts` once, unless they have declined since. Return their ids.

    It is mailed to exactly those who got one of `alerts` by mail, so that the mail limit withholds no all-clear.
    """
    owner = alerts[0].owner
    recipient_ids = select(AlertRecipient.rider_id).where(AlertRecipient.alert_id.in_([alert.id for alert in alerts]))
    mailed_ids = set(get_db().scalars(recipient_ids.where(AlertRecipient.mail_status == "queued")))
    declined_ids = select(ContactRefusal.rider_id).filter_by(user_id=owner.id)
    riders = _list_riders(User.id.in_(recipient_ids.except_(declined_ids)))
    notified_ids = []
    for rider in riders:
        if _send_notice(owner, rider, describe(rider), message_kind, details, sends_mail=rider.id in mailed_ids):
            notified_ids.append(rider.id)
    publish_alert_update(user_ids=[owner.id, *(rider.id for rider in riders)])
    return notified_ids


def publish_alert_update(*, user_ids: Sequence[UUID]) -> None:
    publish_event(user_ids=user_ids, event_type="alert.update", payload={})


def _send_notice(
    owner: User, rider: User, notice: Notice, message_kind: str, details: dict[str, Any], *, sends_mail: bool
) -> bool:
    """Return False if a block separates the two."""
    message = post_system_message(sender=owner, recipient_id=rider.id, kind=message_kind, details=details)
    if message:
        link = build_conversation_link(message.conversation_id)
        notify_about_safety(rider, notice, actor=owner, link=link, sends_mail=sends_mail)
    return message is not None


def _list_riders(condition: ColumnElement[bool]) -> Sequence[User]:
    """In id order, so that concurrent alerts lock their conversations in the same order."""
    return get_db().scalars(select(User).where(condition).order_by(User.id)).all()


def _has_push_device(rider: User) -> bool:
    has_device = exists().where(PushDevice.login_id == Login.id, Login.user_id == rider.id)
    return get_services().push is not None and bool(get_db().scalar(select(has_device)))


def _find_tracking_url(alert: SafetyAlert) -> str | None:
    if alert.resolved_at or alert.session_id is None:
        return None
    if link := find_tracking_link(user_id=alert.user_id, session_id=alert.session_id):
        return link.url
    if alert.tracking_token and get_now() - alert.received_at < FIRST_REPORT_TIMEOUT:
        return build_tracking_url(alert.tracking_token)
    return None
