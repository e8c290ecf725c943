"""Runs the commands of docs/server.md in a copy of the server that has no development files."""

import email
import email.policy
import json
import shutil
import socket
import subprocess
import sys
from contextlib import contextmanager
from queue import Queue
from uuid import uuid4

import requests
from aiosmtpd.controller import Controller
from flask import Response
from sqlalchemy import NullPool, create_engine, select

from dev.databases import build_database_url, create_temporary_database, drop_database
from dev.gunicorn_server import SERVER_DIRECTORY, build_environment
from gustline.database import Base, parse_database_url
from tests.support.sockets import RiderSocket

RELEASE_FILE_NAMES = [".flaskenv", "alembic.ini", "data", "gunicorn.conf.py", "gustline", "migrations"]
TIMEOUT_SEC = 60


def copy_release_files(output_directory):
    def list_ignored_names(directory, names):
        return set(names) - set(RELEASE_FILE_NAMES) if directory == str(SERVER_DIRECTORY) else []

    return shutil.copytree(str(SERVER_DIRECTORY), output_directory, ignore=list_ignored_names)


def start_flask_command(directory, settings, *arguments):
    return subprocess.Popen([sys.executable, "-m", "flask", *arguments], cwd=directory, env=build_environment(settings))


def run_flask_command(directory, settings, *arguments):
    assert start_flask_command(directory, settings, *arguments).wait(TIMEOUT_SEC) == 0


@contextmanager
def run_jobs(directory, settings):
    with start_flask_command(directory, settings, "jobs", "run") as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def open_empty_database():
    url = build_database_url(f"gustline_test_{uuid4().hex}")
    create_temporary_database(url)
    try:
        yield url
    finally:
        drop_database(url)


def read_rows_by_table(database_url):
    with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
        return {
            table.name: sorted(map(repr, map(tuple, connection.execute(select(table)))))
            for table in Base.metadata.sorted_tables
        }


class SmtpInbox:
    def __init__(self):
        self._messages = Queue()
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self._messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def wait_for_text(self, recipient):
        while (message := self._messages.get(timeout=TIMEOUT_SEC))["To"] != recipient:
            pass
        return message.get_body(("plain",)).get_content()


@contextmanager
def run_smtp_server():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=TIMEOUT_SEC)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


class HttpClient:
    """Has the methods of a test client, so that the helpers in `tests.support` work over HTTP."""

    def __init__(self, server, sign_in_response=None):
        self.server = server
        self.sign_in_response = sign_in_response
        self.id = sign_in_response and sign_in_response["user"]["id"]
        self._token = sign_in_response and sign_in_response["tokens"]["accessToken"]

    def get(self, path):
        return self._send("GET", path)

    def post(self, path, **options):
        return self._send("POST", path, **options)

    def put(self, path, **options):
        return self._send("PUT", path, **options)

    def open_socket(self, headers=None):
        rider_socket = RiderSocket(self.server.port, json.dumps({"token": self._token}), headers)
        rider_socket.receive_payload("ready")
        return rider_socket

    def _send(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self._token}"} if self._token else {}
        response = requests.request(method, self.server.url + path, headers=headers, timeout=TIMEOUT_SEC, **options)
        response.raise_for_status()
        return Response(response.content, response.status_code, content_type=response.headers.get("Content-Type"))
