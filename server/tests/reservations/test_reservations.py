"""A rider who learns another rider's client-generated id cannot store anything under it."""

from datetime import timedelta
from uuid import uuid4

import pytest

from gustline.clock import get_now
from gustline.database import open_transaction
from gustline.live.jobs import purge_live_rides
from gustline.reservations.service import reserve_ids
from tests.support.comments import add_comment, list_comment_texts
from tests.support.live import SharedRide
from tests.support.media import encode_image, send_upload, upload_photo
from tests.support.messages import open_direct_conversation
from tests.support.races import send_during_transaction
from tests.support.riders import create_rider
from tests.support.safety import add_contact, send_sos
from tests.support.sessions import (
    build_points,
    create_session,
    delete_session,
    describe_track,
    send_creation,
    split_session,
    upload_batches,
    upload_track,
)


@pytest.fixture
def stranger(app):
    return create_rider(app)


def save_session(rider, session_id):
    return send_creation(rider, session_id, upload_track(rider, session_id))


def report_with_token(rider, token):
    ride = SharedRide(rider)
    return ride.send(ride.build_report(token=token))


def create_purged_ride(rider, clock):
    ride = SharedRide(rider).finish()
    clock.shift(timedelta(hours=13))
    with open_transaction(rider.application):
        purge_live_rides(get_now())
    return ride


def test_owner_uploads_a_photo_after_a_viewer_has_tried_its_id(rider, stranger):
    media_id = str(uuid4())
    create_session(rider, details={"photoIds": [media_id]})
    send_upload(stranger, encode_image(), media_id=media_id)

    assert send_upload(rider, encode_image(), media_id=media_id).status_code == 200


def test_upload_waits_for_a_concurrent_reservation_of_its_id(app, rider, stranger):
    media_id = uuid4()

    response = send_during_transaction(
        app,
        write_rows=lambda: reserve_ids(user_id=rider.id, ids=[media_id]),
        send_request=lambda: send_upload(stranger, encode_image(), media_id=media_id),
    )

    assert response.json["code"] == "media_not_yours"


def test_owner_saves_a_purged_live_ride_after_a_viewer_has_tried_its_id(rider, stranger, clock):
    ride = create_purged_ride(rider, clock)
    save_session(stranger, ride.session_id)

    assert save_session(rider, ride.session_id).status_code == 200


def test_id_of_a_deleted_session_cannot_be_reused(rider, stranger):
    session = create_session(rider)
    delete_session(rider, session)

    assert save_session(stranger, session["id"]).json["code"] == "session_exists"


def test_split_cannot_reuse_the_id_of_a_deleted_session(rider, stranger):
    session = create_session(rider)
    delete_session(rider, session)

    assert split_session(stranger, create_session(stranger), session["id"]).json["code"] == "session_exists"


def test_live_ride_cannot_use_the_id_of_a_saved_session(rider, stranger):
    report = SharedRide(stranger).build_report()

    assert stranger.put(f"/api/live/rides/{create_session(rider)['id']}", json=report).status_code == 404


def test_batches_under_another_riders_track_id_do_not_change_the_track(rider, stranger):
    session_id, points = uuid4(), build_points(10)
    track = describe_track(points)
    upload_batches(stranger, session_id, track["trackId"], build_points(10, start_lat=0))

    upload_batches(rider, session_id, track["trackId"], points)
    send_creation(rider, session_id, track)

    assert rider.get(f"/api/sessions/{session_id}/track").json["points"] == points


@pytest.mark.parametrize(
    "reveal_token",
    [
        lambda ride: ride.rider.post("/api/tracking-links", json={"token": ride.token}),
        lambda ride: send_sos(ride.rider, sessionId=str(ride.session_id), trackingToken=ride.token),
        lambda ride: ride.report().report(token=None),
    ],
    ids=["copied before the ride", "sent in an SOS", "switched off"],
)
def test_owner_binds_a_tracking_token_after_a_viewer_has_tried_it(rider, stranger, reveal_token):
    ride = SharedRide(rider)
    reveal_token(ride)
    report_with_token(stranger, ride.token)

    assert ride.send(ride.build_report()).status_code == 200


def test_expired_tracking_token_cannot_be_reused(rider, stranger, clock):
    assert report_with_token(stranger, create_purged_ride(rider, clock).token).json["code"] == "live_link_taken"


def test_sos_goes_out_without_a_link_that_another_rider_has_reserved(app, rider, stranger):
    contact, alert_id = create_rider(app), uuid4()
    add_contact(rider, contact)

    send_sos(rider, alert_id, sessionId=str(uuid4()), trackingToken=SharedRide(stranger).report().token)

    assert contact.get(f"/api/safety-alerts/{alert_id}").json["trackingUrl"] is None


def test_sos_id_cannot_be_reused(rider, stranger):
    alert_id = uuid4()
    send_sos(rider, alert_id)

    assert send_sos(stranger, alert_id).json["code"] == "sos_id_taken"


def test_message_id_cannot_be_reused(rider, stranger):
    path = f"/api/conversations/{open_direct_conversation(rider, stranger)}/messages/{uuid4()}"
    rider.put(path, json={"text": "Wind is up"})

    assert stranger.put(path, json={"text": "No wind"}).json["code"] == "message_id_taken"


def test_id_of_a_deleted_comment_cannot_be_reused(rider, stranger):
    session = create_session(rider)
    comment_id = add_comment(rider, session)
    rider.delete(f"/api/comments/{comment_id}")

    stranger.post(f"/api/sessions/{session['id']}/comments", json={"id": comment_id, "text": "Spam"})

    assert list_comment_texts(rider, session) == []


def test_reported_message_with_the_id_of_a_private_session_reveals_none_of_its_photos(app, rider, stranger, moderator):
    media_id, reporter = upload_photo(rider), create_rider(app)
    session = create_session(rider, visibility="private", details={"photoIds": [media_id]})
    conversation_id = open_direct_conversation(stranger, reporter)
    stranger.put(f"/api/conversations/{conversation_id}/messages/{session['id']}", json={"text": "Spam"})

    reporter.post("/api/reports", json={"itemType": "message", "itemId": session["id"], "reason": "spam"})

    assert moderator.get(f"/api/media/{media_id}").status_code == 404
