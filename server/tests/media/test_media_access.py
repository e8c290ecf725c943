"""Each viewer role against the media of each kind of parent. tests/messaging covers the media of messages."""

from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, update

from gustline.access.media import MEDIA_PARENTS
from gustline.accounts.models import Login, User
from gustline.clock import get_now
from gustline.database import Base, get_db, open_transaction
from gustline.media.files import delete_user_files
from gustline.media.service import ORPHAN_LIFETIME, delete_orphaned_media
from tests.support.media import encode_image, send_upload, upload_photo
from tests.support.riders import create_rider
from tests.support.sessions import add_block, add_follow, create_session, send_creation, update_session, upload_track
from tests.support.spots import create_spot

SIGNED_IN_ROLES = {"owner", "follower", "stranger", "moderator"}


def attach_to_session(visibility):
    def attach(owner, media_id):
        session_id = uuid4()
        return send_creation(
            owner, session_id, upload_track(owner, session_id), visibility=visibility, photoIds=[media_id]
        )

    return attach


def attach_as_avatar(owner, media_id):
    return owner.patch("/api/me", json={"avatarMediaId": media_id})


def attach_to_review(owner, media_id):
    path = f"/api/spots/{create_spot(owner.application)}/reviews/mine"
    return owner.put(path, json={"rating": 5, "photoIds": [media_id]})


def attach_to_bug_report(owner, media_id):
    body = {"text": "The map is blank", "screenshotIds": [media_id], "appVersion": "1", "deviceDescription": "Phone"}
    return owner.put(f"/api/bug-reports/{uuid4()}", json=body)


def list_roles_with_access(app, owner, media_id):
    viewers = {role: create_rider(app) for role in ("follower", "stranger", "blocked", "blocking")}
    viewers |= {"owner": owner, "moderator": create_rider(app, role="moderator")}
    add_follow(viewers["follower"], owner)
    add_block(owner, viewers["blocked"])
    add_block(viewers["blocking"], owner)
    anonymous_path = f"/api/media/{media_id}/file"
    paths = {role: viewer.get(f"/api/media/{media_id}").json.get("filePath") for role, viewer in viewers.items()}
    paths["anonymous"] = anonymous_path
    return {role for role, path in paths.items() if path and app.test_client().get(path).status_code == 200}


def count_files(settings):
    return len(list(settings.media_directory.rglob("*.jpg")))


@pytest.mark.parametrize(
    ("attach", "expected_roles"),
    [
        (lambda *_: None, {"owner"}),
        (attach_to_session("private"), {"owner"}),
        (attach_to_session("followers"), {"owner", "follower"}),
        (attach_to_session("public"), {*SIGNED_IN_ROLES, "anonymous"}),
        (attach_as_avatar, SIGNED_IN_ROLES),
        (attach_to_review, SIGNED_IN_ROLES),
        (attach_to_bug_report, {"owner", "moderator"}),
    ],
)
def test_download_follows_the_parent(app, rider, attach, expected_roles):
    media_id = upload_photo(rider)
    attach(rider, media_id)
    assert list_roles_with_access(app, rider, media_id) == expected_roles


@pytest.mark.parametrize("attach", [attach_to_session("public"), attach_as_avatar, attach_to_bug_report])
def test_another_riders_photo_cannot_be_attached(app, rider, attach):
    assert attach(create_rider(app), upload_photo(rider)).json["code"] == "media_not_yours"


@pytest.mark.parametrize(
    "attach", [attach_to_session("public"), attach_as_avatar, attach_to_review, attach_to_bug_report]
)
def test_attaching_an_id_reserves_it_until_its_upload(app, rider, attach):
    media_id = str(uuid4())
    attach(rider, media_id)
    assert send_upload(create_rider(app), encode_image(), media_id=media_id).json["code"] == "media_not_yours"


def test_signed_path_stops_working_when_the_session_becomes_private(app, rider, client):
    media_id = upload_photo(rider)
    session = create_session(rider, details={"photoIds": [media_id]})
    path = create_rider(app).get(f"/api/media/{media_id}").json["filePath"]
    update_session(rider, session, visibility="private")
    assert client.get(path).status_code == 404


def test_signed_path_stops_working_when_its_login_is_revoked(app, rider, client):
    path = send_upload(rider, encode_image()).json["filePath"]
    with open_transaction(app):
        get_db().execute(delete(Login))
    assert client.get(path).status_code == 404


def test_signature_does_not_open_other_media(rider, client):
    media = send_upload(rider, encode_image()).json
    assert client.get(media["filePath"].replace(media["id"], upload_photo(rider))).status_code == 404


def test_deleted_accounts_avatar_is_withheld(app, rider):
    media_id = upload_photo(rider)
    attach_as_avatar(rider, media_id)
    with open_transaction(app):
        get_db().execute(update(User).values(deleted_at=get_now()))
    assert create_rider(app).get(f"/api/media/{media_id}").status_code == 404


def test_deleting_a_users_files_keeps_other_users_files(app, rider, settings):
    upload_photo(rider)
    upload_photo(create_rider(app))
    with app.app_context():
        delete_user_files(user_id=rider.id)
    assert count_files(settings) == 2


def test_job_deletes_only_old_media_without_a_parent(app, rider, settings):
    orphan_id, attached_id = upload_photo(rider), upload_photo(rider)
    attach_to_session("private")(rider, attached_id)
    with time_machine.travel(get_now() + ORPHAN_LIFETIME + timedelta(hours=1)):
        recent_id = upload_photo(rider)
        with open_transaction(app):
            delete_orphaned_media()
    statuses = [rider.get(f"/api/media/{media_id}").status_code for media_id in (orphan_id, attached_id, recent_id)]
    assert (statuses, count_files(settings)) == ([404, 200, 200], 4)


def test_every_column_of_media_ids_is_a_media_parent(app):
    columns = (column for table in Base.metadata.tables.values() for column in table.columns)
    media_columns = {
        str(column) for column in columns if column.name.endswith(("media_id", "photo_ids", "screenshot_ids"))
    }
    assert media_columns == {str(parent.media_column.expression) for parent in MEDIA_PARENTS}
