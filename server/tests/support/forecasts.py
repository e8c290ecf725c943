import math
from datetime import timedelta

import numpy as np

from gustline.clock import get_now
from gustline.database import open_transaction
from gustline.forecasts.service import truncate_to_hour
from gustline.forecasts.storage import RunDraft, store_run
from gustline.forecasts.tiles import GridGeometry
from gustline.units import KNOTS_PER_MS

GLOBAL_GRID = GridGeometry(south=-90, west=0, lat_step=30, lon_step=30, row_count=7, column_count=12)


def store_uniform_wind(app, wind_kn, dir_deg=90, *, run_at=None, geometry=GLOBAL_GRID, source="Test model"):
    """Store a run with the same wind everywhere, for five days from `run_at`, which defaults to this hour."""
    run_at = run_at or truncate_to_hour(get_now())
    speed_ms, direction = wind_kn / KNOTS_PER_MS, math.radians(dir_deg)
    values = [-speed_ms * math.sin(direction), -speed_ms * math.cos(direction), speed_ms * 1.5, 20]
    fields = np.full((geometry.row_count, geometry.column_count, 4), values)
    valid_times = [run_at + timedelta(hours=offset) for offset in range(0, 121, 12)]
    with open_transaction(app):
        store_run(RunDraft(source, run_at, geometry, valid_times, lambda _: fields))
