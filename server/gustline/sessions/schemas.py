from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from gustline.schemas import TIME_ZONE_NAMES, ApiModel, RiderSummary, StorableText, Visibility
from gustline.sessions.track_schemas import (
    MAX_SEGMENT_COUNT,
    EpochMs,
    Jump,
    PointColumns,
    Segment,
    TrackDescription,
)

MAX_PHOTO_COUNT = 100


# A zone that this server does not know must not block an upload.
SessionTimeZone = Annotated[
    str, Field(max_length=100), AfterValidator(lambda name: name if name in TIME_ZONE_NAMES else "UTC")
]
Title = Annotated[StorableText, Field(max_length=120)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]


class SessionSpot(ApiModel):
    spot_id: Annotated[StorableText, Field(max_length=200)] | None = None
    spot_name: Annotated[StorableText, Field(max_length=200)] | None = None


class OperationRequest(ApiModel):
    operation_id: UUID


class SessionCreateRequest(OperationRequest, SessionSpot):
    title: Title
    visibility: Visibility
    time_zone: SessionTimeZone
    photo_ids: PhotoIds = Field(default_factory=list)
    track: TrackDescription


class SessionUpdateRequest(OperationRequest):
    """A field that is absent stays as it is. `track` replaces the track `baseTrackId`."""

    base_revision: UUID
    title: Title | None = None
    visibility: Visibility | None = None
    spot: SessionSpot | None = None
    added_photo_ids: PhotoIds = Field(default_factory=list)
    removed_photo_ids: PhotoIds = Field(default_factory=list)
    base_track_id: UUID | None = None
    track: TrackDescription | None = None


class SessionDeleteRequest(OperationRequest):
    """`knownSpans` are the disjoint `[startT, endT]` that the phone knew the session to cover.

    `baseRevision` is null for a session that was never saved.
    """

    base_revision: UUID | None
    known_spans: list[tuple[EpochMs, EpochMs]] = Field(max_length=MAX_SEGMENT_COUNT, fail_fast=True)


class SessionSplitRequest(OperationRequest):
    base_revision: UUID
    other_session_id: UUID
    track: TrackDescription
    other_track: TrackDescription


class SessionMergeRequest(OperationRequest):
    base_revision: UUID
    other_session_id: UUID
    other_base_revision: UUID
    track: TrackDescription


class SessionWind(ApiModel):
    wind_kn: float
    gust_kn: float | None
    dir_deg: float | None
    source: str


class SessionResponse(TrackDescription, SessionSpot):
    id: UUID
    user_id: UUID
    state: Literal["saved"] = "saved"
    revision: UUID
    title: str
    visibility: Visibility
    time_zone: str
    photo_ids: list[UUID]
    wind: SessionWind | None


class SessionView(SessionResponse):
    """A session as one viewer may see it."""

    owner: RiderSummary


class TrackResponse(ApiModel):
    track_id: UUID
    points: PointColumns
    segments: list[Segment]
    jumps: list[Jump]


class OperationResponse(ApiModel):
    """The present state of the operation's sessions. `isUndone` means that a conflict stopped it."""

    is_undone: bool
    sessions: list[SessionResponse]
    deleted_ids: list[UUID]


class SessionChangesQuery(ApiModel):
    after: int = Field(default=0, ge=0, lt=2**53)


class SessionChanges(ApiModel):
    sessions: list[SessionResponse]
    deleted_ids: list[UUID]
    change_number: int
    has_more: bool
    session_count: int = Field(description="All of the user's sessions, by which a device detects a restored backup.")
