import json

import pytest

from tests.support.spots import build_spot_entry, create_spot


@pytest.fixture
def import_file(app, tmp_path):
    def run_import(content):
        path = tmp_path / "guide.json"
        path.write_bytes(content if isinstance(content, bytes) else json.dumps(content).encode())
        return app.test_cli_runner().invoke(args=["spots", "import", str(path)])

    return run_import


def list_names(rider):
    return [spot["name"] for spot in rider.get("/api/spots").json["items"]]


def test_import_updates_the_spot_with_the_same_slug(app, rider, import_file):
    create_spot(app, "bay", name="Old name")

    import_file([build_spot_entry("bay", name="New name")])

    assert list_names(rider) == ["New name"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_import_reads_files_with_a_byte_order_mark(rider, import_file, encoding):
    import_file(json.dumps([build_spot_entry(name="Hyères")], ensure_ascii=False).encode(encoding))

    assert list_names(rider) == ["Hyères"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"[{", "guide.json: not a JSON file"),
        ({}, "guide.json: the top-level value must be a list"),
        ([build_spot_entry("new"), build_spot_entry(lat=95)], "guide.json: entry 2: lat"),
        ([build_spot_entry(timeZone="Mars/Olympus")], "guide.json: entry 1: timeZone"),
        ([build_spot_entry("new"), build_spot_entry("new")], "new is listed twice"),
        ([build_spot_entry(tideStationId="absent")], "tideStationId absent is unknown"),
    ],
)
def test_bad_file_is_refused_by_name_and_changes_nothing(app, rider, import_file, content, expected_message):
    create_spot(app, name="Stored")

    result = import_file(content)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert list_names(rider) == ["Stored"]
