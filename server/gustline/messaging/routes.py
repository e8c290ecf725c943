from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.messaging import groups, service, views
from gustline.messaging.schemas import (
    ConversationListQuery,
    ConversationPage,
    ConversationView,
    DirectConversationRequest,
    GroupCreate,
    GroupMembersRequest,
    GroupRename,
    MembershipUpdate,
    MessageCreate,
    MessageListQuery,
    MessagePage,
    MessageView,
)
from gustline.rate_limits.service import limit_by_user

blueprint = APIBlueprint("messaging", __name__, url_prefix="/api")


@blueprint.get("/conversations")
@blueprint.input(ConversationListQuery, location="query")
@blueprint.output(ConversationPage)
def list_conversations(query_data: ConversationListQuery) -> ConversationPage:
    return views.build_conversation_page(viewer_id=get_current_user().id, cursor=query_data.cursor)


@blueprint.post("/conversations/direct")
@blueprint.input(DirectConversationRequest)
@blueprint.output(ConversationView)
@limit_by_user("100 per hour")
def open_direct_conversation(json_data: DirectConversationRequest) -> ConversationView:
    conversation = service.lock_direct_conversation(user_id=get_current_user().id, rider_id=json_data.rider_id)
    if conversation is None:
        raise service.create_rider_unavailable_error()
    return _build_own_view(conversation.id)


@blueprint.post("/conversations/groups")
@blueprint.input(GroupCreate)
@blueprint.output(ConversationView)
@limit_by_user("20 per hour")
def create_group(json_data: GroupCreate) -> ConversationView:
    groups.create_group(
        creator=get_current_user(), conversation_id=json_data.id, title=json_data.title, rider_ids=json_data.rider_ids
    )
    return _build_own_view(json_data.id)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationView)
def get_conversation(conversation_id: UUID) -> ConversationView:
    return _build_own_view(conversation_id)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@blueprint.input(GroupRename)
@blueprint.output(ConversationView)
@limit_by_user("60 per hour")
def rename_group(conversation_id: UUID, json_data: GroupRename) -> ConversationView:
    groups.rename_group(actor=get_current_user(), conversation_id=conversation_id, title=json_data.title)
    return _build_own_view(conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@blueprint.input(GroupMembersRequest)
@blueprint.output(ConversationView)
@limit_by_user("60 per hour")
def add_group_members(conversation_id: UUID, json_data: GroupMembersRequest) -> ConversationView:
    groups.add_group_members(actor=get_current_user(), conversation_id=conversation_id, rider_ids=json_data.rider_ids)
    return _build_own_view(conversation_id)


@blueprint.patch("/conversations/<uuid:conversation_id>/membership")
@blueprint.input(MembershipUpdate)
@blueprint.output(ConversationView)
def update_membership(conversation_id: UUID, json_data: MembershipUpdate) -> ConversationView:
    service.update_membership(member=get_current_user(), conversation_id=conversation_id, changes=json_data)
    return _build_own_view(conversation_id)


@blueprint.delete("/conversations/<uuid:conversation_id>/membership")
@blueprint.output(EmptySchema, status_code=204)
def leave_group(conversation_id: UUID) -> None:
    groups.leave_group(member=get_current_user(), conversation_id=conversation_id)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageListQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query_data: MessageListQuery) -> MessagePage:
    viewer_id = get_current_user().id
    return views.build_message_page(viewer_id=viewer_id, conversation_id=conversation_id, cursor=query_data.cursor)


@blueprint.put("/conversations/<uuid:conversation_id>/messages/<uuid:message_id>")
@blueprint.input(MessageCreate)
@blueprint.output(MessageView)
@limit_by_user("120 per minute")
def send_message(conversation_id: UUID, message_id: UUID, json_data: MessageCreate) -> MessageView:
    sender = get_current_user()
    message = service.send_message(
        sender=sender, conversation_id=conversation_id, message_id=message_id, content=json_data
    )
    return MessageView.model_validate(message)


def _build_own_view(conversation_id: UUID) -> ConversationView:
    return views.build_conversation_view(viewer_id=get_current_user().id, conversation_id=conversation_id)
