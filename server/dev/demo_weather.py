"""Generated weather: wind belts, travelling weather systems, sea breezes and the Strait of Gibraltar's easterly.

Every value is a function of position and time, so forecasts and stations agree and a restart changes nothing.
"""

from datetime import datetime, timedelta
from functools import partial

import numpy as np
from sqlalchemy import select

from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.models import ForecastRun
from gustline.forecasts.storage import RunDraft, store_run
from gustline.forecasts.tiles import FloatArray, GridGeometry
from gustline.units import KNOTS_PER_MS

DEMO_SOURCE = "Demo"
RUN_INTERVAL_HOURS = 6
STEP_OFFSETS_HOURS = range(-48, 127, 3)
GRIDS = (
    GridGeometry(south=-84, west=0, lat_step=3, lon_step=3, row_count=57, column_count=120),
    GridGeometry(south=33, west=349.5, lat_step=0.1, lon_step=0.1, row_count=57, column_count=99),
)
TARIFA_LAT, TARIFA_LON = 35.98, -5.68

# For each travelling wave: its count around the globe, its count from pole to pole, its period in hours, its m/s.
_WAVES = ((7, 5, 97, 4.5), (11, -7, 61, 3.0), (17, 10, 43, 2.0))


def compute_weather(lats: FloatArray, lons: FloatArray, hours: FloatArray) -> FloatArray:
    """Return u, v, gust and temperature along a last axis. `hours` count from the Unix epoch."""
    lat_radians, lon_radians = np.radians(lats), np.radians(lons)
    trade_wind = _compute_bell(np.abs(lats) - 17, 13)
    westerly = _compute_bell(np.abs(lats) - 49, 13)
    u = 6.5 * westerly - 8 * trade_wind
    v = -3 * np.sign(lats) * trade_wind
    for zonal_count, meridional_count, period_hours, amplitude in _WAVES:
        zonal_phase = zonal_count * lon_radians - 2 * np.pi * hours / period_hours
        meridional_phase = 2 * meridional_count * lat_radians + zonal_count
        strength = amplitude * (0.55 + westerly)
        u = u - strength * np.sin(zonal_phase) * np.cos(meridional_phase)
        v = v + strength * np.cos(zonal_phase) * np.sin(meridional_phase)

    afternoon = np.cos(2 * np.pi * (hours + lons / 15 - 14.5) / 24)
    u, v = u * (1 + 0.2 * afternoon), v * (1 + 0.2 * afternoon)

    east_of_tarifa = (lons - TARIFA_LON + 180) % 360 - 180
    north_of_jet = lats - TARIFA_LAT + 0.22 * np.minimum(east_of_tarifa, 0)
    region = _compute_bell(east_of_tarifa, 2.6) * _compute_bell(lats - TARIFA_LAT, 1.6)
    jet = _compute_bell(east_of_tarifa + 0.1, 0.62) * _compute_bell(north_of_jet, 0.26)
    easterly_kn = 10 + 2 * afternoon + jet * (11.5 + 2.5 * afternoon + 2.5 * np.sin(2 * np.pi * hours / 67))
    easterly_radians = np.radians(97 + 7 * np.sin(2 * np.pi * hours / 31) - 14 * np.tanh(east_of_tarifa))
    u = u * (1 - region) - region * easterly_kn / KNOTS_PER_MS * np.sin(easterly_radians)
    v = v * (1 - region) - region * easterly_kn / KNOTS_PER_MS * np.cos(easterly_radians)

    northern_summer = np.cos(2 * np.pi * (hours / 24 - 205) / 365.25)
    temperature = (
        28 - 42 * np.abs(np.sin(lat_radians)) ** 3 + 10 * np.sin(lat_radians) * northern_summer + 3 * afternoon
    )
    return np.stack(np.broadcast_arrays(u, v, np.hypot(u, v) * 1.25 + 0.6, temperature), axis=-1)


def refresh_demo_forecast() -> None:
    """Store the current run, unless it is stored already."""
    now = get_now()
    run_at = now.replace(hour=now.hour - now.hour % RUN_INTERVAL_HOURS, minute=0, second=0, microsecond=0)
    if get_db().scalar(select(ForecastRun.id).where(ForecastRun.source == DEMO_SOURCE, ForecastRun.run_at == run_at)):
        return
    valid_times = [run_at + timedelta(hours=offset) for offset in STEP_OFFSETS_HOURS]
    for geometry in GRIDS:
        store_run(RunDraft(DEMO_SOURCE, run_at, geometry, valid_times, partial(compute_weather_grid, geometry)))


def compute_weather_grid(geometry: GridGeometry, valid_at: datetime) -> FloatArray:
    lats = geometry.south + geometry.lat_step * np.arange(geometry.row_count, dtype=float)[:, None]
    lons = geometry.west + geometry.lon_step * np.arange(geometry.column_count, dtype=float)
    return compute_weather(lats, lons, np.array(valid_at.timestamp() / 3600))


def _compute_bell(offset: FloatArray, width: float) -> FloatArray:
    return np.exp(-((offset / width) ** 2))
