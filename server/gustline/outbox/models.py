from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class OutboxEntry(Base):
    """A mail or push message that is waiting to be sent. The row is deleted once it is."""

    __tablename__ = "outbox_entries"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    channel: Mapped[str]
    # A mail is encrypted, because it can hold a sign-in link. A push message is JSON, with the text of an inbox row.
    payload: Mapped[bytes]
    # Sign-in links and safety alerts do not wait behind a batch of summaries.
    is_urgent: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)


Index("ix_outbox_entries_order", OutboxEntry.is_urgent.desc(), OutboxEntry.next_attempt_at, OutboxEntry.id)
