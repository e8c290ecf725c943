from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.forecasts.models import ForecastRun
from gustline.forecasts.storage import delete_unused_forecasts
from gustline.forecasts.suitability import is_daylight, is_direction_ideal
from gustline.forecasts.tiles import GridGeometry
from tests.support.clock import START_AT
from tests.support.forecasts import store_uniform_wind
from tests.support.riders import create_rider
from tests.support.spots import create_spot

pytestmark = pytest.mark.usefixtures("clock")

STRAIT_GRID = GridGeometry(south=35, west=353, lat_step=1, lon_step=1, row_count=3, column_count=3)


def get_wind_kn(rider, lat=36, lon=-5.6):
    return rider.get(f"/api/forecast?lat={lat}&lon={lon}").json["hours"][0]["windKn"]


@pytest.mark.parametrize(("dir_deg", "is_ideal"), [(0, True), (338, True), (22.5, True), (337, False), (180, False)])
def test_north_sector_wraps_around_zero(dir_deg, is_ideal):
    assert is_direction_ideal(dir_deg, [0]) is is_ideal


def test_spot_without_ideal_directions_accepts_any():
    assert is_direction_ideal(123, [])


def test_daylight_starts_at_sunrise():
    """On 21 June the sun rises over Greenwich at 03:43 UTC."""
    assert [is_daylight(51.48, 0, datetime(2026, 6, 21, 3, minute, tzinfo=UTC)) for minute in (41, 45)] == [False, True]


def test_finer_model_is_used_where_it_has_data(app, rider):
    store_uniform_wind(app, 25, geometry=STRAIT_GRID)
    store_uniform_wind(app, 10)

    assert (get_wind_kn(rider), get_wind_kn(rider, lat=50)) == (25, 10)


def test_fresh_model_is_preferred_to_a_stale_finer_one(app, rider):
    store_uniform_wind(app, 25, geometry=STRAIT_GRID, run_at=START_AT - timedelta(hours=25))
    store_uniform_wind(app, 10)

    assert get_wind_kn(rider) == 10


def test_local_forecast_has_the_dates_and_hours_of_the_riders_time_zone(app):
    store_uniform_wind(app, 20)
    rider = create_rider(app, time_zone="Pacific/Auckland")

    hour = rider.get("/api/forecast?lat=36&lon=-5.6").json["hours"][0]

    assert (hour["localDate"], hour["localHour"]) == ("2026-07-16", 0)


def test_stale_run_is_labelled(app, rider):
    store_uniform_wind(app, 20, run_at=START_AT - timedelta(hours=25))

    assert rider.get("/api/forecast?lat=36&lon=-5.6").json["sources"][0]["isStale"] is True


def test_replaced_run_still_supplies_the_earlier_hours_of_the_day(app, rider, clock):
    store_uniform_wind(app, 10, run_at=START_AT - timedelta(hours=18))
    store_uniform_wind(app, 20)
    clock.shift(timedelta(hours=1))
    with open_transaction(app):
        delete_unused_forecasts(get_now())

    hours = rider.get(f"/api/spots/{create_spot(app)}/forecast").json["hours"]

    assert hours[0]["at"] == "2026-07-14T22:00:00Z"
    assert [hour["windKn"] for hour in hours[:16]] == [10] * 14 + [20] * 2


def test_replaced_run_is_deleted_after_48_hours(app):
    store_uniform_wind(app, 10, run_at=START_AT - timedelta(hours=6))
    store_uniform_wind(app, 20)

    with open_transaction(app):
        delete_unused_forecasts(START_AT + timedelta(hours=49))
        assert get_db().scalar(select(func.count(ForecastRun.id))) == 1


def test_best_wind_counts_only_daylight_hours_that_suit_the_spot(app, rider):
    store_uniform_wind(app, 20, dir_deg=90)
    create_spot(app, "wrong-direction", idealDirsDeg=[270])
    create_spot(app, "too-strong", idealMaxKn=18)
    create_spot(app, "closed", openPeriods=[{"fromMonth": 12, "toMonth": 4}])
    create_spot(app, "good", lat=36.1)

    items = rider.get("/api/best-wind?lat=36&lon=-5.6").json["items"]

    assert items[0]["spot"]["id"] == "good"
    # The sun is up from about 07:15 to 21:40, and it is 14:00.
    assert [day["goodHourCount"] for day in items[0]["days"]] == [8, 14, 14]
    assert [item["goodHourCount"] for item in items[1:]] == [0, 0, 0]


def test_best_wind_includes_distant_spots_only_with_an_alert(app, rider):
    create_spot(app, "distant", lat=50)
    rider.put(f"/api/spot-alerts/{create_spot(app, 'watched', lat=51)}", json={})

    items = rider.get("/api/best-wind?lat=36&lon=-5.6").json["items"]

    assert [(item["spot"]["id"], item["hasAlert"]) for item in items] == [("watched", True)]


def test_best_wind_without_a_position_or_alerts_is_empty(app, rider):
    store_uniform_wind(app, 20)

    assert rider.get("/api/best-wind").json["items"] == []
