"""The recent trace of a live ride."""

from collections.abc import Callable, Iterable

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.geography import Position
from gustline.live.models import LivePoint, LiveRide
from gustline.live.schemas import LiveTrace, LiveTracePoint

TRACE_DURATION_MS = 3_600_000
# One point is kept for each interval, which bounds the rows of a ride and makes a retry change nothing.
POINT_INTERVAL_MS = 5000
MAX_JOINED_GAP_MS = 60_000
MAX_SHADE_INDEX = 17

# Built once, since every report runs the first and every poll of a tracking page runs the second.
_INSERT_POINTS_STATEMENT = insert(LivePoint).on_conflict_do_nothing()
_TRACE_QUERY = (
    select(LivePoint.t, LivePoint.lat, LivePoint.lon, LivePoint.speed_ms)
    .where(LivePoint.session_id == bindparam("session_id"))
    .where(LivePoint.t.between(bindparam("start_t"), bindparam("end_t")))
    .order_by(LivePoint.t)
)


def store_points(ride: LiveRide, points: Iterable[LiveTracePoint]) -> None:
    """Ignore `points` outside the TRACE_DURATION_MS before the ride's last fix."""
    rows = [
        {
            "session_id": ride.session_id,
            "t": int(point.t - point.t % POINT_INTERVAL_MS),
            "lat": point.lat,
            "lon": point.lon,
            "speed_ms": point.speed_ms,
        }
        for point in points
        if ride.last_fix_t is not None and 0 <= ride.last_fix_t - int(point.t) <= TRACE_DURATION_MS
    ]
    if rows:
        get_db().connection().execute(_INSERT_POINTS_STATEMENT, rows)


def read_trace(ride: LiveRide, filter_position: Callable[[float, float], Position | None]) -> LiveTrace:
    """A line ends at a gap in time, and where `filter_position` returns None for a point's `lat` and `lon`."""
    if ride.last_fix_t is None:
        return []
    time_range = {"start_t": ride.last_fix_t - TRACE_DURATION_MS, "end_t": ride.last_fix_t}
    points = get_db().execute(_TRACE_QUERY, {"session_id": ride.session_id, **time_range}).all()
    top_speed_ms = max((point.speed_ms or 0 for point in points), default=0)
    lines: LiveTrace = []
    previous_t, previous_position = 0, None
    for t, lat, lon, speed_ms in points:
        position = filter_position(lat, lon)
        starts_line = previous_position is None or t - previous_t > MAX_JOINED_GAP_MS
        if position and starts_line:
            lines.append([])
        if position and (starts_line or position != previous_position):
            shade_index = round(MAX_SHADE_INDEX * speed_ms / top_speed_ms) if speed_ms else 0
            lines[-1].append((position.lon, position.lat, shade_index))
        previous_t, previous_position = t, position
    return lines
