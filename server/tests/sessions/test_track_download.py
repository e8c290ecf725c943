import gevent

from gustline.sessions.schemas import TrackResponse
from tests.support.long_tracks import create_repeating_session
from tests.support.riders import create_rider
from tests.support.sessions import create_session


def download_track(rider, session_id):
    return rider.get(f"/api/sessions/{session_id}/track")


def test_track_has_the_exact_types_of_its_schema(rider):
    response = download_track(rider, create_session(rider, point_count=1001)["id"])

    assert (
        TrackResponse.model_validate_json(response.data, strict=True).model_dump(mode="json", by_alias=True)
        == response.json
    )


def test_track_that_is_masked_entirely_has_empty_columns(app, rider):
    session = create_session(rider, point_count=10, sportId="running")

    assert download_track(create_rider(app), session["id"]).json["points"]["lat"] == []


def test_event_loop_runs_while_a_track_is_read(rider, monkeypatch):
    session_id = create_repeating_session(rider, batch_count=2)
    monkeypatch.setattr("time.sleep", gevent.sleep)
    timer_greenlet = gevent.spawn_later(0, lambda: None)

    download_track(rider, session_id)

    assert timer_greenlet.ready()
