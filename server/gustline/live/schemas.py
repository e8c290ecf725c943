from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from gustline.clock import get_now
from gustline.geography import Position
from gustline.schemas import ApiModel, Latitude, Longitude, RiderSummary, StorableText, Visibility
from gustline.sessions.track_schemas import EpochMs, Magnitude
from gustline.sports.schemas import SportId

TOKEN_PATTERN = r"^[A-Za-z0-9]{22}$"
MAX_BACKLOG_POINT_COUNT = 360

TrackingToken = Annotated[str, Field(pattern=TOKEN_PATTERN)]
# Lines of `[lon, lat, shade index]`, like the preview of a session, split wherever points are missing or masked.
LiveTrace = list[list[tuple[float, float, int]]]
TrackingStatus = Literal["none", "waiting", "live", "signalLost", "timedOut", "finished"]


class LiveTracePoint(ApiModel):
    t: EpochMs
    lat: Latitude
    lon: Longitude
    speed_ms: Magnitude | None = None


class LiveFix(LiveTracePoint):
    # How long the phone has held the fix. Unlike `t`, it does not depend on the phone's clock being right.
    age_sec: float = Field(ge=0, le=1e9)
    accuracy_m: Magnitude
    battery_level: Annotated[float, Field(ge=0, le=1)] | None = None


class LiveTotals(ApiModel):
    moving_sec: Magnitude = 0
    distance_m: Magnitude = 0
    max_speed_ms: Magnitude | None = None
    best_jump_height_m: Magnitude | None = None


class LiveReportRequest(ApiModel):
    """The whole state of a ride. It replaces any report with a lower `sequence`. A null `token` turns sharing off."""

    sequence: int = Field(ge=0, le=2**52)
    token: TrackingToken | None
    sport_id: SportId
    visibility: Visibility = "private"
    is_paused: bool = False
    end_t: EpochMs | None = None
    # The server's clock minus the phone's, from an earlier response, so a delay in transit cannot inflate it.
    clock_offset_ms: float = Field(default=0, ge=-(2**43), le=2**43)
    origin: Position | None = None
    fix: LiveFix | None = None
    totals: LiveTotals = Field(default_factory=LiveTotals)


class LiveReportResponse(ApiModel):
    """`sequence` is above the request's if the report was ignored. `receivedT` is the server's time."""

    sequence: int
    received_t: float = Field(default_factory=lambda: get_now().timestamp() * 1000)


class LiveBacklogRequest(ApiModel):
    points: list[LiveTracePoint] = Field(min_length=1, max_length=MAX_BACKLOG_POINT_COUNT)


class TrackingLinkRequest(ApiModel):
    token: TrackingToken


class LiveFeedQuery(ApiModel):
    scope: Literal["following", "everyone"] = "following"


class LiveSpotQuery(ApiModel):
    spot_id: Annotated[StorableText, Field(max_length=200)]


class LiveRideView(LiveTotals):
    """What one signed-in viewer may see of a ride. `position` is null inside a land ride's mask."""

    session_id: UUID
    owner: RiderSummary
    sport_id: str
    spot_id: str | None
    spot_name: str | None
    is_paused: bool
    speed_ms: float | None
    position: Position | None
    is_exact: bool
    last_at: datetime
    age_sec: float


class LiveRideDetail(LiveRideView):
    trace: LiveTrace


class LiveRideList(ApiModel):
    items: list[LiveRideView]


class LastPosition(Position):
    last_at: datetime
    age_sec: float
    accuracy_m: float
    speed_ms: float | None
    battery_level: float | None


class TrackedRide(LiveTotals):
    rider_name: str
    sport_name: str
    is_paused: bool
    finished_at: datetime | None
    has_open_sos: bool
    position: LastPosition | None
    trace: LiveTrace


class TrackingState(ApiModel):
    """What the holder of a tracking link sees. `ride` is null if, and only if, `status` is `none`."""

    status: TrackingStatus
    ride: TrackedRide | None = None
