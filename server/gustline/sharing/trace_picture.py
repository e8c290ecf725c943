"""Draws a session's preview over the coastline."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from PIL import Image, ImageDraw

from gustline.geography import MAX_MERCATOR_LAT, wrap_angle_deg
from gustline.sharing.palette import COLORS, SPEED_SHADES
from gustline.tiles.archive import get_tile_archive
from gustline.tiles.service import BLOCK_EXTENT, BLOCK_TILE_COUNT, build_coastline

# Pillow does not antialias lines, so the picture is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
FILL_RATIO = 0.8
# In widths of the world: about 600 m at the equator.
MIN_SPAN = 2**-16

Preview = Sequence[Sequence[Sequence[float]]]


@dataclass(frozen=True)
class Viewport:
    """`left` and `top` are Web Mercator coordinates from 0 to 1, and `scale` is pixels per such unit."""

    left: float
    top: float
    scale: float

    def convert_to_pixel(self, x: float, y: float) -> tuple[float, float]:
        return (x - self.left) * self.scale, (y - self.top) * self.scale


def draw_trace_picture(preview: Preview, *, width: int, height: int, is_on_water: bool) -> Image.Image:
    """`preview` has at least one `[lon, lat, shade_index]` vertex."""
    picture = Image.new(
        "RGB",
        (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR),
        COLORS["mapWater" if is_on_water else "mapLand"],
    )
    first_lon = next(vertex[0] for line in preview for vertex in line)
    lines = [[(*_project_position(lon, lat, first_lon), int(shade)) for lon, lat, shade in line] for line in preview]
    viewport = _fit_viewport([(x, y) for line in lines for x, y, _ in line], picture)
    _draw_coastline(picture, viewport)

    draw, radius = ImageDraw.Draw(picture), 2 * SUPERSAMPLING_FACTOR
    for line in lines:
        for (start_x, start_y, _), (end_x, end_y, shade_index) in pairwise(line):
            color, end = SPEED_SHADES[shade_index % len(SPEED_SHADES)], viewport.convert_to_pixel(end_x, end_y)
            draw.line([viewport.convert_to_pixel(start_x, start_y), end], fill=color, width=2 * radius)
            draw.circle(end, radius - 1, fill=color)
    return picture.reduce(SUPERSAMPLING_FACTOR)


def _project_position(lon: float, lat: float, reference_lon: float) -> tuple[float, float]:
    """Take the longitude nearest to `reference_lon`, so that a trace across the antimeridian stays whole."""
    unwrapped_lon = reference_lon + wrap_angle_deg(lon - reference_lon)
    lat_rad = math.radians(max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, lat)))
    return unwrapped_lon / 360 + 0.5, 0.5 - math.asinh(math.tan(lat_rad)) / math.tau


def _fit_viewport(positions: Sequence[tuple[float, float]], picture: Image.Image) -> Viewport:
    xs, ys = zip(*positions, strict=True)
    scale = FILL_RATIO * min(
        picture.width / max(max(xs) - min(xs), MIN_SPAN), picture.height / max(max(ys) - min(ys), MIN_SPAN)
    )
    left, top = (min(xs) + max(xs) - picture.width / scale) / 2, (min(ys) + max(ys) - picture.height / scale) / 2
    return Viewport(left, top, scale)


def _draw_coastline(picture: Image.Image, viewport: Viewport) -> None:
    zoom = max(0, math.floor(math.log2(viewport.scale / max(picture.size))))
    tile_count = 2**zoom
    tile_x, tile_y = math.floor(viewport.left * tile_count), max(0, math.floor(viewport.top * tile_count))
    coastline = build_coastline(get_tile_archive(), zoom=zoom, x=tile_x % tile_count, y=tile_y)
    if not coastline.is_covered:
        return

    def convert_ring(ring: Sequence[int]) -> list[tuple[float, float]]:
        tiles_per_unit = BLOCK_TILE_COUNT / BLOCK_EXTENT
        return [
            viewport.convert_to_pixel(
                (tile_x + x * tiles_per_unit) / tile_count, (tile_y + y * tiles_per_unit) / tile_count
            )
            for x, y in zip([*ring[::2], ring[0]], [*ring[1::2], ring[1]], strict=True)
        ]

    draw = ImageDraw.Draw(picture)
    draw.rectangle((0, 0, *picture.size), fill=COLORS["mapWater"])
    land = [convert_ring(ring) for ring in coastline.land]
    # The fill comes second and covers the outlines along the tiles' edges.
    for ring in land:
        draw.line(ring, fill=COLORS["mapCoastline"], width=3 * SUPERSAMPLING_FACTOR, joint="curve")
    for ring in land:
        draw.polygon(ring, fill=COLORS["mapLand"])
    for lake in coastline.lakes:
        draw.polygon(convert_ring(lake), fill=COLORS["mapWater"])
