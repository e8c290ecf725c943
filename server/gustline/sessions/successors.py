"""Follows the points of a session through splits and merges."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import InstrumentedAttribute

from gustline.database import get_db
from gustline.sessions.models import SessionDeletion, SessionSuccessor, SportSession


def record_successor(*, user_id: UUID, session_id: UUID, successor_id: UUID) -> None:
    get_db().merge(SessionSuccessor(user_id=user_id, session_id=session_id, successor_id=successor_id))


def collect_successor_ids(*, user_id: UUID, session_id: UUID) -> set[UUID]:
    """Return `session_id` and every session to which its points have moved."""
    return _collect_ids(user_id, session_id, source=SessionSuccessor.session_id, target=SessionSuccessor.successor_id)


def collect_predecessor_ids(*, user_id: UUID, session_id: UUID) -> set[UUID]:
    """Return `session_id` and every session from which it has received points."""
    return _collect_ids(user_id, session_id, source=SessionSuccessor.successor_id, target=SessionSuccessor.session_id)


def is_deleted_without_successor(*, user_id: UUID, session_id: UUID) -> bool:
    """False for a session that a merge has deleted, while the merged session exists."""
    if get_db().get(SessionDeletion, (user_id, session_id)) is None:
        return False
    successor_ids = collect_successor_ids(user_id=user_id, session_id=session_id)
    return not get_db().scalar(
        select(exists().where(SportSession.user_id == user_id, SportSession.id.in_(successor_ids)))
    )


def _collect_ids(
    user_id: UUID, session_id: UUID, *, source: InstrumentedAttribute[UUID], target: InstrumentedAttribute[UUID]
) -> set[UUID]:
    session_ids, new_ids = set[UUID](), {session_id}
    while new_ids:
        session_ids |= new_ids
        query = select(target).where(SessionSuccessor.user_id == user_id, source.in_(new_ids))
        new_ids = set(get_db().scalars(query)) - session_ids
    return session_ids
