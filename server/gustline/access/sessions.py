"""Who may see a session. A `viewer_id` of None is anonymous."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select

from gustline.access.riders import RiderId, is_in_audience, is_rider_visible
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.sessions.models import SportSession


def is_session_visible(viewer_id: RiderId | None) -> ColumnElement[bool]:
    """Return the SQL condition on `SportSession`. Add `visibility != 'private'` to use the feed's index."""
    return and_(is_session_shared(viewer_id, SportSession), is_rider_visible(viewer_id, SportSession.user_id))


def is_session_shared(viewer_id: RiderId | None, session: type[SportSession]) -> ColumnElement[bool]:
    """The part of `is_session_visible` that depends on the session, which may be an alias, and not on its owner."""
    is_owner = false() if viewer_id is None else session.user_id == viewer_id
    return or_(is_owner, and_(~session.is_hidden, is_in_audience(viewer_id, session.user_id, session.visibility)))


def find_visible_session(*, viewer_id: UUID | None, session_id: UUID) -> SportSession | None:
    return get_db().scalar(select(SportSession).where(SportSession.id == session_id, is_session_visible(viewer_id)))


def get_visible_session(*, viewer_id: UUID | None, session_id: UUID) -> SportSession:
    """Raise the same NotFoundError for a session that is absent and one that the viewer may not see."""
    session = find_visible_session(viewer_id=viewer_id, session_id=session_id)
    if session is None:
        raise NotFoundError("not_found", "We could not find that session.")
    return session
