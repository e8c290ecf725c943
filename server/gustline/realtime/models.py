from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class SocketLease(Base):
    """One open socket. Its process renews the row, and closes the socket once the row is gone."""

    __tablename__ = "socket_leases"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    login_id: Mapped[UUID] = mapped_column(ForeignKey("logins.id", ondelete="CASCADE"), index=True)
    renewed_at: Mapped[datetime] = mapped_column(default=get_now)
