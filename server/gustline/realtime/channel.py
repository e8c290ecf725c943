"""Carries envelopes between server processes over PostgreSQL LISTEN/NOTIFY.

NOTIFY rejects payloads of 8,000 bytes, so a list of envelopes travels as fragments, each prefixed with the number
of fragments that follow it. PostgreSQL delivers the notifications of one transaction together and in order.
"""

import json
import selectors
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypedDict

from sqlalchemy import Engine, text

CHANNEL_NAME = "gustline_events"
FRAGMENT_LENGTH = 7_900

_NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, fragment) FROM unnest(:fragments) AS fragment")


class Envelope(TypedDict):
    user_ids: list[str]
    # The text to send to each socket of `user_ids`. None asks for a check of their leases.
    frame: str | None


def send_envelopes(engine: Engine, envelopes: list[Envelope]) -> None:
    """Notify on an autocommit connection: NOTIFY inside a writing transaction serializes all commits."""
    ascii_text = json.dumps(envelopes, separators=(",", ":"))
    parts = [ascii_text[start : start + FRAGMENT_LENGTH] for start in range(0, len(ascii_text), FRAGMENT_LENGTH)]
    fragments = [f"{len(parts) - number}:{part}" for number, part in enumerate(parts, start=1)]
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(_NOTIFY_STATEMENT, {"channel": CHANNEL_NAME, "fragments": fragments})


class Subscription:
    def __init__(self, connection: Any, selector: selectors.BaseSelector) -> None:
        self._connection = connection
        self._selector = selector
        self._parts: list[str] = []

    def listen(self) -> None:
        """Issue LISTEN. Repeating it changes nothing, and raises if the connection is lost."""
        with self._connection.cursor() as cursor:
            cursor.execute(f"LISTEN {CHANNEL_NAME}")

    def receive_envelopes(self, *, timeout_sec: float) -> Iterator[Envelope]:
        if not self._connection.notifies and self._selector.select(timeout_sec):
            self._connection.poll()
        while self._connection.notifies:
            remaining_count, _, part = self._connection.notifies.pop(0).payload.partition(":")
            self._parts.append(part)
            if remaining_count == "0":
                parts, self._parts = self._parts, []
                yield from json.loads("".join(parts))


@contextmanager
def open_subscription(engine: Engine) -> Iterator[Subscription]:
    """Listen on a connection that does not count against the pool."""
    pooled_connection = engine.raw_connection()
    connection: Any = pooled_connection.driver_connection
    pooled_connection.detach()
    try:
        connection.autocommit = True
        with selectors.DefaultSelector() as selector:
            selector.register(connection, selectors.EVENT_READ)
            subscription = Subscription(connection, selector)
            subscription.listen()
            yield subscription
    finally:
        connection.close()
