"""Two gunicorn processes share one database."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
import requests

from dev.gunicorn_server import run_gunicorn
from tests.support.media import encode_image, encode_video
from tests.support.messages import list_texts
from tests.support.sockets import open_rider_socket

TEXTS = [f"message {number}" for number in range(20)]


@pytest.fixture
def servers(app, settings):
    with run_gunicorn(settings) as first, run_gunicorn(settings) as second:
        yield first, second


def send_request(server, rider, path, **options):
    headers = {"Authorization": f"Bearer {rider.issue_token()}"}
    response = requests.put(server.url + path, headers=headers, timeout=30, **options)
    response.raise_for_status()
    return response.json()


def send_texts(servers, rider, conversation_id, texts):
    """Send each text as the app does: under one id, repeated until a server answers."""
    for text in texts:
        path = f"/api/conversations/{conversation_id}/messages/{uuid4()}"
        try:
            send_request(servers[0], rider, path, json={"text": text})
        except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            send_request(servers[1], rider, path, json={"text": text})


def receive_texts(socket, texts_by_sequence, *, last_text):
    while last_text not in texts_by_sequence.values():
        message = socket.receive_payload("message.new")
        texts_by_sequence[message["sequence"]] = message["text"]


def test_killing_the_senders_process_loses_and_duplicates_nothing(servers, rider, friend, conversation_id):
    socket, texts_by_sequence = open_rider_socket(servers[1].port, friend), {}
    with ThreadPoolExecutor() as executor:
        sending = executor.submit(send_texts, servers, rider, conversation_id, TEXTS)
        receive_texts(socket, texts_by_sequence, last_text=TEXTS[5])
        servers[0].kill()
        receive_texts(socket, texts_by_sequence, last_text=TEXTS[-1])
        sending.result()
    assert list(texts_by_sequence.values()) == list_texts(friend, conversation_id) == TEXTS


def test_killing_the_recipients_process_loses_and_duplicates_nothing(servers, rider, friend, conversation_id):
    socket, texts_by_sequence = open_rider_socket(servers[1].port, friend), {}
    send_texts(servers, rider, conversation_id, TEXTS[:5])
    receive_texts(socket, texts_by_sequence, last_text=TEXTS[4])
    servers[1].kill()
    send_texts(servers, rider, conversation_id, TEXTS[5:10])

    socket = open_rider_socket(servers[0].port, friend)
    history = friend.get(f"/api/conversations/{conversation_id}/messages").json["items"]
    texts_by_sequence |= {message["sequence"]: message["text"] for message in history}
    send_texts(servers, rider, conversation_id, TEXTS[10:])
    receive_texts(socket, texts_by_sequence, last_text=TEXTS[-1])
    assert [text for _, text in sorted(texts_by_sequence.items())] == TEXTS


def test_media_sent_through_one_process_downloads_from_another(servers, rider, tmp_path):
    for kind, content in {"photo": encode_image(), "video": encode_video(tmp_path)}.items():
        media = send_request(servers[0], rider, f"/api/media/{uuid4()}?kind={kind}", files={"file": content})
        assert requests.get(servers[1].url + media["thumbnailPath"], timeout=30).headers["Content-Type"] == "image/jpeg"
