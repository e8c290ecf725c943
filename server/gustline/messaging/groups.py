"""Every member of a group may rename it and add riders. Each change appears in the thread as an `event` message."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from gustline.access.conversations import get_visible_conversation
from gustline.access.riders import is_rider_visible
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ApiError
from gustline.messaging.delivery import append_message, publish_conversation_update
from gustline.messaging.models import Conversation, Membership, Message
from gustline.messaging.schemas import MAX_GROUP_SIZE
from gustline.messaging.service import create_rider_unavailable_error


def create_group(*, creator: User, conversation_id: UUID, title: str, rider_ids: list[UUID]) -> None:
    """Repeating an id changes nothing."""
    statement = insert(Conversation).values(id=conversation_id, kind="group", title=title).on_conflict_do_nothing()
    if conversation := get_db().scalar(statement.returning(Conversation)):
        _add_memberships(conversation, actor=creator, rider_ids=[creator.id, *rider_ids])
        _append_event(conversation, creator, event="created")


def rename_group(*, actor: User, conversation_id: UUID, title: str) -> None:
    conversation = _lock_group(actor, conversation_id)
    if conversation.title != title:
        conversation.title = title
        _append_event(conversation, actor, event="renamed", title=title)


def add_group_members(*, actor: User, conversation_id: UUID, rider_ids: list[UUID]) -> None:
    conversation = _lock_group(actor, conversation_id)
    for rider in _add_memberships(conversation, actor=actor, rider_ids=rider_ids):
        _append_event(conversation, rider, event="added")


def leave_group(*, member: User, conversation_id: UUID) -> None:
    conversation = _lock_group(member, conversation_id)
    get_db().delete(get_db().get_one(Membership, (conversation_id, member.id)))
    _append_event(conversation, member, event="left")
    publish_conversation_update(conversation_id=conversation_id, user_id=member.id)


def delete_empty_groups() -> None:
    get_db().execute(delete(Conversation).where(~exists().where(Membership.conversation_id == Conversation.id)))


def _lock_group(member: User, conversation_id: UUID) -> Conversation:
    conversation = get_visible_conversation(viewer_id=member.id, conversation_id=conversation_id, is_locking=True)
    if conversation.kind != "group":
        raise ApiError("not_a_group", "That is only possible in a group.")
    return conversation


def _add_memberships(conversation: Conversation, *, actor: User, rider_ids: list[UUID]) -> list[User]:
    """Add those of `rider_ids` who are not members yet, and return them."""
    db = get_db()
    member_ids = set(db.scalars(select(Membership.user_id).where(Membership.conversation_id == conversation.id)))
    new_ids = set(rider_ids) - member_ids
    riders = list(db.scalars(select(User).where(User.id.in_(new_ids), is_rider_visible(actor.id, User.id))))
    if len(riders) < len(new_ids):
        raise create_rider_unavailable_error()
    if len(member_ids) + len(riders) > MAX_GROUP_SIZE:
        raise ApiError("group_full", f"A group can have up to {MAX_GROUP_SIZE} riders.")
    sequences = {"joined_sequence": conversation.last_sequence, "last_read_sequence": conversation.last_sequence}
    db.add_all(Membership(conversation_id=conversation.id, user_id=rider.id, **sequences) for rider in riders)
    return riders


def _append_event(conversation: Conversation, subject: User, **details: str) -> None:
    """The event belongs to the one rider that it names, so it is hidden and purged with them."""
    append_message(conversation, Message(sender=subject, kind="event", details=details))
