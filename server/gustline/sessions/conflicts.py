"""Keeps a conflict between two devices from making anything more public."""

from uuid import UUID, uuid4

from sqlalchemy import select

from gustline.database import get_db
from gustline.sessions.changes import record_change
from gustline.sessions.models import SportSession
from gustline.sessions.successors import collect_successor_ids

_VISIBILITIES_FROM_STRICTEST = ["private", "followers", "public"]


def get_stricter_visibility(*visibilities: str) -> str:
    return min(visibilities, key=_VISIBILITIES_FROM_STRICTEST.index)


def restrict_visibility(*, user_id: UUID, session_id: UUID, visibility: str) -> None:
    """Limit a session to `visibility`, with every session to which splits and merges have moved its points."""
    session_ids = collect_successor_ids(user_id=user_id, session_id=session_id)
    query = select(SportSession).where(SportSession.user_id == user_id, SportSession.id.in_(session_ids))
    for session in get_db().scalars(query).all():
        if get_stricter_visibility(visibility, session.visibility) != session.visibility:
            session.visibility = visibility
            session.revision = uuid4()
            record_change(session)
