"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text

from gustline.database import parse_database_url
from gustline.migration.service import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///gustline_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that holds the dev database."""
    return make_url(get_dev_database_url()).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not _execute_on_server(database_url, "SELECT 1 FROM pg_database WHERE datname = :name", name=name):
        _execute_on_server(database_url, f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")


def create_temporary_database(database_url: str) -> None:
    """Create a database whose commits do not wait for the disk, as it need not survive a crash of PostgreSQL."""
    create_database_if_missing(database_url)
    _execute_on_server(database_url, f'ALTER DATABASE "{make_url(database_url).database}" SET synchronous_commit = off')


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)')


@contextmanager
def open_benchmark_database() -> Iterator[str]:
    """Yield the address of a new, migrated database with durable commits, and drop it afterwards."""
    database_url = build_database_url(f"gustline_benchmark_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _execute_on_server(database_url: str, statement: str, **parameters: object) -> int:
    """Run `statement` in the maintenance database and return its row count."""
    maintenance_url = parse_database_url(database_url).set(database="postgres")
    with create_engine(maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect() as connection:
        return connection.execute(text(statement), parameters).rowcount
