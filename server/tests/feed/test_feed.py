from datetime import timedelta
from itertools import cycle

import pytest
from sqlalchemy import event

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from tests.support.riders import create_rider
from tests.support.sessions import START_AT, START_LAT, START_LON, add_follow, create_session
from tests.support.viewers import ROLES_BY_VISIBILITY, VIEWER_ROLES, create_viewer


def list_feed(rider, scope="following"):
    return rider.get(f"/api/feed?scope={scope}").json["items"]


def create_daily_sessions(rider, count):
    return [create_session(rider, point_count=2, start_at=START_AT - timedelta(days=index)) for index in range(count)]


@pytest.mark.parametrize("role", VIEWER_ROLES)
@pytest.mark.parametrize("visibility", ["public", "followers"])
def test_everyone_feed_follows_the_visibility(rider, role, visibility):
    create_session(rider, visibility=visibility)

    assert len(list_feed(create_viewer(rider, role), "everyone")) == (role in ROLES_BY_VISIBILITY[visibility])


@pytest.mark.parametrize("role", VIEWER_ROLES)
def test_private_session_is_in_no_feed(rider, role):
    create_session(rider, visibility="private")

    assert list_feed(create_viewer(rider, role), "everyone") == []


@pytest.mark.parametrize("role", VIEWER_ROLES)
@pytest.mark.parametrize("visibility", ROLES_BY_VISIBILITY)
def test_profile_lists_a_session_by_its_visibility(rider, role, visibility):
    create_session(rider, point_count=2, visibility=visibility)

    page = create_viewer(rider, role).get(f"/api/riders/{rider.id}/sessions").json

    assert len(page.get("items", [])) == (role in ROLES_BY_VISIBILITY[visibility])


@pytest.mark.parametrize("max_merged_count", [0, 120])
def test_following_feed_pages_through_followees_and_own_sessions(app, rider, monkeypatch, max_merged_count):
    monkeypatch.setattr("gustline.feed.service.MAX_MERGED_FOLLOWEE_COUNT", max_merged_count)
    followee = create_rider(app)
    add_follow(rider, followee)
    sessions = create_daily_sessions(followee, 11) + create_daily_sessions(rider, 3)
    create_daily_sessions(create_rider(app), 2)

    first_page = rider.get("/api/feed").json
    second_page = rider.get(f"/api/feed?cursor={first_page['nextCursor']}").json

    expected = sorted(sessions, key=lambda session: (session["startAt"], session["id"]), reverse=True)
    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [item["id"] for item in expected]


def test_following_feed_pages_through_more_followees_than_a_page_holds(app, rider):
    followees = [create_rider(app) for _ in range(12)]
    for followee in followees:
        add_follow(rider, followee)
    start_times = [START_AT - timedelta(days=index) for index in range(18)]
    sessions = [create_session(owner, point_count=2, start_at=at) for at, owner in zip(start_times, cycle(followees))]

    first_page = rider.get("/api/feed").json
    second_page = rider.get(f"/api/feed?cursor={first_page['nextCursor']}").json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [item["id"] for item in sessions]


@pytest.mark.parametrize("max_merged_count", [0, 120])
def test_following_feed_leaves_out_a_deleted_account(app, rider, monkeypatch, max_merged_count):
    monkeypatch.setattr("gustline.feed.service.MAX_MERGED_FOLLOWEE_COUNT", max_merged_count)
    followee = create_rider(app)
    add_follow(rider, followee)
    create_session(followee)

    with open_transaction(app):
        get_db().get_one(User, followee.id).deleted_at = get_now()

    assert list_feed(rider) == []


def test_rider_who_follows_nobody_sees_public_sessions(app, rider):
    create_session(create_rider(app))

    assert len(list_feed(rider)) == 1


def test_feed_masks_the_start_of_a_run(app, rider):
    create_session(create_rider(app), sportId="running")

    [item] = list_feed(rider)

    assert min(lat for line in item["preview"] for _, lat, _ in line) > START_LAT + 0.002


def test_feed_breaks_each_line_of_a_run_at_the_mask(app, rider):
    start, far, farther = ([START_LON, START_LAT + offset, 0] for offset in (0, 0.009, 0.01))
    create_session(
        create_rider(app), sportId="running", preview=[[far, farther, start, farther, far], [start, far, farther]]
    )

    [item] = list_feed(rider)

    assert item["preview"] == [[far, farther], [farther, far], [far, farther]]


def test_session_dated_far_ahead_is_left_out(app, rider):
    create_session(create_rider(app), start_at=get_now() + timedelta(days=30))

    assert list_feed(rider) == []


def test_only_a_jump_above_all_earlier_ones_is_a_record(rider):
    for day, height_m in enumerate([3, 5, 4]):
        create_session(rider, start_at=START_AT + timedelta(days=day), bestJumpHeightM=height_m)

    assert [item["hasRecordJump"] for item in list_feed(rider)] == [False, True, False]


def test_query_count_does_not_grow_with_the_page(app, rider):
    statements = []
    event.listen(app.extensions["engine"], "before_cursor_execute", lambda *args: statements.append(args[2]))
    query_counts = []
    for author_count in (1, 9):
        for _ in range(author_count):
            create_session(create_rider(app), point_count=2)
        statements.clear()
        list_feed(rider)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize("cursor", ["x", "2026-01-01T00:00:00Z_x", "0001-01-01T00:00:00%2B23:00_" + "0" * 32])
def test_malformed_cursor_is_refused(rider, cursor):
    assert rider.get(f"/api/feed?cursor={cursor}").status_code == 422
