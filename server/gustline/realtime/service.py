"""What other features call to reach open sockets, in any server process."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json

from gustline.database import get_engine, run_after_commit
from gustline.realtime.channel import Envelope, send_envelope


def publish_event(*, user_ids: Iterable[UUID], event_type: str, payload: BaseModel | Mapping[str, object]) -> None:
    """Send `{type, payload}` to each socket of `user_ids` once the transaction is committed.

    The caller authorizes the recipients. Delivery is at most once, so the app refetches after a reconnect.
    """
    _send_after_commit(user_ids=user_ids, frame=encode_frame(event_type, payload))


def close_revoked_sockets(*, user_id: UUID) -> None:
    """Close the sockets of the user's deleted logins after the commit, ahead of the periodic lease renewal."""
    _send_after_commit(user_ids=[user_id], frame=None)


def encode_frame(event_type: str, payload: BaseModel | Mapping[str, object]) -> str:
    return to_json({"type": event_type, "payload": payload}, by_alias=True).decode()


def _send_after_commit(*, user_ids: Iterable[UUID], frame: str | None) -> None:
    envelope = Envelope(user_ids=[user_id.hex for user_id in set(user_ids)], frame=frame)
    if envelope["user_ids"]:
        run_after_commit(lambda: send_envelope(get_engine(), envelope))
