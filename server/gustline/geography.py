"""Geodesic calculations, and distance and viewport conditions for tables with `lat` and `lon` columns."""

import math
from typing import Self

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, Double, Index, SQLColumnExpression, and_, func, or_, text

from gustline.schemas import ApiModel, Latitude, Longitude

EARTH_RADIUS_M = 6_371_008.8
# Along a meridian.
METERS_PER_DEGREE = 111_195
MAX_MERCATOR_LAT = 85.05

Coordinate = SQLColumnExpression[float] | SQLColumnExpression[float | None]


class Position(ApiModel):
    lat: Latitude
    lon: Longitude


class Viewport(ApiModel):
    """Across the antimeridian `east` is either above 180 or below `west`."""

    west: float = Field(ge=-720, le=720)
    south: Latitude
    east: float = Field(ge=-720, le=720)
    north: Latitude

    @model_validator(mode="after")
    def check_latitude_order(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not be above north")
        return self

    @property
    def width_deg(self) -> float:
        return min(self.east - self.west, 360) if self.east >= self.west else (self.east - self.west) % 360


def wrap_angle_deg(angle_deg: float) -> float:
    """Return the equivalent of a longitude or an angular difference from -180 up to 180."""
    return (angle_deg + 180) % 360 - 180


def create_position_index(table_name: str) -> Index:
    """Return the index that serves `select_chord` ordering and `is_within_distance`."""
    return Index(f"ix_{table_name}_position", text("unit_vector(lat, lon)"), postgresql_using="gist")


def select_chord(lat: Coordinate, lon: Coordinate, origin: Position) -> ColumnElement[float]:
    """Return the straight-line distance on the unit sphere, which sorts like the distance on the ground."""
    return func.unit_vector(lat, lon).op("<->", return_type=Double)(func.unit_vector(origin.lat, origin.lon))


def is_within_distance(lat: Coordinate, lon: Coordinate, origin: Position, distance_m: float) -> ColumnElement[bool]:
    max_chord = 2 * math.sin(min(distance_m / EARTH_RADIUS_M, math.pi) / 2)
    bounding_cube = func.cube_enlarge(func.unit_vector(origin.lat, origin.lon), max_chord, 3)
    return and_(func.unit_vector(lat, lon).bool_op("<@")(bounding_cube), select_chord(lat, lon, origin) <= max_chord)


def is_in_viewport(lat: Coordinate, lon: Coordinate, viewport: Viewport) -> ColumnElement[bool]:
    west = wrap_angle_deg(viewport.west)
    east = west + viewport.width_deg
    is_in_columns = lon.between(west, east) if east < 180 else or_(lon >= west, lon <= east - 360)
    return and_(lat.between(viewport.south, viewport.north), is_in_columns)


def compute_distance_m(origin: Position, lat: float, lon: float) -> float:
    haversine = (
        math.sin(math.radians(lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(lat))
        * math.sin(math.radians(lon - origin.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))
