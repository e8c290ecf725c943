"""A request that overlaps another transaction loses no update and is never a server error."""

from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete

from gustline.accounts.magic_links import sign_in_with_magic_link
from gustline.accounts.models import User
from gustline.accounts.schemas import AccountChanges
from gustline.accounts.service import apply_account_changes
from gustline.comments.service import add_comment as store_comment
from gustline.database import get_db
from gustline.messaging.groups import leave_group
from gustline.moderation.service import report_item
from gustline.notifications.unsubscribe import build_unsubscribe_url
from gustline.sessions.models import SportSession
from tests.accounts.helpers import PASSWORD, build_headers, request_code, sign_in, sign_up
from tests.support.comments import add_comment, list_comment_texts
from tests.support.messages import create_group, send_message
from tests.support.races import send_during_transaction
from tests.support.riders import create_rider
from tests.support.sessions import START_AT, create_session, merge_sessions


def test_password_change_does_not_survive_the_revocation_of_its_login(app, client):
    headers, code = build_headers(sign_up(client).json["tokens"]), request_code(client)
    change = {"currentPassword": PASSWORD, "newPassword": "a second password"}

    send_during_transaction(
        app,
        write_rows=lambda: sign_in_with_magic_link(code=code, expected_email=None),
        send_request=lambda: client.put("/api/me/password", json=change, headers=headers),
    )

    assert sign_in(client, password="a second password").status_code == 401


def test_unsubscribing_keeps_a_simultaneous_change_of_another_toggle(app, client, rider):
    with app.app_context():
        url = build_unsubscribe_url(rider.user)
    changes = AccountChanges(notify_prefs={"like": False})

    send_during_transaction(
        app,
        write_rows=lambda: apply_account_changes(user=get_db().get(User, rider.id), changes=changes),
        send_request=lambda: client.post(url),
    )

    assert rider.get("/api/me").json["notifyPrefs"] == {"like": False, "mail": False}


@pytest.mark.parametrize(("method", "path"), [("PUT", "like"), ("POST", "comments")])
def test_reaction_to_a_session_being_deleted_is_refused(app, rider, method, path):
    url = f"/api/sessions/{create_session(rider, point_count=2)['id']}/{path}"

    response = send_during_transaction(
        app,
        write_rows=lambda: get_db().execute(delete(SportSession)),
        send_request=lambda: rider.open(url, method=method, json={"id": str(uuid4()), "text": "Nice one"}),
    )

    assert response.status_code == 404


def test_merge_keeps_a_simultaneous_comment(app, rider):
    earlier = create_session(rider, point_count=2)
    later = create_session(rider, point_count=2, start_at=START_AT.replace(hour=13))
    comment = {"user": rider.user, "session_id": UUID(later["id"]), "comment_id": uuid4(), "text": "Nice one"}

    send_during_transaction(
        app, write_rows=lambda: store_comment(**comment), send_request=lambda: merge_sessions(rider, earlier, later)
    )

    assert list_comment_texts(rider, earlier) == ["Nice one"]


def test_message_of_a_member_who_is_leaving_is_refused(app, rider):
    group_id = UUID(create_group(rider, create_rider(app)))

    response = send_during_transaction(
        app,
        write_rows=lambda: leave_group(member=get_db().get(User, rider.id), conversation_id=group_id),
        send_request=lambda: send_message(rider, group_id, "Hello"),
    )

    assert response.status_code == 404


def test_restoring_a_comment_undoes_a_simultaneous_third_report(app, rider):
    session = create_session(rider, point_count=2)
    report = {"item_type": "comment", "item_id": add_comment(rider, session), "reason": "spam"}
    moderator, last_reporter = create_rider(app, role="moderator"), create_rider(app)
    for _ in range(2):
        create_rider(app).post("/api/reports", json=report)
    case_id = moderator.get("/api/moderation/cases").json["items"][0]["id"]

    send_during_transaction(
        app,
        write_rows=lambda: report_item(reporter=last_reporter.user, **report),
        send_request=lambda: moderator.put(f"/api/moderation/cases/{case_id}", json={"status": "restored"}),
    )

    assert list_comment_texts(rider, session) == ["Nice one"]
