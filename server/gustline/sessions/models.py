from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base


class SportSession(Base):
    """A saved session. The phone computes its statistics. JSON columns hold the snake_case fields of their schemas."""

    __tablename__ = "sessions"
    __table_args__ = (
        Index(None, "user_id", "start_at", "id"),
        Index(None, "user_id", "change_number"),
        Index("ix_sessions_feed", "start_at", "id", postgresql_where=text("visibility <> 'private'")),
        Index(None, "photo_ids", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The id of the last operation, or a random value after a conflict, which makes every queued operation stale.
    revision: Mapped[UUID]
    change_number: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # Set by moderation. Only the owner sees a hidden session.
    is_hidden: Mapped[bool] = mapped_column(default=False)

    title: Mapped[str]
    visibility: Mapped[str]
    time_zone: Mapped[str]
    # Spots and photos have no foreign key, so that an unknown spot or a photo still in its queue blocks no upload.
    spot_id: Mapped[str | None] = mapped_column(index=True)
    spot_name: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    wind: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    track_id: Mapped[UUID]
    sport_id: Mapped[str]
    source: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    point_count: Mapped[int]
    moving_sec: Mapped[float]
    distance_m: Mapped[float]
    avg_speed_ms: Mapped[float]
    max_speed_ms: Mapped[float | None]
    elev_gain_m: Mapped[float]
    jump_count: Mapped[int]
    best_jump_height_m: Mapped[float | None]
    best_airtime_sec: Mapped[float | None]
    speed_records_ms: Mapped[dict[str, float | None] | None] = mapped_column(JSONB(none_as_null=True))
    best_efforts_sec: Mapped[dict[str, float | None] | None] = mapped_column(JSONB(none_as_null=True))
    segments: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    jumps: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    preview: Mapped[list[list[list[float]]]] = mapped_column(JSON)
    # `[lon, lat]` of the first and last point of every track that this one was made from, so no edit unmasks one.
    endpoints: Mapped[list[list[float]]] = mapped_column(JSON)

    owner: Mapped[User] = relationship()


class PointBatch(Base):
    """Immutable points. A batch arrives before its session, during the ride, so `session_id` has no foreign key."""

    __tablename__ = "point_batches"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    track_id: Mapped[UUID] = mapped_column(primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    point_count: Mapped[int]
    encoded_points: Mapped[bytes]


class SessionDeletion(Base):
    """Tells other devices of a deletion, and keeps a late upload from restoring the session."""

    __tablename__ = "session_deletions"
    __table_args__ = (Index(None, "user_id", "change_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_number: Mapped[int] = mapped_column(BigInteger)
    # The session that holds the ride after a merge or an undone split. None if the rider deleted it.
    replacement_id: Mapped[UUID | None]


class SessionOperation(Base):
    """The receipt of an operation, which makes a retry change nothing."""

    __tablename__ = "session_operations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    is_undone: Mapped[bool]


class SessionSuccessor(Base):
    """Records that points which some device knows as part of `session_id` are now in `successor_id`."""

    __tablename__ = "session_successors"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    successor_id: Mapped[UUID] = mapped_column(primary_key=True)


class ChangeCounter(Base):
    __tablename__ = "change_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    change_number: Mapped[int] = mapped_column(BigInteger)
