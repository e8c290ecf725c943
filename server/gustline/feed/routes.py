from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from gustline.accounts.authentication import get_current_user
from gustline.feed import service
from gustline.feed.schemas import FeedPage, FeedQuery
from gustline.pagination import PageQuery

blueprint = APIBlueprint("feed", __name__, url_prefix="/api")


@blueprint.get("/feed")
@blueprint.input(FeedQuery, location="query")
@blueprint.output(FeedPage)
def get_feed(query_data: FeedQuery) -> Response:
    page_json = service.build_feed_page_json(
        viewer=get_current_user(), scope=query_data.scope, cursor=query_data.cursor
    )
    return Response(page_json, mimetype="application/json")


@blueprint.get("/riders/<uuid:rider_id>/sessions")
@blueprint.input(PageQuery, location="query")
@blueprint.output(FeedPage)
def list_rider_sessions(rider_id: UUID, query_data: PageQuery) -> Response:
    page_json = service.build_rider_page_json(viewer=get_current_user(), rider_id=rider_id, cursor=query_data.cursor)
    return Response(page_json, mimetype="application/json")
