from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.geography import Viewport
from gustline.spots.markers import find_spot_markers
from gustline.spots.schemas import SpotDetail, SpotList, SpotMarkers, SpotSearchQuery
from gustline.spots.search import find_spots
from gustline.spots.service import describe_spot, summarize_spot

blueprint = APIBlueprint("spots", __name__, url_prefix="/api")


@blueprint.get("/spots")
@blueprint.input(SpotSearchQuery, location="query")
@blueprint.output(SpotList)
def search_spots(query_data: SpotSearchQuery) -> SpotList:
    origin = query_data.origin
    return SpotList(items=[summarize_spot(spot, origin) for spot in find_spots(query_data)])


@blueprint.get("/spot-markers")
@blueprint.input(Viewport, location="query")
@blueprint.output(SpotMarkers)
def list_spot_markers(query_data: Viewport) -> SpotMarkers:
    return find_spot_markers(query_data)


@blueprint.get("/spots/<spot_id>")
@blueprint.output(SpotDetail)
def get_spot(spot_id: str) -> SpotDetail:
    return describe_spot(spot_id=spot_id, language=get_current_user().language)
