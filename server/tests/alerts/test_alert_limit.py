from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest

from tests.support.clock import PREMIUM_UNTIL
from tests.support.riders import create_rider
from tests.support.spots import build_spot_entry, create_spots

SPOT_IDS = [f"spot-{index}" for index in range(8)]


@pytest.fixture(autouse=True)
def spots(app):
    create_spots(app, [build_spot_entry(spot_id) for spot_id in SPOT_IDS])


def set_alerts(rider, spot_ids, **body):
    return [rider.put(f"/api/spot-alerts/{spot_id}", json=body) for spot_id in spot_ids][-1]


def test_threshold_defaults_to_the_spots_ideal_minimum(rider):
    assert set_alerts(rider, ["spot-0"]).json["items"][0]["minKn"] == 15


def test_fourth_alert_needs_premium(rider):
    response = set_alerts(rider, SPOT_IDS[:4])

    assert (response.status_code, response.json["code"]) == (403, "premium_required")


def test_threshold_can_change_at_the_limit(rider):
    set_alerts(rider, SPOT_IDS[:3])

    assert set_alerts(rider, ["spot-0"], minKn=22).json["items"][0]["minKn"] == 22


def test_switching_an_alert_off_frees_its_slot(rider):
    set_alerts(rider, SPOT_IDS[:3])
    rider.delete("/api/spot-alerts/spot-0")

    assert set_alerts(rider, ["spot-3"]).status_code == 200
    assert set_alerts(rider, ["spot-0"]).status_code == 403


def test_simultaneous_requests_cannot_exceed_the_limit(app, rider):
    headers = {"Authorization": f"Bearer {rider.issue_token()}"}
    barrier = Barrier(len(SPOT_IDS))

    def set_alert(spot_id):
        barrier.wait()
        return app.test_client().put(f"/api/spot-alerts/{spot_id}", json={}, headers=headers).status_code

    with ThreadPoolExecutor(len(SPOT_IDS)) as executor:
        assert sorted(executor.map(set_alert, SPOT_IDS)) == [200] * 3 + [403] * 5


def test_lapse_pauses_all_but_the_three_oldest_alerts(app, clock):
    rider = create_rider(app, premium_until=PREMIUM_UNTIL)
    for spot_id in reversed(SPOT_IDS[:4]):
        set_alerts(rider, [spot_id])
        clock.shift(timedelta(days=9))

    items = rider.get("/api/spot-alerts").json["items"]

    assert [item["spot"]["id"] for item in items if item["isPaused"]] == ["spot-0"]
