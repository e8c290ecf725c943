"""The kinds of record that riders can report. Each model has `id`, `user_id` and `is_hidden`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists

from gustline.access.comments import is_comment_visible
from gustline.access.conversations import is_message_visible
from gustline.access.reviews import is_review_visible
from gustline.access.sessions import is_session_visible
from gustline.comments.models import Comment
from gustline.comments.service import delete_comment_notification
from gustline.messaging.delivery import build_conversation_link, publish_conversation_update
from gustline.messaging.models import Message
from gustline.notifications.inbox import delete_notifications_of_actor
from gustline.reviews.models import Review
from gustline.sessions.models import SportSession


@dataclass(frozen=True)
class ItemKind:
    model: Any
    is_visible: Callable[[UUID], ColumnElement[bool]]
    get_text: Callable[[Any], str]
    get_media_ids: Callable[[Any], list[UUID]]
    # Called after `is_hidden` has changed.
    on_change: Callable[[Any], None] = lambda _item: None


def _is_comment_reachable(viewer_id: UUID) -> ColumnElement[bool]:
    has_visible_session = exists().where(SportSession.id == Comment.session_id, is_session_visible(viewer_id))
    return and_(is_comment_visible(viewer_id), has_visible_session)


def _announce_message_change(message: Message) -> None:
    delete_notifications_of_actor(actor_id=message.user_id, link=build_conversation_link(message.conversation_id))
    publish_conversation_update(conversation_id=message.conversation_id)


ITEM_KINDS = {
    "message": ItemKind(
        Message,
        is_message_visible,
        lambda message: message.text or "",
        lambda message: [message.media_id] if message.media_id else [],
        _announce_message_change,
    ),
    "review": ItemKind(Review, is_review_visible, lambda review: review.text, lambda review: review.photo_ids),
    "comment": ItemKind(
        Comment, _is_comment_reachable, lambda comment: comment.text, lambda _comment: [], delete_comment_notification
    ),
    "session": ItemKind(
        SportSession, is_session_visible, lambda session: session.title, lambda session: session.photo_ids
    ),
}
