"""Appends messages, and tells members of them by socket and notification."""

from uuid import UUID

from sqlalchemy import select

from gustline.access.conversations import list_recipients
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.messaging.models import Conversation, Membership, Message
from gustline.messaging.schemas import MessageView
from gustline.notifications.service import NotificationDraft, notify_users
from gustline.realtime.service import publish_event
from gustline.translation import load_translations

MAX_PREVIEW_LENGTH = 140


def append_message(conversation: Conversation, message: Message, *, is_notifying: bool = False) -> Message:
    """Store and publish `message`. The caller holds the lock on `conversation`, or has just created it."""
    conversation.last_sequence += 1
    message.conversation_id, message.sequence = conversation.id, conversation.last_sequence
    get_db().add(message)
    get_db().flush()
    recipients = publish_message(message)
    if is_notifying:
        users = [user for user, membership in recipients if user.id != message.user_id and not membership.is_muted]
        notify_users([_build_notification_draft(user, conversation, message) for user in users])
    return message


def publish_message(message: Message) -> list[tuple[User, Membership]]:
    """Send `message.new` to the members who may see `message`, and return them."""
    recipients = list_recipients(message)
    payload = MessageView.model_validate(message)
    publish_event(user_ids=[user.id for user, _ in recipients], event_type="message.new", payload=payload)
    return recipients


def publish_conversation_update(*, conversation_id: UUID, user_id: UUID | None = None) -> None:
    """Make the devices of `user_id`, or of every member, fetch the conversation and its messages again."""
    member_ids = select(Membership.user_id).where(Membership.conversation_id == conversation_id)
    user_ids = [user_id] if user_id else get_db().scalars(member_ids)
    publish_event(user_ids=user_ids, event_type="conversation.update", payload={"conversationId": conversation_id})


def publish_shared_conversation_updates(*, user_id: UUID, rider_id: UUID) -> None:
    """After a block or an unblock, make both riders fetch each conversation that they share."""
    own_ids = select(Membership.conversation_id).filter_by(user_id=user_id)
    for conversation_id in get_db().scalars(
        own_ids.intersect(select(Membership.conversation_id).filter_by(user_id=rider_id))
    ):
        for member_id in (user_id, rider_id):
            publish_conversation_update(conversation_id=conversation_id, user_id=member_id)


def publish_member_conversation_updates(*, member_id: UUID) -> None:
    """After an account deletion, make every member fetch each conversation of `member_id`."""
    for conversation_id in get_db().scalars(select(Membership.conversation_id).filter_by(user_id=member_id)).all():
        publish_conversation_update(conversation_id=conversation_id)


def build_conversation_link(conversation_id: UUID) -> str:
    return f"conversations/{conversation_id}"


def _build_notification_draft(user: User, conversation: Conversation, message: Message) -> NotificationDraft:
    _ = load_translations(user.language).gettext
    name = message.sender.display_name
    descriptions_by_kind = {"photo": _("Sent a photo"), "video": _("Sent a video"), "session": _("Shared a session")}
    return NotificationDraft(
        user=user,
        kind="message",
        title=_("%(name)s in %(group)s") % {"name": name, "group": conversation.title} if conversation.title else name,
        body=_shorten_text(message.text) if message.text else descriptions_by_kind[message.kind],
        link=build_conversation_link(conversation.id),
        actor_id=message.user_id,
    )


def _shorten_text(text: str) -> str:
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"
