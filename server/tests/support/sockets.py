"""Real sockets against a test application served on a loopback port."""

import json
from contextlib import contextmanager, suppress
from threading import Thread

from simple_websocket import Client, ConnectionClosed
from werkzeug.serving import make_server

from gustline.database import open_transaction
from gustline.realtime.service import publish_event

RECEIVE_TIMEOUT_SEC = 15


class RiderSocket:
    def __init__(self, port, first_frame, headers=None):
        self.client = Client.connect(f"ws://127.0.0.1:{port}/api/socket", headers=headers)
        self.client.send(first_frame)

    def receive_event(self):
        frame = self.client.receive(timeout=RECEIVE_TIMEOUT_SEC)
        assert frame is not None, f"no frame arrived within {RECEIVE_TIMEOUT_SEC} s"
        return json.loads(frame)

    def receive_payload(self, event_type):
        """Skip other events and return the payload of the next `event_type`."""
        while (event := self.receive_event())["type"] != event_type:
            pass
        return event["payload"]

    def wait_for_close_code(self):
        try:
            while True:
                self.receive_event()
        except ConnectionClosed as closure:
            return closure.reason

    def close(self):
        with suppress(ConnectionClosed, OSError):
            self.client.close()


def open_rider_socket(port, rider):
    socket = RiderSocket(port, json.dumps({"token": rider.issue_token()}))
    socket.receive_payload("ready")
    socket.rider = rider
    return socket


def drain_payloads(socket, event_type):
    """Return the payloads of every `event_type` published to `socket` so far, without waiting for a timeout."""
    with open_transaction(socket.rider.application):
        publish_event(user_ids=[socket.rider.id], event_type="test.marker", payload={})
    events = iter(socket.receive_event, {"type": "test.marker", "payload": {}})
    return [event["payload"] for event in events if event["type"] == event_type]


class SocketServer:
    def __init__(self, port):
        self.port = port
        self.sockets = []

    def connect(self, rider):
        self.sockets.append(open_rider_socket(self.port, rider))
        return self.sockets[-1]


@contextmanager
def serve_sockets(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    # With this, `server_close` waits for each socket's handler, so none outlives its test.
    server.daemon_threads = False
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    socket_server = SocketServer(server.port)
    try:
        yield socket_server
    finally:
        for socket in socket_server.sockets:
            socket.close()
        server.shutdown()
        server.server_close()
