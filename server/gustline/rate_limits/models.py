from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class RateLimitCounter(Base):
    """The attempts in one fixed window."""

    __tablename__ = "rate_limit_counters"

    # An HMAC, since the plain key holds an email address, an IP address or a user id.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
