import json
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, text, update

from gustline.accounts.models import Login, User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.realtime.connection import CloseCode
from gustline.realtime.service import close_revoked_sockets, publish_event, publish_event_variants
from tests.support.riders import create_rider
from tests.support.sockets import RiderSocket, drain_payloads


def publish(app, user_ids, payload):
    with open_transaction(app):
        publish_event(user_ids=user_ids, event_type="example", payload=payload)


def test_event_reaches_each_socket_of_its_recipient(app, rider, socket_server):
    sockets = [socket_server.connect(rider), socket_server.connect(rider)]
    publish(app, [rider.id], {"riderId": rider.id})
    assert [socket.receive_payload("example") for socket in sockets] == [{"riderId": str(rider.id)}] * 2


def test_event_does_not_reach_other_riders(app, rider, socket_server):
    stranger_socket = socket_server.connect(create_rider(app))
    publish(app, [rider.id], {})
    assert drain_payloads(stranger_socket, "example") == []


def test_each_event_variant_reaches_only_its_recipients(app, rider, socket_server):
    other_rider = create_rider(app)
    sockets = [socket_server.connect(rider), socket_server.connect(other_rider)]
    with open_transaction(app):
        publish_event_variants(event_type="example", variants=[([rider.id], {"n": 1}), ([other_rider.id], {"n": 2})])
    assert [drain_payloads(socket, "example") for socket in sockets] == [[{"n": 1}], [{"n": 2}]]


def test_event_of_a_rolled_back_transaction_is_not_sent(app, rider, socket_server):
    socket = socket_server.connect(rider)
    with pytest.raises(RuntimeError), open_transaction(app):
        publish_event(user_ids=[rider.id], event_type="example", payload={})
        raise RuntimeError
    assert drain_payloads(socket, "example") == []


def test_event_larger_than_a_notify_payload_arrives_once_and_whole(app, rider, socket_server):
    socket = socket_server.connect(rider)
    payload = {"text": "🪁" * 9_000}
    publish(app, [rider.id, *(uuid4() for _ in range(5_000))], payload)
    assert drain_payloads(socket, "example") == [payload]


@pytest.mark.parametrize("first_frame", [json.dumps({"token": "invalid"}), "{}", "not json", b"\xff"])
def test_socket_without_a_valid_token_is_closed(socket_server, first_frame):
    assert RiderSocket(socket_server.port, first_frame).wait_for_close_code() == CloseCode.SIGNED_OUT


def test_revoking_a_login_closes_its_socket(app, rider, socket_server):
    socket = socket_server.connect(rider)
    with open_transaction(app):
        get_db().execute(delete(Login).where(Login.id == rider.login.id))
        close_revoked_sockets(user_id=rider.id)
    assert socket.wait_for_close_code() == CloseCode.SIGNED_OUT


def test_revocation_check_keeps_the_sockets_of_valid_logins(app, rider, socket_server):
    socket = socket_server.connect(rider)
    with open_transaction(app):
        close_revoked_sockets(user_id=rider.id)
    publish(app, [rider.id], {})
    assert drain_payloads(socket, "example") == [{}]


def test_lease_renewal_closes_the_socket_of_a_deleted_account(app, rider, socket_server, monkeypatch):
    monkeypatch.setattr("gustline.realtime.hub.LEASE_RENEWAL_INTERVAL", timedelta(0))
    socket = socket_server.connect(rider)
    with open_transaction(app):
        get_db().execute(update(User).values(deleted_at=get_now()))
    assert socket.wait_for_close_code() == CloseCode.SIGNED_OUT


def test_unanswered_heartbeat_closes_the_socket(rider, socket_server, monkeypatch):
    monkeypatch.setattr("gustline.realtime.connection.HEARTBEAT_INTERVAL_SEC", 0.05)
    socket = socket_server.connect(rider)
    assert socket.receive_event()["type"] == "heartbeat"
    assert socket.wait_for_close_code() == CloseCode.TRY_AGAIN


def test_losing_the_listener_connection_makes_clients_reconnect(app, rider, socket_server):
    socket = socket_server.connect(rider)
    with open_transaction(app):
        listeners = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        get_db().execute(text(f"SELECT pg_terminate_backend(pid) FROM {listeners}"))
    assert socket.wait_for_close_code() == CloseCode.TRY_AGAIN


def test_open_sockets_hold_no_pooled_connection(app, rider, socket_server):
    for _ in range(3):
        socket_server.connect(rider)
    assert app.extensions["engine"].pool.checkedout() == 0
