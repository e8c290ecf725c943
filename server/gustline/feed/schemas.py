from datetime import datetime
from typing import Literal
from uuid import UUID

from gustline.comments.schemas import Reactions
from gustline.pagination import PageQuery
from gustline.schemas import ApiModel, RiderSummary, Visibility
from gustline.sessions.schemas import SessionWind
from gustline.sessions.track_schemas import PreviewLine, SessionSource

FeedScope = Literal["following", "everyone"]


class FeedQuery(PageQuery):
    scope: FeedScope = "following"


class SessionSummary(ApiModel):
    """The columns of a session that its card shows."""

    id: UUID
    title: str
    visibility: Visibility
    time_zone: str
    spot_name: str | None
    photo_ids: list[UUID]
    wind: SessionWind | None
    sport_id: str
    source: SessionSource
    start_at: datetime
    end_at: datetime
    point_count: int
    moving_sec: float
    distance_m: float
    avg_speed_ms: float
    max_speed_ms: float | None
    elev_gain_m: float
    jump_count: int
    best_jump_height_m: float | None


class FeedItem(SessionSummary):
    owner: RiderSummary
    preview: list[PreviewLine]
    reactions: Reactions
    # True if its best jump beats those of the owner's earlier sessions that the viewer may see.
    has_record_jump: bool


class FeedPage(ApiModel):
    items: list[FeedItem]
    next_cursor: str | None
    following_count: int | None = None
