"""One authenticated socket."""

from contextlib import suppress
from enum import IntEnum
from queue import Queue
from threading import Thread

from simple_websocket import ConnectionClosed, Server

from gustline.realtime.models import SocketLease
from gustline.realtime.service import encode_frame

HEARTBEAT_INTERVAL_SEC = 25
MAX_QUEUED_FRAME_COUNT = 1_000
CLOSE_TIMEOUT_SEC = 2


class CloseCode(IntEnum):
    TRY_AGAIN = 1013
    SIGNED_OUT = 4401


class Connection:
    """Frames leave through a queue and a writer thread, so that a slow client delays no other client."""

    def __init__(self, socket: Server, lease: SocketLease) -> None:
        self.lease = lease
        self._socket = socket
        self._queue: Queue[str | CloseCode] = Queue()
        self._is_closing = False

    def send(self, frame: str) -> None:
        if self._queue.qsize() >= MAX_QUEUED_FRAME_COUNT:
            self.close(CloseCode.TRY_AGAIN)
        if not self._is_closing:
            self._queue.put(frame)

    def close(self, code: CloseCode) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._queue.put(code)

    def serve(self) -> None:
        """Block until the socket closes or the client leaves a heartbeat unanswered."""
        writer = Thread(target=self._write_frames, daemon=True)
        writer.start()
        try:
            self._exchange_heartbeats()
        finally:
            self.close(CloseCode.TRY_AGAIN)
            writer.join(CLOSE_TIMEOUT_SEC)

    def _exchange_heartbeats(self) -> None:
        is_reply_pending = False
        while True:
            if self._socket.receive(timeout=HEARTBEAT_INTERVAL_SEC) is not None:
                is_reply_pending = False
            elif is_reply_pending:
                return
            else:
                self.send(encode_frame("heartbeat", {}))
                is_reply_pending = True

    def _write_frames(self) -> None:
        with suppress(ConnectionClosed, OSError):
            while isinstance(item := self._queue.get(), str):
                self._socket.send(item)
            self._socket.close(item)
