from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.database import Base


class LiveRide(Base):
    """The newest report of a shared ride. No column that changes with each report is indexed, so updates are cheap."""

    __tablename__ = "live_rides"

    # The phone's session id. It has no foreign key, because `sessions` holds saved sessions only.
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null while sharing is off. The row remains, so that `sequence` still rejects a delayed report.
    token: Mapped[str | None] = mapped_column(unique=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    sport_id: Mapped[str]
    visibility: Mapped[str] = mapped_column(default="private")
    is_paused: Mapped[bool] = mapped_column(default=False)
    reported_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    moving_sec: Mapped[float] = mapped_column(default=0)
    distance_m: Mapped[float] = mapped_column(default=0)
    max_speed_ms: Mapped[float | None]
    best_jump_height_m: Mapped[float | None]

    # The last fix. `last_fix_t` is on the phone's clock; `last_at` is capped by the server's.
    last_fix_t: Mapped[int | None] = mapped_column(BigInteger)
    last_at: Mapped[datetime | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    speed_ms: Mapped[float | None]
    battery_level: Mapped[float | None]

    # The first point of the track, which is the endpoint of a land ride's mask.
    origin_lat: Mapped[float | None]
    origin_lon: Mapped[float | None]
    # Null inside the mask. Searches use these, since a search on `lat` and `lon` would reveal them by bisection.
    rounded_lat: Mapped[float | None]
    rounded_lon: Mapped[float | None]
    spot_id: Mapped[str | None]
    spot_name: Mapped[str | None]

    owner: Mapped[User] = relationship()


class LivePoint(Base):
    """A point of the recent trace."""

    __tablename__ = "live_points"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("live_rides.session_id", ondelete="CASCADE"), primary_key=True)
    t: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    speed_ms: Mapped[float | None]
