from datetime import timedelta

import pytest

from gustline.outbox.service import deliver_outbox
from gustline.scheduler.service import run_job_if_due
from gustline.summaries.jobs import JOBS
from tests.support.clock import START_AT
from tests.support.forecasts import store_uniform_wind
from tests.support.riders import create_rider
from tests.support.sessions import create_session
from tests.support.spots import create_spot

MADRID_EVENING = "2026-07-15T17:00Z"


@pytest.fixture
def run_job_at(app, clock):
    def run_job(now):
        clock.move_to(now)
        run_job_if_due(app, JOBS[0])
        deliver_outbox(app)

    return run_job


def create_recipient(app, **fields):
    return create_rider(app, **{"time_zone": "Europe/Madrid", "email_verified_at": START_AT, **fields})


def list_bodies(rider):
    return [notification["body"] for notification in rider.get("/api/notifications").json["items"]]


def test_summary_has_todays_sessions_and_tomorrows_wind_at_their_spot(app, run_job_at):
    rider = create_recipient(app)
    store_uniform_wind(app, 20)
    create_session(rider, point_count=0, details={"spotId": create_spot(app, "bay"), "spotName": "Bay"})
    create_session(rider, point_count=0, start_at=START_AT - timedelta(days=1))

    run_job_at(MADRID_EVENING)

    assert list_bodies(rider) == [
        "Today: 1 session, 36.0 km in 1 h 0 min.\nTomorrow at Bay: 14 good hours from 08:00, up to 20 kn E."
    ]


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [
        ("fr", "Ta journée sur Gustline", "1 session, 36,0 km en 1 h"),
        ("es", "Tu día en Gustline", "Hoy: 1 sesión, 36,0 km en 1 h"),
        ("de", "Dein Tag auf Gustline", "Heute: 1 Session, 36,0 km in 1 h"),
    ],
)
def test_summary_is_mailed_in_the_riders_language(app, services, run_job_at, language, expected_subject, expected_text):
    create_session(create_recipient(app, language=language), point_count=0)

    run_job_at(MADRID_EVENING)

    (mail,) = services.mailer.messages
    assert mail["Subject"] == expected_subject
    assert expected_text in mail.get_body(("plain",)).get_content()


def test_summary_of_an_alert_spot_is_mailed_with_an_unsubscribe_link(app, services, run_job_at):
    rider = create_recipient(app)
    store_uniform_wind(app, 20)
    rider.put(f"/api/spot-alerts/{create_spot(app)}", json={})

    run_job_at(MADRID_EVENING)

    (mail,) = services.mailer.messages
    assert (mail["To"], mail["Subject"]) == (rider.user.email, "Good wind tomorrow")
    assert "unsubscribe" in mail["List-Unsubscribe"]


def test_summary_arrives_once_at_19_00_in_the_riders_time_zone(app, run_job_at):
    rider = create_recipient(app, time_zone="Asia/Kathmandu")
    create_session(rider, point_count=0)

    counts = []
    for time in ("13:00", "13:15", "13:30"):
        run_job_at(f"2026-07-15T{time}Z")
        counts.append(len(list_bodies(rider)))

    assert counts == [0, 1, 1]


def test_summary_is_sent_after_a_short_outage(app, run_job_at):
    rider = create_recipient(app)
    create_session(rider, point_count=0)

    run_job_at("2026-07-15T18:30Z")

    assert len(list_bodies(rider)) == 1


def test_empty_summary_is_skipped(app, run_job_at):
    rider = create_recipient(app)
    store_uniform_wind(app, 5)
    rider.put(f"/api/spot-alerts/{create_spot(app)}", json={})

    run_job_at(MADRID_EVENING)

    assert list_bodies(rider) == []


@pytest.mark.parametrize(("toggle", "expected_notification_count"), [("eveningSummary", 0), ("mail", 1)])
def test_settings_are_respected(app, services, run_job_at, toggle, expected_notification_count):
    rider = create_recipient(app, notify_prefs={toggle: False})
    create_session(rider, point_count=0)

    run_job_at(MADRID_EVENING)

    assert (len(list_bodies(rider)), services.mailer.messages) == (expected_notification_count, [])
