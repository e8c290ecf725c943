from uuid import UUID

from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.feed import service
from gustline.feed.schemas import FeedPage, FeedQuery
from gustline.pagination import PageQuery

blueprint = APIBlueprint("feed", __name__, url_prefix="/api")


@blueprint.get("/feed")
@blueprint.input(FeedQuery, location="query")
@blueprint.output(FeedPage)
def get_feed(query_data: FeedQuery) -> FeedPage:
    return service.get_feed_page(viewer=get_current_user(), scope=query_data.scope, cursor=query_data.cursor)


@blueprint.get("/riders/<uuid:rider_id>/sessions")
@blueprint.input(PageQuery, location="query")
@blueprint.output(FeedPage)
def list_rider_sessions(rider_id: UUID, query_data: PageQuery) -> FeedPage:
    return service.list_rider_sessions(viewer=get_current_user(), rider_id=rider_id, cursor=query_data.cursor)
