"""Stores point batches, and confirms that a track is complete before a session uses it."""

import math
import time
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.errors import ConflictError
from gustline.sessions.models import PointBatch, SessionDeletion, SportSession
from gustline.sessions.point_encoding import Columns, decode_points, encode_points
from gustline.sessions.track_schemas import POINTS_PER_BATCH, PointBatchRequest, TrackDescription

# After `sleep(0)`, gevent resumes the caller many times before it polls its sockets.
YIELD_DURATION_SEC = 1e-6


def store_point_batch(
    *, user_id: UUID, session_id: UUID, track_id: UUID, batch_index: int, batch: PointBatchRequest
) -> None:
    """Ignore a batch that is already stored, or whose session is deleted."""
    if get_db().get(SessionDeletion, (user_id, session_id)):
        return
    get_db().execute(
        insert(PointBatch).on_conflict_do_nothing(),
        {
            "user_id": user_id,
            "session_id": session_id,
            "track_id": track_id,
            "batch_index": batch_index,
            "point_count": len(batch.lat),
            "encoded_points": encode_points(dict(batch)),
        },
    )


def set_track(session: SportSession, track: TrackDescription) -> None:
    """Make `track` the session's track and delete the previous one. Raise ConflictError if a batch is missing."""
    endpoints = _confirm_batches(session, track)
    if session.track_id not in (None, track.track_id):
        delete_track(user_id=session.user_id, session_id=session.id, track_id=session.track_id)
    for name, value in track.model_dump().items():
        setattr(session, name, value)
    add_endpoints(session, endpoints)


def add_endpoints(session: SportSession, endpoints: list[list[float]]) -> None:
    session.endpoints = [[lon, lat] for lon, lat in {(lon, lat) for lon, lat in session.endpoints + endpoints}]


def read_point_batches(session: SportSession) -> Iterator[Columns]:
    """Yield the unmasked points. For anyone but the owner, use `gustline.access.views.build_track_json`."""
    query = (
        select(PointBatch.point_count, PointBatch.encoded_points)
        .where(_is_batch_of(session.user_id, session.id), PointBatch.track_id == session.track_id)
        .where(PointBatch.batch_index < math.ceil(session.point_count / POINTS_PER_BATCH))
        .order_by(PointBatch.batch_index)
    )
    batches = get_db().execute(query).all()
    if sum(batch.point_count for batch in batches) != session.point_count:
        # Another request replaced the track after `session` was read.
        raise ConflictError("track_changed", "This session has just changed. Try again.")
    for batch in batches:
        yield decode_points(batch.encoded_points)
        # Under gevent, this lets the other requests and sockets of the process run.
        time.sleep(YIELD_DURATION_SEC)


def delete_track(*, user_id: UUID, session_id: UUID, track_id: UUID) -> None:
    get_db().execute(delete(PointBatch).where(_is_batch_of(user_id, session_id), PointBatch.track_id == track_id))


def delete_session_tracks(*, user_id: UUID, session_id: UUID, kept_track_id: UUID | None = None) -> None:
    get_db().execute(delete(PointBatch).where(_is_batch_of(user_id, session_id), PointBatch.track_id != kept_track_id))


def _is_batch_of(user_id: UUID, session_id: UUID) -> ColumnElement[bool]:
    return and_(PointBatch.user_id == user_id, PointBatch.session_id == session_id)


def _confirm_batches(session: SportSession, track: TrackDescription) -> list[list[float]]:
    """Check that the batches hold exactly the track's points, and return `[lon, lat]` of the first and last."""
    query = (
        select(PointBatch)
        .where(_is_batch_of(session.user_id, session.id), PointBatch.track_id == track.track_id)
        .order_by(PointBatch.batch_index)
    )
    batches = get_db().scalars(query).all()
    expected_counts = [
        (batch_index, min(POINTS_PER_BATCH, track.point_count - first_index))
        for batch_index, first_index in enumerate(range(0, track.point_count, POINTS_PER_BATCH))
    ]
    if [(batch.batch_index, batch.point_count) for batch in batches] != expected_counts:
        raise ConflictError("track_incomplete", "Part of this session's trace has not arrived yet.")
    if not batches:
        return []
    first, last = decode_points(batches[0].encoded_points), decode_points(batches[-1].encoded_points)
    return [[first["lon"][0], first["lat"][0]], [last["lon"][-1], last["lat"][-1]]]
