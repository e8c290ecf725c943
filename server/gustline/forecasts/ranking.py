"""Ranks a rider's nearby spots and alert spots by their good hours in the next days."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from gustline.accounts.models import User
from gustline.alerts.models import SpotAlert
from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.schemas import BestWindQuery, BestWindRanking, RankedSpot
from gustline.forecasts.service import compute_spot_hours, list_hours, summarize_day
from gustline.spots.models import Spot
from gustline.spots.schemas import SpotSearchQuery
from gustline.spots.search import find_spots
from gustline.spots.service import summarize_spot

DAY_COUNT = 3
NEARBY_SPOT_COUNT = 30


def rank_spots(*, user: User, query: BestWindQuery) -> BestWindRanking:
    """Order by the good hours that remain today and in the two following days, then by distance."""
    lat, lon = (user.home_lat, user.home_lon) if query.lat is None or query.lon is None else (query.lat, query.lon)
    search = SpotSearchQuery(lat=lat, lon=lon, max_distance_km=query.max_distance_km, limit=NEARBY_SPOT_COUNT)
    alert_spots = (
        get_db().scalars(select(Spot).join(SpotAlert).where(SpotAlert.user_id == user.id, SpotAlert.is_on)).all()
    )
    spots = list(dict.fromkeys([*(find_spots(search) if search.origin else []), *alert_spots]))

    now = get_now()
    sources, hours_by_spot = compute_spot_hours(spots, list_hours(now, DAY_COUNT * 24 + 1))
    items = []
    for spot, hours in zip(spots, hours_by_spot, strict=True):
        today = now.astimezone(ZoneInfo(spot.time_zone)).date()
        days = [summarize_day(hours, today + timedelta(days=offset)) for offset in range(DAY_COUNT)]
        items.append(
            RankedSpot(
                spot=summarize_spot(spot, search.origin),
                has_alert=spot in alert_spots,
                good_hour_count=sum(day.good_hour_count for day in days),
                days=days,
            )
        )
    items.sort(key=lambda item: (-item.good_hour_count, item.spot.distance_m or 0))
    return BestWindRanking(sources=sources, items=items)
