from tests.support.messages import get_conversation, send_message
from tests.support.sessions import add_block
from tests.support.sockets import drain_payloads


def test_connecting_and_disconnecting_update_presence(rider, friend, conversation_id, socket_server):
    send_message(friend, conversation_id, "Hi")
    socket = socket_server.connect(rider)
    socket_server.connect(friend).close()
    assert [socket.receive_payload("presence.update") for _ in range(2)] == [
        {"userId": str(friend.id), "isOnline": True},
        {"userId": str(friend.id), "isOnline": False},
    ]


def test_rider_stays_online_while_another_device_is_connected(rider, friend, conversation_id, socket_server):
    send_message(friend, conversation_id, "Hi")
    first_device, _second_device = socket_server.connect(friend), socket_server.connect(friend)
    socket = socket_server.connect(rider)
    first_device.close()
    assert socket.receive_payload("presence.update")["isOnline"]
    assert get_conversation(rider, conversation_id)["isOnline"]


def test_writing_to_a_rider_does_not_reveal_their_presence(rider, friend, conversation_id, socket_server):
    send_message(rider, conversation_id, "Hi")
    socket = socket_server.connect(rider)
    socket_server.connect(friend)
    assert drain_payloads(socket, "presence.update") == []
    assert not get_conversation(rider, conversation_id)["isOnline"]


def test_blocked_rider_gets_no_presence(rider, friend, conversation_id, socket_server):
    send_message(friend, conversation_id, "Hi")
    add_block(friend, rider)
    socket = socket_server.connect(rider)
    socket_server.connect(friend)
    assert drain_payloads(socket, "presence.update") == []
