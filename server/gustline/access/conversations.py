"""Who may see a conversation and its messages."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import aliased

from gustline.access.riders import is_rider_visible
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.messaging.models import Conversation, Membership, Message


def select_visible_conversations(viewer_id: UUID) -> Select[Conversation]:
    """Select the viewer's conversations, joined to their Membership. A block hides a direct one from both riders."""
    other = aliased(Membership)
    has_visible_other = exists().where(
        other.conversation_id == Conversation.id, other.user_id != viewer_id, is_rider_visible(viewer_id, other.user_id)
    )
    return (
        select(Conversation)
        .join(Membership)
        .where(Membership.user_id == viewer_id, or_(Conversation.kind == "group", has_visible_other))
    )


def get_visible_conversation(*, viewer_id: UUID, conversation_id: UUID, is_locking: bool = False) -> Conversation:
    if is_locking:
        # The lock has its own statement, since one that waits for a lock goes on with the memberships it saw before.
        get_db().execute(select(Conversation.id).filter_by(id=conversation_id).with_for_update(key_share=True))
    conversation = get_db().scalar(select_visible_conversations(viewer_id).where(Conversation.id == conversation_id))
    if conversation is None:
        raise NotFoundError("conversation_unavailable", "This conversation is no longer available.")
    return conversation


def is_message_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """Return the SQL condition on `Message`. In a group, a block hides the two riders' messages from each other."""
    membership = aliased(Membership)
    was_member = exists().where(
        membership.conversation_id == Message.conversation_id,
        membership.user_id == viewer_id,
        membership.joined_sequence < Message.sequence,
    )
    return and_(~Message.is_hidden, was_member, is_rider_visible(viewer_id, Message.user_id))


def list_recipients(message: Message) -> list[tuple[User, Membership]]:
    """Return the members who may see `message`, its sender included."""
    query = (
        select(User, Membership)
        .join(Membership)
        .where(
            Membership.conversation_id == message.conversation_id,
            Membership.joined_sequence < message.sequence,
            is_rider_visible(message.user_id, Membership.user_id),
        )
    )
    return [] if message.is_hidden else [(user, membership) for user, membership in get_db().execute(query)]


def list_presence_audience(user_id: UUID) -> list[UUID]:
    """Return who may see that the user is online: the riders they have written to directly."""
    other = aliased(Membership)
    query = (
        select_visible_conversations(user_id)
        .join(other, other.conversation_id == Conversation.id)
        .where(Conversation.kind == "direct", Membership.has_written, other.user_id != user_id)
    )
    return list(get_db().scalars(query.with_only_columns(other.user_id)))
