from typing import Literal

from gustline.comments.schemas import Reactions
from gustline.pagination import PageQuery
from gustline.schemas import ApiModel
from gustline.sessions.schemas import SessionView

FeedScope = Literal["following", "everyone"]


class FeedQuery(PageQuery):
    scope: FeedScope = "following"


class FeedItem(SessionView):
    reactions: Reactions
    # True if its best jump beats those of the owner's earlier sessions that the viewer may see.
    has_record_jump: bool


class FeedPage(ApiModel):
    items: list[FeedItem]
    next_cursor: str | None
    following_count: int | None = None
