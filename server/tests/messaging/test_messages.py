from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from gustline.database import open_transaction
from gustline.messaging.service import post_system_message
from tests.support.media import upload_photo
from tests.support.messages import (
    get_conversation,
    list_texts,
    open_direct_conversation,
    send_message,
    update_membership,
)
from tests.support.sessions import add_block, create_session
from tests.support.sockets import drain_payloads


def list_notification_bodies(rider):
    return [item["body"] for item in rider.get("/api/notifications").json["items"]]


def post_example_message(sender, recipient):
    with open_transaction(sender.application):
        return post_system_message(sender=sender.user, recipient_id=recipient.id, kind="example", details={"lat": 36})


def test_two_riders_share_one_direct_conversation(rider, friend, conversation_id):
    assert open_direct_conversation(friend, rider) == conversation_id


def test_direct_conversation_is_listed_from_its_first_message(rider, friend, conversation_id):
    assert friend.get("/api/conversations").json["items"] == []
    send_message(rider, conversation_id, "Wind is up")
    assert [item["lastMessage"]["text"] for item in friend.get("/api/conversations").json["items"]] == ["Wind is up"]


def test_rider_cannot_message_themselves(rider):
    assert rider.post("/api/conversations/direct", json={"riderId": str(rider.id)}).status_code == 404


def test_repeated_message_is_stored_once(rider, friend, conversation_id):
    message_id = uuid4()
    responses = [send_message(rider, conversation_id, "Hi", message_id=message_id).json for _ in range(2)]
    assert responses[0] == responses[1]
    assert list_texts(friend, conversation_id) == ["Hi"]


def test_repeated_message_is_published_again(rider, friend, conversation_id, socket_server):
    message = send_message(rider, conversation_id, "Hi").json
    socket = socket_server.connect(friend)
    send_message(rider, conversation_id, "Hi", message_id=message["id"])
    assert drain_payloads(socket, "message.new") == [message]


def test_another_riders_message_id_is_refused(rider, friend, conversation_id):
    message_id = send_message(rider, conversation_id, "Hi").json["id"]
    assert send_message(friend, conversation_id, "Hello", message_id=message_id).status_code == 409


def test_concurrent_messages_get_consecutive_sequence_numbers(rider, friend, conversation_id):
    def send_ten(sender):
        return [send_message(sender, conversation_id, "Hi").json["sequence"] for _ in range(10)]

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(send_ten, [rider, friend])
    assert sorted(first + second) == list(range(1, 21))


@pytest.mark.parametrize("text", [None, "  ", "a\x00b", "x" * 4001])
def test_invalid_text_is_refused(rider, conversation_id, text):
    assert send_message(rider, conversation_id, text).status_code == 422


def test_history_pages_hold_each_message_once(rider, conversation_id, monkeypatch):
    monkeypatch.setattr("gustline.messaging.views.MESSAGE_PAGE_SIZE", 2)
    for text in "abcd":
        send_message(rider, conversation_id, text)
    first = rider.get(f"/api/conversations/{conversation_id}/messages").json
    second = rider.get(f"/api/conversations/{conversation_id}/messages?cursor={first['nextCursor']}").json
    assert [message["text"] for message in first["items"] + second["items"]] == ["d", "c", "b", "a"]
    assert second["nextCursor"] is None


def test_unread_count_covers_other_riders_messages_after_the_read_position(rider, friend, conversation_id):
    for sender in (friend, friend, rider, friend):
        send_message(sender, conversation_id, "Hi")
    assert update_membership(rider, conversation_id, lastReadSequence=1).json["unreadCount"] == 2


def test_read_position_never_moves_back(rider, friend, conversation_id):
    send_message(friend, conversation_id, "Hi")
    update_membership(rider, conversation_id, lastReadSequence=1)
    assert update_membership(rider, conversation_id, lastReadSequence=0).json["unreadCount"] == 0


def test_future_messages_cannot_be_marked_read(rider, friend, conversation_id):
    update_membership(rider, conversation_id, lastReadSequence=100)
    send_message(friend, conversation_id, "Hi")
    assert get_conversation(rider, conversation_id)["unreadCount"] == 1


def test_recipient_keeps_one_notification_per_conversation(rider, friend, conversation_id):
    send_message(friend, conversation_id, "Hi")
    send_message(friend, conversation_id, mediaId=upload_photo(friend))
    assert (list_notification_bodies(rider), list_notification_bodies(friend)) == (["Sent a photo"], [])


def test_reading_a_conversation_removes_its_notification(rider, friend, conversation_id):
    send_message(friend, conversation_id, "Hi")
    update_membership(rider, conversation_id, lastReadSequence=1)
    assert list_notification_bodies(rider) == []


def test_muted_conversation_sends_no_notification(rider, friend, conversation_id):
    update_membership(rider, conversation_id, isMuted=True)
    send_message(friend, conversation_id, "Hi")
    assert list_notification_bodies(rider) == []


def test_another_riders_photo_cannot_be_sent(rider, friend, conversation_id):
    assert send_message(rider, conversation_id, mediaId=upload_photo(friend)).json["code"] == "media_not_yours"


def test_sharing_a_session_does_not_widen_its_visibility(rider, friend, conversation_id):
    session = create_session(rider, visibility="private")
    assert send_message(rider, conversation_id, sessionId=session["id"]).json["sessionId"] == session["id"]
    assert friend.get(f"/api/sessions/{session['id']}").status_code == 404


def test_session_that_the_sender_cannot_see_is_refused(rider, friend, conversation_id):
    session = create_session(friend, visibility="private")
    assert send_message(rider, conversation_id, sessionId=session["id"]).status_code == 404


def test_system_message_starts_a_direct_conversation(rider, friend):
    post_example_message(rider, friend)
    [conversation] = friend.get("/api/conversations").json["items"]
    assert (conversation["lastMessage"]["kind"], conversation["lastMessage"]["details"]) == ("example", {"lat": 36})


def test_system_message_is_not_posted_across_a_block(rider, friend):
    add_block(friend, rider)
    assert post_example_message(rider, friend) is None
