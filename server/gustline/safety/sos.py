from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from gustline.access.safety import can_track_alert, get_visible_alert
from gustline.accounts.authentication import lock_user
from gustline.accounts.models import User
from gustline.clock import convert_epoch_ms, get_now
from gustline.database import get_db
from gustline.errors import ConflictError
from gustline.reservations.service import reserve_ids
from gustline.safety import wording
from gustline.safety.delivery import (
    alert_contacts,
    build_alert_view,
    find_live_position,
    publish_alert_update,
    send_follow_up,
)
from gustline.safety.models import AlertRecipient, SafetyAlert
from gustline.safety.phone_clock import convert_to_server_time
from gustline.safety.schemas import AlertedContact, AlertPosition, LaterSos, SafetyAlertView, SosReceipt, SosRequest


def store_sos(*, user: User, alert_id: UUID, request: SosRequest) -> SosReceipt:
    """Repeating `alert_id` alerts only the contacts that do not have the SOS yet."""
    db = get_db()
    request = _correct_times(request)
    # The lock serializes a request and its retry.
    lock_user(user)
    alert = db.get(SafetyAlert, alert_id) or _create_sos(user, alert_id, request)
    if (alert.user_id, alert.kind) != (user.id, "sos"):
        raise ConflictError("sos_id_taken", "That SOS could not be sent. Send a new one.")
    if request.is_safe:
        _resolve_sos(alert)
    elif alert.resolved_at is None:
        if request.position and alert.position is None:
            _add_first_position(alert, request.position)
        alert_contacts(alert, wording.describe_sos)
    return _build_receipt(alert)


def get_alert_view(*, viewer: User, alert_id: UUID) -> SafetyAlertView:
    alert = get_visible_alert(viewer_id=viewer.id, alert_id=alert_id)
    view = build_alert_view(alert)
    if not can_track_alert(viewer_id=viewer.id, alert=alert):
        view.tracking_url = None
    return view


def _correct_times(request: SosRequest) -> SosRequest:
    corrected = request.model_copy(deep=True)
    corrected.occurred_t = convert_to_server_time(request.occurred_t, sent_t=request.sent_t)
    if corrected.position:
        corrected.position.t = convert_to_server_time(corrected.position.t, sent_t=request.sent_t)
    return corrected


def _create_sos(user: User, alert_id: UUID, request: SosRequest) -> SafetyAlert:
    position = request.position or find_live_position(user_id=user.id, session_id=request.session_id)
    # A token that is another user's would lead to their ride. The SOS then goes out without a link.
    is_own_token = request.tracking_token and reserve_ids(user_id=user.id, ids=[request.tracking_token])
    alert = SafetyAlert(
        id=alert_id,
        owner=user,
        kind="sos",
        occurred_at=min(convert_epoch_ms(request.occurred_t), get_now()),
        session_id=request.session_id,
        tracking_token=request.tracking_token if is_own_token else None,
        position=_dump_position(position) if position else None,
    )
    get_db().add(alert)
    get_db().flush()
    return alert


def _add_first_position(alert: SafetyAlert, position: AlertPosition) -> None:
    alert.position = _dump_position(position)
    view = build_alert_view(alert)
    send_follow_up(
        [alert],
        lambda reader: wording.describe_first_position(reader, alert.owner, view),
        message_kind="sos",
        details=view.model_dump(mode="json", by_alias=True),
    )


def _resolve_sos(alert: SafetyAlert) -> None:
    """End `alert` and every earlier SOS. Contacts are not told that the rider is safe while a later one is open."""
    open_alerts = _list_open_sos(alert.user_id)
    ended_alerts = [open_alert for open_alert in open_alerts if open_alert.occurred_at <= alert.occurred_at]
    if not ended_alerts:
        return
    for ended_alert in ended_alerts:
        ended_alert.resolved_at = get_now()
    if len(ended_alerts) == len(open_alerts):
        _send_all_clear(alert.owner)
    else:
        publish_alert_update(user_ids=[alert.user_id])


def _send_all_clear(owner: User) -> None:
    """It also covers each SOS that ended while a later one was open."""
    db = get_db()
    alerts = db.scalars(select(SafetyAlert).filter_by(user_id=owner.id, kind="sos", all_clear_at=None)).all()
    all_clear_at = get_now()
    for alert in alerts:
        alert.all_clear_at = all_clear_at
    notified_ids = send_follow_up(
        alerts, lambda reader: wording.describe_safe(reader, owner), message_kind="safe", details={}
    )
    db.execute(
        update(AlertRecipient)
        .where(AlertRecipient.alert_id.in_([alert.id for alert in alerts]), AlertRecipient.rider_id.in_(notified_ids))
        .values(has_all_clear=True)
    )


def _list_open_sos(user_id: UUID) -> Sequence[SafetyAlert]:
    """Newest first."""
    query = select(SafetyAlert).filter_by(user_id=user_id, kind="sos", resolved_at=None)
    return get_db().scalars(query.order_by(SafetyAlert.occurred_at.desc())).all()


def _build_receipt(alert: SafetyAlert) -> SosReceipt:
    query = select(AlertRecipient).filter_by(alert_id=alert.id).order_by(AlertRecipient.rider_id)
    recipients = get_db().scalars(query).all()
    return SosReceipt(
        recipients=[AlertedContact.model_validate(recipient) for recipient in recipients],
        is_ended=alert.resolved_at is not None,
        all_clear_rider_ids=_list_all_clear_rider_ids(alert),
        later_sos=_find_later_sos(alert),
    )


def _list_all_clear_rider_ids(alert: SafetyAlert) -> list[UUID]:
    if alert.all_clear_at is None:
        return []
    is_same_all_clear = (SafetyAlert.user_id == alert.user_id) & (SafetyAlert.all_clear_at == alert.all_clear_at)
    query = select(AlertRecipient.rider_id).join(SafetyAlert).where(is_same_all_clear, AlertRecipient.has_all_clear)
    return list(get_db().scalars(query.distinct()))


def _find_later_sos(alert: SafetyAlert) -> LaterSos | None:
    if alert.resolved_at is None or alert.all_clear_at:
        return None
    newest_sos = _list_open_sos(alert.user_id)[0]
    return LaterSos(alert_id=newest_sos.id, occurred_at=newest_sos.occurred_at)


def _dump_position(position: AlertPosition) -> dict[str, float]:
    """The fix time is capped at the receive time."""
    return {**position.model_dump(), "t": min(position.t, get_now().timestamp() * 1000)}
