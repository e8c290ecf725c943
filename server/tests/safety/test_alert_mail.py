from datetime import timedelta
from uuid import uuid4

from gustline.clock import get_now
from tests.support.riders import create_rider
from tests.support.safety import add_contact, list_mail_texts, list_message_kinds, send_sos


def send_sos_series(rider, *, sos_count):
    """Return the mail status of the first recipient of each SOS."""
    return [send_sos(rider).json["recipients"][0]["mailStatus"] for _ in range(sos_count)]


def test_an_unverified_contact_gets_the_message_and_no_mail(app, services, rider):
    contact = create_rider(app)
    add_contact(rider, contact)

    assert send_sos_series(rider, sos_count=1) == ["unverified"]
    assert list_mail_texts(app, services) == []
    assert list_message_kinds(contact, rider) == ["sos"]


def test_a_contact_is_mailed_ten_alerts_of_one_rider(app, services, rider, contact):
    assert send_sos_series(rider, sos_count=11) == ["queued"] * 10 + ["limited"]
    assert len(list_mail_texts(app, services)) == 10


def test_the_mail_limit_holds_back_no_message_or_push(app, services, rider, contact):
    send_sos_series(rider, sos_count=11)
    list_mail_texts(app, services)

    assert len(list_message_kinds(contact, rider)) == len(services.push.messages) == 11


def test_the_mail_limit_ends_after_24_hours(clock, rider, contact):
    send_sos_series(rider, sos_count=10)
    clock.shift(timedelta(hours=24))

    assert send_sos_series(rider, sos_count=1) == ["queued"]


def test_one_rider_cannot_exhaust_the_mail_limit_of_another(app, rider, contact):
    other_rider = create_rider(app)
    add_contact(other_rider, contact)
    send_sos_series(other_rider, sos_count=11)

    assert send_sos_series(rider, sos_count=1) == ["queued"]


def test_replacing_contacts_does_not_lift_the_mail_limit(app, rider):
    for _ in range(10):
        contact_id = add_contact(rider, create_rider(app, email_verified_at=get_now()))
        send_sos_series(rider, sos_count=10)
        rider.delete(f"/api/emergency-contacts/{contact_id}")
    add_contact(rider, create_rider(app, email_verified_at=get_now()))

    assert send_sos_series(rider, sos_count=1) == ["limited"]


def test_the_all_clear_of_a_mailed_alert_is_mailed_past_the_limit(app, services, rider, contact):
    send_sos_series(rider, sos_count=11)
    send_sos(rider, isSafe=True)

    assert "They ended their SOS" in list_mail_texts(app, services)[-1]


def test_an_alert_past_the_limit_has_no_follow_up_mail(app, services, rider, contact):
    send_sos_series(rider, sos_count=10)
    send_sos(rider, isSafe=True)
    mail_count, alert_id = len(list_mail_texts(app, services)), uuid4()

    send_sos(rider, alert_id, position=None)
    send_sos(rider, alert_id)
    send_sos(rider, alert_id, isSafe=True)

    assert len(list_mail_texts(app, services)) == mail_count
