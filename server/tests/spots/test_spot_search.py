import pytest
import time_machine

from dev.demo_spots import seed_starter_spots
from gustline.database import open_transaction
from tests.support.spots import build_spot_entry, create_spot, create_spots


@pytest.fixture
def starter_spots(app):
    with open_transaction(app):
        seed_starter_spots()


def search_ids(rider, **query):
    return [spot["id"] for spot in rider.get("/api/spots", query_string=query).json["items"]]


@pytest.mark.parametrize(
    "text",
    ["Valdevaqueros", "valde", "VALDEVAQUEROS", "Valdevaqeros", "valdevaquéros", "andalucia", "tarfia", "Espagne"],
)
def test_search_tolerates_accents_case_and_typos(rider, starter_spots, text):
    assert "valdevaqueros" in search_ids(rider, text=text)


@pytest.mark.parametrize("text", ["%", "_", "\\", "zzzzqqq"])
def test_search_without_a_match_is_empty(rider, starter_spots, text):
    assert search_ids(rider, text=text) == []


def test_spots_are_listed_nearest_first_with_their_distance(rider, starter_spots):
    spots = rider.get("/api/spots?lat=36.03&lon=-5.6252&limit=2").json["items"]

    assert [(spot["id"], spot["distanceM"]) for spot in spots] == [
        ("los-lances", 0),
        ("balneario", pytest.approx(2700, abs=10)),
    ]


def test_distance_filter_reaches_across_the_antimeridian(app, rider):
    create_spot(app, "east", lat=-17, lon=-179.95)
    create_spot(app, "far", lat=-17, lon=178)

    assert search_ids(rider, lat=-17, lon=179.95, maxDistanceKm=20) == ["east"]


def test_filters_by_water_type_and_level(app, rider):
    create_spot(app, "lagoon", waterType="flat", level="beginner")
    create_spot(app, "reef", waterType="waves", level="expert")
    create_spot(app, "bay", waterType="chop", level="beginner")

    assert search_ids(rider, waterTypes="flat,waves", levels="beginner") == ["lagoon"]


@pytest.mark.parametrize(
    ("now", "is_open"),
    [
        ("2027-01-15T12:00Z", True),
        ("2026-07-15T12:00Z", False),
        ("2026-11-30T23:30Z", True),
        ("2027-04-30T22:30Z", False),
    ],
)
def test_winter_open_period_follows_the_spots_time_zone(app, rider, now, is_open):
    spot_id = create_spot(app, openPeriods=[{"fromMonth": 12, "toMonth": 4}])

    with time_machine.travel(now):
        assert (search_ids(rider, isOpenNow="true") == [spot_id]) is is_open
        assert rider.get(f"/api/spots/{spot_id}").json["isOpen"] is is_open


@pytest.mark.parametrize("east", [181, -179])
def test_viewport_spans_the_antimeridian(app, rider, east):
    create_spots(app, [build_spot_entry(slug, lat=0, lon=lon) for slug, lon in [("a", 179.5), ("b", -179.5), ("c", 0)]])

    markers = rider.get(f"/api/spot-markers?west=179&south=-1&east={east}&north=1").json

    assert {spot["id"] for spot in markers["spots"]} == {"a", "b"}


def test_crowded_viewport_is_grouped_and_accounts_for_every_spot(app, rider):
    crowd = [build_spot_entry(f"beach-{index}", lat=36 + index / 1000) for index in range(250)]
    create_spots(app, [*crowd, build_spot_entry("island", lat=-20, lon=57)])

    markers = rider.get("/api/spot-markers?west=-180&south=-85&east=180&north=85").json

    assert [spot["id"] for spot in markers["spots"]] == ["island"]
    assert [cluster["spotCount"] for cluster in markers["clusters"]] == [250]


def test_spot_detail_includes_its_tide_station(rider, starter_spots):
    spot = rider.get("/api/spots/los-lances").json

    assert (spot["countryName"], spot["tideStation"]["id"]) == ("Spain", "ticon/tarifa-tari-esp-ieo")


@pytest.mark.parametrize("spot_id", ["unknown", "%00"])
def test_unknown_spot_is_not_found(rider, spot_id):
    assert rider.get(f"/api/spots/{spot_id}").json["code"] == "spot_not_found"


@pytest.mark.parametrize(
    "path", ["spots?lat=91&lon=0", "spots?levels=pro", "spots?text=%00", "spot-markers?west=0&south=5&east=1&north=1"]
)
def test_invalid_query_is_refused(rider, path):
    assert rider.get(f"/api/{path}").status_code == 422


@pytest.mark.parametrize("max_sorted_match_count", [1, 100])
def test_text_matches_are_nearest_first_whether_few_or_many(app, rider, monkeypatch, max_sorted_match_count):
    monkeypatch.setattr("gustline.spots.search.MAX_SORTED_MATCH_COUNT", max_sorted_match_count)
    create_spots(app, [build_spot_entry(f"bay-{lat}", name="Windy Bay", lat=lat, lon=0) for lat in (10, 20, 30)])

    assert search_ids(rider, text="windy", lat=24, lon=0) == ["bay-20", "bay-30", "bay-10"]


@pytest.mark.parametrize(("lat", "lon"), [(5e-324, 0), (0, 5e-324), (90, 1e-310)])
def test_search_from_a_subnormal_coordinate_finds_a_spot(app, rider, lat, lon):
    spot_id = create_spot(app, lat=round(lat), lon=0)

    assert search_ids(rider, lat=lat, lon=lon) == [spot_id]
