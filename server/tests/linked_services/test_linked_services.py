from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import event, select

from gustline.accounts.deletion import mark_account_deleted
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.linked_services.models import LinkedService
from tests.support.linked_services import connect_platform, get_callback_url, get_ticket, serve_fitness_platform
from tests.support.riders import create_rider
from tests.support.sessions import create_session


@pytest.fixture(autouse=True)
def platform(settings):
    with serve_fitness_platform(settings) as platform:
        yield platform


def is_connected(rider):
    return rider.get("/api/linked-services").json["items"][0]["isConnected"]


def send_session(rider, session):
    return rider.put(
        f"/api/linked-services/fitnessA/sessions/{session['id']}", data={"file": (BytesIO(b"<gpx/>"), "a")}
    )


def test_unconfigured_platform_is_not_offered(rider):
    assert [item["name"] for item in rider.get("/api/linked-services").json["items"]] == ["Stride"]
    assert rider.post("/api/linked-services/fitnessB/authorization").status_code == 404


def test_authorization_connects_the_platform(rider):
    connect_platform(rider)

    assert is_connected(rider)


def test_ticket_is_refused_for_another_user(app, rider):
    ticket = get_ticket(rider, get_callback_url(rider))

    assert (
        create_rider(app).post("/api/linked-services", json={"ticket": ticket}).json["code"] == "service_link_expired"
    )


def test_state_works_once(rider):
    callback_url = get_callback_url(rider)
    get_ticket(rider, callback_url)

    assert get_ticket(rider, callback_url) == ""


def test_state_expires(rider, time_machine):
    callback_url = get_callback_url(rider)

    time_machine.move_to(get_now() + timedelta(minutes=16))

    assert get_ticket(rider, callback_url) == ""


def test_stored_token_is_encrypted(app, rider, platform):
    connect_platform(rider)

    with app.app_context():
        stored_token = get_db().scalar(select(LinkedService.encrypted_token))

    assert next(iter(platform.access_tokens_by_refresh_token)).encode() not in stored_token


def test_session_is_uploaded_once(rider, platform):
    connect_platform(rider)
    session = create_session(rider)

    results = [send_session(rider, session).json["wasSentBefore"] for _ in range(2)]

    assert results == [False, True]
    assert platform.uploads == [{"name": "Levante", "start": "<gpx/>"}]


def test_refreshed_token_survives_a_failed_upload(rider, platform, time_machine):
    connect_platform(rider)
    session = create_session(rider)
    time_machine.move_to(get_now() + timedelta(hours=2))
    platform.upload_status = 503
    assert send_session(rider, session).json["code"] == "platform_unavailable"

    platform.upload_status = 201
    send_session(rider, session)

    assert len(platform.uploads) == 1


@pytest.mark.parametrize("refusal", [({"message": "Rate limit"}, 429), ({"error": "temporarily_unavailable"}, 400)])
def test_grant_survives_a_temporary_refusal_to_refresh(rider, platform, time_machine, refusal):
    connect_platform(rider)
    session = create_session(rider)
    time_machine.move_to(get_now() + timedelta(hours=2))
    platform.token_refusal = refusal
    send_session(rider, session)

    platform.token_refusal = None
    send_session(rider, session)

    assert len(platform.uploads) == 1


def test_grant_revoked_on_the_platform_disconnects_it(rider, platform):
    connect_platform(rider)
    platform.access_tokens_by_refresh_token.clear()

    assert send_session(rider, create_session(rider)).json["code"] == "platform_disconnected"
    assert not is_connected(rider)


def test_sending_holds_one_database_connection_at_a_time(app, rider):
    connect_platform(rider)
    session, engine, connection_counts = create_session(rider), app.extensions["engine"], set()

    def record_connection_count(*_arguments):
        connection_counts.add(engine.pool.checkedout())

    event.listen(engine, "checkout", record_connection_count)
    send_session(rider, session)
    event.remove(engine, "checkout", record_connection_count)

    assert connection_counts == {1}


def test_another_riders_session_cannot_be_sent(app, rider):
    connect_platform(rider)

    assert send_session(rider, create_session(create_rider(app))).status_code == 404


def test_disconnecting_revokes_the_grant(rider, platform):
    connect_platform(rider)

    rider.delete("/api/linked-services/fitnessA")

    assert platform.access_tokens_by_refresh_token == {}


def test_account_deletion_revokes_the_grant(app, rider, platform):
    connect_platform(rider)

    with open_transaction(app):
        mark_account_deleted(user=get_db().get(User, rider.id))

    assert platform.access_tokens_by_refresh_token == {}
