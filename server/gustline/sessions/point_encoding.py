"""Compresses points: each column is scaled to integers, delta-encoded, grouped by byte position and deflated."""

import struct
import zlib
from collections.abc import Mapping, Sequence
from itertools import accumulate, pairwise
from typing import Any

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
    content = zlib.decompress(encoded_points[1:])
    column_size = len(content) // len(_SCALES_BY_COLUMN)
    return {
        name: _decode_column(content[index * column_size : (index + 1) * column_size], scale)
        for index, (name, scale) in enumerate(_SCALES_BY_COLUMN.items())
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


def _decode_column(planes: bytes, scale: int) -> list[Any]:
    value_count = len(planes) // (1 + _INTEGER_BYTE_COUNT)
    packed = bytearray(value_count * _INTEGER_BYTE_COUNT)
    for position in range(_INTEGER_BYTE_COUNT):
        packed[position::_INTEGER_BYTE_COUNT] = planes[(position + 1) * value_count : (position + 2) * value_count]
    integers = accumulate([(value >> 1) ^ -(value & 1) for value in struct.unpack(f"<{value_count}Q", packed)])
    values = integers if scale == 1 else iter([integer / scale for integer in integers])
    return [next(values) if is_present else None for is_present in planes[:value_count]]
