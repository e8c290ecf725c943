"""Builds what a viewer receives of a session that they may see. Every trace leaves the server through here."""

from itertools import compress, groupby
from uuid import UUID

from pydantic_core import from_json, to_json

from gustline.access.masking import Mask, is_masked_sport
from gustline.sessions.models import SportSession
from gustline.sessions.schemas import SessionView, TrackResponse
from gustline.sessions.track_schemas import Jump, PreviewVertex
from gustline.sessions.tracks import read_points


def build_session_view(session: SportSession, *, viewer_id: UUID | None) -> SessionView:
    """It reads `session.owner`, so a query for a list should load that with `joinedload`."""
    view = SessionView.model_validate(session)
    if mask := _create_mask(session, viewer_id):
        view.jumps = _mask_jumps(view.jumps, mask)
        view.preview = _mask_preview(view.preview, mask)
    return view


def build_session_view_and_preview_json(
    session: SportSession, preview_json: str, *, viewer_id: UUID | None
) -> tuple[SessionView, str]:
    """Like `build_session_view`, with the preview kept apart as JSON text, which is parsed only to be masked."""
    view = SessionView.model_validate({**vars(session), "preview": []})
    if mask := _create_mask(session, viewer_id):
        view.jumps = _mask_jumps(view.jumps, mask)
        preview_json = to_json(_mask_preview(from_json(preview_json), mask)).decode()
    return view, preview_json


def build_track_view(session: SportSession, *, viewer_id: UUID | None) -> TrackResponse:
    points = read_points(session)
    jumps = [Jump.model_validate(jump) for jump in session.jumps]
    if mask := _create_mask(session, viewer_id):
        is_kept = [
            not mask.contains_position(lat=lat, lon=lon) for lat, lon in zip(points["lat"], points["lon"], strict=True)
        ]
        points = {name: list(compress(values, is_kept)) for name, values in points.items()}
        jumps = _mask_jumps(jumps, mask)
    return TrackResponse.model_validate(
        {"track_id": session.track_id, "points": points, "segments": session.segments, "jumps": jumps}
    )


def _create_mask(session: SportSession, viewer_id: UUID | None) -> Mask | None:
    if viewer_id == session.user_id or not is_masked_sport(session.sport_id):
        return None
    return Mask(owner_id=session.user_id, endpoints=session.endpoints)


def _mask_jumps(jumps: list[Jump], mask: Mask) -> list[Jump]:
    return [
        jump
        for jump in jumps
        if jump.lat is None or jump.lon is None or not mask.contains_position(lat=jump.lat, lon=jump.lon)
    ]


def _mask_preview(lines: list[list[PreviewVertex]], mask: Mask) -> list[list[PreviewVertex]]:
    """Break each line where it enters the mask, and drop the parts that are too short to draw."""
    parts = [
        list(vertices)
        for line in lines
        for is_masked, vertices in groupby(line, lambda vertex: mask.contains_position(lon=vertex[0], lat=vertex[1]))
        if not is_masked
    ]
    return [part for part in parts if len(part) > 1]
