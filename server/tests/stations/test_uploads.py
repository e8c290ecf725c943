import re
from datetime import timedelta

import pytest

pytestmark = pytest.mark.usefixtures("clock")

FIELDS = {
    "dateutc": "2026-07-15 11:55:00",
    "winddir": "95",
    "windspeedmph": "20.7",
    "windgustmph": "28.8",
    "tempf": "68.0",
}
EXPECTED_READING = {
    "measuredAt": "2026-07-15T11:55:00Z",
    "windKn": 18.0,
    "averageKn": 18.0,
    "gustKn": 25.0,
    "dirDeg": 95,
    "tempC": 20.0,
}


@pytest.fixture
def credentials(app):
    arguments = ["stations", "add", "Harbour", "--lat", "36", "--lon", "-5.6", "--altitude", "12"]
    output = app.test_cli_runner().invoke(args=arguments).output
    return {"ID": re.search(r"Station ID: (\w+)", output)[1], "PASSWORD": re.search(r"Key: (\w+)", output)[1]}


@pytest.fixture
def upload(client, credentials):
    return lambda **fields: client.get("/weatherstation/updateweatherstation.php", query_string=credentials | fields)


def get_latest_reading(rider):
    return rider.get("/api/stations/nearby?lat=36&lon=-5.6").json["items"][0]["latest"]


def test_weather_underground_upload_is_converted_to_knots_and_celsius(rider, upload):
    response = upload(**FIELDS, action="updateraw", humidity="-9999")

    assert response.text.strip() == "success"
    assert get_latest_reading(rider) == EXPECTED_READING


def test_ecowitt_upload_ignores_the_daily_gust_and_the_indoor_temperature(rider, client, credentials):
    form = {**FIELDS, "PASSKEY": "00112233", "maxdailygust": "33.1", "tempinf": "75.2"}

    assert client.post(f"/ingest/ecowitt/{credentials['PASSWORD']}", data=form).text == "OK"
    assert get_latest_reading(rider) == EXPECTED_READING


def test_averaged_wind_is_preferred(rider, upload):
    upload(**FIELDS, windspdmph_avg2m="11.5", winddir_avg2m="360")

    assert get_latest_reading(rider).items() >= {"windKn": 10.0, "dirDeg": 0}.items()


def test_wind_and_temperature_from_separate_requests_are_combined(rider, upload):
    upload(dateutc="2026-7-15 11:54:15", tempf="68")
    upload(**{**FIELDS, "tempf": "-9999"})

    assert get_latest_reading(rider) == EXPECTED_READING


@pytest.mark.parametrize("value", ["-9999", "", "--", "nan"])
def test_missing_wind_is_not_stored_as_calm(rider, upload, value):
    upload(**{**FIELDS, "windspeedmph": value})

    assert get_latest_reading(rider) is None


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("windspeedmph", "900"),
        ("windgustmph", "inf"),
        ("winddir", "-5"),
        ("dateutc", "yesterday"),
        ("dateutc", "2026-07-15 14:00:00"),
        ("dateutc", "2000-01-01 00:00:00"),
    ],
)
def test_bad_reading_is_refused_by_name_and_leaves_the_stored_one(rider, upload, name, value):
    upload(**FIELDS)

    response = upload(**{**FIELDS, "windspeedmph": "5", name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])
    assert get_latest_reading(rider) == EXPECTED_READING


@pytest.mark.parametrize("wrong_field", [{"PASSWORD": "guess"}, {"ID": "OTHER"}])
def test_wrong_credentials_are_refused(upload, wrong_field):
    assert upload(**FIELDS, **wrong_field).status_code == 401


def test_time_now_is_the_time_of_arrival(rider, upload, clock):
    clock.shift(timedelta(minutes=3))
    upload(**{**FIELDS, "dateutc": "now"})

    assert get_latest_reading(rider)["measuredAt"] == "2026-07-15T12:03:00Z"


def test_removing_a_station_revokes_its_key(app, upload, credentials):
    app.test_cli_runner().invoke(args=["stations", "remove", credentials["ID"]])

    assert upload(**FIELDS).status_code == 401
