from uuid import uuid4

from gustline.clock import get_now
from gustline.outbox.service import deliver_outbox
from tests.support.messages import open_direct_conversation


def save_contact(rider, contact_id=None, **fields):
    return rider.put(f"/api/emergency-contacts/{contact_id or uuid4()}", json={"name": "Contact", **fields})


def add_contact(rider, contact):
    contact_id = uuid4()
    assert save_contact(rider, contact_id, riderId=str(contact.id)).status_code == 204
    return contact_id


def set_declined(contact, rider, is_declined=True):
    return contact.put(f"/api/contact-roles/{rider.id}", json={"isDeclined": is_declined})


def send_sos(rider, alert_id=None, **fields):
    now_ms = get_now().timestamp() * 1000
    position = {"t": now_ms, "lat": 36.0412, "lon": -5.6931, "accuracyM": 5}
    return rider.put(f"/api/sos/{alert_id or uuid4()}", json={"occurredT": now_ms, "position": position, **fields})


def list_messages(contact, rider):
    """Return the pair's messages, oldest first."""
    items = contact.get(f"/api/conversations/{open_direct_conversation(contact, rider)}/messages").json["items"]
    return sorted(items, key=lambda message: message["sequence"])


def list_message_kinds(contact, rider):
    return [message["kind"] for message in list_messages(contact, rider)]


def list_mail_texts(app, services):
    deliver_outbox(app)
    return [message.get_body(("plain",)).get_content() for message in services.mailer.messages]
