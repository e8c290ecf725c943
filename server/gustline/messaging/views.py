"""Builds what a member receives of their conversations, with a constant number of queries."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from gustline.access.conversations import get_visible_conversation, is_message_visible, select_visible_conversations
from gustline.access.riders import is_rider_visible
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.messaging.models import Conversation, Membership, Message
from gustline.messaging.schemas import ConversationPage, ConversationView, MessagePage, MessageView
from gustline.realtime.leases import find_online_user_ids
from gustline.schemas import RiderSummary

CONVERSATION_PAGE_SIZE = 100
MESSAGE_PAGE_SIZE = 40


def build_conversation_page(*, viewer_id: UUID, cursor: UUID | None) -> ConversationPage:
    """Pages follow the id, which no new message changes. An empty direct conversation is not listed."""
    conditions = [or_(Conversation.kind == "group", Conversation.last_sequence > 0)]
    if cursor:
        conditions.append(Conversation.id > cursor)
    items = _build_conversation_views(viewer_id, *conditions)
    return ConversationPage(items=items, next_cursor=items[-1].id if len(items) == CONVERSATION_PAGE_SIZE else None)


def build_conversation_view(*, viewer_id: UUID, conversation_id: UUID) -> ConversationView:
    get_visible_conversation(viewer_id=viewer_id, conversation_id=conversation_id)
    return _build_conversation_views(viewer_id, Conversation.id == conversation_id)[0]


def build_message_page(*, viewer_id: UUID, conversation_id: UUID, cursor: int) -> MessagePage:
    conversation = get_visible_conversation(viewer_id=viewer_id, conversation_id=conversation_id)
    query = select(Message).where(
        Message.conversation_id == conversation_id,
        Message.sequence <= min(cursor, conversation.last_sequence),
        is_message_visible(viewer_id),
    )
    messages = get_db().scalars(query.order_by(Message.sequence.desc()).limit(MESSAGE_PAGE_SIZE + 1)).all()
    return MessagePage(
        items=[MessageView.model_validate(message) for message in messages[:MESSAGE_PAGE_SIZE]],
        next_cursor=messages[-1].sequence if len(messages) > MESSAGE_PAGE_SIZE else None,
        last_sequence=conversation.last_sequence,
    )


def _build_conversation_views(viewer_id: UUID, *conditions: ColumnElement[bool]) -> list[ConversationView]:
    messages = select(Message.id).where(Message.conversation_id == Conversation.id, is_message_visible(viewer_id))
    unread_messages = messages.where(
        Message.sequence > Membership.last_read_sequence, Message.user_id != viewer_id, Message.kind != "event"
    )
    query = select_visible_conversations(viewer_id).add_columns(
        Membership,
        unread_messages.with_only_columns(func.count(Message.id)).scalar_subquery().label("unread_count"),
        messages.order_by(Message.sequence.desc()).limit(1).scalar_subquery().label("last_message_id"),
    )
    rows = get_db().execute(query.where(*conditions).order_by(Conversation.id).limit(CONVERSATION_PAGE_SIZE)).all()

    last_messages = get_db().scalars(select(Message).where(Message.id.in_([row.last_message_id for row in rows])))
    last_messages_by_id = {message.id: MessageView.model_validate(message) for message in last_messages}
    members_by_id, online_ids = _load_other_members(viewer_id, [row.Conversation.id for row in rows])
    return [
        ConversationView(
            id=row.Conversation.id,
            kind=row.Conversation.kind,
            title=row.Conversation.title,
            other_members=members_by_id[row.Conversation.id],
            is_online=row.Conversation.kind == "direct" and row.Conversation.id in online_ids,
            is_muted=row.Membership.is_muted,
            last_sequence=row.Conversation.last_sequence,
            last_read_sequence=row.Membership.last_read_sequence,
            unread_count=row.unread_count,
            last_message=last_messages_by_id.get(row.last_message_id),
        )
        for row in rows
    ]


def _load_other_members(
    viewer_id: UUID, conversation_ids: list[UUID]
) -> tuple[dict[UUID, list[RiderSummary]], set[UUID]]:
    """Return the other members by conversation id, and the conversations where one who has written is online."""
    query = (
        select(Membership.conversation_id, Membership.has_written, User.id, User.display_name, User.avatar_media_id)
        .join(User)
        .where(Membership.conversation_id.in_(conversation_ids), User.id != viewer_id)
        .where(is_rider_visible(viewer_id, Membership.user_id))
        .order_by(User.display_name)
    )
    rows = get_db().execute(query).all()
    members_by_conversation_id = defaultdict(list)
    for row in rows:
        members_by_conversation_id[row.conversation_id].append(RiderSummary.model_validate(row))
    online_user_ids = find_online_user_ids(user_ids={row.id for row in rows})
    online_conversation_ids = {row.conversation_id for row in rows if row.has_written and row.id in online_user_ids}
    return members_by_conversation_id, online_conversation_ids
