"""Notifies the riders whose spot has the wind that they asked for."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, Uuid, any_, func, literal, or_, select, tuple_, update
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
# Bounds the number of users and notifications that are in memory at once.
FIRING_BATCH_SIZE = 2000


class _DueAlert(NamedTuple):
    user_id: UUID
    min_kn: float
    spot_id: str
    spot_name: str
    lat: float
    lon: float
    ideal_dirs_deg: list[int]
    ideal_max_kn: float


def check_spot_alerts(hour_at: datetime) -> int:
    """Fire the alerts that match the forecast for `hour_at`, and return their number."""
    alerts = _list_due_alerts(hour_at)
    lats, lons = [alert.lat for alert in alerts], [alert.lon for alert in alerts]
    samples = sample_wind(lats=lats, lons=lons, times=[hour_at], requires_fresh_run=True)
    # A position without a forecast has NaN, which fails the comparison.
    firings = [
        (alert, wind_kn, dir_deg)
        for alert, wind_kn, dir_deg in zip(
            alerts, samples.wind_kn[0].round(1).tolist(), samples.dir_deg[0].tolist(), strict=True
        )
        if wind_kn >= alert.min_kn and is_direction_ideal(dir_deg, alert.ideal_dirs_deg)
    ]
    for start in range(0, len(firings), FIRING_BATCH_SIZE):
        _notify_riders(firings[start : start + FIRING_BATCH_SIZE])
    _record_firing([alert for alert, _, _ in firings], hour_at)
    return len(firings)


def _notify_riders(firings: Sequence[tuple[_DueAlert, float, float]]) -> None:
    """Each firing is an alert with the wind's speed in knots and its direction."""
    user_ids = literal(list({alert.user_id for alert, _, _ in firings}), ARRAY(Uuid))
    users_by_id = {user.id: user for user in get_db().scalars(select(User).where(User.id == any_(user_ids)))}
    notify_users([_build_notification_draft(users_by_id[alert.user_id], alert, *wind) for alert, *wind in firings])


def _list_due_alerts(hour_at: datetime) -> list[_DueAlert]:
    """Return the alerts that are on, not paused, past their interval, and at an open spot."""
    age_rank = func.row_number().over(partition_by=SpotAlert.user_id, order_by=OLDEST_FIRST).label("age_rank")
    alerts = select(SpotAlert, age_rank).where(SpotAlert.is_on).subquery()
    query = (
        select(alerts.c.user_id, alerts.c.min_kn, Spot.id, Spot.name, Spot.lat, Spot.lon)
        .add_columns(Spot.ideal_dirs_deg, Spot.ideal_max_kn)
        .join(Spot, Spot.id == alerts.c.spot_id)
        .join(User, User.id == alerts.c.user_id)
        .where(
            User.deleted_at.is_(None),
            or_(alerts.c.age_rank <= FREE_ALERT_LIMIT, User.premium_until > get_now()),
            or_(alerts.c.last_fired_at.is_(None), alerts.c.last_fired_at <= hour_at - MIN_FIRING_INTERVAL),
            select_is_open(hour_at),
        )
        .order_by(alerts.c.user_id)
    )
    return [_DueAlert._make(row) for row in get_db().execute(query)]


def _build_notification_draft(user: User, alert: _DueAlert, wind_kn: float, dir_deg: float) -> NotificationDraft:
    _ = load_translations(user.language).gettext
    values = {
        "spot": alert.spot_name,
        "speed": format_wind_speed(wind_kn, user),
        "direction": format_compass_point(dir_deg, user),
    }
    if wind_kn > alert.ideal_max_kn:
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
        link=f"spots/{alert.spot_id}",
        is_silent=get_now().astimezone(ZoneInfo(user.time_zone)).hour not in AUDIBLE_HOURS,
    )


def _record_firing(alerts: Sequence[_DueAlert], hour_at: datetime) -> None:
    keys = select(
        func.unnest(literal([alert.user_id for alert in alerts], ARRAY(Uuid))),
        func.unnest(literal([alert.spot_id for alert in alerts], ARRAY(Text))),
    )
    statement = update(SpotAlert).where(tuple_(SpotAlert.user_id, SpotAlert.spot_id).in_(keys))
    get_db().execute(statement.values(last_fired_at=hour_at), execution_options={"synchronize_session": False})
