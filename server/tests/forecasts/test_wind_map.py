import json
from datetime import timedelta
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image, ImageColor

from gustline.forecasts.tiles import GridGeometry
from gustline.forecasts.wind_map import WIND_SCALE
from tests.support.clock import PREMIUM_UNTIL
from tests.support.forecasts import store_uniform_wind
from tests.support.riders import create_rider

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def premium_rider(app):
    return create_rider(app, premium_until=PREMIUM_UNTIL)


def request_wind_map(rider, west=-7, south=35, east=-5, north=37):
    query = {"west": west, "south": south, "east": east, "north": north, "at": "2026-07-16T14:00:00Z"}
    return rider.get("/api/wind-map", query_string=query)


def test_free_rider_is_refused(rider):
    response = request_wind_map(rider)

    assert (response.status_code, response.json["code"]) == (403, "premium_required")


@pytest.mark.parametrize(
    "bounds", [(-7, 35, -5, 37), (170, -20, 190, -10), (170, -20, -170, -10), (-400, -90, 400, 90)]
)
def test_arrows_cover_the_viewport(app, premium_rider, bounds):
    store_uniform_wind(app, 22, dir_deg=270)

    arrows = request_wind_map(premium_rider, *bounds).json["arrows"]

    assert 30 <= len(arrows) <= 200
    assert {(arrow["windKn"], arrow["dirDeg"]) for arrow in arrows} == {(22, 270)}


@pytest.mark.parametrize("bounds", [(0, 0, 0, 0), (-180, 89, 180, 90), (5, -90, 5, 90)])
def test_viewport_without_an_area_is_answered(app, premium_rider, bounds):
    store_uniform_wind(app, 22)

    assert premium_rider.get(request_wind_map(premium_rider, *bounds).json["imagePath"]).status_code == 200


def test_wide_viewport_reads_an_overview_with_the_same_wind(app, premium_rider):
    store_uniform_wind(app, 22, geometry=GridGeometry(-90, 0, 1, 1, 181, 360))

    assert {arrow["windKn"] for arrow in request_wind_map(premium_rider, -180, -80, 180, 80).json["arrows"]} == {22}


def test_image_has_the_legend_colour_and_is_transparent_without_data(app, premium_rider, client):
    store_uniform_wind(app, 22.5, geometry=GridGeometry(36, 353, 1, 1, 3, 3))

    image = Image.open(BytesIO(client.get(request_wind_map(premium_rider).json["imagePath"]).data))

    assert image.getpixel((0, 0)) == pytest.approx((*ImageColor.getrgb(WIND_SCALE[20]), 255), abs=1)
    assert image.getpixel((0, image.height - 1))[3] == 0


def test_image_link_expires(premium_rider, client, clock):
    image_path = request_wind_map(premium_rider).json["imagePath"]
    clock.shift(timedelta(hours=2))

    assert client.get(image_path).status_code == 404


def test_colours_match_the_apps_legend():
    tokens = json.loads((Path(__file__).parents[3] / "src" / "styles" / "tokens.json").read_text())

    assert {band["minKn"]: band["color"] for band in tokens["windScale"]} == WIND_SCALE
