"""Mail and push messages are stored in the transaction that causes them, and sent after it commits."""

import email.policy
import json
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from email import message_from_string
from typing import Literal
from uuid import UUID

from flask import Flask
from sqlalchemy import select

from gustline.bulk_insert import insert_rows
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.encryption import decrypt_text, encrypt_texts
from gustline.outbox.models import OutboxEntry
from gustline.services import PushMessage, get_services

# The delay doubles, so the last attempt comes about 11 h after the first.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_ATTEMPT_COUNT = 13

_STORED_MAIL_POLICY = email.policy.default.clone(refold_source="none")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OutboxDraft:
    """`payload` is a whole mail in its wire format, or the fields of a PushMessage as JSON."""

    channel: Literal["mail", "push"]
    user_id: UUID | None
    payload: str
    is_urgent: bool


def queue_drafts(drafts: Sequence[OutboxDraft]) -> None:
    payloads = encrypt_texts(draft.payload for draft in drafts)
    rows = [{**vars(draft), "payload": payload} for draft, payload in zip(drafts, payloads, strict=True)]
    insert_rows(OutboxEntry, rows)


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
    payload = decrypt_text(entry.payload)
    if entry.channel == "mail":
        services.mailer.send(message_from_string(payload, policy=_STORED_MAIL_POLICY))
    elif services.push is not None:
        services.push.send(PushMessage(**json.loads(payload)))
