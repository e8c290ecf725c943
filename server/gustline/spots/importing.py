"""Reads spots and tide stations from JSON files. An import adds and updates, and never deletes."""

import json
from collections.abc import Iterable, Sequence
from functools import cache
from pathlib import Path
from typing import Any, get_args

from pydantic import ValidationError
from sqlalchemy import delete, func, select, text
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.schemas import Language
from gustline.spots.markers import rebuild_spot_clusters
from gustline.spots.models import Spot, SpotWord, TideStation
from gustline.spots.schemas import OpenPeriod, SpotRecord, TideStationRecord
from gustline.spots.service import get_country_name


class SpotFileError(Exception):
    """The message names the file and the entry at fault."""


def import_spot_files(paths: Iterable[Path]) -> tuple[int, int]:
    """Store the entries of `paths`, and return the number of spots and of tide stations."""
    records = [record for path in paths for record in _read_records(path)]
    tide_stations = [record for record in records if isinstance(record, TideStationRecord)]
    spots = [record for record in records if isinstance(record, SpotRecord)]
    _upsert_rows(TideStation, [tide_station.model_dump() for tide_station in tide_stations])
    store_spots(spots)
    return len(spots), len(tide_stations)


def store_spots(records: Sequence[SpotRecord]) -> None:
    db = get_db()
    tide_station_ids = {None, *db.scalars(select(TideStation.id))}
    for record in records:
        if record.tide_station_id not in tide_station_ids:
            raise SpotFileError(
                f"spot {record.slug}: tideStationId {record.tide_station_id} is unknown; pass the tide station file too"
            )
    _upsert_rows(Spot, [_build_spot_row(record) for record in records])
    db.execute(delete(SpotWord))
    words = select(func.unnest(func.string_to_array(func.trim(Spot.search_text), " "))).distinct()
    db.execute(insert(SpotWord).from_select(["word"], words))
    rebuild_spot_clusters()
    _prepare_for_search()


def _prepare_for_search() -> None:
    db = get_db()
    # A search scans each GIN index's pending list in full until it is merged.
    db.execute(
        text("SELECT gin_clean_pending_list('ix_spots_search_text'), gin_clean_pending_list('ix_spot_words_word')")
    )
    # With the default sample the planner takes a rare word for a common one, and scans the whole position index.
    db.execute(text("ALTER TABLE spots ALTER search_text SET STATISTICS 1000"))
    db.execute(text("ANALYZE spots, spot_words, spot_clusters"))


def _read_records(path: Path) -> list[SpotRecord | TideStationRecord]:
    try:
        entries = json.loads(path.read_bytes())
    except (ValueError, RecursionError) as error:
        raise SpotFileError(f"{path}: not a JSON file ({error})") from error
    if not isinstance(entries, list):
        raise SpotFileError(f"{path}: the top-level value must be a list of spots or tide stations")
    records: dict[tuple[type, str], SpotRecord | TideStationRecord] = {}
    for entry_number, entry in enumerate(entries, start=1):
        record = _parse_entry(entry, location=f"{path}: entry {entry_number}")
        record_id = record.slug if isinstance(record, SpotRecord) else record.id
        if records.setdefault((type(record), record_id), record) is not record:
            raise SpotFileError(f"{path}: entry {entry_number}: {record_id} is listed twice")
    return list(records.values())


def _parse_entry(entry: Any, *, location: str) -> SpotRecord | TideStationRecord:
    try:
        if isinstance(entry, dict) and "constituents" in entry:
            return TideStationRecord.model_validate(entry)
        return SpotRecord.model_validate(entry)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise SpotFileError(": ".join([location, *map(str, first_error["loc"]), first_error["msg"]])) from error


def _build_spot_row(record: SpotRecord) -> dict[str, Any]:
    return {
        **record.model_dump(exclude={"slug"}),
        "id": record.slug,
        "open_months": _list_open_months(record.open_periods),
        "country_names": _join_country_names(record.country_code),
    }


def _list_open_months(periods: list[OpenPeriod]) -> list[int]:
    def is_in_period(month: int, period: OpenPeriod) -> bool:
        return (month - period.from_month) % 12 <= (period.to_month - period.from_month) % 12

    return [month for month in range(1, 13) if not periods or any(is_in_period(month, period) for period in periods)]


@cache
def _join_country_names(country_code: str) -> str:
    return " ".join(sorted({get_country_name(country_code, language) for language in get_args(Language)}))


def _upsert_rows(model: type[Spot | TideStation], rows: list[dict[str, Any]]) -> None:
    if not rows:
        return
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=["id"], set_={name: statement.excluded[name] for name in rows[0]}
    )
    # One statement cannot update a row twice, so the last file's entry wins. RETURNING enables batching.
    get_db().connection().execute(statement.returning(model.id), list({row["id"]: row for row in rows}.values()))
