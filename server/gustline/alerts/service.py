from sqlalchemy import select, update

from gustline.accounts.models import User
from gustline.alerts.models import SpotAlert
from gustline.alerts.schemas import SpotAlertList, SpotAlertResponse
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import ApiError, ForbiddenError
from gustline.spots.models import Spot
from gustline.spots.service import load_spot, summarize_spot

FREE_ALERT_LIMIT = 3
PREMIUM_ALERT_LIMIT = 200
OLDEST_FIRST = (SpotAlert.switched_on_at, SpotAlert.spot_id)


def describe_alerts(user: User) -> SpotAlertList:
    query = select(SpotAlert, Spot).join(Spot).where(SpotAlert.user_id == user.id, SpotAlert.is_on)
    items = [
        SpotAlertResponse(
            spot=summarize_spot(spot),
            min_kn=alert.min_kn,
            last_fired_at=alert.last_fired_at,
            is_paused=index >= FREE_ALERT_LIMIT and not user.is_premium,
        )
        for index, (alert, spot) in enumerate(get_db().execute(query.order_by(*OLDEST_FIRST)))
    ]
    return SpotAlertList(items=items, free_limit=FREE_ALERT_LIMIT)


def switch_alert_on(*, user: User, spot_id: str, min_kn: float | None) -> None:
    """Switch the alert on, or change the threshold of one that is on."""
    db = get_db()
    spot = load_spot(spot_id)
    # The lock makes simultaneous requests of one user count the alerts one after another.
    db.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    alerts = db.scalars(select(SpotAlert).where(SpotAlert.user_id == user.id)).all()
    alert = next((alert for alert in alerts if alert.spot_id == spot.id), SpotAlert(user_id=user.id, spot_id=spot.id))
    if not alert.is_on:
        _check_alert_limit(user, alert_count=sum(alert.is_on for alert in alerts))
        alert.is_on, alert.switched_on_at = True, get_now()
    alert.min_kn = min_kn or alert.min_kn or spot.ideal_min_kn
    db.add(alert)


def switch_alert_off(*, user: User, spot_id: str) -> None:
    is_alert = (SpotAlert.user_id == user.id, SpotAlert.spot_id == load_spot(spot_id).id)
    get_db().execute(update(SpotAlert).where(*is_alert).values(is_on=False))


def _check_alert_limit(user: User, *, alert_count: int) -> None:
    if alert_count >= FREE_ALERT_LIMIT and not user.is_premium:
        raise ForbiddenError("premium_required", f"More than {FREE_ALERT_LIMIT} spot alerts need Gustline Premium.")
    if alert_count >= PREMIUM_ALERT_LIMIT:
        raise ApiError("too_many_alerts", f"You can have up to {PREMIUM_ALERT_LIMIT} spot alerts.")
