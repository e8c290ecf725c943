"""Notifies the riders whose spot has the wind that they asked for."""

import math
from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Double, Subquery, Text, and_, exists, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from gustline.accounts.models import User
from gustline.alerts.models import SpotAlert
from gustline.alerts.service import FREE_ALERT_LIMIT, OLDEST_FIRST
from gustline.clock import get_now
from gustline.database import get_db
from gustline.forecasts.sampling import sample_wind
from gustline.forecasts.suitability import is_direction_ideal
from gustline.notifications.service import NotificationDraft, notify_users
from gustline.quantities import format_compass_point, format_wind_speed
from gustline.spots.models import Spot
from gustline.spots.service import select_is_open
from gustline.translation import load_translations

MIN_FIRING_INTERVAL = timedelta(hours=12)
# Outside these hours of the rider's time zone, an alert arrives without sound.
AUDIBLE_HOURS = range(7, 22)
# The number of users whose notifications are in memory at once.
USER_BATCH_SIZE = 1000
# Each shard of the users has a job of its own, so that the work of Python and that of PostgreSQL overlap.
SHARD_COUNT = 3


class _SpotWind(NamedTuple):
    spot_id: str
    spot_name: str
    ideal_max_kn: float
    wind_kn: float
    dir_deg: float


def check_spot_alerts(hour_at: datetime, *, shard_index: int) -> int:
    """Fire the shard's alerts that match the forecast for `hour_at`, and return their number."""
    is_due = _select_is_due(hour_at, shard_index)
    winds_by_spot_id = _sample_ideal_winds(hour_at, is_due)
    fired = _build_firing_subquery(winds_by_spot_id.values(), hour_at, is_due)
    query = select(User, fired.c.spot_ids).join(fired, fired.c.user_id == User.id).order_by(User.id)
    fired_count = 0
    for rows in get_db().execute(query).yield_per(USER_BATCH_SIZE).partitions():
        drafts: list[NotificationDraft] = []
        for user, spot_ids in rows:
            is_silent = get_now().astimezone(ZoneInfo(user.time_zone)).hour not in AUDIBLE_HOURS
            drafts += [_build_notification_draft(user, winds_by_spot_id[spot_id], is_silent) for spot_id in spot_ids]
        notify_users(drafts)
        fired_count += len(drafts)
    return fired_count


def _sample_ideal_winds(hour_at: datetime, is_due: ColumnElement[bool]) -> dict[str, _SpotWind]:
    """Return the wind, by spot id, at each open spot that has a due alert and a forecast from an ideal direction."""
    query = select(Spot.id, Spot.name, Spot.ideal_max_kn, Spot.ideal_dirs_deg, Spot.lat, Spot.lon).where(
        select_is_open(hour_at), exists().where(SpotAlert.spot_id == Spot.id, is_due)
    )
    spots = get_db().execute(query).all()
    lats, lons = [spot.lat for spot in spots], [spot.lon for spot in spots]
    samples = sample_wind(lats=lats, lons=lons, times=[hour_at], requires_fresh_run=True)
    return {
        spot_id: _SpotWind(spot_id, name, ideal_max_kn, wind_kn, dir_deg)
        for (spot_id, name, ideal_max_kn, ideal_dirs_deg, _, _), wind_kn, dir_deg in zip(
            spots, samples.wind_kn[0].round(1).tolist(), samples.dir_deg[0].tolist(), strict=True
        )
        # A position without a forecast has NaN, which PostgreSQL would rank above every threshold.
        if not math.isnan(wind_kn) and is_direction_ideal(dir_deg, ideal_dirs_deg)
    }


def _select_is_due(hour_at: datetime, shard_index: int) -> ColumnElement[bool]:
    is_past_interval = or_(SpotAlert.last_fired_at.is_(None), SpotAlert.last_fired_at <= hour_at - MIN_FIRING_INTERVAL)
    first_id, end_id = (index * 2**128 // SHARD_COUNT for index in (shard_index, shard_index + 1))
    return and_(SpotAlert.is_on, is_past_interval, SpotAlert.user_id.between(UUID(int=first_id), UUID(int=end_id - 1)))


def _build_firing_subquery(winds: Collection[_SpotWind], hour_at: datetime, is_due: ColumnElement[bool]) -> Subquery:
    """Return a subquery that sets `last_fired_at` of the alerts that `winds` fire, and yields `spot_ids` by user."""
    forecasts = select(
        func.unnest(literal([wind.spot_id for wind in winds], ARRAY(Text))).label("spot_id"),
        func.unnest(literal([wind.wind_kn for wind in winds], ARRAY(Double))).label("wind_kn"),
    ).subquery()
    free_spot_ids = (
        select(SpotAlert.spot_id)
        .where(SpotAlert.user_id == User.id, SpotAlert.is_on)
        .order_by(*OLDEST_FIRST)
        .limit(FREE_ALERT_LIMIT)
        .correlate(User)
    )
    alerts = (
        update(SpotAlert)
        .where(
            is_due,
            SpotAlert.spot_id == forecasts.c.spot_id,
            SpotAlert.min_kn <= forecasts.c.wind_kn,
            SpotAlert.user_id == User.id,
            User.deleted_at.is_(None),
            or_(User.premium_until > get_now(), SpotAlert.spot_id.in_(free_spot_ids)),
        )
        .values(last_fired_at=hour_at)
        .returning(SpotAlert.user_id, SpotAlert.spot_id)
        .cte()
    )
    spot_ids = func.array_agg(alerts.c.spot_id).label("spot_ids")
    return select(alerts.c.user_id, spot_ids).group_by(alerts.c.user_id).subquery()


def _build_notification_draft(user: User, wind: _SpotWind, is_silent: bool) -> NotificationDraft:
    _ = load_translations(user.language).gettext
    values = {
        "spot": wind.spot_name,
        "speed": format_wind_speed(wind.wind_kn, user),
        "direction": format_compass_point(wind.dir_deg, user),
    }
    if wind.wind_kn > wind.ideal_max_kn:
        title = _("Strong wind at %(spot)s")
        body = _("The forecast says %(speed)s %(direction)s, above this spot's ideal range. Take care.")
    else:
        title = _("It's windy at %(spot)s")
        body = _("The forecast says %(speed)s %(direction)s right now.")
    return NotificationDraft(
        user=user,
        kind="spotAlert",
        title=title % values,
        body=body % values,
        link=f"spots/{wind.spot_id}",
        is_silent=is_silent,
    )
