import gzip

import pytest

# Tiles of zoom 12. The first has Valdevaqueros beach, with the sea to its south.
TARIFA = {"zoom": 12, "x": 1983, "y": 1607}
LAKE_GARDA = {"zoom": 12, "x": 2171, "y": 1459}
SAHARA = {"zoom": 12, "x": 2150, "y": 1780}


def build_tile_url(tile):
    return "/api/tiles/{zoom}/{x}/{y}.mvt".format(**tile)


def get_coastline(client, tile):
    return client.get("/api/tiles/coastline", query_string=tile).json


def is_inside(rings, x, y):
    winding_number = 0
    for ring in rings:
        vertices = list(zip(ring[::2], ring[1::2], strict=True))
        for (x0, y0), (x1, y1) in zip(vertices, vertices[1:] + vertices[:1], strict=True):
            if (y0 <= y) != (y1 <= y) and x < x0 + (y - y0) * (x1 - x0) / (y1 - y0):
                winding_number += 1 if y1 > y0 else -1
    return winding_number != 0


def test_tile_is_served_compressed_without_a_token(client):
    response = client.get(build_tile_url(TARIFA))

    assert response.headers["Content-Encoding"] == "gzip"
    assert b"earth" in gzip.decompress(response.data)


def test_tile_may_be_cached_for_a_week(client):
    assert client.get(build_tile_url(TARIFA)).headers["Cache-Control"] == "public, max-age=604800"


@pytest.mark.parametrize("tile", [SAHARA, {"zoom": 10**12, "x": 0, "y": 0}, {"zoom": 3, "x": 8, "y": 0}])
def test_tile_outside_the_archive_is_not_found(client, tile):
    assert client.get(build_tile_url(tile)).status_code == 404


def test_metadata_has_the_max_zoom_of_the_archive(client):
    assert client.get("/api/tiles/metadata").json == {"maxZoom": 13}


def test_coastline_separates_land_from_sea(client):
    land = get_coastline(client, TARIFA)["land"]

    assert is_inside(land, 4000, 100)
    assert not is_inside(land, 100, 4000)


def test_coastline_has_lakes(client):
    assert get_coastline(client, LAKE_GARDA)["lakes"]


def test_coastline_beyond_the_max_zoom_is_scaled_up(client):
    assert get_coastline(client, {"zoom": 15, "x": 1984 * 8 + 4, "y": 1607 * 8})["land"]


def test_coastline_far_from_detailed_tiles_is_not_covered(client):
    assert get_coastline(client, SAHARA) == {"isCovered": False, "land": [], "lakes": []}


def test_coastline_refuses_a_zoom_beyond_the_limit(client):
    assert client.get("/api/tiles/coastline?zoom=99&x=0&y=0").status_code == 422
