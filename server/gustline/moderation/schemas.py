from datetime import datetime
from typing import Literal
from uuid import UUID

from gustline.pagination import PageQuery
from gustline.schemas import ApiModel, RiderSummary

ItemType = Literal["comment", "review", "message", "session"]
ReportReason = Literal["spam", "abuse", "unsafe", "other"]


class ReportRequest(ApiModel):
    item_type: ItemType
    item_id: UUID
    reason: ReportReason


class CaseQuery(PageQuery):
    status: Literal["open", "hidden"] = "open"


class CaseDecision(ApiModel):
    status: Literal["hidden", "restored"]


class CaseResponse(ApiModel):
    id: UUID
    item_type: ItemType
    status: Literal["open", "hidden"]
    created_at: datetime
    author: RiderSummary
    text: str
    media_ids: list[UUID]
    is_hidden: bool
    report_count: int
    reasons: list[ReportReason]


class CasePage(ApiModel):
    items: list[CaseResponse]
    next_cursor: str | None
