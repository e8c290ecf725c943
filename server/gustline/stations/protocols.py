"""Parses the Weather Underground and Ecowitt upload protocols, which share their field names and imperial units."""

import math
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

from gustline.clock import get_now
from gustline.errors import ApiError
from gustline.stations.ingest import READING_RETENTION
from gustline.stations.schemas import Reading
from gustline.units import KNOTS_PER_MPH

MAX_CLOCK_SKEW = timedelta(minutes=10)
WIND_RANGE_MPH = (0, 250)
DIRECTION_RANGE_DEG = (0, 360)
TEMPERATURE_RANGE_F = (-130, 150)

_NO_VALUE = -9999


def parse_upload(fields: Mapping[str, str]) -> Reading:
    """Prefer averaged fields to instantaneous ones, and ignore unknown fields."""
    wind_mph = _read_first_number(fields, ("windspdmph_avg2m", "windspdmph_avg10m", "windspeedmph"), WIND_RANGE_MPH)
    gust_mph = _read_first_number(fields, ("windgustmph", "windgustmph_10m"), WIND_RANGE_MPH)
    dir_deg = _read_first_number(fields, ("winddir_avg2m", "winddir_avg10m", "winddir"), DIRECTION_RANGE_DEG)
    temp_f = _read_first_number(fields, ("tempf",), TEMPERATURE_RANGE_F)
    return Reading(
        measured_at=_parse_time(fields.get("dateutc") or "now"),
        wind_kn=None if wind_mph is None else round(wind_mph * KNOTS_PER_MPH, 1),
        gust_kn=None if gust_mph is None else round(gust_mph * KNOTS_PER_MPH, 1),
        dir_deg=None if dir_deg is None else round(dir_deg) % 360,
        temp_c=None if temp_f is None else round((temp_f - 32) / 1.8, 1),
    )


def _read_first_number(fields: Mapping[str, str], names: tuple[str, ...], valid_range: tuple[int, int]) -> float | None:
    """Consoles send an absent, empty, non-numeric or -9999 field for a sensor with no value."""
    for name in names:
        try:
            value = float(fields.get(name, ""))
        except ValueError:
            continue
        if value == _NO_VALUE or math.isnan(value):
            continue
        if not valid_range[0] <= value <= valid_range[1]:
            raise _create_field_error(name, f"must be from {valid_range[0]} to {valid_range[1]}")
        return value
    return None


def _parse_time(text: str) -> datetime:
    now = get_now()
    try:
        measured_at = now if text == "now" else datetime.strptime(text, "%Y-%m-%d %H:%M:%S").replace(tzinfo=UTC)
    except ValueError as error:
        raise _create_field_error("dateutc", "must be YYYY-MM-DD HH:MM:SS or now") from error
    if not now - READING_RETENTION <= measured_at <= now + MAX_CLOCK_SKEW:
        raise _create_field_error("dateutc", "must be a UTC time in the last 48 hours")
    return min(measured_at, now)


def _create_field_error(name: str, requirement: str) -> ApiError:
    return ApiError("invalid_reading", f"{name} {requirement}", fields={name: requirement})
