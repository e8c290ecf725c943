from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The rider whose name or words the text holds, so that it is hidden and purged with them.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    is_silent: Mapped[bool]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


# Partial, because alerts and summaries, which are inserted in bulk, have no actor.
Index("ix_notifications_actor_id", Notification.actor_id, postgresql_where=Notification.actor_id.is_not(None))


class PushDevice(Base):
    """Belongs to a login, so that signing out stops its push messages."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    login_id: Mapped[UUID] = mapped_column(ForeignKey("logins.id", ondelete="CASCADE"), index=True)
