"""Hourly forecasts for positions and spots."""

import math
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from gustline.clock import get_now
from gustline.forecasts.models import ForecastRun
from gustline.forecasts.sampling import WindSamples, is_run_stale, sample_wind
from gustline.forecasts.schemas import (
    ForecastHour,
    ForecastSource,
    PointForecast,
    SpotDay,
    SpotForecast,
    SpotForecastHour,
)
from gustline.forecasts.suitability import is_daylight, is_direction_ideal
from gustline.forecasts.tiles import FloatArray
from gustline.geography import Position
from gustline.spots.models import Spot
from gustline.spots.service import is_spot_open

HOUR = timedelta(hours=1)
FORECAST_HOUR_COUNT = 7 * 24


def truncate_to_hour(at: datetime) -> datetime:
    return at.astimezone(UTC).replace(minute=0, second=0, microsecond=0)


def list_hours(first_at: datetime, hour_count: int) -> list[datetime]:
    return [truncate_to_hour(first_at) + index * HOUR for index in range(hour_count)]


def describe_sources(runs: Iterable[ForecastRun]) -> list[ForecastSource]:
    """Name each source once, by its best current run if one was used."""
    best_runs: dict[str, ForecastRun] = {}
    for run in sorted(runs, key=lambda run: run.replaced_at is not None):
        best_runs.setdefault(run.source, run)
    return [
        ForecastSource(name=run.source, run_at=run.run_at, is_stale=is_run_stale(run)) for run in best_runs.values()
    ]


def compute_point_forecast(position: Position, times: Sequence[datetime]) -> PointForecast:
    samples = sample_wind(lats=[position.lat], lons=[position.lon], times=times)
    return PointForecast(sources=describe_sources(samples.runs), hours=_build_hours(samples, times, position, 0))


def compute_spot_forecast(spot: Spot) -> SpotForecast:
    """Cover a week from the start of the spot's current day."""
    midnight = get_now().astimezone(ZoneInfo(spot.time_zone)).replace(hour=0, minute=59)
    sources, (hours,) = compute_spot_hours([spot], list_hours(midnight, FORECAST_HOUR_COUNT))
    return SpotForecast(sources=sources, hours=hours)


def compute_spot_hours(
    spots: Sequence[Spot], times: Sequence[datetime]
) -> tuple[list[ForecastSource], list[list[SpotForecastHour]]]:
    """Return the sources, and the hours of each of `spots`."""
    samples = _sample_spots(spots, times, requires_fresh_run=False)
    hours_by_spot = [_build_spot_hours(samples, times, spot, index) for index, spot in enumerate(spots)]
    return describe_sources(samples.runs), hours_by_spot


def find_good_hours(spots: Sequence[Spot], times: Sequence[datetime]) -> Iterator[list[SpotForecastHour]]:
    """Yield the good hours of each of `spots`, from fresh runs only."""
    samples = _sample_spots(spots, times, requires_fresh_run=True)
    for index, spot in enumerate(spots):
        # No object is built for an hour without a value, and most hours have the wrong speed.
        winds_kn = samples.wind_kn[:, index]
        winds_kn[~_is_speed_ideal(spot, winds_kn.round(1))] = math.nan
        yield [hour for hour in _build_spot_hours(samples, times, spot, index) if hour.is_good]


def summarize_day(hours: Iterable[SpotForecastHour], day: date) -> SpotDay:
    daylight_hours = [hour for hour in hours if hour.is_daylight and hour.local_date == day]
    good_hours = [hour for hour in daylight_hours if hour.is_good]
    return SpotDay(
        date=day,
        good_hour_count=len(good_hours),
        first_good_at=good_hours[0].at if good_hours else None,
        peak=max(good_hours or daylight_hours, key=lambda hour: hour.wind_kn, default=None),
    )


def _sample_spots(spots: Sequence[Spot], times: Sequence[datetime], *, requires_fresh_run: bool) -> WindSamples:
    lats, lons = [spot.lat for spot in spots], [spot.lon for spot in spots]
    return sample_wind(lats=lats, lons=lons, times=times, requires_fresh_run=requires_fresh_run)


def _build_spot_hours(
    samples: WindSamples, times: Sequence[datetime], spot: Spot, spot_index: int
) -> list[SpotForecastHour]:
    return [_build_spot_hour(spot, hour) for hour in _build_hours(samples, times, spot, spot_index)]


def _build_hours(
    samples: WindSamples, times: Sequence[datetime], position: Position | Spot, position_index: int
) -> list[ForecastHour]:
    arrays = (samples.wind_kn, samples.gust_kn, samples.dir_deg, samples.temp_c)
    rows = zip(times, *(array[:, position_index].round(1).tolist() for array in arrays), strict=True)
    return [
        ForecastHour(
            at=at,
            wind_kn=wind_kn,
            gust_kn=None if math.isnan(gust_kn) else gust_kn,
            dir_deg=round(dir_deg) % 360,
            temp_c=None if math.isnan(temp_c) else temp_c,
            is_daylight=is_daylight(position.lat, position.lon, at),
        )
        for at, wind_kn, gust_kn, dir_deg, temp_c in rows
        if not math.isnan(wind_kn)
    ]


def _build_spot_hour(spot: Spot, hour: ForecastHour) -> SpotForecastHour:
    local_at = hour.at.astimezone(ZoneInfo(spot.time_zone))
    return SpotForecastHour(
        **vars(hour), local_date=local_at.date(), local_hour=local_at.hour, is_good=_is_good_hour(spot, hour)
    )


def _is_good_hour(spot: Spot, hour: ForecastHour) -> bool:
    return (
        hour.is_daylight
        and _is_speed_ideal(spot, hour.wind_kn)
        and is_direction_ideal(hour.dir_deg, spot.ideal_dirs_deg)
        and is_spot_open(spot, hour.at)
    )


def _is_speed_ideal(spot: Spot, wind_kn: float | FloatArray) -> Any:
    """Compare whole knots, as the forecast table shows them. The result has the shape of `wind_kn`."""
    return (wind_kn >= spot.ideal_min_kn - 0.5) & (wind_kn < spot.ideal_max_kn + 0.5)
