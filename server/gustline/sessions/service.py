"""Creates, updates and deletes sessions. Each function runs inside `run_operation`."""

from bisect import bisect_right
from uuid import UUID, uuid4

from sqlalchemy import select

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ApiError
from gustline.live.reports import finish_ride, withdraw_rides
from gustline.media.service import check_attachable_media
from gustline.sessions.changes import find_replacement, record_change, record_deletion
from gustline.sessions.conflicts import restrict_visibility
from gustline.sessions.models import SportSession
from gustline.sessions.operations import check_id_is_free, find_own_session, is_deleted
from gustline.sessions.schemas import MAX_PHOTO_COUNT, SessionCreateRequest, SessionDeleteRequest, SessionUpdateRequest
from gustline.sessions.tracks import delete_session_tracks, delete_track, set_track


def apply_creation(user: User, session_id: UUID, request: SessionCreateRequest) -> bool:
    if is_deleted(user.id, session_id):
        return True
    check_id_is_free(user.id, session_id)
    check_attachable_media(owner=user, media_ids=request.photo_ids)
    session = SportSession(
        id=session_id,
        user_id=user.id,
        revision=request.operation_id,
        endpoints=[],
        **request.model_dump(exclude={"operation_id", "track"}),
    )
    set_track(session, request.track)
    # A ride that was trimmed before it was saved has left the batches of its first track.
    delete_session_tracks(user_id=user.id, session_id=session_id, kept_track_id=session.track_id)
    record_change(session)
    get_db().add(session)
    finish_ride(user=user, session_id=session_id, end_at=session.end_at)
    return True


def apply_update(user: User, session_id: UUID, request: SessionUpdateRequest) -> bool:
    """Return False if the new track is refused because another device has replaced the one it was made from."""
    check_attachable_media(owner=user, media_ids=request.added_photo_ids)
    session = find_own_session(user.id, session_id)
    is_current = session is not None and session.revision == request.base_revision
    if request.visibility and not is_current:
        restrict_visibility(user_id=user.id, session_id=session_id, visibility=request.visibility)
    if session is None:
        _update_replacement(user, session_id, request)
        return request.track is None

    _update_details(session, request)
    if request.visibility and is_current:
        session.visibility = request.visibility
    is_applied = request.track is None or request.base_track_id == session.track_id
    if request.track and is_applied:
        set_track(session, request.track)
    elif request.track and request.track.track_id != session.track_id:
        delete_track(user_id=user.id, session_id=session_id, track_id=request.track.track_id)
    session.revision = request.operation_id if is_current else uuid4()
    record_change(session)
    return is_applied


def apply_deletion(user: User, session_id: UUID, request: SessionDeleteRequest) -> bool:
    """Return False, and keep the session as private, if it holds a ride that the rider did not see when deleting it."""
    withdraw_rides(user=user, session_id=session_id)
    query = select(SportSession).where(SportSession.id == session_id, SportSession.user_id == user.id)
    session = get_db().scalar(query)
    if session is None or session.revision != request.base_revision:
        restrict_visibility(user_id=user.id, session_id=session_id, visibility="private")
        if session and not _is_within_spans(session, request.known_spans):
            return False
    record_deletion(user_id=user.id, session_id=session_id)
    return True


def _is_within_spans(session: SportSession, spans: list[tuple[float, float]]) -> bool:
    sorted_spans = sorted(spans)
    for segment in session.segments:
        span_index = bisect_right(sorted_spans, segment["start_t"], key=lambda span: span[0]) - 1
        if span_index < 0 or sorted_spans[span_index][1] < segment["end_t"]:
            return False
    return True


def _update_details(session: SportSession, request: SessionUpdateRequest) -> None:
    if request.title is not None:
        session.title = request.title
    if request.spot:
        session.spot_id, session.spot_name = request.spot.spot_id, request.spot.spot_name
    _update_photos(session, request)
    if request.added_photo_ids and len(session.photo_ids) > MAX_PHOTO_COUNT:
        raise ApiError("too_many_photos", f"A session can have up to {MAX_PHOTO_COUNT} photos.")


def _update_replacement(user: User, session_id: UUID, request: SessionUpdateRequest) -> None:
    """Apply the edit of a session that another has absorbed, with the result that it would have had before a merge."""
    session = find_replacement(user_id=user.id, session_id=session_id)
    if session is None:
        return
    session.title = session.title or request.title or ""
    if request.spot and session.spot_id is None:
        session.spot_id, session.spot_name = request.spot.spot_id, request.spot.spot_name
    _update_photos(session, request)
    record_change(session)


def _update_photos(session: SportSession, request: SessionUpdateRequest) -> None:
    photo_ids = dict.fromkeys(session.photo_ids + request.added_photo_ids)
    session.photo_ids = [photo_id for photo_id in photo_ids if photo_id not in request.removed_photo_ids]
