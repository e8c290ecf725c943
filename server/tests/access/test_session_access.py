from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from gustline.access.sessions import find_visible_session
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.sessions.models import SportSession
from tests.support.riders import create_rider
from tests.support.sessions import (
    LAT_DEG_PER_METER,
    START_AT,
    START_LAT,
    START_LON,
    add_block,
    add_follow,
    create_session,
    merge_sessions,
)


@pytest.fixture
def viewer_ids_by_role(app, rider):
    viewers = {role: create_rider(app) for role in ("follower", "requester", "stranger", "blocked", "blocker")}
    for role in ("follower", "blocked", "blocker"):
        add_follow(viewers[role], rider)
    add_follow(viewers["requester"], rider, is_approved=False)
    add_follow(rider, viewers["stranger"])
    add_block(rider, viewers["blocked"])
    add_block(viewers["blocker"], rider)
    return {"owner": rider.id, "anonymous": None, **{role: viewer.id for role, viewer in viewers.items()}}


def list_viewing_roles(app, session, viewer_ids_by_role):
    with app.app_context():
        return {
            role
            for role, viewer_id in viewer_ids_by_role.items()
            if find_visible_session(viewer_id=viewer_id, session_id=UUID(session["id"]))
        }


def measure_distances_m(lats):
    return [(lat - START_LAT) / LAT_DEG_PER_METER for lat in lats]


def build_jump(distance_m):
    position = {"lat": START_LAT + distance_m * LAT_DEG_PER_METER, "lon": START_LON}
    return {"id": f"at-{distance_m}", "takeoffT": 0, "heightM": 1, "airtimeSec": 1, "distanceM": 5, **position}


@pytest.mark.parametrize(
    ("visibility", "expected_roles"),
    [
        ("public", {"owner", "follower", "requester", "stranger", "anonymous"}),
        ("followers", {"owner", "follower"}),
        ("private", {"owner"}),
    ],
)
def test_visibility_decides_who_sees_a_session(app, rider, viewer_ids_by_role, visibility, expected_roles):
    assert list_viewing_roles(app, create_session(rider, visibility=visibility), viewer_ids_by_role) == expected_roles


def test_only_the_owner_sees_a_hidden_session(app, rider, viewer_ids_by_role):
    session = create_session(rider)
    with open_transaction(app):
        get_db().execute(update(SportSession).values(is_hidden=True))

    assert list_viewing_roles(app, session, viewer_ids_by_role) == {"owner"}


def test_nobody_sees_a_session_of_a_deleted_account(app, rider, viewer_ids_by_role):
    session = create_session(rider)
    with open_transaction(app):
        get_db().execute(update(User).where(User.id == rider.id).values(deleted_at=get_now()))

    assert list_viewing_roles(app, session, viewer_ids_by_role) == set()


@pytest.mark.parametrize("path_suffix", ["", "/track"])
def test_private_session_is_not_found_by_a_stranger(app, rider, path_suffix):
    session = create_session(rider, visibility="private")

    assert create_rider(app).get(f"/api/sessions/{session['id']}{path_suffix}").status_code == 404


def test_viewer_learns_only_the_name_and_avatar_of_the_owner(app, rider):
    view = create_rider(app).get(f"/api/sessions/{create_session(rider)['id']}").json

    assert view["owner"] == {"id": str(rider.id), "displayName": "Test Rider", "avatarMediaId": None}


def test_land_session_hides_points_preview_and_jumps_near_its_start_and_end(app, rider):
    jumps = [build_jump(100), build_jump(1000)]
    session, stranger = create_session(rider, sportId="skateboard", point_count=201, jumps=jumps), create_rider(app)

    view = stranger.get(f"/api/sessions/{session['id']}").json
    track = stranger.get(f"/api/sessions/{session['id']}/track").json

    for lats in (track["points"]["lat"], [lat for line in view["preview"] for _, lat, _ in line]):
        distances_m = measure_distances_m(lats)
        assert 300 < min(distances_m) <= 610
        assert 1390 <= max(distances_m) < 1700
    assert [jump["id"] for jump in view["jumps"]] == [jump["id"] for jump in track["jumps"]] == ["at-1000"]


def test_owner_sees_every_point_of_a_land_session(rider):
    session = create_session(rider, sportId="running")

    assert len(rider.get(f"/api/sessions/{session['id']}/track").json["points"]["lat"]) == 200


def test_water_session_is_not_masked(app, rider):
    session = create_session(rider, sportId="kitesurf")

    assert len(create_rider(app).get(f"/api/sessions/{session['id']}/track").json["points"]["lat"]) == 200


def test_merge_keeps_the_endpoint_between_two_runs_masked(app, rider):
    earlier = create_session(rider, sportId="running")
    later_start = {"start_at": START_AT + timedelta(hours=1), "start_lat": START_LAT + 2000 * LAT_DEG_PER_METER}
    merge_sessions(rider, earlier, create_session(rider, sportId="running", **later_start))

    lats = create_rider(app).get(f"/api/sessions/{earlier['id']}/track").json["points"]["lat"]

    assert min(abs(distance_m - 2000) for distance_m in measure_distances_m(lats)) > 300
