"""Keeps a conflict between two devices from making anything more public."""

from uuid import UUID, uuid4

from sqlalchemy import select

from gustline.database import get_db
from gustline.sessions.changes import record_change
from gustline.sessions.models import SessionSuccessor, SportSession

_VISIBILITIES_FROM_STRICTEST = ["private", "followers", "public"]


def get_stricter_visibility(*visibilities: str) -> str:
    return min(visibilities, key=_VISIBILITIES_FROM_STRICTEST.index)


def record_successor(*, user_id: UUID, session_id: UUID, successor_id: UUID) -> None:
    get_db().merge(SessionSuccessor(user_id=user_id, session_id=session_id, successor_id=successor_id))


def restrict_visibility(*, user_id: UUID, session_id: UUID, visibility: str) -> None:
    """Limit a session to `visibility`, with every session to which splits and merges have moved its points."""
    db = get_db()
    session_ids, new_ids = set[UUID](), {session_id}
    while new_ids:
        session_ids |= new_ids
        query = select(SessionSuccessor.successor_id).where(
            SessionSuccessor.user_id == user_id, SessionSuccessor.session_id.in_(new_ids)
        )
        new_ids = set(db.scalars(query)) - session_ids
    for session in db.scalars(
        select(SportSession).where(SportSession.user_id == user_id, SportSession.id.in_(session_ids))
    ).all():
        if get_stricter_visibility(visibility, session.visibility) != session.visibility:
            session.visibility = visibility
            session.revision = uuid4()
            record_change(session)
