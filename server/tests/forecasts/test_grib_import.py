from datetime import timedelta

import eccodes
import numpy as np
import pytest

from tests.support.clock import START_AT

pytestmark = pytest.mark.usefixtures("clock")

# Category, number and height above ground.
PARAMETERS = {"u": (2, 2, 10), "v": (2, 3, 10), "gust": (2, 22, 10), "temperature": (0, 0, 2), "u100": (2, 2, 100)}
GLOBAL_LATS, GLOBAL_LONS = np.arange(90, -91, -10.0), np.arange(0, 360, 10.0)


def build_message(name, values, *, step_hours=0, run_at=START_AT, lats=GLOBAL_LATS, lons=GLOBAL_LONS):
    """`values` is a number, or a function of latitude and longitude arrays. NaN masks a point."""
    category, number, level = PARAMETERS[name]
    lon_grid, lat_grid = np.meshgrid(lons, lats)
    grid = values(lat_grid, lon_grid) if callable(values) else np.full(lat_grid.shape, float(values))
    message = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    keys = {
        "centre": 7,
        "dataDate": int(f"{run_at:%Y%m%d}"),
        "dataTime": run_at.hour * 100,
        "forecastTime": step_hours,
        "parameterCategory": category,
        "parameterNumber": number,
        "typeOfLevel": "heightAboveGround",
        "level": level,
        "Ni": len(lons),
        "Nj": len(lats),
        "jScansPositively": int(lats[1] > lats[0]),
        "latitudeOfFirstGridPointInDegrees": float(lats[0]),
        "latitudeOfLastGridPointInDegrees": float(lats[-1]),
        "longitudeOfFirstGridPointInDegrees": float(lons[0] % 360),
        "longitudeOfLastGridPointInDegrees": float(lons[-1] % 360),
        "iDirectionIncrementInDegrees": float(lons[1] - lons[0]),
        "jDirectionIncrementInDegrees": float(abs(lats[1] - lats[0])),
        "bitmapPresent": 1,
        "bitsPerValue": 24,
    }
    for key, value in keys.items():
        eccodes.codes_set(message, key, value)
    eccodes.codes_set_values(message, np.nan_to_num(grid, nan=9999).ravel())
    content = eccodes.codes_get_message(message)
    eccodes.codes_release(message)
    return content


def claim_grid_size(content, *, column_count, row_count):
    """Return the message with another Ni and Nj in its header, and its few values unchanged."""
    message = eccodes.codes_new_from_message(content)
    eccodes.codes_set(message, "Ni", column_count)
    eccodes.codes_set(message, "Nj", row_count)
    changed_content = eccodes.codes_get_message(message)
    eccodes.codes_release(message)
    return changed_content


def build_wind(u, v=0, **options):
    return build_message("u", u, **options) + build_message("v", v, **options)


@pytest.fixture
def import_files(app, tmp_path):
    def run_import(*contents):
        paths = [tmp_path / f"file{index}.grib2" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["forecasts", "import", *map(str, paths)])

    return run_import


def get_hours(rider, lat=36, lon=-5.6):
    return rider.get(f"/api/forecast?lat={lat}&lon={lon}").json["hours"]


def test_fields_in_separate_files_become_knots_degrees_and_celsius(rider, import_files):
    import_files(*(build_message(*field) for field in [("u", -3), ("v", -4), ("gust", 10), ("temperature", 293.15)]))

    forecast = rider.get("/api/forecast?lat=36&lon=-5.6").json

    assert forecast["sources"] == [{"name": "NOAA/NCEP", "runAt": "2026-07-15T12:00:00Z", "isStale": False}]
    hour_fields = {"at": "2026-07-15T12:00:00Z", "localDate": "2026-07-15", "localHour": 12, "isDaylight": True}
    assert forecast["hours"] == [{**hour_fields, "windKn": 9.7, "dirDeg": 37, "gustKn": 19.4, "tempC": 20}]


@pytest.mark.parametrize(
    "grid",
    [
        {},
        {"lons": np.arange(-180, 180, 10.0)},
        {"lons": np.arange(0, 361, 10.0)},
        {"lats": np.arange(30, 61, 1.0), "lons": np.arange(-23.5, 20, 0.5)},
    ],
    ids=["from Greenwich", "from the antimeridian", "repeated last column", "regional, south to north"],
)
def test_position_is_interpolated_on_each_grid_layout(rider, import_files, grid):
    import_files(build_wind(lambda lat, lon: lat / 10 + ((lon + 180) % 360 - 180) / 10, **grid))

    # 3.6 - 0.56 m/s
    assert get_hours(rider)[0]["windKn"] == 5.9


@pytest.mark.parametrize("lon", [175, -175])
def test_interpolation_crosses_the_antimeridian(rider, import_files, lon):
    import_files(build_wind(lambda _, lon: np.where(lon == -180, 10.0, 0), lons=np.arange(-180, 180, 10.0)))

    assert get_hours(rider, lon=lon)[0]["windKn"] == 9.7


def test_wind_turning_through_north_is_interpolated_as_a_vector(rider, import_files):
    import_files(build_wind(2, -10), build_wind(-2, -10, step_hours=2))

    assert [hour["dirDeg"] for hour in get_hours(rider)] == [349, 0, 11]


def test_message_that_packs_u_and_v_together_is_read_in_full(rider, import_files):
    u_message, v_message = build_message("u", -3), build_message("v", -4)
    # Sections 0 to 3 describe the run and the grid. A second field repeats only the sections that follow.
    offset = 16
    while v_message[offset + 4] < 4:
        offset += int.from_bytes(v_message[offset : offset + 4])
    body = u_message[16:-4] + v_message[offset:]

    import_files(u_message[:8] + (16 + len(body)).to_bytes(8) + body)

    assert get_hours(rider)[0]["windKn"] == 9.7


def test_masked_area_has_no_forecast(rider, import_files):
    import_files(build_wind(lambda lat, _: np.where(lat > 0, np.nan, 5)))

    assert get_hours(rider) == []


def test_position_outside_a_regional_grid_has_no_forecast(rider, import_files):
    import_files(build_wind(5, lats=np.arange(30, 41.0), lons=np.arange(0, 11.0)))

    assert get_hours(rider) == []


def test_wind_at_other_heights_is_ignored(rider, import_files):
    import_files(build_wind(5) + build_message("u100", 30))

    assert get_hours(rider)[0]["windKn"] == 9.7


def test_gust_is_never_below_the_mean_wind(rider, import_files):
    import_files(build_wind(5) + build_message("gust", 4))

    assert get_hours(rider)[0]["gustKn"] == 9.7


def test_newer_run_replaces_every_step_of_the_previous_one(rider, import_files):
    earlier = START_AT - timedelta(hours=6)
    import_files(build_wind(5, run_at=earlier, step_hours=6), build_wind(5, run_at=earlier, step_hours=12))

    import_files(build_wind(10))

    assert [hour["windKn"] for hour in get_hours(rider)] == [19.4]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "file1.grib2: no uncompressed GRIB2 message"),
        (b"<html>404</html>", "file1.grib2: no uncompressed GRIB2 message"),
        (build_wind(7, step_hours=3)[:-20], "file1.grib2: truncated"),
        (build_message("u", 7, step_hours=3), "file1.grib2: no file has the v wind component"),
        (build_wind(500, step_hours=3), "file1.grib2: u has values beyond"),
        (build_wind(7, run_at=START_AT + timedelta(hours=6)), "file1.grib2: its run time differs"),
        (claim_grid_size(build_message("u", 7), column_count=6001, row_count=5000), "the grid is 6001 x 5000"),
    ],
    ids=["empty", "web page", "truncated", "missing component", "wrong unit", "two runs", "too many points"],
)
def test_bad_file_is_refused_by_name_and_leaves_the_stored_run(rider, import_files, content, expected_message):
    import_files(build_wind(5))

    result = import_files(build_wind(10), content)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert get_hours(rider)[0]["windKn"] == 9.7


def test_older_run_is_refused(import_files):
    import_files(build_wind(5))

    assert "older than the stored run" in import_files(build_wind(7, run_at=START_AT - timedelta(hours=6))).output
