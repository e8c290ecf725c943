from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class Media(Base):
    """A photo or video. The phone chooses `id`, so a parent record may name it before the upload arrives."""

    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[str]
    # The directory of its files, relative to the media directory.
    key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[float | None]
    # The size of its files on disk, which counts towards the owner's quota.
    byte_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
