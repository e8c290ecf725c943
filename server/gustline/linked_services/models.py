from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class LinkedService(Base):
    __tablename__ = "linked_services"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    provider: Mapped[str] = mapped_column(primary_key=True)
    # The OAuth token response as JSON.
    encrypted_token: Mapped[bytes]


class LinkAttempt(Base):
    """An authorization in progress. A new attempt replaces the user's earlier one."""

    __tablename__ = "link_attempts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    provider: Mapped[str]
    state: Mapped[str] = mapped_column(unique=True)
    code_verifier: Mapped[str]
    # Both are set by the platform's redirect. Only the browser that it redirected learns the ticket.
    encrypted_code: Mapped[bytes | None]
    ticket: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SessionExport(Base):
    """Records that a track was sent, so that sending it again changes nothing."""

    __tablename__ = "session_exports"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True)
    provider: Mapped[str] = mapped_column(primary_key=True)
    track_id: Mapped[UUID] = mapped_column(primary_key=True)
