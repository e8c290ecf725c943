from datetime import datetime
from uuid import UUID

from pydantic import Field

from gustline.schemas import ApiModel, RiderSummary, StorableText


class CommentRequest(ApiModel):
    """The phone makes `id`, so that a retry adds no second comment."""

    id: UUID
    text: StorableText = Field(min_length=1, max_length=1000)


class CommentResponse(ApiModel):
    id: UUID
    author: RiderSummary
    text: str
    created_at: datetime
    can_delete: bool


class CommentPage(ApiModel):
    items: list[CommentResponse]
    next_cursor: str | None


class Reactions(ApiModel):
    like_count: int
    comment_count: int
    is_liked: bool
