from typing import Literal
from uuid import UUID

from gustline.schemas import ApiModel

MediaKind = Literal["photo", "video"]


class MediaUploadQuery(ApiModel):
    kind: MediaKind


class MediaResponse(ApiModel):
    """Each path is signed for this media and the caller's login, and needs no Authorization header."""

    id: UUID
    kind: MediaKind
    width: int
    height: int
    duration_sec: float | None
    file_path: str
    thumbnail_path: str
