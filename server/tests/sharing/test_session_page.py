import json
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from gustline.sharing.palette import COLORS, SPEED_SHADES
from tests.support.riders import create_rider
from tests.support.sessions import create_session


def get_page(client, session, suffix=""):
    return client.get(f"/sessions/{session['id']}{suffix}")


@pytest.mark.parametrize("suffix", ["", "/card.png", "/trace.png"])
@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 200), ("followers", 404), ("private", 404)])
def test_only_a_public_session_has_a_page(client, rider, suffix, visibility, expected_status):
    assert get_page(client, create_session(rider, visibility=visibility), suffix).status_code == expected_status


@pytest.mark.parametrize(("sport_id", "expected"), [("kitesurf", "19.4 <small>kn"), ("running", "1:40 <small>min/km")])
def test_page_uses_the_owners_units_for_the_sport(app, client, sport_id, expected):
    session = create_session(create_rider(app, units_land="pace_km"), sportId=sport_id)

    assert expected in get_page(client, session).text


def test_title_stays_text(client, rider):
    session = create_session(rider, details={"title": '"><script>'})

    assert "<script>" not in get_page(client, session).text


def test_card_has_the_size_that_chat_apps_expect(client, rider):
    card = Image.open(BytesIO(get_page(client, create_session(rider), "/card.png").data))

    assert card.size == (1200, 630)


def test_run_that_stays_near_home_shows_no_trace(client, rider):
    session = create_session(rider, sportId="running", point_count=20)

    assert get_page(client, session, "/trace.png").status_code == 404


def test_manual_session_has_a_card(client, rider):
    assert get_page(client, create_session(rider, point_count=0), "/card.png").status_code == 200


def test_trace_across_the_antimeridian_fills_the_picture(client, rider):
    session = create_session(rider, preview=[[[179.99, -16.8, 17], [-179.99, -16.8, 17]]])

    picture = Image.open(BytesIO(get_page(client, session, "/trace.png").data))

    assert picture.getpixel((picture.width // 2, picture.height // 2)) == (0xBA, 0x22, 0x08)


def test_palette_equals_the_apps_tokens():
    tokens = json.loads((Path(__file__).parents[3] / "src/styles/tokens.json").read_text())

    assert COLORS.items() <= tokens["dark"].items()
    assert tokens["speedShades"] == SPEED_SHADES
