from io import BytesIO

import pytest
from PIL import Image

from tests.support.live import SharedRide, create_token
from tests.support.riders import create_rider


@pytest.mark.parametrize("suffix", ["", "/state", "/card.png"])
def test_responses_are_not_stored_indexed_or_referred(client, ride, suffix):
    headers = client.get(f"/live/{ride.report().token}{suffix}").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_preview_has_the_name_and_sport_but_no_position(client, ride):
    html = client.get(f"/live/{ride.report().token}").text

    assert '<meta property="og:title" content="Test Rider · Kitesurf" />' in html
    assert "36.02" not in html


def test_card_does_not_depend_on_the_position(clock, client, ride):
    url = f"/live/{ride.report().token}/card.png"
    first_card = client.get(url).data
    clock.shift(10)

    ride.report(lat=50, lon=2)

    assert client.get(url).data == first_card
    assert Image.open(BytesIO(first_card)).size == (1200, 630)


def test_withdrawn_and_unknown_links_get_the_same_page(client, ride):
    ride.report().report(token=None)

    assert client.get(f"/live/{ride.token}").text == client.get(f"/live/{create_token()}").text


def test_rider_name_is_escaped(app, client):
    ride = SharedRide(create_rider(app, display_name='"><b>Sam')).report()

    assert "<b>" not in client.get(f"/live/{ride.token}").text


def test_page_follows_the_language_of_the_viewer(client, ride):
    html = client.get(f"/live/{ride.token}", headers={"Accept-Language": "fr-CH, fr;q=0.9"}).text

    assert '<html lang="fr">' in html


def test_token_stays_out_of_the_log(client, ride, caplog):
    caplog.set_level("INFO")

    client.get(f"/live/{ride.report().token}")

    assert "GET /live/<token> 200" in caplog.text
    assert ride.token not in caplog.text
