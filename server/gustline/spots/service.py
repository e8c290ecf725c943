from datetime import datetime
from zoneinfo import ZoneInfo

from babel import Locale
from sqlalchemy import ColumnElement, SmallInteger, any_, cast, extract, func

from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.geography import Position, compute_distance_m
from gustline.spots.models import Spot, TideStation
from gustline.spots.schemas import SpotDetail, SpotSummary


def load_spot(spot_id: str) -> Spot:
    spot = None if "\x00" in spot_id else get_db().get(Spot, spot_id)
    if spot is None:
        raise NotFoundError("spot_not_found", "This spot is no longer in the guide.")
    return spot


def is_spot_open(spot: Spot, at: datetime) -> bool:
    return at.astimezone(ZoneInfo(spot.time_zone)).month in spot.open_months


def select_is_open(at: datetime) -> ColumnElement[bool]:
    """The SQL form of `is_spot_open`."""
    return cast(extract("month", func.timezone(Spot.time_zone, at)), SmallInteger) == any_(Spot.open_months)


def get_country_name(country_code: str, language: str) -> str:
    return str(Locale(language).territories.get(country_code, country_code))


def summarize_spot(spot: Spot, origin: Position | None = None) -> SpotSummary:
    summary = SpotSummary.model_validate(spot)
    if origin:
        summary.distance_m = round(compute_distance_m(origin, spot.lat, spot.lon))
    return summary


def describe_spot(*, spot_id: str, language: str) -> SpotDetail:
    spot = load_spot(spot_id)
    tide_station = get_db().get(TideStation, spot.tide_station_id) if spot.has_tide and spot.tide_station_id else None
    return SpotDetail.model_validate(
        {
            **summarize_spot(spot).model_dump(),
            "country_name": get_country_name(spot.country_code, language),
            "is_open": is_spot_open(spot, get_now()),
            "is_confirmed": spot.is_confirmed,
            "tide_station": tide_station,
        }
    )
