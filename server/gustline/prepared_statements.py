"""Statements that PostgreSQL plans once for each connection, for queries that take longer to plan than to run."""

from typing import Any

from sqlalchemy import ColumnElement, Result, Select, literal_column
from sqlalchemy.types import TypeEngine

from gustline.database import get_db


def create_parameter(number: int, parameter_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Return the placeholder of the argument `number` of `PreparedStatement.execute`, counted from 1."""
    return literal_column(f"${number}").cast(parameter_type)


class PreparedStatement:
    """psycopg2 prepares nothing by itself. `name` must be unique among all statements."""

    def __init__(self, name: str, query: Select[*tuple[Any, ...]]) -> None:
        self._name = name
        self._query = query

    def execute(self, *arguments: object) -> Result[*tuple[Any, ...]]:
        # The session flushes by itself only before its own queries.
        get_db().flush()
        connection = get_db().connection()
        # `info` lives as long as the database connection. A prepared statement does too, even after a rollback.
        prepared_names = connection.info.setdefault("prepared_names", set())
        if self._name not in prepared_names:
            sql = self._query.compile(connection, compile_kwargs={"literal_binds": True})
            connection.exec_driver_sql(f"PREPARE {self._name} AS {sql}")
            prepared_names.add(self._name)
        placeholders = ", ".join(["%s"] * len(arguments))
        return connection.exec_driver_sql(f"EXECUTE {self._name}({placeholders})", arguments)
