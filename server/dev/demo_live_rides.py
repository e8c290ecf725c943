"""Keeps some demo riders live. A ride is a function of the time, so it goes on across restarts of the server."""

import math
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid5

from gustline.accounts.models import User
from gustline.accounts.service import find_user_by_email
from gustline.clock import get_now
from gustline.database import get_db
from gustline.geography import METERS_PER_DEGREE
from gustline.live.models import LiveRide
from gustline.live.reports import add_backlog, apply_report
from gustline.live.schemas import LiveFix, LiveReportRequest, LiveTotals, LiveTracePoint
from gustline.scheduler.service import Job

REPORT_INTERVAL_SEC = 10
RIDE_DURATION_SEC = 2 * 3600
# The moving time with which a new ride starts.
INITIAL_ELAPSED_SEC = 1200
REACH_PERIOD_SEC = 230
DRIFT_PERIOD_SEC = 2900
SHORE_DISTANCE_M = 600
REACH_AMPLITUDE_M = 420
DRIFT_AMPLITUDE_M = 380
TOP_SPEED_MS = math.tau * REACH_AMPLITUDE_M / REACH_PERIOD_SEC


class DemoRide(NamedTuple):
    email: str
    sport_id: str
    launch_lat: float
    launch_lon: float
    seaward_deg: float
    phase_sec: int
    best_jump_height_m: float | None


DEMO_RIDES = [
    DemoRide("tomas@example.com", "wingfoil", 36.03, -5.6252, 235, 0, 1.4),
    DemoRide("noah@example.com", "kitesurf", 36.0665, -5.686, 200, 2500, 5.8),
    DemoRide("ines@example.com", "windsurf", 36.0665, -5.686, 200, 4700, None),
]


def report_demo_rides() -> None:
    for ride in DEMO_RIDES:
        if user := find_user_by_email(ride.email):
            _report_ride(user, ride, int(get_now().timestamp()))


DEMO_LIVE_JOB = Job(
    name="report_demo_rides", interval=timedelta(seconds=REPORT_INTERVAL_SEC), run=lambda _: report_demo_rides()
)


def _report_ride(user: User, ride: DemoRide, now_sec: int) -> None:
    ride_number, elapsed_sec = divmod(now_sec + ride.phase_sec, RIDE_DURATION_SEC)
    moving_sec = elapsed_sec + INITIAL_ELAPSED_SEC
    session_id, previous_session_id = (uuid5(user.id, str(number)) for number in (ride_number, ride_number - 1))
    if previous_ride := get_db().get(LiveRide, previous_session_id):
        get_db().delete(previous_ride)
    totals = LiveTotals(
        moving_sec=moving_sec,
        distance_m=4 * REACH_AMPLITUDE_M * moving_sec / REACH_PERIOD_SEC,
        max_speed_ms=TOP_SPEED_MS * (1 + ride.phase_sec / 30_000),
        best_jump_height_m=ride.best_jump_height_m,
    )
    fix = LiveFix(**dict(_compute_point(ride, now_sec)), age_sec=0, accuracy_m=5, battery_level=1 - moving_sec / 20_000)
    report = LiveReportRequest(
        sequence=now_sec, token=session_id.hex[:22], sport_id=ride.sport_id, visibility="public", fix=fix, totals=totals
    )
    stored_ride = get_db().get(LiveRide, session_id)
    reported_sec = int(stored_ride.reported_at.timestamp()) if stored_ride else now_sec - INITIAL_ELAPSED_SEC
    apply_report(user=user, session_id=session_id, report=report)
    missed_seconds = range(reported_sec + REPORT_INTERVAL_SEC, now_sec, REPORT_INTERVAL_SEC)
    add_backlog(user=user, session_id=session_id, points=[_compute_point(ride, second) for second in missed_seconds])


def _compute_point(ride: DemoRide, time_sec: int) -> LiveTracePoint:
    """The rider sails offshore and back, and drifts along the shore."""
    reach_angle = math.tau * (time_sec + ride.phase_sec) / REACH_PERIOD_SEC
    seaward_m = SHORE_DISTANCE_M + REACH_AMPLITUDE_M * math.sin(reach_angle)
    alongshore_m = DRIFT_AMPLITUDE_M * math.sin(math.tau * (time_sec + ride.phase_sec) / DRIFT_PERIOD_SEC)
    bearing = math.radians(ride.seaward_deg)
    north_m = seaward_m * math.cos(bearing) - alongshore_m * math.sin(bearing)
    east_m = seaward_m * math.sin(bearing) + alongshore_m * math.cos(bearing)
    return LiveTracePoint(
        t=time_sec * 1000,
        lat=ride.launch_lat + north_m / METERS_PER_DEGREE,
        lon=ride.launch_lon + east_m / METERS_PER_DEGREE / math.cos(math.radians(ride.launch_lat)),
        speed_ms=TOP_SPEED_MS * abs(math.cos(reach_angle)),
    )
