from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gustline.schemas import ApiModel, RiderSummary, StorableText

MAX_SCREENSHOT_COUNT = 4


class BugReportRequest(ApiModel):
    text: Annotated[StorableText, Field(min_length=1, max_length=4000)]
    screenshot_ids: Annotated[list[UUID], Field(max_length=MAX_SCREENSHOT_COUNT)]
    app_version: Annotated[StorableText, Field(max_length=50)]
    device_description: Annotated[StorableText, Field(max_length=200)]


class BugReportQuery(ApiModel):
    cursor: Annotated[int, Field(ge=1, lt=2**31)] | None = None


class BugReportResponse(ApiModel):
    id: UUID
    number: int
    reporter: RiderSummary
    text: str
    screenshot_ids: list[UUID]
    app_version: str
    device_description: str
    created_at: datetime


class BugReportPage(ApiModel):
    items: list[BugReportResponse]
    next_cursor: int | None
