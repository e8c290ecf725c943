from datetime import datetime

from pydantic import Field

from gustline.notifications.preferences import NotificationKind
from gustline.schemas import ApiModel, StorableText

MAX_NOTIFICATION_ID = 2**53


class NotificationQuery(ApiModel):
    cursor: int | None = Field(default=None, ge=0, le=MAX_NOTIFICATION_ID)


class NotificationResponse(ApiModel):
    id: int
    kind: NotificationKind
    title: str
    body: str
    link: str
    is_silent: bool
    is_read: bool
    created_at: datetime


class NotificationPage(ApiModel):
    items: list[NotificationResponse]
    next_cursor: int | None
    unread_count: int


class NotificationReadRequest(ApiModel):
    newest_id: int = Field(ge=0, le=MAX_NOTIFICATION_ID)


class PushDeviceRequest(ApiModel):
    token: StorableText = Field(min_length=1, max_length=512)
