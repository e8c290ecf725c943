from datetime import timedelta

import pytest

from gustline.clock import get_now
from gustline.database import open_transaction
from gustline.stations.ingest import delete_expired_readings
from tests.support.forecasts import store_uniform_wind
from tests.support.sessions import create_session, update_session, upload_track
from tests.support.spots import create_spot
from tests.support.stations import add_reading, create_station

pytestmark = pytest.mark.usefixtures("clock")

FORECAST_WIND = {"windKn": 16, "gustKn": 24, "dirDeg": 90, "source": "Test model"}


@pytest.fixture(autouse=True)
def forecast(app, clock):
    store_uniform_wind(app, 16)


def test_nearby_station_is_preferred_to_the_forecast(app, rider):
    add_reading(app, create_station(app), wind_kn=22, gust_kn=28, dir_deg=100)

    assert create_session(rider)["wind"] == {"windKn": 22, "gustKn": 28, "dirDeg": 100, "source": "Harbour"}


@pytest.mark.parametrize(("lat", "age_minutes"), [(36.3, 0), (36.01, 60)], ids=["too far", "before the session"])
def test_forecast_is_used_without_a_suitable_reading(app, rider, lat, age_minutes):
    add_reading(app, create_station(app, lat=lat), age_minutes=age_minutes)

    assert create_session(rider)["wind"] == FORECAST_WIND


def test_manual_session_gets_the_wind_once_it_has_a_spot(app, rider):
    session = create_session(rider, point_count=0)
    assert session["wind"] is None

    response = update_session(rider, session, spot={"spotId": create_spot(app), "spotName": "Test Beach"})

    assert response.json["sessions"][0]["wind"] == FORECAST_WIND


def test_other_sports_get_no_wind(rider):
    assert create_session(rider, sportId="running")["wind"] is None


def test_wind_survives_an_edit_after_the_readings_have_gone(app, rider, clock):
    add_reading(app, create_station(app), wind_kn=22)
    session = create_session(rider)
    clock.shift(timedelta(days=3))
    with open_transaction(app):
        delete_expired_readings(get_now())

    response = update_session(rider, session, baseTrackId=session["trackId"], track=upload_track(rider, session["id"]))

    assert response.json["sessions"][0]["wind"]["windKn"] == 22
