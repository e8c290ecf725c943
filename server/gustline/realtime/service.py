"""What other features call to reach open sockets, in any server process."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json

from gustline.database import get_engine, run_after_commit
from gustline.realtime.channel import Envelope, send_envelopes

Payload = BaseModel | Mapping[str, object]


def publish_event(*, user_ids: Iterable[UUID], event_type: str, payload: Payload) -> None:
    """Send `{type, payload}` to each socket of `user_ids` once the transaction is committed.

    The caller authorizes the recipients. Delivery is at most once, so the app refetches after a reconnect.
    """
    publish_event_variants(event_type=event_type, variants=[(user_ids, payload)])


def publish_event_variants(*, event_type: str, variants: Iterable[tuple[Iterable[UUID], Payload]]) -> None:
    """Like `publish_event` for each `(user_ids, payload)` of `variants`, with one NOTIFY statement for all."""
    _send_after_commit([_build_envelope(user_ids, encode_frame(event_type, payload)) for user_ids, payload in variants])


def close_revoked_sockets(*, user_id: UUID) -> None:
    """Close the sockets of the user's deleted logins after the commit, ahead of the periodic lease renewal."""
    _send_after_commit([_build_envelope([user_id], frame=None)])


def encode_frame(event_type: str, payload: Payload) -> str:
    return to_json({"type": event_type, "payload": payload}, by_alias=True).decode()


def _build_envelope(user_ids: Iterable[UUID], frame: str | None) -> Envelope:
    return Envelope(user_ids=[user_id.hex for user_id in set(user_ids)], frame=frame)


def _send_after_commit(envelopes: list[Envelope]) -> None:
    if addressed_envelopes := [envelope for envelope in envelopes if envelope["user_ids"]]:
        run_after_commit(lambda: send_envelopes(get_engine(), addressed_envelopes))
