"""The recent trace of a live ride."""

from collections.abc import Callable, Iterable

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.geography import Position
from gustline.live.models import LivePoint, LiveRide
from gustline.live.schemas import LiveTracePoint

TRACE_DURATION_MS = 3_600_000
# One point is kept for each interval, which bounds the rows of a ride and makes a retry change nothing.
POINT_INTERVAL_MS = 5000
MAX_JOINED_GAP_MS = 60_000

TraceLine = list[tuple[float, float]]


def store_points(ride: LiveRide, points: Iterable[LiveTracePoint]) -> None:
    """Ignore `points` outside the TRACE_DURATION_MS before the ride's last fix."""
    rows = [
        {
            "session_id": ride.session_id,
            "t": int(point.t - point.t % POINT_INTERVAL_MS),
            "lat": point.lat,
            "lon": point.lon,
        }
        for point in points
        if ride.last_fix_t is not None and 0 <= ride.last_fix_t - int(point.t) <= TRACE_DURATION_MS
    ]
    if rows:
        get_db().execute(insert(LivePoint).on_conflict_do_nothing(), rows)


def read_trace(ride: LiveRide, filter_position: Callable[[float, float], Position | None]) -> list[TraceLine]:
    """Return lines of `(lon, lat)`. A line ends at a gap in time and where `filter_position` returns None."""
    if ride.last_fix_t is None:
        return []
    is_recent = LivePoint.t.between(ride.last_fix_t - TRACE_DURATION_MS, ride.last_fix_t)
    query = select(LivePoint.t, LivePoint.lat, LivePoint.lon).where(LivePoint.session_id == ride.session_id, is_recent)
    lines: list[TraceLine] = []
    previous_t = None
    for t, lat, lon in get_db().execute(query.order_by(LivePoint.t)):
        position = filter_position(lat, lon)
        if position and (previous_t is None or t - previous_t > MAX_JOINED_GAP_MS):
            lines.append([])
        if position and lines[-1][-1:] != [(position.lon, position.lat)]:
            lines[-1].append((position.lon, position.lat))
        previous_t = t if position else None
    return lines
