"""The production entry point as docs/server.md runs it: two API processes, the job process and an SMTP server."""

import re
import shutil
import subprocess
import sys
from contextlib import closing
from types import SimpleNamespace
from uuid import uuid4

import pytest

from dev.gunicorn_server import run_gunicorn
from gustline.features import import_feature_modules
from gustline.settings import Settings
from tests.release.deployment import (
    HttpClient,
    copy_release_files,
    open_empty_database,
    read_rows_by_table,
    run_flask_command,
    run_jobs,
    run_smtp_server,
)
from tests.support.live import RIDE_LAT, SharedRide
from tests.support.media import encode_image
from tests.support.messages import open_direct_conversation, send_message
from tests.support.sessions import build_points, create_session

PUBLIC_URL = "https://gustline.example"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    directory = copy_release_files(tmp_path_factory.mktemp("release") / "server")
    with open_empty_database() as database_url, run_smtp_server() as inbox:
        settings = Settings(
            database_url=database_url,
            secret_key=uuid4().hex,
            public_url=PUBLIC_URL,
            trusted_proxy_count=1,
            tile_archive_path="data/spots.pmtiles",
            smtp_host="127.0.0.1",
            smtp_port=inbox.port,
            smtp_security="none",
        )
        run_flask_command(directory, settings, "db", "upgrade")
        run_flask_command(directory, settings, "spots", "import", "data/tide_stations.json", "data/spots.json")
        with run_gunicorn(settings, worker_count=2, directory=directory) as server:
            yield SimpleNamespace(directory=directory, settings=settings, server=server, inbox=inbox)


def sign_up(server):
    details = {"email": f"{uuid4().hex}@example.com", "password": "twelve metre kite", "displayName": "Léa"}
    return HttpClient(server, HttpClient(server).post("/api/auth/sign-up", json=details).json)


def test_development_package_cannot_be_imported(deployment):
    result = subprocess.run([sys.executable, "-c", "import dev"], cwd=deployment.directory, capture_output=True)

    assert b"ModuleNotFoundError" in result.stderr


def test_link_mailed_by_the_job_process_creates_an_account(deployment):
    client = HttpClient(deployment.server)
    client.post("/api/auth/magic-links", json={"email": "ana@example.com", "purpose": "signUp", "displayName": "Ana"})

    with run_jobs(deployment.directory, deployment.settings):
        code = re.search(rf"{PUBLIC_URL}/sign-in/(\S+)", deployment.inbox.wait_for_text("ana@example.com"))[1]

    assert client.post("/api/auth/magic-links/redeem", json={"code": code}).json["user"]["isEmailVerified"]


def test_uploaded_track_downloads_unchanged(deployment):
    rider = sign_up(deployment.server)

    session = create_session(rider, point_count=2500)

    assert rider.get(f"/api/sessions/{session['id']}/track").json["points"] == build_points(2500)


def test_message_reaches_the_socket_of_its_recipient(deployment):
    sender, recipient = sign_up(deployment.server), sign_up(deployment.server)

    with closing(recipient.open_socket()) as socket:
        send_message(sender, open_direct_conversation(sender, recipient), "Wind is up")

        assert socket.receive_payload("message.new")["text"] == "Wind is up"


@pytest.mark.parametrize("is_behind_tls_proxy", [False, True])
def test_socket_accepts_the_origin_that_react_native_derives_from_the_url(deployment, is_behind_tls_proxy):
    proxy_headers = {"Origin": PUBLIC_URL, "X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1"}
    headers = proxy_headers if is_behind_tls_proxy else {"Origin": deployment.server.url}

    with closing(sign_up(deployment.server).open_socket(headers)) as socket:
        assert socket.client.connected


def test_tracking_link_shows_the_reported_position(deployment):
    ride = SharedRide(sign_up(deployment.server)).report()

    assert HttpClient(deployment.server).get(f"/live/{ride.token}/state").json["ride"]["position"]["lat"] == RIDE_LAT


def test_public_session_has_a_preview_card(deployment):
    session = create_session(sign_up(deployment.server))

    assert HttpClient(deployment.server).get(f"/sessions/{session['id']}/card.png").mimetype == "image/png"


@pytest.fixture(scope="module")
def restoration(deployment):
    """A backup of a server in use, restored into an empty database."""
    rider, friend = sign_up(deployment.server), sign_up(deployment.server)
    session = create_session(rider)
    send_message(rider, open_direct_conversation(rider, friend), "Wind is up 🪁")
    photo = rider.put(f"/api/media/{uuid4()}?kind=photo", files={"file": encode_image()}).json
    SharedRide(rider).report()
    source_url, dump_path = deployment.settings.database_url, deployment.directory / "gustline.dump"
    media_directory = shutil.copytree(deployment.directory / "var/media", deployment.directory / "restored-media")
    import_feature_modules("models")
    with open_empty_database() as restored_url:
        subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", source_url], check=True)
        subprocess.run(
            ["pg_restore", "--no-owner", "--single-transaction", f"--dbname={restored_url}", dump_path], check=True
        )
        yield SimpleNamespace(
            settings=deployment.settings.model_copy(
                update={"database_url": restored_url, "media_directory": media_directory}
            ),
            source_rows=read_rows_by_table(source_url),
            restored_rows=read_rows_by_table(restored_url),
            rider=rider,
            session=session,
            photo=photo,
        )


def test_restored_database_has_every_row(restoration):
    assert restoration.source_rows["point_batches"]
    assert restoration.restored_rows == restoration.source_rows


def test_restored_database_serves_a_rider_who_was_signed_in(deployment, restoration):
    with run_gunicorn(restoration.settings, directory=deployment.directory) as server:
        rider = HttpClient(server, restoration.rider.sign_in_response)

        assert rider.get("/api/session-changes").json["sessions"] == [restoration.session]
        assert rider.get("/api/spots?text=tarifa&lat=36&lon=-5.6").json["items"]
        assert rider.get(restoration.photo["filePath"]).mimetype == "image/jpeg"
