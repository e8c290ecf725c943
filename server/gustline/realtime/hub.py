"""Delivers published events to the sockets of this process."""

import time
from threading import Event, Lock, Thread

from flask import Flask

from gustline.database import open_transaction
from gustline.realtime.channel import Envelope, Subscription, open_subscription
from gustline.realtime.connection import CloseCode, Connection
from gustline.realtime.leases import LEASE_RENEWAL_INTERVAL, delete_expired_leases, renew_leases
from gustline.realtime.presence import publish_presence

POLL_TIMEOUT_SEC = 1
LISTEN_TIMEOUT_SEC = 10


class Hub:
    """Holds one listening database connection for as long as the process has a socket."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._lock = Lock()
        self._connections_by_user_id: dict[str, set[Connection]] = {}
        # None while no listener thread runs; set once that thread receives events.
        self._listener_started: Event | None = None

    def add_connection(self, connection: Connection) -> bool:
        """Return True once `connection` receives every later event, or False if the listener did not start."""
        with self._lock:
            self._connections_by_user_id.setdefault(connection.lease.user_id.hex, set()).add(connection)
            if self._listener_started is None:
                self._listener_started = Event()
                Thread(target=self._run_listener, args=[self._listener_started], daemon=True).start()
            listener_started = self._listener_started
        return listener_started.wait(LISTEN_TIMEOUT_SEC)

    def remove_connection(self, connection: Connection) -> None:
        user_id = connection.lease.user_id.hex
        with self._lock:
            self._connections_by_user_id[user_id].remove(connection)
            if not self._connections_by_user_id[user_id]:
                del self._connections_by_user_id[user_id]

    def _run_listener(self, listener_started: Event) -> None:
        try:
            with open_subscription(self._app.extensions["engine"]) as subscription:
                listener_started.set()
                self._deliver_until_idle(subscription)
        except Exception:
            # Events may have been lost. A client refetches when it reconnects.
            self._app.logger.exception("the event listener failed; closing the sockets of this process")
            with self._lock:
                self._listener_started = None
            for connection in self._list_connections():
                connection.close(CloseCode.TRY_AGAIN)

    def _deliver_until_idle(self, subscription: Subscription) -> None:
        renewal_time = time.monotonic()
        while not self._stop_listener_if_idle():
            for envelope in subscription.receive_envelopes(timeout_sec=POLL_TIMEOUT_SEC):
                self._deliver_envelope(envelope)
            if time.monotonic() - renewal_time >= LEASE_RENEWAL_INTERVAL.total_seconds():
                renewal_time = time.monotonic()
                subscription.listen()
                self._renew_leases_or_close(self._list_connections())

    def _stop_listener_if_idle(self) -> bool:
        with self._lock:
            if not self._connections_by_user_id:
                self._listener_started = None
            return self._listener_started is None

    def _deliver_envelope(self, envelope: Envelope) -> None:
        connections = self._list_connections(envelope["user_ids"])
        if envelope["frame"] is not None:
            for connection in connections:
                connection.send(envelope["frame"])
        elif connections:
            self._renew_leases_or_close(connections)

    def _renew_leases_or_close(self, connections: list[Connection]) -> None:
        with open_transaction(self._app):
            renewed_ids = renew_leases(lease_ids=[connection.lease.id for connection in connections])
            for user_id in delete_expired_leases():
                publish_presence(user_id=user_id)
        for connection in connections:
            if connection.lease.id not in renewed_ids:
                connection.close(CloseCode.SIGNED_OUT)

    def _list_connections(self, user_ids: list[str] | None = None) -> list[Connection]:
        """Return the connections of `user_ids`, or all connections."""
        with self._lock:
            selected_ids = self._connections_by_user_id if user_ids is None else user_ids
            return [connection for key in selected_ids for connection in self._connections_by_user_id.get(key, ())]
