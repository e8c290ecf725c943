"""Lets the end-to-end tests skip the wait for a lost signal."""

from datetime import timedelta

from apiflask import APIBlueprint
from sqlalchemy import update

from gustline.accounts.authentication import get_current_user
from gustline.database import get_db
from gustline.live.models import LiveRide

blueprint = APIBlueprint("dev_live", __name__, url_prefix="/dev", enable_openapi=False)


@blueprint.post("/live/silence/<int:duration_sec>")
def add_silence(duration_sec: int) -> tuple[str, int]:
    """Move the last report of the rider's rides `duration_sec` into the past."""
    duration = timedelta(seconds=duration_sec)
    earlier_times = {"last_at": LiveRide.last_at - duration, "reported_at": LiveRide.reported_at - duration}
    get_db().execute(update(LiveRide).where(LiveRide.user_id == get_current_user().id).values(earlier_times))
    return "", 204
