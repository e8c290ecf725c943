"""Numbers in a rider's language and units, for notifications and mail."""

from functools import cache

from babel.numbers import format_decimal

from gustline.accounts.models import User
from gustline.translation import load_translations

METERS_PER_MILE = 1609.344
METERS_PER_NAUTICAL_MILE = 1852

# For each `units_water` setting: its symbol, and how many of it make a knot.
_WIND_UNITS = {
    "knots": ("kn", 1),
    "kmh": ("km/h", METERS_PER_NAUTICAL_MILE / 1000),
    "mph": ("mph", METERS_PER_NAUTICAL_MILE / METERS_PER_MILE),
    "ms": ("m/s", METERS_PER_NAUTICAL_MILE / 3600),
}


def format_wind_speed(wind_kn: float, user: User) -> str:
    symbol, units_per_knot = _WIND_UNITS[user.units_water]
    return f"{wind_kn * units_per_knot:.0f} {symbol}"


def format_compass_point(dir_deg: float, user: User) -> str:
    return _list_compass_points(user.language)[round(dir_deg / 45) % 8]


def format_distance(distance_m: float, user: User, *, surface: str) -> str:
    is_imperial = (user.units_water if surface == "water" else user.units_land) in ("mph", "pace_mi")
    distance, symbol = (distance_m / METERS_PER_MILE, "mi") if is_imperial else (distance_m / 1000, "km")
    return f"{format_decimal(distance, format='#,##0.0', locale=user.language)} {symbol}"


@cache
def _list_compass_points(language: str) -> list[str]:
    _ = load_translations(language).gettext
    return [_("N"), _("NE"), _("E"), _("SE"), _("S"), _("SW"), _("W"), _("NW")]
