"""The wind map of a viewport: a colour field as an image, and arrows on a lattice that stays still while panning."""

import math
from datetime import datetime, timedelta
from io import BytesIO
from typing import NamedTuple

import numpy as np
from flask import url_for
from itsdangerous import BadData, URLSafeTimedSerializer
from PIL import Image, ImageColor
from sqlalchemy import select

from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.forecasts.models import ForecastRun
from gustline.forecasts.sampling import WindSamples, sample_wind
from gustline.forecasts.schemas import WindMap, WindMapArrow, WindMapQuery
from gustline.forecasts.service import describe_sources
from gustline.forecasts.tiles import FloatArray
from gustline.geography import MAX_MERCATOR_LAT, Viewport
from gustline.settings import get_secret_key

# The app's legend, `windScale` in src/styles/tokens.json. Each colour applies from its speed in knots.
WIND_SCALE = {
    0: "#DDE7EC",
    8: "#A9E4F2",
    12: "#74E0B6",
    16: "#B5EA5A",
    20: "#FFDB4D",
    25: "#FFA347",
    30: "#FF7A7A",
    38: "#E08CF5",
}
IMAGE_LINK_LIFETIME = timedelta(hours=1)
IMAGE_SIDE_PX = 192
MIN_SIDE_DEG = 0.001
MAX_ARROW_ROWS_PER_COLUMN = 3


class _MercatorBox(NamedTuple):
    """`bottom` and `top` are Web Mercator ordinates, scaled like degrees of longitude."""

    west: float
    bottom: float
    east: float
    top: float


def build_wind_map(query: WindMapQuery) -> WindMap:
    box = _project_viewport(query)
    spacing = max(box.east - box.west, (box.top - box.bottom) / MAX_ARROW_ROWS_PER_COLUMN) / query.arrow_column_count
    spacing = 2 ** (round(math.log2(spacing) * 2) / 2)
    xs = np.arange(math.ceil(box.west / spacing), box.east / spacing) * spacing
    ys = np.arange(math.ceil(box.bottom / spacing), box.top / spacing) * spacing
    lats, lons, samples = _sample_lattice(box, xs, ys, query.at)
    current_valid_times = get_db().scalars(select(ForecastRun.valid_times).where(ForecastRun.replaced_at.is_(None)))
    south, north = _unproject_latitudes(np.array([box.bottom, box.top]))
    return WindMap(
        sources=describe_sources(samples.runs),
        last_at=max((valid_times[-1] for valid_times in current_valid_times), default=None),
        bounds=[box.west, south, box.east, north],
        image_path=url_for("forecasts.get_wind_map_image", token=_create_signer().dumps([box, query.at.isoformat()])),
        arrows=[
            WindMapArrow(lat=round(lat, 5), lon=round(lon, 5), wind_kn=round(wind_kn, 1), dir_deg=round(dir_deg) % 360)
            for lat, lon, wind_kn, dir_deg in zip(lats, lons, samples.wind_kn[0], samples.dir_deg[0], strict=True)
            if not math.isnan(wind_kn)
        ],
    )


def render_wind_map_image(token: str) -> bytes:
    """Return a PNG that is transparent where there is no forecast. The map library smooths it as it scales it up."""
    try:
        box_values, at_text = _create_signer().loads(token, max_age=int(IMAGE_LINK_LIFETIME.total_seconds()))
    except BadData as error:
        raise NotFoundError("not_found", "This wind map has expired.") from error
    box = _MercatorBox(*box_values)
    pixel_centers = (np.arange(IMAGE_SIDE_PX) + 0.5) / IMAGE_SIDE_PX
    xs, ys = box.west + pixel_centers * (box.east - box.west), box.top - pixel_centers * (box.top - box.bottom)
    _, _, samples = _sample_lattice(box, xs, ys, datetime.fromisoformat(at_text))
    colors = _convert_speeds_to_colors(samples.wind_kn.reshape(len(ys), len(xs)))
    png = BytesIO()
    Image.fromarray(colors.astype(np.uint8)).save(png, "PNG")
    return png.getvalue()


def _create_signer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_secret_key(), salt="wind-map-image")


def _project_viewport(viewport: Viewport) -> _MercatorBox:
    lats = np.clip([viewport.south, viewport.north], -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT)
    bottom, top = np.degrees(np.arcsinh(np.tan(np.radians(lats)))).tolist()
    east = viewport.west + max(viewport.width_deg, MIN_SIDE_DEG)
    return _MercatorBox(viewport.west, bottom, east, max(top, bottom + MIN_SIDE_DEG))


def _unproject_latitudes(ys: FloatArray) -> FloatArray:
    return np.degrees(np.arctan(np.sinh(np.radians(ys))))


def _sample_lattice(
    box: _MercatorBox, xs: FloatArray, ys: FloatArray, at: datetime
) -> tuple[FloatArray, FloatArray, WindSamples]:
    lons, lats = (array.ravel() for array in np.meshgrid(xs, _unproject_latitudes(ys)))
    # Two pixels to a grid cell keep the field smooth, and the arrows read the same grid as the image.
    spacing_deg = 2 * (box.east - box.west) / IMAGE_SIDE_PX
    return lats, lons, sample_wind(lats=lats, lons=lons, times=[at], spacing_deg=spacing_deg)


def _convert_speeds_to_colors(wind_kn: FloatArray) -> FloatArray:
    """Return RGBA values that have each band's colour at its middle speed, and blend in between."""
    lower_speeds = np.array(list(WIND_SCALE))
    middle_speeds = lower_speeds + np.diff(lower_speeds, append=lower_speeds[-1] + 4) / 2
    channels = np.array([ImageColor.getrgb(color) for color in WIND_SCALE.values()]).T
    rgb = [np.interp(np.nan_to_num(wind_kn), middle_speeds, channel) for channel in channels]
    return np.stack([*rgb, np.where(np.isnan(wind_kn), 0, 255)], axis=-1)
