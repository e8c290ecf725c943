from uuid import uuid4

import pytest
from sqlalchemy import select, update

from gustline.database import get_db, open_transaction
from gustline.media.models import Media
from gustline.media.quota import lock_quota
from gustline.units import BYTES_PER_MEGABYTE
from tests.support.media import encode_image, list_stored_files, send_upload, upload_photo
from tests.support.races import send_during_transaction
from tests.support.riders import create_rider
from tests.support.sessions import create_session


def fill_quota(settings):
    get_db().execute(update(Media).values(byte_count=settings.media_quota_megabytes * BYTES_PER_MEGABYTE))


@pytest.fixture
def stored_media_id(app, rider, settings):
    """A photo that takes all of `rider`'s quota."""
    settings.media_quota_megabytes = 1
    media_id = upload_photo(rider)
    with open_transaction(app):
        fill_quota(settings)
    return media_id


def test_quota_counts_the_stored_file_and_its_thumbnail(app, rider, settings):
    upload_photo(rider)

    with app.app_context():
        byte_count = get_db().scalar(select(Media.byte_count))

    assert byte_count == sum(path.stat().st_size for path in list_stored_files(settings))


def test_upload_past_the_quota_is_refused(rider, stored_media_id):
    response = send_upload(rider, encode_image())

    assert (response.status_code, response.json["code"]) == (422, "media_quota_exceeded")


def test_upload_past_the_quota_leaves_no_file(rider, settings, stored_media_id):
    expected_paths = list_stored_files(settings)

    send_upload(rider, encode_image())

    assert list_stored_files(settings) == expected_paths


def test_repeated_upload_succeeds_past_the_quota(rider, settings, stored_media_id):
    settings.media_quota_megabytes = 0

    assert send_upload(rider, encode_image(), media_id=stored_media_id).status_code == 200


def test_quota_is_per_account(app, stored_media_id):
    assert send_upload(create_rider(app), encode_image()).status_code == 200


def test_session_with_a_refused_photo_is_saved(rider, stored_media_id):
    media_id = str(uuid4())
    send_upload(rider, encode_image(), media_id=media_id)

    assert create_session(rider, details={"photoIds": [media_id]})["pointCount"] == 200


def test_upload_counts_a_concurrent_upload(app, rider, settings):
    settings.media_quota_megabytes = 1
    upload_photo(rider)

    def store_concurrent_upload():
        lock_quota(rider.id)
        fill_quota(settings)

    response = send_during_transaction(
        app, write_rows=store_concurrent_upload, send_request=lambda: send_upload(rider, encode_image())
    )

    assert response.json["code"] == "media_quota_exceeded"
