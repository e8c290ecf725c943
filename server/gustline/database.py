"""One SQLAlchemy session and one commit per request, job or command."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any, ClassVar

from flask import Flask, Response, current_app, g
from pydantic_core import from_json, to_json
from sqlalchemy import URL, DateTime, Double, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from gustline.settings import Settings


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), float: Double, str: Text}


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, since SQLAlchemy resolves a plain `postgresql://` address to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, settings: Settings) -> None:
    app.extensions["engine"] = create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        # Requests wait for a connection, so no code may open a second one while it holds the first.
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
        # JIT compilation takes longer than any statement of this application runs without it.
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )
    app.after_request(_commit_successful_request)
    app.teardown_appcontext(_close_session)


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["engine"]
    return engine


def get_db() -> Session:
    """Return the session of the current application context."""
    if "db" not in g:
        g.db = Session(get_engine(), expire_on_commit=False)
    db: Session = g.db
    return db


def run_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` once the current transaction is committed, and never if it is rolled back."""
    get_db().info.setdefault("after_commit", []).append(callback)


@contextmanager
def open_transaction(app: Flask) -> Iterator[None]:
    """Run a job or command in an application context of its own, and commit if it raises nothing."""
    with app.app_context():
        yield
        _commit_transaction()


@contextmanager
def open_savepoint() -> Iterator[None]:
    """If the block raises, roll back its statements and drop its after-commit callbacks. The transaction goes on."""
    callbacks = get_db().info.setdefault("after_commit", [])
    callback_count = len(callbacks)
    try:
        with get_db().begin_nested():
            yield
    except Exception:
        del callbacks[callback_count:]
        raise


def _commit_transaction() -> None:
    if "db" not in g:
        return
    db = get_db()
    callbacks = db.info.pop("after_commit", [])
    db.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The data is committed, so a failed callback must not turn the response into an error.
            current_app.logger.exception("after-commit callback %r failed", callback)


def _commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        _commit_transaction()
    return response


def _close_session(_error: BaseException | None) -> None:
    db = g.pop("db", None)
    if db is not None:
        db.close()
