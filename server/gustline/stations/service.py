"""Reads stations with their latest wind and their history."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Numeric, Select, cast, func, select, true
from sqlalchemy.orm import aliased

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.geography import Position, Viewport, compute_distance_m, is_in_viewport, is_within_distance, select_chord
from gustline.stations.ingest import READING_RETENTION
from gustline.stations.models import Station, StationReading
from gustline.stations.schemas import LatestReading, Reading, StationDetail, StationFields, StationSummary

AVERAGING_PERIOD = timedelta(minutes=10)
FREE_HISTORY = timedelta(hours=24)
MAX_VIEWPORT_STATION_COUNT = 300
MAX_NEARBY_STATION_COUNT = 5


def find_stations_in_viewport(viewport: Viewport) -> list[StationSummary]:
    """Ordering by the random id thins a crowded viewport evenly, and the same way on each request."""
    query = select(Station).where(is_in_viewport(Station.lat, Station.lon, viewport)).order_by(Station.id)
    return _summarize_stations(query.limit(MAX_VIEWPORT_STATION_COUNT))


def find_nearby_stations(origin: Position, *, max_distance_m: float) -> list[StationSummary]:
    stations = _summarize_stations(select_nearby_stations(origin, max_distance_m=max_distance_m))
    for station in stations:
        station.distance_m = round(compute_distance_m(origin, station.lat, station.lon))
    return sorted(stations, key=lambda station: station.distance_m or 0)


def select_nearby_stations(origin: Position, *, max_distance_m: float) -> Select[Station]:
    return (
        select(Station)
        .where(is_within_distance(Station.lat, Station.lon, origin, max_distance_m))
        .order_by(select_chord(Station.lat, Station.lon, origin))
        .limit(MAX_NEARBY_STATION_COUNT)
    )


def describe_station(*, station_id: UUID, viewer: User) -> StationDetail:
    stations = _summarize_stations(select(Station).where(Station.id == station_id))
    if not stations:
        raise NotFoundError("station_not_found", "This weather station is no longer listed.")
    duration = READING_RETENTION if viewer.is_premium else FREE_HISTORY
    period = func.date_bin(AVERAGING_PERIOD, StationReading.measured_at, datetime(2000, 1, 1, tzinfo=UTC))
    query = select_mean_reading(station_id, start_at=get_now() - duration, end_at=get_now())
    history = [Reading.model_validate(row) for row in get_db().execute(query.group_by(period).order_by("measured_at"))]
    return StationDetail(**vars(stations[0]), history_hours=duration // timedelta(hours=1), history=history)


def select_mean_reading(station_id: UUID, *, start_at: datetime, end_at: datetime) -> Select[*tuple[Any, ...]]:
    """Select the fields of `Reading` for a period: the mean speed, the highest gust and the mean vector's direction."""
    speed, direction = StationReading.wind_kn, StationReading.dir_deg
    mean_direction = func.atan2d(func.sum(speed * func.sind(direction)), func.sum(speed * func.cosd(direction)))
    return (
        select(
            func.max(StationReading.measured_at).label("measured_at"),
            _select_mean(speed).label("wind_kn"),
            func.max(StationReading.gust_kn).label("gust_kn"),
            ((cast(mean_direction, Integer) + 360) % 360).label("dir_deg"),
            _select_mean(StationReading.temp_c).label("temp_c"),
        )
        .where(StationReading.station_id == station_id, StationReading.measured_at.between(start_at, end_at))
        .having(func.count(speed) > 0)
    )


def _select_mean(column: Any) -> ColumnElement[Any]:
    return func.round(cast(func.avg(column), Numeric), 1)


def _summarize_stations(station_query: Select[Station]) -> list[StationSummary]:
    station = aliased(Station, station_query.subquery())
    latest = (
        select(StationReading)
        .where(
            StationReading.station_id == station.id,
            StationReading.wind_kn.is_not(None),
            StationReading.measured_at >= get_now() - READING_RETENTION,
        )
        .order_by(StationReading.measured_at.desc())
        .limit(1)
        .lateral()
    )
    recent = (
        select(
            _select_mean(StationReading.wind_kn).label("average_kn"),
            _select_mean(StationReading.temp_c).label("mean_c"),
        )
        .where(
            StationReading.station_id == station.id,
            StationReading.measured_at > latest.c.measured_at - AVERAGING_PERIOD,
        )
        .lateral()
    )
    temp_c = func.coalesce(latest.c.temp_c, recent.c.mean_c).label("temp_c")
    query = (
        select(
            station,
            latest.c.measured_at,
            latest.c.wind_kn,
            latest.c.gust_kn,
            latest.c.dir_deg,
            temp_c,
            recent.c.average_kn,
        )
        .select_from(station)
        .outerjoin(latest, true())
        .outerjoin(recent, true())
    )
    return [
        StationSummary(
            **vars(StationFields.model_validate(row[0])),
            id=row[0].id,
            latest=LatestReading.model_validate(row) if row.measured_at else None,
        )
        for row in get_db().execute(query)
    ]
