from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.geography import Viewport
from gustline.stations.ingest import authenticate_station, store_readings
from gustline.stations.protocols import parse_upload
from gustline.stations.schemas import NearbyStationsQuery, StationDetail, StationList
from gustline.stations.service import describe_station, find_nearby_stations, find_stations_in_viewport

# No prefix: some consoles have the Weather Underground path fixed in their firmware.
blueprint = APIBlueprint("stations", __name__)


@blueprint.get("/api/stations")
@blueprint.input(Viewport, location="query")
@blueprint.output(StationList)
def list_stations(query_data: Viewport) -> StationList:
    return StationList(items=find_stations_in_viewport(query_data))


@blueprint.get("/api/stations/nearby")
@blueprint.input(NearbyStationsQuery, location="query")
@blueprint.output(StationList)
def list_nearby_stations(query_data: NearbyStationsQuery) -> StationList:
    return StationList(items=find_nearby_stations(query_data, max_distance_m=query_data.max_distance_km * 1000))


@blueprint.get("/api/stations/<uuid:station_id>")
@blueprint.output(StationDetail)
def get_station(station_id: UUID) -> StationDetail:
    return describe_station(station_id=station_id, viewer=get_current_user())


@blueprint.get("/weatherstation/updateweatherstation")
@blueprint.get("/weatherstation/updateweatherstation.php")
@blueprint.doc(hide=True)
@allow_anonymous
def receive_weather_underground_upload() -> Response:
    station = authenticate_station(key=request.args.get("PASSWORD", ""), provider_ref=request.args.get("ID", ""))
    store_readings([(station.id, parse_upload(request.args))])
    return Response("success\n", mimetype="text/plain")


@blueprint.post("/ingest/ecowitt/<key>", strict_slashes=False)
@blueprint.doc(hide=True)
@allow_anonymous
def receive_ecowitt_upload(key: str) -> Response:
    station = authenticate_station(key=key)
    store_readings([(station.id, parse_upload(request.form))])
    return Response("OK", mimetype="text/plain")
