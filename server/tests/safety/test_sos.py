from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from gustline.app import create_app
from gustline.outbox.service import deliver_outbox
from tests.support.live import SharedRide, create_token, get_now_ms
from tests.support.messages import open_direct_conversation, update_membership
from tests.support.riders import create_rider
from tests.support.safety import (
    add_contact,
    list_mail_texts,
    list_message_kinds,
    list_messages,
    send_sos,
    set_declined,
)
from tests.support.sessions import add_block
from tests.support.viewers import VIEWER_ROLES, create_viewer


def send_ride_sos(ride):
    alert_id = uuid4()
    send_sos(ride.rider, alert_id, sessionId=str(ride.session_id), trackingToken=ride.token)
    return f"/api/safety-alerts/{alert_id}"


def test_a_contact_gets_a_message_a_push_and_a_mail(app, services, rider, contact):
    receipt = send_sos(rider).json

    [mail_text] = list_mail_texts(app, services)
    assert receipt["recipients"] == [{"riderId": str(contact.id), "hasPush": True, "mailStatus": "queued"}]
    assert list_messages(contact, rider)[0]["details"]["position"]["lat"] == 36.0412
    assert [push.title for push in services.push.messages] == ["SOS: Léa needs help"]
    assert "36.04120 N, 5.69310 W, within 5 m, on 15 Jul, 14:00" in mail_text
    assert "has not called rescuers" in mail_text


def test_concurrent_retries_alert_a_contact_once(app, services, rider, contact):
    alert_id = uuid4()
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: send_sos(rider, alert_id), range(4)))

    assert [len(response.json["recipients"]) for response in responses] == [1] * 4
    assert list_message_kinds(contact, rider) == ["sos"]
    assert len(list_mail_texts(app, services)) == 1


def test_muting_and_settings_do_not_apply(app, services, rider, contact):
    update_membership(contact, open_direct_conversation(contact, rider), isMuted=True)
    assert contact.patch("/api/me", json={"notifyPrefs": {"message": False, "mail": False}}).status_code == 200

    send_sos(rider)

    assert len(list_mail_texts(app, services)) == 1
    assert [push.is_silent for push in services.push.messages] == [False]


def test_no_push_is_claimed_without_a_vendor(settings, services, contact):
    app_without_push = create_app(settings, replace(services, push=None))
    rider = create_rider(app_without_push)
    add_contact(rider, contact)

    assert send_sos(rider).json["recipients"][0]["hasPush"] is False
    app_without_push.extensions["engine"].dispose()


def test_an_sos_without_contacts_reports_no_recipient(rider):
    assert send_sos(rider).json["recipients"] == []


@pytest.mark.parametrize("separate", [set_declined, add_block])
def test_a_contact_who_declined_or_blocked_is_not_alerted(app, services, rider, contact, separate):
    separate(contact, rider)

    assert send_sos(rider).json["recipients"] == []
    assert list_mail_texts(app, services) == []


def test_a_contact_added_during_the_sos_is_alerted(app, rider, contact):
    alert_id, new_contact = uuid4(), create_rider(app)
    send_sos(rider, alert_id)
    add_contact(rider, new_contact)
    send_sos(rider, alert_id)

    assert list_message_kinds(contact, rider) == list_message_kinds(new_contact, rider) == ["sos"]


def test_the_first_position_follows_an_sos_without_a_fix(app, services, rider, contact):
    alert_id = uuid4()
    send_sos(rider, alert_id, position=None)
    deliver_outbox(app)
    send_sos(rider, alert_id)
    send_sos(rider, alert_id)

    first_text, second_text = list_mail_texts(app, services)
    assert "No position is known." in first_text
    assert "36.04120 N" in second_text


def test_an_inaccurate_fix_is_labelled(app, services, rider, contact):
    send_sos(rider, position={"t": get_now_ms(), "lat": -33.9, "lon": 18.4, "accuracyM": 800})

    assert "Approximate position: 33.90000 S, 18.40000 E, within 800 m" in list_mail_texts(app, services)[0]


def test_a_late_sos_says_when_it_happened(app, services, clock, rider, contact):
    occurred_t = get_now_ms()
    clock.shift(timedelta(minutes=40))
    send_sos(rider, occurredT=occurred_t)

    [mail_text] = list_mail_texts(app, services)
    assert "SOS sent on 15 Jul, 14:00" in mail_text
    assert "It reached Gustline only on 15 Jul, 14:40" in mail_text


@pytest.mark.parametrize("occurred_t", [0, 2**43])
def test_a_wrong_phone_clock_does_not_prevent_an_sos(rider, contact, occurred_t):
    assert len(send_sos(rider, occurredT=occurred_t).json["recipients"]) == 1


@pytest.mark.parametrize("error_ms", [-3_600_000, 3_600_000])
def test_the_times_of_a_wrong_phone_clock_are_corrected(app, services, rider, contact, error_ms):
    sent_t = get_now_ms() + error_ms
    position = {"t": sent_t - 600_000, "lat": 36, "lon": -5, "accuracyM": 5}
    send_sos(rider, occurredT=sent_t - 60_000, sentT=sent_t, position=position)

    [mail_text] = list_mail_texts(app, services)
    assert "SOS sent on 15 Jul, 13:59" in mail_text
    assert "within 5 m, on 15 Jul, 13:50" in mail_text


def test_the_tracking_page_shows_an_open_sos_after_the_finish(clock, rider):
    ride = SharedRide(rider).report()
    send_ride_sos(ride)
    clock.shift(timedelta(minutes=1))

    assert ride.finish().read_link()["ride"]["hasOpenSos"]


def test_the_tracking_page_shows_an_sos_sent_after_the_finish(rider):
    ride = SharedRide(rider).finish()
    send_sos(rider)

    assert ride.read_link()["ride"]["hasOpenSos"]


def test_the_tracking_page_shows_no_ended_sos(rider):
    ride = SharedRide(rider).report()
    send_ride_sos(ride)
    send_sos(rider, isSafe=True)

    assert not ride.read_link()["ride"]["hasOpenSos"]


def test_the_link_is_sent_before_the_first_live_report(app, services, rider, contact):
    ride = SharedRide(rider)
    send_ride_sos(ride)

    assert f"https://gustline.example/live/{ride.token}" in list_mail_texts(app, services)[0]


def test_the_card_follows_a_replaced_link(rider, contact):
    ride, new_token = SharedRide(rider).report(), create_token()
    alert_url = send_ride_sos(ride)
    ride.report(token=new_token)

    assert contact.get(alert_url).json["trackingUrl"].endswith(new_token)


def test_a_removed_contact_gets_no_link(rider, contact):
    alert_url = send_ride_sos(SharedRide(rider).report())
    rider.delete(f"/api/emergency-contacts/{rider.get('/api/emergency-contacts').json['contacts'][0]['id']}")

    assert contact.get(alert_url).json["trackingUrl"] is None


def test_i_am_safe_ends_every_earlier_sos_with_one_message(rider, contact):
    first_id, second_id = uuid4(), uuid4()
    send_sos(rider, first_id)
    send_sos(rider, second_id)
    send_sos(rider, second_id, isSafe=True)
    send_sos(rider, first_id, isSafe=True)

    assert list_message_kinds(contact, rider) == ["sos", "sos", "safe"]
    assert contact.get(f"/api/safety-alerts/{first_id}").json["resolvedAt"]


def test_the_all_clear_mail_states_its_time(app, services, clock, rider, contact):
    send_sos(rider)
    clock.shift(timedelta(minutes=20))
    send_sos(rider, isSafe=True)

    assert "Gustline received this on 15 Jul, 14:20" in list_mail_texts(app, services)[-1]


def test_a_delayed_i_am_safe_does_not_contradict_a_later_sos(clock, rider, contact):
    first_id, second_id = uuid4(), uuid4()
    send_sos(rider, first_id)
    clock.shift(timedelta(minutes=5))
    send_sos(rider, second_id)
    send_sos(rider, first_id, isSafe=True)

    assert list_message_kinds(contact, rider) == ["sos", "sos"]
    assert contact.get(f"/api/safety-alerts/{second_id}").json["resolvedAt"] is None


def test_an_sos_that_ended_before_it_arrived_alerts_nobody(rider, contact):
    alert_id = uuid4()
    send_sos(rider, alert_id, isSafe=True)
    send_sos(rider, alert_id)

    assert list_message_kinds(contact, rider) == []


@pytest.mark.parametrize("role", VIEWER_ROLES)
def test_only_the_owner_and_recipients_read_an_alert(client, rider, contact, role):
    alert_url = send_ride_sos(SharedRide(rider).report())

    assert create_viewer(rider, role).get(alert_url).status_code == (200 if role == "owner" else 404)
    assert contact.get(alert_url).status_code == 200
    assert client.get(alert_url).status_code == 401


def test_a_contact_cannot_end_the_sos(rider, contact):
    alert_id = uuid4()
    send_sos(rider, alert_id)

    assert send_sos(contact, alert_id, isSafe=True).status_code == 409
    assert rider.get(f"/api/safety-alerts/{alert_id}").json["resolvedAt"] is None
