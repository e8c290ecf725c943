"""Builds what a viewer receives of a session that they may see. Every trace leaves the server through here."""

from itertools import compress, groupby
from operator import itemgetter
from typing import Any
from uuid import UUID

import numpy as np
from pydantic_core import from_json, to_json
from sqlalchemy import Row

from gustline.access.masking import Mask, is_masked_sport
from gustline.sessions.models import SportSession
from gustline.sessions.point_encoding import Columns
from gustline.sessions.schemas import SessionView
from gustline.sessions.track_json import serialize_track
from gustline.sessions.track_schemas import Jump, PreviewVertex, Segment
from gustline.sessions.tracks import read_point_batches

# The columns `user_id`, `sport_id` and `endpoints` of a session, among others.
SessionRow = Row[*tuple[Any, ...]]


def build_session_view(session: SportSession, *, viewer_id: UUID | None) -> SessionView:
    """It reads `session.owner`, so a query for a list should load that with `joinedload`."""
    view = SessionView.model_validate(session)
    if mask := _create_mask(session, viewer_id):
        view.jumps = _mask_jumps(view.jumps, mask)
        view.preview = _mask_preview(view.preview, mask)
    return view


def build_preview_json(session: SessionRow, stored_preview_json: str, *, viewer_id: UUID | None) -> str:
    """Return the preview of `build_session_view` as JSON text, which is parsed only to be masked."""
    if mask := _create_mask(session, viewer_id):
        return to_json(_mask_preview(from_json(stored_preview_json), mask)).decode()
    return stored_preview_json


def build_track_json(session: SportSession, *, viewer_id: UUID | None) -> list[bytes]:
    """Return the JSON of a `TrackResponse`, in chunks."""
    batches = read_point_batches(session)
    jumps = [Jump.model_validate(jump) for jump in session.jumps]
    if mask := _create_mask(session, viewer_id):
        batches = (_mask_points(points, mask) for points in batches)
        jumps = _mask_jumps(jumps, mask)
    segments = [Segment.model_validate(segment) for segment in session.segments]
    return serialize_track(track_id=session.track_id, batches=batches, segments=segments, jumps=jumps)


def _create_mask(session: SportSession | SessionRow, viewer_id: UUID | None) -> Mask | None:
    if viewer_id == session.user_id or not is_masked_sport(session.sport_id):
        return None
    return Mask(owner_id=session.user_id, endpoints=session.endpoints)


def _mask_points(points: Columns, mask: Mask) -> Columns:
    is_masked = mask.contains_position(lat=np.array(points["lat"]), lon=np.array(points["lon"]))
    if not np.any(is_masked):
        return points
    is_kept = np.logical_not(is_masked).tolist()
    return {name: list(compress(values, is_kept)) for name, values in points.items()}


def _mask_jumps(jumps: list[Jump], mask: Mask) -> list[Jump]:
    return [
        jump
        for jump in jumps
        if jump.lat is None or jump.lon is None or not mask.contains_position(lat=jump.lat, lon=jump.lon)
    ]


def _mask_preview(lines: list[list[PreviewVertex]], mask: Mask) -> list[list[PreviewVertex]]:
    """Break each line where it enters the mask, and drop the parts that are too short to draw."""
    vertices = [vertex for line in lines for vertex in line]
    lats, lons = np.array([vertex[1] for vertex in vertices]), np.array([vertex[0] for vertex in vertices])
    masked_flags = mask.contains_position(lat=lats, lon=lons).tolist()
    parts, start_index = [], 0
    for line in lines:
        flagged_vertices = zip(line, masked_flags[start_index : start_index + len(line)], strict=True)
        start_index += len(line)
        for is_masked, pairs in groupby(flagged_vertices, itemgetter(1)):
            if not is_masked:
                parts.append([vertex for vertex, _ in pairs])
    return [part for part in parts if len(part) > 1]
