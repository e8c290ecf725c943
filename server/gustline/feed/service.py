"""Returns each FeedPage as JSON text, because parsing and rewriting the previews would take a third of a request."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from gustline.access.views import SessionRow, build_preview_json
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.feed import queries
from gustline.feed.schemas import FeedItem, FeedPage, FeedScope
from gustline.pagination import build_next_cursor, decode_cursor
from gustline.schemas import ApiModel
from gustline.social.riders import get_visible_rider

# Up to this many followees, reading the newest sessions of each is faster than filtering everyone's.
MAX_MERGED_FOLLOWEE_COUNT = 120
# A session dated further ahead would stay at the top of every feed.
MAX_CLOCK_SKEW = timedelta(days=1)


def build_feed_page_json(*, viewer: User, scope: FeedScope, cursor: str | None) -> str:
    """A viewer who follows nobody gets everyone's sessions in both scopes."""
    following_count = queries.FOLLOWEE_COUNT.execute(viewer.id).scalar_one()
    if scope == "everyone" or following_count == 0:
        query = queries.EVERYONE_PAGE
    elif following_count > MAX_MERGED_FOLLOWEE_COUNT:
        query = queries.FILTERED_FOLLOWING_PAGE
    else:
        query = queries.MERGED_FOLLOWING_PAGE
    rows = query.execute(viewer.id, *_decode_page_key(cursor)).all()
    return _build_page_json(rows, viewer=viewer, following_count=following_count)


def build_rider_page_json(*, viewer: User, rider_id: UUID, cursor: str | None) -> str:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    rows = queries.RIDER_PAGE.execute(viewer.id, *_decode_page_key(cursor), rider_id).all()
    return _build_page_json(rows, viewer=viewer, following_count=None)


def _decode_page_key(cursor: str | None) -> tuple[datetime, UUID]:
    return decode_cursor(cursor) if cursor else (get_now() + MAX_CLOCK_SKEW, UUID(int=0))


def _build_page_json(rows: Sequence[SessionRow], *, viewer: User, following_count: int | None) -> str:
    next_cursor = build_next_cursor(rows, queries.PAGE_SIZE, lambda row: (row.start_at, row.id))
    page = FeedPage(items=[], next_cursor=next_cursor, following_count=following_count)
    return _dump_with_field_json(page, "items", f"[{','.join(_build_item_json(row, viewer) for row in rows)}]")


def _build_item_json(row: SessionRow, viewer: User) -> str:
    columns = row._asdict()
    owner = {"id": row.user_id, "display_name": row.display_name, "avatar_media_id": row.avatar_media_id}
    item = FeedItem.model_validate({**columns, "owner": owner, "reactions": columns, "preview": []})
    return _dump_with_field_json(item, "preview", build_preview_json(row, row.preview_json, viewer_id=viewer.id))


def _dump_with_field_json(model: ApiModel, field_name: str, field_json: str) -> str:
    """Return the JSON of `model`, with `field_json` as the value of `field_name`."""
    other_fields_json = model.model_dump_json(by_alias=True, exclude={field_name})
    return f'{other_fields_json.removesuffix("}")},"{field_name}":{field_json}}}'
