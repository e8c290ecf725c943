"""Hides where a land session starts and ends, which is often the rider's home."""

import hashlib
import hmac
import math
from collections.abc import Iterable, Sequence
from typing import Any, overload
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from gustline.geography import METERS_PER_DEGREE, wrap_angle_deg
from gustline.settings import get_secret_key
from gustline.sports.catalogue import SPORTS_BY_ID

MASK_RADIUS_M = 450
MAX_CENTER_OFFSET_M = 150


class Mask:
    """Circles around `[lon, lat]` endpoints, displaced so that their edges do not reveal the endpoints."""

    def __init__(self, *, owner_id: UUID, endpoints: Iterable[Sequence[float]]) -> None:
        self._endpoints = [(lon, lat, math.cos(math.radians(lat))) for lon, lat in endpoints]
        self._offset_east_m, self._offset_north_m = _derive_offset_m(owner_id)

    @overload
    def contains_position(self, *, lat: float, lon: float) -> bool: ...

    @overload
    def contains_position(self, *, lat: NDArray[np.float64], lon: NDArray[np.float64]) -> NDArray[np.bool_]: ...

    def contains_position(self, *, lat: Any, lon: Any) -> Any:
        """Test one position, or each position of two arrays."""
        is_inside = np.zeros(lat.shape, dtype=bool) if isinstance(lat, np.ndarray) else False
        for endpoint_lon, endpoint_lat, lon_scale in self._endpoints:
            north_m = (lat - endpoint_lat) * METERS_PER_DEGREE - self._offset_north_m
            east_m = wrap_angle_deg(lon - endpoint_lon) * lon_scale * METERS_PER_DEGREE - self._offset_east_m
            is_inside |= east_m**2 + north_m**2 <= MASK_RADIUS_M**2
        return is_inside


def is_masked_sport(sport_id: str) -> bool:
    return SPORTS_BY_ID[sport_id].surface == "land_snow"


def _derive_offset_m(user_id: UUID) -> tuple[float, float]:
    """Return a secret (east, north) offset. It is fixed for the user, so many sessions cannot average it out."""
    secret_key = get_secret_key().encode()
    digest = hmac.digest(secret_key, b"mask-offset" + user_id.bytes, hashlib.sha256)
    angle_fraction, area_fraction = (int.from_bytes(part) / 2**64 for part in (digest[:8], digest[8:16]))
    angle, distance_m = angle_fraction * math.tau, MAX_CENTER_OFFSET_M * math.sqrt(area_fraction)
    return distance_m * math.cos(angle), distance_m * math.sin(angle)
