from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.comments import add_comment, list_comment_texts, list_notification_titles
from tests.support.riders import create_rider
from tests.support.sessions import START_AT, add_block, create_session, delete_session, merge_sessions, update_session
from tests.support.viewers import ROLES_BY_VISIBILITY, VIEWER_ROLES, create_viewer


def get_reactions(rider, session):
    return rider.get(f"/api/sessions/{session['id']}/reactions").json


@pytest.mark.parametrize("role", VIEWER_ROLES)
@pytest.mark.parametrize("visibility", ROLES_BY_VISIBILITY)
def test_reactions_are_open_to_those_who_see_the_session(rider, role, visibility):
    path = f"/api/sessions/{create_session(rider, point_count=2, visibility=visibility)['id']}"
    viewer = create_viewer(rider, role)

    responses = [
        viewer.get(f"{path}/comments"),
        viewer.get(f"{path}/reactions"),
        viewer.put(f"{path}/like"),
        viewer.post(f"{path}/comments", json={"id": uuid4(), "text": "Hi"}),
    ]

    assert {response.status_code == 404 for response in responses} == {role not in ROLES_BY_VISIBILITY[visibility]}


def test_retried_comment_is_stored_once(rider):
    session, body = create_session(rider), {"id": uuid4(), "text": "Hi"}

    for _ in range(2):
        rider.post(f"/api/sessions/{session['id']}/comments", json=body)

    assert list_comment_texts(rider, session) == ["Hi"]


@pytest.mark.parametrize("text", ["  ", "a" * 1001, "a\0"])
def test_invalid_comment_is_refused(rider, text):
    response = rider.post(f"/api/sessions/{create_session(rider)['id']}/comments", json={"id": uuid4(), "text": text})

    assert "text" in response.json["fields"]


def test_comment_notifies_the_sessions_owner(app, rider):
    add_comment(create_rider(app, display_name="Mia"), create_session(rider))

    assert list_notification_titles(rider) == ["Mia commented on your session"]


def test_comment_of_a_blocked_rider_is_hidden_from_the_blocker(app, rider):
    session, commenter, viewer = create_session(rider), create_rider(app), create_rider(app)
    add_comment(commenter, session)

    add_block(viewer, commenter)

    assert list_comment_texts(viewer, session) == []
    assert get_reactions(viewer, session)["commentCount"] == 0


@pytest.mark.parametrize(("role", "expected_texts"), [("author", []), ("owner", []), ("stranger", ["Nice one"])])
def test_comment_is_deleted_only_by_its_author_or_the_sessions_owner(app, rider, role, expected_texts):
    session, riders = (
        create_session(rider),
        {"author": create_rider(app), "owner": rider, "stranger": create_rider(app)},
    )
    comment_id = add_comment(riders["author"], session)

    riders[role].delete(f"/api/comments/{comment_id}")

    assert list_comment_texts(rider, session) == expected_texts


def test_deleted_comment_leaves_no_notification(app, rider):
    commenter = create_rider(app)

    commenter.delete(f"/api/comments/{add_comment(commenter, create_session(rider))}")

    assert list_notification_titles(rider) == []


def test_rider_likes_a_session_once(app, rider):
    session, viewer = create_session(rider), create_rider(app)

    for _ in range(2):
        viewer.put(f"/api/sessions/{session['id']}/like")

    assert get_reactions(viewer, session) == {"likeCount": 1, "commentCount": 0, "isLiked": True}


def test_merge_keeps_the_comments_and_likes_of_both_sessions(app, rider):
    sessions = [create_session(rider, start_at=START_AT + timedelta(hours=hours)) for hours in (0, 1)]
    viewer = create_rider(app)
    for session in sessions:
        add_comment(viewer, session)
        viewer.put(f"/api/sessions/{session['id']}/like")
    rider.put(f"/api/sessions/{sessions[1]['id']}/like")

    merge_sessions(rider, *sessions)

    assert get_reactions(rider, sessions[0]) == {"likeCount": 2, "commentCount": 2, "isLiked": True}


def test_deleting_a_comment_reveals_no_count_of_a_session_that_has_become_private(app, rider):
    session, author = create_session(rider, point_count=2), create_rider(app)
    comment_id = add_comment(author, session)
    add_comment(rider, session)
    update_session(rider, session, visibility="private")

    assert author.delete(f"/api/comments/{comment_id}").json["commentCount"] == 0


def test_deleting_a_session_deletes_its_notifications(app, rider):
    session = create_session(rider, point_count=2)
    add_comment(create_rider(app), session)

    delete_session(rider, session)

    assert list_notification_titles(rider) == []


def test_notification_links_to_the_merged_session(app, rider):
    earlier = create_session(rider, point_count=2)
    later = create_session(rider, point_count=2, start_at=START_AT + timedelta(hours=1))
    add_comment(create_rider(app), later)

    merge_sessions(rider, earlier, later)

    assert [item["link"] for item in rider.get("/api/notifications").json["items"]] == [f"sessions/{earlier['id']}"]
