"""Keyset pagination, newest first, on a time and an id."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, literal, true, tuple_

from gustline.schemas import ApiModel

Row = TypeVar("Row")
PageKey = tuple[datetime, UUID]

_PAGE_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def decode_cursor(cursor: str) -> PageKey:
    return _PAGE_KEY_ADAPTER.validate_python(cursor.split("_"))


def _check_cursor(cursor: str) -> str:
    if not 1900 <= decode_cursor(cursor)[0].year <= 9000:
        raise ValueError("the year of cursor is outside 1900 to 9000")
    return cursor


class PageQuery(ApiModel):
    cursor: Annotated[str, AfterValidator(_check_cursor)] | None = None


def is_after_cursor(
    cursor: str | None, time: SQLColumnExpression[datetime], row_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return the condition for the rows that follow `cursor` in descending order of `(time, row_id)`."""
    if cursor is None:
        return true()
    cursor_time, cursor_id = decode_cursor(cursor)
    return tuple_(time, row_id) < tuple_(literal(cursor_time), literal(cursor_id))


def build_next_cursor(rows: Sequence[Row], page_size: int, get_key: Callable[[Row], PageKey]) -> str | None:
    if len(rows) < page_size:
        return None
    time, row_id = get_key(rows[-1])
    return f"{time:%Y-%m-%dT%H:%M:%S.%f}Z_{row_id}"
