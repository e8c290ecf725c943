"""Who receives a rider's safety alerts, and who may read one."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, exists, or_, select, type_coerce

from gustline.access.riders import is_rider_visible
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.safety.models import AlertRecipient, ContactRefusal, EmergencyContact, SafetyAlert


def is_contact_declined() -> ColumnElement[bool]:
    return exists().where(
        ContactRefusal.user_id == EmergencyContact.user_id, ContactRefusal.rider_id == EmergencyContact.rider_id
    )


def is_contact_reachable(user_id: UUID) -> ColumnElement[bool]:
    """True for each EmergencyContact of `user_id` whose account receives their alerts."""
    return and_(
        EmergencyContact.user_id == user_id,
        is_rider_visible(user_id, type_coerce(EmergencyContact.rider_id, Uuid[UUID]())),
        ~is_contact_declined(),
    )


def get_visible_alert(*, viewer_id: UUID, alert_id: UUID) -> SafetyAlert:
    is_recipient = exists().where(AlertRecipient.alert_id == SafetyAlert.id, AlertRecipient.rider_id == viewer_id)
    is_visible = or_(SafetyAlert.user_id == viewer_id, is_recipient & is_rider_visible(viewer_id, SafetyAlert.user_id))
    alert = get_db().scalar(select(SafetyAlert).where(SafetyAlert.id == alert_id, is_visible))
    if alert is None:
        raise NotFoundError("not_found", "We could not find that.")
    return alert


def can_track_alert(*, viewer_id: UUID, alert: SafetyAlert) -> bool:
    """A recipient who is no longer a contact keeps the alert, but gets no link that was made since."""
    is_contact = exists().where(is_contact_reachable(alert.user_id), EmergencyContact.rider_id == viewer_id)
    return viewer_id == alert.user_id or bool(get_db().scalar(select(is_contact)))
