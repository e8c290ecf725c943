"""Mail and push messages are stored in the transaction that causes them, and sent after it commits."""

import email.policy
import json
import logging
from dataclasses import fields
from datetime import timedelta
from email import message_from_string
from uuid import UUID

from flask import Flask
from sqlalchemy import Subquery, Text, cast, func, insert, literal, select

from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.encryption import decrypt_text, encrypt_text
from gustline.outbox.models import OutboxEntry
from gustline.services import PushMessage, get_services

# The delay doubles, so the last attempt comes about 11 h after the first.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_ATTEMPT_COUNT = 13

_STORED_MAIL_POLICY = email.policy.default.clone(refold_source="none")

logger = logging.getLogger(__name__)


def queue_mail_text(*, text: str, user_id: UUID | None, is_urgent: bool) -> None:
    """`text` is a whole mail in its wire format."""
    entry = {"channel": "mail", "user_id": user_id, "payload": encrypt_text(text), "is_urgent": is_urgent}
    get_db().execute(insert(OutboxEntry), entry)


def queue_push_messages(messages: Subquery) -> None:
    """`messages` has the columns `user_id` and `is_urgent`, and one for each field of PushMessage."""
    names_and_columns = [part for field in fields(PushMessage) for part in (field.name, messages.c[field.name])]
    payload = func.convert_to(cast(func.json_build_object(*names_and_columns), Text), "UTF8")
    # SQLAlchemy leaves the columns' defaults null when `messages` holds an INSERT of its own.
    values = {
        "channel": literal("push"),
        "user_id": messages.c.user_id,
        "payload": payload,
        "is_urgent": messages.c.is_urgent,
        "attempt_count": literal(0),
        "next_attempt_at": literal(get_now()),
    }
    get_db().execute(insert(OutboxEntry).from_select(list(values), select(*values.values())))


def deliver_outbox(app: Flask) -> None:
    """Send every entry that is due, each in a transaction of its own. Other processes skip the entry being sent."""
    while True:
        with open_transaction(app):
            entry = get_db().scalar(
                select(OutboxEntry)
                .where(OutboxEntry.next_attempt_at <= get_now())
                .order_by(OutboxEntry.is_urgent.desc(), OutboxEntry.next_attempt_at, OutboxEntry.id)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if entry is None:
                return
            _attempt_delivery(entry)


def _attempt_delivery(entry: OutboxEntry) -> None:
    entry.attempt_count += 1
    try:
        _send_entry(entry)
    except Exception as error:
        # A vendor's client can raise anything, and its message can hold the recipient's address.
        logger.warning(
            "%s %d failed with %s, attempt %d", entry.channel, entry.id, type(error).__name__, entry.attempt_count
        )
        if entry.attempt_count < MAX_ATTEMPT_COUNT:
            entry.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2 ** (entry.attempt_count - 1)
            return
    get_db().delete(entry)


def _send_entry(entry: OutboxEntry) -> None:
    services = get_services()
    if entry.channel == "mail":
        services.mailer.send(message_from_string(decrypt_text(entry.payload), policy=_STORED_MAIL_POLICY))
    elif services.push is not None:
        services.push.send(PushMessage(**json.loads(entry.payload)))
