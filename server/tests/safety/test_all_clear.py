"""What "I am safe" does and reports when a rider has an SOS on each of two phones."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.safety import list_message_kinds, send_sos, set_declined
from tests.support.sessions import add_block
from tests.support.sockets import drain_payloads

FIRST_ID, SECOND_ID = uuid4(), uuid4()


@pytest.fixture(autouse=True)
def first_sos(clock, rider, contact):
    send_sos(rider, FIRST_ID)
    clock.shift(timedelta(minutes=5))


def test_the_receipt_lists_the_contacts_who_were_notified(rider, contact):
    receipt = send_sos(rider, FIRST_ID, isSafe=True).json

    assert (receipt["allClearRiderIds"], receipt["laterSos"]) == ([str(contact.id)], None)


def test_the_receipt_names_the_later_sos_that_withholds_the_all_clear(rider):
    send_sos(rider, SECOND_ID)

    receipt = send_sos(rider, FIRST_ID, isSafe=True).json

    assert (receipt["allClearRiderIds"], receipt["laterSos"]["alertId"]) == ([], str(SECOND_ID))


@pytest.mark.parametrize("separate", [set_declined, add_block])
def test_the_receipt_leaves_out_a_contact_who_has_since_declined_or_blocked(rider, contact, separate):
    separate(contact, rider)

    assert send_sos(rider, FIRST_ID, isSafe=True).json["allClearRiderIds"] == []


def test_the_receipt_leaves_out_the_all_clear_of_an_earlier_sos(clock, rider):
    send_sos(rider, FIRST_ID, isSafe=True)
    clock.shift(timedelta(minutes=5))

    assert send_sos(rider, SECOND_ID, isSafe=True).json["allClearRiderIds"] == []


def test_a_withheld_all_clear_reaches_a_contact_who_has_only_the_first_sos(rider, contact):
    rider.delete(f"/api/emergency-contacts/{rider.get('/api/emergency-contacts').json['contacts'][0]['id']}")
    send_sos(rider, SECOND_ID)
    send_sos(rider, FIRST_ID, isSafe=True)

    send_sos(rider, SECOND_ID, isSafe=True)

    assert list_message_kinds(contact, rider) == ["sos", "safe"]


def test_the_receipt_says_that_another_phone_has_ended_the_sos(rider):
    send_sos(rider, SECOND_ID, isSafe=True)

    assert send_sos(rider, FIRST_ID).json["isEnded"]


def test_ending_an_sos_updates_the_other_phones_while_a_later_one_is_open(rider, socket_server):
    send_sos(rider, SECOND_ID)
    socket = socket_server.connect(rider)

    send_sos(rider, FIRST_ID, isSafe=True)

    assert len(drain_payloads(socket, "alert.update")) == 1
