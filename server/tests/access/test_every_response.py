"""Reads every GET operation of the OpenAPI file, so that a new route cannot leak a rider unnoticed."""

import re
from uuid import uuid4

import pytest

from tests.support.comments import add_comment
from tests.support.live import SharedRide
from tests.support.media import upload_photo
from tests.support.messages import create_group, open_direct_conversation, send_message
from tests.support.riders import create_rider
from tests.support.safety import add_contact
from tests.support.sessions import create_session
from tests.support.spots import create_spot
from tests.support.viewers import VIEWER_ROLES, create_viewer

NAME = "Marked Name"
SHARED_TEXTS = [NAME, "marked title", "marked comment", "marked review", "marked direct", "marked group"]
PRIVATE_TEXTS = ["marked@example.com", "Marked Home", "12.345678", "+34600112233", "marked private title"]
QUERY_STRINGS = ["", "scope=everyone&query=Marked&spotId=test-beach&west=-180&east=180&south=-90&north=90"]


@pytest.fixture
def owner(app):
    home = {"home_name": "Marked Home", "home_lat": 12.345678, "home_lon": 12.345678}
    return create_rider(app, display_name=NAME, email="marked@example.com", default_visibility="public", **home)


def create_records(owner, viewer):
    """Give `owner` one record of each kind, shared with `viewer` where it can be. Return ids by parameter name."""
    photo_id, spot_id, alert_id = upload_photo(owner), create_spot(owner.application), uuid4()
    session = create_session(owner, point_count=2, details={"title": "marked title", "photoIds": [photo_id]})
    private_session = create_session(owner, visibility="private", details={"title": "marked private title"})
    third_session = create_session(create_rider(owner.application), point_count=2)
    add_comment(owner, third_session, "marked comment")
    owner.put(f"/api/spots/{spot_id}/reviews/mine", json={"rating": 5, "text": "marked review"})
    owner.put(f"/api/emergency-contacts/{uuid4()}", json={"name": "Sister", "phoneNumber": "+34600112233"})
    return {
        "alert_id": [alert_id],
        "conversation_id": [],
        "media_id": [photo_id],
        "rider_id": [owner.id, viewer.id],
        "session_id": [
            session["id"],
            private_session["id"],
            third_session["id"],
            SharedRide(owner).report().session_id,
        ],
        "spot_id": [spot_id],
        "station_id": [],
    }


def connect_riders(owner, viewer, ids_by_name):
    direct_id, group_id = open_direct_conversation(owner, viewer), create_group(owner, viewer)
    ids_by_name["conversation_id"] = [direct_id, group_id]
    send_message(owner, direct_id, "marked direct")
    send_message(owner, group_id, "marked group")
    owner.put(f"/api/follows/{viewer.id}")
    viewer.put(f"/api/follows/{owner.id}")
    owner.put(f"/api/sessions/{create_session(viewer, point_count=2)['id']}/like")
    add_contact(owner, viewer)
    owner.put(f"/api/sos/{ids_by_name['alert_id'][0]}", json={"occurredT": 0})


def find_texts(viewer, ids_by_name, texts, *, skipped_path=None):
    """Return those of `texts` that any response to `viewer` holds."""
    urls = []
    for path, path_item in viewer.application.spec["paths"].items():
        if "get" in path_item and path != skipped_path:
            parameter = re.search(r"\{(\w+)\}", path)
            paths = [path.replace(parameter[0], str(id_)) for id_ in ids_by_name[parameter[1]]] if parameter else [path]
            urls += [f"{path}?{query_string}" for path in paths for query_string in QUERY_STRINGS]
    content = "".join(viewer.get(url).text for url in urls)
    return [text for text in texts if text in content]


@pytest.fixture
def shared_ids(owner, rider):
    ids_by_name = create_records(owner, rider)
    connect_riders(owner, rider, ids_by_name)
    return ids_by_name


def test_close_friend_receives_the_shared_records_and_no_private_one(rider, shared_ids):
    assert find_texts(rider, shared_ids, SHARED_TEXTS + PRIVATE_TEXTS) == SHARED_TEXTS


@pytest.mark.parametrize("role", [role for role in VIEWER_ROLES if role != "owner"])
def test_no_other_rider_receives_a_private_record(owner, role):
    viewer = create_viewer(owner, role)

    assert find_texts(viewer, create_records(owner, viewer), PRIVATE_TEXTS) == []


@pytest.mark.parametrize("role", ["follower", "stranger", "moderator"])
def test_no_outsider_receives_a_message(owner, shared_ids, role):
    assert find_texts(create_viewer(owner, role), shared_ids, ["marked direct", "marked group", "occurredAt"]) == []


def test_blocked_rider_receives_nothing_of_the_blocker(owner, rider, shared_ids):
    owner.put(f"/api/blocks/{rider.id}")

    assert find_texts(rider, shared_ids, SHARED_TEXTS) == []


def test_blocker_receives_nothing_of_the_blocked_rider_outside_the_block_list(owner, rider, shared_ids):
    rider.put(f"/api/blocks/{owner.id}")

    assert find_texts(rider, shared_ids, SHARED_TEXTS, skipped_path="/api/blocks") == []


def test_nothing_of_a_deleted_account_is_received(owner, rider, shared_ids):
    owner.delete("/api/me")

    assert find_texts(rider, shared_ids, SHARED_TEXTS) == []
