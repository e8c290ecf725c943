"""The forecast for a position that need not be a spot."""

from zoneinfo import ZoneInfo

from gustline.clock import get_now
from gustline.forecasts.schemas import LocalForecast, LocalForecastHour
from gustline.forecasts.service import FORECAST_HOUR_COUNT, compute_point_forecast, list_hours
from gustline.geography import Position


def compute_local_forecast(position: Position, *, time_zone: str) -> LocalForecast:
    """Cover a week from the current hour, with the dates and hours of `time_zone`."""
    forecast = compute_point_forecast(position, list_hours(get_now(), FORECAST_HOUR_COUNT))
    hours = []
    for hour in forecast.hours:
        local_at = hour.at.astimezone(ZoneInfo(time_zone))
        hours.append(LocalForecastHour(**vars(hour), local_date=local_at.date(), local_hour=local_at.hour))
    return LocalForecast(sources=forecast.sources, hours=hours)
