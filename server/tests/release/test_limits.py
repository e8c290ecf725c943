"""Input past a limit is refused by a gunicorn process whose memory is capped."""

import json
import struct
import zlib
from http.client import HTTPConnection
from uuid import uuid4

import pytest
from PIL import Image
from wsproto.frame_protocol import CloseReason

from dev.gunicorn_server import run_gunicorn
from tests.release.capped_server import TIMEOUT_SEC, send_request
from tests.support.long_tracks import create_repeating_session
from tests.support.media import encode_image, encode_video
from tests.support.riders import create_rider
from tests.support.sessions import build_points, describe_track
from tests.support.sockets import RiderSocket

MEGABYTE = 1024 * 1024


def build_creation(**track_fields):
    track = describe_track(build_points(0), **track_fields)
    body = {"operationId": str(uuid4()), "title": "", "visibility": "private", "timeZone": "UTC", "track": track}
    return "POST", f"/api/sessions/{uuid4()}/create", body


def build_batch(points):
    return "PUT", f"/api/sessions/{uuid4()}/tracks/{uuid4()}/batches/0", points


def encode_png_claiming_size(width, height):
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize(
    ("method", "path", "content_type", "byte_count", "expected_code"),
    [
        ("PATCH", "/api/me", "application/json", 2 * MEGABYTE + 1, "too_large"),
        ("POST", "/api/auth/sign-in", "application/json", 10**12, "too_large"),
        ("PUT", "/api/media/{id}?kind=photo", "multipart/form-data; boundary=x", 11 * MEGABYTE, "photo_too_large"),
        ("PUT", "/api/media/{id}?kind=video", "multipart/form-data; boundary=x", 51 * MEGABYTE, "video_too_large"),
        ("PUT", "/api/linked-services/fitnessA/sessions/{id}", "multipart/form-data; boundary=x", 10**8, "too_large"),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    server, rider, method, path, content_type, byte_count, expected_code
):
    connection = HTTPConnection("127.0.0.1", server.port, timeout=TIMEOUT_SEC)
    headers = {"Authorization": f"Bearer {rider.issue_token()}", "Content-Type": content_type}

    connection.request(method, path.format(id=uuid4()), headers={**headers, "Content-Length": str(byte_count)})

    assert json.load(connection.getresponse())["code"] == expected_code
    connection.close()


REQUEST_BUILDERS_BY_NAME = {
    "batch of 1,001 points": lambda: build_batch(build_points(1001)),
    "batch of invalid values": lambda: build_batch({"lat": [""] * 600_000}),
    "segments": lambda: build_creation(segments=[{}] * 600_000),
    "jumps": lambda: build_creation(jumps=[{}] * 5000),
    "preview of 2,001 vertices": lambda: build_creation(preview=[[[0, 0, 0]] * 2001]),
    "preview line of invalid values": lambda: build_creation(preview=[[0] * 1_000_000]),
    "preview lines of invalid values": lambda: build_creation(preview=[[[]] * 60] * 10_000),
    "speed records": lambda: build_creation(speedRecordsMs=dict.fromkeys(range(150_000), "")),
    "notification toggles": lambda: ("PATCH", "/api/me", {"notifyPrefs": dict.fromkeys(range(150_000), "")}),
    "sports": lambda: ("PATCH", "/api/me", {"sportIds": [0] * 1_000_000}),
    "name": lambda: ("PATCH", "/api/me", {"displayName": "a" * 2_000_000}),
    "password": lambda: ("POST", "/api/auth/sign-in", {"email": "ana@example.com", "password": "a" * 2_000_000}),
    "email": lambda: ("POST", "/api/auth/sign-in", {"email": "a@" * 1_000_000, "password": "a"}),
    "message": lambda: ("PUT", f"/api/conversations/{uuid4()}/messages/{uuid4()}", {"text": "a" * 4001}),
}


@pytest.mark.parametrize("name", REQUEST_BUILDERS_BY_NAME)
def test_oversized_field_is_refused_with_a_short_answer(server, rider, name):
    method, path, body = REQUEST_BUILDERS_BY_NAME[name]()
    content = json.dumps(body, separators=(",", ":"))

    response = send_request(server, rider, method, path, data=content, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    assert len(response.content) < 10_000


@pytest.mark.parametrize("is_masked", [False, True])
def test_track_of_the_most_points_downloads_under_the_cap(app, server, rider, is_masked):
    session_id = create_repeating_session(rider, batch_count=1000, sportId="running")

    response = send_request(
        server, create_rider(app) if is_masked else rider, "GET", f"/api/sessions/{session_id}/track"
    )

    assert (len(response.json()["points"]["lat"]) < 1_000_000) == is_masked


def test_batch_index_past_the_most_points_is_refused(server, rider):
    path = f"/api/sessions/{uuid4()}/tracks/{uuid4()}/batches/1001"

    assert send_request(server, rider, "PUT", path, json=build_points(1)).status_code == 404


def test_oversized_socket_frame_closes_the_socket(server):
    assert RiderSocket(server.port, "a" * 4097).wait_for_close_code() == CloseReason.MESSAGE_TOO_BIG


def test_deeply_nested_json_is_refused(server, rider):
    assert send_request(server, rider, "PATCH", "/api/me", data="[" * 1_000_000).json()["code"] == "bad_request"


@pytest.mark.parametrize(
    ("kind", "create_content", "expected_code"),
    [
        ("photo", lambda _: encode_png_claiming_size(8000, 8000), "photo_too_many_pixels"),
        ("photo", lambda _: encode_png_claiming_size(100_000, 100_000), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image(Image.new("L", (8000, 8000))), "photo_too_many_pixels"),
        ("photo", lambda _: encode_png_claiming_size(1, 52_000_000), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image(Image.new("L", (4001, 4000)), progressive=True), "photo_too_many_pixels"),
        ("video", lambda directory: encode_video(directory, duration_sec=120, an=None), "video_too_long"),
        ("video", lambda directory: encode_video(directory, s="4200x2400", vframes=1), "video_too_many_pixels"),
    ],
)
def test_oversized_media_is_refused(server, rider, tmp_path, kind, create_content, expected_code):
    files = {"file": create_content(tmp_path)}

    response = send_request(server, rider, "PUT", f"/api/media/{uuid4()}?kind={kind}", files=files)

    assert response.json()["code"] == expected_code


def test_refused_photo_logs_no_traceback(settings, rider, capfd):
    with run_gunicorn(settings) as server:
        response = send_request(server, rider, "PUT", f"/api/media/{uuid4()}?kind=photo", files={"file": b"text"})

    assert response.json()["code"] == "photo_unreadable"
    assert "Traceback" not in capfd.readouterr().err
