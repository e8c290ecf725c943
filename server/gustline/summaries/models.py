from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class SummaryClaim(Base):
    """The last local day for which the user's evening summary was sent or found empty."""

    __tablename__ = "summary_claims"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date]
