"""The spots of a map viewport, grouped where there are too many to send."""

import math

from sqlalchemy import delete, func, insert, literal, select

from gustline.database import get_db
from gustline.geography import Viewport, is_in_viewport
from gustline.spots.models import Spot, SpotCluster
from gustline.spots.schemas import SpotClusterMarker, SpotMarker, SpotMarkers

MAX_UNGROUPED_SPOT_COUNT = 200
GRID_LEVELS = range(3, 13)
CELLS_PER_VIEWPORT_SIDE = 12

_SELECT_MARKERS = select(Spot.id, Spot.name, Spot.lat, Spot.lon)


def find_spot_markers(viewport: Viewport) -> SpotMarkers:
    """Return every spot in `viewport` if there are few, else clusters and the spots that are alone in their cell."""
    db = get_db()
    clusters = db.execute(
        select(SpotCluster.lat, SpotCluster.lon, SpotCluster.spot_count, SpotCluster.first_spot_id).where(
            SpotCluster.grid_level == _choose_grid_level(viewport),
            is_in_viewport(SpotCluster.lat, SpotCluster.lon, viewport),
        )
    ).all()
    if sum(cluster.spot_count for cluster in clusters) <= MAX_UNGROUPED_SPOT_COUNT:
        clusters = []
        is_listed = is_in_viewport(Spot.lat, Spot.lon, viewport)
    else:
        is_listed = Spot.id.in_([cluster.first_spot_id for cluster in clusters if cluster.spot_count == 1])
    return SpotMarkers(
        spots=[SpotMarker.model_validate(row) for row in db.execute(_SELECT_MARKERS.where(is_listed))],
        clusters=[SpotClusterMarker.model_validate(cluster) for cluster in clusters if cluster.spot_count > 1],
    )


def rebuild_spot_clusters() -> None:
    get_db().execute(delete(SpotCluster))
    for grid_level in GRID_LEVELS:
        cell_size_deg = 360 / 2**grid_level
        cells = select(
            literal(grid_level), func.avg(Spot.lat), func.avg(Spot.lon), func.count(), func.min(Spot.id)
        ).group_by(func.floor(Spot.lat / cell_size_deg), func.floor(Spot.lon / cell_size_deg))
        columns = ["grid_level", "lat", "lon", "spot_count", "first_spot_id"]
        get_db().execute(insert(SpotCluster).from_select(columns, cells))


def _choose_grid_level(viewport: Viewport) -> int:
    longer_side_deg = max(viewport.width_deg, viewport.north - viewport.south, 1e-6)
    grid_level = round(math.log2(360 / longer_side_deg * CELLS_PER_VIEWPORT_SIDE))
    return min(max(grid_level, GRID_LEVELS[0]), GRID_LEVELS[-1])
