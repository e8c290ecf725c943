"""Numbers in a rider's language and units, for notifications, mail and web pages."""

from dataclasses import dataclass
from functools import cache
from typing import NamedTuple, Self

from babel.numbers import format_decimal

from gustline.accounts.models import User
from gustline.translation import load_translations
from gustline.units import METERS_PER_FOOT, METERS_PER_MILE, MS_PER_KNOT

# Slower than this is a standstill, which has no pace.
MIN_PACE_SPEED_MS = 0.3


class Quantity(NamedTuple):
    value: str
    unit: str

    def __str__(self) -> str:
        return f"{self.value} {self.unit}"


@dataclass(frozen=True)
class Units:
    """Formats SI values by one `units_water` or `units_land` setting."""

    setting: str
    language: str

    @classmethod
    def from_user(cls, user: User, *, surface: str, language: str) -> Self:
        return cls(user.units_water if surface == "water" else user.units_land, language)

    @property
    def shows_pace(self) -> bool:
        return self.setting in ("pace_km", "pace_mi")

    @property
    def is_imperial(self) -> bool:
        return self.setting in ("mph", "pace_mi")

    def format_distance(self, distance_m: float) -> Quantity:
        symbol, size_m = self._get_distance_unit()
        return self._format_number(distance_m / size_m, symbol, 1)

    def format_height(self, height_m: float, *, digit_count: int = 1) -> Quantity:
        symbol, size_m = ("ft", METERS_PER_FOOT) if self.is_imperial else ("m", 1)
        return self._format_number(height_m / size_m, symbol, digit_count)

    def format_speed_or_pace(self, speed_ms: float) -> Quantity:
        if self.shows_pace:
            symbol, size_m = self._get_distance_unit()
            pace = format_clock_time(size_m / speed_ms) if speed_ms >= MIN_PACE_SPEED_MS else "\N{EN DASH}"
            return Quantity(pace, f"min/{symbol}")
        symbol, size_ms = _get_speed_unit(self.setting, self.language)
        return self._format_number(speed_ms / size_ms, symbol, 1)

    def _get_distance_unit(self) -> tuple[str, float]:
        return ("mi", METERS_PER_MILE) if self.is_imperial else ("km", 1000)

    def _format_number(self, number: float, symbol: str, digit_count: int) -> Quantity:
        pattern = f"#,##0.{'0' * digit_count}".rstrip(".")
        return Quantity(format_decimal(number, format=pattern, locale=self.language), symbol)


def format_clock_time(duration_sec: float) -> str:
    minutes, seconds = divmod(round(duration_sec), 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"


def format_wind_speed(wind_kn: float, user: User) -> str:
    symbol, size_ms = _get_speed_unit(user.units_water, user.language)
    return f"{wind_kn * MS_PER_KNOT / size_ms:.0f} {symbol}"


def format_compass_point(dir_deg: float, user: User) -> str:
    return _list_compass_points(user.language)[round(dir_deg / 45) % 8]


def format_distance(distance_m: float, user: User, *, surface: str) -> str:
    return str(Units.from_user(user, surface=surface, language=user.language).format_distance(distance_m))


@cache
def _get_speed_unit(setting: str, language: str) -> tuple[str, float]:
    """Return the unit's symbol, and its size in m/s."""
    _ = load_translations(language).gettext
    return {
        "knots": (_("kn"), MS_PER_KNOT),
        "kmh": ("km/h", 1000 / 3600),
        "mph": ("mph", METERS_PER_MILE / 3600),
        "ms": ("m/s", 1),
    }[setting]


@cache
def _list_compass_points(language: str) -> list[str]:
    _ = load_translations(language).gettext
    return [_("N"), _("NE"), _("E"), _("SE"), _("S"), _("SW"), _("W"), _("NW")]
