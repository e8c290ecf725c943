"""Decodes the polygons of a Mapbox Vector Tile 2.1. Field numbers are those of its `vector_tile.proto`."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import Any

Ring = list[tuple[float, float]]

_TILE_LAYERS = 3
_LAYER_NAME, _LAYER_FEATURES, _LAYER_KEYS, _LAYER_VALUES, _LAYER_EXTENT = 1, 2, 3, 4, 5
_FEATURE_TAGS, _FEATURE_TYPE, _FEATURE_GEOMETRY = 2, 3, 4
_VALUE_STRING = 1
_POLYGON_TYPE = 3
_MOVE_TO, _CLOSE_PATH = 1, 7
_DEFAULT_EXTENT = 4096
_VARINT_WIRE_TYPE = 0
_BYTE_COUNTS_BY_WIRE_TYPE = {1: 8, 5: 4}


@dataclass(frozen=True)
class Polygon:
    """`kind` is the feature's property of that name. Coordinates run from 0 to 1 across the tile."""

    kind: str | None
    rings: list[Ring]


def decode_polygons(tile: bytes, *, layer_name: str) -> list[Polygon]:
    for encoded_layer in _decode_message(tile)[_TILE_LAYERS]:
        layer = _decode_message(encoded_layer)
        if layer[_LAYER_NAME] == [layer_name.encode()]:
            extent = next(iter(layer[_LAYER_EXTENT]), _DEFAULT_EXTENT)
            return [
                Polygon(_find_kind(layer, feature), _decode_rings(b"".join(feature[_FEATURE_GEOMETRY]), extent))
                for feature in map(_decode_message, layer[_LAYER_FEATURES])
                if feature[_FEATURE_TYPE] == [_POLYGON_TYPE]
            ]
    return []


def _find_kind(layer: dict[int, list[Any]], feature: dict[int, list[Any]]) -> str | None:
    tags = list(_decode_varints(iter(b"".join(feature[_FEATURE_TAGS]))))
    for key_index, value_index in zip(tags[::2], tags[1::2], strict=True):
        if layer[_LAYER_KEYS][key_index] == b"kind":
            return b"".join(_decode_message(layer[_LAYER_VALUES][value_index])[_VALUE_STRING]).decode()
    return None


def _decode_rings(geometry: bytes, extent: int) -> list[Ring]:
    rings: list[Ring] = []
    x = y = 0
    integers = _decode_varints(iter(geometry))
    for command in integers:
        command_id, repeat_count = command & 7, command >> 3
        if command_id == _CLOSE_PATH:
            continue
        if command_id == _MOVE_TO:
            rings.append([])
        for _ in range(repeat_count):
            x += _decode_zigzag(next(integers))
            y += _decode_zigzag(next(integers))
            rings[-1].append((x / extent, y / extent))
    return rings


def _decode_message(message: bytes) -> dict[int, list[Any]]:
    """Return the values of a Protocol Buffers `message` by field number: integers for varints, else bytes."""
    fields: dict[int, list[Any]] = defaultdict(list)
    stream = iter(message)
    varints = _decode_varints(stream)
    for key in varints:
        field_number, wire_type = key >> 3, key & 7
        if wire_type == _VARINT_WIRE_TYPE:
            fields[field_number].append(next(varints))
        else:
            byte_count = _BYTE_COUNTS_BY_WIRE_TYPE.get(wire_type) or next(varints)
            fields[field_number].append(bytes(islice(stream, byte_count)))
    return fields


def _decode_varints(stream: Iterator[int]) -> Iterator[int]:
    value = shift = 0
    for byte in stream:
        value |= (byte & 0x7F) << shift
        shift += 7
        if byte < 0x80:
            yield value
            value = shift = 0


def _decode_zigzag(value: int) -> int:
    return (value >> 1) ^ -(value & 1)
