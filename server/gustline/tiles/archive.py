"""Reads the PMTiles archive at `settings.tile_archive_path`."""

from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from pmtiles.reader import MmapSource, Reader
from pmtiles.tile import Compression, TileType

from gustline.settings import get_settings

CACHED_TILE_COUNT = 256


@dataclass(frozen=True)
class TileArchive:
    reader: Reader
    max_zoom: int


def get_tile_archive() -> TileArchive:
    return _open_archive(get_settings().tile_archive_path)


@lru_cache(maxsize=CACHED_TILE_COUNT)
def read_tile(archive: TileArchive, *, zoom: int, x: int, y: int) -> bytes | None:
    """Return the gzip-compressed vector tile, or None if `archive` has none at these coordinates."""
    if zoom > archive.max_zoom or not (0 <= x < 2**zoom and 0 <= y < 2**zoom):
        return None
    tile: bytes | None = archive.reader.get(zoom, x, y)  # type: ignore[no-untyped-call]
    return tile


@cache
def _open_archive(path: Path) -> TileArchive:
    with path.open("rb") as file:
        reader = Reader(MmapSource(file))  # type: ignore[no-untyped-call]
    header = reader.header()  # type: ignore[no-untyped-call]
    if header["tile_type"] != TileType.MVT or header["tile_compression"] != Compression.GZIP:
        raise ValueError(f"TILE_ARCHIVE_PATH={path} must hold gzip-compressed vector tiles")
    return TileArchive(reader=reader, max_zoom=header["max_zoom"])
