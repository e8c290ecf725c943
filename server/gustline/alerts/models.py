from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class SpotAlert(Base):
    """Switching an alert off keeps its row, so that toggling the bell does not reset `last_fired_at`."""

    __tablename__ = "spot_alerts"
    # Free space in each page lets the hourly check set `last_fired_at` without writing to the indexes.
    __table_args__ = ({"postgresql_with": {"fillfactor": 45}},)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True, index=True)
    min_kn: Mapped[float]
    is_on: Mapped[bool]
    switched_on_at: Mapped[datetime]
    last_fired_at: Mapped[datetime | None]
