from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base


class Report(Base):
    __tablename__ = "reports"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id", ondelete="CASCADE"), primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    reason: Mapped[str]
    # A closed report no longer counts, and still keeps its reporter from reporting the item again.
    is_closed: Mapped[bool] = mapped_column(default=False)


class ModerationCase(Base):
    """One reported item. `status` is open, hidden or restored."""

    __tablename__ = "moderation_cases"
    __table_args__ = (UniqueConstraint("item_id", "item_type"), Index(None, "status", "created_at", "id"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    item_type: Mapped[str]
    item_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    author: Mapped[User] = relationship()
    reports: Mapped[list[Report]] = relationship(passive_deletes=True)
