"""Weather stations that measure the generated weather, with turbulence."""

from datetime import UTC, datetime
from uuid import UUID

import numpy as np
from sqlalchemy import func, select

from dev.demo_weather import DEMO_SOURCE, TARIFA_LAT, TARIFA_LON, compute_weather
from gustline.clock import get_now
from gustline.database import get_db
from gustline.geography import Position, compute_distance_m
from gustline.spots.models import Spot
from gustline.stations.ingest import READING_RETENTION, add_station, store_readings
from gustline.stations.models import Station, StationReading
from gustline.stations.schemas import Reading, StationFields
from gustline.units import KNOTS_PER_MS

STRAIT_STATIONS = (
    ("Tarifa harbour", 36.0085, -5.6035, 12),
    ("Punta Paloma", 36.0625, -5.7195, 34),
    ("Punta Camarinal", 36.0835, -5.8005, 58),
    ("Punta Carnero", 36.0772, -5.4262, 23),
    ("Cabo Trafalgar", 36.1828, -6.0348, 17),
)
MIN_STATION_SPACING_M = 25_000
# The stations away from the Strait get an hourly history, which keeps the first start short.
STRAIT_INTERVAL_SEC, HISTORY_INTERVAL_SEC = 600, 3600


def seed_demo_stations() -> None:
    if get_db().scalar(select(Station.id).where(Station.source == DEMO_SOURCE).limit(1)):
        return
    sites = [*STRAIT_STATIONS]
    for spot in get_db().scalars(select(Spot).order_by(Spot.id).limit(200)):
        position = Position.model_validate(spot)
        if all(compute_distance_m(position, lat, lon) > MIN_STATION_SPACING_M for _, lat, lon, _ in sites):
            sites.append((f"{spot.name} mast", spot.lat + 0.006, spot.lon + 0.006, 4 + len(spot.name)))
    for name, lat, lon, altitude_m in sites:
        add_station(StationFields(name=name, lat=lat, lon=lon, altitude_m=altitude_m, source=DEMO_SOURCE))


def refresh_demo_readings() -> None:
    """Add a reading for the current minute, and the history since each station's last one."""
    now_sec = int(get_now().timestamp()) // 60 * 60
    last_measured_at = select(func.max(StationReading.measured_at)).where(StationReading.station_id == Station.id)
    query = select(Station, last_measured_at.scalar_subquery()).where(Station.source == DEMO_SOURCE)
    readings: list[tuple[UUID, Reading]] = []
    for station, last_at in get_db().execute(query):
        is_in_strait = abs(station.lat - TARIFA_LAT) + abs(station.lon - TARIFA_LON) < 1
        first_sec = max(now_sec - READING_RETENTION.total_seconds(), last_at.timestamp() if last_at else 0)
        times_sec = range(now_sec, int(first_sec), -(STRAIT_INTERVAL_SEC if is_in_strait else HISTORY_INTERVAL_SEC))
        readings += [(station.id, reading) for reading in _measure_weather(station, times_sec)]
    store_readings(readings)


def _measure_weather(station: Station, times_sec: range) -> list[Reading]:
    hours = np.array(times_sec) / 3600
    u, v, gust, temperature = compute_weather(np.array(station.lat), np.array(station.lon), hours).T
    phases = hours + station.lat * 100
    turbulence = 0.05 * np.sin(phases * 2.3) + 0.04 * np.sin(phases * 7.1) + 0.03 * np.sin(phases * 16.7)
    columns = (
        (np.hypot(u, v) * KNOTS_PER_MS * (1 + turbulence)).round(1),
        (gust * KNOTS_PER_MS * (1 + turbulence + 0.05 * np.sin(phases * 11.3))).round(1),
        (np.degrees(np.arctan2(-u, -v)) + 60 * turbulence).round() % 360,
        temperature.round(1),
    )
    return [
        Reading(
            measured_at=datetime.fromtimestamp(time_sec, UTC),
            wind_kn=wind_kn,
            gust_kn=gust_kn,
            dir_deg=dir_deg,
            temp_c=temp_c,
        )
        for time_sec, wind_kn, gust_kn, dir_deg, temp_c in zip(
            times_sec, *(column.tolist() for column in columns), strict=True
        )
    ]
