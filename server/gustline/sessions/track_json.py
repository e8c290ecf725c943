"""Serializes a `TrackResponse` one batch at a time, since a point takes many times more memory as Python objects."""

from collections.abc import Iterable
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from gustline.sessions.point_encoding import COLUMN_NAMES, Columns
from gustline.sessions.track_schemas import Jump, Segment


def serialize_track(
    *, track_id: UUID, batches: Iterable[Columns], segments: list[Segment], jumps: list[Jump]
) -> list[bytes]:
    """Return chunks whose concatenation is the JSON. Joining them would double the memory."""
    items_by_column = _serialize_column_items(batches)
    other_fields = to_json({"trackId": track_id, "segments": segments, "jumps": jumps}, by_alias=True)
    chunks = [other_fields.removesuffix(b"}") + b',"points":{']
    for name in COLUMN_NAMES:
        chunks += [to_json(to_camel(name)) + b":[", b",".join(items_by_column.pop(name)), b"],"]
    chunks[-1] = b"]}}"
    return chunks


def _serialize_column_items(batches: Iterable[Columns]) -> dict[str, list[bytes]]:
    """Return each column as one JSON array for each batch, without the brackets."""
    items_by_column: dict[str, list[bytes]] = {name: [] for name in COLUMN_NAMES}
    for points in batches:
        points["is_low_quality"] = list(map(bool, points["is_low_quality"]))
        for name, values in points.items():
            if values:
                items_by_column[name].append(to_json(values)[1:-1])
    return items_by_column
