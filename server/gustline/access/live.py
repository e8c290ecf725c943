"""Who may see a live ride in the app, and how precisely. The tracking link is exact and bypasses all of this."""

import math
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from gustline.access.masking import Mask, is_masked_sport
from gustline.access.riders import RiderId, is_following, is_in_audience, is_rider_visible
from gustline.accounts.models import User
from gustline.geography import Position, wrap_angle_deg
from gustline.live.lifetimes import LIVE_DURATION
from gustline.live.models import LiveRide

# About 1.1 km of latitude.
GRID_STEP_DEG = 0.01


def is_live_ride_visible(viewer_id: RiderId, now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return the SQL condition on `LiveRide` joined with its owner.

    The phone and the account each have a visibility. Both must admit the viewer, since either can be the newer one.
    """
    is_admitted = and_(
        is_in_audience(viewer_id, LiveRide.user_id, LiveRide.visibility),
        is_in_audience(viewer_id, LiveRide.user_id, User.default_visibility),
    )
    return and_(
        LiveRide.visibility != "private",
        LiveRide.finished_at.is_(None),
        LiveRide.last_at > now - LIVE_DURATION,
        or_(LiveRide.user_id == viewer_id, is_admitted),
        is_rider_visible(viewer_id, LiveRide.user_id),
    )


def is_position_exact(viewer_id: RiderId) -> ColumnElement[bool]:
    """True for the owner and for mutual followers."""
    is_mutual = and_(is_following(viewer_id, LiveRide.user_id), is_following(LiveRide.user_id, viewer_id))
    return or_(LiveRide.user_id == viewer_id, is_mutual)


def create_position_filter(
    ride: LiveRide, *, is_exact: bool, viewer_id: UUID | None = None
) -> Callable[[float, float], Position | None]:
    """Return a function from `lat` and `lon` to what the viewer may see of them, which is None inside the mask."""
    is_masked = _create_mask_test(ride) if viewer_id != ride.user_id else lambda _position: False

    def filter_position(lat: float, lon: float) -> Position | None:
        exact_position = Position(lat=lat, lon=lon)
        position = exact_position if is_exact else _round_position(exact_position)
        return None if is_masked(exact_position) or is_masked(position) else position

    return filter_position


def _create_mask_test(ride: LiveRide) -> Callable[[Position], bool]:
    if not is_masked_sport(ride.sport_id):
        return lambda _position: False
    if ride.origin_lat is None or ride.origin_lon is None:
        # The track has no point yet, so the rider is presumably still at its start.
        return lambda _position: True
    mask = Mask(owner_id=ride.user_id, endpoints=[(ride.origin_lon, ride.origin_lat)])
    return lambda position: mask.contains_position(lat=position.lat, lon=position.lon)


def _round_position(position: Position) -> Position:
    """Snap to a fixed grid, which repeated reports cannot average out. Its cells keep their width near the poles."""
    lat = round(position.lat / GRID_STEP_DEG) * GRID_STEP_DEG
    column_count = max(1, round(360 / GRID_STEP_DEG * math.cos(math.radians(round(lat)))))
    lon = round(position.lon / 360 * column_count) * 360 / column_count
    return Position(lat=round(lat, 5), lon=round(wrap_angle_deg(lon), 5))
