"""Counts the likes and comments of a session that a viewer may see. The caller authorizes the session."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, Uuid, bindparam, exists, func, select

from gustline.access.comments import is_comment_visible
from gustline.access.riders import RiderId, is_rider_visible
from gustline.comments.models import Comment, Like
from gustline.comments.schemas import Reactions
from gustline.database import get_db
from gustline.sessions.models import SportSession


def select_reactions(viewer_id: RiderId) -> list[Label[Any]]:
    """Return the fields of `Reactions` as columns of a query on `SportSession`."""
    is_session_like = Like.session_id == SportSession.id
    likes = select(func.count(Like.user_id)).where(is_session_like, is_rider_visible(viewer_id, Like.user_id))
    comments = select(func.count(Comment.id)).where(
        Comment.session_id == SportSession.id, is_comment_visible(viewer_id)
    )
    return [
        likes.scalar_subquery().label("like_count"),
        comments.scalar_subquery().label("comment_count"),
        exists().where(is_session_like, Like.user_id == viewer_id).label("is_liked"),
    ]


# Built once, since building it takes longer than running it.
_REACTIONS_QUERY = (
    select(*select_reactions(bindparam("viewer_id", type_=Uuid)))
    .select_from(SportSession)
    .where(SportSession.id == bindparam("session_id"))
)


def count_reactions(*, viewer_id: UUID, session_id: UUID) -> Reactions:
    row = get_db().execute(_REACTIONS_QUERY, {"viewer_id": viewer_id, "session_id": session_id}).one()
    return Reactions.model_validate(row._asdict())
