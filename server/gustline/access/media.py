"""Who may download a photo or video: its owner, and whoever may see a record of that owner's that uses it.

Each function returns a condition on `Media`. A record that names another user's media id grants nothing.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, exists, false, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased
from sqlalchemy.types import ARRAY

from gustline.access.conversations import is_message_visible
from gustline.access.reviews import is_review_visible
from gustline.access.riders import is_rider_visible
from gustline.access.sessions import is_session_visible
from gustline.accounts.models import User
from gustline.bug_reports.models import BugReport
from gustline.media.models import Media
from gustline.messaging.models import Message
from gustline.moderation.models import ModerationCase
from gustline.reviews.models import Review
from gustline.sessions.models import SportSession


@dataclass(frozen=True)
class MediaParent:
    """A kind of record that uses media. `media_column` holds one id or an array of ids."""

    media_column: InstrumentedAttribute[Any]
    owner_column: InstrumentedAttribute[Any]
    is_visible: Callable[[User | None], ColumnElement[bool]]

    def select_records(self) -> Select[Any]:
        is_array = isinstance(self.media_column.type, ARRAY)
        uses_media = Media.id == (self.media_column.any_() if is_array else self.media_column)
        return select(self.owner_column).where(self.owner_column == Media.owner_id, uses_media).correlate(Media)


def _is_avatar_visible(viewer: User | None) -> ColumnElement[bool]:
    return is_rider_visible(viewer.id, User.id) if viewer else false()


def _is_session_photo_visible(viewer: User | None) -> ColumnElement[bool]:
    return or_(
        is_session_visible(viewer.id if viewer else None), _is_under_review_by(viewer, "session", SportSession.id)
    )


def _is_attachment_visible(viewer: User | None) -> ColumnElement[bool]:
    return or_(is_message_visible(viewer.id), _is_under_review_by(viewer, "message", Message.id)) if viewer else false()


def _is_review_photo_visible(viewer: User | None) -> ColumnElement[bool]:
    return or_(is_review_visible(viewer.id if viewer else None), _is_under_review_by(viewer, "review", Review.id))


def _is_under_review_by(
    viewer: User | None, item_type: str, item_id: InstrumentedAttribute[Any]
) -> ColumnElement[bool]:
    """A moderator sees the media of an item in the moderation queue, and of no other."""
    is_in_queue = exists().where(
        ModerationCase.item_type == item_type, ModerationCase.item_id == item_id, ModerationCase.status != "restored"
    )
    return and_(_is_moderator(viewer), is_in_queue)


def _is_moderator(viewer: User | None) -> ColumnElement[bool]:
    return true() if viewer and viewer.role == "moderator" else false()


MEDIA_PARENTS = [
    MediaParent(User.avatar_media_id, User.id, _is_avatar_visible),
    MediaParent(SportSession.photo_ids, SportSession.user_id, _is_session_photo_visible),
    MediaParent(Message.media_id, Message.user_id, _is_attachment_visible),
    MediaParent(BugReport.screenshot_ids, BugReport.user_id, _is_moderator),
    MediaParent(Review.photo_ids, Review.user_id, _is_review_photo_visible),
]


def is_media_visible(viewer: User | None) -> ColumnElement[bool]:
    owner = aliased(User)
    has_active_owner = select(owner.id).where(owner.id == Media.owner_id, owner.deleted_at.is_(None)).exists()
    is_owner = Media.owner_id == viewer.id if viewer else false()
    has_visible_parents = [
        parent.select_records().where(parent.is_visible(viewer)).exists() for parent in MEDIA_PARENTS
    ]
    return and_(has_active_owner, or_(is_owner, *has_visible_parents))


def is_media_attached() -> ColumnElement[bool]:
    return or_(*(parent.select_records().exists() for parent in MEDIA_PARENTS))
