from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.geography import Viewport
from gustline.live import audience, links, preview_card, reports
from gustline.live.lifetimes import SIGNAL_LOST_AFTER
from gustline.live.schemas import (
    LiveBacklogRequest,
    LiveFeedQuery,
    LiveReportRequest,
    LiveReportResponse,
    LiveRideDetail,
    LiveRideList,
    LiveSpotQuery,
    TrackingLinkRequest,
)
from gustline.pages import PAGE_HEADERS, render_page
from gustline.rate_limits.service import limit_by_ip_address, limit_by_user
from gustline.sharing.cards import build_png_response
from gustline.translation import get_request_language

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


@blueprint.post("/api/tracking-links")
@blueprint.input(TrackingLinkRequest)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("300 per hour")
def reserve_tracking_link(json_data: TrackingLinkRequest) -> None:
    """Reserve a token that the rider may share before its ride starts."""
    links.reserve_token(user_id=get_current_user().id, token=json_data.token)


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


@blueprint.get("/live/<token>")
@blueprint.doc(hide=True)
@allow_anonymous
def show_tracking_page(token: str) -> Response:
    """The HTML holds no position, since chat apps fetch it for their previews. Its script polls the state."""
    ride = links.get_tracking_state(token=token, language=get_request_language()).ride
    card_url = f"{links.build_tracking_url(token)}/card.png" if ride else None
    signal_lost_sec = SIGNAL_LOST_AFTER.total_seconds()
    return render_page("tracking.html", ride=ride, card_url=card_url, signal_lost_sec=signal_lost_sec)


@blueprint.get("/live/<token>/card.png")
@blueprint.doc(hide=True)
@allow_anonymous
@limit_by_ip_address("120 per minute")
def get_tracking_card(token: str) -> Response:
    language = get_request_language()
    ride = links.get_tracking_state(token=token, language=language).ride
    return build_png_response(
        preview_card.draw_tracking_card(heading=ride.sport_name if ride else "", language=language)
    )


@blueprint.get("/live/<token>/state")
@blueprint.doc(hide=True)
@allow_anonymous
def get_tracking_state(token: str) -> Response:
    state = links.get_tracking_state(token=token, language=get_request_language())
    return Response(state.model_dump_json(by_alias=True), mimetype="application/json", headers=PAGE_HEADERS)
