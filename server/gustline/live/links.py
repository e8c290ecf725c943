"""The tracking link. Whoever has its token sees the exact position, whatever the ride's visibility."""

import re
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import contains_eager

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import ConflictError
from gustline.geography import Position
from gustline.live.lifetimes import SIGNAL_LOST_AFTER, SILENCE_TIMEOUT, compute_age_sec, is_expired
from gustline.live.models import LiveRide
from gustline.live.schemas import TOKEN_PATTERN, LastPosition, LiveTotals, TrackedRide, TrackingState, TrackingStatus
from gustline.live.traces import read_trace
from gustline.reservations.service import reserve_ids
from gustline.safety.models import SafetyAlert
from gustline.settings import get_settings
from gustline.sports.catalogue import SPORTS_BY_ID
from gustline.translation import load_translations

# Built once, since every open tracking page polls them.
_LINKED_RIDES_QUERY = (
    select(LiveRide)
    .join(LiveRide.owner)
    .options(contains_eager(LiveRide.owner))
    .where(~is_expired(), User.deleted_at.is_(None))
)
_RIDE_BY_TOKEN_QUERY = _LINKED_RIDES_QUERY.where(LiveRide.token == bindparam("token"))
_OPEN_SOS_QUERY = (
    select(SafetyAlert.id)
    .filter_by(user_id=bindparam("user_id"), kind="sos", resolved_at=None)
    .where(or_(SafetyAlert.session_id == bindparam("session_id"), SafetyAlert.received_at >= bindparam("reported_at")))
    .limit(1)
)


class TrackingLink(NamedTuple):
    url: str
    position: LastPosition | None
    is_finished: bool


def build_tracking_url(token: str) -> str:
    return f"{get_settings().public_url}/live/{token}"


def reserve_token(*, user_id: UUID, token: str) -> None:
    """Keep whoever is sent the link from binding it to a ride of their own."""
    if not reserve_ids(user_id=user_id, ids=[token]):
        raise create_link_taken_error()


def create_link_taken_error() -> ConflictError:
    return ConflictError("live_link_taken", "This link belongs to another ride. Replace it to go on sharing.")


def find_tracking_link(*, user_id: UUID, session_id: UUID) -> TrackingLink | None:
    """Return None if the ride was never reported, its sharing is off or its link has expired."""
    ride = get_db().scalar(_LINKED_RIDES_QUERY.where(LiveRide.user_id == user_id, LiveRide.session_id == session_id))
    if ride is None or ride.token is None:
        return None
    return TrackingLink(build_tracking_url(ride.token), _build_last_position(ride), ride.finished_at is not None)


def get_tracking_state(*, token: str, language: str) -> TrackingState:
    """A token that is unknown, not yet bound, replaced, switched off or expired has the same state, `none`."""
    ride = get_db().scalar(_RIDE_BY_TOKEN_QUERY, {"token": token}) if re.fullmatch(TOKEN_PATTERN, token) else None
    if ride is None:
        return TrackingState(status="none")
    tracked_ride = TrackedRide(
        **dict(LiveTotals.model_validate(ride)),
        rider_name=ride.owner.display_name,
        sport_name=load_translations(language).gettext(SPORTS_BY_ID[ride.sport_id].name),
        is_paused=ride.is_paused,
        finished_at=ride.finished_at,
        has_open_sos=_has_open_sos(ride),
        position=_build_last_position(ride),
        trace=read_trace(ride, lambda lat, lon: Position(lat=lat, lon=lon)),
    )
    return TrackingState(status=_determine_status(ride), ride=tracked_ride)


def _has_open_sos(ride: LiveRide) -> bool:
    """An SOS sent after the finish counts too, since "Finished" alone would read as an all-clear."""
    parameters = {"user_id": ride.user_id, "session_id": ride.session_id, "reported_at": ride.reported_at}
    return get_db().scalar(_OPEN_SOS_QUERY, parameters) is not None


def _determine_status(ride: LiveRide) -> TrackingStatus:
    if ride.finished_at:
        return "finished"
    if get_now() - ride.reported_at >= SILENCE_TIMEOUT:
        return "timedOut"
    if get_now() - (ride.last_at or ride.reported_at) > SIGNAL_LOST_AFTER:
        return "signalLost"
    return "live" if ride.last_at else "waiting"


def _build_last_position(ride: LiveRide) -> LastPosition | None:
    if ride.last_at is None:
        return None
    stored_fields = {name: getattr(ride, name) for name in LastPosition.model_fields.keys() - {"age_sec"}}
    return LastPosition(**stored_fields, age_sec=compute_age_sec(ride.last_at))
