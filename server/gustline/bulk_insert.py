"""Inserts many rows with one statement and one parameter, several times faster than binding each value."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, LargeBinary, Text, cast, column, func, insert, literal, select

from gustline.database import Base, get_db


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """All `rows` have the same keys. A column that they omit gets its default, evaluated once for all of them."""
    if not rows:
        return
    types_by_name = {name: model.__table__.c[name].type for name in rows[0]}
    binary_names = {name for name, column_type in types_by_name.items() if isinstance(column_type, LargeBinary)}
    fields = [column(name, Text if name in binary_names else types_by_name[name]) for name in types_by_name]
    document = cast(literal(to_json(rows, bytes_mode="hex").decode()), JSON)
    records = func.json_to_recordset(document).table_valued(*fields).render_derived(with_types=True)
    values = [func.decode(field, "hex") if field.name in binary_names else field for field in records.c]
    get_db().execute(insert(model).from_select(list(types_by_name), select(*values)))
