from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base


class EmergencyContact(Base):
    __tablename__ = "emergency_contacts"
    __table_args__ = (UniqueConstraint("user_id", "rider_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    phone_number: Mapped[str | None]
    # The contact's own account. The name and the phone number outlast its deletion.
    rider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class ContactRefusal(Base):
    """`rider_id` declines alerts from `user_id`. It outlasts the contact, so adding them again does not undo it."""

    __tablename__ = "contact_refusals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)


class SafetyAlert(Base):
    """An SOS, or a missed check-in."""

    __tablename__ = "safety_alerts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[str]
    # When the rider sent the SOS, or was due back.
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_now)
    resolved_at: Mapped[datetime | None]
    # When the all-clear of an SOS was sent. It waits until no SOS of the rider is open.
    all_clear_at: Mapped[datetime | None]
    session_id: Mapped[UUID | None]
    tracking_token: Mapped[str | None]
    # The fields of an AlertPosition.
    position: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    owner: Mapped[User] = relationship()


class AlertRecipient(Base):
    __tablename__ = "alert_recipients"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("safety_alerts.id", ondelete="CASCADE"), primary_key=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    has_push: Mapped[bool]
    mail_status: Mapped[str]
    has_all_clear: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class CheckIn(Base):
    """The return time of one ride. A cancelled one keeps its row, so that a delayed request cannot restart it."""

    __tablename__ = "check_ins"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int]
    # Null once cancelled.
    due_at: Mapped[datetime | None]
    is_reminded: Mapped[bool] = mapped_column(default=False)
    alert_id: Mapped[UUID | None] = mapped_column(ForeignKey("safety_alerts.id", ondelete="CASCADE"), index=True)

    owner: Mapped[User] = relationship()


Index("ix_check_ins_pending", CheckIn.due_at, postgresql_where=CheckIn.alert_id.is_(None))
