from datetime import UTC, date, datetime

from pydantic import AwareDatetime, Field

from gustline.geography import Viewport
from gustline.schemas import ApiModel, Latitude, Longitude
from gustline.spots.schemas import SpotSummary


class ForecastSource(ApiModel):
    name: str
    run_at: datetime
    is_stale: bool


class ForecastHour(ApiModel):
    """`dirDeg` is where the wind comes from."""

    at: datetime
    wind_kn: float
    gust_kn: float | None
    dir_deg: int
    temp_c: float | None
    is_daylight: bool


class LocalForecastHour(ForecastHour):
    # In the spot's time zone or, without a spot, in the rider's.
    local_date: date
    local_hour: int


class SpotForecastHour(LocalForecastHour):
    # In daylight, in an open period, and within the spot's ideal speeds and directions.
    is_good: bool


class PointForecast(ApiModel):
    """Hours without data are left out. The first source is the main one."""

    sources: list[ForecastSource]
    hours: list[ForecastHour]


class LocalForecast(ApiModel):
    sources: list[ForecastSource]
    hours: list[LocalForecastHour]


class SpotForecast(ApiModel):
    sources: list[ForecastSource]
    hours: list[SpotForecastHour]


class BestWindQuery(ApiModel):
    """The position defaults to the rider's home region."""

    lat: Latitude | None = None
    lon: Longitude | None = None
    max_distance_km: float = Field(default=150, gt=0, le=20_100)


class SpotDay(ApiModel):
    """A day in the spot's time zone. `peak` is its windiest good hour, else its windiest daylight hour."""

    date: date
    good_hour_count: int
    first_good_at: datetime | None
    peak: SpotForecastHour | None


class RankedSpot(ApiModel):
    spot: SpotSummary
    has_alert: bool
    good_hour_count: int
    days: list[SpotDay]


class BestWindRanking(ApiModel):
    sources: list[ForecastSource]
    items: list[RankedSpot]


class WindMapQuery(Viewport):
    at: AwareDatetime = Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
    arrow_column_count: int = Field(default=10, ge=2, le=30)


class WindMapArrow(ApiModel):
    lat: float
    lon: float
    wind_kn: float
    dir_deg: int


class WindMap(ApiModel):
    """`imagePath` is a Web Mercator PNG that covers `bounds`, [west, south, east, north], and needs no token."""

    sources: list[ForecastSource]
    # The end of the forecast, or null if there is none.
    last_at: datetime | None
    bounds: list[float]
    image_path: str
    arrows: list[WindMapArrow]
