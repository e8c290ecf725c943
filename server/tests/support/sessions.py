"""Uploads sessions through the API, as the app does."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from gustline.database import get_db, open_transaction
from gustline.social.models import Block, Follow

START_AT = datetime(2026, 7, 15, 12, tzinfo=UTC)
START_LAT, START_LON = 36.03, -5.62
LAT_DEG_PER_METER = 1 / 111_195
STEP_M = 10


def build_points(point_count, *, start_at=START_AT, start_lat=START_LAT):
    """Return the columns of a ride due north at 10 m/s."""
    indexes = range(point_count)
    return {
        "segmentIndex": [0] * point_count,
        "t": [int(start_at.timestamp() + index) * 1000 for index in indexes],
        "lat": [round(start_lat + index * STEP_M * LAT_DEG_PER_METER, 7) for index in indexes],
        "lon": [START_LON] * point_count,
        "altM": [2.5] * point_count,
        "baroHpa": [None] * point_count,
        "speedMs": [10.0] * point_count,
        "accuracyM": [4.0] * point_count,
        "isLowQuality": [False] * point_count,
    }


def describe_track(points, *, start_at=START_AT, **fields):
    point_count = len(points["lat"])
    duration_sec = point_count or 3600
    end_at = start_at + timedelta(seconds=duration_sec)
    return {
        "trackId": str(uuid4()),
        "sportId": "kitesurf",
        "source": "gps" if point_count else "manual",
        "startAt": start_at.isoformat(),
        "endAt": end_at.isoformat(),
        "pointCount": point_count,
        "movingSec": duration_sec,
        "distanceM": duration_sec * STEP_M,
        "avgSpeedMs": 10,
        "maxSpeedMs": 10 if point_count else None,
        "elevGainM": 0,
        "jumpCount": 0,
        "bestJumpHeightM": None,
        "bestAirtimeSec": None,
        "speedRecordsMs": None,
        "bestEffortsSec": None,
        "segments": [{"startT": start_at.timestamp() * 1000, "endT": end_at.timestamp() * 1000}],
        "jumps": [],
        "preview": [[[lon, lat, 0] for lon, lat in zip(points["lon"], points["lat"], strict=True)][:600]],
        **fields,
    }


def upload_batches(rider, session_id, track_id, points):
    for batch_index, offset in enumerate(range(0, len(points["lat"]), 1000)):
        batch = {name: values[offset : offset + 1000] for name, values in points.items()}
        response = rider.put(f"/api/sessions/{session_id}/tracks/{track_id}/batches/{batch_index}", json=batch)
        assert response.status_code == 204, response.json


def upload_track(rider, session_id, *, point_count=200, start_at=START_AT, start_lat=START_LAT, **fields):
    """Upload a track's points, and return its description with the camelCase `fields` replaced."""
    points = build_points(point_count, start_at=start_at, start_lat=start_lat)
    track = describe_track(points, start_at=start_at, **fields)
    upload_batches(rider, session_id, track["trackId"], points)
    return track


def send_operation(rider, kind, session_id, **body):
    return rider.post(f"/api/sessions/{session_id}/{kind}", json={"operationId": str(uuid4()), **body})


def send_creation(rider, session_id, track, **details):
    details = {"title": "Levante", "visibility": "public", "timeZone": "Europe/Madrid", **details}
    return send_operation(rider, "create", session_id, track=track, **details)


def create_session(rider, *, details=None, visibility="public", **track_fields):
    """Return the session's JSON. `details` holds title, spotId and the like; the rest goes to `upload_track`."""
    session_id = uuid4()
    track = upload_track(rider, session_id, **track_fields)
    response = send_creation(rider, session_id, track, visibility=visibility, **details or {})
    assert response.status_code == 200, response.json
    return response.json["sessions"][0]


def update_session(rider, session, **changes):
    return send_operation(rider, "update", session["id"], baseRevision=session["revision"], **changes)


def delete_session(rider, session):
    spans = [[segment["startT"], segment["endT"]] for segment in session["segments"]]
    return send_operation(rider, "delete", session["id"], baseRevision=session["revision"], knownSpans=spans)


def merge_sessions(rider, earlier, later, **track_fields):
    point_count = earlier["pointCount"] + later["pointCount"]
    track_fields = {"sportId": earlier["sportId"], "endAt": later["endAt"], **track_fields}
    track = upload_track(rider, earlier["id"], point_count=point_count, **track_fields)
    other = {"otherSessionId": later["id"], "otherBaseRevision": later["revision"]}
    return send_operation(rider, "merge", earlier["id"], baseRevision=earlier["revision"], track=track, **other)


def split_session(rider, session, other_id):
    point_count = session["pointCount"] // 2
    return send_operation(
        rider,
        "split",
        session["id"],
        baseRevision=session["revision"],
        otherSessionId=other_id,
        track=upload_track(rider, session["id"], point_count=point_count),
        otherTrack=upload_track(rider, other_id, point_count=point_count, start_at=START_AT + timedelta(minutes=30)),
    )


def add_follow(follower, followee, *, is_approved=True):
    with open_transaction(follower.application):
        get_db().add(Follow(follower_id=follower.id, followee_id=followee.id, is_approved=is_approved))


def add_block(blocker, blocked):
    with open_transaction(blocker.application):
        get_db().add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
