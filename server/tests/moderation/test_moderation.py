from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.comments import add_comment, list_comment_texts, list_notification_titles
from tests.support.media import upload_photo
from tests.support.messages import list_texts, open_direct_conversation, send_message
from tests.support.riders import create_rider
from tests.support.sessions import START_AT, create_session, merge_sessions, split_session
from tests.support.spots import create_spot


@pytest.fixture
def session(rider):
    return create_session(rider, point_count=2)


@pytest.fixture
def comment_id(app, session):
    return add_comment(create_rider(app), session)


def report_item(reporter, item_id, item_type="comment"):
    return reporter.post("/api/reports", json={"itemType": item_type, "itemId": item_id, "reason": "spam"})


def report_as_new_riders(app, item_id, count, item_type="comment"):
    for _ in range(count):
        report_item(create_rider(app), item_id, item_type)


def list_cases(moderator, status="open"):
    return moderator.get(f"/api/moderation/cases?status={status}").json["items"]


def decide_first_case(moderator, status):
    moderator.put(f"/api/moderation/cases/{list_cases(moderator)[0]['id']}", json={"status": status})


def test_first_report_puts_an_item_in_the_queue(app, moderator, comment_id):
    report_as_new_riders(app, comment_id, 1)

    assert [(case["text"], case["isHidden"]) for case in list_cases(moderator)] == [("Nice one", False)]


@pytest.mark.parametrize(("report_count", "expected_texts"), [(2, ["Nice one"]), (3, [])])
def test_third_report_hides_a_comment(app, rider, session, comment_id, report_count, expected_texts):
    report_as_new_riders(app, comment_id, report_count)

    assert list_comment_texts(rider, session) == expected_texts


def test_three_simultaneous_reports_hide_a_comment(app, rider, session, comment_id):
    with ThreadPoolExecutor() as pool:
        list(pool.map(lambda reporter: report_item(reporter, comment_id), [create_rider(app) for _ in range(3)]))

    assert list_comment_texts(rider, session) == []


def test_one_riders_reports_count_once(rider, moderator, comment_id):
    for _ in range(3):
        report_item(rider, comment_id)

    assert list_cases(moderator)[0]["reportCount"] == 1


def test_restored_comment_needs_three_new_reports(app, rider, moderator, session, comment_id):
    report_as_new_riders(app, comment_id, 3)
    decide_first_case(moderator, "restored")

    report_as_new_riders(app, comment_id, 2)

    assert list_comment_texts(rider, session) == ["Nice one"]


def test_reports_alone_do_not_hide_a_session(app, moderator, session):
    report_as_new_riders(app, session["id"], 3, "session")

    assert moderator.get(f"/api/sessions/{session['id']}").status_code == 200


def test_hidden_session_is_visible_only_to_its_owner(app, rider, moderator, session):
    report_as_new_riders(app, session["id"], 1, "session")

    decide_first_case(moderator, "hidden")

    assert [viewer.get(f"/api/sessions/{session['id']}").status_code for viewer in (rider, create_rider(app))] == [
        200,
        404,
    ]


def test_item_that_the_reporter_cannot_see_cannot_be_reported(app, rider):
    private_comment_id = add_comment(rider, create_session(rider, visibility="private"))

    assert report_item(create_rider(app), private_comment_id).status_code == 404


def test_deleted_item_leaves_the_queue(app, rider, moderator, comment_id):
    report_as_new_riders(app, comment_id, 1)

    rider.delete(f"/api/comments/{comment_id}")

    assert list_cases(moderator) == []


def test_rider_cannot_read_the_queue(rider):
    assert rider.get("/api/moderation/cases").status_code == 403


def test_rider_cannot_decide_a_case(app, rider, moderator, comment_id):
    report_as_new_riders(app, comment_id, 1)

    response = rider.put(f"/api/moderation/cases/{list_cases(moderator)[0]['id']}", json={"status": "hidden"})

    assert response.status_code == 403


@pytest.fixture
def photo_message(app, rider):
    """Return a message from another rider to `rider`."""
    sender = create_rider(app)
    return send_message(sender, open_direct_conversation(sender, rider), "Look", mediaId=upload_photo(sender)).json


@pytest.mark.parametrize(("is_reported", "expected_status"), [(False, 404), (True, 200)])
def test_moderator_sees_a_private_photo_only_once_it_is_reported(
    rider, moderator, photo_message, is_reported, expected_status
):
    if is_reported:
        report_item(rider, photo_message["id"], "message")

    assert moderator.get(f"/api/media/{photo_message['mediaId']}").status_code == expected_status


def test_hidden_message_leaves_the_conversation_and_the_inbox(rider, moderator, photo_message):
    report_item(rider, photo_message["id"], "message")

    decide_first_case(moderator, "hidden")

    assert list_texts(rider, photo_message["conversationId"]) == []
    assert list_notification_titles(rider) == []


def test_outsider_cannot_report_a_message(app, photo_message):
    assert report_item(create_rider(app), photo_message["id"], "message").status_code == 404


def test_hidden_review_is_hidden_from_other_riders(app, rider, moderator):
    path = f"/api/spots/{create_spot(app)}/reviews"
    create_rider(app).put(f"{path}/mine", json={"rating": 1, "text": "Spam"})
    report_item(rider, rider.get(path).json["items"][0]["id"], "review")

    decide_first_case(moderator, "hidden")

    assert rider.get(path).json["items"] == []


def test_report_of_a_session_follows_it_into_a_merge(app, rider, moderator, session):
    later = create_session(rider, point_count=2, start_at=START_AT.replace(hour=13))
    report_as_new_riders(app, later["id"], 1, "session")

    merge_sessions(rider, session, later)

    assert [case["reportCount"] for case in list_cases(moderator)] == [1]


def test_both_halves_of_a_hidden_session_can_be_restored(app, rider, moderator, session):
    report_as_new_riders(app, session["id"], 1, "session")
    decide_first_case(moderator, "hidden")

    split_session(rider, session, str(uuid4()))

    assert len(list_cases(moderator, "hidden")) == 2
