"""Converts times from a phone whose clock may be wrong."""

from gustline.clock import get_now

# A smaller difference is more likely the request's transit time.
MAX_IGNORED_OFFSET_MS = 60_000


def convert_to_server_time(t: float, *, sent_t: float | None) -> float:
    """Return `t` on the server's clock. `sent_t` is the phone's time when it sent the request. All are epoch ms."""
    offset_ms = 0 if sent_t is None else get_now().timestamp() * 1000 - sent_t
    return max(0, t + offset_ms) if abs(offset_ms) > MAX_IGNORED_OFFSET_MS else t
