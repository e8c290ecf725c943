from datetime import datetime

from sqlalchemy import DateTime, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class ForecastRun(Base):
    __tablename__ = "forecast_runs"

    id: Mapped[int] = mapped_column(primary_key=True)
    # The source and the grid. A run replaces the one with the same key.
    model_key: Mapped[str]
    source: Mapped[str]
    run_at: Mapped[datetime]
    # Ascending. A tile's `step_index` is an index of this list.
    valid_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    # A replaced run still answers for the times before `serves_until`, where its successor starts.
    replaced_at: Mapped[datetime | None]
    serves_until: Mapped[datetime | None]


class ForecastGrid(Base):
    """A run's grid at full resolution, or an overview of it for wide viewports. See `GridGeometry`."""

    __tablename__ = "forecast_grids"

    id: Mapped[int] = mapped_column(primary_key=True)
    run_id: Mapped[int] = mapped_column(ForeignKey("forecast_runs.id", ondelete="CASCADE"), index=True)
    south: Mapped[float]
    west: Mapped[float]
    lat_step: Mapped[float]
    lon_step: Mapped[float]
    row_count: Mapped[int]
    column_count: Mapped[int]


class ForecastTile(Base):
    """One square of a grid at one time, in the format of `tiles.py`."""

    __tablename__ = "forecast_tiles"

    grid_id: Mapped[int] = mapped_column(ForeignKey("forecast_grids.id", ondelete="CASCADE"), primary_key=True)
    step_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    tile_index: Mapped[int] = mapped_column(primary_key=True)
    data: Mapped[bytes]
