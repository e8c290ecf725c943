import logging
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic import ValidationError
from sqlalchemy import func, select

from gustline.accounts.models import User
from gustline.app import create_app
from gustline.database import Base, get_db, run_after_commit
from gustline.errors import ConflictError
from gustline.settings import Settings


@pytest.fixture
def app(app, settings, services):
    """A new application, since Flask accepts no route after its first request."""
    new_app = create_app(settings, services)
    yield new_app
    new_app.extensions["engine"].dispose()


def test_health_answers_without_a_token(client):
    assert client.get("/api/health").json == {"status": "ok"}


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/api/unknown").json == {"code": "not_found", "message": "We could not find that.", "fields": {}}


def test_new_route_requires_a_token_by_default(app, client):
    app.add_url_rule("/probe", "probe", lambda: "secret")

    assert client.get("/probe").status_code == 401


def test_refused_request_commits_nothing(app, rider):
    def add_user_then_refuse():
        get_db().add(User(email="second@example.com", display_name="Second"))
        get_db().flush()
        raise ConflictError("conflict", "Refused.")

    app.add_url_rule("/probe", view_func=add_user_then_refuse)

    rider.get("/probe")

    with app.app_context():
        assert get_db().scalar(select(func.count()).select_from(User)) == 1


def test_after_commit_callback_runs_after_a_successful_request(app, rider):
    calls = []
    app.add_url_rule("/probe", "probe", lambda: run_after_commit(lambda: calls.append("called")) or "")

    rider.get("/probe")

    assert calls == ["called"]


def test_log_of_a_failed_request_holds_no_token(app, rider, caplog):
    app.add_url_rule("/probe/<token>", "probe", lambda token: 1 / 0)

    with caplog.at_level(logging.INFO):
        rider.get("/probe/path-secret?key=query-secret")

    assert "GET /probe/<token> 500" in caplog.text
    assert "-secret" not in caplog.text


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY"])
def test_settings_require_variable(monkeypatch, variable):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///gustline")
    monkeypatch.setenv("SECRET_KEY", "0" * 32)
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        Settings()


def test_migrations_build_the_schema_of_the_models(app):
    with app.extensions["engine"].connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_api_response_is_not_cached(rider):
    assert rider.get("/api/me").headers["Cache-Control"] == "no-store"


def test_public_url_loses_its_trailing_slash(settings):
    assert Settings(**{**dict(settings), "public_url": "https://a.example/"}).public_url == "https://a.example"


def test_public_url_requires_a_scheme(settings):
    with pytest.raises(ValidationError, match="public_url"):
        Settings(**{**dict(settings), "public_url": "a.example"})


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("PATCH", "/api/me", "application/json"),
        ("PUT", "/api/media/{id}?kind=photo", "multipart/form-data; boundary=x"),
        ("PUT", "/api/linked-services/fitnessA/sessions/{id}", "multipart/form-data; boundary=x"),
    ],
)
def test_request_holds_no_database_connection_while_its_body_arrives(app, rider, method, path, content_type):
    connection_counts = set()

    class Body(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(app.extensions["engine"].pool.checkedout())
            return super().readinto(buffer)

    rider.open(path.format(id=uuid4()), method=method, content_type=content_type, input_stream=Body(b"{}"))

    assert connection_counts == {0}


def test_process_opens_no_more_connections_than_its_pool_size(settings, services):
    engine = create_app(settings.model_copy(update={"database_pool_size": 1}), services).extensions["engine"]

    with ThreadPoolExecutor(4) as executor:
        backend_ids = set(executor.map(lambda _: read_backend_id(engine), range(4)))

    engine.dispose()
    assert len(backend_ids) == 1


def read_backend_id(engine):
    """The pause makes concurrent calls overlap."""
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid(), func.pg_sleep(0.05)))
