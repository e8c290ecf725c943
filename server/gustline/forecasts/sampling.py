"""Interpolates the stored runs at any positions and times."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import product

import numpy as np
from numpy.typing import ArrayLike, NDArray
from sqlalchemy import Integer, SmallInteger, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.models import ForecastGrid, ForecastRun, ForecastTile
from gustline.forecasts.tiles import FIELD_NAMES, TILE_SHAPE, FloatArray, GridGeometry, IndexArray, decode_values
from gustline.units import KNOTS_PER_MS

MAX_FRESH_RUN_AGE = timedelta(hours=24)
MAX_STEP_GAP = timedelta(hours=12)
# Beside masked points, as on the coast of a wave model, the others must carry this share of the interpolation.
MIN_VALID_WEIGHT = 0.25


@dataclass(frozen=True)
class WindSamples:
    """Arrays of times x positions, with NaN for no value. `runs` are those that supplied a value, best first."""

    wind_kn: FloatArray
    gust_kn: FloatArray
    dir_deg: FloatArray
    temp_c: FloatArray
    runs: list[ForecastRun]


def is_run_stale(run: ForecastRun) -> bool:
    return run.run_at < get_now() - MAX_FRESH_RUN_AGE


def sample_wind(
    *,
    lats: ArrayLike,
    lons: ArrayLike,
    times: Sequence[datetime],
    spacing_deg: float = 0,
    requires_fresh_run: bool = False,
) -> WindSamples:
    """Take each value from the best run that has one. A `spacing_deg` between positions permits a coarser grid."""
    lat_array, lon_array = np.asarray(lats, dtype=float), np.asarray(lons, dtype=float)
    fields = np.full((len(times), len(lat_array), len(FIELD_NAMES)), np.nan)
    used_runs = []
    for run, grid in _rank_runs(spacing_deg):
        is_missing = np.isnan(fields[..., 0])
        time_indexes = np.flatnonzero(is_missing.any(axis=1) & _is_time_covered(run, times))
        position_indexes = np.flatnonzero(is_missing[time_indexes].any(axis=0))
        if position_indexes.size == 0 or (requires_fresh_run and is_run_stale(run)):
            continue
        run_times = [times[index] for index in time_indexes.tolist()]
        run_fields = _interpolate_run(run, grid, lat_array[position_indexes], lon_array[position_indexes], run_times)
        block = np.ix_(time_indexes, position_indexes)
        is_supplied = is_missing[block] & ~np.isnan(run_fields[..., :2]).any(axis=-1)
        if is_supplied.any():
            fields[block] = np.where(is_supplied[..., None], run_fields, fields[block])
            used_runs.append(run)

    u, v, gust, temperature = np.moveaxis(fields, -1, 0)
    wind_kn = np.hypot(u, v) * KNOTS_PER_MS
    # GFS's instantaneous gust can be below its mean wind.
    gust_kn = np.maximum(gust * KNOTS_PER_MS, wind_kn)
    return WindSamples(wind_kn, gust_kn, np.degrees(np.arctan2(-u, -v)) % 360, temperature, used_runs)


def _rank_runs(spacing_deg: float) -> list[tuple[ForecastRun, ForecastGrid]]:
    """Return fresh runs before stale ones, then finer before coarser, each with its grid for `spacing_deg`."""
    grids_by_run: dict[ForecastRun, list[ForecastGrid]] = defaultdict(list)
    for run, grid in get_db().execute(
        select(ForecastRun, ForecastGrid).join(ForecastGrid).order_by(ForecastGrid.lon_step)
    ):
        grids_by_run[run].append(grid)
    ranked_runs = sorted(grids_by_run, key=lambda run: (is_run_stale(run), grids_by_run[run][0].lon_step, -run.id))
    return [(run, _choose_grid(grids_by_run[run], spacing_deg)) for run in ranked_runs]


def _choose_grid(finest_first_grids: list[ForecastGrid], spacing_deg: float) -> ForecastGrid:
    return next((grid for grid in reversed(finest_first_grids) if grid.lon_step <= spacing_deg), finest_first_grids[0])


def _is_time_covered(run: ForecastRun, times: Sequence[datetime]) -> NDArray[np.bool_]:
    first_at, last_at, end_at = run.valid_times[0], run.valid_times[-1], run.serves_until
    return np.array([first_at <= at <= last_at and (end_at is None or at < end_at) for at in times], dtype=bool)


def _interpolate_run(
    run: ForecastRun, grid: ForecastGrid, lats: FloatArray, lons: FloatArray, times: Sequence[datetime]
) -> FloatArray:
    """Return an array of times x positions x fields, linear in time, latitude and longitude."""
    fields = np.full((len(times), len(lats), len(FIELD_NAMES)), np.nan)
    geometry = GridGeometry(grid.south, grid.west, grid.lat_step, grid.lon_step, grid.row_count, grid.column_count)
    is_inside = geometry.locate_positions(lats, lons).is_inside
    if not is_inside.any():
        return fields

    step_seconds = np.array([valid_at.timestamp() for valid_at in run.valid_times])
    steps = np.interp([at.timestamp() for at in times], step_seconds, np.arange(len(step_seconds)))
    earlier_steps, later_steps = np.floor(steps).astype(np.int64), np.ceil(steps).astype(np.int64)
    step_indexes = np.union1d(earlier_steps, later_steps)
    step_fields = _interpolate_positions(grid.id, geometry, step_indexes, lats[is_inside], lons[is_inside])
    fractions = (steps - earlier_steps)[:, None, None]
    fields[:, is_inside] = _average_valid_values(
        [step_fields[np.searchsorted(step_indexes, indexes)] for indexes in (earlier_steps, later_steps)],
        [1 - fractions, fractions],
    )
    fields[step_seconds[later_steps] - step_seconds[earlier_steps] > MAX_STEP_GAP.total_seconds()] = np.nan
    return fields


def _interpolate_positions(
    grid_id: int, geometry: GridGeometry, step_indexes: IndexArray, lats: FloatArray, lons: FloatArray
) -> FloatArray:
    """Return an array of steps x positions x fields."""
    _, tile_indexes, rows, columns, row_fractions, column_fractions = geometry.locate_positions(lats, lons)
    unique_tile_indexes, tile_offsets = np.unique(tile_indexes, return_inverse=True)
    tiles = _load_tiles(grid_id, step_indexes, unique_tile_indexes)
    row_weights, column_weights = (1 - row_fractions, row_fractions), (1 - column_fractions, column_fractions)
    corners = list(product((0, 1), repeat=2))
    return _average_valid_values(
        [decode_values(tiles[:, tile_offsets, rows + north, columns + east]) for north, east in corners],
        [(row_weights[north] * column_weights[east])[:, None] for north, east in corners],
    )


def _load_tiles(grid_id: int, step_indexes: IndexArray, tile_indexes: IndexArray) -> NDArray[np.int16]:
    """Return an array of steps x tiles x `TILE_SHAPE`. Both index arrays must be ascending."""
    order = aggregate_order_by(literal(b""), ForecastTile.step_index, ForecastTile.tile_index)
    query = select(func.string_agg(ForecastTile.data, order)).where(
        ForecastTile.grid_id == grid_id,
        ForecastTile.step_index == any_(literal(step_indexes.tolist(), ARRAY(SmallInteger))),
        ForecastTile.tile_index == any_(literal(tile_indexes.tolist(), ARRAY(Integer))),
    )
    data = get_db().execute(query).scalar_one()
    return np.frombuffer(data, dtype="<i2").reshape(len(step_indexes), len(tile_indexes), *TILE_SHAPE)


def _average_valid_values(values: list[FloatArray], weights: list[FloatArray]) -> FloatArray:
    weighted_sum, weight_sum = np.zeros_like(values[0]), np.zeros_like(values[0])
    for value, weight in zip(values, weights, strict=True):
        is_valid = ~np.isnan(value)
        weighted_sum += np.where(is_valid, value, 0) * weight
        weight_sum += is_valid * weight
    return weighted_sum / np.where(weight_sum >= MIN_VALID_WEIGHT, weight_sum, np.nan)
