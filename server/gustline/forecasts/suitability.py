"""Whether a wind suits a spot, and whether there is daylight to ride it."""

import math
from collections.abc import Sequence
from datetime import datetime

from gustline.geography import wrap_angle_deg

SECTOR_HALF_WIDTH_DEG = 22.5
# The sun's centre at sunrise and sunset, with refraction.
MIN_DAYLIGHT_ELEVATION_DEG = -0.83

_J2000_TIMESTAMP = 946_728_000


def is_direction_ideal(dir_deg: float, ideal_dirs_deg: Sequence[int]) -> bool:
    """Compare on the circle. An empty `ideal_dirs_deg` accepts any direction."""
    return not ideal_dirs_deg or any(
        abs(wrap_angle_deg(dir_deg - center_deg)) <= SECTOR_HALF_WIDTH_DEG for center_deg in ideal_dirs_deg
    )


def is_daylight(lat: float, lon: float, at: datetime) -> bool:
    """Use the Astronomical Almanac's low-precision position of the sun, which is good to about a minute of time."""
    days = (at.timestamp() - _J2000_TIMESTAMP) / 86_400
    mean_anomaly = math.radians(357.529 + 0.98560028 * days)
    ecliptic_lon = math.radians(280.459 + 0.98564736 * days + 1.915 * math.sin(mean_anomaly))
    obliquity = math.radians(23.439)
    declination = math.asin(math.sin(obliquity) * math.sin(ecliptic_lon))
    right_ascension = math.atan2(math.cos(obliquity) * math.sin(ecliptic_lon), math.cos(ecliptic_lon))
    hour_angle = math.radians(280.46061837 + 360.98564736629 * days + lon) - right_ascension
    latitude = math.radians(lat)
    elevation_sine = math.sin(latitude) * math.sin(declination)
    elevation_sine += math.cos(latitude) * math.cos(declination) * math.cos(hour_angle)
    return elevation_sine > math.sin(math.radians(MIN_DAYLIGHT_ELEVATION_DEG))
