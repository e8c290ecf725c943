from datetime import datetime
from uuid import UUID

from pydantic import Field

from gustline.schemas import ApiModel, RiderSummary, StorableText


class ReviewRequest(ApiModel):
    rating: int = Field(ge=1, le=5)
    text: StorableText = Field(default="", max_length=2000)
    photo_ids: list[UUID] = Field(default=[], max_length=6)


class ReviewResponse(ApiModel):
    id: UUID
    author: RiderSummary
    rating: int
    text: str
    photo_ids: list[UUID]
    is_hidden: bool
    created_at: datetime


class ReviewPageQuery(ApiModel):
    cursor: int | None = Field(default=None, ge=0, lt=2**63)


class ReviewPage(ApiModel):
    items: list[ReviewResponse]
    next_cursor: int | None


class ReviewSummary(ApiModel):
    """The average and the count leave out hidden reviews. `latest` holds other riders' newest reviews."""

    average_rating: float | None
    review_count: int
    own: ReviewResponse | None
    latest: list[ReviewResponse]
    photo_ids: list[UUID]
