from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from gustline.clock import get_now
from gustline.sessions import changes
from gustline.sessions.point_encoding import COLUMN_NAMES, decode_points, encode_points
from tests.support.live import SharedRide
from tests.support.riders import create_rider
from tests.support.sessions import (
    build_points,
    create_session,
    delete_session,
    describe_track,
    send_creation,
    update_session,
    upload_batches,
    upload_track,
)


def pull_changes(rider, after=0):
    return rider.get(f"/api/session-changes?after={after}").json


@given(st.lists(st.none() | st.integers(-(10**8), 10**8), min_size=1, max_size=50))
def test_encoding_keeps_values_and_nulls(values):
    columns = dict.fromkeys(COLUMN_NAMES, values)

    assert decode_points(encode_points(columns)) == columns


def test_owner_downloads_the_points_that_were_uploaded(rider):
    session = create_session(rider, point_count=2500)

    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(2500)


def test_repeated_batches_add_no_points(rider):
    session = create_session(rider, point_count=1500)

    upload_batches(rider, session["id"], session["trackId"], build_points(1500))

    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(1500)


def test_batch_beyond_the_end_of_a_confirmed_track_is_not_served(rider):
    session = create_session(rider, point_count=1000)

    upload_batches(rider, session["id"], session["trackId"], build_points(1500))

    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(1000)


def test_session_with_a_missing_batch_is_refused(rider):
    session_id, track = uuid4(), describe_track(build_points(1500))
    upload_batches(rider, session_id, track["trackId"], build_points(1000))

    response = send_creation(rider, session_id, track)

    assert (response.status_code, response.json["code"]) == (409, "track_incomplete")
    assert pull_changes(rider)["sessions"] == []


def test_previous_track_stays_until_the_new_one_is_complete(rider):
    session = create_session(rider)

    update_session(rider, session, baseTrackId=session["trackId"], track=describe_track(build_points(100)))

    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(200)


def test_repeated_operation_does_not_overwrite_a_later_edit(rider):
    session, operation_id = create_session(rider), str(uuid4())
    renamed = update_session(rider, session, operationId=operation_id, title="First").json["sessions"][0]
    update_session(rider, renamed, title="Second")

    response = update_session(rider, session, operationId=operation_id, title="First")

    assert response.json["sessions"][0]["title"] == "Second"


def test_late_upload_does_not_restore_a_deleted_session(rider):
    session = create_session(rider)
    delete_session(rider, session)

    response = send_creation(rider, session["id"], upload_track(rider, session["id"]))

    assert response.json == {"isUndone": False, "sessions": [], "deletedIds": [session["id"]]}


def test_unknown_spot_does_not_block_an_upload(rider):
    assert create_session(rider, details={"spotId": "nowhere", "spotName": "Nowhere"})["spotName"] == "Nowhere"


def test_session_from_a_clock_that_runs_ahead_is_accepted(rider):
    assert create_session(rider, start_at=get_now() + timedelta(days=2))["pointCount"] == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"sportId": "quidditch"},
        {"distanceM": -1},
        {"endAt": "2020-01-01T00:00:00Z"},
        {"startAt": "0001-01-01T00:00:00+14:00"},
        {"movingSec": 0},
        {"segments": [{"startT": 0, "endT": 1, "manualDistanceM": 1_000_001}]},
        {"preview": [[[0, 91, 0]]]},
    ],
)
def test_track_out_of_range_is_refused(rider, fields):
    assert send_creation(rider, uuid4(), describe_track(build_points(0), **fields)).status_code == 422


@pytest.mark.parametrize("batch", [build_points(0), build_points(1001), {**build_points(2), "t": [0]}])
def test_malformed_batch_is_refused(rider, batch):
    assert rider.put(f"/api/sessions/{uuid4()}/tracks/{uuid4()}/batches/0", json=batch).status_code == 422


def test_another_rider_cannot_change_a_session(app, rider):
    session, stranger = create_session(rider), create_rider(app)

    send_creation(stranger, session["id"], upload_track(stranger, session["id"]))
    update_session(stranger, session, title="Mine", visibility="private")
    delete_session(stranger, session)

    assert pull_changes(rider)["sessions"] == [session]
    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(200)


def test_session_with_an_unknown_time_zone_is_stored_in_utc(rider):
    assert create_session(rider, details={"timeZone": "GMT+02:00"})["timeZone"] == "UTC"


def test_operation_tells_the_other_devices_of_the_owner(rider, socket_server):
    socket = socket_server.connect(rider)

    create_session(rider)

    assert socket.receive_payload("sessions.changed") == {}


def test_pull_returns_only_later_changes_and_deletions(rider):
    _, renamed, deleted = (create_session(rider) for _ in range(3))
    change_number = pull_changes(rider)["changeNumber"]
    update_session(rider, renamed, title="Poniente")
    delete_session(rider, deleted)

    page = pull_changes(rider, change_number)

    assert [session["title"] for session in page["sessions"]] == ["Poniente"]
    assert page["deletedIds"] == [deleted["id"]]


def test_pull_continues_on_the_next_page(rider, monkeypatch):
    monkeypatch.setattr(changes, "CHANGES_PER_PAGE", 2)
    sessions = [create_session(rider) for _ in range(3)]

    first_page = pull_changes(rider)
    second_page = pull_changes(rider, first_page["changeNumber"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["sessions"] + second_page["sessions"] == sessions


def test_viewer_of_a_live_ride_cannot_take_its_session_id(app, rider):
    session_id, viewer = SharedRide(rider).report().session_id, create_rider(app)
    send_creation(viewer, session_id, upload_track(viewer, session_id))

    assert send_creation(rider, session_id, upload_track(rider, session_id)).status_code == 200


def test_update_cannot_exceed_the_photo_limit(rider):
    session = create_session(rider, details={"photoIds": [str(uuid4()) for _ in range(100)]})

    assert update_session(rider, session, addedPhotoIds=[str(uuid4())]).json["code"] == "too_many_photos"
