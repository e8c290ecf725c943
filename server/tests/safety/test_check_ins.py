import subprocess
import sys
from datetime import timedelta

import pytest

from gustline.accounts.deletion import mark_account_deleted
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.safety.jobs import JOBS
from gustline.scheduler.service import run_job_if_due
from tests.support.comments import list_notification_titles
from tests.support.live import SharedRide, get_now_ms
from tests.support.riders import create_rider
from tests.support.safety import add_contact, list_mail_texts, list_message_kinds, send_sos

# Arguments: the database's URL, the secret key and the time. It runs the job once a line arrives on stdin.
WORKER_SCRIPT = """
import sys, time_machine
from datetime import datetime
from dev.fakes import FakeMailer
from gustline.app import create_app
from gustline.safety.jobs import JOBS
from gustline.scheduler.service import run_job_if_due
from gustline.services import Services
from gustline.settings import Settings

settings = Settings(database_url=sys.argv[1], secret_key=sys.argv[2], public_url="https://gustline.example")
app = create_app(settings, Services(mailer=FakeMailer()))
print("ready", flush=True)
sys.stdin.readline()
with time_machine.travel(datetime.fromisoformat(sys.argv[3]), tick=False):
    run_job_if_due(app, JOBS[0])
"""


def set_check_in(ride, *, revision, minutes):
    due_t = None if minutes is None else get_now_ms() + minutes * 60_000
    return ride.rider.put(f"/api/check-ins/{ride.session_id}", json={"revision": revision, "dueT": due_t})


@pytest.fixture
def ride(rider):
    """A ride that is due back in 60 min, and whose phone has sent one position."""
    ride = SharedRide(rider).report(lat=36.5, lon=-5.5)
    assert set_check_in(ride, revision=1, minutes=60).status_code == 204
    return ride


@pytest.fixture
def advance_time(app, clock):
    def shift_and_run_job(*, minutes):
        clock.shift(timedelta(minutes=minutes))
        run_job_if_due(app, JOBS[0])

    return shift_and_run_job


def test_nothing_happens_before_the_return_time(rider, contact, ride, advance_time):
    advance_time(minutes=59)

    assert list_notification_titles(rider) == []


def test_only_the_rider_is_reminded_during_the_grace_period(rider, contact, ride, advance_time):
    advance_time(minutes=60)
    advance_time(minutes=14)

    assert list_notification_titles(rider) == ["Are you back?"]
    assert list_message_kinds(contact, rider) == []


def test_contacts_get_the_last_position_and_link_once(app, services, rider, contact, ride, advance_time):
    advance_time(minutes=75)
    advance_time(minutes=1)

    [mail_text] = list_mail_texts(app, services)
    assert "36.50000 N, 5.50000 W, within 5 m, on 15 Jul, 14:00" in mail_text
    assert f"/live/{ride.token}" in mail_text
    assert [push.title for push in services.push.messages] == ["Léa has not checked in"]
    assert list_message_kinds(contact, rider) == ["overdue"]


@pytest.mark.parametrize("error_hours", [-2, 2, 100])
def test_a_wrong_phone_clock_does_not_move_the_alert(rider, contact, advance_time, error_hours):
    sent_t = get_now_ms() + error_hours * 3_600_000
    request = {"revision": 1, "sentT": sent_t, "dueT": sent_t + 3_600_000}
    rider.put(f"/api/check-ins/{SharedRide(rider).session_id}", json=request)
    advance_time(minutes=74)
    assert list_message_kinds(contact, rider) == []

    advance_time(minutes=1)

    assert list_message_kinds(contact, rider) == ["overdue"]


def test_a_ride_without_a_position_still_alerts(app, services, rider, contact, advance_time):
    set_check_in(SharedRide(rider), revision=1, minutes=60)
    advance_time(minutes=75)

    assert "No position is known." in list_mail_texts(app, services)[0]


def test_the_rider_is_not_notified_of_an_alert_that_reached_nobody(rider, ride, advance_time):
    advance_time(minutes=60)
    advance_time(minutes=15)

    [reminder] = rider.get("/api/notifications").json["items"]
    assert "nobody will be alerted" in reminder["body"]


@pytest.mark.parametrize("minutes", [None, 120])
def test_finishing_or_extending_prevents_the_alert(rider, contact, ride, advance_time, minutes):
    set_check_in(ride, revision=2, minutes=minutes)
    advance_time(minutes=80)

    assert list_message_kinds(contact, rider) == []


def test_a_delayed_request_does_not_restart_a_cancelled_check_in(rider, contact, ride, advance_time):
    set_check_in(ride, revision=3, minutes=None)
    set_check_in(ride, revision=2, minutes=30)
    advance_time(minutes=80)

    assert list_message_kinds(contact, rider) == []


def test_alerted_contacts_are_notified_once_of_the_finish(rider, contact, ride, advance_time):
    advance_time(minutes=75)
    set_check_in(ride, revision=2, minutes=None)
    set_check_in(ride, revision=2, minutes=None)

    assert list_message_kinds(contact, rider) == ["overdue", "checkedIn"]


def test_finishing_sends_no_all_clear_during_an_sos(rider, contact, ride, advance_time):
    advance_time(minutes=75)
    send_sos(rider, sessionId=str(ride.session_id))
    set_check_in(ride, revision=2, minutes=None)

    assert list_message_kinds(contact, rider) == ["overdue", "sos"]


def test_finishing_sends_no_all_clear_during_an_sos_sent_after_the_ride(rider, contact, ride, advance_time):
    advance_time(minutes=75)
    send_sos(rider)
    set_check_in(ride, revision=2, minutes=None)

    assert list_message_kinds(contact, rider) == ["overdue", "sos"]


def test_a_failing_check_in_holds_back_no_other(app, rider, contact, ride, advance_time):
    other_rider = create_rider(app)
    add_contact(other_rider, create_rider(app, time_zone="Removed/Zone"))
    set_check_in(SharedRide(other_rider), revision=1, minutes=30)
    advance_time(minutes=75)

    assert list_message_kinds(contact, rider) == ["overdue"]


def test_account_deletion_stops_the_check_in(app, services, rider, contact, ride, advance_time):
    with open_transaction(app):
        mark_account_deleted(user=get_db().get(User, rider.id))
    advance_time(minutes=75)

    assert list_mail_texts(app, services) == []


def test_a_check_in_extended_after_its_alert_can_fire_again(rider, contact, ride, advance_time):
    advance_time(minutes=75)
    set_check_in(ride, revision=2, minutes=30)
    advance_time(minutes=45)

    assert list_message_kinds(contact, rider) == ["overdue", "checkedIn", "overdue"]


def test_another_rider_cannot_cancel_the_check_in(rider, contact, ride, advance_time):
    contact.put(f"/api/check-ins/{ride.session_id}", json={"revision": 9, "dueT": None})
    advance_time(minutes=75)

    assert list_message_kinds(contact, rider) == ["overdue"]


def test_a_return_time_beyond_three_days_is_refused(ride):
    assert set_check_in(ride, revision=2, minutes=73 * 60).json["code"] == "check_in_too_late"


def test_the_eleventh_running_check_in_is_refused(rider):
    responses = [set_check_in(SharedRide(rider), revision=1, minutes=60) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


@pytest.mark.parametrize("minutes", [None, 120])
def test_the_limit_never_refuses_a_cancellation_or_an_extension(rider, ride, minutes):
    for _ in range(10):
        set_check_in(SharedRide(rider), revision=1, minutes=60)

    assert set_check_in(ride, revision=2, minutes=minutes).status_code == 204


def miss_ten_check_ins(rider, advance_time):
    for _ in range(10):
        set_check_in(SharedRide(rider), revision=1, minutes=60)
    advance_time(minutes=75)


def test_a_contact_is_mailed_ten_missed_check_ins_of_one_rider(app, services, rider, contact, advance_time):
    miss_ten_check_ins(rider, advance_time)
    miss_ten_check_ins(rider, advance_time)

    assert len(list_mail_texts(app, services)) == 10
    assert list_message_kinds(contact, rider) == ["overdue"] * 20


def test_missed_check_ins_do_not_exhaust_the_mail_limit_of_an_sos(rider, contact, advance_time):
    miss_ten_check_ins(rider, advance_time)

    assert send_sos(rider).json["recipients"][0]["mailStatus"] == "queued"


def test_two_processes_alert_once(database_url, settings, rider, contact, ride):
    overdue_at = get_now() + timedelta(minutes=75)
    command = [sys.executable, "-c", WORKER_SCRIPT, database_url, settings.secret_key.get_secret_value()]
    workers = [
        subprocess.Popen([*command, overdue_at.isoformat()], stdin=subprocess.PIPE, stdout=subprocess.PIPE)
        for _ in range(2)
    ]
    assert [worker.stdout.readline() for worker in workers] == [b"ready\n"] * 2
    for worker in workers:
        worker.stdin.close()
        worker.stdout.close()

    assert [worker.wait(timeout=60) for worker in workers] == [0, 0]
    assert list_message_kinds(contact, rider) == ["overdue"]
