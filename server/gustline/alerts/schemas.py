from datetime import datetime

from pydantic import Field

from gustline.schemas import ApiModel
from gustline.spots.schemas import SpotSummary


class SpotAlertRequest(ApiModel):
    """`minKn` defaults to the alert's previous threshold, else to the spot's `idealMinKn`."""

    min_kn: float | None = Field(default=None, ge=1, le=60)


class SpotAlertResponse(ApiModel):
    spot: SpotSummary
    min_kn: float
    last_fired_at: datetime | None
    # Beyond the free limit after premium has lapsed.
    is_paused: bool


class SpotAlertList(ApiModel):
    """Oldest first."""

    items: list[SpotAlertResponse]
    free_limit: int
