from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from gustline.schemas import ApiModel, RiderSummary, StorableText

MAX_GROUP_SIZE = 50
MAX_SEQUENCE = 2**31 - 1

GroupTitle = Annotated[StorableText, Field(min_length=1, max_length=60)]
RiderIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_SIZE)]


class DirectConversationRequest(ApiModel):
    rider_id: UUID


class GroupCreate(ApiModel):
    id: UUID
    title: GroupTitle
    rider_ids: RiderIds


class GroupRename(ApiModel):
    title: GroupTitle


class GroupMembersRequest(ApiModel):
    rider_ids: RiderIds


class MembershipUpdate(ApiModel):
    is_muted: bool | None = None
    last_read_sequence: int | None = Field(default=None, ge=0, le=MAX_SEQUENCE)


class MessageCreate(ApiModel):
    """A message needs text, one photo or video, or one session."""

    text: Annotated[StorableText, Field(max_length=4_000)] | None = None
    media_id: UUID | None = None
    session_id: UUID | None = None


class ConversationListQuery(ApiModel):
    cursor: UUID | None = None


class MessageListQuery(ApiModel):
    cursor: int = Field(default=MAX_SEQUENCE, ge=0, le=MAX_SEQUENCE)


class MessageView(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender: RiderSummary
    kind: str = Field(description="text, photo, video, session, event, or the kind of a message made by the server")
    text: str | None
    media_id: UUID | None
    session_id: UUID | None
    details: dict[str, Any]
    sent_at: datetime


class MessagePage(ApiModel):
    """`items` is newest first. The first page is complete up to `lastSequence`."""

    items: list[MessageView]
    next_cursor: int | None
    last_sequence: int


class ConversationView(ApiModel):
    id: UUID
    kind: Literal["direct", "group"]
    title: str | None
    other_members: list[RiderSummary]
    is_online: bool = Field(description="Whether the other rider of a direct conversation is connected")
    is_muted: bool
    last_sequence: int
    last_read_sequence: int
    unread_count: int
    last_message: MessageView | None


class ConversationPage(ApiModel):
    items: list[ConversationView]
    next_cursor: UUID | None
