from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.geography import Viewport
from gustline.live import audience, links, reports
from gustline.live.schemas import (
    LiveBacklogRequest,
    LiveFeedQuery,
    LiveReportRequest,
    LiveReportResponse,
    LiveRideDetail,
    LiveRideList,
    LiveSpotQuery,
)
from gustline.pages import PAGE_HEADERS

blueprint = APIBlueprint("live", __name__)


@blueprint.put("/api/live/rides/<uuid:session_id>")
@blueprint.input(LiveReportRequest)
@blueprint.output(LiveReportResponse)
def report_live_ride(session_id: UUID, json_data: LiveReportRequest) -> LiveReportResponse:
    return reports.apply_report(user=get_current_user(), session_id=session_id, report=json_data)


@blueprint.post("/api/live/rides/<uuid:session_id>/points")
@blueprint.input(LiveBacklogRequest)
@blueprint.output(EmptySchema, status_code=204)
def add_live_backlog(session_id: UUID, json_data: LiveBacklogRequest) -> None:
    reports.add_backlog(user=get_current_user(), session_id=session_id, points=json_data.points)


@blueprint.get("/api/live/rides/<uuid:session_id>")
@blueprint.output(LiveRideDetail)
def get_live_ride(session_id: UUID) -> LiveRideDetail:
    return audience.get_ride_detail(viewer=get_current_user(), session_id=session_id)


@blueprint.get("/api/live/feed")
@blueprint.input(LiveFeedQuery, location="query")
@blueprint.output(LiveRideList)
def list_live_feed_rides(query_data: LiveFeedQuery) -> LiveRideList:
    return audience.list_feed_rides(viewer=get_current_user(), scope=query_data.scope)


@blueprint.get("/api/live/map")
@blueprint.input(Viewport, location="query")
@blueprint.output(LiveRideList)
def list_live_map_rides(query_data: Viewport) -> LiveRideList:
    return audience.list_viewport_rides(viewer=get_current_user(), viewport=query_data)


@blueprint.get("/api/live/spot")
@blueprint.input(LiveSpotQuery, location="query")
@blueprint.output(LiveRideList)
def list_live_spot_rides(query_data: LiveSpotQuery) -> LiveRideList:
    return audience.list_spot_rides(viewer=get_current_user(), spot_id=query_data.spot_id)


@blueprint.get("/live/<token>/state")
@blueprint.doc(hide=True)
@allow_anonymous
def get_tracking_state(token: str) -> Response:
    state = links.get_tracking_state(token=token)
    return Response(state.model_dump_json(by_alias=True), mimetype="application/json", headers=PAGE_HEADERS)
