import pytest

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.notifications.service import notify_user
from gustline.outbox.service import deliver_outbox
from tests.support.riders import create_rider


@pytest.fixture
def rider(app):
    return create_rider(app, email_verified_at=get_now())


def notify_rider(rider, **fields):
    app = rider.application
    with open_transaction(app):
        user = get_db().get(User, rider.id)
        notify_user(user=user, **{"kind": "comment", "title": "Title", "body": "Body", "link": "sessions", **fields})
    deliver_outbox(app)


def list_titles(rider):
    return [item["title"] for item in rider.get("/api/notifications").json["items"]]


def test_inbox_lists_the_newest_first(rider):
    notify_rider(rider, title="First")
    notify_rider(rider, title="Second")

    assert list_titles(rider) == ["Second", "First"]


def test_inbox_holds_nothing_of_another_rider(app, rider):
    notify_rider(rider)

    assert list_titles(create_rider(app)) == []


def test_disabled_kind_is_not_delivered(app):
    rider = create_rider(app, notify_prefs={"comment": False})

    notify_rider(rider)

    assert list_titles(rider) == []


def test_safety_mail_ignores_every_toggle(app, services):
    rider = create_rider(app, notify_prefs={"safety": False, "mail": False}, email_verified_at=get_now())

    notify_rider(rider, kind="safety", sends_mail=True)

    assert len(services.mailer.messages) == 1


@pytest.mark.parametrize("kind", ["eveningSummary", "safety"])
def test_mail_needs_a_verified_address(app, services, kind):
    notify_rider(create_rider(app), kind=kind, sends_mail=True)

    assert services.mailer.messages == []


def test_repeated_like_notifies_once(rider):
    notify_rider(rider, kind="like")
    notify_rider(rider, kind="like")

    assert len(list_titles(rider)) == 1


def test_conversation_keeps_only_its_latest_message(rider):
    notify_rider(rider, kind="message", title="First")
    notify_rider(rider, kind="message", title="Second")

    assert list_titles(rider) == ["Second"]


def test_notification_from_a_deleted_rider_is_hidden(app, rider):
    notify_rider(rider, actor_id=create_rider(app, deleted_at=get_now()).id)

    assert list_titles(rider) == []


def test_marking_read_leaves_newer_notifications_unread(rider):
    notify_rider(rider)
    newest_id = rider.get("/api/notifications").json["items"][0]["id"]
    notify_rider(rider)

    rider.post("/api/notifications/read", json={"newestId": newest_id})

    assert rider.get("/api/notifications").json["unreadCount"] == 1


def test_push_reaches_a_registered_device(rider, services):
    rider.put("/api/push-device", json={"token": "device"})

    notify_rider(rider)

    assert [(message.device_token, message.title) for message in services.push.messages] == [("device", "Title")]


def test_device_that_changed_account_gets_no_push_of_the_old_one(app, rider, services):
    rider.put("/api/push-device", json={"token": "device"})
    create_rider(app).put("/api/push-device", json={"token": "device"})

    notify_rider(rider)

    assert services.push.messages == []


@pytest.mark.parametrize(("method", "expected_mail_count"), [("POST", 1), ("GET", 2)])
def test_unsubscribe_link_stops_mail_only_by_post(client, rider, services, method, expected_mail_count):
    notify_rider(rider, sends_mail=True)

    client.open(services.mailer.messages[0]["List-Unsubscribe"].strip("<>"), method=method)
    notify_rider(rider, sends_mail=True)

    assert len(services.mailer.messages) == expected_mail_count


def test_forged_unsubscribe_link_is_refused(client):
    assert client.post("/unsubscribe/forged").status_code == 404
