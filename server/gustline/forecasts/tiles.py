"""Cuts a regular latitude-longitude grid into tiles, so that a read fetches only the area that it needs.

A tile holds 15 x 15 grid points of four fields as 16-bit integers. That is 1,800 bytes, small enough for PostgreSQL to
store inline. Adjacent tiles share their edge, so the four points around any position are in one tile.
"""

import math
from dataclasses import dataclass, replace
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.int64]

# The last axis of a field array. Speeds are in m/s, the temperature in °C, and NaN means no value.
FIELD_NAMES = ("u", "v", "gust", "temperature")
TILE_CELL_COUNT = 14
TILE_SHAPE = (TILE_CELL_COUNT + 1, TILE_CELL_COUNT + 1, len(FIELD_NAMES))
TILE_BYTE_COUNT = math.prod(TILE_SHAPE) * 2
MAX_MAGNITUDE = 127

_UNITS_PER_VALUE = 256
_MISSING = -32768
_EDGE_TOLERANCE_CELLS = 0.01


class GridLocations(NamedTuple):
    """For each position: its tile, the tile's point south-west of it, and its fractional offset from that point."""

    is_inside: NDArray[np.bool_]
    tile_indexes: IndexArray
    rows: IndexArray
    columns: IndexArray
    row_fractions: FloatArray
    column_fractions: FloatArray


@dataclass(frozen=True)
class GridGeometry:
    """Rows run from south to north and columns from west to east."""

    south: float
    west: float
    lat_step: float
    lon_step: float
    row_count: int
    column_count: int

    @property
    def is_global(self) -> bool:
        return abs(self.column_count * self.lon_step - 360) < self.lon_step / 2

    @property
    def cell_column_count(self) -> int:
        """A global grid has one more cell, between its last column and its first."""
        return self.column_count if self.is_global else self.column_count - 1

    @property
    def tile_counts(self) -> tuple[int, int]:
        return math.ceil((self.row_count - 1) / TILE_CELL_COUNT), math.ceil(self.cell_column_count / TILE_CELL_COUNT)

    def subsample_grid(self, stride: int) -> "GridGeometry":
        return replace(
            self,
            lat_step=self.lat_step * stride,
            lon_step=self.lon_step * stride,
            row_count=math.ceil(self.row_count / stride),
            column_count=math.ceil(self.column_count / stride),
        )

    def locate_positions(self, lats: FloatArray, lons: FloatArray) -> GridLocations:
        tolerance = _EDGE_TOLERANCE_CELLS
        y = (lats - self.south) / self.lat_step
        x = (lons - self.west + tolerance * self.lon_step) % 360 / self.lon_step - tolerance
        is_inside = (y >= -tolerance) & (y <= self.row_count - 1 + tolerance)
        is_inside &= x <= self.cell_column_count + tolerance
        cell_rows = np.clip(np.floor(y), 0, self.row_count - 2).astype(np.int64)
        cell_columns = np.clip(np.floor(x), 0, self.cell_column_count - 1).astype(np.int64)
        return GridLocations(
            is_inside=is_inside,
            tile_indexes=cell_rows // TILE_CELL_COUNT * self.tile_counts[1] + cell_columns // TILE_CELL_COUNT,
            rows=cell_rows % TILE_CELL_COUNT,
            columns=cell_columns % TILE_CELL_COUNT,
            row_fractions=np.clip(y - cell_rows, 0, 1),
            column_fractions=np.clip(x - cell_columns, 0, 1),
        )


def encode_tiles(geometry: GridGeometry, fields: FloatArray) -> bytes:
    """Return the tiles of `fields`, an array of rows x columns x fields, concatenated in index order."""
    units = np.where(np.isnan(fields), _MISSING, np.round(fields * _UNITS_PER_VALUE)).astype("<i2")
    tile_row_count, tile_column_count = geometry.tile_counts
    offsets = np.arange(TILE_CELL_COUNT + 1)
    # Indexes past the grid's end wrap. That closes a global grid, and is unread padding on any other.
    rows = (np.arange(tile_row_count)[:, None] * TILE_CELL_COUNT + offsets) % geometry.row_count
    columns = (np.arange(tile_column_count)[:, None] * TILE_CELL_COUNT + offsets) % geometry.column_count
    return bytes(units[rows[:, None, :, None], columns[None, :, None, :]].tobytes())


def decode_values(units: NDArray[np.int16]) -> FloatArray:
    return np.where(units == _MISSING, np.nan, units / _UNITS_PER_VALUE)
