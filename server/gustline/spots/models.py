from typing import Any

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base
from gustline.geography import create_position_index


class TideStation(Base):
    __tablename__ = "tide_stations"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    chart_datum: Mapped[str]
    # Mean sea level above the chart datum.
    datum_offset_m: Mapped[float]
    constituents: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    attribution: Mapped[str]


class Spot(Base):
    __tablename__ = "spots"
    __table_args__ = (
        create_position_index("spots"),
        Index("ix_spots_lat_lon", "lat", "lon"),
        Index(
            "ix_spots_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    # The slug of the import file.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    time_zone: Mapped[str]
    water_type: Mapped[str]
    level: Mapped[str]
    ideal_dirs_deg: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    ideal_min_kn: Mapped[float]
    ideal_max_kn: Mapped[float]
    hazards: Mapped[list[str]] = mapped_column(ARRAY(Text))
    open_periods: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
    # Every month, 1 to 12, that `open_periods` includes.
    open_months: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    has_tide: Mapped[bool]
    tide_station_id: Mapped[str | None] = mapped_column(ForeignKey("tide_stations.id"))
    is_confirmed: Mapped[bool]
    # The country's name in each language of the app.
    country_names: Mapped[str] = mapped_column(deferred=True)
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name || ' ' || region || ' ' || country_names)", persisted=True), deferred=True
    )


class SpotWord(Base):
    """Each distinct word of `Spot.search_text`, for spelling correction. Rebuilt by every import."""

    __tablename__ = "spot_words"
    __table_args__ = (
        Index(
            "ix_spot_words_word",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        ),
    )

    word: Mapped[str] = mapped_column(primary_key=True)


class SpotCluster(Base):
    """The spots of one grid cell, 360 / 2**grid_level degrees wide. Rebuilt by every import."""

    __tablename__ = "spot_clusters"

    grid_level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lon: Mapped[float] = mapped_column(primary_key=True)
    spot_count: Mapped[int]
    first_spot_id: Mapped[str]
