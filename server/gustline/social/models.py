from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class Follow(Base):
    """A follow, or a request to follow while `is_approved` is false."""

    __tablename__ = "follows"
    __table_args__ = (Index(None, "followee_id", "follower_id"),)

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    is_approved: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
