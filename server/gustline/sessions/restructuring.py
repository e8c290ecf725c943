"""Split and merge. Each runs inside `run_operation`, and returns False if a stale revision stops it."""

from datetime import timedelta
from uuid import UUID

from gustline.accounts.models import User
from gustline.comments.service import move_reactions
from gustline.database import get_db
from gustline.errors import ApiError
from gustline.moderation.session_cases import copy_session_case
from gustline.sessions.changes import record_change, record_deletion
from gustline.sessions.conflicts import get_stricter_visibility
from gustline.sessions.models import SportSession
from gustline.sessions.operations import check_id_is_free, find_own_session
from gustline.sessions.schemas import SessionMergeRequest, SessionSplitRequest
from gustline.sessions.successors import record_successor
from gustline.sessions.track_schemas import TrackDescription
from gustline.sessions.tracks import add_endpoints, delete_track, set_track

MAX_MERGE_GAP = timedelta(hours=6)

_FIELDS_SHARED_BY_HALVES = [
    "user_id",
    "title",
    "visibility",
    "time_zone",
    "spot_id",
    "spot_name",
    "wind",
    "is_hidden",
    "endpoints",
]


def apply_split(user: User, session_id: UUID, request: SessionSplitRequest) -> bool:
    """The first half keeps the id, the photos and everything that refers to the session."""
    session, other_id = find_own_session(user.id, session_id), request.other_session_id
    check_id_is_free(user.id, other_id)
    if session is None or session.revision != request.base_revision:
        _discard_track(session, request.track)
        record_deletion(user_id=user.id, session_id=other_id, replacement_id=session_id)
        record_successor(user_id=user.id, session_id=other_id, successor_id=session_id)
        return False

    other_session = SportSession(id=other_id, **{name: getattr(session, name) for name in _FIELDS_SHARED_BY_HALVES})
    for half, track in ((session, request.track), (other_session, request.other_track)):
        set_track(half, track)
        half.revision = request.operation_id
        record_change(half)
    get_db().add(other_session)
    copy_session_case(from_session_id=session_id, to_session_id=other_id)
    record_successor(user_id=user.id, session_id=session_id, successor_id=other_id)
    return True


def apply_merge(user: User, session_id: UUID, request: SessionMergeRequest) -> bool:
    """`session_id` is the earlier session, which is kept."""
    other_id = request.other_session_id
    session, other_session = find_own_session(user.id, session_id), find_own_session(user.id, other_id)
    if (
        session is None
        or other_session is None
        or (session.revision, other_session.revision) != (request.base_revision, request.other_base_revision)
    ):
        _discard_track(session, request.track)
        record_successor(user_id=user.id, session_id=session_id, successor_id=other_id)
        return False

    _check_merge_is_allowed(session, other_session)
    set_track(session, request.track)
    move_session_content(source=other_session, target=session)
    session.revision = request.operation_id
    record_change(session)
    record_deletion(user_id=user.id, session_id=other_id, replacement_id=session_id)
    record_successor(user_id=user.id, session_id=other_id, successor_id=session_id)
    return True


def move_session_content(*, source: SportSession, target: SportSession) -> None:
    """Move over everything that must survive a merge. Rows that still refer to `source` are deleted with it."""
    target.title = target.title or source.title
    if target.spot_id is None:
        target.spot_id, target.spot_name = source.spot_id, source.spot_name
    target.visibility = get_stricter_visibility(target.visibility, source.visibility)
    target.is_hidden = target.is_hidden or source.is_hidden
    target.photo_ids = list(dict.fromkeys(target.photo_ids + source.photo_ids))
    add_endpoints(target, source.endpoints)
    move_reactions(owner_id=source.user_id, from_session_id=source.id, to_session_id=target.id)
    copy_session_case(from_session_id=source.id, to_session_id=target.id)


def _check_merge_is_allowed(earlier: SportSession, later: SportSession) -> None:
    if earlier is later or later.start_at < earlier.end_at:
        raise ApiError("merge_overlap", "Sessions that overlap in time cannot be merged.")
    if earlier.sport_id != later.sport_id:
        raise ApiError("merge_different_sport", "Only sessions of the same sport can be merged.")
    if later.start_at - earlier.end_at >= MAX_MERGE_GAP:
        raise ApiError("merge_gap_too_long", "Only sessions less than 6 hours apart can be merged.")


def _discard_track(session: SportSession | None, track: TrackDescription) -> None:
    if session and session.track_id != track.track_id:
        delete_track(user_id=session.user_id, session_id=session.id, track_id=track.track_id)
