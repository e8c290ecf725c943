from apiflask import APIBlueprint
from flask import Response

from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.billing.service import require_premium
from gustline.forecasts.local import compute_local_forecast
from gustline.forecasts.ranking import rank_spots
from gustline.forecasts.schemas import (
    BestWindQuery,
    BestWindRanking,
    LocalForecast,
    SpotForecast,
    WindMap,
    WindMapQuery,
)
from gustline.forecasts.service import compute_spot_forecast
from gustline.forecasts.wind_map import build_wind_map, render_wind_map_image
from gustline.geography import Position
from gustline.spots.service import load_spot

blueprint = APIBlueprint("forecasts", __name__, url_prefix="/api")


@blueprint.get("/forecast")
@blueprint.input(Position, location="query")
@blueprint.output(LocalForecast)
def get_local_forecast(query_data: Position) -> LocalForecast:
    return compute_local_forecast(query_data, time_zone=get_current_user().time_zone)


@blueprint.get("/spots/<spot_id>/forecast")
@blueprint.output(SpotForecast)
def get_spot_forecast(spot_id: str) -> SpotForecast:
    return compute_spot_forecast(load_spot(spot_id))


@blueprint.get("/best-wind")
@blueprint.input(BestWindQuery, location="query")
@blueprint.output(BestWindRanking)
def list_best_wind(query_data: BestWindQuery) -> BestWindRanking:
    return rank_spots(user=get_current_user(), query=query_data)


@blueprint.get("/wind-map")
@blueprint.input(WindMapQuery, location="query")
@blueprint.output(WindMap)
def get_wind_map(query_data: WindMapQuery) -> WindMap:
    require_premium(get_current_user())
    return build_wind_map(query_data)


@blueprint.get("/wind-map/images/<token>.png")
@blueprint.doc(hide=True)
@allow_anonymous
def get_wind_map_image(token: str) -> Response:
    """The map library sends no access token, so `get_wind_map` grants access through the signed `token`."""
    return Response(
        render_wind_map_image(token), mimetype="image/png", headers={"Cache-Control": "private, max-age=600"}
    )
