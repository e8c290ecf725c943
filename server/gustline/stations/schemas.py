from datetime import datetime
from uuid import UUID

from pydantic import Field

from gustline.geography import Position
from gustline.schemas import ApiModel, Latitude, Longitude, StorableText


class StationFields(ApiModel):
    name: StorableText = Field(min_length=1, max_length=100)
    lat: Latitude
    lon: Longitude
    altitude_m: float = Field(ge=-500, le=9000)
    source: StorableText = Field(min_length=1, max_length=100)


class Reading(ApiModel):
    """`dirDeg` is where the wind comes from."""

    measured_at: datetime
    wind_kn: float | None
    gust_kn: float | None
    dir_deg: int | None
    temp_c: float | None


class LatestReading(Reading):
    # The mean of the 10 minutes that end at `measured_at`.
    average_kn: float


class StationSummary(StationFields):
    id: UUID
    latest: LatestReading | None
    # From the position of the request, if it had one.
    distance_m: int | None = None


class StationList(ApiModel):
    items: list[StationSummary]


class NearbyStationsQuery(Position):
    max_distance_km: float = Field(default=50, gt=0, le=500)


class StationDetail(StationSummary):
    """`history` holds 10-minute means, oldest first, of the last `historyHours`: 48 with premium, else 24."""

    history_hours: int
    history: list[Reading]
