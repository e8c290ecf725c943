"""The return time of a ride. The server keeps the timer, so it fires even if the phone is off."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert

from gustline.accounts.models import User
from gustline.clock import convert_epoch_ms, get_now
from gustline.database import get_db, open_savepoint
from gustline.errors import ApiError, RateLimitError
from gustline.safety import wording
from gustline.safety.delivery import (
    alert_contacts,
    find_live_position,
    list_reachable_riders,
    notify_about_safety,
    send_follow_up,
)
from gustline.safety.models import CheckIn, SafetyAlert
from gustline.safety.phone_clock import convert_to_server_time
from gustline.safety.schemas import CheckInRequest

GRACE_PERIOD = timedelta(minutes=15)
MAX_DURATION = timedelta(hours=72)
# Bounds the work that one rider can add to the job that sends every rider's alerts.
MAX_RUNNING_CHECK_IN_COUNT = 10

logger = logging.getLogger(__name__)


def store_check_in(*, user: User, session_id: UUID, request: CheckInRequest) -> None:
    db = get_db()
    due_at = _compute_due_time(request)
    if due_at and due_at > get_now() + MAX_DURATION:
        raise ApiError("check_in_too_late", "Choose a return time within the next 3 days.")
    db.execute(insert(CheckIn).values(user_id=user.id, session_id=session_id, revision=0).on_conflict_do_nothing())
    check_in = db.get_one(CheckIn, (user.id, session_id), with_for_update=True)
    if request.revision <= check_in.revision:
        return
    check_in.revision = request.revision
    if due_at == check_in.due_at:
        return
    if due_at and (check_in.due_at is None or check_in.alert_id):
        _check_running_count(user)
    if check_in.alert_id:
        _resolve_alert(db.get_one(SafetyAlert, check_in.alert_id), due_at)
    check_in.due_at, check_in.is_reminded, check_in.alert_id = due_at, False, None


def process_due_check_ins(_scheduled_at: datetime) -> None:
    overdue_before = get_now() - GRACE_PERIOD
    query = (
        select(CheckIn)
        .join(CheckIn.owner)
        .where(CheckIn.due_at <= get_now(), CheckIn.alert_id.is_(None), User.deleted_at.is_(None))
        .where(or_(~CheckIn.is_reminded, CheckIn.due_at <= overdue_before))
        .with_for_update(of=CheckIn, skip_locked=True)
    )
    for check_in in get_db().scalars(query).all():
        try:
            with open_savepoint():
                _process_check_in(check_in)
        except Exception:
            # One failure must not hold back the other riders' alerts. The next run tries it again.
            logger.exception("the check-in of session %s failed", check_in.session_id)


def _check_running_count(user: User) -> None:
    is_running = CheckIn.due_at.is_not(None) & CheckIn.alert_id.is_(None)
    query = select(func.count()).where(CheckIn.user_id == user.id, is_running)
    if get_db().scalars(query).one() >= MAX_RUNNING_CHECK_IN_COUNT:
        raise RateLimitError("rate_limited", "Too many check-ins are running. Try again later.")


def _compute_due_time(request: CheckInRequest) -> datetime | None:
    if request.due_t is None:
        return None
    return convert_epoch_ms(convert_to_server_time(request.due_t, sent_t=request.sent_t))


def _process_check_in(check_in: CheckIn) -> None:
    assert check_in.due_at, "the query excludes a null due_at"
    alert_at = check_in.due_at + GRACE_PERIOD
    if alert_at <= get_now():
        _create_overdue_alert(check_in)
    else:
        _remind_rider(check_in.owner, alert_at=alert_at)
    check_in.is_reminded = True


def _remind_rider(owner: User, *, alert_at: datetime) -> None:
    notice = wording.describe_reminder(owner, alert_at=alert_at, has_contacts=bool(list_reachable_riders(owner.id)))
    notify_about_safety(owner, notice, actor=owner, link="safety")


def _create_overdue_alert(check_in: CheckIn) -> None:
    owner = check_in.owner
    position = find_live_position(user_id=owner.id, session_id=check_in.session_id)
    alert = SafetyAlert(
        owner=owner,
        kind="overdue",
        occurred_at=check_in.due_at,
        session_id=check_in.session_id,
        position=position.model_dump() if position else None,
    )
    get_db().add(alert)
    get_db().flush()
    check_in.alert_id = alert.id
    alert_contacts(alert, wording.describe_missed_check_in)
    if list_reachable_riders(owner.id):
        notify_about_safety(owner, wording.describe_own_missed_check_in(owner), actor=owner, link="safety")


def _resolve_alert(alert: SafetyAlert, due_at: datetime | None) -> None:
    """While an SOS of this ride or a later one is open, contacts get nothing that reads as an all-clear."""
    alert.resolved_at = get_now()
    is_related = or_(SafetyAlert.session_id == alert.session_id, SafetyAlert.received_at >= alert.occurred_at)
    open_sos_query = select(SafetyAlert.id).filter_by(user_id=alert.user_id, kind="sos", resolved_at=None)
    if get_db().scalar(open_sos_query.where(is_related)):
        return
    send_follow_up(
        [alert],
        lambda reader: wording.describe_late_check_in(reader, alert.owner, due_at),
        message_kind="checkedIn",
        details={"dueAt": due_at.isoformat() if due_at else None},
    )
