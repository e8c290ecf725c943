"""The per-user change counter, by which devices pull changes and deletions."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.notifications.models import Notification
from gustline.sessions.models import ChangeCounter, SessionDeletion, SportSession
from gustline.sessions.schemas import SessionChanges, SessionResponse
from gustline.sessions.tracks import delete_session_tracks
from gustline.sessions.wind import update_session_wind

CHANGES_PER_PAGE = 50


def increment_change_counter(user_id: UUID) -> int:
    """Return the next change number. The row stays locked until the commit, so changes commit in numerical order."""
    statement = (
        insert(ChangeCounter)
        .values(user_id=user_id, change_number=1)
        .on_conflict_do_update(index_elements=["user_id"], set_={"change_number": ChangeCounter.change_number + 1})
        .returning(ChangeCounter.change_number)
    )
    return get_db().scalars(statement).one()


def record_change(session: SportSession) -> None:
    """Make the owner's devices pull `session` again. Call it after changing a field of `SessionResponse`."""
    update_session_wind(session)
    session.change_number = increment_change_counter(session.user_id)


def record_deletion(*, user_id: UUID, session_id: UUID, replacement_id: UUID | None = None) -> None:
    """Delete the user's session, if it exists, and all of its points."""
    db = get_db()
    session = db.get(SportSession, session_id)
    if session and session.user_id == user_id:
        db.delete(session)
        db.execute(delete(Notification).filter_by(user_id=user_id, link=f"sessions/{session_id}"))
    delete_session_tracks(user_id=user_id, session_id=session_id)
    change_number = increment_change_counter(user_id)
    db.merge(
        SessionDeletion(
            user_id=user_id, session_id=session_id, change_number=change_number, replacement_id=replacement_id
        )
    )


def find_replacement(*, user_id: UUID, session_id: UUID) -> SportSession | None:
    """Return the session that now holds the ride of the deleted `session_id`, through any number of merges."""
    db, visited_ids = get_db(), set[UUID]()
    while deletion := db.get(SessionDeletion, (user_id, session_id)):
        if deletion.replacement_id is None or session_id in visited_ids:
            return None
        visited_ids.add(session_id)
        session_id = deletion.replacement_id
    return db.scalar(select(SportSession).where(SportSession.id == session_id, SportSession.user_id == user_id))


def list_changes(*, user_id: UUID, after: int) -> SessionChanges:
    db = get_db()
    # A change that commits between the queries below has a higher number than this, and is left to the next pull.
    latest_number = db.scalar(select(ChangeCounter.change_number).where(ChangeCounter.user_id == user_id)) or 0
    if after > latest_number:
        # The database has been restored from a backup since the device's last pull.
        after = 0
    changes: list[SportSession | SessionDeletion] = []
    for model in (SportSession, SessionDeletion):
        changes += db.scalars(
            select(model)
            .where(model.user_id == user_id, model.change_number > after, model.change_number <= latest_number)
            .order_by(model.change_number)
            .limit(CHANGES_PER_PAGE + 1)
        )
    page = sorted(changes, key=lambda change: change.change_number)[:CHANGES_PER_PAGE]
    has_more = len(changes) > CHANGES_PER_PAGE
    return SessionChanges(
        sessions=[SessionResponse.model_validate(change) for change in page if isinstance(change, SportSession)],
        deleted_ids=[change.session_id for change in page if isinstance(change, SessionDeletion)],
        change_number=page[-1].change_number if has_more else latest_number,
        has_more=has_more,
        session_count=db.scalars(select(func.count()).where(SportSession.user_id == user_id)).one(),
    )
