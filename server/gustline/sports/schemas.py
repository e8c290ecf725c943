from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from gustline.schemas import ApiModel
from gustline.sports.catalogue import SPORTS_BY_ID


def _check_sport_id(sport_id: str) -> str:
    if sport_id not in SPORTS_BY_ID:
        raise ValueError("sportId is not in the sport catalogue")
    return sport_id


SportId = Annotated[str, Field(max_length=50), AfterValidator(_check_sport_id)]


class SportResponse(ApiModel):
    id: str
    name: str
    family: Literal["board", "wheel", "snow", "foot", "other"]
    surface: Literal["water", "land_snow"]
    icon: str
    detects_jumps: bool
    is_wind_sport: bool
    max_plausible_speed_ms: int


class SportList(ApiModel):
    sports: list[SportResponse]
