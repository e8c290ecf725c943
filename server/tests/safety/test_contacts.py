from uuid import uuid4

import pytest

from gustline.accounts.deletion import mark_account_deleted
from gustline.accounts.models import User
from gustline.database import get_db, open_transaction
from tests.support.comments import list_notification_titles
from tests.support.riders import create_rider
from tests.support.safety import add_contact, save_contact, set_declined
from tests.support.sessions import add_block
from tests.support.sockets import drain_payloads
from tests.support.viewers import VIEWER_ROLES, create_viewer


def list_contacts(rider):
    return rider.get("/api/emergency-contacts").json["contacts"]


def test_saving_the_same_id_edits_the_contact(rider):
    contact_id = uuid4()
    save_contact(rider, contact_id, name="Mum", phoneNumber="+34600111222")
    save_contact(rider, contact_id, name="Mother", phoneNumber="+34600111333")

    assert [(item["name"], item["phoneNumber"]) for item in list_contacts(rider)] == [("Mother", "+34600111333")]


def test_an_app_user_is_notified_once(app, rider):
    contact = create_rider(app)
    contact_id = add_contact(rider, contact)
    save_contact(rider, contact_id, riderId=str(contact.id))

    assert list_notification_titles(contact) == ["Léa added you as an emergency contact"]
    assert contact.get("/api/emergency-contacts").json["roles"][0]["rider"]["displayName"] == "Léa"


def test_a_contact_who_is_removed_and_added_again_is_notified_once(app, rider):
    contact = create_rider(app)
    rider.delete(f"/api/emergency-contacts/{add_contact(rider, contact)}")
    add_contact(rider, contact)

    assert len(list_notification_titles(contact)) == 1


def test_the_rider_is_notified_of_a_refusal_once(rider, contact):
    set_declined(contact, rider)
    set_declined(contact, rider)

    assert list_contacts(rider)[0]["appStatus"] == "declined"
    assert list_notification_titles(rider) == ["Tomás declined to be your emergency contact"]


def test_adding_a_contact_again_does_not_undo_their_refusal(rider, contact):
    set_declined(contact, rider)
    rider.delete(f"/api/emergency-contacts/{list_contacts(rider)[0]['id']}")
    add_contact(rider, contact)

    assert list_contacts(rider)[0]["appStatus"] == "declined"
    assert len(list_notification_titles(contact)) == 1


def test_a_contact_can_withdraw_their_refusal(rider, contact):
    set_declined(contact, rider)
    set_declined(contact, rider, is_declined=False)

    assert list_contacts(rider)[0]["appStatus"] == "reachable"


def test_a_block_makes_a_contact_unavailable(rider, contact):
    add_block(contact, rider)

    assert list_contacts(rider)[0]["appStatus"] == "unavailable"


@pytest.mark.parametrize("role", VIEWER_ROLES[1:])
def test_no_other_rider_reads_or_changes_a_contact(rider, contact, role):
    viewer = create_viewer(rider, role)
    [stored_contact] = list_contacts(rider)

    assert viewer.get("/api/emergency-contacts").json == {"contacts": [], "roles": []}
    save_contact(viewer, stored_contact["id"], phoneNumber="+34600111222")
    viewer.delete(f"/api/emergency-contacts/{stored_contact['id']}")
    assert set_declined(viewer, rider).status_code == 404
    assert list_contacts(rider) == [stored_contact]


@pytest.mark.parametrize("role", ["owner", "blocked", "blocker"])
def test_oneself_or_a_blocked_rider_is_refused(rider, role):
    assert save_contact(rider, riderId=str(create_viewer(rider, role).id)).json["code"] == "contact_unavailable"


def test_the_same_rider_is_refused_twice(rider, contact):
    assert save_contact(rider, riderId=str(contact.id)).json["code"] == "contact_duplicate"


@pytest.mark.parametrize("fields", [{}, {"phoneNumber": "call me"}, {"name": " ", "phoneNumber": "+34600111222"}])
def test_an_incomplete_contact_is_refused(rider, fields):
    assert save_contact(rider, **fields).status_code == 422


def test_the_eleventh_contact_is_refused(rider):
    responses = [save_contact(rider, phoneNumber=f"+346001112{index:02}") for index in range(11)]

    assert responses[-1].json["code"] == "contact_limit"
    assert len(list_contacts(rider)) == 10


def test_a_block_by_a_contact_updates_the_phone_at_once(rider, contact, socket_server):
    socket = socket_server.connect(rider)

    contact.put(f"/api/blocks/{rider.id}")

    assert len(drain_payloads(socket, "contacts.update")) == 1


def test_a_contact_who_deletes_their_account_updates_the_phone_at_once(app, rider, contact, socket_server):
    socket = socket_server.connect(rider)

    with open_transaction(app):
        mark_account_deleted(user=get_db().get(User, contact.id))

    assert len(drain_payloads(socket, "contacts.update")) == 1
