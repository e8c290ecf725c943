"""Copies the wind onto a session, since station readings and forecasts expire."""

from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.service import compute_point_forecast
from gustline.geography import Position, wrap_angle_deg
from gustline.sessions.models import SportSession
from gustline.sessions.schemas import SessionWind
from gustline.sports.catalogue import SPORTS_BY_ID
from gustline.spots.models import Spot
from gustline.stations.ingest import READING_RETENTION
from gustline.stations.service import AVERAGING_PERIOD, select_mean_reading, select_nearby_stations

MAX_STATION_DISTANCE_M = 15_000


def update_session_wind(session: SportSession) -> None:
    """Prefer a station to the forecast. A session older than the station history keeps the wind that it has."""
    if not SPORTS_BY_ID[session.sport_id].is_wind_sport:
        session.wind = None
        return
    if session.wind and session.start_at < get_now() - READING_RETENTION:
        return
    position = _find_position(session)
    wind = position and (_find_measured_wind(session, position) or _find_forecast_wind(session, position))
    if wind:
        session.wind = wind.model_dump()


def _find_position(session: SportSession) -> Position | None:
    """Return the middle vertex of the trace, else the position of the spot."""
    if vertices := [vertex for line in session.preview for vertex in line]:
        lon, lat = vertices[len(vertices) // 2][:2]
        return Position(lat=lat, lon=wrap_angle_deg(lon))
    spot = get_db().get(Spot, session.spot_id) if session.spot_id else None
    return Position.model_validate(spot) if spot else None


def _find_measured_wind(session: SportSession, position: Position) -> SessionWind | None:
    for station in get_db().scalars(select_nearby_stations(position, max_distance_m=MAX_STATION_DISTANCE_M)).all():
        query = select_mean_reading(station.id, start_at=session.start_at - AVERAGING_PERIOD, end_at=session.end_at)
        if mean := get_db().execute(query).first():
            return SessionWind(wind_kn=mean.wind_kn, gust_kn=mean.gust_kn, dir_deg=mean.dir_deg, source=station.name)
    return None


def _find_forecast_wind(session: SportSession, position: Position) -> SessionWind | None:
    forecast = compute_point_forecast(position, [session.start_at + (session.end_at - session.start_at) / 2])
    if not forecast.hours:
        return None
    hour = forecast.hours[0]
    return SessionWind(
        wind_kn=hour.wind_kn, gust_kn=hour.gust_kn, dir_deg=hour.dir_deg, source=forecast.sources[0].name
    )
