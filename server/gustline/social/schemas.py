from typing import Literal
from uuid import UUID

from pydantic import Field

from gustline.schemas import ApiModel, StorableText

FollowStatus = Literal["none", "requested", "following"]


class RiderSearchQuery(ApiModel):
    query: StorableText = Field(default="", max_length=100)


class ListedRider(ApiModel):
    """`followStatus` is the viewer's, towards this rider."""

    id: UUID
    display_name: str
    avatar_media_id: UUID | None
    sport_ids: list[str]
    follow_status: FollowStatus
    requires_follow_approval: bool


class RiderPage(ApiModel):
    items: list[ListedRider]
    next_cursor: str | None = None


class SportRecords(ApiModel):
    sport_id: str
    session_count: int
    max_speed_ms: float | None
    best_jump_height_m: float | None
    max_distance_m: float


class RiderProfile(ListedRider):
    """`records` come only from the sessions that the viewer may see."""

    follows_viewer: bool
    follower_count: int
    following_count: int
    records: list[SportRecords]
