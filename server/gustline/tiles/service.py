"""Land and lake outlines for pictures that are drawn without a map renderer."""

import gzip
from functools import lru_cache
from itertools import groupby, product
from math import ceil, floor

from gustline.tiles.archive import TileArchive, read_tile
from gustline.tiles.schemas import Coastline
from gustline.tiles.vector_tile import Ring, decode_polygons

BLOCK_TILE_COUNT = 2
BLOCK_EXTENT = 4096
# A coarser tile than this would draw the shore visibly in the wrong position.
MAX_FALLBACK_ZOOM_LEVELS = 3
CACHED_BLOCK_COUNT = 256


@lru_cache(maxsize=CACHED_BLOCK_COUNT)
def build_coastline(archive: TileArchive, *, zoom: int, x: int, y: int) -> Coastline:
    """Return the outlines in the block of 2 x 2 tiles whose north-west tile is `zoom/x/y`.

    Coordinates run from 0 to BLOCK_EXTENT across the block, and rings may reach beyond it.
    """
    best_zoom = min(zoom, archive.max_zoom)
    for source_zoom in range(best_zoom, max(best_zoom - MAX_FALLBACK_ZOOM_LEVELS, 0) - 1, -1):
        scale = 2.0 ** (source_zoom - zoom)
        coastline = _read_block(archive, source_zoom, left=x * scale, top=y * scale, size=BLOCK_TILE_COUNT * scale)
        if coastline:
            return coastline
    return Coastline(is_covered=False, land=[], lakes=[])


def _read_block(archive: TileArchive, zoom: int, *, left: float, top: float, size: float) -> Coastline | None:
    """`left`, `top` and `size` are in tiles of `zoom`. Return None if a tile is missing."""
    coastline = Coastline(is_covered=True, land=[], lakes=[])
    for x, y in product(range(floor(left), ceil(left + size)), range(floor(top), ceil(top + size))):
        compressed_tile = read_tile(archive, zoom=zoom, x=x % 2**zoom, y=y)
        if compressed_tile is None:
            return None
        tile = gzip.decompress(compressed_tile)
        for layer_name, outlines in (("earth", coastline.land), ("water", coastline.lakes)):
            outlines.extend(
                outline
                for polygon in decode_polygons(tile, layer_name=layer_name)
                if polygon.kind != "ocean"
                for ring in polygon.rings
                if (outline := _project_ring(ring, offset_x=x - left, offset_y=y - top, scale=BLOCK_EXTENT / size))
            )
    return coastline


def _project_ring(ring: Ring, *, offset_x: float, offset_y: float, scale: float) -> list[int]:
    """Return `[x0, y0, x1, y1, ...]` in block coordinates, or an empty list if `ring` is not visible in the block."""
    vertices = [(round((x + offset_x) * scale), round((y + offset_y) * scale)) for x, y in ring]
    if any(max(values) < 0 or min(values) > BLOCK_EXTENT for values in zip(*vertices, strict=True)):
        return []
    return [value for vertex, _ in groupby(vertices) for value in vertex]
