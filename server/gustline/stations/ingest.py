"""Registers stations and stores their readings."""

import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select, text

from gustline.database import get_db
from gustline.encryption import hash_secret
from gustline.errors import UnauthorizedError
from gustline.stations.models import Station, StationReading
from gustline.stations.schemas import Reading, StationFields

READING_RETENTION = timedelta(hours=48)

_READING_BATCH = TypeAdapter(Sequence[tuple[UUID, Reading]])
# One row a minute bounds the table for consoles that upload every few seconds. It keeps the minute's highest gust.
_UPSERT_READINGS = text(
    """
    INSERT INTO station_readings AS stored (station_id, measured_at, wind_kn, gust_kn, dir_deg, temp_c)
    SELECT (pair ->> 0)::uuid, date_trunc('minute', measured_at), wind_kn, gust_kn, dir_deg, temp_c
    FROM jsonb_array_elements(CAST(:pairs AS jsonb)) AS pair, jsonb_populate_record(NULL::station_readings, pair -> 1)
    ON CONFLICT (station_id, measured_at) DO UPDATE SET
        wind_kn = coalesce(excluded.wind_kn, stored.wind_kn),
        gust_kn = greatest(excluded.gust_kn, stored.gust_kn),
        dir_deg = coalesce(excluded.dir_deg, stored.dir_deg),
        temp_c = coalesce(excluded.temp_c, stored.temp_c)
    """
)


def add_station(fields: StationFields) -> tuple[Station, str]:
    """Return the new station and its upload key, of which only the hash is stored."""
    key = secrets.token_hex(12)
    station = Station(
        **fields.model_dump(), provider_ref=f"GL{secrets.token_hex(4).upper()}", key_hash=hash_secret(key)
    )
    get_db().add(station)
    return station, key


def authenticate_station(*, key: str, provider_ref: str | None = None) -> Station:
    """The Ecowitt protocol has no station ID, so `provider_ref` is checked only if given."""
    station = get_db().scalar(select(Station).where(Station.key_hash == hash_secret(key)))
    if station is None or provider_ref not in (None, station.provider_ref):
        raise UnauthorizedError("invalid_station_key", "The station ID or key is wrong.")
    return station


def store_readings(readings: Sequence[tuple[UUID, Reading]]) -> None:
    """Store pairs of a station id and a reading. A station may have one reading a minute in `readings`."""
    get_db().execute(_UPSERT_READINGS, {"pairs": _READING_BATCH.dump_json(readings).decode()})


def delete_expired_readings(now: datetime) -> None:
    get_db().execute(delete(StationReading).where(StationReading.measured_at < now - READING_RETENTION))
