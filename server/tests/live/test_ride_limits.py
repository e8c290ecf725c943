import pytest

from tests.support.live import SharedRide
from tests.support.riders import create_rider


@pytest.mark.parametrize(
    ("url", "expected_count"),
    [("/api/live/feed?scope=everyone", 10), ("/api/live/map?west=-6&south=35&east=-5&north=37", 200)],
)
def test_list_of_live_rides_stops_at_its_limit(app, rider, url, expected_count):
    for _ in range(expected_count + 1):
        SharedRide(create_rider(app, default_visibility="public")).report()

    assert len(rider.get(url).json["items"]) == expected_count


def test_ride_past_the_limit_of_unexpired_rides_is_refused(rider, monkeypatch):
    monkeypatch.setattr("gustline.live.reports.MAX_UNEXPIRED_RIDE_COUNT", 1)
    SharedRide(rider).report()
    ride = SharedRide(rider)

    assert ride.send(ride.build_report()).status_code == 429
