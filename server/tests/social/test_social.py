import pytest

from gustline.clock import get_now
from tests.support.comments import list_notification_titles
from tests.support.riders import create_rider
from tests.support.sessions import add_follow, create_session
from tests.support.viewers import ROLES_BY_VISIBILITY, VIEWER_ROLES, create_viewer


def list_names(rider, path):
    return [item["displayName"] for item in rider.get(path).json["items"]]


def get_follow_status(viewer, rider):
    return viewer.get(f"/api/riders/{rider.id}").json["followStatus"]


@pytest.mark.parametrize(("text", "expected"), [("lea", ["Léa Martin"]), ("MARTÍN", ["Léa Martin"]), ("%", [])])
def test_search_ignores_case_and_accents_and_has_no_wildcard(app, rider, text, expected):
    create_rider(app, display_name="Léa Martin")

    assert list_names(rider, f"/api/riders?query={text.replace('%', '%25')}") == expected


@pytest.mark.parametrize("role", ["blocked", "blocker"])
def test_search_leaves_out_either_side_of_a_block(rider, role):
    assert list_names(create_viewer(rider, role), "/api/riders?query=test") == []


def test_search_leaves_out_a_deleted_rider(app, rider):
    create_rider(app, deleted_at=get_now())

    assert list_names(rider, "/api/riders?query=test") == []


@pytest.mark.parametrize("role", VIEWER_ROLES)
@pytest.mark.parametrize("suffix", ["", "/followers", "/following", "/sessions"])
def test_profile_is_hidden_only_by_a_block(rider, role, suffix):
    response = create_viewer(rider, role).get(f"/api/riders/{rider.id}{suffix}")

    assert response.status_code == (200 if role in ROLES_BY_VISIBILITY["public"] else 404)


def test_profile_holds_no_email_or_home(app, rider):
    owner = create_rider(app, email="secret@example.com", home_name="secret", home_lat=12.3456)

    text = rider.get(f"/api/riders/{owner.id}").text

    assert "secret" not in text
    assert "12.3456" not in text


def test_profile_records_come_only_from_visible_sessions(app, rider):
    create_session(rider, visibility="public", maxSpeedMs=12)
    create_session(rider, visibility="followers", maxSpeedMs=20)

    [records] = create_rider(app).get(f"/api/riders/{rider.id}").json["records"]

    assert (records["sessionCount"], records["maxSpeedMs"]) == (1, 12)


def test_follow_of_an_open_account_takes_effect_at_once(app, rider):
    followee = create_rider(app)

    rider.put(f"/api/follows/{followee.id}")

    assert get_follow_status(rider, followee) == "following"


def test_follow_waits_where_approval_is_required(app, rider):
    followee = create_rider(app, requires_follow_approval=True)

    rider.put(f"/api/follows/{followee.id}")

    assert get_follow_status(rider, followee) == "requested"
    assert list_names(followee, "/api/follow-requests") == ["Test Rider"]


def test_approval_turns_a_request_into_a_follow(rider):
    requester = create_viewer(rider, "requester")

    rider.put(f"/api/followers/{requester.id}")

    assert get_follow_status(requester, rider) == "following"


def test_approval_without_a_request_creates_no_follow(rider):
    stranger = create_viewer(rider, "stranger")

    rider.put(f"/api/followers/{stranger.id}")

    assert get_follow_status(stranger, rider) == "none"


def test_follower_can_be_removed(rider):
    follower = create_viewer(rider, "follower")

    rider.delete(f"/api/followers/{follower.id}")

    assert get_follow_status(follower, rider) == "none"


def test_following_again_notifies_once(app, rider):
    followee = create_rider(app)

    for method in ("PUT", "DELETE", "PUT"):
        rider.open(f"/api/follows/{followee.id}", method=method)

    assert list_notification_titles(followee) == ["Test Rider follows you now"]


def test_rider_cannot_follow_themselves(rider):
    assert rider.put(f"/api/follows/{rider.id}").json["code"] == "own_account"


def test_blocked_rider_cannot_follow(rider):
    assert create_viewer(rider, "blocked").put(f"/api/follows/{rider.id}").status_code == 404


def test_unblocking_does_not_restore_a_follow(rider):
    follower = create_viewer(rider, "follower")

    rider.put(f"/api/blocks/{follower.id}")
    rider.delete(f"/api/blocks/{follower.id}")

    assert get_follow_status(follower, rider) == "none"


def test_followers_are_paged_without_gap_or_repeat(app, rider):
    for _ in range(35):
        add_follow(create_rider(app), rider)

    first_page = rider.get(f"/api/riders/{rider.id}/followers").json
    second_page = rider.get(f"/api/riders/{rider.id}/followers?cursor={first_page['nextCursor']}").json

    assert len({item["id"] for item in first_page["items"] + second_page["items"]}) == 35
    assert second_page["nextCursor"] is None


def test_suggestions_are_authors_of_public_sessions(app, rider):
    create_session(create_rider(app, display_name="Public"), visibility="public")
    create_session(create_rider(app, display_name="Private"), visibility="private")

    assert list_names(rider, "/api/rider-suggestions") == ["Public"]


@pytest.mark.parametrize("requires_approval", [True, False])
def test_listed_rider_says_whether_following_needs_approval(app, rider, requires_approval):
    add_follow(rider, create_rider(app, requires_follow_approval=requires_approval))

    [followee] = rider.get(f"/api/riders/{rider.id}/following").json["items"]

    assert followee["requiresFollowApproval"] is requires_approval
