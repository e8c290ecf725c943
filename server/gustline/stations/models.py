from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base
from gustline.geography import create_position_index


class Station(Base):
    __tablename__ = "stations"
    __table_args__ = (create_position_index("stations"), Index("ix_stations_lat_lon", "lat", "lon"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    altitude_m: Mapped[float]
    # The credit that riders see.
    source: Mapped[str]
    # The station ID that its console sends.
    provider_ref: Mapped[str] = mapped_column(unique=True)
    key_hash: Mapped[str] = mapped_column(unique=True)


class StationReading(Base):
    """One minute of one station. Some consoles send wind and temperature apart, so any value may be absent."""

    __tablename__ = "station_readings"

    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True)
    measured_at: Mapped[datetime] = mapped_column(primary_key=True)
    wind_kn: Mapped[float | None]
    gust_kn: Mapped[float | None]
    dir_deg: Mapped[int | None] = mapped_column(SmallInteger)
    temp_c: Mapped[float | None]
