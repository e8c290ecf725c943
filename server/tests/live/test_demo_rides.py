from datetime import timedelta

from dev.demo_live_rides import report_demo_rides
from gustline.database import open_transaction
from tests.support.riders import create_rider


def test_demo_rider_has_one_live_ride_when_the_next_begins(app, clock, rider):
    create_rider(app, email="tomas@example.com", default_visibility="public")
    clock.shift(timedelta(minutes=115))

    for _ in range(2):
        with open_transaction(app):
            report_demo_rides()
        clock.shift(timedelta(minutes=10))

    assert len(rider.get("/api/live/feed").json["items"]) == 1
