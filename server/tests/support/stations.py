from datetime import timedelta

from gustline.clock import get_now
from gustline.database import open_transaction
from gustline.stations.ingest import add_station, store_readings
from gustline.stations.schemas import Reading, StationFields


def create_station(app, **fields):
    defaults = {"name": "Harbour", "lat": 36.01, "lon": -5.6, "altitude_m": 12, "source": "Harbour office"}
    with open_transaction(app):
        station, _ = add_station(StationFields(**{**defaults, **fields}))
    return station.id


def add_reading(app, station_id, *, age_minutes=0, wind_kn=20, gust_kn=None, dir_deg=90):
    measured_at = get_now() - timedelta(minutes=age_minutes)
    reading = Reading(measured_at=measured_at, wind_kn=wind_kn, gust_kn=gust_kn, dir_deg=dir_deg, temp_c=None)
    with open_transaction(app):
        store_readings([(station_id, reading)])
