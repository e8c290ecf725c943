from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from gustline.alerts.jobs import JOBS
from gustline.database import get_db, open_transaction
from gustline.notifications.models import Notification
from gustline.notifications.service import register_push_device
from gustline.outbox.service import deliver_outbox
from gustline.scheduler.service import run_job_if_due
from tests.support.clock import START_AT
from tests.support.forecasts import store_uniform_wind
from tests.support.riders import create_rider
from tests.support.spots import create_spot

pytestmark = pytest.mark.usefixtures("clock")


def watch_spot(app, rider, slug="bay", **spot_fields):
    rider.put(f"/api/spot-alerts/{create_spot(app, slug, **spot_fields)}", json={"minKn": 18})


def run_check(app):
    """Run the jobs if they are due, and return every notification so far."""
    for job in JOBS:
        run_job_if_due(app, job)
    with open_transaction(app):
        return get_db().scalars(select(Notification)).all()


@pytest.mark.parametrize(
    ("wind_kn", "dir_deg", "expected_count"), [(18, 0, 1), (25, 340, 1), (25, 20, 1), (17.9, 0, 0), (25, 30, 0)]
)
def test_fires_at_the_threshold_within_a_north_sector(app, rider, wind_kn, dir_deg, expected_count):
    watch_spot(app, rider, idealDirsDeg=[0])
    store_uniform_wind(app, wind_kn, dir_deg)

    assert len(run_check(app)) == expected_count


@pytest.mark.parametrize("id_number", [1, 2**128 // 3 - 1, 2**128 // 3, 2**129 // 3 - 1, 2**129 // 3, 2**128 - 1])
def test_fires_once_for_a_user_at_the_edge_of_a_shard(app, id_number):
    watch_spot(app, create_rider(app, id=UUID(int=id_number)), idealDirsDeg=[])
    store_uniform_wind(app, 20)

    assert len(run_check(app)) == 1


@pytest.mark.parametrize(("now", "expected_count"), [("2027-01-15T12:00Z", 1), ("2026-07-15T12:00Z", 0)])
def test_fires_only_in_a_winter_open_period(app, rider, clock, now, expected_count):
    clock.move_to(now)
    watch_spot(app, rider, openPeriods=[{"fromMonth": 11, "toMonth": 3}])
    store_uniform_wind(app, 20)

    assert len(run_check(app)) == expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(24, 1), (25, 0)])
def test_never_fires_from_a_stale_run(app, rider, age_hours, expected_count):
    watch_spot(app, rider)
    store_uniform_wind(app, 20, run_at=START_AT - timedelta(hours=age_hours))

    assert len(run_check(app)) == expected_count


def test_fires_once_in_12_hours_even_if_the_bell_is_toggled(app, rider, clock):
    watch_spot(app, rider)
    store_uniform_wind(app, 20)
    run_check(app)
    rider.delete("/api/spot-alerts/bay")
    rider.put("/api/spot-alerts/bay", json={})

    clock.shift(timedelta(hours=11))
    assert len(run_check(app)) == 1
    clock.shift(timedelta(hours=1))
    assert len(run_check(app)) == 2


def test_alert_that_is_off_does_not_fire(app, rider):
    watch_spot(app, rider)
    store_uniform_wind(app, 20)
    rider.delete("/api/spot-alerts/bay")

    assert run_check(app) == []


def test_paused_alert_does_not_fire(app, clock):
    rider = create_rider(app, premium_until=START_AT + timedelta(minutes=30))
    for slug in "dcba":
        watch_spot(app, rider, slug)
        clock.shift(timedelta(minutes=9))
    store_uniform_wind(app, 20)

    assert {notification.link for notification in run_check(app)} == {"spots/d", "spots/c", "spots/b"}


def test_text_uses_the_riders_wind_unit(app):
    watch_spot(app, create_rider(app, units_water="kmh"))
    store_uniform_wind(app, 20)

    (notification,) = run_check(app)

    assert (notification.title, notification.body) == ("It's windy at Bay", "The forecast says 37 km/h E right now.")


def test_wind_above_the_ideal_range_is_a_warning(app, rider):
    watch_spot(app, rider)
    store_uniform_wind(app, 35)

    assert run_check(app)[0].title == "Strong wind at Bay"


@pytest.mark.parametrize(("time_zone", "is_silent"), [("Europe/Madrid", False), ("Australia/Sydney", True)])
def test_push_is_silent_during_the_riders_night(app, services, time_zone, is_silent):
    rider = create_rider(app, time_zone=time_zone)
    with open_transaction(app):
        register_push_device(login=rider.login, token="device")
    watch_spot(app, rider)
    store_uniform_wind(app, 20)

    run_check(app)
    deliver_outbox(app)

    assert [message.is_silent for message in services.push.messages] == [is_silent]


def test_the_inbox_marks_an_alert_of_the_riders_night_as_silent(app):
    rider = create_rider(app, time_zone="Australia/Sydney")
    watch_spot(app, rider)
    store_uniform_wind(app, 20)

    run_check(app)

    assert [item["isSilent"] for item in rider.get("/api/notifications").json["items"]] == [True]


def test_does_not_fire_without_a_forecast_at_a_spot_that_accepts_any_direction(app, rider):
    watch_spot(app, rider, idealDirsDeg=[])

    assert run_check(app) == []


def test_notifies_the_riders_of_every_batch(app, monkeypatch):
    monkeypatch.setattr("gustline.alerts.hourly_check.USER_BATCH_SIZE", 2)
    for slug in "abc":
        watch_spot(app, create_rider(app), slug)
    store_uniform_wind(app, 20)

    assert sorted(notification.link for notification in run_check(app)) == ["spots/a", "spots/b", "spots/c"]
