"""Inserts many rows with one statement and one parameter, several times faster than binding each value."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, cast, column, func, insert, literal, select

from gustline.database import Base


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Insert:
    """`rows` is not empty, and all have the same keys. An omitted column gets its default, evaluated once."""
    fields = [column(name, model.__table__.c[name].type) for name in rows[0]]
    document = cast(literal(to_json(rows).decode()), JSON)
    records = func.json_to_recordset(document).table_valued(*fields).render_derived(with_types=True)
    return insert(model).from_select(list(rows[0]), select(records))
