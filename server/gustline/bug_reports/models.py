from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base


class BugReport(Base):
    __tablename__ = "bug_reports"

    # Made on the phone, so that a repeated upload adds nothing.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The order of arrival, and the number by which moderators refer to a report.
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    screenshot_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    app_version: Mapped[str]
    device_description: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    reporter: Mapped[User] = relationship(lazy="raise")
