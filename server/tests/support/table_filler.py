"""Puts a row in every table, whatever its columns."""

from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from gustline.clock import get_now
from gustline.database import Base, get_db

VALUE_FACTORIES_BY_TYPE = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    bytes: lambda: uuid4().bytes,
    bool: lambda: False,
    int: lambda: 1,
    float: lambda: 1.0,
    list: list,
    dict: dict,
    object: dict,
    datetime: get_now,
    date: lambda: get_now().date(),
    time: time,
    timedelta: timedelta,
}


def fill_empty_tables(*, user_ids):
    """A table's first reference to a user gets `user_ids[0]`, and any further one `user_ids[1]`."""
    for table in Base.metadata.sorted_tables:
        if get_db().execute(select(table)).first() is None:
            get_db().execute(insert(table).values(_build_row(table, user_ids)))


def _build_row(table, user_ids):
    row = {}
    user_id = user_ids[0]
    for column in table.columns:
        parent_column = next((foreign_key.column for foreign_key in column.foreign_keys), None)
        if parent_column is None:
            if not (column.nullable or column.default or column.server_default or column is table.autoincrement_column):
                row[column.name] = VALUE_FACTORIES_BY_TYPE[column.type.python_type]()
        elif parent_column.table.name == "users":
            row[column.name], user_id = user_id, user_ids[1]
        else:
            row[column.name] = get_db().scalar(select(parent_column))
    return row
