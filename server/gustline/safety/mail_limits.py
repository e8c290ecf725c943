"""Bounds the alert mail that one rider can cause. No limit is per recipient, which a stranger could then exhaust."""

from datetime import timedelta

from sqlalchemy import select

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.safety.models import AlertRecipient, SafetyAlert
from gustline.safety.schemas import MailStatus

MAIL_WINDOW = timedelta(hours=24)
MAX_MAILED_ALERTS_PER_CONTACT = 10
# Only a rider who replaces contacts can reach it.
MAX_MAILED_ALERTS_PER_OWNER = 100


def determine_mail_status(*, alert: SafetyAlert, contact: User) -> MailStatus:
    """Return `queued` if `alert` may be mailed to `contact`, and otherwise the reason.

    Each kind of alert is counted separately, so that missed check-ins cannot exhaust the limit of an SOS.
    """
    if not contact.is_email_verified:
        return "unverified"
    query = (
        select(AlertRecipient.rider_id)
        .join(SafetyAlert)
        .where(SafetyAlert.user_id == alert.user_id, SafetyAlert.kind == alert.kind)
        .where(AlertRecipient.mail_status == "queued", AlertRecipient.created_at > get_now() - MAIL_WINDOW)
    )
    mailed_ids = get_db().scalars(query).all()
    if len(mailed_ids) >= MAX_MAILED_ALERTS_PER_OWNER or mailed_ids.count(contact.id) >= MAX_MAILED_ALERTS_PER_CONTACT:
        return "limited"
    return "queued"
