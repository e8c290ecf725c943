"""The parts of a track. The ranges refuse only values that no receiver or file can mean."""

from datetime import UTC, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from gustline.schemas import ApiModel, Latitude, Longitude
from gustline.sports.schemas import SportId

POINTS_PER_BATCH = 1000
MAX_POINT_COUNT = 1_000_000
MAX_SEGMENT_COUNT = 10_000
MAX_JUMP_COUNT = 5000
MAX_PREVIEW_VERTEX_COUNT = 2000
MAX_MANUAL_DISTANCE_M = 1_000_000

# There is no bound at the present, since a phone's clock can be ahead of the server's.
_EARLIEST_AT = datetime(1900, 1, 1, tzinfo=UTC)
_LATEST_AT = datetime(2200, 1, 1, tzinfo=UTC)

SessionTime = Annotated[AwareDatetime, Field(ge=_EARLIEST_AT, le=_LATEST_AT)]
EpochMs = Annotated[float, Field(ge=_EARLIEST_AT.timestamp() * 1000, le=_LATEST_AT.timestamp() * 1000)]
Magnitude = Annotated[float, Field(ge=0, le=1e12)]
Reading = Annotated[float, Field(ge=-1e6, le=1e6)]
PointCount = Annotated[int, Field(ge=0, le=MAX_POINT_COUNT)]
SegmentIndex = Annotated[int, Field(ge=0, le=MAX_SEGMENT_COUNT)]
PreviewVertex = tuple[Annotated[float, Field(ge=-720, le=720)], Latitude, Annotated[int, Field(ge=0, le=17)]]
PreviewLine = Annotated[list[PreviewVertex], Field(max_length=MAX_PREVIEW_VERTEX_COUNT, fail_fast=True)]
SessionSource = Literal["gps", "manual", "gpx"]
SpeedRecordName = Literal["best2s", "best10s", "best5x10s", "best500m", "bestNauticalMile", "best1h", "alpha500"]
BestEffortName = Literal["best1km", "best5km", "best10km"]


class PointColumns(ApiModel):
    """One list for each field of a point, all of the same length."""

    segment_index: list[int]
    t: list[int | None]
    lat: list[float]
    lon: list[float]
    alt_m: list[float | None]
    baro_hpa: list[float | None]
    speed_ms: list[float | None]
    accuracy_m: list[float | None]
    is_low_quality: list[bool]


class PointBatchRequest(ApiModel):
    """The columns of points `1000 * batchIndex` onwards. Only the last batch of a track has fewer than 1,000."""

    segment_index: list[SegmentIndex] = Field(max_length=POINTS_PER_BATCH)
    t: list[EpochMs | None] = Field(max_length=POINTS_PER_BATCH)
    lat: list[Latitude] = Field(min_length=1, max_length=POINTS_PER_BATCH)
    lon: list[Longitude] = Field(max_length=POINTS_PER_BATCH)
    alt_m: list[Reading | None] = Field(max_length=POINTS_PER_BATCH)
    baro_hpa: list[Reading | None] = Field(max_length=POINTS_PER_BATCH)
    speed_ms: list[Reading | None] = Field(max_length=POINTS_PER_BATCH)
    accuracy_m: list[Reading | None] = Field(max_length=POINTS_PER_BATCH)
    is_low_quality: list[bool] = Field(max_length=POINTS_PER_BATCH)

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        if any(len(column) != len(self.lat) for _, column in self):
            raise ValueError("every column must have the length of lat")
        return self


class Segment(ApiModel):
    start_t: EpochMs
    end_t: EpochMs
    manual_distance_m: float | None = Field(default=None, ge=0, le=MAX_MANUAL_DISTANCE_M)
    is_merge_boundary: bool = False


class Jump(ApiModel):
    id: str = Field(pattern=r"^[\w.:-]{1,64}$")
    takeoff_t: EpochMs
    height_m: Magnitude
    airtime_sec: Magnitude
    distance_m: Magnitude
    lat: Latitude | None
    lon: Longitude | None


class TrackDescription(ApiModel):
    """Everything that is computed from a session's points and sport. An edit replaces all of it."""

    track_id: UUID
    sport_id: SportId
    source: SessionSource
    start_at: SessionTime
    end_at: SessionTime
    point_count: PointCount
    moving_sec: Magnitude
    distance_m: Magnitude
    avg_speed_ms: Magnitude
    max_speed_ms: Magnitude | None
    elev_gain_m: Magnitude
    jump_count: int = Field(ge=0, le=MAX_JUMP_COUNT)
    best_jump_height_m: Magnitude | None
    best_airtime_sec: Magnitude | None
    speed_records_ms: Annotated[dict[SpeedRecordName, Magnitude | None], Field(max_length=20, fail_fast=True)] | None
    best_efforts_sec: Annotated[dict[BestEffortName, Magnitude | None], Field(max_length=20, fail_fast=True)] | None
    # Without `fail_fast`, pydantic builds an error for each invalid item, which takes far more memory than the request.
    segments: list[Segment] = Field(min_length=1, max_length=MAX_SEGMENT_COUNT, fail_fast=True)
    jumps: list[Jump] = Field(max_length=MAX_JUMP_COUNT, fail_fast=True)
    preview: list[PreviewLine] = Field(max_length=MAX_SEGMENT_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.end_at < self.start_at:
            raise ValueError("endAt must not be before startAt")
        if self.source == "manual" and self.moving_sec == 0:
            raise ValueError("movingSec of a manual session must be above 0")
        if sum(map(len, self.preview)) > MAX_PREVIEW_VERTEX_COUNT:
            raise ValueError(f"preview must have at most {MAX_PREVIEW_VERTEX_COUNT} vertices")
        return self
