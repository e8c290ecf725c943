"""The evening summary: today's sessions, and tomorrow's good wind at the rider's spots."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import literal, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import load_only

from gustline.accounts.models import User
from gustline.alerts.models import SpotAlert
from gustline.database import get_db
from gustline.forecasts.schemas import SpotDay
from gustline.forecasts.service import find_good_hours, list_hours, summarize_day
from gustline.notifications.service import notify_users
from gustline.sessions.models import SportSession
from gustline.spots.models import Spot
from gustline.summaries.models import SummaryClaim
from gustline.summaries.wording import build_summary_draft

# A summary is due at 19:00, and is still sent after an outage until 21:00.
DUE_HOURS = range(19, 21)
RECENT_SPOT_PERIOD = timedelta(days=30)
MAX_SPOT_COUNT = 3
# The number of users whose sessions and forecasts are in memory at once.
USER_BATCH_SIZE = 1000


def send_evening_summaries(now: datetime) -> None:
    for time_zone in get_db().scalars(select(User.time_zone).distinct()).all():
        local_now = now.astimezone(ZoneInfo(time_zone))
        user_ids = _claim_users(time_zone, local_now.date()) if local_now.hour in DUE_HOURS else []
        for start in range(0, len(user_ids), USER_BATCH_SIZE):
            _send_summaries(user_ids[start : start + USER_BATCH_SIZE], local_now)


def _claim_users(time_zone: str, day: date) -> Sequence[UUID]:
    """Return the users of `time_zone` whose summary of `day` has not been handled, and mark it as handled."""
    users = select(User.id, literal(day)).where(User.time_zone == time_zone, User.deleted_at.is_(None))
    statement = (
        insert(SummaryClaim)
        .from_select(["user_id", "day"], users)
        .on_conflict_do_update(index_elements=[SummaryClaim.user_id], set_={"day": day}, where=SummaryClaim.day < day)
    )
    return get_db().scalars(statement.returning(SummaryClaim.user_id)).all()


def _send_summaries(user_ids: Sequence[UUID], local_now: datetime) -> None:
    sessions = _group_todays_sessions(user_ids, local_now)
    good_days = _group_tomorrows_good_days(user_ids, local_now)
    users = get_db().scalars(select(User).where(User.id.in_({*sessions, *good_days})))
    notify_users([build_summary_draft(user, sessions[user.id], good_days[user.id][:MAX_SPOT_COUNT]) for user in users])


def _group_todays_sessions(user_ids: Sequence[UUID], local_now: datetime) -> dict[UUID, list[SportSession]]:
    midnight = local_now.replace(hour=0, minute=0, second=0, microsecond=0)
    query = (
        select(SportSession)
        .options(
            load_only(SportSession.user_id, SportSession.sport_id, SportSession.distance_m, SportSession.moving_sec)
        )
        .where(SportSession.user_id.in_(user_ids), SportSession.end_at >= midnight)
        .where(SportSession.start_at < midnight + timedelta(days=1))
    )
    sessions_by_user_id = defaultdict(list)
    for session in get_db().scalars(query):
        sessions_by_user_id[session.user_id].append(session)
    return sessions_by_user_id


def _group_tomorrows_good_days(user_ids: Sequence[UUID], local_now: datetime) -> dict[UUID, list[tuple[Spot, SpotDay]]]:
    """Cover each user's alert spots and the spots of their recent sessions, most good hours first."""
    user_spots = union(
        select(SpotAlert.user_id, SpotAlert.spot_id).where(SpotAlert.user_id.in_(user_ids), SpotAlert.is_on),
        select(SportSession.user_id, SportSession.spot_id).where(
            SportSession.user_id.in_(user_ids), SportSession.start_at > local_now - RECENT_SPOT_PERIOD
        ),
    ).subquery()
    pairs = get_db().execute(select(user_spots.c.user_id, Spot).join(Spot, Spot.id == user_spots.c.spot_id)).all()
    spots = list({spot for _, spot in pairs})
    hours_by_spot = find_good_hours(spots, list_hours(local_now, 48))
    tomorrow = local_now.date() + timedelta(days=1)
    days = {spot: summarize_day(hours, tomorrow) for spot, hours in zip(spots, hours_by_spot, strict=True)}

    good_days_by_user_id = defaultdict(list)
    for user_id, spot in sorted(pairs, key=lambda pair: (-days[pair.Spot].good_hour_count, pair.Spot.name)):
        if days[spot].good_hour_count:
            good_days_by_user_id[user_id].append((spot, days[spot]))
    return good_days_by_user_id
