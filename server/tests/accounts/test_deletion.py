from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from gustline.accounts.deletion import mark_account_deleted
from gustline.accounts.jobs import JOBS
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base, get_db, open_transaction
from gustline.scheduler.service import run_job_if_due
from tests.accounts.helpers import build_headers, redeem_code, refresh_tokens, request_code, sign_in, sign_up
from tests.support.media import upload_photo
from tests.support.riders import create_rider
from tests.support.table_filler import fill_empty_tables

# A table belongs here only if its rows hold nothing of any rider's. Every other table must be empty after the purge.
SHARED_TABLE_NAMES = {
    "forecast_grids",
    "forecast_runs",
    "forecast_tiles",
    "job_claims",
    "rate_limit_counters",
    "spot_clusters",
    "spot_words",
    "spots",
    "station_readings",
    "stations",
    "tide_stations",
}


def run_purge(app):
    with time_machine.travel(get_now() + timedelta(days=8)):
        for job in JOBS:
            run_job_if_due(app, job)


def read_rows_by_table(app):
    with app.app_context():
        return {table.name: get_db().execute(select(table)).all() for table in Base.metadata.sorted_tables}


@pytest.fixture
def deleted_tokens(client, tokens):
    client.delete("/api/me", headers=build_headers(tokens))
    return tokens


def test_deletion_revokes_the_access_token(client, deleted_tokens):
    assert client.get("/api/me", headers=build_headers(deleted_tokens)).status_code == 401


def test_refresh_tells_other_devices_of_the_deletion(client, deleted_tokens):
    assert refresh_tokens(client, deleted_tokens).json["code"] == "account_deleted"


def test_refresh_of_an_unknown_account_does_not_tell_a_device_to_wipe(app, client, deleted_tokens):
    run_purge(app)

    assert refresh_tokens(client, deleted_tokens).json["code"] == "signed_out"


@pytest.mark.usefixtures("deleted_tokens")
def test_password_no_longer_signs_in(client):
    assert sign_in(client).json["code"] == "wrong_credentials"


@pytest.mark.usefixtures("deleted_tokens")
def test_address_is_free_for_a_new_account(client):
    assert sign_up(client).status_code == 201


def test_deletion_revokes_a_link_that_was_already_sent(client, tokens):
    code = request_code(client)

    client.delete("/api/me", headers=build_headers(tokens))

    assert redeem_code(client, code).json["code"] == "link_expired"


def test_deletion_does_not_block_an_insert_that_references_the_user(app, rider):
    foreign_key_check = select(User.id).with_for_update(read=True, key_share=True, nowait=True)

    with open_transaction(app), app.extensions["engine"].connect() as other_connection:
        mark_account_deleted(user=get_db().get_one(User, rider.id))

        assert other_connection.scalar(foreign_key_check) == rider.id


def test_purge_leaves_no_row_or_file_of_the_rider(app, rider, settings):
    upload_photo(rider)
    with open_transaction(app):
        other_user = User(email="other@example.com", display_name="Other")
        get_db().add(other_user)
        get_db().flush()
        fill_empty_tables(user_ids=[rider.id, other_user.id])
    assert all(read_rows_by_table(app).values())

    rider.delete("/api/me")
    run_purge(app)

    rows_by_table = read_rows_by_table(app)
    assert {name for name, rows in rows_by_table.items() if rows} == SHARED_TABLE_NAMES | {"users"}
    assert str(rider.id) not in str(rows_by_table)
    assert list(settings.media_directory.iterdir()) == []


def test_no_reference_to_a_user_blocks_the_purge():
    blocking_columns = [
        str(foreign_key.parent)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users" and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


def test_purge_keeps_the_files_of_other_riders(app, rider):
    other_rider = create_rider(app)
    media_id = upload_photo(other_rider)

    rider.delete("/api/me")
    run_purge(app)

    assert other_rider.get(f"/api/media/{media_id}").status_code == 200
    assert (app.extensions["settings"].media_directory / str(other_rider.id)).exists()
