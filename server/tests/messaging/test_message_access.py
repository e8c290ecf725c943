"""Each viewer role against a group's messages, attachments and socket events."""

import pytest
from sqlalchemy import update

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from tests.support.media import upload_photo
from tests.support.messages import create_group, get_conversation, hide_message, list_texts, send_message
from tests.support.riders import create_rider
from tests.support.sessions import add_block, add_follow
from tests.support.sockets import drain_payloads

MEMBER_ROLES = ["member", "blocked member", "blocking member", "former member"]
OUTSIDER_ROLES = ["follower", "stranger", "moderator"]


def set_up_group(app, sender, role):
    viewer = create_rider(app, role="moderator" if role == "moderator" else "rider")
    group_id = create_group(sender, viewer if role in MEMBER_ROLES else create_rider(app))
    match role:
        case "blocked member":
            add_block(sender, viewer)
        case "blocking member":
            add_block(viewer, sender)
        case "former member":
            viewer.delete(f"/api/conversations/{group_id}/membership")
        case "follower":
            add_follow(viewer, sender)
    return viewer, group_id


@pytest.mark.parametrize("role", MEMBER_ROLES + OUTSIDER_ROLES)
def test_only_unblocked_members_receive_a_message(app, rider, socket_server, role):
    viewer, group_id = set_up_group(app, rider, role)
    socket = socket_server.connect(viewer)
    media_id = upload_photo(rider)
    send_message(rider, group_id, "Secret spot", mediaId=media_id)
    is_received_by_channel = {
        "history": "Secret spot" in viewer.get(f"/api/conversations/{group_id}/messages").text,
        "list": "Secret spot" in viewer.get("/api/conversations").text,
        "notification": "Secret spot" in viewer.get("/api/notifications").text,
        "socket": drain_payloads(socket, "message.new") != [],
        "media": viewer.get(f"/api/media/{media_id}").status_code == 200,
    }
    assert is_received_by_channel == dict.fromkeys(is_received_by_channel, role == "member")


@pytest.mark.parametrize("role", ["former member", *OUTSIDER_ROLES])
def test_outsider_cannot_read_or_change_a_group(app, rider, role):
    viewer, group_id = set_up_group(app, rider, role)
    path = f"/api/conversations/{group_id}"
    responses = [
        viewer.get(path),
        viewer.patch(path, json={"title": "Mine"}),
        viewer.post(f"{path}/members", json={"riderIds": [str(viewer.id)]}),
        viewer.patch(f"{path}/membership", json={"isMuted": True}),
        viewer.delete(f"{path}/membership"),
        send_message(viewer, group_id, "Hi"),
    ]
    assert {response.status_code for response in responses} == {404}


def test_block_closes_a_direct_conversation_for_both_riders(rider, friend, conversation_id):
    send_message(rider, conversation_id, "Hi")
    add_block(rider, friend)
    for viewer, other in [(rider, friend), (friend, rider)]:
        assert viewer.get("/api/conversations").json["items"] == []
        assert send_message(viewer, conversation_id, "Hi").status_code == 404
        assert viewer.post("/api/conversations/direct", json={"riderId": str(other.id)}).status_code == 404


def test_hidden_message_and_its_photo_are_withheld(app, rider, friend, conversation_id):
    message = send_message(friend, conversation_id, "Rude", mediaId=upload_photo(friend)).json
    hide_message(app, message["id"])
    assert (list_texts(rider, conversation_id), get_conversation(rider, conversation_id)["unreadCount"]) == ([], 0)
    assert rider.get(f"/api/media/{message['mediaId']}").status_code == 404


def test_deleted_account_disappears_from_a_group(app, rider, friend):
    group_id = create_group(rider, friend)
    send_message(friend, group_id, "Bye")
    with open_transaction(app):
        get_db().execute(update(User).where(User.id == friend.id).values(deleted_at=get_now()))
    assert (list_texts(rider, group_id), get_conversation(rider, group_id)["otherMembers"]) == ([], [])


def test_block_makes_both_riders_fetch_their_conversation_again(rider, friend, conversation_id, socket_server):
    sockets = [socket_server.connect(rider), socket_server.connect(friend)]
    rider.put(f"/api/blocks/{friend.id}")
    payloads = [socket.receive_payload("conversation.update") for socket in sockets]
    assert payloads == [{"conversationId": conversation_id}] * 2


def test_deleting_an_account_makes_other_members_fetch_the_conversation_again(app, rider, socket_server):
    member = create_rider(app)
    group_id, socket = create_group(rider, member), socket_server.connect(member)

    rider.delete("/api/me")

    assert drain_payloads(socket, "conversation.update") == [{"conversationId": group_id}]
