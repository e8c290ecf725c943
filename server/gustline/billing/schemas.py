from datetime import datetime
from typing import Literal

from pydantic import Field

from gustline.schemas import ApiModel, StorableText


class PurchaseRequest(ApiModel):
    plan_id: Literal["monthly", "yearly"]
    receipt: StorableText = Field(min_length=1, max_length=100_000)


class PremiumStatus(ApiModel):
    premium_until: datetime
