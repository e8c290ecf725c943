"""Who may see a comment on a session that they may see."""

from sqlalchemy import ColumnElement, and_

from gustline.access.riders import RiderId, is_rider_visible
from gustline.comments.models import Comment


def is_comment_visible(viewer_id: RiderId) -> ColumnElement[bool]:
    return and_(~Comment.is_hidden, is_rider_visible(viewer_id, Comment.user_id))
