"""Each test process gets a database of its own, built by the migrations and emptied after each test."""

from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import text

from dev.databases import build_database_url, create_temporary_database, drop_database
from dev.fakes import FakeBilling, FakeMailer, FakePush
from gustline.app import create_app
from gustline.database import Base
from gustline.migration.service import upgrade_database
from gustline.services import Services
from gustline.settings import Settings
from tests.support.clock import START_AT
from tests.support.riders import create_rider
from tests.support.sockets import serve_sockets

SECRET_KEY = "test-secret-key-of-32-characters"


@pytest.fixture(scope="session")
def database_url():
    url = build_database_url(f"gustline_test_{uuid4().hex}")
    create_temporary_database(url)
    upgrade_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Reused by every test of the process, with its connections and compiled SQL. Tests take `app`."""
    app = create_app(Settings(database_url=database_url, secret_key=SECRET_KEY), Services(mailer=FakeMailer()))
    yield app
    app.extensions["engine"].dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        public_url="https://gustline.example",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def services():
    return Services(mailer=FakeMailer(), push=FakePush(), billing=FakeBilling())


@pytest.fixture
def app(shared_app, settings, services):
    shared_app.extensions.update(settings=settings, services=services)
    yield shared_app
    with shared_app.extensions["engine"].begin() as connection:
        connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in Base.metadata.sorted_tables[::-1])))


@pytest.fixture
def client(app):
    """An anonymous client."""
    return app.test_client()


@pytest.fixture
def rider(app):
    return create_rider(app)


@pytest.fixture
def moderator(app):
    return create_rider(app, role="moderator")


@pytest.fixture
def socket_server(app):
    """Serves `app` on a loopback port; `socket_server.connect(rider)` opens an authenticated socket."""
    with serve_sockets(app) as server:
        yield server


@pytest.fixture
def clock():
    """Stops the time at START_AT. Move it with `clock.shift` or `clock.move_to`."""
    with time_machine.travel(START_AT, tick=False) as traveller:
        yield traveller
