"""Compresses points: each column is scaled to integers, delta-encoded, grouped by byte position and deflated."""

import struct
import zlib
from collections.abc import Mapping, Sequence
from itertools import pairwise
from typing import Any

import numpy as np
from numpy.typing import NDArray

FORMAT_VERSION = 1

# Stored units for each unit of the column: 1 ms, 1e-7 degrees (1 cm), 1 cm, 0.001 hPa, 1 mm/s and 0.1 m.
_SCALES_BY_COLUMN = {
    "segment_index": 1,
    "t": 1,
    "lat": 10_000_000,
    "lon": 10_000_000,
    "alt_m": 100,
    "baro_hpa": 1000,
    "speed_ms": 1000,
    "accuracy_m": 10,
    "is_low_quality": 1,
}
COLUMN_NAMES = list(_SCALES_BY_COLUMN)

_INTEGER_BYTE_COUNT = 8

Columns = dict[str, list[Any]]


def encode_points(columns: Mapping[str, Sequence[float | None]]) -> bytes:
    encoded_columns = [_encode_column(columns[name], scale) for name, scale in _SCALES_BY_COLUMN.items()]
    compressor = zlib.compressobj()
    # Each plane has a byte distribution of its own, so each gets its own Huffman block.
    blocks = [
        compressor.compress(plane) + compressor.flush(zlib.Z_BLOCK) for planes in encoded_columns for plane in planes
    ]
    return bytes([FORMAT_VERSION]) + b"".join(blocks) + compressor.flush()


def decode_points(encoded_points: bytes) -> Columns:
    if encoded_points[0] != FORMAT_VERSION:
        raise ValueError(f"point format version {encoded_points[0]} is not supported")
    content = np.frombuffer(zlib.decompress(encoded_points[1:]), dtype=np.uint8)
    planes_by_column = content.reshape(len(_SCALES_BY_COLUMN), 1 + _INTEGER_BYTE_COUNT, -1)
    return {
        name: _decode_column(planes, scale)
        for (name, scale), planes in zip(_SCALES_BY_COLUMN.items(), planes_by_column, strict=True)
    }


def _encode_column(values: Sequence[float | None], scale: int) -> list[bytes]:
    """Return planes of one byte per value: the presence flags, then each byte position of the deltas."""
    integers = [round(value * scale) for value in values if value is not None]
    deltas = [current - previous for previous, current in pairwise([0, *integers])]
    # Zigzag encoding keeps the high bytes of a small negative delta at zero.
    unsigned_deltas = [(delta << 1) ^ (delta >> 63) for delta in deltas]
    packed = struct.pack(f"<{len(deltas)}Q", *unsigned_deltas).ljust(len(values) * _INTEGER_BYTE_COUNT, b"\0")
    presence_flags = bytes([value is not None for value in values])
    return [presence_flags, *(packed[position::_INTEGER_BYTE_COUNT] for position in range(_INTEGER_BYTE_COUNT))]


def _decode_column(planes: NDArray[np.uint8], scale: int) -> list[Any]:
    presence_flags = planes[0]
    unsigned_deltas = np.ascontiguousarray(planes[1:].T).view("<i8").ravel()
    integers = np.cumsum((unsigned_deltas >> 1) ^ -(unsigned_deltas & 1))
    values: list[Any] = (integers if scale == 1 else integers / scale).tolist()
    if presence_flags.all():
        return values
    present_values = iter(values)
    return [next(present_values) if is_present else None for is_present in presence_flags.tolist()]
