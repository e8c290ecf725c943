import pytest
from sqlalchemy import select

from gustline.database import get_db, open_transaction
from gustline.stations.ingest import delete_expired_readings
from gustline.stations.models import StationReading
from tests.support.clock import PREMIUM_UNTIL, START_AT
from tests.support.riders import create_rider
from tests.support.stations import add_reading, create_station

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def station_id(app):
    return create_station(app)


def add_reading_per_age(app, station_id, ages_hours):
    for age_hours in ages_hours:
        add_reading(app, station_id, age_minutes=age_hours * 60, wind_kn=age_hours)


@pytest.mark.parametrize(("premium_until", "expected_ages"), [(None, [23]), (PREMIUM_UNTIL, [47, 25, 23])])
def test_history_covers_24_hours_or_48_with_premium(app, station_id, premium_until, expected_ages):
    add_reading_per_age(app, station_id, [49, 47, 25, 23])

    history = create_rider(app, premium_until=premium_until).get(f"/api/stations/{station_id}").json["history"]

    assert [reading["windKn"] for reading in history] == expected_ages


def test_readings_are_deleted_after_48_hours(app, station_id):
    add_reading_per_age(app, station_id, [49, 47])

    with open_transaction(app):
        delete_expired_readings(START_AT)
        assert get_db().scalars(select(StationReading.wind_kn)).all() == [47]


def test_history_averages_directions_across_north(app, rider, station_id):
    add_reading(app, station_id, age_minutes=4, dir_deg=350, gust_kn=30)
    add_reading(app, station_id, age_minutes=2, dir_deg=10, gust_kn=25)

    (reading,) = rider.get(f"/api/stations/{station_id}").json["history"]

    assert (reading["dirDeg"], reading["windKn"], reading["gustKn"]) == (0, 20, 30)


def test_viewport_across_the_antimeridian_lists_the_ten_minute_average(app, rider, station_id):
    fiji_id = create_station(app, lat=-17, lon=-179.5)
    for age_minutes, wind_kn in [(30, 40), (5, 10), (0, 20)]:
        add_reading(app, fiji_id, age_minutes=age_minutes, wind_kn=wind_kn)

    (station,) = rider.get("/api/stations?west=179&south=-18&east=181&north=-16").json["items"]

    assert (station["latest"]["averageKn"], station["latest"]["windKn"]) == (15, 20)


def test_nearby_stations_are_listed_nearest_first_within_50_km(app, rider):
    for name, lat in [("second", 36.2), ("too far", 36.5), ("first", 36.1)]:
        create_station(app, name=name, lat=lat)

    stations = rider.get("/api/stations/nearby?lat=36&lon=-5.6").json["items"]

    assert [station["name"] for station in stations] == ["first", "second"]
