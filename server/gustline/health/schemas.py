from typing import Literal

from gustline.schemas import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]
