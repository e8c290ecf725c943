"""Applies what a rider's phone reports. Reports may be repeated, delayed and reordered."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from gustline.access.live import create_position_filter
from gustline.accounts.models import User
from gustline.clock import convert_epoch_ms, get_now
from gustline.database import get_db
from gustline.errors import NotFoundError, RateLimitError
from gustline.geography import Position, is_within_distance, select_chord
from gustline.live import audience
from gustline.live.links import create_link_taken_error, reserve_token
from gustline.live.models import LivePoint, LiveRide
from gustline.live.schemas import LiveFix, LiveReportRequest, LiveReportResponse, LiveTotals, LiveTracePoint
from gustline.live.traces import store_points
from gustline.reservations.service import reserve_ids
from gustline.sessions.models import SportSession
from gustline.sessions.successors import collect_predecessor_ids, is_deleted_without_successor
from gustline.spots.models import Spot

MAX_UNEXPIRED_RIDE_COUNT = 200
MAX_TRACE_ACCURACY_M = 30
MAX_SPOT_DISTANCE_M = 3000

# Built once, since every report runs it.
_LOCK_RIDE_QUERY = (
    select(LiveRide)
    .where(LiveRide.session_id == bindparam("session_id"), LiveRide.user_id == bindparam("user_id"))
    .with_for_update()
)


def apply_report(*, user: User, session_id: UUID, report: LiveReportRequest) -> LiveReportResponse:
    ride = _lock_ride(user, session_id) or _create_ride(user, session_id, report.sport_id)
    if report.sequence <= ride.sequence or _is_obsolete(report, ride):
        return LiveReportResponse(sequence=ride.sequence)

    is_leaving_audience = report.token is None or report.visibility == "private" or report.end_t is not None
    if is_leaving_audience:
        audience.publish_removal(ride)
    # Without autoflush, the report becomes one UPDATE.
    with get_db().no_autoflush:
        ride.sequence = report.sequence
        ride.reported_at = get_now()
        ride.finished_at = None if report.end_t is None else _convert_past_time(report.end_t + report.clock_offset_ms)
        if report.token is None:
            _erase_ride(ride)
        else:
            _bind_token(ride, report.token)
            _update_ride(ride, report)
    if not is_leaving_audience:
        audience.publish_position(ride)
    return LiveReportResponse(sequence=ride.sequence)


def add_backlog(*, user: User, session_id: UUID, points: list[LiveTracePoint]) -> None:
    """Fill in the trace. The last position and its time never change here."""
    store_points(_lock_own_ride(user, session_id), points)


def finish_ride(*, user: User, session_id: UUID, end_at: datetime) -> None:
    """End the ride of a session that is saved before its last report arrives. Its position is now a masked one."""
    ride = _lock_ride(user, session_id)
    if ride and ride.finished_at is None:
        audience.publish_removal(ride)
        ride.finished_at = min(end_at, get_now())


def withdraw_rides(*, user: User, session_id: UUID) -> None:
    """Erase the position and end the tracking link of each shared ride that has points in a deleted session."""
    for ride_id in sorted(collect_predecessor_ids(user_id=user.id, session_id=session_id)):
        if ride := _lock_ride(user, ride_id):
            audience.publish_removal(ride)
            _erase_ride(ride)


def _is_obsolete(report: LiveReportRequest, ride: LiveRide) -> bool:
    """True if `report` would open a link of a deleted session, or make a saved session live."""
    if report.token is None:
        return False
    if ride.token is None and is_deleted_without_successor(user_id=ride.user_id, session_id=ride.session_id):
        return True
    is_going_live = report.end_t is None and (ride.token is None or ride.finished_at is not None)
    return is_going_live and get_db().get(SportSession, ride.session_id) is not None


def _lock_ride(user: User, session_id: UUID) -> LiveRide | None:
    return get_db().scalar(_LOCK_RIDE_QUERY, {"session_id": session_id, "user_id": user.id})


def _lock_own_ride(user: User, session_id: UUID) -> LiveRide:
    ride = _lock_ride(user, session_id)
    if ride is None:
        raise NotFoundError("not_found", "We could not find that ride.")
    return ride


def _create_ride(user: User, session_id: UUID, sport_id: str) -> LiveRide:
    ride_count = get_db().execute(select(func.count()).where(LiveRide.user_id == user.id)).scalar_one()
    if ride_count >= MAX_UNEXPIRED_RIDE_COUNT:
        raise RateLimitError("rate_limited", "Too many live rides. Try again in a few hours.")
    fields = {"session_id": session_id, "user_id": user.id, "sport_id": sport_id}
    if reserve_ids(user_id=user.id, ids=[session_id]):
        get_db().execute(insert(LiveRide).values(**fields, sequence=-1, reported_at=get_now()).on_conflict_do_nothing())
    return _lock_own_ride(user, session_id)


def _bind_token(ride: LiveRide, token: str) -> None:
    if token == ride.token:
        return
    reserve_token(user_id=ride.user_id, token=token)
    if get_db().scalar(select(LiveRide.session_id).where(LiveRide.token == token)):
        raise create_link_taken_error()
    ride.token = token


def _erase_ride(ride: LiveRide) -> None:
    ride.token = ride.last_fix_t = ride.last_at = ride.spot_id = ride.spot_name = None
    ride.lat = ride.lon = ride.origin_lat = ride.origin_lon = ride.rounded_lat = ride.rounded_lon = None
    ride.accuracy_m = ride.speed_ms = ride.battery_level = None
    ride.visibility = "private"
    _set_totals(ride, LiveTotals())
    get_db().execute(delete(LivePoint).where(LivePoint.session_id == ride.session_id))


def _update_ride(ride: LiveRide, report: LiveReportRequest) -> None:
    ride.visibility = report.visibility
    ride.is_paused = report.is_paused
    _set_totals(ride, report.totals)
    if report.origin:
        ride.origin_lat, ride.origin_lon = report.origin.lat, report.origin.lon
    if report.fix:
        _apply_fix(ride, report.fix, clock_offset_ms=report.clock_offset_ms)


def _set_totals(ride: LiveRide, totals: LiveTotals) -> None:
    for name, value in totals:
        setattr(ride, name, value)


def _apply_fix(ride: LiveRide, fix: LiveFix, *, clock_offset_ms: float) -> None:
    """A fix that is repeated or older than the last one changes nothing, so it cannot look fresh."""
    fix_at = min(_convert_past_time(fix.t + clock_offset_ms), get_now() - timedelta(seconds=fix.age_sec))
    if int(fix.t) == ride.last_fix_t or (ride.last_at and fix_at < ride.last_at):
        return
    ride.last_fix_t, ride.last_at = int(fix.t), fix_at
    ride.lat, ride.lon, ride.accuracy_m = fix.lat, fix.lon, fix.accuracy_m
    ride.speed_ms, ride.battery_level = fix.speed_ms, fix.battery_level
    _set_rounded_position(ride, create_position_filter(ride, is_exact=False)(fix.lat, fix.lon))
    if fix.accuracy_m <= MAX_TRACE_ACCURACY_M:
        store_points(ride, [fix])


def _set_rounded_position(ride: LiveRide, position: Position | None) -> None:
    """The spot follows from the rounded position, so that it reveals nothing more."""
    if position is None:
        ride.rounded_lat = ride.rounded_lon = ride.spot_id = ride.spot_name = None
    elif (position.lat, position.lon) != (ride.rounded_lat, ride.rounded_lon):
        ride.rounded_lat, ride.rounded_lon = position.lat, position.lon
        query = select(Spot.id, Spot.name).where(is_within_distance(Spot.lat, Spot.lon, position, MAX_SPOT_DISTANCE_M))
        spot = get_db().execute(query.order_by(select_chord(Spot.lat, Spot.lon, position)).limit(1)).first()
        ride.spot_id, ride.spot_name = spot or (None, None)


def _convert_past_time(t: float) -> datetime:
    return min(convert_epoch_ms(max(0, t)), get_now())
