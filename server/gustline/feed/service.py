"""Returns each FeedPage as JSON text, because parsing and rewriting the previews would take a third of a request."""

from datetime import timedelta
from uuid import UUID

from gustline.access.views import build_preview_json
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.feed import queries
from gustline.feed.schemas import FeedItem, FeedPage, FeedScope
from gustline.pagination import build_next_cursor, decode_cursor
from gustline.schemas import ApiModel
from gustline.social.riders import get_visible_rider

# Up to this many followees, reading the newest sessions of each is faster than filtering everyone's.
MAX_MERGED_FOLLOWEE_COUNT = 200
# A session dated further ahead would stay at the top of every feed.
MAX_CLOCK_SKEW = timedelta(days=1)


def build_feed_page_json(*, viewer: User, scope: FeedScope, cursor: str | None) -> str:
    """A viewer who follows nobody gets everyone's sessions in both scopes."""
    following_count = get_db().execute(queries.FOLLOWEE_COUNT, {"viewer_id": viewer.id}).scalar_one()
    if scope == "everyone" or following_count == 0:
        query = queries.EVERYONE_PAGE
    elif following_count > MAX_MERGED_FOLLOWEE_COUNT:
        query = queries.FILTERED_FOLLOWING_PAGE
    else:
        query = queries.MERGED_FOLLOWING_PAGE
    return _build_page_json(query, viewer=viewer, cursor=cursor, following_count=following_count)


def build_rider_page_json(*, viewer: User, rider_id: UUID, cursor: str | None) -> str:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    return _build_page_json(queries.RIDER_PAGE, viewer=viewer, cursor=cursor, rider_id=rider_id)


def _build_page_json(
    query: queries.PageStatement,
    *,
    viewer: User,
    cursor: str | None,
    following_count: int | None = None,
    **parameters: UUID,
) -> str:
    before_at, before_id = decode_cursor(cursor) if cursor else (get_now() + MAX_CLOCK_SKEW, UUID(int=0))
    page_key = {"before_at": before_at, "before_id": before_id}
    rows = get_db().execute(query, {"viewer_id": viewer.id, **page_key, **parameters}).all()
    item_jsons = []
    for row in rows:
        item = FeedItem.model_validate({**row._asdict(), "preview": []})
        preview_json = build_preview_json(row, row.preview_json, viewer_id=viewer.id)
        item_jsons.append(_dump_with_field_json(item, "preview", preview_json))
    next_cursor = build_next_cursor(rows, queries.PAGE_SIZE, lambda row: (row.start_at, row.id))
    page = FeedPage(items=[], next_cursor=next_cursor, following_count=following_count)
    return _dump_with_field_json(page, "items", f"[{','.join(item_jsons)}]")


def _dump_with_field_json(model: ApiModel, field_name: str, field_json: str) -> str:
    """Return the JSON of `model`, with `field_json` as the value of `field_name`."""
    other_fields_json = model.model_dump_json(by_alias=True, exclude={field_name})
    return f'{other_fields_json.removesuffix("}")},"{field_name}":{field_json}}}'
