from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gustline.clock import get_now
from gustline.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    avatar_media_id: Mapped[UUID | None]
    role: Mapped[str] = mapped_column(default="rider")
    premium_until: Mapped[datetime | None]
    language: Mapped[str] = mapped_column(default="en")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    units_water: Mapped[str] = mapped_column(default="knots")
    units_land: Mapped[str] = mapped_column(default="kmh")
    appearance: Mapped[str] = mapped_column(default="system")
    default_visibility: Mapped[str] = mapped_column(default="followers")
    requires_follow_approval: Mapped[bool] = mapped_column(default=False)
    sport_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    home_name: Mapped[str | None]
    home_lat: Mapped[float | None]
    home_lon: Mapped[float | None]
    # Only the toggles that the rider has changed; an absent key means the default.
    notify_prefs: Mapped[dict[str, bool]] = mapped_column(JSONB, default=dict)
    onboarded_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # Set from deletion until the purge. Such a user's content is hidden from everyone.
    deleted_at: Mapped[datetime | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def is_onboarded(self) -> bool:
        return self.onboarded_at is not None

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_now()


# Partial, because PostgreSQL treats a column with a full unique index as a key: erasing the address would then lock
# out every insert that references the user, and can deadlock with one.
Index("uq_users_email", User.email, unique=True, postgresql_where=User.deleted_at.is_(None))


class Login(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "logins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
    # Set if a magic link created the login, which may then set a password without the current one for a short time.
    link_redeemed_at: Mapped[datetime | None]


class MailCode(Base):
    """The code of a magic link or a verification link."""

    __tablename__ = "mail_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    # Null for a sign-up link, whose account is created from `email`, `display_name` and `language`.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    display_name: Mapped[str | None]
    language: Mapped[str]
    expires_at: Mapped[datetime]
