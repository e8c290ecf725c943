from typing import Annotated, Any, Literal, Self

from pydantic import BeforeValidator, Field, model_validator

from gustline.geography import Position
from gustline.schemas import ApiModel, Latitude, Longitude, StorableText, TimeZone

WaterType = Literal["flat", "chop", "waves", "none"]
SpotLevel = Literal["beginner", "intermediate", "expert"]
Month = Annotated[int, Field(ge=1, le=12)]
ShortText = Annotated[StorableText, Field(min_length=1, max_length=200)]


def _split_on_commas(value: Any) -> Any:
    return [item for item in value.split(",") if item] if isinstance(value, str) else value


class OpenPeriod(ApiModel):
    """Inclusive months. A `from_month` above `to_month` wraps the new year."""

    from_month: Month
    to_month: Month


class TideConstituent(ApiModel):
    name: ShortText
    amplitude: float
    phase: float


class TideStationRecord(ApiModel):
    id: ShortText
    name: ShortText
    lat: Latitude
    lon: Longitude
    chart_datum: ShortText
    datum_offset_m: float
    constituents: list[TideConstituent] = Field(min_length=1, max_length=400)
    attribution: StorableText


class SpotFields(ApiModel):
    name: ShortText
    region: ShortText
    country_code: str = Field(pattern=r"^[A-Z]{2}$")
    lat: Latitude
    lon: Longitude
    time_zone: TimeZone
    water_type: WaterType
    level: SpotLevel
    ideal_dirs_deg: list[Annotated[int, Field(ge=0, le=360)]] = Field(max_length=16)
    ideal_min_kn: float = Field(ge=1, le=60)
    ideal_max_kn: float = Field(ge=1, le=100)
    hazards: list[ShortText] = Field(max_length=30)
    open_periods: list[OpenPeriod] = Field(max_length=12)
    has_tide: bool


class SpotRecord(SpotFields):
    """One entry of an import file."""

    slug: str = Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=100)
    tide_station_id: ShortText | None = None
    is_confirmed: bool = False

    @model_validator(mode="after")
    def check_wind_range(self) -> Self:
        if self.ideal_min_kn > self.ideal_max_kn:
            raise ValueError("idealMinKn is above idealMaxKn")
        return self


class SpotSummary(SpotFields):
    id: str
    # From the position of the request, if it had one.
    distance_m: int | None = None


class SpotDetail(SpotSummary):
    country_name: str
    is_open: bool
    is_confirmed: bool
    tide_station: TideStationRecord | None


class SpotSearchQuery(ApiModel):
    """`waterTypes` and `levels` are comma-separated. `maxDistanceKm` applies only with a position."""

    text: Annotated[StorableText, Field(max_length=100)] = ""
    lat: Latitude | None = None
    lon: Longitude | None = None
    max_distance_km: float | None = Field(default=None, gt=0, le=20_100)
    water_types: Annotated[list[WaterType], BeforeValidator(_split_on_commas)] = Field(default=[], max_length=4)
    levels: Annotated[list[SpotLevel], BeforeValidator(_split_on_commas)] = Field(default=[], max_length=3)
    is_open_now: bool = False
    limit: int = Field(default=30, ge=1, le=500)

    @property
    def origin(self) -> Position | None:
        return None if self.lat is None or self.lon is None else Position(lat=self.lat, lon=self.lon)


class SpotList(ApiModel):
    items: list[SpotSummary]


class SpotMarker(ApiModel):
    id: str
    name: str
    lat: float
    lon: float


class SpotClusterMarker(ApiModel):
    lat: float
    lon: float
    spot_count: int


class SpotMarkers(ApiModel):
    spots: list[SpotMarker]
    clusters: list[SpotClusterMarker]
