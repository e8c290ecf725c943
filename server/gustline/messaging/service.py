from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gustline.access.conversations import get_visible_conversation
from gustline.access.riders import is_rider_visible
from gustline.access.sessions import get_visible_session
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ApiError, ConflictError, NotFoundError
from gustline.media.service import check_attachable_media, get_visible_media
from gustline.messaging.delivery import append_message, build_conversation_link, publish_message
from gustline.messaging.models import Conversation, Membership, Message
from gustline.messaging.schemas import MembershipUpdate, MessageCreate
from gustline.notifications.inbox import delete_notifications
from gustline.realtime.presence import publish_presence
from gustline.realtime.service import publish_event


def create_rider_unavailable_error() -> NotFoundError:
    return NotFoundError("rider_unavailable", "You cannot message that rider.")


def lock_direct_conversation(*, user_id: UUID, rider_id: UUID) -> Conversation | None:
    """Return the pair's one conversation, created if need be, or None if the two may not message each other."""
    db = get_db()
    if rider_id == user_id or not db.scalar(select(is_rider_visible(user_id, rider_id))):
        return None
    pair = {"first_user_id": min(user_id, rider_id), "second_user_id": max(user_id, rider_id)}
    statement = insert(Conversation).values(kind="direct", **pair).on_conflict_do_nothing()
    if new_id := db.scalar(statement.returning(Conversation.id)):
        db.add_all(Membership(conversation_id=new_id, user_id=member_id) for member_id in pair.values())
    query = select(Conversation).filter_by(**pair).with_for_update(key_share=True)
    return db.scalars(query.execution_options(populate_existing=True)).one()


def send_message(*, sender: User, conversation_id: UUID, message_id: UUID, content: MessageCreate) -> Message:
    """Repeating `message_id` returns the stored message."""
    conversation = get_visible_conversation(viewer_id=sender.id, conversation_id=conversation_id, is_locking=True)
    if stored_message := get_db().get(Message, message_id):
        if (stored_message.user_id, stored_message.conversation_id) != (sender.id, conversation_id):
            raise ConflictError("message_id_taken", "That message could not be sent. Write it again.")
        # The process that stored it may have stopped between its commit and its event.
        publish_message(stored_message)
        return stored_message

    message = Message(id=message_id, sender=sender, text=content.text or None, **_check_attachment(sender, content))
    append_message(conversation, message, is_notifying=True)
    membership = get_db().get_one(Membership, (conversation_id, sender.id))
    if not membership.has_written:
        membership.has_written = True
        publish_presence(user_id=sender.id)
    return message


def post_system_message(*, sender: User, recipient_id: UUID, kind: str, details: dict[str, Any]) -> Message | None:
    """Post a message that the server makes in `sender`'s name to their direct conversation with `recipient_id`.

    It sends no notification, so the caller decides whether muting applies. Return None if a block separates the two.
    """
    conversation = lock_direct_conversation(user_id=sender.id, rider_id=recipient_id)
    return append_message(conversation, Message(sender=sender, kind=kind, details=details)) if conversation else None


def update_membership(*, member: User, conversation_id: UUID, changes: MembershipUpdate) -> None:
    conversation = get_visible_conversation(viewer_id=member.id, conversation_id=conversation_id, is_locking=True)
    membership = get_db().get_one(Membership, (conversation_id, member.id))
    if changes.is_muted is not None:
        membership.is_muted = changes.is_muted
    if changes.last_read_sequence is not None:
        read_sequence = min(changes.last_read_sequence, conversation.last_sequence)
        membership.last_read_sequence = max(membership.last_read_sequence, read_sequence)
        if read_sequence == conversation.last_sequence:
            delete_notifications(user_id=member.id, kind="message", link=build_conversation_link(conversation_id))
    payload = {
        "conversationId": conversation_id,
        "isMuted": membership.is_muted,
        "lastReadSequence": membership.last_read_sequence,
    }
    publish_event(user_ids=[member.id], event_type="membership.update", payload=payload)


def _check_attachment(sender: User, content: MessageCreate) -> dict[str, Any]:
    """Return the `kind` of `content` and the Message fields of its attachment."""
    if content.media_id and not content.session_id:
        check_attachable_media(owner=sender, media_ids=[content.media_id])
        media = get_visible_media(viewer=sender, media_id=content.media_id)
        return {"kind": media.kind, "media_id": media.id, "details": {"width": media.width, "height": media.height}}
    if content.session_id and not content.media_id:
        session = get_visible_session(viewer_id=sender.id, session_id=content.session_id)
        return {"kind": "session", "session_id": session.id}
    if content.text and not content.media_id:
        return {"kind": "text"}
    raise ApiError("invalid_input", "A message needs text, one photo or video, or one session.")
