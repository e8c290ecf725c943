"""Writes and expires forecast runs."""

from collections.abc import Callable, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, text, update

from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.models import ForecastGrid, ForecastRun, ForecastTile
from gustline.forecasts.tiles import TILE_BYTE_COUNT, TILE_CELL_COUNT, FloatArray, GridGeometry, encode_tiles

OVERVIEW_STRIDES = (3, 10)
HISTORY_RETENTION = timedelta(hours=48)
# A request that chose a run just before its replacement must still find the run's tiles.
REPLACED_RUN_GRACE_PERIOD = timedelta(minutes=5)

_INSERT_TILES = text(
    """
    INSERT INTO forecast_tiles (grid_id, step_index, tile_index, data)
    SELECT :grid_id, :step_index, tile_index, substring(:tiles FROM tile_index * :byte_count + 1 FOR :byte_count)
    FROM generate_series(0, :tile_count - 1) AS tile_index
    """
)


class ForecastImportError(Exception):
    """The message names the file or run at fault."""


@dataclass(frozen=True)
class RunDraft:
    """`read_fields` returns one time's array of rows x columns x fields, so that only one is in memory at once."""

    source: str
    run_at: datetime
    geometry: GridGeometry
    valid_times: Sequence[datetime]
    read_fields: Callable[[datetime], FloatArray]


def store_run(draft: RunDraft) -> None:
    """Store `draft` in place of the run with the same source and grid. Readers see the change at the commit."""
    db = get_db()
    model_key = f"{draft.source} {tuple(asdict(draft.geometry).values())}"
    _replace_current_run(model_key, draft)
    run = ForecastRun(
        model_key=model_key, source=draft.source, run_at=draft.run_at, valid_times=list(draft.valid_times)
    )
    db.add(run)
    db.flush()
    geometries = {stride: draft.geometry.subsample_grid(stride) for stride in _list_strides(draft.geometry)}
    grids = {stride: ForecastGrid(run_id=run.id, **asdict(geometry)) for stride, geometry in geometries.items()}
    db.add_all(grids.values())
    db.flush()
    for step_index, valid_at in enumerate(draft.valid_times):
        fields = draft.read_fields(valid_at)
        for stride, grid in grids.items():
            tiles = encode_tiles(geometries[stride], fields[::stride, ::stride])
            parameters = {"grid_id": grid.id, "step_index": step_index, "tiles": tiles, "byte_count": TILE_BYTE_COUNT}
            db.execute(_INSERT_TILES, {**parameters, "tile_count": len(tiles) // TILE_BYTE_COUNT})


def delete_unused_forecasts(now: datetime) -> None:
    """Delete the runs that ended before the retention period, and the steps that a newer run answers for."""
    db = get_db()
    for run in db.scalars(select(ForecastRun)).all():
        end_at = run.serves_until or run.valid_times[-1]
        is_replaced = run.replaced_at is not None and run.replaced_at < now - REPLACED_RUN_GRACE_PERIOD
        if end_at < now - HISTORY_RETENTION or (is_replaced and end_at <= run.valid_times[0]):
            db.delete(run)
        elif is_replaced:
            last_step_index = sum(valid_at < end_at for valid_at in run.valid_times)
            grid_ids = select(ForecastGrid.id).where(ForecastGrid.run_id == run.id)
            db.execute(
                delete(ForecastTile).where(
                    ForecastTile.grid_id.in_(grid_ids), ForecastTile.step_index > last_step_index
                )
            )


def _replace_current_run(model_key: str, draft: RunDraft) -> None:
    db = get_db()
    db.execute(select(func.pg_advisory_xact_lock(func.hashtext(model_key))))
    stored_run_at = db.scalar(select(func.max(ForecastRun.run_at)).where(ForecastRun.model_key == model_key))
    if stored_run_at and stored_run_at > draft.run_at:
        raise ForecastImportError(
            f"the {draft.source} run of {draft.run_at:%Y-%m-%d %H:%M} UTC is older than "
            f"the stored run of {stored_run_at:%Y-%m-%d %H:%M} UTC"
        )
    db.execute(
        update(ForecastRun)
        .where(ForecastRun.model_key == model_key)
        .values(
            replaced_at=func.coalesce(ForecastRun.replaced_at, get_now()),
            serves_until=func.least(ForecastRun.serves_until, draft.valid_times[0]),
        )
    )


def _list_strides(geometry: GridGeometry) -> list[int]:
    """Return 1 and each overview stride that leaves several tiles and keeps a global grid closed."""
    return [1] + [
        stride
        for stride in OVERVIEW_STRIDES
        if min(geometry.row_count, geometry.column_count) > 2 * TILE_CELL_COUNT * stride
        and not (geometry.is_global and geometry.column_count % stride)
    ]
